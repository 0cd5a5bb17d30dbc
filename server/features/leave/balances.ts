import { and, eq, inArray, lt } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { employees } from '@/server/db/schema/employees';
import { leaveEntries, type LeaveType, leaveTypes } from '@/server/db/schema/leave';
import { payPeriods } from '@/server/db/schema/pay-groups';
import { payslips } from '@/server/db/schema/payslips';
import { isLive, requests } from '@/server/db/schema/requests';
import { byEmployee } from '@/server/features/employees/terms';
import type { ScheduledEmployee } from '@/server/features/schedules/facts';
import { qualifiesOn } from '@/server/rules/requests/leave-credits';
import { creditsOn, type LeaveAccount, termsOn } from '@/server/rules/requests/leave-ledger';
import { hasCredits, type LeaveBalance } from '@/shared/api/leave';
import type { CalendarDate } from '@/shared/calendar';
import { byId, idsOf } from '@/shared/collections';
import { withCoveredDays } from './covered-days';

export const loadLeaveTypes = (db: Db) =>
  db.select().from(leaveTypes).where(eq(leaveTypes.archived, false)).orderBy(leaveTypes.name);

const loadRehired = (db: Db, ids: string[]) =>
  db
    .select({ id: employees.id })
    .from(employees)
    .innerJoin(payslips, and(eq(payslips.employeeId, employees.id), lt(payslips.periodEnd, employees.hiredOn)))
    .innerJoin(payPeriods, eq(payPeriods.id, payslips.payPeriodId))
    .where(and(inArray(employees.id, ids), eq(payslips.kind, 'final'), eq(payPeriods.status, 'posted')))
    .then(byId);

/** Reads the facts behind many people's balances at once, and gives a way to pick out one person's account of one type. */
export async function loadAccounts(db: Db, people: ScheduledEmployee[], types: LeaveType[]) {
  const ids = idsOf(people);
  const typeIds = idsOf(types.filter(({ terms }) => terms.some(({ grant }) => hasCredits(grant))));
  const { employeeId, leaveTypeId, dateFrom, dateTo, half, status } = requests;
  const [rehired, entries, leaves] = await Promise.all([
    loadRehired(db, ids),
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
  return (person: ScheduledEmployee, type: LeaveType): LeaveAccount => {
    const ofType = (row: { leaveTypeId: string | null }) => row.leaveTypeId === type.id;
    const own = (leaves.get(person.id) ?? []).filter(ofType);
    return {
      service: person,
      rehired: rehired.has(person.id),
      terms: type.terms,
      entries: (entries.get(person.id) ?? []).filter(ofType),
      approved: own.flatMap((leave) => (leave.status === 'approved' ? leave.covered : [])),
      pending: own.flatMap((leave) => (leave.status === 'approved' ? [] : leave.covered)),
    };
  };
}

export const loadAccount = async (db: Db, person: ScheduledEmployee, type: LeaveType) =>
  (await loadAccounts(db, [person], [type]))(person, type);

/** Each person's standing in every current leave type on a date, by employee id. */
export async function loadLeaveBalances(db: Db, people: ScheduledEmployee[], date: CalendarDate) {
  const types = await loadLeaveTypes(db);
  const accountOf = await loadAccounts(db, people, types);
  const balanceOf = (person: ScheduledEmployee, type: LeaveType): LeaveBalance => {
    const { id: leaveTypeId, name, paid, calendarDays, convertible } = type;
    const terms = termsOn(type, date);
    return {
      leaveTypeId,
      name,
      paid,
      calendarDays,
      convertible,
      grant: terms.grant,
      days: terms.days,
      qualifiesOn: qualifiesOn(terms, person),
      credits: creditsOn(accountOf(person, type), date),
    };
  };
  return new Map(people.map((person) => [person.id, types.map((type) => balanceOf(person, type))]));
}
