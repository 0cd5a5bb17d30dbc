import { z } from 'zod';
import { SEES_PAY } from '@/shared/access';
import { codesOf } from '@/shared/collections';
import { amount, id, optional, queryNumber, text, wholeNumber } from '@/shared/contract/fields';
import { nothing, route } from '@/shared/contract/route';
import { TAX_ITEMS, type TaxItem } from '@/shared/tax-items';
import { governmentNumber } from './employees';

const paid = amount.default(0);
const items = z
  .object(Object.fromEntries(codesOf(TAX_ITEMS).map((item) => [item, paid])) as Record<TaxItem, typeof paid>)
  .prefault({});

/** What was paid in a year outside Tapat. It can be entered or corrected at any time: the next payslip takes it in. */
export const openingBalanceFields = z.object({
  employeeId: id,
  year: wholeNumber(2023, 2099),
  /** The paydays that these totals cover. */
  periods: wholeNumber(0, 53).default(0),
  /** Basic pay earned, which the 13th month is a twelfth of. */
  basic: paid,
  /** 13th month already paid. It uses the yearly exclusion even if `items` leave it out. */
  thirteenthMonth: paid,
  items,
  tax: paid,
  /** Tax was already being withheld on the cumulative average. */
  averaged: z.boolean().default(false),
  /** For a start in the middle of a month: its pay so far as SSS counts it, and the employee's shares already taken. */
  month: z.object({ pay: paid, sss: paid, philhealth: paid, pagibig: paid }).prefault({}),
  previousEmployer: optional(
    z.object({
      name: optional(text(100)),
      tin: governmentNumber('tin'),
      address: optional(text(250)),
      /** If empty, the year's months before the hire date. */
      months: optional(wholeNumber(0, 12)),
      items,
      tax: paid,
    }),
  ),
});
export type OpeningBalance = z.output<typeof openingBalanceFields>;

/** Needed for someone who had more than one employer in the year. */
const ofEmployer = { employerId: id.optional() };

const path = '/admin/employees/:employeeId/opening-balances';

export const openingBalanceApi = {
  list: route({
    method: 'GET',
    path,
    scope: 'admin',
    permission: SEES_PAY,
    about: 'employee',
    summary: 'List an employee’s opening balances',
    input: z.object({ employeeId: id }),
    output: z.array(openingBalanceFields.extend({ employerId: id })),
  }),
  set: route({
    method: 'PUT',
    path,
    scope: 'admin',
    permission: 'pay',
    about: 'employee',
    summary: 'Set opening balances',
    input: openingBalanceFields.extend(ofEmployer),
    output: nothing,
  }),
  remove: route({
    method: 'DELETE',
    path,
    scope: 'admin',
    permission: 'pay',
    about: 'employee',
    summary: 'Delete opening balances',
    input: z.object({ employeeId: id, year: queryNumber(2023, 2099), ...ofEmployer }),
    output: nothing,
  }),
};
