import { z } from 'zod';
import { centavos, id, instant, oneOf, withId } from '@/shared/contract/fields';
import { listQuery, pageOf } from '@/shared/contract/records';
import { nothing, route } from '@/shared/contract/route';
import { startedJob } from './jobs';
import { payPeriod, PERIOD_STATUSES } from './pay-groups';
import { payslipTotals } from './payslips';

const listedPeriod = payPeriod.extend({ payGroupName: z.string() });

/** The `details` of 409 `draft_changed`. A null net means no payslip. */
export const draftChanges = z.array(
  z.object({ employeeId: id, employeeName: z.string(), draftNet: centavos.nullable(), net: centavos.nullable() }),
);
export type DraftChange = z.output<typeof draftChanges>[number];

export const payrollApi = {
  periods: route({
    method: 'GET',
    path: '/admin/pay-periods',
    scope: 'admin',
    summary: 'List pay periods',
    input: listQuery.extend({ payGroupId: id.optional(), status: oneOf(PERIOD_STATUSES).optional() }),
    output: pageOf(listedPeriod),
  }),
  period: route({
    method: 'GET',
    path: '/admin/pay-periods/:id',
    scope: 'admin',
    summary: 'Read a pay period with its totals',
    input: withId,
    output: listedPeriod.extend({
      computedAt: instant.nullable(),
      postedAt: instant.nullable(),
      payslips: z.number(),
      totals: payslipTotals,
    }),
  }),
  compute: route({
    method: 'POST',
    path: '/admin/pay-periods/:id/compute',
    scope: 'admin',
    summary: 'Compute draft payroll',
    input: withId,
    output: startedJob,
  }),
  post: route({
    method: 'POST',
    path: '/admin/pay-periods/:id/post',
    scope: 'admin',
    summary: 'Post payroll',
    input: withId,
    output: nothing,
    slow: true,
  }),
};
