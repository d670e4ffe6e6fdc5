import helmet from '@fastify/helmet';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { renderErrorPage } from './error-pages';

const HELMET_OPTIONS = {
  // helmet's defaults include upgrade-insecure-requests, which breaks plain HTTP on a LAN address.
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      imgSrc: ["'self'"],
      styleSrc: ["'self'"],
      formAction: ["'self'"],
      baseUri: ["'none'"],
      frameAncestors: ["'none'"],
    },
  },
  // Under the default, no-referrer, browsers send "Origin: null" with a form post.
  referrerPolicy: { policy: 'same-origin' },
} as const;

/** Browsers send Sec-Fetch-Site only to HTTPS and loopback origins, and Origin with every POST. */
function isSameOrigin({ headers, protocol, host }: FastifyRequest): boolean {
  const fetchSite = headers['sec-fetch-site'];
  return fetchSite ? fetchSite === 'same-origin' : headers.origin === `${protocol}://${host}`;
}

/** Forbids scripts, framing and caching, and rejects a cross-site write before reading its body. */
export async function addBrowserProtection(scope: FastifyInstance): Promise<void> {
  await scope.register(helmet, HELMET_OPTIONS);
  scope.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    if (['GET', 'HEAD'].includes(request.method) || isSameOrigin(request)) return;
    return renderErrorPage(reply.code(403), {
      title: 'Request refused',
      message: 'This form was sent from another site, so nothing was changed.',
    });
  });
}
