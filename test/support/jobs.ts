import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { jobs } from '@/server/db/schema/jobs';

export const eventually = (read) => expect.poll(read, { timeout: 30_000 });

export const jobRow = async (server, { jobId }) =>
  (await server.context.db.select().from(jobs).where(eq(jobs.id, jobId)))[0];
