import { z } from 'zod';
import { id } from '@/shared/contract/fields';
import { nothing, route } from '@/shared/contract/route';
import { payPeriod } from './pay-groups';

export const dashboardApi = {
  get: route({
    method: 'GET',
    path: '/admin/dashboard',
    scope: 'admin',
    summary: 'Read the figures of Admin Home',
    input: nothing,
    output: z.object({
      offices: z.number(),
      shifts: z.number(),
      payGroups: z.number(),
      employees: z.number(),
      enrolled: z.number(),
      clockedInToday: z.number(),
      askingForRelease: z.array(z.object({ id, name: z.string() })),
      /** The earliest period that is not posted. */
      nextPeriod: payPeriod.nullable(),
    }),
  }),
};
