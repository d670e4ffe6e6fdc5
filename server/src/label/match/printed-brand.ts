import { isCompanyLine } from '../grammar/brewery';
import type { Layout } from '../layout';
import { isFullWidth, isVisible, toMatchKey, type Glyph } from '../ocr/glyphs';
import type { TextLine } from '../text-line';
import { tallyVotes, type Vote } from '../vote';
import type { LabelBrand, Maker } from './build-identity';

/** Large text that may be a brand outside the index. */
export interface PrintedBrand extends Vote<string> {
  /** It is the headline, and its crops agree on every character. */
  isClear: boolean;
}

// A lone character is usually an emblem.
const NAME_PATTERN =
  /^(?:[\p{sc=Han}\p{sc=Hiragana}][\p{sc=Han}\p{sc=Hiragana}ノヶ・]{1,7}|[\p{sc=Katakana}ー・]{3,9}|[A-Z][A-Za-z ]{3,15})$/u;
const VOCABULARY_FRAGMENT_PATTERN = /[純吟醸釀造社酵濾]/;
const MIN_RELATIVE_SIZE = 0.3;
// Boxes around brush characters vary this much in tightness.
const FULL_RELATIVE_SIZE = 0.65;
// Most joined lines are unrelated neighbours.
const JOINED_LINE_WEIGHT = 0.4;
const MIN_CLEAR_SUPPORT = 0.82;
const MIN_CLEAR_MARGIN = 0.9;

/** Returns the longest run of glyphs that is not vocabulary. */
function extractName({ glyphs, terms }: TextLine): Glyph[] {
  const runs: Glyph[][] = [[]];
  glyphs.forEach((glyph, index) => {
    if (terms.some(({ start, end }) => start <= index && index < end)) runs.push([]);
    else if (isVisible(glyph)) runs.at(-1)?.push(glyph);
  });
  return runs.reduce((longest, run) => (run.length > longest.length ? run : longest));
}

function castVotes(line: TextLine, layout: Layout) {
  const glyphs = extractName(line);
  const value = glyphs
    .map(({ text }) => text)
    .join('')
    .trim();
  if (!NAME_PATTERN.test(value) || VOCABULARY_FRAGMENT_PATTERN.test(value)) return [];
  const { relativeSize, offset, isLarge, isHeadline } = layout(line);
  if (!isLarge || relativeSize < MIN_RELATIVE_SIZE || isCompanyLine(line.text)) return [];

  const confidence = glyphs.reduce((product, glyph) => product * glyph.confidence, 1);
  const formWeight = line.isJoined ? JOINED_LINE_WEIGHT : 1;
  const sizeWeight = isFullWidth(value)
    ? Math.min(1, relativeSize / FULL_RELATIVE_SIZE)
    : relativeSize;
  return [{ value, isHeadline, support: confidence * formWeight * sizeWeight * (1 - offset) }];
}

export function rankPrintedBrands(lines: TextLine[], layout: Layout): PrintedBrand[] {
  const votes = lines.flatMap((line) => castVotes(line, layout));
  const names = tallyVotes(votes, toMatchKey);
  return names.map(({ value, support }) => {
    const rival = names.find(
      (other) => isFullWidth(other.value) === isFullWidth(value) && !value.includes(other.value),
    );
    const isClearHeadline = votes.some(
      (vote) => vote.value === value && vote.isHeadline && vote.support >= MIN_CLEAR_SUPPORT,
    );
    return {
      value,
      support,
      isClear: isClearHeadline && support - (rival?.support ?? 0) >= MIN_CLEAR_MARGIN,
    };
  });
}

export function toLabelBrand({ value }: PrintedBrand, maker: Maker): LabelBrand {
  return { name: value, kana: '', romaji: isFullWidth(value) ? '' : value, hangul: '', ...maker };
}
