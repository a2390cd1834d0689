import type { Mailer, SmsSender } from '@crewlark/server/ports';
import escapeHtml from 'escape-html';
import { Router } from 'express';

interface Message {
  to: string;
  subject: string;
  text: string;
  html?: string;
}

const KEPT = 50;

const show = ({ to, subject, text, html }: Message): string => `
  <details>
    <summary><b>${escapeHtml(subject)}</b> to ${escapeHtml(to)}</summary>
    <iframe sandbox title="Message" srcdoc="${escapeHtml(html ?? escapeHtml(text))}"></iframe>
  </details>`;

const page = (messages: Message[]): string => `<!doctype html>
  <html lang="en"><title>Crewlark dev mail</title>
  <meta name="viewport" content="width=device-width">
  <style>
    body { font: 16px/1.5 system-ui; max-width: 640px; margin: 24px auto; padding: 0 16px }
    summary { padding: 12px 0; cursor: pointer } iframe { width: 100%; height: 440px; border: 0 }
  </style>
  <h1>Mail and SMS</h1>
  ${messages.map(show).join('') || 'Nothing has been sent yet.'}`;

/** Stands in for mail and SMS: prints each message, and lists the latest at /dev/mail. */
export function createInbox(print: (line: string) => void): {
  mailer: Mailer;
  sms: SmsSender;
  routes: Router;
} {
  let messages: Message[] = [];
  async function keep(message: Message): Promise<void> {
    messages = [message, ...messages].slice(0, KEPT);
    print(`To ${message.to}: ${message.subject}`);
  }
  return {
    mailer: { send: keep },
    sms: { send: ({ to, text }) => keep({ to, subject: text, text }) },
    routes: Router()
      .get('/dev/mail', (_request, response) => void response.send(page(messages)))
      .get('/dev/mail.json', (_request, response) => void response.json(messages)),
  };
}
