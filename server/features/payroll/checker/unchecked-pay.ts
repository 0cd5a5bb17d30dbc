import { and, eq, getTableColumns, inArray, isNotNull, max, or, type SQL, sql } from 'drizzle-orm';
import { insertAll, isAmong } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { type Employee, employeeName, employees } from '@/server/db/schema/employees';
import { payChanges, reopenedPay } from '@/server/db/schema/maker-checker';
import { payslips } from '@/server/db/schema/payslips';
import { payoutOfPayslip, payouts } from '@/server/db/schema/reports';
import { isInNoFile, paysSomething } from '@/server/features/payroll/waiting-pay';
import { authorOf } from '@/server/services/authors';
import type { Context } from '@/server/services/context';
import { notePayAdded } from '@/server/services/pay-changes/record';
import { AS_CHECKED, isPaidIn, loadChangedAccounts, unlikeCopy } from './accounts';
import { isCheckerRequired } from './setting';

// Posted pay waits for a checker if its account is not the one that a checker last saw, or if it could be paid twice.

type PostedPay = Pick<typeof payslips.$inferSelect, 'id' | 'employeeId' | 'payDate' | 'net' | 'setOff'>;

export const quotePay = (payslip: PostedPay) => ({ ...payslip, amount: payslip.net - payslip.setOff });

/** Call it for pay that counted as paid, and no longer does. */
export async function reopenPay(context: Context, reopened: PostedPay[]) {
  const { db, clock } = context;
  notePayAdded(db, 'marked_unpaid', reopened.map(quotePay));
  if (!(await isCheckerRequired(db))) return;
  const deed = { ...(await authorOf(context)), at: clock.now() };
  await insertAll(
    db,
    reopenedPay,
    reopened.map(({ id }) => ({ ...deed, payslipId: id })),
    { overwrite: [reopenedPay.actorId, reopenedPay.apiKeyId, reopenedPay.at] },
  );
}

/** Gives the test of which pay must stay out of a file. It judges the very records that the file is written from. */
export async function loadUncheckedAmong(db: Db, runId: string, people: Employee[]) {
  if (!(await isCheckerRequired(db))) return () => false;
  const [changed, reopened] = await Promise.all([
    unlikeCopy(db, AS_CHECKED, people),
    db
      .select({ id: payslips.id })
      .from(reopenedPay)
      .innerJoin(payslips, eq(payslips.id, reopenedPay.payslipId))
      .where(eq(payslips.payPeriodId, runId)),
  ]);
  const reopenedIds = new Set(reopened.map(({ id }) => id));
  return (payslipId: string, employeeId: string) => changed.has(employeeId) || reopenedIds.has(payslipId);
}

/** By person, who last changed their account. */
async function loadAccountChanges(db: Db, ids: string[]) {
  const { id, employeeId, kind, actorId, apiKeyId, at } = payChanges;
  const latest = db
    .select({ id: max(id) })
    .from(payChanges)
    .where(and(isAmong(employeeId, ids), eq(kind, 'account')))
    .groupBy(employeeId);
  const changes = await db
    .select({ employeeId, actorId, apiKeyId, at })
    .from(payChanges)
    .where(and(isAmong(employeeId, ids), inArray(id, latest)));
  return new Map(changes.map((change) => [change.employeeId, change]));
}

/** A posted run's pay that waits for a checker, by name. `among` may name `payslips` and `payouts`. */
export async function listUncheckedPay(db: Db, runId: string, among?: SQL) {
  const changed = await loadChangedAccounts(db, AS_CHECKED, isPaidIn(db, runId));
  const waits = or(isAmong(payslips.employeeId, [...changed.keys()]), isNotNull(reopenedPay.payslipId));
  const waiting = await db
    .select({
      payslipId: payslips.id,
      employeeId: payslips.employeeId,
      employeeName,
      net: payslips.net,
      setOff: payslips.setOff,
      account: { payMethod: employees.payMethod, bankAccount: employees.bankAccount },
      markedUnpaid: getTableColumns(reopenedPay),
      unpaid: sql`${isInNoFile}`.mapWith(Number),
    })
    .from(payslips)
    .innerJoin(employees, eq(employees.id, payslips.employeeId))
    .leftJoin(reopenedPay, eq(reopenedPay.payslipId, payslips.id))
    .leftJoin(payouts, payoutOfPayslip)
    .where(and(eq(payslips.payPeriodId, runId), isNotNull(payslips.serial), paysSomething, waits, among))
    .orderBy(employees.lastName, employees.firstName, payslips.id);
  const accountChanges = await loadAccountChanges(db, [...changed.keys()]);
  return waiting.map(({ net, setOff, unpaid, ...pay }) => ({
    ...pay,
    amount: net - setOff,
    paid: !unpaid,
    checkedAccount: changed.get(pay.employeeId)?.earlier ?? null,
    accountChanged: accountChanges.get(pay.employeeId) ?? null,
  }));
}
export type UncheckedPay = Awaited<ReturnType<typeof listUncheckedPay>>[number];
