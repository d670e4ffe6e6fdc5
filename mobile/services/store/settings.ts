import type { Locale, Quota, TastingFields, User } from '@kikicho/domain';
import { type LocalDatabase, type Queryable, queryBodies, replaceRows } from './database';

export const DEVICE_OWNER = 'device';

export interface DeviceSettings {
  locale: Locale;
  isOnboarded: boolean;
  hasSeenScanNotice: boolean;
  user: User | null;
  /** Server time minus device time. */
  clockOffsetMs: number;
  catalogCursor: number;
  reviewerCounts: Record<string, number>;
  /** Sake IDs by date, for the last few days. */
  dailyPicks: Record<string, string>;
}

export type NextGlassFields = Pick<TastingFields, 'place' | 'lat' | 'lng' | 'companions'>;

interface OwnerSettings {
  syncCursor: number;
  quota: Quota;
  nextGlass: { fields: NextGlassFields; expiresAtMs: number } | null;
}

export async function readOwnerSetting<Key extends keyof OwnerSettings>(
  database: Queryable,
  owner: string,
  key: Key,
) {
  return readSetting<OwnerSettings[Key]>(database, owner, key);
}

export async function readDeviceSetting<Key extends keyof DeviceSettings>(
  database: Queryable,
  key: Key,
) {
  return readSetting<DeviceSettings[Key]>(database, DEVICE_OWNER, key);
}

export function writeOwnerSettings(
  database: Queryable,
  owner: string,
  settings: Partial<OwnerSettings>,
) {
  return writeSettings(database, owner, settings);
}

export function writeDeviceSettings(database: Queryable, settings: Partial<DeviceSettings>) {
  return writeSettings(database, DEVICE_OWNER, settings);
}

/** Writes in a transaction of its own, so that screens are notified. */
export function saveDeviceSettings(database: LocalDatabase, settings: Partial<DeviceSettings>) {
  return database.runTransaction(['settings'], (transaction) =>
    writeDeviceSettings(transaction, settings),
  );
}

async function readSetting<Value>(
  database: Queryable,
  owner: string,
  key: string,
): Promise<Value | undefined> {
  const [value] = await queryBodies<Value>(
    database,
    'SELECT body FROM settings WHERE owner = ? AND key = ?',
    [owner, key],
  );
  return value;
}

function writeSettings(database: Queryable, owner: string, settings: object): Promise<void> {
  const rows = Object.entries(settings).map(([key, value]) => ({
    owner,
    key,
    body: JSON.stringify(value),
  }));
  return replaceRows(database, 'settings', rows);
}
