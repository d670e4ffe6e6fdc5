import { afterAll, expect, it } from 'vitest';
import { createModelServerClient } from '../src/model-server/model-server-client';
import { startFakeModelServer } from './support/fake-model-server';
import { setUpTestServer } from './support/set-up-test-server';

const modelServer = await startFakeModelServer();
const server = await setUpTestServer({ modelServer: createModelServerClient(modelServer) });
afterAll(() => modelServer.close());

const bottle = { grade: 'junmai', bottlingDate: '2026-05-01', today: '2026-06-15', opened: false };
const verdict = { verdict: 'wait', chill: 'room', reason: '조금 더 숙성시켜 보세요.' };

async function requestReadiness(changes = {}) {
  return (await server.guest.sendRequest('POST', '/readiness', { ...bottle, ...changes })).body;
}

it("returns the model's verdict, requested in the user's language", async () => {
  modelServer.setReply({ json: verdict });
  expect(await requestReadiness({ locale: 'ko' })).toEqual({ ...verdict, source: 'model' });
  expect(modelServer.requests.at(-1).messages[0].content).toContain('in Korean');
});

it('chills an opened bottle whatever the model says', async () => {
  modelServer.setReply({ json: verdict });
  expect((await requestReadiness({ opened: true })).chill).toBe('chill');
});

it.each([{ json: { ...verdict, verdict: 'maybe' } }, { text: 'Drink it!' }, 'loading'])(
  'fails as busy when the model answers %o',
  async (reply) => {
    modelServer.setReply(reply);
    expect((await requestReadiness()).code).toBe('busy');
  },
);
