import { z } from 'zod';
import { ANY_STAFF } from '@/shared/access';
import { type CalendarDate, daysBetween } from '@/shared/calendar';
import { across, calendarDate, clockTime, id, optional, text } from '@/shared/contract/fields';
import { recordApi, storedRecord } from '@/shared/contract/records';
import { route } from '@/shared/contract/route';

const LONGEST_SUSPENSION_DAYS = 184;

const officeIds = z.array(id).max(500);

const times = z.object({
  dateFrom: calendarDate,
  /** The first date if left out. */
  dateTo: optional(calendarDate),
  /** When work stopped on the first date. Without it, the shifts that start on that date are the first covered. */
  timeFrom: optional(clockTime),
  /** When work began again on the last date. Without it, the shifts that start on that date are covered whole. */
  timeTo: optional(clockTime),
});
export type SuspendedTimes = z.output<typeof times> & { dateTo: CalendarDate };

const checkedTimes = times.check(
  across(['dateFrom', 'dateTo', 'timeFrom', 'timeTo'], ({ dateFrom, dateTo, timeFrom, timeTo }, refuse) => {
    const days = daysBetween(dateFrom, dateTo ?? dateFrom);
    if (days < 0) refuse('dateTo', 'The last day can’t be before the first.');
    if (days >= LONGEST_SUSPENSION_DAYS)
      refuse('dateTo', `A suspension covers at most ${LONGEST_SUSPENSION_DAYS} days.`);
    if (!days && timeTo && timeTo <= (timeFrom ?? '00:00'))
      refuse('timeTo', 'Work must resume after it stopped. If it resumes the next day, choose that as the last day.');
  }),
);

const suspendedShift = z.object({
  name: z.string(),
  /** The shift day that is cut short, and the hours that it loses. Null where shifts are lost whole. */
  part: z.object({ date: calendarDate, start: clockTime, end: clockTime }).nullable(),
  people: z.number(),
});
export type SuspendedShift = z.output<typeof suspendedShift>;

const terms = {
  reason: text(),
  /** Empty for every office. */
  officeIds: officeIds.default([]),
  paid: z.boolean().default(false),
};

export const suspensionApi = {
  ...recordApi({
    path: '/admin/suspensions',
    noun: 'work suspension',
    permission: 'time',
    toRead: ANY_STAFF,
    about: 'offices',
    fields: checkedTimes.safeExtend(terms),
    row: times.extend({
      ...terms,
      ...storedRecord,
      dateTo: calendarDate,
      officeNames: z.array(z.string()),
      /** The caller looks after every office that it covers. */
      changeable: z.boolean(),
    }),
  }),
  coverage: route({
    method: 'GET',
    path: '/admin/suspensions/coverage',
    scope: 'admin',
    permission: 'time',
    summary: 'See whom a work suspension would cover',
    input: checkedTimes.safeExtend({
      /** Separated by commas. Every office if left out. */
      officeIds: z
        .codec(text(20_000), officeIds, { decode: (list) => list.split(','), encode: (ids) => ids.join() })
        .optional(),
    }),
    output: z.object({
      people: z.number(),
      shifts: z.array(suspendedShift),
      /** This much work earns the whole day, even in an unpaid suspension. */
      paidAfterMin: z.number(),
    }),
  }),
};
