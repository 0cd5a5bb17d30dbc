import { count, eq, max, min, sql } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { payPeriods } from '@/server/db/schema/pay-groups';
import { openingBalances } from '@/server/db/schema/pay-items';
import { storedField } from '@/server/db/stored/format';
import { readCompany } from '@/server/features/company/settings';
import { sharesOf } from '@/server/rules/pay/contributions';
import { monthlyDeadlines, yearlyDeadlines } from '@/server/rules/reports/due-dates';
import { creditAfter } from '@/server/rules/reports/monthly-return';
import { type Context, today } from '@/server/services/context';
import type { DueFiling } from '@/shared/api/reports';
import { type DateRange, wholeMonth, wholeYear, yearOf } from '@/shared/calendar';
import { sumOf, totalOf } from '@/shared/money';
import { endedWithin, hasUnpostedRuns, paidWithin, postedPay } from './posted-pay';
import { loadRemittances, loanPaymentsTo } from './remittances';
import { loadThirteenthMonths } from './thirteenth-month';

/** Posted pay never changes, so its sums hold until another run is posted. */
let kept = { postings: '', sums: new Map<string, Promise<unknown>>() };

function sumsFor(db: Db, postings: string) {
  if (kept.postings !== postings) kept = { postings, sums: new Map() };
  const { sums } = kept;
  function once<Sum>(name: string, work: () => Promise<Sum>) {
    if (!sums.has(name)) {
      const sum = work();
      sums.set(name, sum);
      sum.catch(() => sums.delete(name));
    }
    return sums.get(name) as Promise<Sum>;
  }
  return {
    tax: () => once('tax', () => postedPay(db).taxByMonth()),
    thirteenthMonth: (year: number) =>
      once(String(year), async () => sumOf(await loadThirteenthMonths(db, year), ({ paidInTapat }) => paidInTapat)),
    remittances: (month: string) =>
      once(month, async () => {
        const members = await loadRemittances(db, month);
        return {
          ...sharesOf((fund) => sumOf(members, (member) => member[fund].total)),
          sss_loan: totalOf(loanPaymentsTo('sss_loan', members)),
          pagibig_loan: totalOf(loanPaymentsTo('pagibig_loan', members)),
        };
      }),
  };
}

async function paidBeforeTapat(db: Db, year: number, field: 'tax' | 'thirteenthMonth') {
  const [opening] = await db
    .select({ sum: sql`coalesce(sum(${storedField(openingBalances.balance, field)}), 0)`.mapWith(Number) })
    .from(openingBalances)
    .where(eq(openingBalances.year, year));
  return opening!.sum;
}

export async function listDueFilings(context: Context): Promise<DueFiling[]> {
  const { db } = context;
  const [posted] = await db
    .select({
      runs: count(),
      lastId: max(payPeriods.id),
      lastAt: max(payPeriods.postedAt),
      firstEnd: min(payPeriods.end),
    })
    .from(payPeriods)
    .where(eq(payPeriods.status, 'posted'));
  const firstEnd = posted?.firstEnd;
  if (!firstEnd) return [];
  const sums = sumsFor(db, JSON.stringify(posted));
  const isPartial = async (dates: DateRange, within: typeof paidWithin) =>
    today(context) <= dates.end || hasUnpostedRuns(db, within(dates));

  async function taxPayableFor(month: string) {
    const months = await sums.tax();
    const credit = creditAfter(months.filter((each) => each.month < month).map(({ tax }) => tax));
    return Math.max(0, (months.find((each) => each.month === month)?.tax ?? 0) - credit);
  }
  const monthly = monthlyDeadlines(today(context), await readCompany(db))
    .filter(({ month }) => wholeMonth(month).end >= firstEnd)
    .map(async ({ report, month, dueOn }) => ({
      report,
      month,
      dueOn,
      amount: report === 'bir_1601c' ? await taxPayableFor(month) : (await sums.remittances(month))[report],
      partial: await isPartial(wholeMonth(month), report === 'bir_1601c' ? paidWithin : endedWithin),
    }));
  const yearly = yearlyDeadlines(today(context))
    .filter(({ year }) => year >= yearOf(firstEnd))
    .map(async (filing) => {
      const [{ year }, isTax] = [filing, filing.report !== 'thirteenth_month'];
      const inTapat = isTax
        ? sumOf(await sums.tax(), ({ month, tax }) => (yearOf(month) === year ? tax : 0))
        : await sums.thirteenthMonth(year);
      return {
        ...filing,
        amount: inTapat + (await paidBeforeTapat(db, year, isTax ? 'tax' : 'thirteenthMonth')),
        partial: await isPartial(wholeYear(year), isTax ? paidWithin : endedWithin),
      };
    });
  const filings: DueFiling[] = await Promise.all([...monthly, ...yearly]);
  return filings
    .filter(({ report, amount }) => amount || !report.endsWith('_loan'))
    .sort((a, b) => a.dueOn.localeCompare(b.dueOn));
}
