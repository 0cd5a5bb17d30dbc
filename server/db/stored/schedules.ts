import { z } from 'zod';
import { calendarDate, clockTime, weekday } from './fields';
import { storedFormat } from './format';

export const storedRestDays = storedFormat('rest days', z.array(weekday));

const fixedShiftTerms = z.strictObject({
  from: calendarDate,
  start: clockTime,
  end: clockTime,
  breakMin: z.int(),
  breakStart: clockTime.nullable(),
  graceMin: z.int(),
  otThresholdMin: z.int(),
  nightStart: clockTime,
  nightEnd: clockTime,
  compressedWeek: z.boolean(),
});

const shiftTerms = fixedShiftTerms.extend({
  latestStart: clockTime.nullable(),
  breakPaid: z.boolean(),
  gapsUnpaid: z.boolean(),
});

export const storedShiftTerms = storedFormat('a shift’s terms', z.array(fixedShiftTerms)).followedBy(
  z.array(shiftTerms),
  (earlier) => earlier.map((terms) => ({ ...terms, latestStart: null, breakPaid: false, gapsUnpaid: false })),
);
