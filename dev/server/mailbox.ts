import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import type { MailMessage } from '@kikicho/server/auth/mailer';
import { findSignInCode } from '@kikicho/server/test/support/api-client';
import fastify from 'fastify';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

interface MailboxOptions {
  httpPort?: number;
  onMessage?: (message: MailMessage) => void;
}

export type Mailbox = Awaited<ReturnType<typeof startMailbox>>;

function formatInbox(messages: MailMessage[]): string {
  const entries = messages.map(
    ({ to, subject, text }) => `To: ${to}\nSubject: ${subject}\n\n${text}`,
  );
  return entries.reverse().join(`\n${'─'.repeat(60)}\n\n`) || 'No mail yet.';
}

/** An SMTP server that keeps its mail in memory and shows it over HTTP, on loopback only. */
export async function startMailbox({ httpPort = 0, onMessage }: MailboxOptions = {}) {
  const messages: MailMessage[] = [];

  async function receiveMessage(stream: NodeJS.ReadableStream): Promise<void> {
    const { to, subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
    const message = { to: to?.[0]?.address ?? '', subject, text };
    messages.push(message);
    onMessage?.(message);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _session, callback) =>
      void receiveMessage(stream).then(() => callback(), callback),
  });
  const smtpListener = smtpServer.listen(0, '127.0.0.1');
  await once(smtpListener, 'listening');

  const httpServer = fastify({ forceCloseConnections: true });
  httpServer.get('/', (_request, reply) =>
    reply.header('refresh', '3').send(formatInbox(messages)),
  );
  httpServer.get('/messages', async () => messages);

  return {
    url: await httpServer.listen({ host: '127.0.0.1', port: httpPort }),
    /** The server settings that send mail here. */
    settings: {
      SMTP_URL: `smtp://127.0.0.1:${(smtpListener.address() as AddressInfo).port}`,
      MAIL_FROM: 'Kikicho <no-reply@example.test>',
    },
    getSignInCode: (email: string) => findSignInCode(messages, email),
    async close() {
      await httpServer.close();
      await new Promise<void>((resolve) => smtpServer.close(() => resolve()));
    },
  };
}
