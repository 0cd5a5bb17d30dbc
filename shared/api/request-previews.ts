import { z } from 'zod';
import { calendarDate, centavos, id, words } from '@/shared/contract/fields';
import { route } from '@/shared/contract/route';
import { claimQuery, requestEffect, requestTimes } from './requests';
import { formTimes } from './time-records';

const preview = z.object({
  /** What filing it would answer: a message for each field at fault. */
  refusal: z.record(z.string(), words).nullable(),
  times: requestTimes,
  /** The dates that it can cover. `dayOff` names the rest day or the holiday. */
  calendar: z.array(z.object({ date: calendarDate, dayOff: words.nullable() })),
  leaveDays: z.number().nullable(),
  /** One that is refused has none. */
  effect: requestEffect.nullable(),
});

const ownPreview = preview.extend({
  /** The change in gross pay, on the punches so far. Null where it can't be worked out, or the sign-in awaits confirmation. */
  pay: centavos.nullable(),
});
export type RequestPreview = z.input<typeof preview> & Partial<z.input<typeof ownPreview>>;

/** With no date, the server chooses the shift day. */
const opening = z.object({ type: z.enum(['ot', 'missed_punch']), dateFrom: calendarDate.optional() });
export type FormOpening = z.output<typeof opening>;
const startingPoint = formTimes.extend({ dateFrom: calendarDate });

export const requestPreviewApi = {
  start: route({
    method: 'GET',
    path: '/requests/start',
    scope: 'mobile',
    summary: 'Suggest the date and times of a request',
    input: opening,
    output: startingPoint,
  }),
  preview: route({
    method: 'GET',
    path: '/requests/preview',
    scope: 'mobile',
    summary: 'See what a request would do before filing it',
    input: claimQuery,
    output: ownPreview,
  }),
  startFor: route({
    method: 'GET',
    path: '/admin/requests/start',
    scope: 'admin',
    permission: 'leave',
    about: 'employee',
    summary: 'Suggest the date and times of an employee’s request',
    input: opening.extend({ employeeId: id }),
    output: startingPoint,
  }),
  previewFor: route({
    method: 'GET',
    path: '/admin/requests/preview',
    scope: 'admin',
    permission: 'leave',
    about: 'employee',
    summary: 'See what an employee’s request would do before filing it',
    input: claimQuery.safeExtend({ employeeId: id }),
    output: preview,
  }),
};
