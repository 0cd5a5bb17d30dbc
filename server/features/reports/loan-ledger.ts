import { and, eq, inArray, isNotNull, lte } from 'drizzle-orm';
import { equalsIfGiven } from '@/server/db/paging';
import { type Employee, employees } from '@/server/db/schema/employees';
import { type DeductionRow, deductions, loanPayments } from '@/server/db/schema/pay-items';
import { byEmployee } from '@/server/features/employees/terms';
import { idsByName } from '@/server/features/schedules/people';
import { DEDUCTION_KINDS, PAYMENT_SOURCES } from '@/shared/api/deductions';
import { type CalendarDate, type DateRange, earlierOf, wholeYear } from '@/shared/calendar';
import { groupBy, idsOf } from '@/shared/collections';
import { type Centavos, sumOf, totalOf } from '@/shared/money';
import { figure, money, WHO, words } from './columns';
import { listFile } from './files';
import { employeesInBatches } from './people';
import { chosen, type Maker } from './report';

interface Entry {
  date: CalendarDate;
  entry: string;
  owed?: Centavos;
  paid?: Centavos;
  balance: Centavos;
}
type Row = Entry & { employee: Employee; loan: DeductionRow };

function entriesOf(
  loan: DeductionRow,
  payments: (typeof loanPayments.$inferSelect)[],
  { start, end }: DateRange,
): Entry[] {
  const within = payments.filter(({ paidOn }) => paidOn >= start);
  let balance = loan.principal! - totalOf(payments) + totalOf(within);
  // Final pay can call a loan in before its first instalment.
  const opened = earlierOf(loan.startDate, payments[0]?.paidOn ?? loan.startDate);
  if (!within.length && (!balance || loan.archived || opened > end)) return [];
  return [
    {
      ...(opened < start ? { date: start, entry: 'Brought forward' } : { date: opened, entry: 'Lent' }),
      owed: balance,
      balance,
    },
    ...within.map(({ paidOn, source, amount }) => ({
      date: paidOn,
      entry: PAYMENT_SOURCES[source],
      paid: amount,
      balance: (balance -= amount),
    })),
  ];
}

export const loanLedger: Maker = async (order) => {
  const { db } = order;
  const year = chosen(order, 'year');
  const dates = wholeYear(year);
  const isLoan = and(isNotNull(deductions.principal), equalsIfGiven(deductions.employeeId, order.choice.employeeId));
  const borrowers = await idsByName(
    db,
    inArray(employees.id, db.select({ id: deductions.employeeId }).from(deductions).where(isLoan)),
  );
  const rows: Row[] = [];
  for await (const people of employeesInBatches(db, borrowers, 100)) {
    const theirs = and(isLoan, inArray(deductions.employeeId, idsOf(people)));
    const [loans, paid] = await Promise.all([
      db.select().from(deductions).where(theirs).orderBy(deductions.startDate, deductions.id).then(byEmployee),
      db
        .select({ payment: loanPayments })
        .from(loanPayments)
        .innerJoin(deductions, eq(deductions.id, loanPayments.deductionId))
        .where(and(theirs, lte(loanPayments.paidOn, dates.end)))
        .orderBy(loanPayments.paidOn, loanPayments.id),
    ]);
    const payments = groupBy(
      paid.map(({ payment }) => payment),
      ({ deductionId }) => deductionId,
    );
    for (const employee of people)
      for (const loan of loans.get(employee.id) ?? [])
        rows.push(
          ...entriesOf(loan, payments.get(loan.id) ?? [], dates).map((entry) => ({ ...entry, employee, loan })),
        );
  }
  const repaid = sumOf(rows, ({ paid = 0 }) => paid);
  return {
    subject: String(year),
    people: new Set(rows.map(({ employee }) => employee)).size,
    totals: [
      { label: 'Repaid in the year', amount: repaid },
      { label: 'Still owed', amount: sumOf(rows, ({ owed = 0 }) => owed) - repaid },
    ],
    write: () =>
      listFile<Row>(order, {
        subject: String(year),
        rows,
        columns: [
          ...WHO,
          words('Loan', ({ loan }) => loan.name, 24),
          words('Kind', ({ loan }) => DEDUCTION_KINDS[loan.kind]),
          { header: 'Date', kind: 'date', value: ({ date }) => date },
          words('Entry', ({ entry }) => entry, 18),
          money('Owed', ({ owed }) => owed),
          money('Paid', ({ paid }) => paid),
          figure('Balance', ({ balance }) => balance),
        ],
      }),
  };
};
