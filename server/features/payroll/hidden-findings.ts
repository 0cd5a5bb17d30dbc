import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import { isRegularPeriod, payPeriods } from '@/server/db/schema/pay-groups';
import { payslips } from '@/server/db/schema/payslips';
import { byEmployee } from '@/server/features/employees/terms';
import { payReachOf } from '@/server/features/pay-groups/pay-outside';
import { employeeIdsOf } from '@/server/features/pay-items/employee-ids';
import type { Context } from '@/server/services/context';
import { reachedAmong } from '@/server/services/reach';
import { hasPayGroup } from '@/shared/access';
import type { Problem } from '@/shared/api/payroll';

type Reviewed = Pick<typeof payslips.$inferSelect, 'employeeId' | 'employmentId' | 'serial' | 'net'> & {
  problems: Problem[];
};

/** Gives the test of whether the cutoff's pay that a payslip was compared with is hidden from the caller. */
async function followsHiddenPay(context: Context, reviewed: Reviewed[]): Promise<(payslip: Reviewed) => boolean> {
  const reach = payReachOf(context);
  if (reach === 'everyone') return () => false;
  const { employeeId, employmentId, serial } = payslips;
  const posted = await context.db
    .select({ employeeId, employmentId, serial, payGroupId: payPeriods.payGroupId })
    .from(payslips)
    .innerJoin(payPeriods, eq(payPeriods.id, payslips.payPeriodId))
    .where(and(inArray(employeeId, employeeIdsOf(reviewed)), isNotNull(serial), isRegularPeriod))
    .orderBy(serial)
    .then(byEmployee);
  return (payslip) => {
    const last = posted
      .get(payslip.employeeId)
      ?.findLast((each) => each.employmentId === payslip.employmentId && each.serial! < (payslip.serial ?? Infinity));
    return last !== undefined && !hasPayGroup(reach, last.payGroupId);
  };
}

/** A review compares with the whole company. This keeps each finding, without the pay or the name that is out of reach. */
export async function withoutFindingsOutside<Payslip extends Reviewed>(context: Context, reviewed: Payslip[]) {
  const colleagues = reviewed
    .flatMap(({ problems }) => problems)
    .flatMap(({ kind, subjectId }) => (kind === 'shared_number' && subjectId) || []);
  const isReached = await reachedAmong(context, colleagues);
  const isAfterHiddenPay = await followsHiddenPay(context, reviewed);

  function asShown(problem: Problem, payslip: Reviewed): Problem {
    const { kind, detail, subjectId = '' } = problem;
    if (kind === 'net_moved' && isAfterHiddenPay(payslip)) return { kind, detail: ['last_pay_hidden', payslip.net] };
    if (kind === 'shared_number' && !isReached(subjectId))
      return { kind, detail: ['shared_with_hidden', detail[0] === 'shared_number' ? detail[1] : null] };
    return problem;
  }
  return reviewed.map((payslip) => ({ ...payslip, problems: payslip.problems.map((each) => asShown(each, payslip)) }));
}
