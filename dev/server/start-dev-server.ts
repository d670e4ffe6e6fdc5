import { configSchema, parseEnvironment } from '@kikicho/server/config';
import { startServer } from '@kikicho/server/start-server';
import { loadFixtures } from '../fixtures/load-fixtures';
import { DEV_MAIL_FROM, type Mailbox } from './mailbox';

/** The production server, sending mail to `mailbox`, with the fixtures loaded. */
export async function startDevServer(
  mailbox: Mailbox,
  environment: Record<string, string | undefined>,
) {
  const { app, pool, url } = await startServer(
    parseEnvironment(configSchema, {
      LOG_LEVEL: 'warn',
      ...environment,
      SMTP_URL: mailbox.smtpUrl,
      MAIL_FROM: DEV_MAIL_FROM,
    }),
  );
  await loadFixtures(pool);
  return { url, pool, close: () => app.close() };
}
