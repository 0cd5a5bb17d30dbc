import { loadScheduleFacts, loadShifts } from '@/server/features/schedules/facts';
import { loadGrantedDays } from '@/server/features/schedules/granted-days';
import { refuseUnusableRotation } from '@/server/features/schedules/roster';
import { asLastWeek, loadWithLastWeek, withLastWeek } from '@/server/features/schedules/roster-copy';
import { entriesOfDrafts, loadDraftsOf } from '@/server/features/schedules/roster-drafts';
import { refuseUnrosterable } from '@/server/features/schedules/roster-entries';
import { loadRosterReach, mayRoster, withOfficeSettled } from '@/server/features/schedules/roster-reach';
import type { AuditingContext } from '@/server/http/audit-people';
import { handle } from '@/server/http/handler';
import { planDay } from '@/server/rules/attendance/plan';
import { rotationEntries } from '@/server/rules/attendance/rotation';
import { assignmentOn, dutyOf, withAssignments } from '@/server/rules/roster/duties';
import type { Context } from '@/server/services/context';
import { lockPeople } from '@/server/services/lock-people';
import { refuseOutOfReach } from '@/server/services/reach';
import { takingTurns } from '@/server/services/turns';
import {
  type Drafted,
  type DraftEdit,
  type DraftEntry,
  MOST_DAYS_DRAFTED,
  rosterDraftApi,
} from '@/shared/api/roster-board';
import { rangeHolding, weekHolding } from '@/shared/calendar';
import { groupBy, idsOf } from '@/shared/collections';
import { formatRange } from '@/shared/format';
import {
  type Assignment,
  byDay,
  isSameAssignment,
  isUsual,
  keyOfAssignment,
  peopleOf,
} from '@/shared/roster/assignments';
import { deleteDrafts, ownPeopleOnBoard, storeDrafts } from './drafts';

type Outcome = Omit<Drafted, 'changed'>;

export const NONE_LEFT_OUT = { leftAlone: 0, changedMeanwhile: 0, keptAsApproved: 0 };

/** What each entry would do to the draft. The people are locked, so that nobody changes their days in between. */
async function judgeEntries(context: Context, entries: DraftEntry[]): Promise<Outcome> {
  const { db, caller } = context;
  const outcome: Outcome = { edits: [], ...NONE_LEFT_OUT };
  if (!entries.length) return outcome;
  const ids = await lockPeople(db, peopleOf(entries));
  const range = rangeHolding(entries.map(({ date }) => date));
  const people = ids.map((id) => ({ id }));
  const [scheduled, drafts, shifts, reach, granted] = await Promise.all([
    loadScheduleFacts(db, people, range, { withRequests: false }),
    loadDraftsOf(db, ids, range).then(byDay),
    loadShifts(db),
    loadRosterReach(context, ids),
    loadGrantedDays(db, ids, range),
  ]);
  const factsById = new Map(scheduled.map((facts) => [facts.employee.id, facts]));

  for await (const [key, entry] of takingTurns(byDay(entries))) {
    const { employeeId, date, seen } = entry;
    const facts = factsById.get(employeeId);
    const plan = facts && planDay(facts, date);
    if (!facts || !plan?.employed) continue;
    const draft = drafts.get(key);
    const published = assignmentOn(facts, date);
    const before = draft?.state === 'waiting' ? draft.after : published;
    const asked = withOfficeSettled(reach, entry, before);
    const askedDuty = dutyOf(planDay(withAssignments(facts, [{ ...asked, date }], shifts), date)!);
    // Giving someone the shift that they have anyway is no change to publish.
    const after = !isUsual(asked) && isSameAssignment(askedDuty, dutyOf(plan)) ? published : asked;
    const wasSeen = (assignment: Assignment) => seen?.includes(keyOfAssignment(assignment)) ?? true;

    if (isSameAssignment(before, after) && draft?.state !== 'overtaken') continue;
    if (!wasSeen(published) || !(wasSeen(before) || draft?.draftedBy === caller.id)) outcome.changedMeanwhile++;
    else if (!mayRoster(reach, employeeId, [published, before, after])) outcome.leftAlone++;
    else if (!seen && granted.isGranted(entry, before)) outcome.keptAsApproved++;
    else outcome.edits.push({ employeeId, date, published, before, after });
  }
  return outcome;
}

/** The log keeps only that the draft was worked on. Each person's history gets what is published. */
export function reportEdits({ audit }: AuditingContext, outcome: Outcome): Drafted {
  const { edits } = outcome;
  const subject = edits.length ? formatRange(rangeHolding(edits.map(({ date }) => date))) : undefined;
  audit({ subject, after: { daysChanged: edits.length } });
  return { ...outcome, changed: edits.length, edits: edits.length > MOST_DAYS_DRAFTED ? [] : edits };
}

async function saveDraft(context: AuditingContext, entries: DraftEntry[]) {
  const outcome = await judgeEntries(context, entries);
  const isAsPublished = ({ published, after }: DraftEdit) => isSameAssignment(published, after);
  const edits = groupBy(outcome.edits, isAsPublished);
  await deleteDrafts(context.db, edits.get(true) ?? []);
  await storeDrafts(context, edits.get(false)?.map((edit) => ({ ...edit, before: edit.published })) ?? []);
  return reportEdits(context, outcome);
}

export async function draftEntries(context: AuditingContext, entries: DraftEntry[]) {
  await refuseOutOfReach(context, peopleOf(entries));
  await refuseUnrosterable(context, entries);
  return saveDraft(context, entries);
}

export const draftingHandlers = [
  handle(rosterDraftApi.set, (context) => draftEntries(context, context.input.entries)),

  handle(rosterDraftApi.copyLastWeek, async (context) => {
    const { db, input } = context;
    const week = weekHolding(input.week);
    const people = ownPeopleOnBoard(context, week, input);
    const published = await loadWithLastWeek(db, people, week);
    const drafts = await loadDraftsOf(db, idsOf(await people), withLastWeek(week));
    const shown = byDay([...published, ...entriesOfDrafts(drafts)]);
    return saveDraft(context, await asLastWeek(context, week, [...shown.values()]));
  }),

  handle(rosterDraftApi.rotate, async (context) => {
    await refuseOutOfReach(context, context.input.employeeIds);
    const entries = rotationEntries(context.input);
    await refuseUnusableRotation(context, entries);
    return saveDraft(context, entries);
  }),
];
