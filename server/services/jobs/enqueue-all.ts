import { BATCH_ROWS } from '@/server/db/bulk';
import { newId } from '@/server/db/columns';
import { jobs } from '@/server/db/schema/jobs';
import { afterCommit } from '@/server/db/transaction';
import type { Context } from '@/server/services/context';
import { batchesOf } from '@/shared/collections';
import { type Job, secondsFromNow } from './queue';

/** Queues one job for each input, in batches. */
export async function enqueueAll<Input>({ db, wakeJobs }: Context, { kind }: Job<Input>, inputs: Input[]) {
  for (const batch of batchesOf(inputs, BATCH_ROWS))
    await db
      .insert(jobs)
      .values(
        batch.map((input) => ({ id: newId(), kind, input, status: 'queued' as const, dueAt: secondsFromNow(0) })),
      );
  if (inputs.length) afterCommit(db, wakeJobs);
}
