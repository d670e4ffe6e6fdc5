import { EMPTY_LABEL_READING } from '@kikicho/domain';
import type { MailMessage } from '../../src/auth/mailer';
import { buildServer } from '../../src/build-server';
import { migrateDatabase } from '../../src/database/migrate';
import { createPool } from '../../src/database/pool';
import type { ServerDependencies } from '../../src/dependencies';
import type { LabelReader, LabelResult } from '../../src/label/label-reader';
import { createTestClient, findSignInCode } from './api-client';
import { createTemporaryDatabase } from './local-postgres';

export const STUB_LABEL_RESULT: LabelResult = {
  outcome: 'read',
  reading: {
    ...EMPTY_LABEL_READING,
    name: '試験正宗',
    brand: '試験正宗',
    brewery: '試験酒造',
    polishingRatio: 60,
  },
};

function createManualClock() {
  let nowMs = Date.parse('2026-06-15T03:00:00Z');
  return {
    now: () => new Date(nowMs),
    setTime: (timestamp: string) => (nowMs = Date.parse(timestamp)),
    advanceTime: (durationMs: number) => (nowMs += durationMs),
  };
}

/** Starts the real server on an empty temporary database, with a stub reader and a manual clock. */
export async function startTestServer(overrides: Partial<ServerDependencies> = {}) {
  const database = await createTemporaryDatabase();
  await migrateDatabase(database.url);
  const pool = createPool(database.url);
  const clock = createManualClock();
  const sentMail: MailMessage[] = [];
  const mailer = { sendMail: async (message: MailMessage) => sentMail.push(message) };
  const reader: LabelReader = {
    readLabel: async () => STUB_LABEL_RESULT,
    setCatalog: () => undefined,
    close: async () => undefined,
  };

  const app = await buildServer(
    { pool, clock, mailer, reader, ...overrides },
    { logLevel: process.env.LOG_LEVEL ?? 'silent' },
  );
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return {
    app,
    url,
    pool,
    clock,
    mailer,
    reader,
    sentMail,
    database,
    guest: createTestClient(url),
    getSignInCode: (email: string) => findSignInCode(sentMail, email),
    async close() {
      app.server.closeAllConnections();
      await app.close();
      await pool.end();
      await database.drop();
    },
  };
}
