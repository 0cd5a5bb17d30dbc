import { and, count, eq, gt, isNotNull, min, ne, or, sql } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { jobs } from '@/server/db/schema/jobs';
import { DAY_SECONDS, secondsFromNow } from './queue';

/** For each kind, the jobs that are being tried again after a fault, and those given up in the last day. */
export async function failingJobs(db: Db) {
  const kinds = await db
    .select({
      kind: jobs.kind,
      since: min(jobs.failingSince),
      all: count(),
      givenUp: sql`sum(${eq(jobs.status, 'failed')})`.mapWith(Number),
    })
    .from(jobs)
    .where(
      and(isNotNull(jobs.failingSince), or(ne(jobs.status, 'failed'), gt(jobs.dueAt, secondsFromNow(-DAY_SECONDS)))),
    )
    .groupBy(jobs.kind);
  return kinds.map(({ kind, since, all, givenUp }) => ({ kind, since: since!, givenUp, waiting: all - givenUp }));
}
