import { readFile } from 'node:fs/promises';
import { expect, it, onTestFinished } from 'vitest';
import { migrateDatabase } from '../src/database/migrate';
import { createPool } from '../src/database/pool';
import { getQuota } from '../src/quota/queries';
import { pullRecords } from '../src/sync/pull';
import { createTemporaryDatabase } from './support/local-postgres';

const USER_ID = '00000000-0000-4000-8000-000000000001';

it('migrates a version 4 database with its journal and quota intact', async () => {
  const database = await createTemporaryDatabase();
  const pool = createPool(database.url);
  onTestFinished(() => pool.end().then(database.drop));
  await migrateDatabase(database.url, 4);
  await pool.query(await readFile(new URL('fixtures/database-v4.sql', import.meta.url), 'utf8'));

  await migrateDatabase(database.url);

  expect((await pullRecords(pool, USER_ID, 0)).records).toMatchObject([
    { kind: 'sake', name: { ja: '試験正宗' } },
    { kind: 'bottle', purchasedAt: '2026-06-01', purchasePrice: 3300 },
    { kind: 'tasting', rating: 4.5, companions: ['민지'] },
  ]);
  expect(await getQuota(pool, USER_ID, '2026-06')).toMatchObject({ used: 3, earned: 1 });
});
