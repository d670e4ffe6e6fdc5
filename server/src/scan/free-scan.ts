import {
  ApiError,
  EMPTY_LABEL_READING,
  labelDetailsSchema,
  type LabelReading,
} from '@kikicho/domain';
import pg from 'pg';
import type { ServerDependencies } from '../dependencies';
import { findScan, saveScan, type Scan } from './queries';

const UNIQUE_VIOLATION = '23505';

/** A guest's quota is kept on the device. The reading is stored for retries and the back label. */
export async function runGuestScan(
  { pool, clock }: ServerDependencies,
  scan: Scan,
  readLabel: () => Promise<LabelReading>,
): Promise<LabelReading> {
  const reading = await readLabel();
  await saveScan(pool, scan, reading, clock.now());
  return reading;
}

/** Each charged scan includes one back label. Its identity fields are withheld. */
export async function runBackLabelScan(
  { pool, clock }: ServerDependencies,
  request: Scan & { backOf: string },
  readLabel: () => Promise<LabelReading>,
): Promise<LabelReading> {
  // A guest can sign in between the two photos, so the front scan may still be a guest's.
  const isOwnScan = (await findScan(pool, request.userId, 'id', request.backOf)) !== undefined;
  const scan = isOwnScan ? request : { ...request, userId: undefined };
  const frontScan = await findScan(pool, scan.userId, 'id', scan.backOf);
  if (!frontScan?.reading || frontScan.backOf) {
    throw new ApiError('not_found', `backOf ${scan.backOf} is not a charged scan`);
  }
  const conflictError = new ApiError(
    'scan_conflict',
    `Scan ${scan.backOf} already has a back label`,
  );
  const backScan = await findScan(pool, scan.userId, 'back_of', scan.backOf);
  if (backScan && (backScan.id !== scan.id || backScan.photoHash !== scan.photoHash))
    throw conflictError;

  const reading = { ...EMPTY_LABEL_READING, ...labelDetailsSchema.parse(await readLabel()) };
  try {
    await saveScan(pool, scan, reading, clock.now());
  } catch (error) {
    const isConcurrentBackLabel =
      error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION;
    throw isConcurrentBackLabel ? conflictError : error;
  }
  return reading;
}
