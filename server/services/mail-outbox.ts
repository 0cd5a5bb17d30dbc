import { MAIL_JOB } from '@/shared/api/operations';
import type { Context } from './context';
import { defineJob, enqueue } from './jobs/queue';
import type { Mail } from './mailer';

/** Mail goes out as a job, so that it is sent only if its transaction commits, and outlasts a day without SMTP. */
export const mailJob = defineJob({
  kind: MAIL_JOB,
  mostAttempts: 1500,
  run: ({ mailer }, mail: Mail) => mailer.send(mail),
});

export const sendMail = (context: Context, mail: Mail) => enqueue(context, mailJob, mail);
