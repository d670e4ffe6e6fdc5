import { createSmtpMailer } from './auth/mailer';
import { buildServer } from './build-server';
import { seedCatalog } from './catalog/seed';
import type { Config } from './config';
import { migrateDatabase } from './database/migrate';
import { createPool } from './database/pool';
import { purgeExpiredRows } from './database/purge';
import { startLabelReader } from './label/start-label-reader';
import { createModelServerClient } from './model-server/model-server-client';
import { HOUR_MS, systemClock } from './time';

/** Migrates the database, loads the reader and listens. `app.close()` drains and releases everything. */
export async function startServer(config: Config) {
  await migrateDatabase(config.DATABASE_URL);
  const pool = createPool(config.DATABASE_URL);
  await seedCatalog(pool);

  const mailer = createSmtpMailer(config.SMTP_URL, config.MAIL_FROM);
  const modelServer = config.MODEL_SERVER_URL
    ? createModelServerClient({ url: config.MODEL_SERVER_URL, model: config.MODEL_NAME })
    : undefined;
  const reader = await startLabelReader({
    modelServer,
    onModelServerError: (error): void =>
      app.log.warn({ err: error }, 'Label request to the model server failed'),
  });
  const app = await buildServer(
    { pool, mailer, reader, modelServer, clock: systemClock },
    { logLevel: config.LOG_LEVEL, trustProxy: config.TRUST_PROXY },
  );

  function runPurge(): void {
    purgeExpiredRows(pool, systemClock.now()).catch((error: unknown) =>
      app.log.warn({ err: error }, 'Purge of expired rows failed'),
    );
  }
  runPurge();
  const purgeTimer = setInterval(runPurge, HOUR_MS);

  app.addHook('onClose', async () => {
    clearInterval(purgeTimer);
    await reader.close();
    await pool.end();
  });
  const url = await app.listen({ host: config.HOST, port: config.PORT });
  return { app, pool, url };
}
