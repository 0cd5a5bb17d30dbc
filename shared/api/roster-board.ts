import { z } from 'zod';
import { calendarDate } from '@/shared/contract/fields';
import { shiftHours } from './shifts';

/** What a day asks of someone, whether the roster or their usual schedule says so. */
export const duty = z.object({
  shift: shiftHours.extend({ name: z.string() }).nullable(),
  restDay: z.boolean(),
  officeName: z.string().nullable(),
});
export type Duty = z.output<typeof duty>;

export const dutyChange = z.object({ date: calendarDate, before: duty, after: duty });
export type DutyChange = z.output<typeof dutyChange>;

export const restWarning = z.object({
  kind: z.enum(['seventh_day', 'short_turnaround', 'overlap', 'rest_day_lost']),
  /** The day to mark. The days from `start` to `end` cause it, and can lie in the weeks beside. */
  date: calendarDate,
  start: calendarDate,
  end: calendarDate,
  /** Minutes of a turnaround or an overlap, and otherwise days. */
  amount: z.number(),
  /** It comes about only if the next week, which has no roster yet, stays as usual. */
  isProvisional: z.boolean(),
});
export type RestWarning = z.output<typeof restWarning>;
