import { once } from 'node:events';
import { eq } from 'drizzle-orm';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test, vi } from 'vitest';
import { addFirstAdmin } from '@/dev/company/actors';
import { jobs } from '@/server/db/schema/jobs';
import { atomically } from '@/server/services/context';
import { secondsFromNow } from '@/server/services/jobs/queue';
import { sendCodeMail, sendMail } from '@/server/services/mail-outbox';
import { createSmtpMailer } from '@/server/services/mailer';
import { operationsApi } from '@/shared/api/operations';
import { MINUTE_MS } from '@/shared/calendar';
import { serverForTests } from '@/test/support/api';
import { eventually, jobRow } from '@/test/support/jobs';
import { captureLog } from '@/test/support/log';

const server = serverForTests();

const mail = (subject) => ({ to: 'ana@example.test', subject, text: 'Hello' });
function sendThrough(url) {
  const send = vi
    .spyOn(server.context.mailer, 'send')
    .mockImplementation(createSmtpMailer({ ...server.context.settings, SMTP_URL: url }).send);
  onTestFinished(() => send.mockRestore());
  return send;
}
async function smtpThatAnswers(responseCode) {
  const onRcptTo = ({ address }, _session, answer) =>
    answer(Object.assign(new Error(`Not for ${address}`), { responseCode }));
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo,
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => smtp.close(resolve)));
  return `smtp://127.0.0.1:${smtp.server.address().port}`;
}
test('HR is told while mail can’t go out; then it arrives, except a code that has expired', async () => {
  captureLog(server);
  const { call } = await addFirstAdmin(server);
  const send = sendThrough(await smtpThatAnswers(451));
  const notice = await sendMail(server.context, mail('Notice'));
  await eventually(() => call(operationsApi.failing, {})).toMatchObject([{ kind: 'mail', waiting: 1, givenUp: 0 }]);
  vi.spyOn(Date, 'now').mockReturnValueOnce(Date.now() - 11 * MINUTE_MS);
  const code = await sendCodeMail(server.context, mail('Code'));
  await eventually(() => jobRow(server, code)).toMatchObject({ status: 'failed', input: null });

  send.mockRestore();
  await server.context.db
    .update(jobs)
    .set({ dueAt: secondsFromNow(0) })
    .where(eq(jobs.id, notice.jobId));
  await eventually(() => jobRow(server, notice)).toMatchObject({ status: 'done', input: null });
  expect(server.inbox.received.map(({ subject }) => subject)).toEqual(['Notice']);
  expect(await call(operationsApi.failing, {})).toMatchObject([{ waiting: 0, givenUp: 1 }]);
});

test('an address that the mail server refuses is not tried again, or logged', async () => {
  const log = captureLog(server);
  sendThrough(await smtpThatAnswers(550));
  const queued = await sendMail(server.context, mail('Notice'));
  await eventually(() => jobRow(server, queued)).toMatchObject({ status: 'failed', attempts: 1 });
  expect(log).toContainEqual(expect.objectContaining({ job: 'mail', smtpReply: 550 }));
  expect(JSON.stringify(log)).not.toContain('ana@');
});

test('a code goes ahead of a pile of other mail', async () => {
  const send = sendThrough(server.inbox.url).mockResolvedValue();
  await atomically(server.context, async (context) => {
    for (let count = 0; count < 30; count++) await sendMail(context, mail('Invitation'));
    await sendCodeMail(context, mail('Code'));
  });
  await eventually(() => send.mock.calls).toHaveLength(31);
  expect(send.mock.calls[0]).toEqual([mail('Code')]);
});
