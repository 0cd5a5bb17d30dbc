import { and, eq, isNotNull, isNull, lt, or } from 'drizzle-orm';
import { insertAll, isAmong } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { employments, type StoredEmployment } from '@/server/db/schema/employments';
import { employmentFactChanges, factChanges } from '@/server/db/schema/fact-changes';
import { isDueLeave, leaveEntries, type LeaveType, leaveTypes } from '@/server/db/schema/leave';
import { payPositions, positionOfEmployment } from '@/server/db/schema/pay-positions';
import { byEmployee } from '@/server/features/employees/terms';
import { employmentOwning } from '@/server/rules/employment';
import { lostAtYearEnds } from '@/server/rules/requests/leave-cash';
import { leaveYearStart } from '@/server/rules/requests/leave-credits';
import { ledgerOn } from '@/server/rules/requests/leave-service';
import { addDays, type CalendarDate, earlierOf, wholeYear, yearOf } from '@/shared/calendar';
import { dateAt, instantAt } from '@/shared/company-time';
import { limitsCarryOver, loadConvertibleTypes, mapLedgers } from './balances';
import { entryOf, type LeaveConversion, ofType } from './conversion';

/** How far one of a person's employments is paid, and from when its facts have changed since. */
interface PayStanding {
  employment: StoredEmployment & { position: { paidThrough: CalendarDate | null } | null };
  employments: StoredEmployment[];
  changedSince: Date[];
}

const peopleOf = (standings: PayStanding[]) => [...new Set(standings.map(({ employment }) => employment.employeeId))];

/** A cutoff pays what a year's end left over, so a ledger needs replaying only after a new year or a late change to an old one. */
function mayHaveFallenDue(standing: PayStanding, { terms, dueInCashAfter }: LeaveType, date: CalendarDate) {
  const { hiredOn, separatedOn, position } = standing.employment;
  const { service } = ledgerOn(standing.employments, hiredOn);
  return terms.some((each) => {
    const yearStart = leaveYearStart(each, service, earlierOf(date, separatedOn ?? date));
    if (!dueInCashAfter || yearStart <= dueInCashAfter || yearStart <= service.hiredOn) return false;
    return yearStart > (position?.paidThrough ?? '') || standing.changedSince.some((at) => dateAt(at) <= yearStart);
  });
}

function loadNotCarried(db: Db, standings: PayStanding[], types: LeaveType[], until: CalendarDate) {
  const limited = types.filter(limitsCarryOver);
  const unsettled = standings.filter((standing) => limited.some((type) => mayHaveFallenDue(standing, type, until)));
  return mapLedgers(db, peopleOf(unsettled), limited, (ledger) =>
    lostAtYearEnds(ledger.account, 'not_carried', until).map(({ date, days }): LeaveConversion => ({
      employeeId: ledger.employeeId,
      employmentId: employmentOwning(ledger.employments, date).id,
      ...ofType(ledger.type),
      date: addDays(date, -1),
      days,
      isDue: true,
    })),
  );
}

/** What HR has converted, for these people or for everyone, and no posted payslip holds yet. */
export async function loadUnpaidConversions(db: Db, ids?: string[]): Promise<LeaveConversion[]> {
  const { id: entryId, employeeId, employmentId, leaveTypeId, date, days } = leaveEntries;
  const { name, kind: leaveKind } = leaveTypes;
  const entries = await db
    .select({ entryId, employeeId, employmentId, leaveTypeId, name, leaveKind, date, days })
    .from(leaveEntries)
    .innerJoin(leaveTypes, eq(leaveTypes.id, leaveTypeId))
    .where(and(isDueLeave, ids && isAmong(employeeId, ids)))
    .orderBy(entryId);
  return entries.map((entry) => ({ ...entry, days: -entry.days, isDue: true }));
}

/** The days due in cash: HR's conversions and, given a date, what the years that had ended by then could not carry over. */
export async function loadLeaveDue(db: Db, standings: PayStanding[], until: CalendarDate | undefined) {
  const [converted, notCarried] = await Promise.all([
    loadUnpaidConversions(db, peopleOf(standings)),
    until ? loadConvertibleTypes(db).then((types) => loadNotCarried(db, standings, types, until)) : [],
  ]);
  return [...converted, ...notCarried];
}

/** Leaves to the database the usual case, in which every leave year starts in January and nearly everyone is paid past it. */
function mayBeUnsettled(types: LeaveType[], today: CalendarDate) {
  if (types.some(({ terms }) => terms.some(({ grant }) => grant === 'anniversary'))) return undefined;
  const { start } = wholeYear(yearOf(today));
  return or(
    isNull(payPositions.paidThrough),
    lt(payPositions.paidThrough, start),
    lt(factChanges.since, instantAt(addDays(start, 1))),
    isNotNull(employmentFactChanges.since),
  );
}

/** What these types could not carry over, and no payslip has paid, for everyone. */
async function loadAllNotCarried(db: Db, types: LeaveType[], today: CalendarDate) {
  const limited = types.filter(limitsCarryOver);
  if (!limited.length) return [];
  const unsettled = mayBeUnsettled(limited, today);
  const rows = await db
    .select({
      employment: employments,
      paidThrough: payPositions.paidThrough,
      since: factChanges.since,
      ownSince: employmentFactChanges.since,
    })
    .from(employments)
    .leftJoin(payPositions, positionOfEmployment)
    .leftJoin(factChanges, eq(factChanges.employeeId, employments.employeeId))
    .leftJoin(employmentFactChanges, eq(employmentFactChanges.employmentId, employments.id))
    // Those that have ended come too, since a later one may carry their leave on.
    .where(unsettled && or(unsettled, isNotNull(employments.separatedOn)))
    .orderBy(employments.employeeId, employments.hiredOn);
  const employed = byEmployee(rows.map(({ employment }) => employment));
  const standings = rows.map(({ employment, paidThrough, since, ownSince }) => ({
    employment: { position: { paidThrough }, ...employment },
    employments: employed.get(employment.employeeId)!,
    changedSince: [since, ownSince].filter((at) => at !== null),
  }));
  return loadNotCarried(db, standings, limited, today);
}

export async function loadAllLeaveDue(db: Db, today: CalendarDate) {
  const notCarried = await loadAllNotCarried(db, await loadConvertibleTypes(db), today);
  return [...(await loadUnpaidConversions(db)), ...notCarried];
}

/** Stores what a type owes, before it stops being convertible and its ledgers would say that those days expired. */
export async function keepDaysDue(db: Db, type: LeaveType, today: CalendarDate) {
  const due = await loadAllNotCarried(db, [type], today);
  await insertAll(
    db,
    leaveEntries,
    due.map((conversion) => ({ ...entryOf(conversion), kind: 'due' as const, note: 'Not carried over' })),
  );
}
