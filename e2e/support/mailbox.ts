import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Mail } from './site';

/** A local SMTP server that keeps what it is sent, newest first. */
export async function startMailbox() {
  const messages: Mail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject, text, html }) => {
        messages.unshift({ to: envelope.rcptTo[0].address, subject, text, html });
        done();
      }, done);
    },
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    messages,
    read: async () => [...messages],
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
