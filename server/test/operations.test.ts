import { ENDPOINTS } from '@kikicho/domain';
import { expect, it, onTestFinished } from 'vitest';
import { configSchema, parseEnvironment } from '../src/config';
import { migrateDatabase } from '../src/database/migrate';
import { createTemporaryDatabase, runAdminQuery } from './support/local-postgres';
import { setUpTestServer } from './support/set-up-test-server';

const server = await setUpTestServer();

it('names every missing setting', () => {
  expect(() => parseEnvironment(configSchema, { DATABASE_URL: '' })).toThrow(
    /DATABASE_URL.*SMTP_URL.*MAIL_FROM/s,
  );
});

it('lets several processes migrate a new database at once', async () => {
  const database = await createTemporaryDatabase();
  onTestFinished(() => database.drop());
  await expect(
    Promise.all([1, 2, 3].map(() => migrateDatabase(database.url))),
  ).resolves.toHaveLength(3);
});

it('reports an outage of PostgreSQL and recovers after it', async () => {
  const { name } = server.database;
  const getHealthStatus = async () => (await server.guest.sendRequest('GET', '/health')).status;
  expect(await getHealthStatus()).toBe(200);

  await runAdminQuery(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  await runAdminQuery('SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1', [
    name,
  ]);
  await expect.poll(getHealthStatus).toBe(503);

  await runAdminQuery(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
  expect(await getHealthStatus()).toBe(200);
});

it('documents every endpoint in OpenAPI', async () => {
  const { paths } = await server.guest.getJson('/openapi.json');
  const missingEndpoints = Object.values(ENDPOINTS).filter(
    ({ url, method }) => !paths[url.replace(':id', '{id}')]?.[method.toLowerCase()],
  );
  expect(missingEndpoints).toEqual([]);
});
