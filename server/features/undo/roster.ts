import type { UndoRecord } from '@/server/db/schema/undo';
import type { Cells } from '@/server/db/stored/undo';
import { returnToDraft } from '@/server/features/roster-board/publish';
import { tellOfRosterChanges } from '@/server/features/schedules/roster-notices';
import type { Context } from '@/server/services/context';
import { assignmentOf } from '@/shared/roster/assignments';
import { changedRows, type Part } from './parts';

const assignmentIn = (cells: Cells | undefined) => assignmentOf(cells && { ...cells, restDay: Boolean(cells.restDay) });

/** Call it before the rows are put back. Workers were told of the change, so they are told of its undoing. */
export async function followUndoneRoster(context: Context, { kind }: UndoRecord, parts: Part[]) {
  const made = changedRows(parts, 'roster').map(({ employeeId, key, before, now }) => ({
    employeeId,
    date: key,
    before: assignmentIn(before),
    after: assignmentIn(now),
  }));
  if (!made.length) return;
  if (kind === 'roster_publish') await returnToDraft(context, made);
  await tellOfRosterChanges(
    context,
    made.map((day) => ({ ...day, before: day.after, after: day.before })),
  );
}
