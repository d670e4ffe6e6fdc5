import { fork } from 'node:child_process';
import { once } from 'node:events';
import type { MailMessage } from '@kikicho/server/auth/mailer';
import { findSignInCode, type SignInTarget } from '@kikicho/server/test/support/api-client';

export type AppServerUrls = Record<'appUrl' | 'apiUrl' | 'mailboxUrl' | 'databaseUrl', string>;

export async function startAppServer() {
  const child = fork(new URL('serve-app.ts', import.meta.url), { execArgv: ['--import', 'tsx'] });
  const exited = once(child, 'exit');
  const urls = await new Promise<AppServerUrls>((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (exitCode) =>
      reject(new Error(`serve-app.ts exited with code ${exitCode}`)),
    );
  });
  return {
    urls,
    close: async () => {
      child.kill();
      await exited;
    },
  };
}

export function createSignInTarget({ apiUrl, mailboxUrl }: AppServerUrls): SignInTarget {
  return {
    url: apiUrl,
    async getSignInCode(email) {
      const response = await fetch(`${mailboxUrl}/messages`);
      return findSignInCode((await response.json()) as MailMessage[], email);
    },
  };
}
