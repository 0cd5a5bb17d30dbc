import { and, eq, inArray, lt, lte } from 'drizzle-orm';
import { v5 as uuidFromName } from 'uuid';
import { jobs } from '@/server/db/schema/jobs';
import type { Context } from '@/server/services/context';
import { loggable } from '@/server/services/logger';
import { ApiError } from '@/shared/contract/api-error';
import { DAY_SECONDS, defineJob, type Job, secondsFromNow } from './queue';

const POLL_MS = 1000;
const LEASE_SECONDS = 15;
const MOST_OF_ONE_KIND = 4;
const LONGEST_RETRY_SECONDS = 60;
const FAULT = { code: 'job_failed', message: 'This could not be finished, and nothing was changed. Try again.' };

type Row = typeof jobs.$inferSelect;

const forgetOldJobs = defineJob({
  kind: 'forget-old-jobs',
  everySeconds: DAY_SECONDS,
  async run({ db }) {
    await db
      .delete(jobs)
      .where(and(inArray(jobs.status, ['done', 'failed']), lt(jobs.dueAt, secondsFromNow(-7 * DAY_SECONDS))));
  },
});

async function attempt(context: Context, job: Job, row: Row, report: Parameters<Job['run']>[2]) {
  const queuedIn = (seconds: number) => ({ status: 'queued' as const, dueAt: secondsFromNow(seconds) });
  try {
    const result = await job.run(context, row.input as never, report);
    return {
      error: null,
      failingSince: null,
      ...(job.everySeconds ? queuedIn(job.everySeconds) : { status: 'done' as const, input: null, result }),
    };
  } catch (fault) {
    if (fault instanceof ApiError && !job.everySeconds)
      return { status: 'failed' as const, input: null, error: fault.body };
    context.log.error('A job failed', { kind: job.kind, ...loggable(fault) });
    const failing = { error: FAULT, failingSince: row.failingSince ?? secondsFromNow(0) };
    if (job.everySeconds) return { ...queuedIn(Math.min(job.everySeconds, LONGEST_RETRY_SECONDS)), ...failing };
    if (row.attempts >= (job.mostAttempts ?? 3)) return { status: 'failed' as const, input: null, ...failing };
    return { ...queuedIn(Math.min(row.attempts ** 2, LONGEST_RETRY_SECONDS)), ...failing };
  }
}

/** Runs due jobs. A running job's `dueAt` is its lease: if its server stops renewing it, another takes the job over. */
export async function startJobRunner(context: Context, featureJobs: Job[]) {
  const { db, log } = context;
  const known = new Map([...featureJobs, forgetOldJobs].map((job) => [job.kind, job]));
  const running = new Map<Promise<unknown>, string>();
  const hasRoomFor = (kind: string) => [...running.values()].filter((each) => each === kind).length < MOST_OF_ONE_KIND;
  const warn = (fault: unknown) => log.warn('Jobs can’t reach the database', loggable(fault));
  const isDue = () => and(inArray(jobs.status, ['queued', 'running']), lte(jobs.dueAt, secondsFromNow(0)));
  const held = ({ id, attempts }: Pick<Row, 'id' | 'attempts'>) => and(eq(jobs.id, id), eq(jobs.attempts, attempts));

  async function runClaimed(job: Job, row: Row) {
    const renew = () =>
      db
        .update(jobs)
        .set({ dueAt: secondsFromNow(LEASE_SECONDS) })
        .where(held(row))
        .catch(warn);
    const heartbeat = setInterval(renew, (LEASE_SECONDS * 1000) / 3);
    const outcome = await attempt(
      context,
      job,
      row,
      async (progress) => void (await db.update(jobs).set(progress).where(held(row))),
    );
    clearInterval(heartbeat);
    await db.update(jobs).set(outcome).where(held(row));
  }

  async function claimDueJobs() {
    const due = await db
      .select({ id: jobs.id, kind: jobs.kind, attempts: jobs.attempts })
      .from(jobs)
      .where(and(isDue(), inArray(jobs.kind, [...known.keys()].filter(hasRoomFor))))
      .orderBy(jobs.dueAt)
      .limit(20);
    for (const candidate of due) {
      if (stopped || !hasRoomFor(candidate.kind)) continue;
      const [claim] = await db
        .update(jobs)
        .set({ status: 'running', attempts: candidate.attempts + 1, dueAt: secondsFromNow(LEASE_SECONDS) })
        .where(and(held(candidate), isDue()));
      const [row] = claim.affectedRows ? await db.select().from(jobs).where(eq(jobs.id, candidate.id)) : [];
      const job = known.get(candidate.kind);
      if (!row || !job) continue;
      const work: Promise<unknown> = runClaimed(job, row)
        .catch(warn)
        .finally(() => {
          running.delete(work);
          wake();
        });
      running.set(work, job.kind);
    }
  }

  let stopped = false;
  let lookWaiting = false;
  let looking: Promise<unknown> = Promise.resolve();
  function wake() {
    if (lookWaiting || stopped) return;
    lookWaiting = true;
    looking = looking.then(() => {
      lookWaiting = false;
      return claimDueJobs().catch(warn);
    });
  }

  const recurring = [...known.values()].filter((job) => job.everySeconds);
  await db
    .insert(jobs)
    .ignore()
    .values(
      recurring.map(({ kind }) => ({
        id: uuidFromName(kind, uuidFromName.URL),
        kind,
        status: 'queued' as const,
        dueAt: secondsFromNow(0),
      })),
    );
  const poll = setInterval(wake, POLL_MS);

  return {
    wake,
    async stop() {
      stopped = true;
      clearInterval(poll);
      await looking;
      await Promise.all(running.keys());
    },
  };
}
