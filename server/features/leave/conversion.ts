import { insertAll } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { leaveEntries } from '@/server/db/schema/leave';
import { byEmployee } from '@/server/features/employees/terms';
import type { ScheduledEmployee } from '@/server/features/schedules/facts';
import { spareDays } from '@/server/rules/requests/leave-ledger';
import { type CalendarDate, laterOf } from '@/shared/calendar';
import { loadAccounts, loadLeaveTypes } from './balances';

export interface LeaveConversion {
  employeeId: string;
  leaveTypeId: string;
  /** Above zero, to three decimals. */
  days: number;
}

/**
 * The unused days that can be paid in cash on a date, by employee id. For someone whose last day is on or before that
 * date, the last leave year counts pro rata. Days already converted are left out, whenever that was.
 */
export async function loadConvertibleLeave(db: Db, people: ScheduledEmployee[], date: CalendarDate) {
  const types = people.length ? (await loadLeaveTypes(db)).filter(({ convertible }) => convertible) : [];
  if (!types.length) return new Map<string, (LeaveConversion & { name: string })[]>();
  const accountOf = await loadAccounts(db, people, types);
  return byEmployee(
    people.flatMap((person) =>
      types.flatMap((type) => {
        const account = accountOf(person, type);
        const days = spareDays(
          account,
          account.entries.map((entry) => entry.date).reduce(laterOf, date),
          account.approved,
        );
        return days > 0 ? [{ employeeId: person.id, leaveTypeId: type.id, name: type.name, days }] : [];
      }),
    ),
  );
}

/** Takes converted days off their balances. Call it in the transaction that pays them. */
export const recordConversions = (db: Db, conversions: LeaveConversion[], date: CalendarDate, note?: string) =>
  insertAll(
    db,
    leaveEntries,
    conversions.map(({ employeeId, leaveTypeId, days }) => ({
      employeeId,
      leaveTypeId,
      kind: 'conversion' as const,
      date,
      days: -days,
      note,
    })),
  );
