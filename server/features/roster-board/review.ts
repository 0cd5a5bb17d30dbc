import { isAmong } from '@/server/db/bulk';
import { employees } from '@/server/db/schema/employees';
import { byEmployee } from '@/server/features/employees/terms';
import { officeNameFor } from '@/server/features/offices/reach';
import { loadGrantedDays } from '@/server/features/schedules/granted-days';
import { BY_NAME, listedColumns } from '@/server/features/schedules/people';
import { type DraftedDay, isOvertaken, isWaiting } from '@/server/features/schedules/roster-drafts';
import { quoteChanges } from '@/server/features/schedules/roster-notices';
import { handle } from '@/server/http/handler';
import { reachOfWarnings, restWarnings } from '@/server/rules/roster/warnings';
import { type Context, today } from '@/server/services/context';
import { mapInTurns } from '@/server/services/turns';
import { type DutyChange, MOST_DAYS_DRAFTED, rosterDraftApi } from '@/shared/api/roster-board';
import { addDays, ALL_TIME, rangeHolding, weekHolding } from '@/shared/calendar';
import { byDay, keyOfAssignment, keyOfDay, peopleOf } from '@/shared/roster/assignments';
import { hasLaterDraft, loadOwnDrafts, loadOwnDraftsIn, summariseDrafts } from './drafts';
import { loadDraftedFacts } from './people';

const MOST_LISTED = 100;
const MOST_DAYS_EACH = 7;
/** The Labor Code's rules, Book III, Rule III: a rest day is made known in writing a week ahead. */
const REST_DAY_NOTICE_DAYS = 7;

function weeksOf(drafts: DraftedDay[]) {
  const { start, end } = rangeHolding(drafts.map(({ date }) => date));
  return { start: weekHolding(start).start, end: weekHolding(end).end };
}

async function loadWarnings(context: Context, named: { id: string; name: string }[], waiting: DraftedDay[]) {
  if (!waiting.length) return [];
  const drafted = byEmployee(waiting);
  const people = named.filter(({ id }) => drafted.has(id));
  const loaded = await loadDraftedFacts(context, people, reachOfWarnings(weeksOf(waiting)));
  const warnings = await mapInTurns(loaded, ({ facts }) => {
    const { id: employeeId, name } = facts.employee;
    return restWarnings(facts, weeksOf(drafted.get(employeeId)!)).map((warning) => ({ employeeId, name, warning }));
  });
  return warnings.flat().sort((a, b) => Number(a.warning.isProvisional) - Number(b.warning.isProvisional));
}

async function loadReplacedApprovals({ db }: Context, named: { id: string; name: string }[], waiting: DraftedDay[]) {
  if (!waiting.length) return [];
  const { isGranted } = await loadGrantedDays(db, peopleOf(waiting), weeksOf(waiting));
  const replaced = byEmployee(waiting.filter((day) => isGranted(day, day.before)).slice(0, MOST_LISTED));
  return named.flatMap(({ id, name }) => (replaced.get(id) ?? []).map(({ date }) => ({ employeeId: id, name, date })));
}

export const dueHandler = handle(rosterDraftApi.due, async (context) => {
  const near = { start: ALL_TIME.start, end: addDays(today(context), REST_DAY_NOTICE_DAYS) };
  const dates = (await loadOwnDraftsIn(context, near, {}, MOST_DAYS_DRAFTED)).filter(isWaiting).map(({ date }) => date);
  return { days: dates.length, firstDate: dates.length ? rangeHolding(dates).start : null };
});

export const reviewHandler = handle(rosterDraftApi.review, async (context) => {
  const { db, input } = context;
  const drafts = await loadOwnDrafts(context, input);
  const waiting = drafts.filter(isWaiting);
  const overtaken = byDay(drafts.filter(isOvertaken).slice(0, MOST_LISTED));
  const people = await db
    .select(listedColumns)
    .from(employees)
    .where(isAmong(employees.id, peopleOf(drafts)))
    .orderBy(...BY_NAME);
  const quote = (days: DraftedDay[]) => quoteChanges(db, days, (office) => officeNameFor(context, office));
  const changes = await quote(waiting);
  const lostChanges = await quote([...overtaken.values()]);
  const warnings = await loadWarnings(context, people, waiting);
  const noticeEnds = addDays(today(context), REST_DAY_NOTICE_DAYS);
  const movesRestSoon = ({ date, before, after }: DutyChange) => date < noticeEnds && before.restDay !== after.restDay;

  return {
    ...(await summariseDrafts(context, drafts)),
    changes: people
      .filter(({ id }) => changes.has(id))
      .slice(0, MOST_LISTED)
      .map(({ id: employeeId, name }) => {
        const days = changes.get(employeeId)!;
        return { employeeId, name, days: { rows: days.slice(0, MOST_DAYS_EACH), total: days.length } };
      }),
    overtakenDays: people.flatMap(({ id: employeeId, name }) =>
      (lostChanges.get(employeeId) ?? []).map((change) => {
        const day = { employeeId, date: change.date };
        const { before, after } = overtaken.get(keyOfDay(day))!;
        return { employeeId, name, change, entry: { ...day, ...after, seen: [keyOfAssignment(before)] } };
      }),
    ),
    replacedApprovals: await loadReplacedApprovals(context, people, waiting),
    warnings: { rows: warnings.slice(0, MOST_LISTED), total: warnings.length },
    told: changes.size,
    shortNotice: [...changes.values()].filter((days) => days.some(movesRestSoon)).length,
    hasLaterDraft: await hasLaterDraft(context, input),
  };
});
