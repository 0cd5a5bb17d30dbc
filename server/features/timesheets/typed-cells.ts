import { isDeepStrictEqual } from 'node:util';
import { and, between, eq, isNotNull, or } from 'drizzle-orm';
import { BATCH_ROWS, insertAll, isAmong } from '@/server/db/bulk';
import { newId } from '@/server/db/columns';
import type { Db } from '@/server/db/connection';
import { dayReviews } from '@/server/db/schema/day-reviews';
import { punches, type StoredPunch } from '@/server/db/schema/punches';
import { isLive, requestEvents, requests, type StoredRequest } from '@/server/db/schema/requests';
import { byEmployee } from '@/server/features/employees/terms';
import { storePunches, withdrawPunches } from '@/server/features/punches/intake';
import { loadAttendanceFacts, punchedWithin } from '@/server/features/time-records/attendance';
import { withNeighbours } from '@/server/rules/attendance/attendance';
import { cellOn, overtimeRequestOf, type PersonSheet, type TypedCell } from '@/server/rules/timesheet/sheet';
import { inTypedOrder, isSameClocking } from '@/server/rules/timesheet/typed-times';
import type { Context } from '@/server/services/context';
import { markEachFromFirst } from '@/server/services/fact-changes';
import { notePayAdded, notePayRemoved } from '@/server/services/pay-changes/record';
import { reachedAmong } from '@/server/services/reach';
import type { Span } from '@/shared/attendance/spans';
import { type DateRange, datesIn } from '@/shared/calendar';
import { batchesOf, idsOf } from '@/shared/collections';
import { instantOfMinute, midnightOf, minuteOf } from '@/shared/company-time';

// A cell has no row of its own. It is the punches, the review of an absence and the overtime that typing it stored.

const REASON = 'From the timesheet';

interface StoredSheet extends PersonSheet {
  employeeId: string;
  typedPunches: StoredPunch[];
  approvals: StoredRequest[];
}

interface CellChange {
  sheet: StoredSheet;
  cell: TypedCell;
}

const clockingOf = ({ type, at }: StoredPunch) => ({ type, at: minuteOf(at) });

function spanOf({ days }: StoredRequest): Span {
  const { date, from, to } = days![0]!;
  return [midnightOf(date) + from!, midnightOf(date) + to!];
}

/** Gives the test of whose overtime the caller may approve. */
export async function approverAmong(context: Context, ids: string[]) {
  const isReached = await reachedAmong(context, ids, 'leave');
  return (employeeId: string) => employeeId !== context.caller.id && isReached(employeeId);
}

/** Each person's timesheet for some dates and their neighbours, by their id. */
export async function loadSheets(db: Db, ids: string[], dates: DateRange) {
  const range = withNeighbours(dates);
  const reach = withNeighbours(range);
  const [allFacts, typed, filed] = await Promise.all([
    loadAttendanceFacts(
      db,
      ids.map((id) => ({ id })),
      range,
    ),
    db
      .select()
      .from(punches, { forceIndex: 'punches_by_employee' })
      .where(
        and(
          isAmong(punches.employeeId, ids),
          punchedWithin(reach),
          eq(punches.status, 'accepted'),
          isNotNull(punches.sheetDate),
        ),
      )
      .then(byEmployee),
    db
      .select()
      .from(requests, { forceIndex: 'requests_by_employee' })
      .where(
        and(
          isAmong(requests.employeeId, ids),
          between(requests.dateTo, reach.start, reach.end),
          eq(requests.type, 'ot'),
          isLive,
        ),
      )
      .then(byEmployee),
  ]);
  const sheets = allFacts.map((facts): StoredSheet => {
    const employeeId = facts.employee.id;
    const typedPunches = typed.get(employeeId) ?? [];
    const overtime = filed.get(employeeId) ?? [];
    const approvals = overtime.filter(({ fromTimesheet }) => fromTimesheet);
    const typedIds = new Set(idsOf([...typedPunches, ...approvals]));
    const isFromElsewhere = ({ id }: { id: string }) => !typedIds.has(id);
    return {
      employeeId,
      range,
      typedPunches,
      approvals,
      facts: {
        ...facts,
        punches: facts.punches.filter(isFromElsewhere),
        requests: facts.requests.filter(isFromElsewhere),
      },
      awaitingApproval: overtime.filter(({ status }) => status !== 'approved').map(({ dateFrom }) => dateFrom),
      cells: datesIn(reach).map((date) => {
        const absence = facts.reviews.find((review) => review.date === date && review.exception === 'absent');
        return {
          date,
          clockings: inTypedOrder(typedPunches.filter(({ sheetDate }) => sheetDate === date).map(clockingOf)),
          absence: absence ? { note: absence.note ?? null } : null,
          overtime: approvals
            .filter(({ dateFrom }) => dateFrom === date)
            .map(spanOf)
            .sort((a, b) => a[0] - b[0]),
        };
      }),
    };
  });
  return new Map(sheets.map((sheet) => [sheet.employeeId, sheet]));
}

