import { and } from 'drizzle-orm';
import { byEmployee } from '@/server/features/employees/terms';
import { loadScheduleFacts, loadShifts } from '@/server/features/schedules/facts';
import { pageOfPeople } from '@/server/features/schedules/people';
import { entriesOfDrafts, loadDraftsOf } from '@/server/features/schedules/roster-drafts';
import { shownOnRoster } from '@/server/features/schedules/roster-week';
import { withAssignments } from '@/server/rules/roster/duties';
import type { Context } from '@/server/services/context';
import { reachedAmong } from '@/server/services/reach';
import type { PeopleFilter } from '@/shared/api/roster';
import { MOST_PEOPLE_TOTALLED } from '@/shared/api/roster-board';
import type { DateRange } from '@/shared/calendar';
import { idsOf } from '@/shared/collections';
import { listedOnBoard } from './drafts';

const ALL_TOTALLED = { offset: 0, limit: MOST_PEOPLE_TOTALLED };

/** The caller's own people, and visitors to their offices. */
export const listBoard = (context: Context, week: DateRange, filter: PeopleFilter, page = ALL_TOTALLED) =>
  pageOfPeople(context.db, and(listedOnBoard(context.db, week, filter), shownOnRoster(context, week)), page);

/** Each person's facts as they are published, and as the draft would make them. A visitor's draft is another manager's. */
export async function loadDraftedFacts<Person extends { id: string }>(
  context: Context,
  people: Person[],
  range: DateRange,
) {
  const { db } = context;
  const ids = idsOf(people);
  const [scheduled, drafted, shifts, isInReach] = await Promise.all([
    loadScheduleFacts(db, people, range),
    loadDraftsOf(db, ids, range).then(byEmployee),
    loadShifts(db),
    reachedAmong(context, ids),
  ]);
  return scheduled.map((published) => {
    const isVisitor = !isInReach(published.employee.id);
    const drafts = (!isVisitor && drafted.get(published.employee.id)) || [];
    return { isVisitor, drafts, published, facts: withAssignments(published, entriesOfDrafts(drafts), shifts) };
  });
}
