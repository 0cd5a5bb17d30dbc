import { sql } from 'drizzle-orm';
import { BATCH_ROWS } from '@/server/db/bulk';
import { newId } from '@/server/db/columns';
import { jobs } from '@/server/db/schema/jobs';
import { afterCommit } from '@/server/db/transaction';
import type { Context } from '@/server/services/context';
import { batchesOf } from '@/shared/collections';
import type { Progress } from '@/shared/contract/follow-job';

/** A job whose server dies is run again, so `run` must be safe to repeat. */
export interface Job<Input = never> {
  kind: string;
  run(context: Context, input: Input, report: (progress: Progress) => Promise<void>): Promise<unknown>;
  /** Three if left out. A refusal (an ApiError) is never tried again. */
  mostAttempts?: number;
  /** Whether a fault is one that trying again can't mend. */
  isHopeless?: (fault: unknown) => boolean;
  /** Makes it recur, on one server at a time, with no input. */
  everySeconds?: number;
}

export const defineJob = <Input = void>(job: Job<Input>) => job;

export const DAY_SECONDS = 86_400;

/** Jobs keep the database's time, which every server shares. */
export const secondsFromNow = (seconds: number) => sql`utc_timestamp(3) + interval ${seconds} second`;

/** Queues one job for each input, and gives their ids. */
export async function enqueueAll<Input>(
  { db, caller, wakeJobs }: Context,
  { kind }: Job<Input>,
  inputs: Input[],
  { urgent = false } = {},
) {
  // The job that has been due longest goes first.
  const dueAt = secondsFromNow(urgent ? -DAY_SECONDS : 0);
  const queued = { kind, status: 'queued' as const, dueAt, caller: caller.id ? caller : null };
  const rows = inputs.map((input) => ({ ...queued, id: newId(), input }));
  for (const batch of batchesOf(rows, BATCH_ROWS)) await db.insert(jobs).values(batch);
  if (rows.length) afterCommit(db, wakeJobs);
  return rows.map(({ id }) => ({ jobId: id }));
}

export const enqueue = async <Input>(context: Context, job: Job<Input>, input: Input, options?: { urgent: boolean }) =>
  (await enqueueAll(context, job, [input], options))[0]!;
