import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

export const BACKOFFICE_PATH = '/backoffice';

/** The navigation entries. Each key is the first path segment of that section's pages. */
export const SECTION_TITLES = {
  sake: 'Sake',
  brands: 'Brands',
  shops: 'Shops',
  stock: 'Stock',
  bars: 'Bars',
  reviews: 'Reviews',
};
export type Section = keyof typeof SECTION_TITLES;

export interface Link {
  label: string;
  url: string;
}

/** `path` is relative to the back office. Undefined parameters are left out. */
export function buildUrl(path: string, query: Partial<Record<string, string | number>> = {}) {
  const parameters = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) parameters.set(name, String(value));
  }
  return `${BACKOFFICE_PATH}${path}${parameters.size > 0 ? `?${parameters}` : ''}`;
}

export const HOME_URL = buildUrl('/sake');

// Only a path inside the back office is accepted, which prevents an open redirect.
const returnQuerySchema = z.object({
  returnTo: z
    .string()
    .startsWith(`${BACKOFFICE_PATH}/`)
    .regex(/^[!-~]+$/),
});

/** Returns the page to show once the request's form is submitted, if the URL names one. */
export function getReturnUrl(request: FastifyRequest): string | undefined {
  return returnQuerySchema.safeParse(request.query).data?.returnTo;
}
