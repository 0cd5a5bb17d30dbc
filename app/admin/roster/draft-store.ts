import { create } from 'zustand';
import { call } from '@/lib/api';
import { showDone, showError } from '@/lib/notices';
import { queryClient } from '@/lib/query-client';
import {
  type Drafted,
  type DraftEdit,
  MOST_DAYS_DRAFTED,
  rosterBoardApi,
  rosterDraftApi,
} from '@/shared/api/roster-board';
import { groupBy } from '@/shared/collections';
import { ApiError } from '@/shared/contract/api-error';
import type { Route } from '@/shared/contract/route';
import { countOf } from '@/shared/format';
import { keyOfAssignment, keyOfDay } from '@/shared/roster/assignments';

const MOST_STEPS = 200;

interface DraftState {
  /** On the board already, and still on their way to the server. */
  unsaved: DraftEdit[];
  /** Why they haven't reached it. */
  failure?: Error;
  /** Steps are kept as edits and not as whole states, so that undoing one leaves a colleague's work alone. */
  past: DraftEdit[][];
  future: DraftEdit[][];
}

export const useDraft = create<DraftState>(() => ({ unsaved: [], past: [], future: [] }));

const reread = ({ path }: Route) => queryClient.invalidateQueries({ queryKey: [path] });

/** Several edits of one day are sent as one. */
const entriesOf = (edits: DraftEdit[]) =>
  [...groupBy(edits, keyOfDay).values()].map((ofDay) => {
    const { employeeId, date, published, before } = ofDay[0]!;
    return { ...ofDay.at(-1)!.after, employeeId, date, seen: [published, before].map(keyOfAssignment) };
  });

export function describeLeftOut({ leftAlone = 0, changedMeanwhile = 0, keptAsApproved = 0 }: Partial<Drafted>) {
  const reasons = [
    changedMeanwhile > 0 &&
      `Someone else has just changed ${countOf(changedMeanwhile, 'day')}, so theirs stays. Change it again to replace it.`,
    leftAlone > 0 && `${countOf(leftAlone, 'day is', 'days are')} another office’s to set, and didn’t change.`,
    keptAsApproved > 0 && `${countOf(keptAsApproved, 'day stays', 'days stay')} as set by an approved request.`,
  ];
  return reasons.filter(Boolean).join(' ');
}

/** What the server refuses is dropped. Any other failure is thrown, so that the edits are kept for another try. */
async function send(edits: DraftEdit[]) {
  try {
    const leftOut = describeLeftOut(await call(rosterDraftApi.set, { entries: entriesOf(edits) }));
    if (leftOut) showError(new Error(leftOut));
  } catch (error) {
    if (!(error instanceof ApiError && error.status >= 400 && error.status < 500)) throw error;
    showError(error);
  }
  for (const route of [rosterBoardApi.headcount, rosterBoardApi.cost, rosterDraftApi.review, rosterDraftApi.due])
    void reread(route);
  await reread(rosterBoardApi.week);
}

let isSaving = false;

export async function saveEdits() {
  if (isSaving) return;
  isSaving = true;
  try {
    while (useDraft.getState().unsaved.length) {
      const edits = useDraft.getState().unsaved.slice(0, MOST_DAYS_DRAFTED);
      await send(edits);
      useDraft.setState(({ unsaved }) => ({ unsaved: unsaved.slice(edits.length), failure: undefined }));
    }
  } catch (error) {
    useDraft.setState({ failure: error as Error });
  } finally {
    isSaving = false;
  }
}

function queue(edits: DraftEdit[]) {
  useDraft.setState(({ unsaved }) => ({ unsaved: [...unsaved, ...edits] }));
  void saveEdits();
}

const remember = (step: DraftEdit[]) =>
  useDraft.setState(({ past }) => ({ past: [...past, step].slice(-MOST_STEPS), future: [] }));

/** One step, which shows at once and is saved behind. */
export function editDraft(step: DraftEdit[]) {
  if (!step.length) return;
  remember(step);
  queue(step);
}

export function undoStep() {
  const { past, future } = useDraft.getState();
  const step = past.at(-1);
  if (!step) return;
  useDraft.setState({ past: past.slice(0, -1), future: [...future, step] });
  queue(step.map((edit) => ({ ...edit, before: edit.after, after: edit.before })));
}

export function redoStep() {
  const { past, future } = useDraft.getState();
  const step = future.at(-1);
  if (!step) return;
  useDraft.setState({ past: [...past, step], future: future.slice(0, -1) });
  queue(step);
}

/** Reports a step that the server made, such as a copy of last week, and lets it be undone like any other. */
export function noteDrafted(reply: Drafted, done = 'drafted') {
  const { changed, edits } = reply;
  if (edits.length) remember(edits);
  const text = [changed ? `${countOf(changed, 'day')} ${done}` : 'Nothing changed', describeLeftOut(reply)];
  const undo = () => useDraft.getState().past.at(-1) === edits && undoStep();
  showDone(text.filter(Boolean).join('. '), edits.length ? { label: 'Undo', onPress: undo } : undefined);
}

/** For when the board closes or its draft is published. Edits that are being saved go on. */
export const forgetSteps = () =>
  useDraft.setState(({ unsaved, failure }) => ({
    past: [],
    future: [],
    unsaved: failure ? [] : unsaved,
    failure: undefined,
  }));
