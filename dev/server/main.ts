import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import {
  createDatabaseIfMissing,
  getLocalDatabaseUrl,
} from '@kikicho/server/test/support/local-postgres';
import { CURATOR_EMAIL } from '../fixtures/build-fixtures';
import { startInMemoryServer } from '../in-memory-server/start-in-memory-server';
import { spawnExpo } from './expo-cli';
import { type Mailbox, startMailbox } from './mailbox';
import { startDevServer } from './start-dev-server';

const { DATABASE_URL, PORT = '3000', APP_PORT = '8081', MAILBOX_PORT = '8025' } = process.env;
const { values: flags } = parseArgs({
  options: { phone: { type: 'boolean' }, 'in-memory': { type: 'boolean' } },
});

function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!lanInterface) throw new Error('No network interface has an IPv4 address; set HOST.');
  return lanInterface.address;
}

async function startApi(mailbox: Mailbox) {
  if (flags['in-memory']) return startInMemoryServer(mailbox, Number(PORT));
  const databaseName = DATABASE_URL ? new URL(DATABASE_URL).pathname.slice(1) : 'kikicho_dev';
  await createDatabaseIfMissing(databaseName);
  const HOST = process.env.HOST ?? (flags.phone ? getLanAddress() : '127.0.0.1');
  return startDevServer(mailbox, {
    ...process.env,
    HOST,
    PORT,
    DATABASE_URL: getLocalDatabaseUrl(databaseName),
  });
}

function printAddresses(apiUrl: string, mailbox: Mailbox): void {
  console.log(
    `\n  App          ${flags.phone ? 'scan the QR code below with Expo Go' : `http://localhost:${APP_PORT}`}`,
  );
  console.log(
    `  API          ${apiUrl}${flags['in-memory'] ? ' (in memory; every scan returns the same result)' : ''}`,
  );
  if (!flags['in-memory']) console.log(`  Back office  ${apiUrl}/backoffice (${CURATOR_EMAIL})`);
  console.log(`  Mailbox      ${mailbox.url}`);
  console.log('  No bottle at hand? Scan a file from dev/sample-labels.\n');
}

try {
  const mailbox: Mailbox = await startMailbox({
    httpPort: Number(MAILBOX_PORT),
    onMessage: ({ to }) => console.log(`Sign-in code for ${to}: ${mailbox.getSignInCode(to)}`),
  });
  const api = await startApi(mailbox);
  printAddresses(api.url, mailbox);

  const expo = flags.phone
    ? spawnExpo('mobile', ['start', '--port', APP_PORT], api.url)
    : spawnExpo('dev', ['start', '--web', '--port', APP_PORT], api.url);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());
  const [exitCode] = (await once(expo, 'exit')) as [number | null];
  await api.close();
  await mailbox.close();
  process.exitCode = exitCode ?? 0;
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
