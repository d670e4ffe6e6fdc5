import { createTransport } from 'nodemailer';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<unknown>;
}

// The sign-in request waits for the SMTP server, and nodemailer's default timeouts are minutes long.
const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer(url: string, from: string): Mailer {
  return createTransport(
    {
      url,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from },
  );
}
