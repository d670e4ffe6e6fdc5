import { toMatchKey, type Glyph } from '../ocr/glyphs';
import { alignWord, type Alignment, type WordCharacter } from './align-word';

export interface LexiconEntry {
  spelling: string;
}

export interface Match<Entry> extends Alignment {
  entry: Entry;
  /** The evidence of a flawless reading of the same spelling. */
  maxEvidence: number;
}

/** Returns the best alignment of each entry that has some support in `glyphs`. */
export type Lexicon<Entry> = (glyphs: Glyph[]) => Match<Entry>[];

const MIN_EVIDENCE = 3;
const LATIN_INFORMATION = 1.9;
const KANA_INFORMATION = 3.2;
const KANJI_INFORMATION = 6.5;
// These are frequent on labels, and the simple ones are also what artwork gets read as.
const COMMON_KANJI = new Set(
  '一三十人大小山川上下中日月本生米酒田水天古正名白金純吟醸造特別製年度分原料国産県株式会社有限合精歩蔵',
);
const COMMON_KANJI_INFORMATION = 4.8;

/** Returns how unlikely `character` is to appear by chance, in nats. */
function getInformation(character: string): number {
  if (character < '\u3005') return LATIN_INFORMATION;
  if (character < '\u3400') return KANA_INFORMATION;
  return COMMON_KANJI.has(character) ? COMMON_KANJI_INFORMATION : KANJI_INFORMATION;
}

export function getMaxEvidence(spelling: string): number {
  return [...toMatchKey(spelling)].reduce((sum, key) => sum + getInformation(key), 0);
}

function buildWord<Entry extends LexiconEntry>(entry: Entry) {
  const characters: WordCharacter[] = [...toMatchKey(entry.spelling)].map((key) => ({
    key,
    information: getInformation(key),
  }));
  return { entry, characters, maxEvidence: getMaxEvidence(entry.spelling) };
}

/** A word is aligned only with lines that contain one of its kanji or its runs of kana or letters. */
function listSeeds(alternativesByPosition: string[][]): Set<string> {
  const seeds = new Set<string>();
  let prefixes: { text: string; information: number }[] = [];
  for (const alternatives of alternativesByPosition) {
    const extendable = [{ text: '', information: 0 }, ...prefixes];
    prefixes = [];
    for (const key of alternatives) {
      const keyInformation = getInformation(key);
      if (keyInformation >= COMMON_KANJI_INFORMATION) {
        seeds.add(key);
        continue;
      }
      for (const prefix of extendable) {
        const run = { text: prefix.text + key, information: prefix.information + keyInformation };
        if (run.information >= COMMON_KANJI_INFORMATION) seeds.add(run.text);
        else prefixes.push(run);
      }
    }
  }
  return seeds;
}

function listLikelyKeys(glyph: Glyph): string[] {
  return [...glyph.probabilities].flatMap(([key, probability]) =>
    key && probability > 0.02 ? [key] : [],
  );
}

export function buildLexicon<Entry extends LexiconEntry>(entries: Entry[]): Lexicon<Entry> {
  const words = entries.map(buildWord);
  const wordsBySeed = new Map<string, typeof words>();
  for (const word of words) {
    for (const seed of listSeeds(word.characters.map(({ key }) => [key]))) {
      if (!wordsBySeed.has(seed)) wordsBySeed.set(seed, []);
      wordsBySeed.get(seed)?.push(word);
    }
  }

  return (glyphs) => {
    const likelyGlyphs = glyphs.filter((glyph) => glyph.blankProbability < 0.8);
    const seeds = listSeeds(likelyGlyphs.map(listLikelyKeys).filter((keys) => keys.length > 0));
    const seededWords = new Set([...seeds].flatMap((seed) => wordsBySeed.get(seed) ?? []));
    return [...seededWords]
      .map(({ entry, characters, maxEvidence }) => ({
        ...alignWord(characters, glyphs),
        entry,
        maxEvidence,
      }))
      .filter(({ evidence }) => evidence >= MIN_EVIDENCE);
  };
}
