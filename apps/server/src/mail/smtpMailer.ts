import nodemailer from 'nodemailer';
import type { Mailer } from '../ports';
import type { Settings } from '../settings';

// Someone is waiting for a sign-in code, and the app gives up after ten seconds.
const TIMEOUT_MS = '8000';

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  const url = new URL(SMTP_URL);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, TIMEOUT_MS);
  }
  const transport = nodemailer.createTransport(url.href, { from: MAIL_FROM });
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}
