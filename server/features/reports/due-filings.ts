import { and, count, eq, max, min, sql } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { payPeriods } from '@/server/db/schema/pay-groups';
import { openingBalances } from '@/server/db/schema/pay-items';
import { storedField } from '@/server/db/stored/format';
import { loadEmployerNames, loadEmployers } from '@/server/features/company/employers';
import { monthlyDeadlines, yearlyDeadlines } from '@/server/rules/reports/due-dates';
import { creditAfter } from '@/server/rules/reports/monthly-return';
import { type Context, today } from '@/server/services/context';
import { reachOf } from '@/server/services/reach';
import type { Employer } from '@/shared/api/employers';
import type { DueFiling } from '@/shared/api/reports';
import { ALL_TIME, type DateRange, monthOf, wholeMonth, wholeYear, yearOf } from '@/shared/calendar';
import { sumOf } from '@/shared/money';
import { endedWithin, hasUnpostedRuns, isRunOf, paidWithin, postedPay } from './posted-pay';
import { totalsToRemit } from './remittances';
import { thirteenthMonthPaidInTapat } from './thirteenth-month';
import { groupsMissingFrom } from './whole-files';

/** Posted pay never changes, so its sums hold until its employer posts another run. */
const kept = new Map<string, { postings: string; sums: Map<string, Promise<unknown>> }>();

function sumsFor(db: Db, employer: Employer, postings: string) {
  if (kept.get(employer.id)?.postings !== postings) kept.set(employer.id, { postings, sums: new Map() });
  const { sums } = kept.get(employer.id)!;
  function once<Sum>(name: string, work: () => Promise<Sum>) {
    if (!sums.has(name)) {
      const sum = work();
      sums.set(name, sum);
      sum.catch(() => sums.delete(name));
    }
    return sums.get(name) as Promise<Sum>;
  }
  return {
    tax: () => once('tax', () => postedPay(db, employer).taxByMonth()),
    thirteenthMonth: (year: number) => once(String(year), () => thirteenthMonthPaidInTapat(db, employer, year)),
    remittances: (month: string) => once(month, () => totalsToRemit(db, employer, month)),
  };
}

async function paidBeforeTapat(db: Db, employer: Employer, year: number, field: 'tax' | 'thirteenthMonth') {
  const [opening] = await db
    .select({ sum: sql`coalesce(sum(${storedField(openingBalances.balance, field)}), 0)`.mapWith(Number) })
    .from(openingBalances)
    .where(and(eq(openingBalances.employerId, employer.id), eq(openingBalances.year, year)));
  return opening!.sum;
}

async function dueFilingsOf(context: Context, employer: Employer) {
  const { db } = context;
  const [posted] = await db
    .select({
      runs: count(),
      lastId: max(payPeriods.id),
      lastAt: max(payPeriods.postedAt),
      firstEnd: min(payPeriods.end),
      lastPayday: max(payPeriods.payDate),
    })
    .from(payPeriods)
    .where(and(isRunOf(db, employer), eq(payPeriods.status, 'posted')));
  const firstEnd = posted?.firstEnd;
  if (!firstEnd) return [];
  const sums = sumsFor(db, employer, JSON.stringify(posted));
  // An archived employer still files for the months and the year in which it paid.
  const filesThrough = employer.archived ? posted.lastPayday! : ALL_TIME.end;
  const isPartial = async (dates: DateRange, within: typeof paidWithin) =>
    today(context) <= dates.end || hasUnpostedRuns(db, employer, within(dates));

  async function taxPayableFor(month: string) {
    const months = await sums.tax();
    const credit = creditAfter(months.filter((each) => each.month < month).map(({ tax }) => tax));
    return Math.max(0, (months.find((each) => each.month === month)?.tax ?? 0) - credit);
  }
  const monthly = monthlyDeadlines(today(context), employer)
    .filter(({ month }) => wholeMonth(month).end >= firstEnd && month <= monthOf(filesThrough))
    .map(async ({ report, month, dueOn }) => ({
      report,
      month,
      dueOn,
      amount: report === 'bir_1601c' ? await taxPayableFor(month) : (await sums.remittances(month))[report],
      partial: await isPartial(wholeMonth(month), report === 'bir_1601c' ? paidWithin : endedWithin),
    }));
  const yearly = yearlyDeadlines(today(context))
    .filter(({ year }) => year >= yearOf(firstEnd) && year <= yearOf(filesThrough))
    .map(async (filing) => {
      const { year } = filing;
      const isTax = filing.report !== 'thirteenth_month';
      const inTapat = isTax
        ? sumOf(await sums.tax(), ({ month, tax }) => (yearOf(month) === year ? tax : 0))
        : await sums.thirteenthMonth(year);
      return {
        ...filing,
        amount: inTapat + (await paidBeforeTapat(db, employer, year, isTax ? 'tax' : 'thirteenthMonth')),
        partial: await isPartial(wholeYear(year), isTax ? paidWithin : endedWithin),
      };
    });
  const filings = await Promise.all([...monthly, ...yearly]);
  return filings.filter(({ report, amount }) => amount || !report.endsWith('_loan'));
}

/** Those whose files the caller can make. */
export async function listDueFilings(context: Context): Promise<DueFiling[]> {
  const [employers, nameOfEmployer] = await Promise.all([loadEmployers(context.db), loadEmployerNames(context.db)]);
  const reach = reachOf(context);
  const filings: DueFiling[] = [];
  for (const employer of employers)
    for (const due of await dueFilingsOf(context, employer)) {
      const filing = { ...due, employerId: employer.id, employerName: nameOfEmployer(employer.id) };
      if (!(await groupsMissingFrom(context.db, reach, filing)).length) filings.push(filing);
    }
  return filings.sort((a, b) => a.dueOn.localeCompare(b.dueOn));
}