async function savePunches({ db, clock }: Context, changes: CellChange[]) {
  const replaced = changes.flatMap(({ sheet, cell }) =>
    sheet.typedPunches.filter(
      (punch) =>
        punch.sheetDate === cell.date && !cell.clockings.some((each) => isSameClocking(each, clockingOf(punch))),
    ),
  );
  const made = changes.flatMap(({ sheet, cell }) =>
    cell.clockings
      .filter((each) => !cellOn(sheet, cell.date).clockings.some((stored) => isSameClocking(each, stored)))
      .map(({ type, at }) => ({ type, at: instantOfMinute(at), employeeId: sheet.employeeId, sheetDate: cell.date })),
  );
  const entered = { receivedAt: clock.now(), status: 'accepted', source: 'hr', note: REASON } as const;
  await withdrawPunches(db, replaced);
  await storePunches(
    db,
    made.map((punch) => ({ ...punch, ...entered })),
  );
}

async function saveAbsences(db: Db, changes: CellChange[]) {
  const reviewOf = ({ employeeId }: StoredSheet, { date, absence }: TypedCell, other: TypedCell) =>
    absence && !other.absence
      ? [{ employeeId, date, exception: 'absent', decision: 'reviewed', ...absence } as const]
      : [];
  const removed = changes.flatMap(({ sheet, cell }) => reviewOf(sheet, cellOn(sheet, cell.date), cell));
  const added = changes.flatMap(({ sheet, cell }) => reviewOf(sheet, cell, cellOn(sheet, cell.date)));
  for (const batch of batchesOf(removed, BATCH_ROWS)) {
    const days = batch.map(({ employeeId, date }) =>
      and(eq(dayReviews.employeeId, employeeId), eq(dayReviews.date, date)),
    );
    await db.delete(dayReviews).where(and(eq(dayReviews.exception, 'absent'), or(...days)));
  }
  await insertAll(db, dayReviews, added);
  notePayRemoved(db, 'day_review', removed);
  notePayAdded(db, 'day_review', added);
}

/** As ordinary requests, but with no message for each, since a cutoff can hold hundreds. */
async function saveOvertime({ db, clock, caller }: Context, changes: CellChange[]) {
  const at = clock.now();
  const actorId = caller.id!;
  const has = ({ overtime }: TypedCell, span: Span) => overtime.some((each) => isDeepStrictEqual(each, span));
  const cancelled = changes.flatMap(({ sheet, cell }) =>
    sheet.approvals.filter((request) => request.dateFrom === cell.date && !has(cell, spanOf(request))),
  );
  const decided = { status: 'approved', t1ApproverId: actorId, reason: REASON, filedAt: at, updatedAt: at } as const;
  const approved = changes.flatMap(({ sheet, cell }) =>
    cell.overtime
      .filter((span) => !has(cellOn(sheet, cell.date), span))
      .map((span) => ({
        ...overtimeRequestOf(cell.date, span),
        ...decided,
        id: newId(),
        employeeId: sheet.employeeId,
        fromTimesheet: true,
      })),
  );
  if (cancelled.length)
    await db
      .update(requests)
      .set({ status: 'cancelled', updatedAt: at })
      .where(isAmong(requests.id, idsOf(cancelled)));
  await insertAll(db, requests, approved);
  const eventsOf = (kind: 'filed' | 'approved' | 'cancelled', list: { id: string }[], remark?: string) =>
    list.map(({ id: requestId }) => ({ requestId, kind, actorId, at, remark }));
  await insertAll(db, requestEvents, [
    ...eventsOf('cancelled', cancelled, 'The day was changed in the timesheet.'),
    ...eventsOf('filed', approved),
    ...eventsOf('approved', approved),
  ]);
}

/** Puts cells in place of the stored ones. Their people were locked before their sheets were loaded. */
export async function saveCells(context: Context, changes: CellChange[]) {
  await saveAbsences(context.db, changes);
  await saveOvertime(context, changes);
  await savePunches(context, changes);
  await markEachFromFirst(
    context.db,
    changes.map(({ sheet, cell }) => ({ employeeId: sheet.employeeId, date: cell.date })),
  );
}
