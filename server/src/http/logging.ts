import { type FastifyError, type FastifyReply, type FastifyRequest, LogController } from 'fastify';

/** Omits every other property, because a PostgreSQL error's `detail` can quote a whole row. */
export function serializeError({ name, code, message, stack = '' }: FastifyError) {
  return { type: name, code, message, stack };
}

/** Writes one line per request at the info level, where Fastify's default writes two. */
export class AccessLogController extends LogController {
  override incomingRequest(request: FastifyRequest): void {
    request.log.debug({ req: request }, 'incoming request');
  }

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const fields = { req: request, res: reply, responseTime: reply.elapsedTime };
    if (error) reply.log.error({ ...fields, err: error }, 'request errored');
    else reply.log.info(fields, 'request completed');
  }
}
