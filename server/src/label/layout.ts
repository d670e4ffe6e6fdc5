import { memoizeByIdentity } from './collections';
import { getCoveredFraction, padBox } from './ocr/box';
import type { TextLine } from './text-line';

/** Where a line stands among the others on the label. */
export interface Placement {
  /** Its character size over that of the largest line that could be a name, at most 1. */
  relativeSize: number;
  /** From 0 on the most central bottle towards 1 on a bottle at the photo's edge. */
  offset: number;
  /** A neighbouring or enclosing line of the same size seems to continue it. */
  isFragment: boolean;
  /** It is larger than the small print. */
  isLarge: boolean;
  /** It is complete, about the largest line, and much larger than the small print. */
  isHeadline: boolean;
}

export type Layout = (line: TextLine) => Placement;

const MIN_NAME_CONFIDENCE = 0.3;
const MIN_LEGIBLE_CONFIDENCE = 0.55;
const MIN_SIMILAR_SIZE_RATIO = 0.65;
const MIN_LARGE_CONTRAST = 1.2;
const MIN_HEADLINE_CONTRAST = 1.8;
const MAX_NAME_LENGTH = 8;

/** A crop can hold several rows, so its length per character also bounds the size. */
function getCharacterSize({ box, text }: TextLine): number {
  return Math.min(box.thickness, (1.6 * box.length) / text.length);
}

/** Returns the character size of the largest line that could be a name. */
export function getMaxNameSize(lines: TextLine[]): number {
  const nameLines = lines.filter(
    ({ terms, confidence }) => terms.length === 0 && confidence > MIN_NAME_CONFIDENCE,
  );
  return Math.max(1, ...nameLines.map(getCharacterSize));
}

function isContinuedBy(line: TextLine, other: TextLine): boolean {
  const size = getCharacterSize(line);
  if (other.terms.length > 0 || getCharacterSize(other) < MIN_SIMILAR_SIZE_RATIO * size)
    return false;
  if (getCoveredFraction(line.box, other.box) > 0.6) {
    return (
      other.text !== line.text &&
      other.text.includes(line.text) &&
      Math.min(...other.confidences) > MIN_LEGIBLE_CONFIDENCE
    );
  }
  const isSameText =
    line.text.includes(other.text) || getCoveredFraction(other.box, line.box) > 0.45;
  return !isSameText && getCoveredFraction(other.box, padBox(line.box, size / 4)) > 0;
}

export function analyzeLayout(lines: TextLine[]): Layout {
  const maxNameSize = getMaxNameSize(lines);
  const legibleLines = lines.filter(({ confidence }) => confidence > MIN_LEGIBLE_CONFIDENCE);
  const wordSizes = legibleLines.filter(({ text }) => text.length > 1).map(getCharacterSize);
  const smallPrint = legibleLines.filter(
    ({ text, terms }) => terms.length > 0 || text.length > MAX_NAME_LENGTH,
  );
  const smallPrintSize = smallPrint.length > 0 ? Math.min(...smallPrint.map(getCharacterSize)) : 0;
  const minHeadlineSize = Math.max(
    MIN_SIMILAR_SIZE_RATIO * Math.max(...wordSizes),
    MIN_HEADLINE_CONTRAST * smallPrintSize,
  );
  const largeLines = legibleLines.filter((line) => getCharacterSize(line) > maxNameSize / 2);
  const focusCentrality = Math.max(0, ...largeLines.map(({ centrality }) => centrality));

  return memoizeByIdentity((line) => {
    const size = getCharacterSize(line);
    const isFragment = !line.isJoined && legibleLines.some((other) => isContinuedBy(line, other));
    return {
      relativeSize: Math.min(1, size / maxNameSize),
      offset: Math.max(0, focusCentrality - line.centrality) ** 2,
      isFragment,
      isLarge: size > MIN_LARGE_CONTRAST * smallPrintSize,
      isHeadline: !line.isJoined && !isFragment && size > minHeadlineSize,
    };
  });
}
