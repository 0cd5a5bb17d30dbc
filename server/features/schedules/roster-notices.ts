import type { Db } from '@/server/db/connection';
import { byEmployee } from '@/server/features/employees/terms';
import { loadOfficeNames } from '@/server/features/offices/lookup';
import { planDay } from '@/server/rules/attendance/plan';
import type { DayPlan } from '@/server/rules/attendance/types';
import { dutyOf, hasShift, namedShiftOf, withAssignments } from '@/server/rules/roster/duties';
import { type Context, today } from '@/server/services/context';
import { notify } from '@/server/services/messages';
import { takingTurns } from '@/server/services/turns';
import type { Duty, DutyChange } from '@/shared/api/roster-board';
import { rangeHolding } from '@/shared/calendar';
import { type Assignment, isSameAssignment, type PersonsDay } from '@/shared/roster/assignments';
import { loadScheduleFacts, loadShifts } from './facts';

const MOST_DAYS_QUOTED = 7;

export interface ChangedDay extends PersonsDay {
  before: Assignment;
  after: Assignment;
}

type OfficeNamer = (office: { id: string; name: string }) => string;

/** By person, those of these days on which something else is asked of them. The days may be stored either way, or neither. */
export async function quoteChanges(db: Db, days: ChangedDay[], nameOffice: OfficeNamer = ({ name }) => name) {
  const quoted = new Map<string, DutyChange[]>();
  if (!days.length) return quoted;
  const people = [...byEmployee(days)].map(([id, own]) => ({ id, own }));
  const [scheduled, shifts, officeNames] = await Promise.all([
    loadScheduleFacts(db, people, rangeHolding(days.map(({ date }) => date)), { withRequests: false }),
    loadShifts(db),
    loadOfficeNames(db),
  ]);

  /** The home office is named only beside another. */
  function quote(plan: DayPlan, other: DayPlan): Duty {
    const id = dutyOf(plan).officeId ?? (dutyOf(other).officeId && hasShift(plan) ? plan.homeOfficeId : null);
    return {
      shift: namedShiftOf(plan),
      restDay: plan.restDay,
      officeName: id && nameOffice({ id, name: officeNames.get(id)! }),
    };
  }

  for await (const facts of takingTurns(scheduled)) {
    const own = facts.employee.own.toSorted((a, b) => a.date.localeCompare(b.date));
    const factsWith = (side: 'before' | 'after') =>
      withAssignments(
        facts,
        own.map((day) => ({ ...day[side], date: day.date })),
        shifts,
      );
    const factsBefore = factsWith('before');
    const factsAfter = factsWith('after');
    const changes = own.flatMap(({ date }) => {
      const before = planDay(factsBefore, date);
      const after = planDay(factsAfter, date);
      if (!before || !after?.employed || isSameAssignment(dutyOf(before), dutyOf(after))) return [];
      return { date, before: quote(before, after), after: quote(after, before) };
    });
    if (changes.length) quoted.set(facts.employee.id, changes);
  }
  return quoted;
}

/** Sends each person one message, and gives how many were told. Of many days it quotes the next few. */
export async function tellOfRosterChanges(context: Context, days: ChangedDay[]) {
  const quoted = await quoteChanges(context.db, days);
  const now = today(context);
  await notify(
    context,
    [...quoted].map(([employeeId, changes]) => {
      const past = changes.filter(({ date }) => date < now).length;
      const first = Math.max(0, Math.min(past, changes.length - MOST_DAYS_QUOTED));
      const shown = changes.slice(first, first + MOST_DAYS_QUOTED);
      return { employeeId, kind: 'punch', phrase: ['schedule_changed', shown, changes.length - shown.length] };
    }),
  );
  return quoted.size;
}
