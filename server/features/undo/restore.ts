import type { Db } from '@/server/db/connection';
import type { UndoRecord } from '@/server/db/schema/undo';
import type { Cells } from '@/server/db/stored/undo';
import { refuseBringingBackStaff, refuseDeletingStaff } from '@/server/features/employees/logins';
import { employeeIdsOf } from '@/server/features/pay-items/employee-ids';
import { followUndoneTaps } from '@/server/features/terminals/counted-taps';
import type { Context } from '@/server/services/context';
import { markFactsChanged, markPayChanged } from '@/server/services/fact-changes';
import { notify } from '@/server/services/messages';
import { deleteRows, writeRows } from '@/server/services/undo/rows';
import { TABLES_OF, TRACKED } from '@/server/services/undo/tables';
import type { CalendarDate } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import { dateAt } from '@/shared/company-time';
import { removeEmptyItems } from './allowances';
import { followRestoredRecords } from './employee-records';
import { removeFromDrafts } from './employments';
import { reopenLatePunches } from './late-punches';
import { removeNewPeople } from './new-people';
import { noteUndone } from './note-undone';
import { type ChangedRow, changedRows, type Part } from './parts';
import { followRestoredLeave, followRestoredLoans } from './pay-items';
import { reversePayment } from './payments';
import { removePunches } from './punches';
import { restoreTypedDays } from './typed-days';
import { followUndoneRoster } from './roster';

/** Its version rises, so that a form that was opened before can't save over it. */
function asRestored({ before, now }: ChangedRow): Cells {
  const version = now?.version;
  return { ...now, ...before, ...(typeof version === 'number' && { version: version + 1 }) };
}

async function putRowsBack(db: Db, record: UndoRecord, parts: Part[]) {
  for (const table of TABLES_OF[record.kind]) {
    const rows = changedRows(parts, table);
    const added = rows.filter(({ before }) => !before);
    const changed = rows.filter(({ before, now }) => before && now);
    const removed = rows.filter(({ now }) => !now);
    await deleteRows(
      db,
      table,
      added.map(({ now }) => now!),
    );
    await writeRows(db, table, changed.map(asRestored), { exist: true });
    await writeRows(db, table, removed.map(asRestored), { exist: false });
  }
}

function daysReachedBy({ table, before, now }: ChangedRow) {
  const movedEnd = before?.hiredOn === now?.hiredOn ? 'separatedOn' : 'hiredOn';
  const field = table === 'employments' ? movedEnd : TRACKED[table].dated;
  return field ? [before?.[field], now?.[field]] : [];
}

const earliestOf = (dates: unknown[]): CalendarDate | undefined =>
  dates.filter((date) => typeof date === 'string').sort()[0];

async function markChanged(db: Db, parts: Part[]) {
  const firstDayOf = ({ rows, punches }: Part) =>
    punches ? dateAt(punches.first) : earliestOf(rows.flatMap(daysReachedBy));
  const firstPayOf = ({ rows }: Part) =>
    earliestOf(rows.flatMap(({ before, now }) => [before?.startDate, now?.startDate]));
  const byFirstDay = groupBy(parts, firstDayOf);
  for (const [from, alike] of byFirstDay) if (from) await markFactsChanged(db, employeeIdsOf(alike), from);
  for (const [from, alike] of groupBy(byFirstDay.get(undefined) ?? [], firstPayOf))
    await markPayChanged(db, employeeIdsOf(alike), from);
}

/** Undoes a change for people whose records are locked, and for whom nothing stands in the way. */
export async function restore(context: Context, record: UndoRecord, parts: Part[]) {
  const { db } = context;
  await refuseBringingBackStaff(context, employeeIdsOf(changedRows(parts, 'employments')));
  await refuseDeletingStaff(context, employeeIdsOf(parts.filter(({ isNew }) => isNew)));
  await removeFromDrafts(db, parts);
  await removePunches(db, record.id, parts);
  await followUndoneTaps(db, record.id, parts);
  await markChanged(db, parts);
  await removeNewPeople(db, parts);
  const staying = parts.filter(({ isNew }) => !isNew);
  await followUndoneRoster(context, record, staying);
  await putRowsBack(db, record, staying);
  noteUndone(db, staying);
  await removeEmptyItems(db, parts);
  await followRestoredRecords(context, record, parts);
  await followRestoredLoans(db, parts);
  await followRestoredLeave(context, parts);
  await reopenLatePunches(context, parts);
  await restoreTypedDays(context, parts);
  if (record.kind === 'remote_work')
    await notify(
      context,
      parts.map(({ employeeId }) => ({ employeeId, kind: 'profile', phrase: ['remote_work_changed'] })),
    );
  for (const { payment } of parts) if (payment) await reversePayment(context, payment);
}
