import { ApiError } from '@kikicho/domain';
import fastify from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { MINUTE_MS } from '../time';
import { handleError } from './error-handler';
import { AccessLogController, serializeError } from './logging';

export interface HttpOptions {
  logLevel: string;
  /** Comma-separated addresses or CIDR ranges whose X-Forwarded-* headers are trusted. */
  trustProxy?: string;
}

/** Treats an empty value as an absent parameter, as in `/shops?sakeId=&prefecture=13`. */
function parseQueryString(queryString: string) {
  return Object.fromEntries(
    [...new URLSearchParams(queryString)].filter(([, value]) => value !== ''),
  );
}

export function createFastify({ logLevel, trustProxy }: HttpOptions) {
  const app = fastify({
    logger: { level: logLevel, serializers: { err: serializeError } },
    logController: new AccessLogController(),
    trustProxy,
    requestTimeout: 2 * MINUTE_MS,
    routerOptions: { querystringParser: parseQueryString },
  });
  app.setValidatorCompiler(validatorCompiler);
  // Response schemas are enforced by tsc and the contract tests, not again on every request.
  app.setSerializerCompiler(() => JSON.stringify);
  // Otherwise a connection that is busy at shutdown stays open for the whole keep-alive timeout.
  app.addHook('preClose', async () => {
    app.server.keepAliveTimeout = 1;
  });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request) => {
    throw new ApiError('not_found', `No route matches ${request.method} ${request.url}`);
  });
  return app.withTypeProvider<ZodTypeProvider>();
}
