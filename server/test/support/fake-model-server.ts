import Fastify from 'fastify';
import { z } from 'zod';

const contentPartSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('text'), text: z.string() }),
  z.object({
    type: z.literal('image_url'),
    image_url: z.object({ url: z.string().regex(/^data:image\/\w+;base64,/) }),
  }),
]);
const chatRequestSchema = z.object({
  model: z.string().optional(),
  messages: z
    .array(
      z.object({
        role: z.enum(['system', 'user', 'assistant']),
        content: z.union([z.string(), z.array(contentPartSchema)]),
      }),
    )
    .min(1),
  response_format: z.object({
    type: z.literal('json_schema'),
    json_schema: z.object({ schema: z.record(z.string(), z.unknown()) }),
  }),
});

/** `loading` is llama.cpp's 503 while it loads a model. `hang` never responds. */
export type FakeReply = { json: unknown } | { text: string } | 'loading' | 'hang';

export interface FakeModelServer {
  url: string;
  /** The valid requests received so far. */
  requests: z.infer<typeof chatRequestSchema>[];
  /** Applies to every later request. */
  setReply(reply: FakeReply): void;
  close(): Promise<void>;
}

/** Serves `POST /v1/chat/completions` in the shapes that llama.cpp's server documents. */
export async function startFakeModelServer(
  initialReply: FakeReply = 'loading',
): Promise<FakeModelServer> {
  const requests: FakeModelServer['requests'] = [];
  let fakeReply = initialReply;
  const app = Fastify({ forceCloseConnections: true, bodyLimit: 20 * 1024 * 1024 });

  app.post('/v1/chat/completions', async (request, reply) => {
    const sendError = (code: number, type: string, message: string) =>
      reply.code(code).send({ error: { code, message, type } });

    const parsed = chatRequestSchema.safeParse(request.body);
    if (!parsed.success) return sendError(400, 'invalid_request_error', parsed.error.message);
    requests.push(parsed.data);
    if (fakeReply === 'hang') return reply.hijack();
    if (fakeReply === 'loading') return sendError(503, 'unavailable_error', 'Loading model');

    const content = 'text' in fakeReply ? fakeReply.text : JSON.stringify(fakeReply.json);
    return {
      id: `chatcmpl-${requests.length}`,
      object: 'chat.completion',
      model: parsed.data.model ?? 'fake-model',
      choices: [{ index: 0, finish_reason: 'stop', message: { role: 'assistant', content } }],
    };
  });

  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    requests,
    setReply(reply) {
      fakeReply = reply;
    },
    close: () => app.close(),
  };
}
