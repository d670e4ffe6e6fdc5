import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { openLocalDatabase } from '@/services/store/database';
import { listDrafts } from '@/services/store/drafts';
import { listEntries } from '@/services/store/entries';
import { MIGRATIONS } from '@/services/store/migrations';
import {
  readDeviceSetting,
  saveDeviceSettings,
  writeDeviceSettings,
} from '@/services/store/settings';
import { openMemoryConnection } from './support/sqlite';
import { createTestJournal } from './support/test-journal';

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

it('opens a version 1 database with its journal and drafts intact', async () => {
  const connection = await openMemoryConnection();
  await openLocalDatabase(connection, MIGRATIONS.slice(0, 1));
  await connection.execAsync(
    await readFile(new URL('fixtures/store-v1.sql', import.meta.url), 'utf8'),
  );

  const journal = await createTestJournal({ connection });

  expect(await listEntries(journal, 'tasting', { searchQuery: '正宗' })).toMatchObject([
    {
      record: { rating: 4, companions: ['민지'] },
      sake: { brewery: '試験酒造' },
      photoId: expect.any(String),
    },
  ]);
  expect(await listEntries(journal, 'bottle')).toMatchObject([{ record: { purchasePrice: 3300 } }]);
  expect(await listDrafts(journal)).toMatchObject([{ tasting: { notes: 'Half written' } }]);
});
