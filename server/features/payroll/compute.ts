import { and, eq, gte, inArray, isNull, lt, lte, max, or } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { employees } from '@/server/db/schema/employees';
import { payPeriods } from '@/server/db/schema/pay-groups';
import { deductions, earnings } from '@/server/db/schema/pay-items';
import { payslipDetails, payslips } from '@/server/db/schema/payslips';
import { byEmployee, loadRates } from '@/server/features/employees/terms';
import type { PeriodWithGroup } from '@/server/features/pay-groups/periods';
import { loadHolidays } from '@/server/features/schedules/facts';
import { loadAttendance } from '@/server/features/time-records/attendance';
import type { AttendanceDay } from '@/server/rules/attendance/types';
import { firstDayNeeded } from '@/server/rules/pay/holiday-pay';
import { computePayslip } from '@/server/rules/pay/payslip';
import type { ComputedPayslip, Cutoff } from '@/server/rules/pay/types';
import { LAW } from '@/server/rules/statutory/tables';
import type { Context } from '@/server/services/context';
import type { CalendarDate } from '@/shared/calendar';
import { batchesOf } from '@/shared/collections';
import { minuteOf } from '@/shared/company-time';
import { placeInMonth } from '@/shared/pay-calendar';

export interface Computed extends ComputedPayslip {
  employeeId: string;
  days: AttendanceDay[];
}

/** Small enough that punches are answered between batches, and that memory stays flat at any company size. */
const PEOPLE_PER_BATCH = 250;

function loadPayees(db: Db, period: PeriodWithGroup) {
  const { id, hiredOn, separatedOn, punchExempt, overtimeExempt, daysPerYear, minimumWageEarner } = employees;
  return db
    .select({ id, hiredOn, separatedOn, punchExempt, overtimeExempt, daysPerYear, minimumWageEarner })
    .from(employees)
    .where(
      and(
        eq(employees.payGroupId, period.payGroupId),
        lte(hiredOn, period.end),
        or(isNull(separatedOn), gte(separatedOn, period.start)),
      ),
    )
    .orderBy(id);
}

/** The running totals on each person's latest posted payslip. */
async function loadCarries(db: Db, ids: string[], before: CalendarDate) {
  const latest = db
    .select({ employeeId: payslips.employeeId, end: max(payslips.periodEnd).as('latest_end') })
    .from(payslips)
    .innerJoin(payPeriods, eq(payPeriods.id, payslips.payPeriodId))
    .where(and(inArray(payslips.employeeId, ids), lt(payslips.periodEnd, before), eq(payPeriods.status, 'posted')))
    .groupBy(payslips.employeeId)
    .as('latest');
  const rows = await db
    .select({ employeeId: payslips.employeeId, carry: payslipDetails.carry })
    .from(latest)
    .innerJoin(payslips, and(eq(payslips.employeeId, latest.employeeId), eq(payslips.periodEnd, latest.end)))
    .innerJoin(payslipDetails, eq(payslipDetails.payslipId, payslips.id));
  return new Map(rows.map(({ employeeId, carry }) => [employeeId, carry]));
}

/** Every payslip of a period, from the facts as they now stand, a batch at a time. It writes nothing. */
export async function* computePeriod({ db, clock }: Context, period: PeriodWithGroup) {
  const cutoff: Cutoff = { ...period, place: placeInMonth(period.group, period.end), law: LAW };
  const range = { start: firstDayNeeded(period, await loadHolidays(db, period)), end: period.end };
  const now = minuteOf(clock.now());
  const payees = await loadPayees(db, period);
  let done = 0;

  for (const people of batchesOf(payees, PEOPLE_PER_BATCH)) {
    const ids = people.map(({ id }) => id);
    const [attendance, rates, carries, allEarnings, loans] = await Promise.all([
      loadAttendance(db, people, range, now),
      loadRates(db, ids),
      loadCarries(db, ids, period.end),
      db
        .select()
        .from(earnings)
        .where(
          and(inArray(earnings.employeeId, ids), eq(earnings.archived, false), lte(earnings.startDate, period.end)),
        )
        .orderBy(earnings.id)
        .then(byEmployee),
      db
        .select()
        .from(deductions)
        .where(
          and(inArray(deductions.employeeId, ids), eq(deductions.archived, false), eq(deductions.status, 'active')),
        )
        .then(byEmployee),
    ]);
    const batch = attendance.map((worked): Computed => {
      const { id } = worked.employee;
      const facts = {
        ...worked,
        rates: rates.get(id) ?? [],
        carry: carries.get(id),
        earnings: allEarnings.get(id) ?? [],
        loans: (loans.get(id) ?? []).flatMap(({ principal, endDate, ...loan }) =>
          principal && endDate ? { ...loan, principal, endDate } : [],
        ),
      };
      return {
        ...computePayslip(facts, cutoff),
        employeeId: id,
        days: worked.days.filter(({ plan }) => plan.date >= period.start),
      };
    });
    yield { batch, progress: { done: (done += people.length), total: payees.length } };
  }
}
