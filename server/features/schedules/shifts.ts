import { matching } from '@/server/db/paging';
import { employeeSchedules } from '@/server/db/schema/employees';
import { rosterEntries } from '@/server/db/schema/roster';
import { shifts } from '@/server/db/schema/shifts';
import { recordHandlers } from '@/server/http/record-handlers';
import { reviseTerms } from '@/server/rules/dated-terms';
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
    const revised = reviseTerms(before.terms, terms, { effectiveFrom: fields.effectiveFrom, today: today(context) });
    if (!revised) return {};
    await markFactsChanged(context.db, 'everyone', revised.changedFrom);
    return { terms: revised.history };
  },
  present: (context, rows) =>
    rows.map((shift) => {
      const latest = shift.terms.at(-1)!;
      return {
        ...shift,
        ...latest,
        crossesMidnight: latest.end <= latest.start,
        plannedFrom: latest.from > today(context) ? latest.from : null,
      };
    }),
});
