import { z } from 'zod';
import { instant } from '@/shared/contract/fields';
import { nothing, route } from '@/shared/contract/route';

export const MAIL_JOB = 'mail';

export const operationsApi = {
  map: route({
    method: 'GET',
    path: '/admin/map',
    scope: 'admin',
    permission: 'settings',
    about: 'company',
    summary: 'Read where the office map gets its tiles',
    input: nothing,
    /** The attribution is plain text. With no address, the map draws the pin and its zone on a blank ground. */
    output: z.object({ tileUrl: z.string().nullable(), attribution: z.string().nullable() }),
  }),
  failing: route({
    method: 'GET',
    path: '/admin/failing-work',
    scope: 'admin',
    permission: ['settings', 'people'],
    about: 'company',
    summary: 'List the mail and jobs that are failing',
    input: nothing,
    output: z.array(
      z.object({
        kind: z.string(),
        since: instant,
        /** How many are still being tried. */
        waiting: z.number(),
        /** How many were given up in the last day. */
        givenUp: z.number(),
      }),
    ),
  }),
};
