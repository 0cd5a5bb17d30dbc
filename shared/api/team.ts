import { z } from 'zod';
import { across, calendarDate, clockTime, id, instant, oneOf, reason } from '@/shared/contract/fields';
import { listQuery, pageOf } from '@/shared/contract/records';
import { route } from '@/shared/contract/route';
import { translatable } from '@/shared/translate';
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

export const MOST_FILED_AT_ONCE = 100;

const teamOvertime = z
  .object({
    employeeIds: z.array(id).min(1, translatable('Choose at least one person.')).max(MOST_FILED_AT_ONCE),
    /** The shift day. The times fall on the date that fits each person's shift. */
    dateFrom: calendarDate,
    timeFrom: clockTime,
    timeTo: clockTime,
    reason,
  })
  .check(
    across(['timeFrom', 'timeTo'], ({ timeFrom, timeTo }, refuse) => {
      if (timeFrom === timeTo) refuse('timeTo', translatable('The two times must differ.'));
    }),
  );

export const teamApi = {
  today: route({
    method: 'GET',
    path: '/team',
    scope: 'mobile',
    confirmedOnly: true,
    asApprover: true,
    summary: 'List who is in, late or away among your reports and those whose requests come to you',
    input: listQuery,
    output: pageOf(member),
  }),
  fileOvertime: route({
    method: 'POST',
    path: '/team/overtime',
    scope: 'mobile',
    confirmedOnly: true,
    asApprover: true,
    summary: 'File overtime for several of your team, with your own tier given',
    input: teamOvertime,
    /** How many are approved by that, and how many wait for another approver. */
    output: z.object({ approved: z.number(), waiting: z.number() }),
  }),
};
