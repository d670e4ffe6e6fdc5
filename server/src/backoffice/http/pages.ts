import { detectTextLocale } from '@kikicho/domain';
import type { FastifyReply } from 'fastify';
import { buildUrl, type Section, SECTION_TITLES } from '../urls';
import { getCookieOptions } from './cookies';
import { MAX_UPLOAD_MEGABYTES } from './form-body';

const NOTICE_COOKIE = 'kikicho_notice';

export const formatCount = (count: number) => count.toLocaleString('en');

const TEMPLATE_CONTEXT = {
  buildUrl,
  detectTextLocale,
  formatCount,
  maxUploadMegabytes: MAX_UPLOAD_MEGABYTES,
  sectionTitles: SECTION_TITLES,
};

/** Renders `views/<template>.eta` inside the layout, with the notice of the preceding redirect. */
export function renderPage<Page extends { title: string; section?: Section }>(
  reply: FastifyReply,
  template: string,
  page: Page,
) {
  const { request } = reply;
  const notice = request.cookies[NOTICE_COOKIE];
  if (notice) reply.clearCookie(NOTICE_COOKIE, getCookieOptions(request));
  return reply.view(
    template,
    { ...TEMPLATE_CONTEXT, ...page, notice, curator: request.curator },
    { layout: 'layout' },
  );
}

export function redirectWithNotice(reply: FastifyReply, url: string, notice: string) {
  return reply.setCookie(NOTICE_COOKIE, notice, getCookieOptions(reply.request)).redirect(url, 303);
}
