import { setTimeout as pause } from 'node:timers/promises';
import { and, eq } from 'drizzle-orm';
import type { MySqlUpdateSetSource } from 'drizzle-orm/mysql-core';
import type { Db } from '@/server/db/connection';
import { isDatabaseDown } from '@/server/db/errors';
import { jobs } from '@/server/db/schema/jobs';
import { transaction, withCommitGuard } from '@/server/db/transaction';
import type { Context } from '@/server/services/context';
import { loggable } from '@/server/services/logger';
import { ApiError } from '@/shared/contract/api-error';
import { type Job, secondsFromNow } from './queue';

export const LEASE_SECONDS = 15;
export const RENEWAL_MS = 3000;
const LONGEST_RETRY_SECONDS = 60;
/** Beyond its own attempts, how often a job is taken over from a dead server. It may be what kills them. */
const MOST_TAKEOVERS = 3;
const FAULT = { code: 'job_failed', message: 'This could not be finished. Try again.' };

type Row = typeof jobs.$inferSelect;
type Changes = MySqlUpdateSetSource<typeof jobs>;

/** Each claim counts an attempt, so the count tells whose the job is. */
export const heldAs = ({ id, attempts }: Pick<Row, 'id' | 'attempts'>) =>
  and(eq(jobs.id, id), eq(jobs.attempts, attempts));

const queuedIn = (seconds: number): Changes => ({ status: 'queued', dueAt: secondsFromNow(seconds) });
const ended = (status: 'done' | 'failed'): Changes => ({ status, input: null, dueAt: secondsFromNow(0) });

async function outcomeOf(context: Context, job: Job, row: Row, report: Parameters<Job['run']>[2]): Promise<Changes> {
  const { everySeconds, mostAttempts = 3 } = job;
  const failing = { error: FAULT, failingSince: row.failingSince ?? secondsFromNow(0) };
  if (!everySeconds && row.attempts > mostAttempts + MOST_TAKEOVERS) return { ...ended('failed'), ...failing };
  try {
    const result = await job.run(context, row.input as never, report);
    return {
      error: null,
      failingSince: null,
      ...(everySeconds ? queuedIn(everySeconds) : { ...ended('done'), result }),
    };
  } catch (fault) {
    if (fault instanceof ApiError && !everySeconds)
      return { ...ended('failed'), error: fault.body, failingSince: null };
    context.log.error('A job failed', loggable(fault));
    if (!everySeconds && (row.attempts >= mostAttempts || job.isHopeless?.(fault)))
      return { ...ended('failed'), ...failing };
    return { ...queuedIn(Math.min(everySeconds ?? row.attempts ** 2, LONGEST_RETRY_SECONDS)), ...failing };
  }
}

/** Runs a claimed job under its lease. Once another server has taken it over, its transactions no longer commit. */
export async function attemptJob(context: Context, queueDb: Db, job: Job, row: Row) {
  const stillHeld = and(heldAs(row), eq(jobs.status, 'running'));
  const record = (changes: Changes) =>
    transaction(queueDb, async (tx) => void (await tx.update(jobs).set(changes).where(stillHeld)));
  const lease = { dueAt: secondsFromNow(LEASE_SECONDS) };
  const db = withCommitGuard(context.db, async (tx) => {
    const [renewal] = await tx.update(jobs).set(lease).where(stillHeld);
    if (!renewal.affectedRows)
      throw Object.assign(new Error('Another server has taken this job over.'), { code: 'LEASE_LOST' });
  });

  const heartbeat = setInterval(() => record(lease).catch(() => {}), RENEWAL_MS);
  const outcome = await outcomeOf(
    { ...context, db, caller: row.caller ?? context.caller, log: context.log.child({ job: job.kind, jobId: row.id }) },
    job,
    row,
    record,
  );
  clearInterval(heartbeat);

  // Finished work that is not recorded would be done again, so this waits for the database to come back.
  for (;;) {
    try {
      return await record(outcome);
    } catch (fault) {
      if (!isDatabaseDown(fault)) throw fault;
      await pause(RENEWAL_MS);
    }
  }
}
