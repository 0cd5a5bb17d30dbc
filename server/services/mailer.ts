import { createTransport } from 'nodemailer';
import { isLoopback } from '@/server/config/addresses';
import type { Settings } from '@/server/config/settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}
export interface Mailer {
  send(mail: Mail): Promise<void>;
}

const TIMEOUT_MS = 10_000;

/** The mail server has said for good that it won't take mail for this person. */
export function isAddressRefused(fault: unknown) {
  const { command, responseCode = 0 } = fault as { command?: string; responseCode?: number };
  return command === 'RCPT TO' && [501, 550, 551, 553].includes(responseCode);
}

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  const url = new URL(SMTP_URL);
  for (const name of ['connectionTimeout', 'greetingTimeout', 'socketTimeout'])
    url.searchParams.set(name, String(TIMEOUT_MS));
  url.searchParams.set('ignoreTLS', String(isLoopback(url.hostname)));
  url.searchParams.set('requireTLS', String(!isLoopback(url.hostname)));
  const transport = createTransport(url.href);
  return {
    async send({ to, ...mail }) {
      await transport.sendMail({ from: MAIL_FROM, to: { name: '', address: to }, ...mail });
    },
  };
}
