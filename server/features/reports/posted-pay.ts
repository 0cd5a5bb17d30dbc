import { and, between, eq, getTableColumns, inArray, ne, type SQL } from 'drizzle-orm';
import { total } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { employees } from '@/server/db/schema/employees';
import { payGroups, payPeriods } from '@/server/db/schema/pay-groups';
import { payslipDetails, payslips } from '@/server/db/schema/payslips';
import { byEmployee } from '@/server/features/employees/terms';
import { idsByName } from '@/server/features/schedules/people';
import type { Employer } from '@/shared/api/employers';
import { type DateRange, monthOf } from '@/shared/calendar';
import { groupBy, idsOf } from '@/shared/collections';
import { sumOf } from '@/shared/money';
import { employeesInBatches } from './people';

/** For reading a year of each person's payslips. */
export const YEAR_AT_A_TIME = 15;

const { id, employeeId, gross, net, tax } = payslips;
const ofPeriod = eq(payPeriods.id, payslips.payPeriodId);

type Details = typeof payslipDetails.$inferSelect;
export type PayslipWith<Part extends keyof Details> = typeof payslips.$inferSelect & DateRange & Pick<Details, Part>;

export const paidWithin = ({ start, end }: DateRange) => between(payPeriods.payDate, start, end);
export const endedWithin = ({ start, end }: DateRange) => between(payPeriods.end, start, end);

/** Selects an employer's pay periods. */
export const isRunOf = (db: Db, employer: Employer) =>
  inArray(
    payPeriods.payGroupId,
    db.select({ id: payGroups.id }).from(payGroups).where(eq(payGroups.employerId, employer.id)),
  );

export const hasUnpostedRuns = async (db: Db, employer: Employer, where: SQL) =>
  (await db.$count(payPeriods, and(isRunOf(db, employer), where, ne(payPeriods.status, 'posted')))) > 0;

function reading(db: Db, where: SQL | undefined) {
  const isPaid = inArray(
    employees.id,
    db.select({ employeeId }).from(payslips).innerJoin(payPeriods, ofPeriod).where(where),
  );

  /** Each person with their payslips, in the order in which those were posted. */
  async function* each<Part extends keyof Details>(ids: string[], parts: readonly Part[], peopleAtOnce?: number) {
    const details = Object.fromEntries(parts.map((part) => [part, payslipDetails[part]]));
    for await (const people of employeesInBatches(db, ids, peopleAtOnce)) {
      const rows = await db
        .select({ ...getTableColumns(payslips), start: payPeriods.start, end: payPeriods.end, ...details })
        .from(payslips)
        .innerJoin(payPeriods, ofPeriod)
        .leftJoin(payslipDetails, eq(payslipDetails.payslipId, id))
        .where(and(where, inArray(employeeId, idsOf(people))))
        .orderBy(payslips.serial, payslips.employmentId);
      const own = byEmployee(rows as unknown as PayslipWith<Part>[]);
      for (const employee of people) yield { employee, payslips: own.get(employee.id) ?? [] };
    }
  }

  return {
    /** Selects the employees who have one of these payslips. */
    isPaid,
    people: () => idsByName(db, isPaid),
    each,
    async totals() {
      const [sums] = await db
        .select({ gross: total(gross), net: total(net) })
        .from(payslips)
        .innerJoin(payPeriods, ofPeriod)
        .where(where);
      return [
        { label: 'Gross pay', amount: sums!.gross },
        { label: 'Net pay', amount: sums!.net },
      ];
    },
    /** Tax less refunds by the month of payday, oldest first. */
    async taxByMonth() {
      const paydays = await db
        .select({ date: payPeriods.payDate, tax: total(tax) })
        .from(payslips)
        .innerJoin(payPeriods, ofPeriod)
        .where(where)
        .groupBy(payPeriods.payDate)
        .orderBy(payPeriods.payDate);
      return [...groupBy(paydays, ({ date }) => monthOf(date))].map(([month, days]) => ({
        month,
        tax: sumOf(days, (day) => day.tax),
      }));
    },
  };
}

/** The one reading of payslips that every pay file is made from. Conditions may name `payslips` and `payPeriods`. */
export const postedPay = (db: Db, employer: Employer, ...conditions: (SQL | undefined)[]) =>
  reading(db, and(eq(payPeriods.status, 'posted'), eq(payslips.employerId, employer.id), ...conditions));

export const inRun = (run: { id: string }) => eq(payslips.payPeriodId, run.id);

/** Only the register may show a draft. */
export const draftPay = (db: Db, run: { id: string }) => reading(db, inRun(run));
