import { z } from 'zod';
import { SEES_PAY } from '@/shared/access';
import {
  across,
  calendarDate,
  centavos,
  id,
  oneOf,
  optional,
  positiveAmount,
  text,
  withId,
} from '@/shared/contract/fields';
import { recordApi, storedRecord } from '@/shared/contract/records';
import { route } from '@/shared/contract/route';
import { archiveOrRestore, catchingUp, payItemFilters, withPayState } from './pay-states';

/** A bonus shares the yearly tax exclusion with the 13th month. A reimbursement is no part of gross pay. */
export const EARNING_KINDS = {
  allowance_nontaxable: 'Non-taxable allowance',
  other_comp: 'Other taxable pay',
  bonus: 'Bonus',
  reimbursement: 'Reimbursement',
};
export type EarningKind = keyof typeof EARNING_KINDS;
export const REIMBURSEMENT_WORDS = /reimburs|liquidation/i;

export const DE_MINIMIS_KINDS = {
  rice: 'Rice',
  laundry: 'Laundry',
  dependants_medical: 'Dependants’ medical cash',
  clothing: 'Clothing',
  medical: 'Medical costs',
  award: 'Service or safety award',
  gift: 'Christmas and anniversary gifts',
  productivity: 'CBA and productivity incentives',
  meal: 'Overtime or night meals',
};
export type DeMinimisKind = keyof typeof DE_MINIMIS_KINDS;

export const earningFields = z
  .object({
    employeeId: id,
    kind: oneOf(EARNING_KINDS),
    /** Holds a non-taxable allowance to that benefit's ceiling. Other kinds ignore it. */
    deMinimis: optional(oneOf(DE_MINIMIS_KINDS)),
    name: text(60),
    amount: positiveAmount,
    recurring: z.boolean(),
    startDate: calendarDate,
    endDate: optional(calendarDate),
  })
  // What is paid once has no end.
  .overwrite((fields) => (fields.recurring ? fields : { ...fields, endDate: null }))
  .check(
    across(['startDate', 'endDate'], ({ startDate, endDate }, refuse) => {
      if (endDate && endDate < startDate) refuse('endDate', 'The end can’t be before the start.');
    }),
  );
export type EarningFields = z.output<typeof earningFields>;

const records = recordApi({
  path: '/admin/earnings',
  noun: 'earning',
  permission: 'pay',
  toRead: SEES_PAY,
  fields: earningFields.safeExtend(catchingUp),
  row: earningFields.safeExtend({ ...storedRecord, ...withPayState, paidThrough: calendarDate.nullable() }),
  filters: payItemFilters,
});

export const earningApi = {
  ...records,
  archive: route({ ...records.archive, input: archiveOrRestore }),
  payslips: route({
    method: 'GET',
    path: '/admin/earnings/:id/payslips',
    scope: 'admin',
    permission: SEES_PAY,
    summary: 'List the posted payslips that paid an earning',
    input: withId,
    output: z.array(z.object({ id, payDate: calendarDate, amount: centavos })),
  }),
};
