import { z } from 'zod';
import { id, instant, oneOf } from '@/shared/contract/fields';
import { listQuery, pageOf } from '@/shared/contract/records';
import { route } from '@/shared/contract/route';
import { PRESENCES } from './attendance';
import { timeRecord } from './time-records';

const member = z.object({
  id,
  name: z.string(),
  position: z.string().nullable(),
  /** Null for someone with no shift. */
  now: z
    .object({
      shift: timeRecord.shape.shift,
      presence: oneOf(PRESENCES),
      clockedIn: z.boolean(),
      firstIn: instant.nullable(),
      lateMin: z.number(),
    })
    .nullable(),
});

export const teamApi = {
  today: route({
    method: 'GET',
    path: '/team',
    scope: 'mobile',
    confirmedOnly: true,
    summary: 'List who is in, late or away among your reports and those whose requests come to you',
    input: listQuery,
    output: pageOf(member),
  }),
};
