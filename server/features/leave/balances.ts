import { and, eq, inArray } from 'drizzle-orm';
import { BATCH_ROWS, isAmong } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import type { StoredEmployment } from '@/server/db/schema/employments';
import { leaveEntries, type LeaveType, leaveTypes } from '@/server/db/schema/leave';
import { isLive, requests } from '@/server/db/schema/requests';
import { loadDatedTerms, loadEmployments } from '@/server/features/employees/history';
import { byEmployee } from '@/server/features/employees/terms';
import type { ScheduledEmployee } from '@/server/features/schedules/facts';
import { daysDueInCash } from '@/server/rules/requests/leave-cash';
import { qualifiesOn } from '@/server/rules/requests/leave-credits';
import { isHeldOn, ownTermsOf } from '@/server/rules/requests/leave-holders';
import { creditsOn, type LeaveAccount, termsOn } from '@/server/rules/requests/leave-ledger';
import { ledgerOn } from '@/server/rules/requests/leave-service';
import { mapInTurns, workingAhead } from '@/server/services/turns';
import { hasCredits, isLimited, type LeaveBalance } from '@/shared/api/leave';
import { type CalendarDate, isWithin, laterOf } from '@/shared/calendar';
import { batchesOf, idsOf } from '@/shared/collections';
import { withCoveredDays } from './covered-days';

export const loadLeaveTypes = (db: Db) =>
  db.select().from(leaveTypes).where(eq(leaveTypes.archived, false)).orderBy(leaveTypes.name);

export const loadConvertibleTypes = async (db: Db, only?: string) =>
  (await loadLeaveTypes(db)).filter(({ id, convertible }) => convertible && id === (only ?? id));

export const limitsCarryOver = ({ terms }: LeaveType) => terms.some(({ carryOverDays }) => carryOverDays !== null);

/**
 * Reads the facts behind many people's balances at once. Gives a way to pick out one person's account of one type, in their
 * employment on a date.
 */
export async function loadAccounts(
  db: Db,
  people: ScheduledEmployee[],
  types: LeaveType[],
  alreadyRead?: Map<string, StoredEmployment[]>,
) {
  const ids = idsOf(people);
  const typeIds = idsOf(types.filter(({ terms }) => terms.some(({ grant }) => hasCredits(grant))));
  const { employeeId, leaveTypeId, dateFrom, dateTo, half, status } = requests;
  const [employed, placements, entries, leaves] = await Promise.all([
    alreadyRead ?? loadEmployments(db, ids),
    types.some(({ terms }) => terms.some(isLimited))
      ? loadDatedTerms(db, ids, ['payGroupId', 'department'])
      : undefined,
    db
      .select()
      .from(leaveEntries)
      .where(and(isAmong(leaveEntries.employeeId, ids), inArray(leaveEntries.leaveTypeId, typeIds)))
      .orderBy(leaveEntries.id)
      .then(byEmployee),
    db
      .select({ employeeId, leaveTypeId, dateFrom, dateTo, half, status })
      .from(requests)
      .where(and(isAmong(employeeId, ids), inArray(leaveTypeId, typeIds), isLive))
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
      terms: type.terms.map((terms) => ownTermsOf(terms, person.id, placements?.get(person.id) ?? [])),
      dueInCashAfter: type.dueInCashAfter,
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

interface Ledger {
  employeeId: string;
  /** All of the person's, those of other ledgers too. */
  employments: StoredEmployment[];
  type: LeaveType;
  account: LeaveAccount;
}

/** Goes through every ledger that these people have had of these types, however many they are, and joins the results. */
export async function mapLedgers<Item>(db: Db, ids: string[], types: LeaveType[], work: (ledger: Ledger) => Item[]) {
  async function mapBatch(batch: string[]) {
    const people = batch.map((id) => ({ id }));
    const employed = await loadEmployments(db, batch);
    const accountOf = await loadAccounts(db, people, types, employed);
    const found = await mapInTurns(employed, ([employeeId, employments]) =>
      employments
        .filter(({ carriesLeave }) => !carriesLeave)
        .flatMap(({ hiredOn }) =>
          types.flatMap((type) =>
            work({ employeeId, employments, type, account: accountOf({ id: employeeId }, type, hiredOn) }),
          ),
        ),
    );
    return found.flat();
  }
  const tasks = batchesOf(types.length ? ids : [], BATCH_ROWS).map((batch) => () => mapBatch(batch));
  const results: Item[][] = [];
  // One batch is read while another is replayed.
  for await (const found of workingAhead(tasks, 2)) results.push(found);
  return results.flat();
}

/** Each person's standing on a date, by employee id, in every current leave type that is theirs or in which they have days left. */
export async function loadLeaveBalances(db: Db, people: ScheduledEmployee[], date: CalendarDate) {
  const types = await loadLeaveTypes(db);
  const accountOf = await loadAccounts(db, people, types);
  const balanceOf = (person: ScheduledEmployee, type: LeaveType): LeaveBalance | [] => {
    const { id: leaveTypeId, name, paid, calendarDays, convertible } = type;
    const account = accountOf(person, type, date);
    const terms = termsOn(account, date);
    const credits = creditsOn(account, date);
    const dueInCash = convertible || account.entries.length ? daysDueInCash(account, date) : 0;
    const hasDaysLeft = dueInCash > 0 || (credits !== null && credits.balance > 0);
    if (!hasDaysLeft && !isHeldOn(terms, laterOf(date, account.service.hiredOn))) return [];
    return {
      leaveTypeId,
      name,
      paid,
      calendarDays,
      convertible,
      grant: terms.grant,
      days: terms.days,
      qualifiesOn: qualifiesOn(terms, account.service),
      credits,
      dueInCash,
    };
  };
  return new Map(people.map((person) => [person.id, types.flatMap((type) => balanceOf(person, type))]));
}
