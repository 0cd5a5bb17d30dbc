import { z } from 'zod';
import { SEES_PAY } from '@/shared/access';
import { type DateRange, daysBetween } from '@/shared/calendar';
import { across, calendarDate, centavos, id, oneOf, positiveAmount, queryNumber } from '@/shared/contract/fields';
import { recordApi, storedRecord } from '@/shared/contract/records';
import { nothing, route } from '@/shared/contract/route';
import { pesos } from '@/shared/money';

export const SHARED_BY = { hours: 'Hours worked', days: 'Days worked' };
export type SharedBy = keyof typeof SHARED_BY;

export const SHARING_STATES = {
  unshared: 'Nobody to share it',
  waiting: 'To be paid',
  off_payroll: 'Some outside payroll',
  paid: 'Paid',
};
export type SharingState = keyof typeof SHARING_STATES;

/** RA 11360 has service charges shared at least this often. */
export const MOST_DAYS_APART = 16;
const LONGEST_POOL_DAYS = 31;

const pool = z.object({
  officeId: id,
  start: calendarDate,
  end: calendarDate,
  amount: positiveAmount,
  sharedBy: oneOf(SHARED_BY).default('hours'),
});

const withinAMonth = <Fields extends DateRange>() =>
  across<Fields, 'start' | 'end'>(['start', 'end'], ({ start, end }, refuse) => {
    if (end < start) refuse('end', 'The last day can’t be before the first.');
    if (daysBetween(start, end) >= LONGEST_POOL_DAYS)
      refuse('end', `Enter at most ${LONGEST_POOL_DAYS} days at a time.`);
  });

const person = z.object({ employeeId: id, employeeName: z.string() });

const sharing = z.object({
  /** Minutes or days, as it is shared. */
  allWorked: z.number(),
  /** Largest first. */
  shares: z.array(
    person.extend({
      worked: z.number(),
      amount: centavos,
      /** By posted payslips. */
      paid: centavos,
      /** Without a pay group they get no payslip, and are paid outside Tapat. */
      onPayroll: z.boolean(),
      paidMonthly: z.boolean(),
      /** They were paid too much, and their final pay is posted. */
      leftOverpaid: z.boolean(),
      /** The first of these dates on which they worked there. */
      firstDay: calendarDate.optional(),
    }),
  ),
  /** The shares of people whom the caller doesn't look after. */
  others: z.object({ people: z.number(), amount: centavos }),
  /** They worked there, and get nothing for their days as a manager. */
  managers: z.array(person),
});
export type Sharing = z.output<typeof sharing>;

export const serviceChargeApi = {
  ...recordApi({
    path: '/admin/service-charges',
    noun: 'service charge',
    permission: 'pay',
    toRead: SEES_PAY,
    fields: pool.check(withinAMonth()),
    row: pool.extend({
      ...storedRecord,
      /** Its office's. */
      name: z.string(),
      people: z.number(),
      sharing: oneOf(SHARING_STATES),
      /** The caller sets the pay of every pay group that shares it. */
      changeable: z.boolean(),
    }),
  }),
  shares: route({
    method: 'GET',
    path: '/admin/service-charge-shares',
    scope: 'admin',
    permission: SEES_PAY,
    summary: 'See how a service charge is, or would be, shared',
    input: pool
      .extend({
        amount: queryNumber(1, pesos(1_000_000_000)),
        /** The saved one that these values are for, if any. */
        serviceChargeId: id.optional(),
      })
      .check(withinAMonth()),
    output: sharing,
  }),
  standing: route({
    method: 'GET',
    path: '/admin/service-charge-standing',
    scope: 'admin',
    permission: SEES_PAY,
    about: 'company',
    summary: 'List the offices whose service charge is due',
    input: nothing,
    output: z.object({
      isUsed: z.boolean(),
      /** How many have nobody to share them. */
      unshared: z.number(),
      /** `start` is the first day that no service charge covers. */
      overdue: z.array(z.object({ officeId: id, officeName: z.string(), start: calendarDate })),
    }),
  }),
};
