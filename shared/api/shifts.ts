import { z } from 'zod';
import { minutesBetween } from '@/shared/company-time';
import { across, calendarDate, clockTime, optional, text, wholeNumber } from '@/shared/contract/fields';
import { recordApi, storedRecord } from '@/shared/contract/records';

export const shiftTerms = z.object({
  start: clockTime,
  end: clockTime,
  breakMin: wholeNumber(0, 240).default(60),
  breakStart: optional(clockTime),
  graceMin: wholeNumber(0, 120).default(10),
  otThresholdMin: wholeNumber(0, 240).default(0),
  nightStart: clockTime.default('22:00'),
  nightEnd: clockTime.default('06:00'),
  compressedWeek: z.boolean().default(false),
});
export type ShiftTerms = z.output<typeof shiftTerms>;

const shiftFields = shiftTerms
  .extend({
    name: text(),
    /** When changed terms take effect; if left out, as planned or else today. Earlier days keep the old ones. */
    effectiveFrom: optional(calendarDate),
  })
  .check(
    across(['start', 'end', 'breakMin', 'breakStart'], ({ start, end, breakMin, breakStart }, refuse) => {
      const length = minutesBetween(start, end);
      if (length === 0) refuse('end', 'The shift must end at a different time than it starts.');
      else if (breakMin >= length) refuse('breakMin', 'The break must be shorter than the shift.');
      else if (breakStart && minutesBetween(start, breakStart) + breakMin > length)
        refuse('breakStart', 'The break must lie inside the shift.');
    }),
  );

export const shiftApi = recordApi({
  path: '/admin/shifts',
  noun: 'shift',
  fields: shiftFields,
  row: shiftTerms.extend({
    ...storedRecord,
    name: z.string(),
    crossesMidnight: z.boolean(),
    /** When these terms start, if that is still to come. */
    plannedFrom: calendarDate.nullable(),
  }),
});
