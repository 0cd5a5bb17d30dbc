import { count, eq } from 'drizzle-orm';
import { total } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { deductions, loanPayments } from '@/server/db/schema/pay-items';
import { payslips } from '@/server/db/schema/payslips';
import { byId } from '@/shared/collections';
import { type Checked, faultsOf } from './checked';

export async function checkLoans(db: Db): Promise<Checked> {
  const loans = await db.select().from(deductions);
  const ledgers = await db
    .select({
      id: loanPayments.deductionId,
      paid: total(loanPayments.amount),
      payslipsNamed: count(loanPayments.payslipId),
      payslipsFound: count(payslips.id),
    })
    .from(loanPayments)
    .leftJoin(payslips, eq(payslips.id, loanPayments.payslipId))
    .groupBy(loanPayments.deductionId)
    .then(byId);
  const faults = loans.flatMap(({ id, employeeId, name, principal, balance, status }) => {
    const { paid = 0, payslipsNamed, payslipsFound } = ledgers.get(id) ?? {};
    return faultsOf(employeeId, `“${name}”`, {
      'has a balance that is not its principal less its payments':
        principal === null || (balance === principal - paid && balance >= 0),
      'has a status that doesn’t fit its balance': principal === null || (status === 'paid') === (balance === 0),
      'has a payment from a payslip that is gone': payslipsNamed === payslipsFound,
    });
  });
  return { count: loans.length, faults };
}
