import { z } from 'zod';

export interface ModelServerOptions {
  /** The server's base URL, with or without `/v1`. */
  url: string;
  /** Required by vLLM and Ollama. llama.cpp defaults to its loaded model. */
  model?: string;
}

export interface CompletionRequest<Reply> {
  prompt: string;
  jpeg?: Uint8Array;
  /** Constrains generation and validates the reply. */
  replySchema: z.ZodType<Reply>;
  timeoutMs: number;
}

export interface ModelServerClient {
  /** Rejects on a network error, a timeout, an HTTP error or a reply that fails `replySchema`. */
  requestJson<Reply>(request: CompletionRequest<Reply>): Promise<Reply>;
}

const choiceSchema = z.object({ message: z.object({ content: z.string() }) });
const completionSchema = z.object({ choices: z.tuple([choiceSchema], choiceSchema) });

function buildMessageContent(prompt: string, jpeg?: Uint8Array) {
  if (!jpeg) return prompt;
  const url = `data:image/jpeg;base64,${Buffer.from(jpeg).toString('base64')}`;
  return [
    { type: 'text', text: prompt },
    { type: 'image_url', image_url: { url } },
  ];
}

/** A client for the chat-completions protocol of llama.cpp, vLLM and Ollama. */
export function createModelServerClient({ url, model }: ModelServerOptions): ModelServerClient {
  const endpoint = `${url.replace(/(\/v1)?\/?$/, '')}/v1/chat/completions`;
  return {
    async requestJson({ prompt, jpeg, replySchema, timeoutMs }) {
      const response = await fetch(endpoint, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        signal: AbortSignal.timeout(timeoutMs),
        body: JSON.stringify({
          model,
          temperature: 0,
          messages: [{ role: 'user', content: buildMessageContent(prompt, jpeg) }],
          response_format: {
            type: 'json_schema',
            json_schema: { name: 'reply', strict: true, schema: z.toJSONSchema(replySchema) },
          },
        }),
      });
      if (!response.ok) {
        throw new Error(`Model server returned HTTP ${response.status}: ${await response.text()}`);
      }
      const { choices } = completionSchema.parse(await response.json());
      return replySchema.parse(JSON.parse(choices[0].message.content));
    },
  };
}
