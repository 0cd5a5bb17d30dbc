import { type StoredPunch, wasSentToHr } from '@/server/db/schema/punches';
import { about, findEmployee } from '@/server/features/employees/lookup';
import { asNowRead } from '@/server/features/time-records/directions';
import { handle, type RequestContext } from '@/server/http/handler';
import type { Context } from '@/server/services/context';
import { notify } from '@/server/services/messages';
import { refuseOutOfReach } from '@/server/services/reach';
import { punchReviewApi } from '@/shared/api/punch-review';
import { conflict, notFound } from '@/shared/contract/api-error';
import type { MessagePhrase } from '@/shared/message-wording';
import { translatable } from '@/shared/translate';
import { changePunch, lockPunch } from './intake';

const tellEmployee = (context: Context, { id, employeeId }: StoredPunch, phrase: MessagePhrase) =>
  notify(context, [{ employeeId, kind: 'punch', subjectId: id, phrase }]);

function describeStanding({ status, inReview, note }: StoredPunch) {
  if (status === 'pending_sync') return 'Its face check has not finished.';
  if (inReview) return `It is now ${status}, and waits for review.`;
  return note ? `An administrator ${status} it: “${note}”` : `It is settled as ${status}.`;
}

async function lockAsSeen(context: Context, { id, version }: { id: string; version?: number }) {
  const punch = await lockPunch(context.db, id);
  await refuseOutOfReach(context, punch.employeeId, { noun: 'punch' });
  if (version !== undefined && version !== punch.version)
    throw conflict('edited_meanwhile', `This punch changed after you opened it. ${describeStanding(punch)}`);
  return punch;
}

async function overrule(context: RequestContext<typeof punchReviewApi.accept>, status: 'accepted' | 'voided') {
  const { db, input, audit } = context;
  const punch = (await asNowRead(db, [await lockAsSeen(context, input)]))[0]!;
  if (punch.status === status) throw conflict('already_decided', `This punch is already ${status}.`);
  const before = { id: punch.id, type: punch.type, at: punch.at, status: punch.status };
  audit({
    ...about(await findEmployee(db, punch.employeeId)),
    before,
    after: { ...before, status, reason: input.reason },
  });
  // A voided tap is read no more, so it keeps the direction that HR saw.
  await changePunch(db, punch, { status, type: punch.type, note: input.reason, inReview: false });
  await tellEmployee(context, punch, ['punch_overruled', status, punch.type, punch.at.toISOString(), input.reason]);
}

export const decisionHandlers = [
  handle(punchReviewApi.accept, (context) => overrule(context, 'accepted')),
  handle(punchReviewApi.void, (context) => overrule(context, 'voided')),

  handle(punchReviewApi.uphold, async (context) => {
    const { db, input, audit } = context;
    const punch = await lockAsSeen(context, input);
    const { id, type, at, status } = punch;
    if (!punch.inReview) throw conflict('already_decided', 'This punch is no longer waiting for review.');
    if (status === 'pending_sync') throw conflict('not_checked', 'This punch has no result yet. Accept it or void it.');
    audit({ ...about(await findEmployee(db, punch.employeeId)), after: { id, type, at, status } });
    await changePunch(db, punch, { inReview: false });
    if (status === 'rejected') await tellEmployee(context, punch, ['punch_stays_rejected', type, at.toISOString()]);
  }),

  handle(punchReviewApi.appeal, async ({ db, input, actor }) => {
    const punch = await lockPunch(db, input.id);
    const { employeeId, status, marks, inReview } = punch;
    if (employeeId !== actor.employeeId) throw notFound(translatable('punch'));
    if (status !== 'rejected') throw conflict('not_rejected', translatable('Only a rejected punch can be sent to HR.'));
    if (inReview) return;
    if (wasSentToHr(punch))
      throw conflict(
        'already_decided',
        translatable('HR has already looked at this punch. If you were at work, file a missed punch.'),
      );
    await changePunch(db, punch, { marks: ['appealed', ...(marks ?? [])], inReview: true });
  }),
];
