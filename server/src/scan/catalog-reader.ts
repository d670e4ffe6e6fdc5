import { ApiError, getJapanDate, type LabelReading } from '@kikicho/domain';
import type { RouteDependencies } from '../dependencies';
import { LabelReaderError, type LabelRequest } from '../label/label-reader';

/** Returns a function that reads a label against the current catalog, or throws an `ApiError`. */
export function createCatalogReader({ reader, catalogCache, clock }: RouteDependencies) {
  let readerRevision = -1;

  async function updateReaderCatalog(): Promise<void> {
    const { revision, activeBrands, activeSake } = await catalogCache.getSnapshot();
    if (revision === readerRevision) return;
    reader.setCatalog({ brands: activeBrands, sake: activeSake });
    readerRevision = revision;
  }

  return async function readLabel(
    photo: Buffer,
    side: LabelRequest['side'],
  ): Promise<LabelReading> {
    await updateReaderCatalog();
    const { outcome, reading } = await reader
      .readLabel({ photo, side, today: getJapanDate(clock.now()) })
      .catch((error: unknown) => {
        throw error instanceof LabelReaderError ? new ApiError(error.code, error.message) : error;
      });
    if (outcome === 'not_sake') throw new ApiError(outcome, 'The photo does not show a sake label');
    if (outcome === 'unreadable') {
      throw new ApiError(
        outcome,
        'The label could not be read with confidence',
        side === 'front' ? reading : undefined,
      );
    }
    return reading;
  };
}
