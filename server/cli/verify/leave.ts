import { and, eq, sql } from 'drizzle-orm';
import { BATCH_ROWS } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { employments } from '@/server/db/schema/employments';
import { leaveEntries, leaveTypes } from '@/server/db/schema/leave';
import { payPeriods } from '@/server/db/schema/pay-groups';
import { payslipDetails, payslips } from '@/server/db/schema/payslips';
import { loadAccounts } from '@/server/features/leave/balances';
import { roundDays } from '@/server/rules/requests/leave-credits';
import { type LeaveAccount, replayLedger, totalDays } from '@/server/rules/requests/leave-ledger';
import { hasCredits } from '@/shared/api/leave';
import type { CalendarDate } from '@/shared/calendar';
import { batchesOf, groupBy } from '@/shared/collections';
import { type Checked, faultsOf } from './checked';

/** The posted payslips that paid for converted leave, by person and leave type. */
async function loadConversionsPaid(db: Db) {
  const posted = await db
    .select({ id: payslips.id, employeeId: payslips.employeeId, date: payslips.periodEnd, lines: payslipDetails.lines })
    .from(payslips)
    .innerJoin(payPeriods, eq(payPeriods.id, payslips.payPeriodId))
    .innerJoin(payslipDetails, eq(payslipDetails.payslipId, payslips.id))
    .where(and(sql`${payslipDetails.lines} like '%"leave_conversion"%'`, eq(payPeriods.status, 'posted')));
  const paid = posted.flatMap(({ id, employeeId, date, lines }) =>
    lines.flatMap(({ code, sourceId }) =>
      code === 'leave_conversion' ? { account: `${employeeId} ${sourceId}`, id, date } : [],
    ),
  );
  return groupBy(paid, ({ account }) => account);
}

type Entry = typeof leaveEntries.$inferSelect;

/** Entries from 1.1.0 and earlier name no payslip, and have its date. */
function agreesWithPay(converted: Entry[] = [], paid: { id: string; date: CalendarDate }[] = []) {
  const byPayslip = groupBy(converted, (entry) => entry.payslipId ?? paid.find(({ date }) => date === entry.date)?.id);
  return (
    paid.every(
      ({ id, date }) => byPayslip.has(id) || converted.some((entry) => !entry.payslipId && entry.date === date),
    ) && [...byPayslip].every(([id, entries]) => !roundDays(totalDays(entries)) || paid.some((each) => each.id === id))
  );
}

const isChargedOnce = ({ approved }: LeaveAccount) =>
  [...groupBy(approved, ({ date }) => date).values()].every((sameDate) => totalDays(sameDate) <= 1);

/** HR's adjustments and imports, a change of rules and leaving can all take back credits that were already used. */
function isCovered(account: LeaveAccount, today: CalendarDate) {
  const lines = replayLedger(account, today);
  return (
    (lines.at(-1)?.balance ?? 0) >= 0 ||
    lines.some(({ kind, days }) => days < 0 && ['adjustment', 'import', 'rule_change', 'pro_rata'].includes(kind))
  );
}

/** Balances are derived, so this checks the facts that they come from. */
export async function checkLeave(db: Db, today: CalendarDate): Promise<Checked> {
  const types = (await db.select().from(leaveTypes)).filter(({ terms }) =>
    terms.some(({ grant }) => hasCredits(grant)),
  );
  const people = await db
    .select({ id: employments.employeeId, hiredOn: employments.hiredOn })
    .from(employments)
    .orderBy(employments.employeeId)
    .then((rows) =>
      [...groupBy(rows, ({ id }) => id)].map(([id, own]) => ({ id, hireDates: own.map(({ hiredOn }) => hiredOn) })),
    );
  const conversionsPaid = await loadConversionsPaid(db);
  const entries = await db.select().from(leaveEntries).where(eq(leaveEntries.kind, 'conversion'));
  const converted = groupBy(entries, ({ employeeId, leaveTypeId }) => `${employeeId} ${leaveTypeId}`);
  const faults = [];
  for (const batch of batchesOf(people, BATCH_ROWS)) {
    const accountOf = await loadAccounts(db, batch, types);
    for (const person of batch)
      for (const type of types) {
        const accounts = person.hireDates.map((date) => accountOf(person, type, date));
        const key = `${person.id} ${type.id}`;
        faults.push(
          ...faultsOf(person.id, `The ledger of “${type.name}”`, {
            'is charged twice for one date': accounts.every(isChargedOnce),
            'has more days used than granted': accounts.every((account) => isCovered(account, today)),
            'disagrees with the payslips about converted days': agreesWithPay(
              converted.get(key),
              conversionsPaid.get(key),
            ),
          }),
        );
      }
  }
  return { count: people.length * types.length, faults };
}
