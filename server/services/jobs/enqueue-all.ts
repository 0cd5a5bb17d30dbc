import { insertAll } from '@/server/db/bulk';
import { newId } from '@/server/db/columns';
import { jobs } from '@/server/db/schema/jobs';
import { afterCommit } from '@/server/db/transaction';
import type { Context } from '@/server/services/context';
import type { Job } from './queue';

const ALREADY_DUE = new Date(0);

/** Queues one job for each input, in batches. */
export async function enqueueAll<Input>({ db, wakeJobs }: Context, { kind }: Job<Input>, inputs: Input[]) {
  await insertAll(
    db,
    jobs,
    inputs.map((input) => ({ id: newId(), kind, input, status: 'queued' as const, dueAt: ALREADY_DUE })),
  );
  if (inputs.length) afterCommit(db, wakeJobs);
}
