import { z } from 'zod';
import { ANY_STAFF } from '@/shared/access';
import { id, withId } from '@/shared/contract/fields';
import { errorBody, route } from '@/shared/contract/route';

export const JOB_STATUSES = ['queued', 'running', 'done', 'failed'] as const;

/** The output of a route that starts long work. */
export const startedJob = z.object({ jobId: id });

export const jobApi = {
  get: route({
    method: 'GET',
    path: '/admin/jobs/:id',
    scope: 'admin',
    permission: ANY_STAFF,
    about: 'caller',
    summary: 'Follow long work',
    input: withId,
    output: z.object({
      status: z.enum(JOB_STATUSES),
      done: z.number(),
      total: z.number(),
      result: z.unknown(),
      error: errorBody.nullable(),
    }),
  }),
};
