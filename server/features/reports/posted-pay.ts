import { and, between, eq, getTableColumns, inArray, ne, type SQL } from 'drizzle-orm';
import { isAmong, total } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { employees } from '@/server/db/schema/employees';
import { payGroups, payPeriods } from '@/server/db/schema/pay-groups';
import { payslipDetails, payslips } from '@/server/db/schema/payslips';
import { byEmployee } from '@/server/features/employees/terms';
import { idsByName } from '@/server/features/schedules/people';
import type { Employer } from '@/shared/api/employers';
import { type DateRange, monthOf } from '@/shared/calendar';
import { batchesOf, groupBy, idsOf } from '@/shared/collections';
import { sumOf } from '@/shared/money';
import { employeesInBatches, ROWS_AT_ONCE } from './people';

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

  /** By person, in the order in which they were posted. */
  async function loadPayslips<Part extends keyof Details>(ids: string[], parts: readonly Part[]) {
    const details = Object.fromEntries(parts.map((part) => [part, payslipDetails[part]]));
    const rows = await db
      .select({ ...getTableColumns(payslips), start: payPeriods.start, end: payPeriods.end, ...details })
      .from(payslips)
      .innerJoin(payPeriods, ofPeriod)
      .leftJoin(payslipDetails, eq(payslipDetails.payslipId, id))
      .where(and(where, isAmong(employeeId, ids)))
      .orderBy(payslips.serial, payslips.employmentId);
    return byEmployee(rows as unknown as PayslipWith<Part>[]);
  }

  /** Each person with their payslips. */
  async function* each<Part extends keyof Details>(ids: string[], parts: readonly Part[], peopleAtOnce?: number) {
    for await (const people of employeesInBatches(db, ids, peopleAtOnce)) {
      const own = await loadPayslips(idsOf(people), parts);
      for (const employee of people) yield { employee, payslips: own.get(employee.id) ?? [] };
    }
  }

  /** Each person's payslips alone, for sums. Their records are slow to read, since the numbers in them are encrypted. */
  async function* byPerson<Part extends keyof Details>(
    ids: string[],
    parts: readonly Part[],
    peopleAtOnce = ROWS_AT_ONCE,
  ) {
    for (const batch of batchesOf(ids, peopleAtOnce)) {
      const own = await loadPayslips(batch, parts);
      for (const person of batch) yield own.get(person) ?? [];
    }
  }

  return {
    /** Selects the employees who have one of these payslips. */
    isPaid,
    people: () => idsByName(db, isPaid),
    each,
    byPerson,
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
export const draftPay = (db: Db, run: { id: string }, condition?: SQL) => reading(db, and(inRun(run), condition));
