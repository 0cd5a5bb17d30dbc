import { z } from 'zod';
import { ANY_STAFF } from '@/shared/access';
import { WEEKDAYS } from '@/shared/calendar';
import { across, calendarDate, id, oneOf, text, wholeNumber, withId } from '@/shared/contract/fields';
import { recordApi, storedRecord } from '@/shared/contract/records';
import { nothing, route } from '@/shared/contract/route';
import { FREQUENCIES } from '@/shared/pay-calendar';
import { employerName } from './employers';

export const LONGEST_PAY_LAG_DAYS = 31;

export const PERIOD_STATUSES = { open: 'Open', computed: 'Draft', posted: 'Posted' };

const cutoffRules = z
  .object({
    weekEndsOn: z.enum(WEEKDAYS).default('sun'),
    firstCutoffDay: wholeNumber(1, 27).default(15),
    lastCutoffDay: wholeNumber(1, 31).default(31),
    payLagDays: wholeNumber(0, LONGEST_PAY_LAG_DAYS).default(5),
  })
  .prefault({});

const payGroupFields = z
  .object({
    name: text(),
    /** Needed only to add a group where there are several employers. */
    employerId: id.nullish(),
    frequency: oneOf(FREQUENCIES),
    /** Any day of the first period that Tapat pays. It is stored as that period's first day. */
    firstPeriodStart: calendarDate
      .refine((date) => date >= '2023-01-01', 'The legal tables start in January 2023.')
      .refine((date) => date < '2099-01-01', 'Choose a date before 2099.'),
    cutoffRules,
  })
  .check(
    across(['frequency', 'cutoffRules'], ({ frequency, cutoffRules }, refuse) => {
      if (frequency === 'semi_monthly' && cutoffRules.firstCutoffDay >= cutoffRules.lastCutoffDay)
        refuse('cutoffRules.lastCutoffDay', 'The second cutoff must come after the first.');
    }),
  );

export const payPeriod = z.object({
  id,
  payGroupId: id,
  start: calendarDate,
  end: calendarDate,
  payDate: calendarDate,
  status: oneOf(PERIOD_STATUSES),
});

export const payGroupApi = recordApi({
  path: '/admin/pay-groups',
  noun: 'pay group',
  permission: 'payroll',
  toRead: ANY_STAFF,
  about: 'company',
  fields: payGroupFields,
  row: payGroupFields.safeExtend({ ...storedRecord, employerId: id, employerName }),
});

export const paydayApi = {
  get: route({
    method: 'GET',
    path: '/admin/pay-periods/:id/payday',
    scope: 'admin',
    permission: ANY_STAFF,
    about: 'company',
    summary: 'Read a period’s dates and payday, without its pay',
    input: withId,
    output: payPeriod.extend({ payGroupName: z.string() }),
  }),
  move: route({
    method: 'PUT',
    path: '/admin/pay-periods/:id/payday',
    scope: 'admin',
    permission: 'payroll',
    about: 'run',
    summary: 'Move payday',
    input: withId.extend({ payDate: calendarDate }),
    output: nothing,
  }),
};
