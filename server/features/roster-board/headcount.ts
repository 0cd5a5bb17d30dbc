import { and, eq, getTableColumns, inArray } from 'drizzle-orm';
import { equalsIfGiven } from '@/server/db/paging';
import { offices } from '@/server/db/schema/offices';
import { staffingNeeds } from '@/server/db/schema/roster-board';
import { shifts } from '@/server/db/schema/shifts';
import { reachesOffice } from '@/server/features/offices/reach';
import { handle } from '@/server/http/handler';
import { withNeighbours } from '@/server/rules/attendance/attendance';
import { expectedTimeOf } from '@/server/rules/attendance/expected-time';
import { officeOfDay } from '@/server/rules/attendance/suspension';
import { hasShift, plannedDays } from '@/server/rules/roster/duties';
import type { Context } from '@/server/services/context';
import { reachOf } from '@/server/services/reach';
import { mapInTurns } from '@/server/services/turns';
import { covers } from '@/shared/access';
import { type Headcount, rosterBoardApi } from '@/shared/api/roster-board';
import { addDays, type CalendarDate, type DateRange, WEEKDAYS, weekHolding } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import { sumOf } from '@/shared/money';
import { listBoard, loadDraftedFacts } from './people';

/** Someone who works a shift, or a need for some who do. */
interface Mark {
  date: CalendarDate;
  shiftId: string;
  officeId: string | null;
  people: number;
  needed: number;
}

/** Only of offices whose people the caller sees all of. Another would always look short. */
async function loadNeeds(context: Context, week: DateRange, officeId: string | undefined): Promise<Mark[]> {
  const reach = reachOf(context);
  const needs = await context.db
    .select(getTableColumns(staffingNeeds))
    .from(staffingNeeds)
    .innerJoin(offices, eq(offices.id, staffingNeeds.officeId))
    .innerJoin(shifts, eq(shifts.id, staffingNeeds.shiftId))
    .where(
      and(
        eq(offices.archived, false),
        eq(shifts.archived, false),
        equalsIfGiven(offices.id, officeId),
        reach === 'everyone' ? undefined : inArray(offices.id, reach.offices),
      ),
    );
  return needs.map(({ weekday, people, ...place }) => ({
    ...place,
    date: addDays(week.start, WEEKDAYS.indexOf(weekday)),
    people: 0,
    needed: people,
  }));
}

async function loadWorkers(context: Context, people: { id: string }[], week: DateRange): Promise<Mark[]> {
  const reach = reachOf(context);
  const marks = await mapInTurns(
    await loadDraftedFacts(context, people, withNeighbours(week)),
    ({ facts, isVisitor }) =>
      plannedDays(facts, week)
        .filter((day) => hasShift(day.plan) && expectedTimeOf(day).hours.length)
        .filter(({ plan }) => !isVisitor || covers(reach, 'offices', plan.rosteredOfficeId))
        .map(({ plan }) => ({
          date: plan.date,
          shiftId: plan.shift.id,
          officeId: officeOfDay(plan, []),
          people: 1,
          needed: 0,
        })),
  );
  return marks.flat().filter(({ officeId }) => !officeId || reachesOffice(context, officeId, 'roster'));
}

function addUp(marks: Mark[]): Headcount {
  const gapOf = (atOffice: Mark[]) => sumOf(atOffice, ({ needed, people }) => needed - people);
  const byOffice = [...groupBy(marks, ({ officeId }) => officeId).values()];
  return {
    ...marks[0]!,
    people: sumOf(marks, ({ people }) => people),
    needed: sumOf(marks, ({ needed }) => needed),
    short: sumOf(byOffice, (atOffice) => Math.max(0, gapOf(atOffice))),
  };
}

export const headcountHandler = handle(rosterBoardApi.headcount, async (context) => {
  const { officeId } = context.input;
  const week = weekHolding(context.input.week);
  const { people, total } = await listBoard(context, week, { officeId });
  if (total > people.length) return { tooMany: true, counts: [] };
  const [workers, needs] = await Promise.all([loadWorkers(context, people, week), loadNeeds(context, week, officeId)]);
  const marks = [...workers.filter((worker) => !officeId || worker.officeId === officeId), ...needs];
  return { tooMany: false, counts: [...groupBy(marks, ({ date, shiftId }) => date + shiftId).values()].map(addUp) };
});
