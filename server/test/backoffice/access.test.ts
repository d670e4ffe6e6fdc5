import { randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';
import { describe, expect, it } from 'vitest';
import { createSession } from '../../src/auth/sessions';
import { setCuratorRole } from '../../src/auth/users';
import { addMilliseconds, DAY_MS } from '../../src/time';
import { signIn } from '../support/api-client';
import { setUpTestServer } from '../support/set-up-test-server';
import { createBackofficeClient, signInCurator } from './curator-client';

const routes = [];
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => {
    if (url.startsWith('/backoffice')) routes.push({ method, url });
  }),
);
const server = await setUpTestServer();

const PUBLIC_URL_PATTERN = /^\/backoffice\/(sign-in|session|sign-out|assets\/\w+\.(css|svg))$/;
const protectedRoutes = routes.filter(({ url }) => !PUBLIC_URL_PATTERN.test(url));
const writeRoutes = routes.filter(({ method }) => method !== 'GET' && method !== 'HEAD');

const curator = await signInCurator(server);
const drinker = await signIn(server);
const expiresAt = addMilliseconds(server.clock.now(), DAY_MS);
const drinkerCookie = `kikicho_session=${await createSession(server.pool, drinker.user.id, expiresAt)}`;

function requestRoute({ method, url }, headers) {
  const path = url.replace(/:\w+/g, () => randomUUID());
  return createBackofficeClient(server.url, headers).sendRequest(method, path);
}

function getExpectedGuestResponse({ method }) {
  return method === 'GET'
    ? { status: 303, location: expect.stringMatching(/^\/backoffice\/sign-in\?/) }
    : { status: 401 };
}

it('enumerates routes of every section', () => {
  expect(protectedRoutes.map(({ url }) => url.split('/')[2])).toEqual(
    expect.arrayContaining(['sake', 'brands', 'shops', 'stock', 'bars', 'reviews']),
  );
});

describe.each(protectedRoutes)('$method $url', (route) => {
  it('refuses a guest', async () => {
    expect(await requestRoute(route, {})).toMatchObject(getExpectedGuestResponse(route));
  });

  it('refuses a drinker', async () => {
    const headers = { cookie: drinkerCookie, authorization: `Bearer ${drinker.token}` };
    expect((await requestRoute(route, headers)).status).toBe(403);
  });
});

it('refuses a curator on the request after the role is revoked', async () => {
  const formerCurator = await signInCurator(server);
  await setCuratorRole(server.pool, formerCurator.email, false);
  expect((await formerCurator.getPage('/backoffice/sake')).status).toBe(403);
});

it("does not accept a curator's app token as the cookie", async () => {
  const { token } = await signIn(server, curator.email);
  const route = { method: 'GET', url: '/backoffice/sake' };
  expect(await requestRoute(route, { cookie: `kikicho_session=${token}` })).toMatchObject(
    getExpectedGuestResponse(route),
  );
});

describe('cross-site requests', () => {
  const CROSS_SITE_REFUSAL = { status: 403, text: expect.stringContaining('from another site') };
  const createRoute = { method: 'POST', url: '/backoffice/sake/new' };

  it.each(writeRoutes)('refuses $method $url from another origin', async (route) => {
    const headers = { ...curator.headers, origin: 'https://other.example.test' };
    expect(await requestRoute(route, headers)).toMatchObject(CROSS_SITE_REFUSAL);
  });

  it.each([
    { origin: 'null' },
    { 'sec-fetch-site': 'cross-site' },
    { 'sec-fetch-site': 'same-site' },
  ])('refuses a post with %o', async (headers) => {
    expect(await requestRoute(createRoute, { ...curator.headers, ...headers })).toMatchObject(
      CROSS_SITE_REFUSAL,
    );
  });

  it('refuses a post that names no origin', async () => {
    const response = await server.app.inject({ ...createRoute, headers: curator.headers });
    expect(response.statusCode).toBe(403);
  });

  it('gives other origins no CORS access', async () => {
    const { headers } = await curator.getPage('/backoffice/sake');
    expect(headers.has('access-control-allow-origin')).toBe(false);
  });
});

describe('response headers', async () => {
  const { headers } = await curator.getPage('/backoffice/sake');

  it('forbids scripts and framing', () => {
    expect(headers.get('content-security-policy')).toMatch(
      /^default-src 'none';(?!.*script-src).*frame-ancestors 'none'/,
    );
  });

  it('keeps forms working over plain HTTP', () => {
    expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
    expect(headers.get('referrer-policy')).toBe('same-origin');
  });
});
