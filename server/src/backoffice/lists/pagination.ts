import { z } from 'zod';

export const PAGE_SIZE = 50;

export const pageNumberSchema = z.coerce.number().int().min(1).catch(1);

/** A page past the end resolves to the last one, as when an action removed a page's only row. */
export function buildPagination(
  totalCount: number,
  requestedPage: number,
  buildPageUrl: (page: number) => string,
) {
  const pageCount = Math.max(1, Math.ceil(totalCount / PAGE_SIZE));
  const page = Math.min(requestedPage, pageCount);
  return {
    totalCount,
    startIndex: (page - 1) * PAGE_SIZE,
    endIndex: Math.min(page * PAGE_SIZE, totalCount),
    currentUrl: buildPageUrl(page),
    previousUrl: page > 1 ? buildPageUrl(page - 1) : undefined,
    nextUrl: page < pageCount ? buildPageUrl(page + 1) : undefined,
  };
}
