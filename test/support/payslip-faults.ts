import { eq, getTableColumns } from 'drizzle-orm';
import { payslipDetails, payslips } from '@/server/db/schema/payslips';
import { sinceLastPayslip } from '@/server/features/payroll/since-last';
import { sumOf } from '@/shared/money';
import { wordLines } from '@/shared/pay-wording/lines';
import { wrongSteps } from './workings';

/** Whether a time record bears out each kind of unpaid time that reflects on the worker. */
const EVIDENCE = {
  lateness: (day) => day.lateMin > 0,
  undertime: (day) => day.undertimeMin > 0,
  long_break: (day) => day.gapMin > 0,
  absence: (day) => day.exceptions.includes('absent'),
};

async function faultsOf(db, payslip) {
  const { lines, days, net } = payslip;
  const names = wordLines(lines).map(({ label }) => label.toLowerCase());
  const last = await sinceLastPayslip(db, payslip, 'everyone', 'en');
  const unexplained = last ? net - last.net - sumOf(last.changes, ({ netEffect }) => netEffect) : 0;
  return [
    ...names.filter((name, index) => names.indexOf(name) < index).map((name) => `Two lines are called "${name}"`),
    ...lines.flatMap(wrongSteps).map((step) => `Wrong arithmetic in "${step}"`),
    ...lines
      .flatMap(({ unpaidTime = [] }) => unpaidTime)
      .filter(({ kind }) => EVIDENCE[kind] && !days.some(EVIDENCE[kind]))
      .map(({ kind }) => `No time record shows ${kind}`),
    ...(unexplained ? [`The changes leave ${unexplained} centavos of net pay unexplained`] : []),
  ];
}

/** What would mislead the reader of any payslip in the database, whatever its amounts. */
export async function faultsOfPayslips(db) {
  const all = await db
    .select({ ...getTableColumns(payslips), lines: payslipDetails.lines, days: payslipDetails.days })
    .from(payslips)
    .innerJoin(payslipDetails, eq(payslipDetails.payslipId, payslips.id));
  return (await Promise.all(all.map((payslip) => faultsOf(db, payslip)))).flat();
}
