import { ENDPOINTS } from '@kikicho/domain';
import { addAuthentication } from '@kikicho/server/auth/authentication';
import { createSmtpMailer } from '@kikicho/server/auth/mailer';
import { allowCrossOriginRequests } from '@kikicho/server/http/cors';
import { createFastify } from '@kikicho/server/http/create-fastify';
import { buildFixtures } from '../fixtures/build-fixtures';
import type { Mailbox } from '../server/mailbox';
import { accountRoutes } from './account-routes';
import { discoveryRoutes } from './discovery-routes';
import { imageRoutes } from './image-routes';
import { createState } from './state';
import { syncRoutes } from './sync-routes';

/** Serves the API from memory, with fixture rows and a fixed scan result. Needs no database. */
export async function startInMemoryServer(mailbox: Mailbox, port: number) {
  const state = createState(await buildFixtures());
  const mailer = createSmtpMailer(mailbox.settings.SMTP_URL, mailbox.settings.MAIL_FROM);
  const app = createFastify({ logLevel: 'warn' });
  await allowCrossOriginRequests(app);
  addAuthentication(app, async (token) => state.usersByToken.get(token));
  app.route({ ...ENDPOINTS.getHealth, handler: async () => ({ status: 'ok' as const }) });
  for (const plugin of [accountRoutes, discoveryRoutes, imageRoutes, syncRoutes])
    await app.register(plugin, { state, mailer });
  return { url: await app.listen({ host: '127.0.0.1', port }), close: () => app.close() };
}
