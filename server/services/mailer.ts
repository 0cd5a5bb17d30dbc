import { createTransport } from 'nodemailer';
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
const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost', '[::1]'];

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  const url = new URL(SMTP_URL);
  for (const name of ['connectionTimeout', 'greetingTimeout', 'socketTimeout'])
    url.searchParams.set(name, String(TIMEOUT_MS));
  url.searchParams.set(LOOPBACK_HOSTS.includes(url.hostname) ? 'ignoreTLS' : 'requireTLS', 'true');
  const transport = createTransport(url.href);
  return {
    async send({ to, ...mail }) {
      await transport.sendMail({ from: MAIL_FROM, to: { name: '', address: to }, ...mail });
    },
  };
}
