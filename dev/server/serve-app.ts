// Serves a production build of the browser app, with a dev server on a temporary database.
// Browser tests and benchmarks run it as a child process, through `startAppServer`.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import proxy from '@fastify/http-proxy';
import serveStatic from '@fastify/static';
import { createTemporaryDatabase } from '@kikicho/server/test/support/local-postgres';
import fastify from 'fastify';
import type { AppServerUrls } from './app-server';
import { exportApp } from './expo-cli';
import { startMailbox } from './mailbox';
import { startDevServer } from './start-dev-server';

// Metro caches inlined environment variables, so the build gets a path that never changes.
const API_PREFIX = '/api';

const stopRequested = new Promise((resolve) => {
  for (const event of ['disconnect', 'SIGINT', 'SIGTERM']) process.on(event, resolve);
});
const database = await createTemporaryDatabase();
const outputDirectory = await mkdtemp(path.join(tmpdir(), 'kikicho-app-'));
try {
  await exportApp('dev', ['--platform', 'web', '--output-dir', outputDirectory], API_PREFIX);
  const mailbox = await startMailbox();
  const api = await startDevServer(mailbox, { DATABASE_URL: database.url, PORT: '0' });

  const site = fastify();
  await site.register(proxy, { upstream: api.url, prefix: API_PREFIX });
  await site.register(serveStatic, { root: outputDirectory });
  site.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  const appUrl = await site.listen({ host: '127.0.0.1', port: 0 });

  process.send?.({
    appUrl,
    apiUrl: api.url,
    mailboxUrl: mailbox.url,
    databaseUrl: database.url,
  } satisfies AppServerUrls);
  await stopRequested;
} finally {
  await database.drop();
  await rm(outputDirectory, { recursive: true, force: true });
}
process.exit();
