import { isDeepStrictEqual } from 'node:util';
import { matching } from '@/server/db/paging';
import { employeeSchedules } from '@/server/db/schema/employees';
import { rosterEntries } from '@/server/db/schema/roster';
import { shifts } from '@/server/db/schema/shifts';
import { recordHandlers } from '@/server/http/record-handlers';
import { today } from '@/server/services/context';
import { markFactsChanged } from '@/server/services/fact-changes';
import { shiftApi, shiftTerms } from '@/shared/api/shifts';
import { type CalendarDate, earlierOf } from '@/shared/calendar';

/** A new shift's terms hold for every earlier day too. */
export const ALWAYS = '1900-01-01';

const plannedFrom = ({ terms }: typeof shifts.$inferSelect, date: CalendarDate) =>
  terms.findLast(({ from }) => from > date)?.from ?? null;

export const shiftHandlers = recordHandlers(shiftApi, {
  table: shifts,
  noun: 'shift',
  nameOf: (shift) => shift.name,
  where: ({ search }) => [matching(search, [shifts.name])],
  usualOrder: [shifts.name],
  sortable: { name: shifts.name },
  unique: { shifts_name: ['name', 'Another shift has this name.'] },
  usedBy: [
    [employeeSchedules.shiftId, 'employee schedule'],
    [rosterEntries.shiftId, 'rostered day'],
  ],
  async toColumns(context, fields, before) {
    const terms = shiftTerms.parse(fields);
    if (!before) return { terms: [{ ...terms, from: ALWAYS }] };
    if (isDeepStrictEqual(terms, shiftTerms.parse(before.terms.at(-1))) && !fields.effectiveFrom) return {};
    // The form shows planned terms if there are any, so those are what it changes.
    const planned = plannedFrom(before, today(context));
    const from = fields.effectiveFrom ?? planned ?? today(context);
    const firstChanged = earlierOf(from, planned ?? from);
    await markFactsChanged(context.db, 'everyone', firstChanged);
    return { terms: [...before.terms.filter((earlier) => earlier.from < firstChanged), { ...terms, from }] };
  },
  present: (context, rows) =>
    rows.map((shift) => {
      const latest = shift.terms.at(-1)!;
      return {
        ...shift,
        ...latest,
        crossesMidnight: latest.end < latest.start,
        plannedFrom: plannedFrom(shift, today(context)),
      };
    }),
});
