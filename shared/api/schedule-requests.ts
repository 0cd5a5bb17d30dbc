import { z } from 'zod';
import { daysBetween } from '@/shared/calendar';
import { across, calendarDate, centavos, id, oneOf, optional, reason, withId, words } from '@/shared/contract/fields';
import { asSeen, listQuery } from '@/shared/contract/records';
import { route } from '@/shared/contract/route';
import { t, translatable } from '@/shared/translate';
import { requestedChanges, requestRow, SCHEDULE_REQUEST_TYPES, scheduleReview } from './requests';
import { duty } from './roster-board';
import { shiftHours } from './shifts';

/** How far apart the days of one request can be. */
export const MOST_DAYS_APART = 14;

const claim = z.object({
  type: oneOf(SCHEDULE_REQUEST_TYPES),
  date: calendarDate,
  /** For a change of shift: the shift that is wanted, and the last day if it is for several. */
  shiftId: optional(id),
  lastDate: optional(calendarDate),
  /** For a change of rest day, the day that trades places with `date`. For a swap, a second day that is swapped too. */
  otherDate: optional(calendarDate),
  colleagueId: optional(id),
});
export type ScheduleClaim = z.output<typeof claim>;

const tooFar = () => t('Choose a day within {{days}} days of the first.', { days: MOST_DAYS_APART });

const CLAIM_RULES: z.core.$ZodCheck<ScheduleClaim>[] = [
  across(['type', 'shiftId', 'otherDate', 'colleagueId'], ({ type, shiftId, otherDate, colleagueId }, refuse) => {
    if (type === 'shift_change' && !shiftId) refuse('shiftId', translatable('Choose the shift that you want.'));
    if (type === 'rest_day_change' && !otherDate) refuse('otherDate', translatable('Choose the other day.'));
    if (type === 'shift_swap' && !colleagueId) refuse('colleagueId', translatable('Choose a colleague.'));
  }),
  across(['date', 'lastDate', 'otherDate'], ({ date, lastDate, otherDate }, refuse) => {
    if (lastDate && lastDate < date) refuse('lastDate', translatable('The last day can’t be before the first.'));
    if (lastDate && daysBetween(date, lastDate) > MOST_DAYS_APART) refuse('lastDate', tooFar());
    if (otherDate === date) refuse('otherDate', translatable('The two days must differ.'));
    if (otherDate && Math.abs(daysBetween(date, otherDate)) > MOST_DAYS_APART) refuse('otherDate', tooFar());
  }),
];

/** The change in the reader's own gross pay, if the days to come are worked as scheduled. Null where it can't be worked out. */
const pay = centavos.nullable();

const onPhone = { scope: 'mobile', confirmedOnly: true } as const;

export const scheduleRequestApi = {
  shifts: route({
    method: 'GET',
    path: '/schedule-requests/shifts',
    ...onPhone,
    summary: 'List the shifts that can be asked for',
    input: z.object({ date: calendarDate }),
    output: z.array(shiftHours.extend({ id, name: z.string() })),
  }),
  colleagues: route({
    method: 'GET',
    path: '/schedule-requests/colleagues',
    ...onPhone,
    summary: 'List the colleagues with whom a day can be swapped',
    input: z.object({ date: calendarDate, search: listQuery.shape.search }),
    /** With `hasMore`, a search by name finds the others. */
    output: z.object({ colleagues: z.array(z.object({ id, name: z.string(), duty })), hasMore: z.boolean() }),
  }),
  preview: route({
    method: 'GET',
    path: '/schedule-requests/preview',
    ...onPhone,
    summary: 'See what a change of schedule would do before asking for it',
    input: claim.check(...CLAIM_RULES),
    output: z.object({
      /** What filing it would answer: a message for each field at fault. */
      refusal: z.record(z.string(), words).nullable(),
      schedule: requestedChanges.nullable(),
      review: scheduleReview.nullable(),
      pay,
    }),
  }),
  file: route({
    method: 'POST',
    path: '/schedule-requests',
    ...onPhone,
    summary: 'Ask to change a shift, move a rest day or swap with a colleague',
    input: claim.extend({ reason }).check(...CLAIM_RULES),
    output: requestRow,
  }),
  pay: route({
    method: 'GET',
    path: '/schedule-requests/:id/pay',
    ...onPhone,
    summary: 'See what a pending change of schedule would do to own pay',
    input: withId,
    output: z.object({ pay }),
  }),
  answer: route({
    method: 'POST',
    path: '/schedule-requests/:id/answer',
    ...onPhone,
    summary: 'Agree to a colleague’s swap, or decline it',
    input: asSeen.extend({ agrees: z.boolean() }),
    output: requestRow,
  }),
};
