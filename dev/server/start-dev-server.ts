import { configSchema, parseEnvironment } from '@kikicho/server/config';
import { startServer } from '@kikicho/server/start-server';
import { loadFixtures } from '../fixtures/load-fixtures';
import type { Mailbox } from './mailbox';

/** The production server, sending mail to `mailbox`, with the fixtures loaded. */
export async function startDevServer(
  mailbox: Mailbox,
  environment: Record<string, string | undefined>,
) {
  const { app, pool, url } = await startServer(
    parseEnvironment(configSchema, {
      LOG_LEVEL: 'warn',
      ...environment,
      ...mailbox.settings,
    }),
  );
  await loadFixtures(pool);
  return { url, pool, close: () => app.close() };
}
