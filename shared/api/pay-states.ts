import { z } from 'zod';
import { SEES_PAY } from '@/shared/access';
import { calendarDate, centavos, id, oneOf, withId } from '@/shared/contract/fields';
import { nothing, route } from '@/shared/contract/route';

/** Where an earning, an adjustment or a deduction stands. `stopped` is HR's own choice, and `never` is not. */
export const PAY_STATES = { waiting: 'Waiting', paid: 'Paid', stopped: 'Stopped', never: 'Never payable' };
export type PayStateCode = keyof typeof PAY_STATES;

/** Why no payslip will ever have it. */
export const OBSTACLES = {
  no_pay_group: 'They are in no pay group that is in use. Put them in one first.',
  before_first_period: 'It is dated before their pay group’s first period. Give it a later date.',
  outside_employment: 'It is dated outside their employment. Date it within that time.',
  final_pay_done: 'Their final pay is done, so no payslip is left to take it from.',
  no_cutoff_left: 'No cutoff that is still to be posted takes it within its dates.',
};
export type Obstacle = keyof typeof OBSTACLES;

const payState = z.object({
  state: oneOf(PAY_STATES),
  obstacle: oneOf(OBSTACLES).nullable(),
  /** What it waits for. With no payday, that is an off-cycle run, which takes it from final pay that is on hold. */
  next: z.object({ payDate: calendarDate.nullable(), amount: centavos }).nullable(),
  lastPayslip: z.object({ id, payDate: calendarDate }).nullable(),
  /** What `catchUp` would add to the next payslip, for posted periods that it was left out of. */
  missed: centavos,
  /** Periods after its end date have been posted, so extending it reaches over them. */
  endedBeforePosted: z.boolean(),
});
export type PayState = z.output<typeof payState>;

export const withPayState = {
  employeeName: z.string(),
  payState,
  /** The caller sets this person's pay, and doesn't only read it. */
  changeable: z.boolean(),
};
export const payItemFilters = { employeeId: id.optional(), state: oneOf(PAY_STATES).optional() };

/** Whether restoring, resuming or extending also makes up for the posted periods in between. */
export const catchingUp = { catchUp: z.boolean().default(false) };
export const archiveOrRestore = withId.extend({ archived: z.boolean(), ...catchingUp });

export const payStateApi = {
  unpayable: route({
    method: 'GET',
    path: '/admin/unpayable',
    scope: 'admin',
    permission: SEES_PAY,
    summary: 'Count what no payslip will ever pay or take',
    input: nothing,
    output: z.object({ earnings: z.number(), adjustments: z.number(), deductions: z.number() }),
  }),
};
