import { expect, it } from 'vitest';
import { openLocalDatabase } from '@/services/store/database';
import { MIGRATIONS } from '@/services/store/migrations';
import {
  readDeviceSetting,
  saveDeviceSettings,
  writeDeviceSettings,
} from '@/services/store/settings';
import { openMemoryConnection } from './support/sqlite';

async function openDatabaseWithData() {
  const connection = await openMemoryConnection();
  const database = await openLocalDatabase(connection);
  await saveDeviceSettings(database, { locale: 'ko' });
  return { connection, database };
}

it('keeps existing data when a migration fails midway', async () => {
  const { connection } = await openDatabaseWithData();
  await expect(
    openLocalDatabase(connection, [...MIGRATIONS, 'DELETE FROM settings; SELECT missing_column']),
  ).rejects.toThrow('missing_column');
  expect(await readDeviceSetting(await openLocalDatabase(connection), 'locale')).toBe('ko');
});

it('refuses a database written by a newer release', async () => {
  const { connection } = await openDatabaseWithData();
  await openLocalDatabase(connection, [...MIGRATIONS, 'CREATE TABLE later (id)']);
  await expect(openLocalDatabase(connection)).rejects.toThrow('newer than');
});

it('does not roll back a write that overlaps a failing transaction', async () => {
  const { database } = await openDatabaseWithData();
  const failingTransaction = database.runTransaction([], (transaction) =>
    transaction.queryRows('SELECT missing_column'),
  );
  await Promise.allSettled([failingTransaction, writeDeviceSettings(database, { locale: 'ja' })]);
  expect(await readDeviceSetting(database, 'locale')).toBe('ja');
});
