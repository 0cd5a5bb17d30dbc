import { and, eq, getTableColumns, inArray, isNotNull } from 'drizzle-orm';
import { equalsIfGiven } from '@/server/db/paging';
import { cashRequests } from '@/server/db/schema/cash-requests';
import { type Employee, employees } from '@/server/db/schema/employees';
import { type DeductionRow, deductions, loanPayments } from '@/server/db/schema/pay-items';
import { payslips } from '@/server/db/schema/payslips';
import { loadEmployments } from '@/server/features/employees/history';
import { byEmployee } from '@/server/features/employees/terms';
import { idsByName } from '@/server/features/schedules/people';
import { type LedgerEntry, loanLedgerOf } from '@/server/rules/reports/loan-ledger';
import { DEDUCTION_KINDS } from '@/shared/api/deductions';
import { wholeYear } from '@/shared/calendar';
import { groupBy, idsOf } from '@/shared/collections';
import { sumOf } from '@/shared/money';
import { figure, money, WHO, words } from './columns';
import { listFile } from './files';
import { employeesInBatches } from './people';
import { chosen, type PrepareReport } from './report';

type Row = LedgerEntry & { employee: Employee; loan: DeductionRow };

export const loanLedger: PrepareReport = async (request) => {
  const { db, employer } = request;
  const year = chosen(request, 'year');
  const dates = wholeYear(year);
  const isLoan = and(isNotNull(deductions.principal), equalsIfGiven(deductions.employeeId, request.choice.employeeId));
  const borrowers = await idsByName(
    db,
    and(
      inArray(employees.id, db.select({ id: deductions.employeeId }).from(deductions).where(isLoan)),
      request.division.peopleOn(dates.end),
    ),
  );
  const rows: Row[] = [];
  for await (const people of employeesInBatches(db, borrowers, 100)) {
    const theirs = and(isLoan, inArray(deductions.employeeId, idsOf(people)));
    const [loans, paid, employed] = await Promise.all([
      db
        .select({ ...getTableColumns(deductions), handedOverOn: cashRequests.handedOverOn })
        .from(deductions)
        .leftJoin(cashRequests, eq(cashRequests.deductionId, deductions.id))
        .where(theirs)
        .orderBy(deductions.startDate, deductions.id)
        .then(byEmployee),
      db
        .select({ ...getTableColumns(loanPayments), employmentId: payslips.employmentId })
        .from(loanPayments)
        .innerJoin(deductions, eq(deductions.id, loanPayments.deductionId))
        .leftJoin(payslips, eq(payslips.id, loanPayments.payslipId))
        .where(theirs)
        .orderBy(loanPayments.paidOn, loanPayments.id),
      loadEmployments(db, idsOf(people)),
    ]);
    const payments = groupBy(paid, ({ deductionId }) => deductionId);
    for (const employee of people)
      for (const loan of loans.get(employee.id) ?? []) {
        const facts = {
          loan,
          handedOverOn: loan.handedOverOn,
          payments: payments.get(loan.id) ?? [],
          employments: employed.get(employee.id)!,
        };
        rows.push(...loanLedgerOf(facts, employer.id, dates).map((entry) => ({ ...entry, employee, loan })));
      }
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
      listFile<Row>(request, {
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
