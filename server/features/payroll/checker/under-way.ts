import { and, count, eq, getTableColumns, inArray, or } from 'drizzle-orm';
import { isAmong } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { reopenedPay } from '@/server/db/schema/maker-checker';
import { payGroups, payPeriods } from '@/server/db/schema/pay-groups';
import { payslips } from '@/server/db/schema/payslips';
import { payoutOfPayslip, payouts } from '@/server/db/schema/reports';
import { isInNoFile, paysSomething } from '@/server/features/payroll/waiting-pay';
import { handle } from '@/server/http/handler';
import { ofPayGroupsInReach } from '@/server/services/reach';
import { runApprovalApi } from '@/shared/api/maker-checker';
import { byId, idsOf } from '@/shared/collections';
import { AS_CHECKED, loadChangedAccounts } from './accounts';
import { isCheckerRequired } from './setting';
import { readStanding } from './standing';

/** By run, how many payslips would go in a file but for a checker. */
async function countUncheckedPay(db: Db, runIds: string[]) {
  const changed = runIds.length ? [...(await loadChangedAccounts(db, AS_CHECKED, undefined)).keys()] : [];
  const reopened = idsOf(await db.select({ id: reopenedPay.payslipId }).from(reopenedPay));
  const isDue = and(inArray(payslips.payPeriodId, runIds), paysSomething, isInNoFile, eq(payslips.held, false));
  return db
    .select({ id: payslips.payPeriodId, payslips: count() })
    .from(payslips)
    .leftJoin(payouts, payoutOfPayslip)
    .where(and(isDue, or(isAmong(payslips.employeeId, changed), isAmong(payslips.id, reopened))))
    .groupBy(payslips.payPeriodId)
    .then(byId);
}

export const underWayHandler = handle(runApprovalApi.underWay, async (context) => {
  const { db } = context;
  const inReach = ofPayGroupsInReach(context, payPeriods.payGroupId);
  if (!(await isCheckerRequired(db))) return { required: false, runs: [] };
  const { status, paidOut } = payPeriods;
  const unfinished = await db
    .select({ ...getTableColumns(payPeriods), payGroupName: payGroups.name })
    .from(payPeriods)
    .innerJoin(payGroups, eq(payGroups.id, payPeriods.payGroupId))
    .where(and(inReach, or(eq(status, 'computed'), and(eq(status, 'posted'), eq(paidOut, false)))))
    .orderBy(payPeriods.payDate, payGroups.name);
  const unchecked = await countUncheckedPay(db, idsOf(unfinished.filter((run) => run.status === 'posted')));
  const runs = await Promise.all(
    unfinished
      .filter((run) => run.status === 'computed' || unchecked.has(run.id))
      .map(async (run) => ({
        ...run,
        state: (await readStanding(db, run)).state,
        payoutsToCheck: unchecked.get(run.id)?.payslips ?? 0,
      })),
  );
  return { required: true, runs: runs.filter((run) => run.payoutsToCheck || run.state !== 'not_submitted') };
});
