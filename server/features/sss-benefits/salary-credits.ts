import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import { insertAll } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { payslipDetails, payslips } from '@/server/db/schema/payslips';
import { salaryCredits } from '@/server/db/schema/sss-benefits';
import { findHistory } from '@/server/features/employees/history';
import { about, findEmployee } from '@/server/features/employees/lookup';
import { findHiddenPayslips } from '@/server/features/pay-groups/pay-outside';
import { handle } from '@/server/http/handler';
import { isEmployedIn } from '@/server/rules/employment';
import { isPaidOn } from '@/server/rules/pay/paid-days';
import type { Context } from '@/server/services/context';
import { type BenefitComputation, sssBenefitApi } from '@/shared/api/sss-benefits';
import { type CalendarDate, datesIn, wholeMonth } from '@/shared/calendar';
import { invalid } from '@/shared/contract/api-error';
import { formatMonth } from '@/shared/format';
import { type Centavos, sumOf } from '@/shared/money';

const enteredFor = (employeeId: string, months: string[]) =>
  and(eq(salaryCredits.employeeId, employeeId), inArray(salaryCredits.month, months));

/** A person's salary credit in each of these months, with every employer together. */
export async function loadSalaryCredits(
  db: Db,
  employeeId: string,
  months: string[],
): Promise<BenefitComputation['months']> {
  const [{ employments }, entered, posted] = await Promise.all([
    findHistory(db, employeeId),
    db.select().from(salaryCredits).where(enteredFor(employeeId, months)),
    db
      .select({ month: payslips.month, employerId: payslips.employerId, carry: payslipDetails.carry })
      .from(payslips)
      .innerJoin(payslipDetails, eq(payslipDetails.payslipId, payslips.id))
      .where(and(eq(payslips.employeeId, employeeId), inArray(payslips.month, months), isNotNull(payslips.serial)))
      .orderBy(payslips.serial),
  ]);
  // On any other day, they may have contributed elsewhere.
  const isOnRecord = (date: CalendarDate) =>
    employments.some((each) => isEmployedIn({ start: date, end: date }, each) && isPaidOn(date, each.position));

  return months.map((month) => {
    const byHand = entered.find((entry) => entry.month === month);
    if (byHand) return { month, credit: byHand.credit, source: 'entered' };
    const own = posted.filter((payslip) => payslip.month === month);
    if (!own.length) return { month, credit: 0, source: 'missing' };
    const latestOfEachEmployer = [...new Map(own.map(({ employerId, carry }) => [employerId, carry.month])).values()];
    // Until a month is settled, its credit is only a projection.
    const settled = latestOfEachEmployer.filter((soFar) => soFar.settled);
    const isWhole = settled.length === latestOfEachEmployer.length && datesIn(wholeMonth(month)).every(isOnRecord);
    return { month, credit: sumOf(settled, ({ bases }) => bases.sss), source: isWhole ? 'payslips' : 'incomplete' };
  });
}

/** A month's salary credit is close to its pay, so it shows only with that month's payslips. */
export async function withoutHiddenCredits(
  context: Context,
  employeeId: string,
  months: BenefitComputation['months'],
): Promise<BenefitComputation['months']> {
  const hidden = new Set((await findHiddenPayslips(context, employeeId)).map(({ month }) => month));
  return months.map((each) =>
    each.source !== 'entered' && hidden.has(each.month) ? { ...each, credit: 0, source: 'hidden' } : each,
  );
}

const asLogged = (credits: { month: string; credit: Centavos }[]) =>
  Object.fromEntries(credits.map(({ month, credit }) => [`${formatMonth(month)} credit`, credit]));

export const setCreditsHandler = handle(sssBenefitApi.setCredits, async ({ db, input, audit }) => {
  const { employeeId, credits } = input;
  const employee = await findEmployee(db, employeeId, { lock: true });
  const months = credits.map(({ month }) => month);
  if (new Set(months).size < months.length) throw invalid({ credits: 'Give each month only once.' });
  const before = await db.select().from(salaryCredits).where(enteredFor(employeeId, months));
  const after = credits.flatMap(({ month, credit }) => (credit === null ? [] : { employeeId, month, credit }));
  await db.delete(salaryCredits).where(enteredFor(employeeId, months));
  await insertAll(db, salaryCredits, after);
  audit({ ...about(employee), before: asLogged(before), after: asLogged(after) });
});
