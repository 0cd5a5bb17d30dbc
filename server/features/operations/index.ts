import { eq, sql } from 'drizzle-orm';
import { jobs } from '@/server/db/schema/jobs';
import { type Feature, handle } from '@/server/http/handler';
import { failingJobs } from '@/server/services/jobs/failing';
import { mailJob } from '@/server/services/mail-outbox';
import { isOwner } from '@/server/services/reach';
import { healthApi } from '@/shared/api/health';
import { jobApi } from '@/shared/api/jobs';
import { operationsApi } from '@/shared/api/operations';
import { notFound } from '@/shared/contract/api-error';

export const operations: Feature = {
  jobs: [mailJob],
  handlers: [
    handle(healthApi.live, async () => ({ status: 'ok' as const })),
    handle(healthApi.ready, async ({ db }) => {
      await db.execute(sql`select 1`);
      return { status: 'ok' as const };
    }),
    handle(operationsApi.map, async ({ settings }) => ({
      tileUrl: settings.MAP_TILE_URL ?? null,
      attribution: settings.MAP_ATTRIBUTION ?? null,
    })),
    handle(operationsApi.failing, ({ db }) => failingJobs(db)),
    handle(jobApi.get, async ({ db, input, caller }) => {
      const { status, done, total, result, error, caller: starter } = jobs;
      const [job] = await db
        .select({ status, done, total, result, error, starter })
        .from(jobs)
        .where(eq(jobs.id, input.id));
      if (!job || (job.starter?.id !== caller.id && !isOwner({ caller }))) throw notFound('job');
      return job;
    }),
  ],
};
