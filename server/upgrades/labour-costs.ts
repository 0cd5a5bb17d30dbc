import { and, eq, gt, inArray } from 'drizzle-orm';
import { insertAll } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { labourCosts } from '@/server/db/schema/labour-costs';
import { payPeriods } from '@/server/db/schema/pay-groups';
import { payslipDetails, payslips } from '@/server/db/schema/payslips';
import type { UpgradeStep } from '@/server/db/upgrade-steps';
import { loadDatedTerms } from '@/server/features/employees/history';
import { storeRunCosts } from '@/server/features/payroll/office-costs';
import { loadAcceptedPunches } from '@/server/features/time-records/attendance';
import type { DayRecord } from '@/server/rules/attendance/types';
import { type TermEntry, termOn } from '@/server/rules/employee-terms';
import { allAt, type ByOffice, splitBy, weightsOf } from '@/server/rules/labour-cost/by-office';
import { NO_WORK } from '@/server/rules/labour-cost/corrections';
import { officeCostsOf } from '@/server/rules/labour-cost/office-costs';
import type { PayslipLine } from '@/shared/api/payslips';
import { NORMAL_DAY_MIN } from '@/shared/api/shifts';
import { ALL_TIME } from '@/shared/calendar';
import type { Minute } from '@/shared/company-time';
import { stepForEveryone } from './for-everyone';

function loadPayslips(db: Db, ids: string[]) {
  const { payPeriodId, employeeId, employmentId, periodEnd } = payslips;
  const { lines, employer, days, terms } = payslipDetails;
  return db
    .select({ key: { payPeriodId, employeeId, employmentId }, periodEnd, lines, employer, days, terms })
    .from(payslips)
    .innerJoin(payslipDetails, eq(payslipDetails.payslipId, payslips.id))
    .where(inArray(employeeId, ids));
}
type Payslip = Awaited<ReturnType<typeof loadPayslips>>[number];

const minutesAbsentOn = ({ exceptions, hours }: DayRecord) =>
  hours && exceptions.includes('absent') ? Math.min(NORMAL_DAY_MIN, hours[1] - hours[0]) : 0;

/** Those releases priced no single day, so the cost follows the time worked, and an absence is worth the daily rate. */
function costsOf(payslip: Payslip, terms: TermEntry[], officeOfPunch: Map<Minute | null, string | null>) {
  const work = payslip.days.map((day) => ({
    ...NO_WORK,
    officeId: day.officeId ?? officeOfPunch.get(day.firstIn) ?? termOn(terms, 'homeOfficeId', day.date),
    workedMin: day.regularMin + day.paidOtMin,
    overtimeMin: day.paidOtMin,
    absenceMin: minutesAbsentOn(day),
    absencePay: minutesAbsentOn(day) && payslip.terms.dailyRate,
  }));
  const usual =
    weightsOf(work, ({ workedMin }) => workedMin) ?? allAt(termOn(terms, 'homeOfficeId', payslip.periodEnd));
  const byOvertime = weightsOf(work, ({ overtimeMin }) => overtimeMin) ?? usual;
  const placed = new Map<PayslipLine, ByOffice>();
  for (const line of payslip.lines.filter(({ code }) => code === 'overtime')) {
    placed.set(line, splitBy(byOvertime, line.amount));
    for (const [officeId, overtimePay] of placed.get(line)!) work.push({ ...NO_WORK, officeId, overtimePay });
  }
  return officeCostsOf(payslip, { placed, usual, work, moved: new Map() });
}

/** Gives each payslip of releases 1.0 and 1.1 its offices: where its days were punched, or else the home office. */
export const placeEarlierPayslips = () =>
  stepForEveryone('place-labour-costs-1.2', async (db, ids) => {
    const [earlier, terms, punches] = await Promise.all([
      loadPayslips(db, ids),
      loadDatedTerms(db, ids, ['homeOfficeId']),
      loadAcceptedPunches(db, ids, ALL_TIME),
    ]);
    const punched = new Map(ids.map((id) => [id, new Map(punches.get(id)?.map(({ at, officeId }) => [at, officeId]))]));
    const rows = earlier.flatMap((payslip) => {
      const { employeeId } = payslip.key;
      const costs = costsOf(payslip, terms.get(employeeId) ?? [], punched.get(employeeId)!);
      return costs.map((cost, position) => ({ ...payslip.key, ...cost, position }));
    });
    await insertAll(db, labourCosts, rows);
  });

export const sumEarlierRuns = (): UpgradeStep => ({
  name: 'sum-labour-costs-1.2',
  async runBatch(db, lastId) {
    const { id, status } = payPeriods;
    const [run] = await db
      .select({ id })
      .from(payPeriods)
      .where(and(eq(status, 'posted'), gt(id, lastId)))
      .orderBy(id)
      .limit(1);
    if (run) await storeRunCosts(db, run.id);
    return run?.id ?? null;
  },
});
