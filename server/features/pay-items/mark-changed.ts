import type { Context } from '@/server/services/context';
import { markPayChanged } from '@/server/services/fact-changes';
import { notePayChanges, type RowChange } from '@/server/services/pay-changes/record';

type ItemKind = 'earning' | 'deduction' | 'adjustment';

/** An edit can move an item to another person or date, so both its old and its new place are marked. */
export async function markItemChanged({ db }: Context, kind: ItemKind, change: RowChange<ItemKind>) {
  notePayChanges(db, kind, [change]);
  for (const item of [change.before, change.after])
    if (item) await markPayChanged(db, [item.employeeId], 'startDate' in item ? item.startDate : undefined);
}
