import { z } from 'zod';
import { ANY_STAFF } from '@/shared/access';
import { DAY_MIN, minutesBetween } from '@/shared/company-time';
import { plannedChanges, revision } from '@/shared/contract/dated-terms';
import { across, calendarDate, clockTime, optional, text, wholeNumber } from '@/shared/contract/fields';
import { recordApi, storedRecord } from '@/shared/contract/records';

export const NORMAL_DAY_MIN = 8 * 60;
/** A shift with fewer regular minutes is part of a day. */
export const FULL_DAY_FROM_MIN = 7 * 60;
/** A longer break makes a split shift. */
export const LONG_BREAK_OVER_MIN = 120;
const LONGEST_FLEX_MIN = 12 * 60;

export const shiftTerms = z.object({
  start: clockTime,
  /** The same as the start in a 24-hour shift. */
  end: clockTime,
  /** Makes the shift flexible: it moves to the first in, up to this time. */
  latestStart: optional(clockTime),
  breakMin: wholeNumber(0, 480).default(60),
  breakStart: optional(clockTime),
  breakPaid: z.boolean().default(false),
  /** Time clocked out during the shift is unpaid, and counts as the break. */
  gapsUnpaid: z.boolean().default(false),
  graceMin: wholeNumber(0, 120).default(10),
  otThresholdMin: wholeNumber(0, 240).default(0),
  nightStart: clockTime.default('22:00'),
  nightEnd: clockTime.default('06:00'),
  compressedWeek: z.boolean().default(false),
});
export type ShiftTerms = z.output<typeof shiftTerms>;

export const shiftLengthOf = ({ start, end }: Pick<ShiftTerms, 'start' | 'end'>) =>
  minutesBetween(start, end) || DAY_MIN;
export const regularMinutesOf = (terms: Pick<ShiftTerms, 'start' | 'end' | 'breakMin' | 'breakPaid'>) =>
  shiftLengthOf(terms) - (terms.breakPaid ? 0 : terms.breakMin);
/** How much work comes before the break. With no time of its own, it lies in the middle. */
export const minutesBeforeBreakOf = (terms: Pick<ShiftTerms, 'start' | 'end' | 'breakMin' | 'breakStart'>) =>
  terms.breakStart
    ? minutesBetween(terms.start, terms.breakStart)
    : Math.floor((shiftLengthOf(terms) - terms.breakMin) / 2);

/** What it takes to say when a shift is worked. */
export const shiftHours = shiftTerms.pick({
  start: true,
  end: true,
  latestStart: true,
  breakMin: true,
  breakStart: true,
  breakPaid: true,
});
export type ShiftHours = z.output<typeof shiftHours>;

const shiftFields = shiftTerms.extend({ name: text(), ...revision.shape }).check(
  across(['start', 'end', 'breakMin', 'breakStart'], ({ start, end, breakMin, breakStart }, refuse) => {
    const length = shiftLengthOf({ start, end });
    if (breakMin >= length) refuse('breakMin', 'The break must be shorter than the shift.');
    else if (breakStart && minutesBetween(start, breakStart) + breakMin > length)
      refuse('breakStart', 'The break must lie inside the shift.');
  }),
  across(['start', 'end', 'latestStart'], ({ start, end, latestStart }, refuse) => {
    if (!latestStart) return;
    const flexMin = minutesBetween(start, latestStart);
    if (!flexMin || flexMin > LONGEST_FLEX_MIN)
      refuse('latestStart', `Choose a time within ${LONGEST_FLEX_MIN / 60} hours after the earliest start.`);
    else if (flexMin + shiftLengthOf({ start, end }) > DAY_MIN)
      refuse('latestStart', 'Started this late, the shift would run into the next day’s.');
  }),
  across(['start', 'end', 'compressedWeek'], ({ start, end, compressedWeek }, refuse) => {
    if (compressedWeek && start === end) refuse('compressedWeek', 'A 24-hour shift can’t be a compressed week.');
  }),
);

export const shiftApi = recordApi({
  path: '/admin/shifts',
  noun: 'shift',
  permission: 'settings',
  toRead: ANY_STAFF,
  about: 'company',
  fields: shiftFields,
  kept: ['latestStart', 'breakPaid', 'gapsUnpaid'],
  row: shiftTerms.extend({
    ...storedRecord,
    name: z.string(),
    crossesMidnight: z.boolean(),
    planned: plannedChanges(shiftTerms),
    /** The date of the first of those. */
    plannedFrom: calendarDate.nullable(),
  }),
});
