import { insertAll } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { leaveEntries } from '@/server/db/schema/leave';
import type { Employment } from '@/server/rules/employment';
import { spareDays } from '@/server/rules/requests/leave-ledger';
import { type CalendarDate, laterOf } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import { loadAccounts, loadLeaveTypes } from './balances';

export interface LeaveConversion {
  employeeId: string;
  employmentId: string;
  leaveTypeId: string;
  /** Above zero, to three decimals. */
  days: number;
}

/**
 * The unused days that can be paid in cash on a date, by employment id. Where the last day is on or before that date, the
 * last leave year counts pro rata. Days already converted are left out, whenever that was, and so are those that a transfer
 * carries on.
 */
export async function loadConvertibleLeave(
  db: Db,
  employments: (Employment & { id: string; employeeId: string })[],
  date: CalendarDate,
) {
  const types = employments.length ? (await loadLeaveTypes(db)).filter(({ convertible }) => convertible) : [];
  if (!types.length) return new Map<string, (LeaveConversion & { name: string })[]>();
  const accountOf = await loadAccounts(
    db,
    employments.map(({ employeeId }) => ({ id: employeeId })),
    types,
  );
  const conversions = employments.flatMap(({ id: employmentId, employeeId, hiredOn, separatedOn }) =>
    types.flatMap((type) => {
      const account = accountOf({ id: employeeId }, type, hiredOn);
      if (separatedOn && separatedOn <= date && separatedOn !== account.service.separatedOn) return [];
      const days = spareDays(
        account,
        account.entries.map((entry) => entry.date).reduce(laterOf, date),
        account.approved,
      );
      return days > 0 ? [{ employeeId, employmentId, leaveTypeId: type.id, name: type.name, days }] : [];
    }),
  );
  return groupBy(conversions, ({ employmentId }) => employmentId);
}

/** Takes converted days off their balances. Call it in the transaction that pays them. */
export const recordConversions = (db: Db, conversions: LeaveConversion[], date: CalendarDate, note?: string) =>
  insertAll(
    db,
    leaveEntries,
    conversions.map(({ employeeId, employmentId, leaveTypeId, days }) => ({
      employeeId,
      employmentId,
      leaveTypeId,
      kind: 'conversion' as const,
      date,
      days: -days,
      note,
    })),
  );
