import type { Context } from '@/server/services/context';
import { markPayChanged } from '@/server/services/fact-changes';
import type { CalendarDate } from '@/shared/calendar';

interface Item {
  employeeId: string;
  startDate?: CalendarDate;
}

/** An edit can move an item to another person or date, so both its old and its new place are marked. */
export async function markItemChanged({ db }: Context, { before, after }: { before?: Item; after?: Item }) {
  for (const item of [before, after]) if (item) await markPayChanged(db, [item.employeeId], item.startDate);
}
