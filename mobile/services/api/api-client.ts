import { ApiError, apiErrorBodySchema, type Endpoint } from '@kikicho/domain';
import type { z } from 'zod';

const JSON_TIMEOUT_MS = 20_000;
// Covers a slow upload plus the server's 60-second limit for reading a label.
const IMAGE_TIMEOUT_MS = 90_000;

/** No response from the API: offline, timed out, or answered by a proxy or captive portal. */
export class NetworkError extends Error {}

type InferPart<Definition extends Endpoint, Part extends string> =
  Definition['schema'] extends Record<Part, infer Schema> ? z.output<Schema> : never;
type InferResponse<Definition extends Endpoint> = Definition['schema'] extends {
  response: { 200: infer Schema };
}
  ? z.output<Schema>
  : ArrayBuffer;

interface RequestOptions<Definition extends Endpoint> {
  /** Replaces `:id` in the endpoint's URL. */
  id?: string;
  query?: InferPart<Definition, 'querystring'>;
  body?: InferPart<Definition, 'body'>;
  jpeg?: Uint8Array<ArrayBuffer>;
  signal?: AbortSignal;
}

export interface ApiClient {
  /** Rejects with `ApiError` or `NetworkError`. */
  sendRequest<Definition extends Endpoint>(
    endpoint: Definition,
    options?: RequestOptions<Definition>,
  ): Promise<InferResponse<Definition>>;
}

export interface ApiClientOptions {
  apiUrl: string;
  /** Fixed for the client's lifetime, so work begun for one account cannot continue as another. */
  token?: string | null;
  onUnauthorized?: () => void;
}

function buildUrl(apiUrl: string, endpoint: Endpoint, id = '', query: unknown): string {
  const entries = Object.entries(query ?? {}).filter(([, value]) => value !== undefined);
  const queryString = new URLSearchParams(
    entries.map(([key, value]) => [key, String(value)]),
  ).toString();
  return apiUrl + endpoint.url.replace(':id', id) + (queryString && `?${queryString}`);
}

/** On Android, Expo's fetch resolves with a partial body when the connection drops. */
async function readCompleteBody(response: Response): Promise<ArrayBuffer> {
  const body = await response.arrayBuffer();
  const expectedLength = Number(response.headers.get('content-length'));
  if (body.byteLength < expectedLength) {
    throw new Error(`Received ${body.byteLength} of ${expectedLength} bytes`);
  }
  return body;
}

export function createApiClient({ apiUrl, token, onUnauthorized }: ApiClientOptions): ApiClient {
  return {
    async sendRequest(endpoint, { id, query, body, jpeg, signal } = {}) {
      const timeoutSignal = AbortSignal.timeout(jpeg ? IMAGE_TIMEOUT_MS : JSON_TIMEOUT_MS);
      const headers: Record<string, string> = {};
      if (token) headers.authorization = `Bearer ${token}`;
      if (jpeg || body) headers['content-type'] = jpeg ? 'image/jpeg' : 'application/json';

      let errorBody;
      try {
        const response = await fetch(buildUrl(apiUrl, endpoint, id, query), {
          method: endpoint.method,
          headers,
          body: jpeg ?? JSON.stringify(body),
          signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
        });
        if (response.ok)
          return await (endpoint.schema.response ? response.json() : readCompleteBody(response));
        errorBody = apiErrorBodySchema.parse(await response.json());
      } catch (cause) {
        throw new NetworkError(`${endpoint.method} ${endpoint.url} received no valid response`, {
          cause,
        });
      }
      if (errorBody.code === 'unauthorized') onUnauthorized?.();
      throw new ApiError(errorBody.code, errorBody.message, errorBody.reading);
    },
  };
}
