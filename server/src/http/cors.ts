import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

/** Any origin is safe here: the API authenticates by bearer token and never reads cookies. */
export async function allowCrossOriginRequests(scope: FastifyInstance): Promise<void> {
  await scope.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 7200 });
}
