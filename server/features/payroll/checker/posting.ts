import type { PayPeriod } from '@/server/db/schema/pay-groups';
import type { Context } from '@/server/services/context';
import { conflict } from '@/shared/contract/api-error';
import { forgetSubmittedAccounts } from './accounts';
import { fileChangesUnder } from './changes';
import { addRunEvent } from './events';
import { isCheckerRequired } from './setting';
import { readStanding } from './standing';

const WHY_NOT_APPROVED = {
  not_submitted: 'A second person must approve this run first. Submit it for approval.',
  submitted: 'This run still waits for approval.',
  sent_back: 'This run was sent back. Correct it, and submit it again.',
  void: 'This run has changed since it was submitted. Submit it again.',
};

/** Refuses to post a locked draft that lacks the approval that it needs, and otherwise notes who posts it. */
export async function passChecker(context: Context, run: PayPeriod) {
  const { db } = context;
  const { state, whyVoid } = await readStanding(db, run);
  if (state !== 'approved') {
    if (await isCheckerRequired(db))
      throw conflict('not_approved', [whyVoid, WHY_NOT_APPROVED[state]].filter(Boolean).join(' '), { state });
    await fileChangesUnder(db, run);
  }
  await addRunEvent(context, run.id, { kind: state === 'approved' ? 'posted' : 'posted_unapproved' });
  await forgetSubmittedAccounts(db, run.id);
}
