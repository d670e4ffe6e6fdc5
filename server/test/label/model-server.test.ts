import sharp from 'sharp';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { z } from 'zod';
import { startLabelReader } from '../../src/label/start-label-reader';
import { createModelServerClient } from '../../src/model-server/model-server-client';
import { drawLabel } from '../support/draw-label';
import { startFakeModelServer } from '../support/fake-model-server';
import { CATALOG, TODAY } from './fixtures';

const server = await startFakeModelServer();
const onModelServerError = vi.fn();
const reader = await startLabelReader({
  modelServer: createModelServerClient({ url: server.url }),
  onModelServerError,
});
reader.setCatalog(CATALOG);

beforeEach(() => {
  server.requests.length = 0;
  onModelServerError.mockClear();
});
afterAll(() => Promise.all([reader.close(), server.close()]));

describe('the client', () => {
  const requestAnswer = ({ url = server.url, timeoutMs = 60_000 } = {}) =>
    createModelServerClient({ url, model: 'vision' }).requestJson({
      prompt: 'Count',
      replySchema: z.object({ answer: z.number() }),
      timeoutMs,
    });

  it.each(['', '/', '/v1', '/v1/'])('accepts a base URL ending in "%s"', async (suffix) => {
    server.setReply({ json: { answer: 3 } });
    expect(await requestAnswer({ url: server.url + suffix })).toEqual({ answer: 3 });
  });

  it('sends the model, the prompt and the reply schema', async () => {
    server.setReply({ json: { answer: 3 } });
    await requestAnswer();
    expect(server.requests).toMatchObject([
      {
        model: 'vision',
        messages: [{ content: 'Count' }],
        response_format: { json_schema: { schema: { required: ['answer'] } } },
      },
    ]);
  });

  it('times out', async () => {
    server.setReply('hang');
    await expect(requestAnswer({ timeoutMs: 1 })).rejects.toMatchObject({ name: 'TimeoutError' });
  });
});

describe('the reader with a vision model', async () => {
  const brandlessPhoto = await drawLabel({ lines: ['アルコール分 16度'] });
  const readPhoto = (photo) => reader.readLabel({ photo, side: 'front', today: TODAY });

  it('does not ask when it is certain', async () => {
    await readPhoto(await drawLabel({ brand: '八海山', grade: '純米吟醸' }));
    expect(server.requests.filter(({ model }) => !model)).toEqual([]);
  });

  it("combines both readings, and marks the model's fields as doubtful", async () => {
    server.setReply({ json: { brand: 'Dassai', lines: ['純米吟醸'] } });
    expect(await readPhoto(brandlessPhoto)).toMatchObject({
      outcome: 'read',
      reading: {
        name: '獺祭 純米吟醸',
        brewery: '旭酒造',
        abv: 16,
        lowConfidenceFields: ['name', 'brewery', 'prefectureCode', 'grade'],
      },
    });
  });

  it('sends the photo without its metadata', async () => {
    server.setReply({ json: { brand: null, lines: [] } });
    await readPhoto(
      await sharp(brandlessPhoto)
        .withExif({ IFD0: { Artist: 'Hana' } })
        .toBuffer(),
    );
    const [, base64] = server.requests[0].messages[0].content[1].image_url.url.split(',');
    expect(await sharp(Buffer.from(base64, 'base64')).metadata()).not.toHaveProperty('exif');
  });

  it.each([
    ['an HTTP error', 'loading'],
    ['a reply that is not JSON', { text: 'It is Dassai.' }],
    ['a reply of the wrong shape', { json: { brand: 45 } }],
  ])('falls back to its own reading after %s', async (_, reply) => {
    server.setReply(reply);
    expect(await readPhoto(brandlessPhoto)).toMatchObject({
      outcome: 'unreadable',
      reading: { abv: 16 },
    });
    expect(onModelServerError).toHaveBeenCalledOnce();
  });
});
