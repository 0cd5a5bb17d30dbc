import type { Db } from '@/server/db/connection';
import type { Cells } from '@/server/db/stored/undo';
import { notePayChanges, type RowChange } from '@/server/services/pay-changes/record';
import type { Subject } from '@/server/services/pay-changes/subjects';
import { columnsOf } from '@/server/services/undo/rows';
import type { TableName } from '@/server/services/undo/tables';
import type { Part } from './parts';

/** An account is noted along with the notice to its holder. */
const SUBJECT_OF: Partial<Record<TableName, Subject>> = {
  employments: 'employment',
  terms: 'term',
  rates: 'rate',
  schedules: 'schedule',
  openingBalances: 'opening_balance',
  leaveEntries: 'leave',
  deductions: 'deduction',
  earnings: 'earning',
  itemEntries: 'item_entry',
  ownAmounts: 'own_amount',
  roster: 'roster',
};

function toRow(table: TableName, cells: Cells) {
  const fields = Object.entries(columnsOf(table)).map(([field, column]) => {
    const cell = cells[field] ?? null;
    return [field, cell === null ? null : column.mapFromDriverValue(cell)];
  });
  const row = Object.fromEntries(fields);
  return (table === 'openingBalances' ? row.balance : row) as RowChange<Subject>['after'];
}

/** Undoing a change is a change too, so the run's review shows the rows that it puts back. */
export function noteUndone(db: Db, parts: Part[]) {
  for (const { table, before, now } of parts.flatMap(({ rows }) => rows)) {
    const subject = SUBJECT_OF[table];
    if (!subject) continue;
    const restored = before && toRow(table, { ...now, ...before });
    notePayChanges(db, subject, [{ before: now && toRow(table, now), after: restored }]);
  }
}
