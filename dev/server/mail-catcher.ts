import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '@/server/services/mailer';

const PATIENCE_MS = 20_000;

export const codeIn = (mail: Mail | undefined) => /\b(\d{6}|\d{4}( \d{4}){3})\b/.exec(mail?.text ?? '')?.[0];

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailCatcher(port = 0) {
  const received: Mail[] = [];
  const arrivals = new EventEmitter().setMaxListeners(0);
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, accept) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) received.push({ to: address, subject, text });
        arrivals.emit('mail');
        accept();
      }, accept);
    },
  });
  // A sender that dies in mid-message is no fault of the catcher's.
  smtp.on('error', () => {});
  await once(smtp.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    received,
    /** Waits for a message to this address, and takes it out of the inbox. */
    async take(to: string, inSubject = ''): Promise<Mail> {
      const wanted = (mail: Mail) => mail.to === to && mail.subject.includes(inSubject);
      const signal = AbortSignal.timeout(PATIENCE_MS);
      while (!received.some(wanted)) await once(arrivals, 'mail', { signal });
      return received.splice(received.findIndex(wanted), 1)[0]!;
    },
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
