import { once } from 'node:events';
import { eq, sql } from 'drizzle-orm';
import { SMTPServer } from 'smtp-server';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { addFirstAdmin } from '@/dev/company/actors';
import { connect } from '@/server/db/connection';
import { isDatabaseDown } from '@/server/db/errors';
import { auditEntries } from '@/server/db/schema/audit';
import { jobs } from '@/server/db/schema/jobs';
import { transaction } from '@/server/db/transaction';
import { writeAuditEntry } from '@/server/services/audit';
import { atomically } from '@/server/services/context';
import { defineJob, enqueue, secondsFromNow } from '@/server/services/jobs/queue';
import { startJobRunner } from '@/server/services/jobs/runner';
import { sendCodeMail, sendMail } from '@/server/services/mail-outbox';
import { createSmtpMailer } from '@/server/services/mailer';
import { operationsApi } from '@/shared/api/operations';
import { MINUTE_MS } from '@/shared/calendar';
import { serverForTests } from '@/test/support/api';
import { captureLog } from '@/test/support/log';

const server = serverForTests();

const eventually = (read) => expect.poll(read, { timeout: 30_000 });
const rowOf = async ({ jobId }) => (await server.context.db.select().from(jobs).where(eq(jobs.id, jobId)))[0];

async function runnerOf(job) {
  const runner = await startJobRunner(server.context, [job]);
  onTestFinished(runner.stop);
  runner.wake();
  return runner;
}

describe('jobs', () => {
  test('two servers run each of 40 jobs once', async () => {
    const ran = [];
    const job = defineJob({ kind: 'count', run: async (_context, number) => void ran.push(number) });
    for (let number = 0; number < 40; number++) await enqueue(server.context, job, number);
    const runners = await Promise.all([runnerOf(job), runnerOf(job)]);
    await eventually(() => new Set(ran).size).toBe(40);
    await Promise.all(runners.map(({ stop }) => stop()));
    expect(ran).toHaveLength(40);
  });

  test('a server that stalls past its lease can’t commit what another has since done', async () => {
    const log = captureLog(server);
    const { db } = server.context;
    let resume;
    const job = defineJob({
      kind: 'stall',
      run: (outer) =>
        atomically(outer, async (context) => {
          await writeAuditEntry(context, { actorId: null, action: resume ? 'second' : 'first' });
          if (!resume) await new Promise((resolve) => (resume = resolve));
        }),
    });
    const queued = await enqueue(server.context, job, null);
    const stalled = await runnerOf(job);
    await eventually(() => resume).toBeDefined();
    const other = await runnerOf(job);
    await eventually(async () => {
      await db
        .update(jobs)
        .set({ dueAt: secondsFromNow(-1) })
        .where(eq(jobs.id, queued.jobId));
      other.wake();
      return (await rowOf(queued)).status;
    }).toBe('done');

    resume();
    await stalled.stop();
    expect(await db.select({ action: auditEntries.action }).from(auditEntries)).toEqual([{ action: 'second' }]);
    expect(await rowOf(queued)).toMatchObject({ status: 'done', failingSince: null });
    expect(log).toContainEqual(expect.objectContaining({ fault: 'LEASE_LOST' }));
  });

  test('a job whose servers keep dying is given up', async () => {
    const job = defineJob({ kind: 'deadly', run: vi.fn() });
    const queued = await enqueue(server.context, job, null);
    await server.context.db.update(jobs).set({ status: 'running', attempts: 6 }).where(eq(jobs.id, queued.jobId));
    await runnerOf(job);
    await eventually(() => rowOf(queued)).toMatchObject({ status: 'failed' });
    expect(job.run).not.toHaveBeenCalled();
  });

  test('a recurring job runs unasked, and again after its interval', async () => {
    const job = defineJob({ kind: 'tick', everySeconds: 1, run: vi.fn() });
    await runnerOf(job);
    await eventually(() => job.run.mock.calls.length).toBeGreaterThan(1);
  });
});

describe('mail', () => {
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
  test('HR is told while it can’t go out; then it arrives, except a code that has expired', async () => {
    captureLog(server);
    const { call } = await addFirstAdmin(server);
    const send = sendThrough(await smtpThatAnswers(451));
    const notice = await sendMail(server.context, mail('Notice'));
    await eventually(() => call(operationsApi.failing, {})).toMatchObject([{ kind: 'mail', waiting: 1, givenUp: 0 }]);
    vi.spyOn(Date, 'now').mockReturnValueOnce(Date.now() - 11 * MINUTE_MS);
    const code = await sendCodeMail(server.context, mail('Code'));
    await eventually(() => rowOf(code)).toMatchObject({ status: 'failed', input: null });

    send.mockRestore();
    await server.context.db
      .update(jobs)
      .set({ dueAt: secondsFromNow(0) })
      .where(eq(jobs.id, notice.jobId));
    await eventually(() => rowOf(notice)).toMatchObject({ status: 'done', input: null });
    expect(server.inbox.received.map(({ subject }) => subject)).toEqual(['Notice']);
    expect(await call(operationsApi.failing, {})).toMatchObject([{ waiting: 0, givenUp: 1 }]);
  });

  test('an address that the mail server refuses is not tried again, or logged', async () => {
    const log = captureLog(server);
    sendThrough(await smtpThatAnswers(550));
    const queued = await sendMail(server.context, mail('Notice'));
    await eventually(() => rowOf(queued)).toMatchObject({ status: 'failed', attempts: 1 });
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
});

test('work that can get no connection fails as unavailable, and the pool recovers', async () => {
  const { db, close } = connect(server.databaseUrl, { connections: 1, waitMs: 1500 });
  onTestFinished(close);
  expect(await transaction(db, () => db.execute(sql`select 1`)).catch(isDatabaseDown)).toBe(true);
  expect((await db.execute(sql`select 1 as one`))[0]).toEqual([{ one: 1 }]);
});
