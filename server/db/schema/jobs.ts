import { index, int, mysqlTable } from 'drizzle-orm/mysql-core';
import { code, instant, primaryId, sealedJson } from '@/server/db/columns';
import type { Access, Needed } from '@/shared/access';
import type { JOB_STATUSES } from '@/shared/api/jobs';
import type { ErrorBody } from '@/shared/contract/route';

export const jobs = mysqlTable(
  'jobs',
  {
    id: primaryId(),
    kind: code().notNull(),
    status: code<(typeof JOB_STATUSES)[number]>().notNull(),
    /** When a queued job may start, or a running one's lease ends. */
    dueAt: instant().notNull(),
    attempts: int().notNull().default(0),
    done: int().notNull().default(0),
    total: int().notNull().default(0),
    /** Whoever started it, with whose access it runs. Null for the server's own work. */
    caller: sealedJson<{ id: string | null; access: Access; needs: Needed }>(),
    /** Erased when the job ends. */
    input: sealedJson<unknown>(),
    result: sealedJson<unknown>(),
    error: sealedJson<ErrorBody>(),
    /** When its present run of faults began. A refusal is no fault. */
    failingSince: instant(),
  },
  (table) => [index('jobs_due').on(table.status, table.dueAt), index('jobs_failing').on(table.failingSince)],
);
