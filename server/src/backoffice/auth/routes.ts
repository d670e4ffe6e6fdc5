import { ApiError, type ApiErrorCode, emailSchema, signInCodeSchema } from '@kikicho/domain';
import type { FastifyReply } from 'fastify';
import { redeemSignInCode, sendSignInCode } from '../../auth/sign-in';
import type { RoutePlugin } from '../../dependencies';
import { type FormValues, getFormValues } from '../http/form-body';
import { redirectWithNotice, renderPage } from '../http/pages';
import { buildUrl, getReturnUrl, HOME_URL } from '../urls';
import { endCuratorSession, startCuratorSession } from './curator-session';

const INVALID_EMAIL_MESSAGE = 'Enter an e-mail address, such as name@example.com.';

const MESSAGE_BY_ERROR_CODE: Partial<Record<ApiErrorCode, string>> = {
  invalid_code: 'This code is incorrect or has expired. Check it, or ask for a new one.',
  rate_limited: 'There have been too many attempts. Try again later.',
  mail_failed: 'The code could not be sent. Try again in a moment.',
};

/** Rethrows an error that does not belong at a form field. */
function describeSignInError(error: unknown): string {
  const message = error instanceof ApiError && MESSAGE_BY_ERROR_CODE[error.code];
  if (!message) throw error;
  return message;
}

/** `step` is also the name of the one field that the step shows. */
function renderStep(
  reply: FastifyReply,
  step: 'email' | 'code',
  values: FormValues,
  error?: string,
) {
  return renderPage(reply.code(error ? 422 : 200), 'sign-in', {
    title: 'Sign in',
    step,
    values,
    errors: error ? [{ column: step, message: error }] : [],
    returnTo: getReturnUrl(reply.request),
  });
}

export const signInRoutes: RoutePlugin = async (app, dependencies) => {
  app.get('/sign-in', (_request, reply) => renderStep(reply, 'email', {}));

  // Every address receives a code, so the response does not reveal who is a curator.
  app.post('/sign-in', async (request, reply) => {
    const values = getFormValues(request);
    const { data: email } = emailSchema.safeParse(values.email);
    if (!email) return renderStep(reply, 'email', values, INVALID_EMAIL_MESSAGE);
    try {
      await sendSignInCode(dependencies, request, { email, locale: 'en' });
    } catch (error) {
      return renderStep(reply, 'email', values, describeSignInError(error));
    }
    return renderStep(reply, 'code', { email });
  });

  app.post('/session', async (request, reply) => {
    const values = getFormValues(request);
    const { data: email } = emailSchema.safeParse(values.email);
    const { data: code } = signInCodeSchema.safeParse(values.code);
    if (!email) return renderStep(reply, 'email', values, INVALID_EMAIL_MESSAGE);
    if (!code) return renderStep(reply, 'code', values, 'Enter the six digits from the e-mail.');
    try {
      const user = await redeemSignInCode(dependencies, { email, code });
      await startCuratorSession(dependencies, reply, user.id);
    } catch (error) {
      return renderStep(reply, 'code', values, describeSignInError(error));
    }
    return reply.redirect(getReturnUrl(request) ?? HOME_URL, 303);
  });

  app.post('/sign-out', async (_request, reply) => {
    await endCuratorSession(dependencies, reply);
    return redirectWithNotice(reply, buildUrl('/sign-in'), 'You are signed out.');
  });
};
