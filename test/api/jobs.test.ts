import { eq } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { auditEntries } from '@/server/db/schema/audit';
import { jobs } from '@/server/db/schema/jobs';
import { writeAuditEntry } from '@/server/services/audit';
import { atomically } from '@/server/services/context';
import { defineJob, enqueue, secondsFromNow } from '@/server/services/jobs/queue';
import { startJobRunner } from '@/server/services/jobs/runner';
import { serverForTests } from '@/test/support/api';
import { eventually, jobRow } from '@/test/support/jobs';
import { captureLog } from '@/test/support/log';

const server = serverForTests();

async function runnerOf(job) {
  const runner = await startJobRunner(server.context, [job]);
  onTestFinished(runner.stop);
  runner.wake();
  return runner;
}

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
    return (await jobRow(server, queued)).status;
  }).toBe('done');

  resume();
  await stalled.stop();
  expect(await db.select({ action: auditEntries.action }).from(auditEntries)).toEqual([{ action: 'second' }]);
  expect(await jobRow(server, queued)).toMatchObject({ status: 'done', failingSince: null });
  expect(log).toContainEqual(expect.objectContaining({ fault: 'LEASE_LOST' }));
});

test('a job whose servers keep dying is given up', async () => {
  const job = defineJob({ kind: 'deadly', run: vi.fn() });
  const queued = await enqueue(server.context, job, null);
  await server.context.db.update(jobs).set({ status: 'running', attempts: 6 }).where(eq(jobs.id, queued.jobId));
  await runnerOf(job);
  await eventually(() => jobRow(server, queued)).toMatchObject({ status: 'failed' });
  expect(job.run).not.toHaveBeenCalled();
});

test('a recurring job runs unasked, and again after its interval', async () => {
  const job = defineJob({ kind: 'tick', everySeconds: 1, run: vi.fn() });
  await runnerOf(job);
  await eventually(() => job.run.mock.calls.length).toBeGreaterThan(1);
});
