import { and, eq, inArray, ne, or, type SQL, sql } from 'drizzle-orm';
import { BATCH_ROWS, incoming, insertAll, isAmong } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { employees } from '@/server/db/schema/employees';
import { checkedAccounts, submittedAccounts } from '@/server/db/schema/maker-checker';
import { payslips } from '@/server/db/schema/payslips';
import type { PayAccount } from '@/shared/api/pay-changes';
import { batchesOf, idsOf } from '@/shared/collections';

// Accounts are compared as they are stored, so a change counts whatever route made it.

type Holder = PayAccount & { id: string };

/** Accounts as they once were. Someone who has no row there counts as paid in cash. */
interface Copy {
  table: typeof checkedAccounts | typeof submittedAccounts;
  rows?: SQL;
}

const IN_CASH: PayAccount = { payMethod: 'cash', bankAccount: null };

export const AS_CHECKED: Copy = { table: checkedAccounts };
export const asSubmitted = (runId: string): Copy => ({
  table: submittedAccounts,
  rows: eq(submittedAccounts.payPeriodId, runId),
});

export const accountColumns = { id: employees.id, payMethod: employees.payMethod, bankAccount: employees.bankAccount };

const isSameAccount = (one: PayAccount, other: PayAccount) =>
  one.payMethod === other.payMethod && (one.payMethod === 'cash' || one.bankAccount === other.bankAccount);

export const isPaidIn = (db: Db, runId: string) =>
  inArray(employees.id, db.select({ id: payslips.employeeId }).from(payslips).where(eq(payslips.payPeriodId, runId)));

/** Those of these people whose account is not as in the copy, each with the one that is there. */
export async function unlikeCopy(db: Db, { table, rows }: Copy, people: Holder[]) {
  const changed = new Map<string, { account: PayAccount; earlier: PayAccount }>();
  for (const batch of batchesOf(people, BATCH_ROWS)) {
    const copied = await db
      .select({ id: table.employeeId, payMethod: table.payMethod, bankAccount: table.bankAccount })
      .from(table)
      .where(and(rows, isAmong(table.employeeId, idsOf(batch))));
    const earlierOf = new Map(copied.map(({ id, ...account }) => [id, account]));
    for (const { id, payMethod, bankAccount } of batch) {
      const account = { payMethod, bankAccount };
      const earlier = earlierOf.get(id) ?? IN_CASH;
      if (!isSameAccount(account, earlier)) changed.set(id, { account, earlier });
    }
  }
  return changed;
}

/** The like for everyone whom a condition selects. A copy keeps the sealed bytes, so few numbers need opening. */
export async function loadChangedAccounts(db: Db, copy: Copy, who: SQL | undefined) {
  const { table, rows } = copy;
  const mayDiffer = or(
    ne(employees.payMethod, sql`coalesce(${table.payMethod}, ${IN_CASH.payMethod})`),
    sql`not (${employees.bankAccount} <=> ${table.bankAccount})`,
  );
  const doubtful = await db
    .select({ id: employees.id })
    .from(employees)
    .leftJoin(table, and(rows, eq(table.employeeId, employees.id)))
    .where(and(who, mayDiffer));
  const people: Holder[] = [];
  for (const ids of batchesOf(idsOf(doubtful), BATCH_ROWS))
    people.push(...(await db.select(accountColumns).from(employees).where(isAmong(employees.id, ids))));
  return unlikeCopy(db, copy, people);
}

export const forgetSubmittedAccounts = (db: Db, runId: string) =>
  db.delete(submittedAccounts).where(asSubmitted(runId).rows);

export async function copySubmittedAccounts(db: Db, runId: string) {
  const { id: employeeId, payMethod, bankAccount } = employees;
  await forgetSubmittedAccounts(db, runId);
  await db.insert(submittedAccounts).select(
    db
      .select({ payPeriodId: sql<string>`${runId}`.as('pay_period_id'), employeeId, payMethod, bankAccount })
      .from(employees)
      .where(isPaidIn(db, runId)),
  );
}

/** It takes them from the submission, so an account that is being changed at this moment stays unchecked. */
export function checkSubmittedAccounts(db: Db, runId: string) {
  const { employeeId, payMethod, bankAccount } = submittedAccounts;
  return db
    .insert(checkedAccounts)
    .select(db.select({ employeeId, payMethod, bankAccount }).from(submittedAccounts).where(asSubmitted(runId).rows))
    .onDuplicateKeyUpdate({
      set: { payMethod: incoming(checkedAccounts.payMethod), bankAccount: incoming(checkedAccounts.bankAccount) },
    });
}

export const checkAccounts = (db: Db, accounts: (PayAccount & { employeeId: string })[]) =>
  insertAll(db, checkedAccounts, accounts, { overwrite: [checkedAccounts.payMethod, checkedAccounts.bankAccount] });

/** So that runs which are already posted can still be paid out. */
export async function takePresentAccountsAsChecked(db: Db) {
  const { id: employeeId, payMethod, bankAccount } = employees;
  await db.delete(checkedAccounts);
  await db.insert(checkedAccounts).select(db.select({ employeeId, payMethod, bankAccount }).from(employees));
}
