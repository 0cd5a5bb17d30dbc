import { type Employment, employmentOwning } from '@/server/rules/employment';
import { collectorOf } from '@/server/rules/pay/own-items';
import { PAYMENT_SOURCES } from '@/shared/api/deductions';
import { type CalendarDate, type DateRange, earlierOf, isWithin, laterOf } from '@/shared/calendar';
import type { Centavos } from '@/shared/money';

export interface LedgerEntry {
  employerId: string;
  date: CalendarDate;
  entry: string;
  owed?: Centavos;
  paid?: Centavos;
  /** What is then owed to this employer. */
  balance: Centavos;
}

interface LoanFacts {
  loan: { principal: Centavos | null; startDate: CalendarDate; archived: boolean };
  /** For a cash advance, whose first instalment can be in a later period. */
  handedOverOn?: CalendarDate | null;
  /** Oldest first. One that a payslip took names the payslip's employment. */
  payments: {
    paidOn: CalendarDate;
    source: keyof typeof PAYMENT_SOURCES;
    amount: Centavos;
    employmentId: string | null;
  }[];
  employments: (Employment & { id: string; employerId: string; carriesLoans: boolean })[];
}

/** A loan's whole life. A transfer that carries it takes its balance out of one employer's books and into the next's. */
function entriesOf({ loan, handedOverOn, payments, employments }: LoanFacts): LedgerEntry[] {
  const lender = employmentOwning(employments, loan.startDate);
  let { employerId } = lender;
  let balance = loan.principal!;
  // Final pay can call a loan in before its first instalment.
  const opened = earlierOf(handedOverOn ?? loan.startDate, payments[0]?.paidOn ?? loan.startDate);
  const entries: LedgerEntry[] = [{ employerId, date: opened, entry: 'Lent', owed: balance, balance }];

  for (const [index, employment] of employments.entries()) {
    const collector =
      employment.hiredOn > lender.hiredOn ? collectorOf(loan, employments.slice(0, index + 1)) : employerId;
    if (collector !== employerId && balance) {
      const date = laterOf(employment.hiredOn, entries.at(-1)!.date);
      entries.push(
        { employerId, date, entry: 'Transferred out', owed: -balance, balance: 0 },
        { employerId: collector, date, entry: 'Transferred in', owed: balance, balance },
      );
    }
    employerId = collector;
    for (const { paidOn, source, amount, employmentId } of payments) {
      if ((employmentId ?? employmentOwning(employments, paidOn).id) !== employment.id) continue;
      balance -= amount;
      entries.push({ employerId, date: paidOn, entry: PAYMENT_SOURCES[source], paid: amount, balance });
    }
  }
  return entries;
}

/** What one employer's books show of a loan between two dates. */
export function loanLedgerOf(facts: LoanFacts, employerId: string, dates: DateRange): LedgerEntry[] {
  const own = entriesOf(facts).filter((entry) => entry.employerId === employerId);
  const within = own.filter(({ date }) => isWithin(date, dates));
  if (facts.loan.archived && !within.some(({ paid }) => paid)) return [];
  const balance = own.findLast(({ date }) => date < dates.start)?.balance;
  if (!balance) return within;
  return [{ employerId, date: dates.start, entry: 'Brought forward', owed: balance, balance }, ...within];
}
