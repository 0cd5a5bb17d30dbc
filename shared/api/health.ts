import { z } from 'zod';
import { nothing, route } from '@/shared/contract/route';

export const healthApi = {
  live: route({
    method: 'GET',
    path: '/health/live',
    scope: 'public',
    summary: 'Check that the server is running',
    input: nothing,
    output: z.object({ status: z.literal('ok') }),
  }),
  ready: route({
    method: 'GET',
    path: '/health',
    scope: 'public',
    summary: 'Check that the server can reach its database',
    input: nothing,
    output: z.object({ status: z.literal('ok') }),
  }),
};
