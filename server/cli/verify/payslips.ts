import { eq, gt, inArray, ne } from 'drizzle-orm';
import { BATCH_ROWS, total } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { payPeriods } from '@/server/db/schema/pay-groups';
import { loanPayments } from '@/server/db/schema/pay-items';
import { payslipDetails, payslips } from '@/server/db/schema/payslips';
import { DEDUCTION_KINDS } from '@/shared/api/deductions';
import { EARNING_SECTIONS, LINE_SECTIONS, type PayslipLine, type PayslipSection } from '@/shared/api/payslips';
import { groupBy } from '@/shared/collections';
import { formatDate, formatRange } from '@/shared/format';
import { sumOf } from '@/shared/money';
import { type Checked, faultsOf } from './checked';

type Taken = Pick<PayslipLine, 'sourceId' | 'amount'>;

const listOf = (taken: Taken[]) =>
  String(taken.flatMap(({ sourceId, amount }) => (amount ? `${sourceId} ${amount}` : [])).sort());

function payslipFaults(
  payslip: typeof payslips.$inferSelect,
  lines: PayslipLine[] | null,
  posted: boolean,
  payments: Taken[],
) {
  const { gross, contributions, tax, deductionsTotal, reimbursed, net } = payslip;
  const linesIn = (...sections: PayslipSection[]) =>
    lines?.filter(({ code }) => sections.includes(LINE_SECTIONS[code])) ?? [];
  const sumIn = (...sections: PayslipSection[]) => sumOf(linesIn(...sections), ({ amount }) => amount);
  // Savings with Pag-IBIG are deducted too, but have no ledger.
  const instalments = linesIn('deductions').filter(({ code }) => code in DEDUCTION_KINDS);
  return faultsOf(payslip.employeeId, `The payslip to ${formatDate(payslip.periodEnd)}`, {
    'has lost its lines': lines !== null,
    'has totals that are not the sums of its lines':
      gross === sumIn(...EARNING_SECTIONS) &&
      contributions === sumIn('contributions') &&
      tax === sumIn('tax') &&
      deductionsTotal === sumIn('deductions') &&
      reimbursed === sumIn('reimbursements'),
    'has a net pay that doesn’t follow from its totals':
      net === gross - contributions - tax - deductionsTotal + reimbursed,
    'pays out less than nothing': net >= payslip.setOff || (!posted && payslip.kind === 'final'),
    'disagrees with the loan ledgers': listOf(payments) === listOf(posted ? instalments : []),
  });
}

async function periodFaults(db: Db) {
  const sums = await db
    .select({ id: payslips.payPeriodId, gross: total(payslips.gross), net: total(payslips.net) })
    .from(payslips)
    .groupBy(payslips.payPeriodId);
  const periods = await db.select().from(payPeriods).where(eq(payPeriods.status, 'posted'));
  return periods.flatMap((period) => {
    const { gross = 0, net = 0 } = sums.find(({ id }) => id === period.id) ?? {};
    return faultsOf(undefined, `The payroll for ${formatRange(period)}`, {
      'no longer adds up to what was posted': gross === period.costs?.gross && net === period.costs.net,
    });
  });
}

async function setOffFaults(db: Db) {
  const { employeeId, employmentId, setOff } = payslips;
  const sums = await db
    .select({ employeeId, balance: total(setOff) })
    .from(payslips)
    .where(ne(setOff, 0))
    .groupBy(employeeId, employmentId);
  return sums.flatMap((sum) =>
    faultsOf(sum.employeeId, 'The final pay', { 'pays out another sum than its payslips come to': sum.balance === 0 }),
  );
}

export async function checkPayslips(db: Db): Promise<Checked> {
  const checked = { count: 0, faults: [...(await periodFaults(db)), ...(await setOffFaults(db))] };
  for (let lastId = ''; ;) {
    const batch = await db
      .select({ payslip: payslips, lines: payslipDetails.lines, status: payPeriods.status })
      .from(payslips)
      .leftJoin(payPeriods, eq(payPeriods.id, payslips.payPeriodId))
      .leftJoin(payslipDetails, eq(payslipDetails.payslipId, payslips.id))
      .where(gt(payslips.id, lastId))
      .orderBy(payslips.id)
      .limit(BATCH_ROWS);
    if (!batch.length) return checked;
    const { payslipId, deductionId: sourceId, amount } = loanPayments;
    const payments = groupBy(
      await db
        .select({ payslipId, sourceId, amount })
        .from(loanPayments)
        .where(
          inArray(
            payslipId,
            batch.map(({ payslip }) => payslip.id),
          ),
        ),
      (payment) => payment.payslipId,
    );
    for (const { payslip, lines, status } of batch) {
      checked.faults.push(...payslipFaults(payslip, lines, status === 'posted', payments.get(payslip.id) ?? []));
      checked.count++;
      lastId = payslip.id;
    }
  }
}
