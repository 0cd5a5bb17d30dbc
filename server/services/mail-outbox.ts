import { MAIL_JOB } from '@/shared/api/operations';
import { MINUTE_MS } from '@/shared/calendar';
import type { Context } from './context';
import { defineJob, enqueue } from './jobs/queue';
import { isAddressRefused, type Mail } from './mailer';

class MailExpired extends Error {
  code = 'MAIL_EXPIRED';
}

/** Mail goes out as a job, so that it is sent only if its transaction commits, and outlasts a day without SMTP. */
export const mailJob = defineJob({
  kind: MAIL_JOB,
  mostAttempts: 1500,
  isHopeless: (fault) => fault instanceof MailExpired || isAddressRefused(fault),
  async run({ mailer }, { uselessAfter = Infinity, ...mail }: Mail & { uselessAfter?: number }) {
    if (Date.now() > uselessAfter) throw new MailExpired();
    await mailer.send(mail);
  },
});

export const sendMail = (context: Context, mail: Mail) => enqueue(context, mailJob, mail);

/** For a code, which someone is waiting for: it goes ahead of other mail, and is dropped once the code has expired. */
export const sendUrgentMail = (context: Context, mail: Mail, lifetimeMin: number) =>
  enqueue(context, mailJob, { ...mail, uselessAfter: Date.now() + lifetimeMin * MINUTE_MS }, { urgent: true });
