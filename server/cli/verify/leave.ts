import { and, eq } from 'drizzle-orm';
import { BATCH_ROWS } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { employments } from '@/server/db/schema/employments';
import { leaveTypes } from '@/server/db/schema/leave';
import { payPeriods } from '@/server/db/schema/pay-groups';
import { payslipDetails, payslips } from '@/server/db/schema/payslips';
import { loadAccounts } from '@/server/features/leave/balances';
import { type LeaveAccount, replayLedger, totalDays } from '@/server/rules/requests/leave-ledger';
import { hasCredits } from '@/shared/api/leave';
import type { CalendarDate } from '@/shared/calendar';
import { batchesOf, groupBy } from '@/shared/collections';
import { type Checked, faultsOf } from './checked';

/** The dates of the posted payslips that paid for converted leave, by person and leave type. */
async function loadConversionsPaid(db: Db) {
  const finalPays = await db
    .select({ employeeId: payslips.employeeId, date: payslips.periodEnd, lines: payslipDetails.lines })
    .from(payslips)
    .innerJoin(payPeriods, eq(payPeriods.id, payslips.payPeriodId))
    .innerJoin(payslipDetails, eq(payslipDetails.payslipId, payslips.id))
    .where(and(eq(payslips.kind, 'final'), eq(payPeriods.status, 'posted')));
  const paid = finalPays.flatMap(({ employeeId, date, lines }) =>
    lines.flatMap(({ code, sourceId }) =>
      code === 'leave_conversion' ? { account: `${employeeId} ${sourceId}`, date } : [],
    ),
  );
  return groupBy(paid, ({ account }) => account);
}

const datesOf = (dated: { date: CalendarDate }[] = []) => String([...new Set(dated.map(({ date }) => date))].sort());

const isChargedOnce = ({ approved }: LeaveAccount) =>
  [...groupBy(approved, ({ date }) => date).values()].every((sameDate) => totalDays(sameDate) <= 1);

/** HR's adjustments, a change of rules and leaving can all take back credits that were already used. */
function isCovered(account: LeaveAccount, today: CalendarDate) {
  const lines = replayLedger(account, today);
  return (
    (lines.at(-1)?.balance ?? 0) >= 0 ||
    lines.some(({ kind, days }) => days < 0 && ['adjustment', 'rule_change', 'pro_rata'].includes(kind))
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
  const faults = [];
  for (const batch of batchesOf(people, BATCH_ROWS)) {
    const accountOf = await loadAccounts(db, batch, types);
    for (const person of batch)
      for (const type of types) {
        const accounts = person.hireDates.map((date) => accountOf(person, type, date));
        const converted = accounts.flatMap(({ entries }) => entries).filter(({ kind }) => kind === 'conversion');
        faults.push(
          ...faultsOf(person.id, `The ledger of “${type.name}”`, {
            'is charged twice for one date': accounts.every(isChargedOnce),
            'has more days used than granted': accounts.every((account) => isCovered(account, today)),
            'disagrees with final pay about converted days':
              datesOf(converted) === datesOf(conversionsPaid.get(`${person.id} ${type.id}`)),
          }),
        );
      }
  }
  return { count: people.length * types.length, faults };
}
