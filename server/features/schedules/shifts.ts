import { matching } from '@/server/db/paging';
import { employeeSchedules } from '@/server/db/schema/employees';
import { rosterEntries } from '@/server/db/schema/roster';
import { requestedDays } from '@/server/db/schema/schedule-requests';
import { shifts } from '@/server/db/schema/shifts';
import { recordHandlers } from '@/server/http/record-handlers';
import { reviseTerms, termsAsShown } from '@/server/rules/dated-terms';
import { today } from '@/server/services/context';
import { markFactsChanged } from '@/server/services/fact-changes';
import { shiftApi, shiftHours, type ShiftTerms, shiftTerms } from '@/shared/api/shifts';

/** A new shift's terms hold for every earlier day too. */
export const ALWAYS = '1900-01-01';

const HOURS: (keyof ShiftTerms)[] = [...shiftHours.keyof().options, 'compressedWeek'];

export const shiftHandlers = recordHandlers(shiftApi, {
  table: shifts,
  noun: 'shift',
  nameOf: (shift) => shift.name,
  where: ({ search }) => [matching(search, [shifts.name])],
  usualOrder: [shifts.name],
  sortable: { name: shifts.name },
  unique: { shifts_name: ['name', 'Another shift has this name.'] },
  usedBy: [
    [requestedDays.fromShiftId, 'day that a request gives up', 'days that requests give up'],
    [requestedDays.toShiftId, 'day that a request asks for', 'days that requests ask for'],
    [employeeSchedules.shiftId, 'employee schedule'],
    [rosterEntries.shiftId, 'rostered day'],
  ],
  async toColumns(context, fields, before) {
    const terms = shiftTerms.parse(fields);
    if (!before) return { terms: [{ ...terms, from: ALWAYS }] };
    const revised = reviseTerms(before.terms, terms, { ...fields, today: today(context), together: HOURS });
    if (!revised) return {};
    await markFactsChanged(context.db, 'everyone', revised.changedFrom);
    return { terms: revised.history };
  },
  present: (context, rows) =>
    rows.map((shift) => {
      const terms = termsAsShown(shift.terms, today(context));
      return {
        ...shift,
        ...terms,
        crossesMidnight: terms.end <= terms.start,
        plannedFrom: terms.planned[0]?.from ?? null,
      };
    }),
});
