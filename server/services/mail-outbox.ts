import { CODE_LIFETIME_MIN } from '@/shared/api/auth';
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

/** Someone is waiting for it, so it goes ahead of other mail, and is dropped once the code has expired. */
export const sendCodeMail = (context: Context, mail: Mail) =>
  enqueue(context, mailJob, { ...mail, uselessAfter: Date.now() + CODE_LIFETIME_MIN * MINUTE_MS }, { urgent: true });
