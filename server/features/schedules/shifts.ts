import { isDeepStrictEqual } from 'node:util';
import { matching } from '@/server/db/paging';
import { employeeSchedules } from '@/server/db/schema/employees';
import { rosterEntries } from '@/server/db/schema/roster';
import { shifts } from '@/server/db/schema/shifts';
import { recordHandlers } from '@/server/http/record-handlers';
import { today } from '@/server/services/context';
import { markFactsChanged } from '@/server/services/fact-changes';
import { shiftApi, shiftTerms } from '@/shared/api/shifts';

/** A new shift's terms hold for every earlier day too. */
export const ALWAYS = '1900-01-01';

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
    const from = fields.effectiveFrom ?? today(context);
    await markFactsChanged(context.db, 'everyone', from);
    return { terms: [...before.terms.filter((earlier) => earlier.from < from), { ...terms, from }] };
  },
  present: (_context, rows) =>
    rows.map((shift) => {
      const latest = shift.terms.at(-1)!;
      return { ...shift, ...latest, crossesMidnight: latest.end < latest.start };
    }),
});
