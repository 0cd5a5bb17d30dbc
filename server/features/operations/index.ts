import { eq, sql } from 'drizzle-orm';
import { jobs } from '@/server/db/schema/jobs';
import { type Feature, handle } from '@/server/http/handler';
import { mailJob } from '@/server/services/mail-outbox';
import { healthApi } from '@/shared/api/health';
import { jobApi } from '@/shared/api/jobs';
import { notFound } from '@/shared/contract/api-error';

export const operations: Feature = {
  jobs: [mailJob],
  handlers: [
    handle(healthApi.ready, async ({ db }) => {
      await db.execute(sql`select 1`);
      return { status: 'ok' as const };
    }),
    handle(jobApi.get, async ({ db, input }) => {
      const { status, done, total, result, error } = jobs;
      const [job] = await db.select({ status, done, total, result, error }).from(jobs).where(eq(jobs.id, input.id));
      if (!job) throw notFound('job');
      return job;
    }),
  ],
};
