import type { PhotoFiles } from '../device/adapters';
import type { LocalDatabase, Queryable } from './database';
import { readDeviceSetting } from './settings';

export const GUEST_OWNER = 'guest';

/** One owner's view of the local store. */
export interface Journal {
  /** A user ID, or `GUEST_OWNER`. */
  owner: string;
  database: LocalDatabase;
  photoFiles: PhotoFiles;
  createId: () => string;
  /** The uncorrected device clock, in epoch milliseconds. */
  getDeviceTime: () => number;
}

/** Returns the device time, corrected by the offset measured at the last sync. */
export async function getCorrectedTime(journal: Journal, database: Queryable): Promise<Date> {
  const offsetMs = (await readDeviceSetting(database, 'clockOffsetMs')) ?? 0;
  return new Date(journal.getDeviceTime() + offsetMs);
}
