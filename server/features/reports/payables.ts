import { and, eq, inArray, or } from 'drizzle-orm';
import { type Employee, employees } from '@/server/db/schema/employees';
import type { PayPeriod } from '@/server/db/schema/pay-groups';
import { payslips } from '@/server/db/schema/payslips';
import { type Payout, payouts } from '@/server/db/schema/reports';
import { loadUncheckedAmong } from '@/server/features/payroll/checker/unchecked-pay';
import { idsByName } from '@/server/features/schedules/people';
import type { PayMethod } from '@/shared/api/file-settings';
import { groupBy } from '@/shared/collections';
import { type Centavos, formatPeso, totalOf } from '@/shared/money';
import { inRun, postedPay } from './posted-pay';
import { type ReportRequest, warningAbout } from './report';

/** A posted payslip, as a bank file or cash sheet sees it. */
export interface Payable {
  payslipId: string;
  employee: Employee;
  amount: Centavos;
  held: boolean;
  paidOutside: boolean;
  /** It waits for a checker. */
  unchecked: boolean;
  /** Its place in the batch that pays it, and in every batch that it has been in. */
  payout: Payout | undefined;
  history: Payout[];
}

/** Those who are paid this way now, and those who were when a batch was made. */
export async function loadPayables({ db, employer }: ReportRequest, run: PayPeriod, payMethod: PayMethod) {
  const pay = postedPay(db, employer, inRun(run));
  const filed = db
    .select({ id: payslips.employeeId })
    .from(payouts)
    .innerJoin(payslips, eq(payslips.id, payouts.payslipId))
    .where(and(eq(payouts.payPeriodId, run.id), eq(payouts.payMethod, payMethod)));
  const [ids, made] = await Promise.all([
    idsByName(db, and(pay.isPaid, or(eq(employees.payMethod, payMethod), inArray(employees.id, filed)))),
    db.select().from(payouts).where(eq(payouts.payPeriodId, run.id)),
  ]);
  const histories = groupBy(made, ({ payslipId }) => payslipId);
  const payables: Omit<Payable, 'unchecked'>[] = [];
  for await (const { employee, payslips: own } of pay.each(ids, []))
    for (const { id, net, setOff, held, paidOutside } of own) {
      const history = histories.get(id) ?? [];
      const payout = history.find(({ takenOutAt }) => !takenOutAt);
      payables.push({ payslipId: id, employee, amount: net - setOff, held, paidOutside, payout, history });
    }
  const isUnchecked = await loadUncheckedAmong(
    db,
    run.id,
    payables.map(({ employee }) => employee),
  );
  return payables.map((payable): Payable => ({
    ...payable,
    unchecked: isUnchecked(payable.payslipId, payable.employee.id),
  }));
}

export function leftOutWarnings(all: Payable[], payMethod: PayMethod) {
  const held = all.filter((payable) => payable.held && !payable.payout);
  const withNetPay = new Set(all.flatMap(({ employee, amount }) => (amount ? employee.id : [])));
  return [
    warningAbout(held, `${formatPeso(totalOf(held))} is on hold, and left out until it is released`),
    warningAbout(
      all.filter(({ unchecked, paidOutside, amount }) => unchecked && !paidOutside && amount > 0),
      'No file can have them until a checker confirms their pay on the run’s page',
    ),
    warningAbout(
      all.filter(({ employee }) => !withNetPay.has(employee.id)),
      'Left out, with no net pay',
    ),
    warningAbout(
      all.filter(({ paidOutside }) => paidOutside),
      'Left out, as paid outside Tapat',
    ),
    warningAbout(
      all.filter(({ payout }) => payout && payout.payMethod !== payMethod),
      'Left out, because another bank’s file or the cash sheet already has them',
    ),
  ];
}
