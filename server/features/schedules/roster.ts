import { and, eq, inArray } from 'drizzle-orm';
import { insertAll } from '@/server/db/bulk';
import { rosterEntries } from '@/server/db/schema/roster';
import { byEmployee } from '@/server/features/employees/terms';
import { handle } from '@/server/http/handler';
import { markFactsChanged } from '@/server/services/fact-changes';
import { rosterApi } from '@/shared/api/roster';
import { earlierOf } from '@/shared/calendar';

export const rosterHandlers = [
  handle(rosterApi.set, async ({ db, input }) => {
    for (const [employeeId, given] of byEmployee(input.entries)) {
      const entries = new Map(given.map((entry) => [entry.date, entry]));
      const dates = [...entries.keys()];
      await db
        .delete(rosterEntries)
        .where(and(eq(rosterEntries.employeeId, employeeId), inArray(rosterEntries.date, dates)));
      await insertAll(
        db,
        rosterEntries,
        [...entries.values()].filter(({ shiftId, restDay }) => shiftId || restDay),
      );
      await markFactsChanged(db, [employeeId], dates.reduce(earlierOf));
    }
  }),
];
