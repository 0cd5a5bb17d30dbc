import { and, eq, inArray } from 'drizzle-orm';
import { insertAll } from '@/server/db/bulk';
import { newId } from '@/server/db/columns';
import type { Db } from '@/server/db/connection';
import { expiredLeave, isUndecidedExpiry, leaveEntries, leaveTypes } from '@/server/db/schema/leave';
import { loadEmployments } from '@/server/features/employees/history';
import { hasLeft } from '@/server/features/employees/lookup';
import { employmentOwning } from '@/server/rules/employment';
import { lostAtYearEnds } from '@/server/rules/requests/leave-cash';
import { ledgerOn } from '@/server/rules/requests/leave-service';
import { notePayAdded } from '@/server/services/pay-changes/record';
import type { EXPIRY_DECISIONS } from '@/shared/api/leave-cash';
import { addDays, type CalendarDate } from '@/shared/calendar';
import { formatDate } from '@/shared/format';
import { limitsCarryOver, loadConvertibleTypes, mapLedgers } from './balances';
import { entryOf, type LeaveConversion } from './conversion';

/** Lists for HR the convertible days that these people's ledgers show as expired. What was decided stays decided. */
export async function listExpiredLeave(db: Db, ids: string[], today: CalendarDate) {
  const types = (await loadConvertibleTypes(db)).filter(limitsCarryOver);
  const expired = await mapLedgers(db, ids, types, ({ employeeId, employments, type, account }) =>
    lostAtYearEnds(account, 'expiry', today).map(({ date, days }) => ({
      employeeId,
      employmentId: employmentOwning(employments, date).id,
      leaveTypeId: type.id,
      date: addDays(date, -1),
      days,
    })),
  );
  await db.delete(expiredLeave).where(and(inArray(expiredLeave.employeeId, ids), isUndecidedExpiry));
  await insertAll(db, expiredLeave, expired, { overwrite: [expiredLeave.employmentId] });
}

export function loadExpiredLeave(db: Db, ids: string[]): Promise<LeaveConversion[]> {
  const { employeeId, employmentId, leaveTypeId, date, days } = expiredLeave;
  const { name, kind: leaveKind } = leaveTypes;
  return db
    .select({ employeeId, employmentId, leaveTypeId, name, leaveKind, date, days })
    .from(expiredLeave)
    .innerJoin(leaveTypes, eq(leaveTypes.id, leaveTypeId))
    .where(and(isUndecidedExpiry, inArray(employeeId, ids)))
    .orderBy(date, name);
}

/** A ledger that has closed has no balance to put days back in. */
async function inOpenLedgers(db: Db, expired: LeaveConversion[], today: CalendarDate) {
  const employed = await loadEmployments(
    db,
    expired.map(({ employeeId }) => employeeId),
  );
  return expired.filter(({ employeeId, date }) => !hasLeft(ledgerOn(employed.get(employeeId)!, date).service, today));
}

/** Gives those that it decided. Paying converts the days on the eve of their expiry, so they no longer expire. */
export async function decideExpiredLeave(
  db: Db,
  expired: LeaveConversion[],
  decision: keyof typeof EXPIRY_DECISIONS,
  today: CalendarDate,
) {
  const letGo = decision === 'let_go';
  const decided = (decision === 'restore' ? await inOpenLedgers(db, expired, today) : expired).map((each) => ({
    ...each,
    letGo,
    entryId: letGo ? undefined : newId(),
  }));
  const entries = decided.map((each) => {
    const entry = { ...entryOf(each), id: each.entryId };
    if (decision === 'pay') return { ...entry, kind: 'due' as const, note: 'Not carried over' };
    const note = `Restored from ${formatDate(each.date)}`;
    return { ...entry, kind: 'adjustment' as const, date: today, days: each.days, note };
  });
  if (!letGo) await insertAll(db, leaveEntries, entries);
  if (decision === 'pay') notePayAdded(db, 'leave_cash', decided);
  if (decision === 'restore') notePayAdded(db, 'leave', entries);
  await insertAll(db, expiredLeave, decided, { overwrite: [expiredLeave.letGo, expiredLeave.entryId] });
  return decided;
}
