import { z } from 'zod';
import { anyInstant, calendarDate, clockTime, id, oneOf } from '@/shared/contract/fields';
import { nothing, type Received, route } from '@/shared/contract/route';
import { REQUEST_TYPES } from './request-kinds';
import { duty } from './roster-board';
import { timeRecord } from './time-records';

const hours = z.object({ start: clockTime, end: clockTime });

const scheduleDay = duty.extend({
  date: calendarDate,
  onCall: z.boolean(),
  holiday: z.string().nullable(),
  leaves: timeRecord.shape.leaves,
  /** With no hours, it takes the whole shift. */
  suspension: z.object({ reason: z.string(), hours: hours.nullable() }).nullable(),
  approvedOvertime: z.array(hours),
  /** When work begins. Null with no shift, or one that leave or a suspension takes whole. */
  startsAt: anyInstant.nullable(),
  /** Leave and changes of schedule that are not decided yet. */
  requests: z.array(z.object({ id, type: oneOf(REQUEST_TYPES) })),
});

export const myScheduleApi = {
  get: route({
    method: 'GET',
    path: '/schedule',
    scope: 'mobile',
    summary: 'Read own published schedule, from two weeks back to the end of next month',
    input: nothing,
    output: z.object({
      homeOfficeName: z.string().nullable(),
      days: z.array(scheduleDay),
      swapsToAnswer: z.array(z.object({ id, employeeName: z.string() })),
    }),
  }),
};
export type MySchedule = Received<typeof myScheduleApi.get>;
export type ScheduleDay = MySchedule['days'][number];
