import { EMPTY_LABEL_READING } from '@kikicho/domain';
import { isNotSake } from './grammar/drink-kind';
import { joinAdjacentLines } from './join-lines';
import type { LabelRequest, LabelResult } from './label-reader';
import { analyzeLayout } from './layout';
import { buildIdentity } from './match/build-identity';
import type { CatalogIndex } from './match/catalog-index';
import { identifyBrand } from './match/identify-brand';
import { readDetails } from './read-details';
import type { TextLine } from './text-line';

const IDENTITY_FIELDS = ['name', 'brewery', 'prefectureCode'] as const;

/** Turns recognized lines into fields, and decides whether they are certain enough to charge for. */
export function interpretLines(
  recognizedLines: TextLine[],
  { side, today }: Omit<LabelRequest, 'photo'>,
  index: CatalogIndex,
): LabelResult {
  if (isNotSake(recognizedLines)) return { outcome: 'not_sake', reading: EMPTY_LABEL_READING };

  const lines = [...recognizedLines, ...joinAdjacentLines(recognizedLines)];
  const layout = analyzeLayout(recognizedLines);
  const { details, lowConfidenceFields } = readDetails(lines, layout, today);
  const reading = { ...EMPTY_LABEL_READING, ...details, lowConfidenceFields };
  if (side === 'back') {
    const hasDetails = Object.values(details).some((value) => value !== null);
    return { outcome: hasDetails ? 'read' : 'unreadable', reading };
  }

  const { brand, maker, isConfident, candidates } = identifyBrand(lines, layout, index);
  const identity = {
    ...reading,
    ...maker,
    ...(brand && buildIdentity(brand, details, lines, index)),
  };
  const doubtfulIdentityFields = IDENTITY_FIELDS.filter(
    (field) => !isConfident && identity[field] !== null,
  );
  return {
    outcome: brand || maker.brewery ? 'read' : 'unreadable',
    reading: {
      ...identity,
      lowConfidenceFields: [...doubtfulIdentityFields, ...lowConfidenceFields],
      candidates: candidates.map((candidate) => buildIdentity(candidate, details, lines, index)),
    },
  };
}
