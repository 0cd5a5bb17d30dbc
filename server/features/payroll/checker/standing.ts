import type { Db } from '@/server/db/connection';
import type { RunEvent } from '@/server/db/schema/maker-checker';
import type { PayPeriod } from '@/server/db/schema/pay-groups';
import { differencesSince } from '@/server/features/payroll/draft-changes';
import { loadAuthorNames } from '@/server/services/authors';
import { type ApprovalState, isSubmitted, type RunEventKind } from '@/shared/api/maker-checker';
import { countOf } from '@/shared/format';
import { asSubmitted, isPaidIn, loadChangedAccounts } from './accounts';
import { isComputing, loadRunEvents } from './events';

const STATE_AFTER: Partial<Record<RunEventKind, ApprovalState>> = {
  submitted: 'submitted',
  sent_back: 'sent_back',
  approved: 'approved',
  posted: 'approved',
};

async function whatChangedSince(db: Db, run: PayPeriod, submission: RunEvent) {
  const { differences } = await differencesSince(db, run, submission.draftVersion!);
  if (differences.length) return differences.join(' ');
  const { size } = await loadChangedAccounts(db, asSubmitted(run.id), isPaidIn(db, run.id));
  return size ? `The bank account or pay method of ${countOf(size, 'person', 'people')} has changed.` : null;
}

/** A submission is compared with the draft each time, so no write has to remember to void it. */
export async function readStanding(db: Db, run: PayPeriod) {
  const events = await loadRunEvents(db, run.id);
  const steps = events.filter((event) => !isComputing(event));
  const submission = steps.findLast(({ kind }) => kind === 'submitted');
  const lastStep = steps.at(-1);
  const recorded = (lastStep && STATE_AFTER[lastStep.kind]) ?? 'not_submitted';
  const whyVoid =
    isSubmitted(recorded) && run.status !== 'posted' ? await whatChangedSince(db, run, submission!) : null;
  const state: ApprovalState = whyVoid ? 'void' : recorded;
  return { state, whyVoid, submission, steps, events };
}
export type Standing = Awaited<ReturnType<typeof readStanding>>;

/** For the register. */
export async function readSigners(db: Db, run: PayPeriod) {
  const { state, submission, events } = await readStanding(db, run);
  const preparing = isSubmitted(state) ? submission : events.findLast(isComputing);
  const approval = state === 'approved' ? events.findLast(({ kind }) => kind === 'approved') : undefined;
  const nameOf = await loadAuthorNames(db, events);
  return { preparedBy: preparing && nameOf(preparing), approvedBy: approval && nameOf(approval) };
}
