import { and, eq, inArray } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { leaveEntries, type LeaveType, leaveTypes } from '@/server/db/schema/leave';
import { isLive, requests } from '@/server/db/schema/requests';
import { loadEmployments } from '@/server/features/employees/history';
import { byEmployee } from '@/server/features/employees/terms';
import type { ScheduledEmployee } from '@/server/features/schedules/facts';
import { qualifiesOn } from '@/server/rules/requests/leave-credits';
import { creditsOn, type LeaveAccount, termsOn } from '@/server/rules/requests/leave-ledger';
import { ledgerOn } from '@/server/rules/requests/leave-service';
import { hasCredits, type LeaveBalance } from '@/shared/api/leave';
import { type CalendarDate, isWithin } from '@/shared/calendar';
import { idsOf } from '@/shared/collections';
import { withCoveredDays } from './covered-days';

export const loadLeaveTypes = (db: Db) =>
  db.select().from(leaveTypes).where(eq(leaveTypes.archived, false)).orderBy(leaveTypes.name);

/**
 * Reads the facts behind many people's balances at once. Gives a way to pick out one person's account of one type, in their
 * employment on a date.
 */
export async function loadAccounts(db: Db, people: ScheduledEmployee[], types: LeaveType[]) {
  const ids = idsOf(people);
  const typeIds = idsOf(types.filter(({ terms }) => terms.some(({ grant }) => hasCredits(grant))));
  const { employeeId, leaveTypeId, dateFrom, dateTo, half, status } = requests;
  const [employed, entries, leaves] = await Promise.all([
    loadEmployments(db, ids),
    db
      .select()
      .from(leaveEntries)
      .where(and(inArray(leaveEntries.employeeId, ids), inArray(leaveEntries.leaveTypeId, typeIds)))
      .orderBy(leaveEntries.id)
      .then(byEmployee),
    db
      .select({ employeeId, leaveTypeId, dateFrom, dateTo, half, status })
      .from(requests)
      .where(and(inArray(employeeId, ids), inArray(leaveTypeId, typeIds), isLive))
      .then((live) => withCoveredDays(db, people, live))
      .then(byEmployee),
  ]);
  return (person: ScheduledEmployee, type: LeaveType, date: CalendarDate): LeaveAccount => {
    const { service, employmentIds, dates } = ledgerOn(employed.get(person.id)!, date);
    const ofType = (row: { leaveTypeId: string | null }) => row.leaveTypeId === type.id;
    const own = (leaves.get(person.id) ?? [])
      .filter(ofType)
      .map(({ status, covered }) => ({ status, covered: covered.filter((day) => isWithin(day.date, dates)) }));
    return {
      service,
      terms: type.terms,
      entries: (entries.get(person.id) ?? []).filter(
        (entry) => ofType(entry) && employmentIds.includes(entry.employmentId),
      ),
      approved: own.flatMap((leave) => (leave.status === 'approved' ? leave.covered : [])),
      pending: own.flatMap((leave) => (leave.status === 'approved' ? [] : leave.covered)),
    };
  };
}

export const loadAccount = async (db: Db, person: ScheduledEmployee, type: LeaveType, date: CalendarDate) =>
  (await loadAccounts(db, [person], [type]))(person, type, date);

/** Each person's standing in every current leave type on a date, by employee id. */
export async function loadLeaveBalances(db: Db, people: ScheduledEmployee[], date: CalendarDate) {
  const types = await loadLeaveTypes(db);
  const accountOf = await loadAccounts(db, people, types);
  const balanceOf = (person: ScheduledEmployee, type: LeaveType): LeaveBalance => {
    const { id: leaveTypeId, name, paid, calendarDays, convertible } = type;
    const terms = termsOn(type, date);
    const account = accountOf(person, type, date);
    return {
      leaveTypeId,
      name,
      paid,
      calendarDays,
      convertible,
      grant: terms.grant,
      days: terms.days,
      qualifiesOn: qualifiesOn(terms, account.service),
      credits: creditsOn(account, date),
    };
  };
  return new Map(people.map((person) => [person.id, types.map((type) => balanceOf(person, type))]));
}
