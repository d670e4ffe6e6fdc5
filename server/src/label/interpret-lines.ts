import { EMPTY_LABEL_READING } from '@kikicho/domain';
import { isNotSake } from './grammar/drink-kind';
import { joinAdjacentLines } from './join-lines';
import type { LabelRequest, LabelResult } from './label-reader';
import { buildIdentity } from './match/build-identity';
import type { CatalogIndex } from './match/catalog-index';
import { rankBrands } from './match/rank-brands';
import { readDetails } from './read-details';
import { getCharacterSize, type TextLine } from './text-line';

const MIN_CERTAIN_SCORE = 10;

/** Turns recognized lines into fields, and decides whether they are certain enough to charge for. */
export function interpretLines(
  recognizedLines: TextLine[],
  { side, today }: Omit<LabelRequest, 'photo'>,
  index: CatalogIndex,
): LabelResult {
  if (isNotSake(recognizedLines)) return { outcome: 'not_sake', reading: EMPTY_LABEL_READING };

  const lines = [...recognizedLines, ...joinAdjacentLines(recognizedLines)];
  const { details, lowConfidenceFields } = readDetails(lines, today);
  const reading = { ...EMPTY_LABEL_READING, ...details, lowConfidenceFields };
  if (side === 'back') {
    const hasDetails = Object.values(details).some((value) => value !== null);
    return { outcome: hasDetails ? 'read' : 'unreadable', reading };
  }

  const ranked = rankBrands(lines, Math.max(...lines.map(getCharacterSize)), index).slice(0, 3);
  const candidates = ranked.map(({ brand }) => buildIdentity(brand, details, lines, index));
  if ((ranked[0]?.score ?? 0) < MIN_CERTAIN_SCORE) {
    return { outcome: 'unreadable', reading: { ...reading, candidates } };
  }
  return { outcome: 'read', reading: { ...reading, ...candidates[0], candidates } };
}
