import { describeApiContract } from '@kikicho/server/test/api-contract';
import { startTestServer } from '@kikicho/server/test/support/test-server';
import { seedCatalog } from '@kikicho/server/catalog/seed';
import { systemClock } from '@kikicho/server/time';
import { afterAll } from 'vitest';
import { loadFixtures } from '../fixtures/load-fixtures';
import { startInMemoryServer } from '../in-memory-server/start-in-memory-server';
import { startMailbox } from '../server/mailbox';

const realServer = await startTestServer({ clock: systemClock });
await seedCatalog(realServer.pool);
await loadFixtures(realServer.pool);

const mailbox = await startMailbox();
const inMemoryServer = await startInMemoryServer(mailbox, 0);

afterAll(() => Promise.all([realServer.close(), inMemoryServer.close(), mailbox.close()]));

describeApiContract('real server', realServer);
describeApiContract('in-memory server', {
  url: inMemoryServer.url,
  getSignInCode: mailbox.getSignInCode,
});
