import { entriesOfDrafts, isWaiting, loadDraftsOf } from '@/server/features/schedules/roster-drafts';
import { changedDayOf, refuseUnrosterable, saveRoster } from '@/server/features/schedules/roster-entries';
import { logRosterChanges } from '@/server/features/schedules/roster-log';
import { type ChangedDay, tellOfRosterChanges } from '@/server/features/schedules/roster-notices';
import { handle } from '@/server/http/handler';
import type { Context } from '@/server/services/context';
import { lockPeople } from '@/server/services/lock-people';
import { shareToTry } from '@/server/services/trial';
import { undoably, watchPeople } from '@/server/services/undo/record';
import { type DraftScope, rosterDraftApi } from '@/shared/api/roster-board';
import { rangeHolding } from '@/shared/calendar';
import { conflict } from '@/shared/contract/api-error';
import { formatRange } from '@/shared/format';
import { byDay, keyOfDay, peopleOf } from '@/shared/roster/assignments';
import { NONE_LEFT_OUT, reportEdits } from './drafting';
import { deleteDrafts, digestOfDrafts, loadOwnDrafts, storeDrafts } from './drafts';

/** These people's drafts, read again under their locks. */
async function lockDraftsAsSeen(context: Context & { input: DraftScope & { digest?: string } }, people: string[]) {
  const { db, input } = context;
  const locked = new Set(await lockPeople(db, people));
  const drafts = await loadOwnDrafts(context, input);
  if (input.digest && input.digest !== digestOfDrafts(drafts))
    throw conflict('draft_changed', 'The draft has changed since you looked at it. Check it again.');
  return drafts.filter(({ employeeId }) => locked.has(employeeId));
}

/** Call it before a publish is undone, so that the work on its days is not lost. What was drafted since comes first. */
export async function returnToDraft(context: Context, published: ChangedDay[]) {
  const range = rangeHolding(published.map(({ date }) => date));
  const since = byDay((await loadDraftsOf(context.db, peopleOf(published), range)).filter(isWaiting));
  await storeDrafts(
    context,
    published.map((day) => ({ ...day, after: since.get(keyOfDay(day))?.after ?? day.after })),
  );
}

export const publishHandlers = [
  handle(rosterDraftApi.publish, async (context) => {
    const { db, input } = context;
    const listed = await loadOwnDrafts(context, input);
    const firstDay = listed.length ? rangeHolding(listed.map(({ date }) => date)).start : input.week;
    const share = await shareToTry(db, firstDay, () => peopleOf(listed));
    const drafts = await lockDraftsAsSeen(context, share ?? peopleOf(listed));
    const entries = entriesOfDrafts(drafts);
    await deleteDrafts(db, drafts);
    if (!entries.length) return { changed: 0, told: 0, undoId: null };

    await refuseUnrosterable(context, entries);
    const dates = rangeHolding(entries.map(({ date }) => date));
    const change = { kind: 'roster_publish', subject: formatRange(dates) } as const;
    const { result, undoId } = await undoably(context, change, async () => {
      await watchPeople(db, peopleOf(entries), dates);
      return saveRoster(context, entries);
    });
    await logRosterChanges(context, result.changes, { from: dates.start, until: dates.end });
    const told = await tellOfRosterChanges(context, result.changes.map(changedDayOf));
    return { changed: result.changes.length, told, undoId };
  }),

  handle(rosterDraftApi.discard, async (context) => {
    const drafts = await lockDraftsAsSeen(context, peopleOf(await loadOwnDrafts(context, context.input)));
    await deleteDrafts(context.db, drafts);
    const edits = drafts.filter(isWaiting).map(({ employeeId, date, before, after }) => ({
      employeeId,
      date,
      published: before,
      before: after,
      after: before,
    }));
    return reportEdits(context, { edits, ...NONE_LEFT_OUT });
  }),
];
