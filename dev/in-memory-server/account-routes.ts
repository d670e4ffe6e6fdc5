import { randomInt, randomUUID } from 'node:crypto';
import { ApiError, ENDPOINTS } from '@kikicho/domain';
import { getBearerToken, requireUser } from '@kikicho/server/auth/authentication';
import { buildSignInMail } from '@kikicho/server/auth/sign-in-mail';
import type { InMemoryPlugin } from './state';

export const accountRoutes: InMemoryPlugin = async (app, { state, mailer }) => {
  const codesByEmail = new Map<string, string>();

  app.route({
    ...ENDPOINTS.requestSignInCode,
    async handler({ body: { email, locale } }, reply) {
      const code = String(randomInt(100_000, 1_000_000));
      codesByEmail.set(email, code);
      await mailer.sendMail(buildSignInMail(email, code, locale));
      return reply.code(204).send();
    },
  });

  app.route({
    ...ENDPOINTS.createSession,
    async handler({ body: { email, code } }) {
      if (codesByEmail.get(email) !== code)
        throw new ApiError('invalid_code', 'The code is incorrect');
      codesByEmail.delete(email);
      const session = { token: randomUUID(), user: state.findOrCreateAccount(email).user };
      state.usersByToken.set(session.token, session.user);
      return session;
    },
  });

  app.route({
    ...ENDPOINTS.deleteSession,
    async handler(request, reply) {
      state.usersByToken.delete(getBearerToken(request));
      return reply.code(204).send();
    },
  });

  app.route({
    ...ENDPOINTS.updateAccount,
    handler: async (request) => Object.assign(requireUser(request), request.body),
  });

  app.route({
    ...ENDPOINTS.deleteAccount,
    async handler(request, reply) {
      state.accountsByEmail.delete(requireUser(request).email);
      for (const [token, user] of state.usersByToken) {
        if (user === request.user) state.usersByToken.delete(token);
      }
      return reply.code(204).send();
    },
  });
};
