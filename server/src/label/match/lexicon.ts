import { groupBy, memoizeByIdentity } from '../collections';
import { isVisible, toMatchKey, type Glyph } from '../ocr/glyphs';
import { WordAligner, type Alignment } from './align-word';
import { getIndependentInformation, type InformationModel } from './information';

export interface Match<Entry> extends Alignment {
  entry: Entry;
  /** The evidence of a flawless reading of the same spelling. */
  maxEvidence: number;
}

export interface LexiconOptions {
  getMinEvidence(maxEvidence: number): number;
  getInformation?: InformationModel;
}

/** Returns the best alignment of each entry that reaches its minimum evidence in `glyphs`. */
export type Lexicon<Entry> = (glyphs: Glyph[]) => Match<Entry>[];

const SEED_PATTERN = /(?=(\p{sc=Han}|\p{sc=Hiragana}{2}|[a-z\d]{3}))/gu;

/** A word is aligned only with lines that share a seed with it: a kanji, two kana or three letters. */
function listSeeds(key: string): string[] {
  return Array.from(key.matchAll(SEED_PATTERN), ([, seed = '']) => seed);
}

export function buildLexicon<Entry extends { spelling: string }>(
  entries: Entry[],
  { getMinEvidence, getInformation = getIndependentInformation }: LexiconOptions,
): Lexicon<Entry> {
  const words = entries.map((entry) => {
    const key = toMatchKey(entry.spelling);
    const characters = getInformation(key).map((information, index) => ({
      key: key.charAt(index),
      information,
    }));
    const maxEvidence = characters.reduce((sum, { information }) => sum + information, 0);
    return { entry, key, characters, maxEvidence, minEvidence: getMinEvidence(maxEvidence) };
  });
  const postings = words.flatMap((word) => listSeeds(word.key).map((seed) => ({ seed, word })));
  const postingsBySeed = groupBy(postings, ({ seed }) => seed);

  function findMatches(glyphs: Glyph[]): Match<Entry>[] {
    const likeliestKey = glyphs
      .filter(isVisible)
      .map(({ likelyKeys }) => likelyKeys[0])
      .join('');
    const seeds = new Set([
      ...listSeeds(likeliestKey),
      ...glyphs.flatMap((glyph) => glyph.likelyKeys),
    ]);
    const seededWords = new Set<(typeof words)[number]>();
    for (const seed of seeds)
      postingsBySeed.get(seed)?.forEach(({ word }) => seededWords.add(word));

    const aligner = new WordAligner(glyphs);
    const matches: Match<Entry>[] = [];
    for (const { entry, characters, maxEvidence, minEvidence } of seededWords) {
      if (aligner.estimateEvidence(characters) < minEvidence) continue;
      const { start, end, evidence } = aligner.alignWord(characters);
      if (evidence >= minEvidence) matches.push({ start, end, evidence, entry, maxEvidence });
    }
    return matches;
  }

  // Every pass over a photo interprets the lines of the earlier passes again.
  return memoizeByIdentity(findMatches);
}
