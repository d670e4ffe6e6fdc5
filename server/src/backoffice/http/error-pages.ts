import { type ApiErrorCode, HTTP_STATUS_BY_ERROR_CODE } from '@kikicho/domain';
import type { FastifyError, FastifyInstance, FastifyReply } from 'fastify';
import { convertToApiError } from '../../http/error-handler';
import { buildUrl, HOME_URL, type Link } from '../urls';
import { renderPage } from './pages';

interface ErrorPage {
  title: string;
  message: string;
  link?: Link & { opensNewTab?: boolean };
}

const NOT_FOUND_PAGE: ErrorPage = {
  title: 'Page not found',
  message: 'There is nothing at this address. Check the link, or search for the record.',
};

const UNEXPECTED_ERROR_PAGE: ErrorPage = {
  title: 'Something went wrong',
  message: 'The server could not finish this request. Reload the page to try again.',
};

const PAGE_BY_ERROR_CODE: Partial<Record<ApiErrorCode, ErrorPage>> = {
  not_found: NOT_FOUND_PAGE,
  invalid_request: {
    title: 'Request not understood',
    message: 'The address or the form is incomplete. Go back and try again.',
  },
  too_large: {
    title: 'Form too large',
    message: 'The form holds more text than the server accepts. Go back and shorten it.',
  },
  unauthorized: {
    title: 'You are signed out',
    message: 'Nothing was saved. Sign in, then reload this page to send the form again.',
    link: { label: 'Sign in in a new tab', url: buildUrl('/sign-in'), opensNewTab: true },
  },
  forbidden: {
    title: 'Curators only',
    message: 'This account is not a curator. Ask the person who runs the server for access.',
    link: { label: 'Use another address', url: buildUrl('/sign-in') },
  },
};

export function renderErrorPage(reply: FastifyReply, page: ErrorPage) {
  return renderPage(reply, 'error', {
    link: { label: 'Go to the catalog', url: HOME_URL },
    ...page,
  });
}

export function addErrorPages(scope: FastifyInstance): void {
  scope.setNotFoundHandler((_request, reply) => renderErrorPage(reply.code(404), NOT_FOUND_PAGE));
  scope.setErrorHandler((error: FastifyError, request, reply) => {
    const { code } = convertToApiError(error, request);
    reply.code(HTTP_STATUS_BY_ERROR_CODE[code]);
    return renderErrorPage(reply, PAGE_BY_ERROR_CODE[code] ?? UNEXPECTED_ERROR_PAGE);
  });
}
