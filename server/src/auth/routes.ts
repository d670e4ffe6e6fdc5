import { ENDPOINTS } from '@kikicho/domain';
import type { RoutePlugin } from '../dependencies';
import { getBearerToken, requireUser } from './authentication';
import { createSession, deleteSession } from './sessions';
import { redeemSignInCode, sendSignInCode } from './sign-in';
import { deleteUser, updateUser } from './users';

export const authRoutes: RoutePlugin = async (app, dependencies) => {
  const { pool } = dependencies;

  app.route({
    ...ENDPOINTS.requestSignInCode,
    async handler(request, reply) {
      await sendSignInCode(dependencies, request, request.body);
      return reply.code(204).send();
    },
  });

  app.route({
    ...ENDPOINTS.createSession,
    async handler(request) {
      const user = await redeemSignInCode(dependencies, request.body);
      return { token: await createSession(pool, user.id), user };
    },
  });

  app.route({
    ...ENDPOINTS.deleteSession,
    async handler(request, reply) {
      await deleteSession(pool, getBearerToken(request));
      return reply.code(204).send();
    },
  });

  app.route({
    ...ENDPOINTS.updateAccount,
    handler: (request) => updateUser(pool, requireUser(request).id, request.body),
  });

  app.route({
    ...ENDPOINTS.deleteAccount,
    async handler(request, reply) {
      await deleteUser(pool, requireUser(request));
      return reply.code(204).send();
    },
  });
};
