import type { StoredPunch } from '@/server/db/schema/punches';
import { CLOCK_TOLERANCE_MS, judgePunchTime } from '@/server/rules/punches/punch-time';
import { atomically, type Context } from '@/server/services/context';
import { readOwnPhoto } from '@/server/services/media-store';
import type { PunchSubmission } from '@/shared/api/punches';
import { changePunch, lockPunch } from './intake';

// A selfie in doubt is stored as rejected for want of a head turn, which is all that an app from before 1.2.0 sees.
// A later app asks for the turn at once, and sends the same punch again with its photo.

/** The side to which a punch's person has been asked to turn, while that could still make it count. */
export function turnAskedOf({ status, rejectReason, turnSide, turnPhotoId, marks }: StoredPunch) {
  const isOpen = status === 'rejected' && rejectReason === 'head_turn_needed' && !marks?.includes('appealed');
  return isOpen && turnSide && !turnPhotoId ? turnSide : undefined;
}

/** Puts the punch back to wait for its face check, at its first time. It takes one answer, given within minutes. */
export async function takeAskedTurn(
  context: Context,
  asked: StoredPunch,
  { headTurnUrl, clock }: Pick<PunchSubmission, 'headTurnUrl' | 'clock'>,
) {
  const now = context.clock.now();
  if (!headTurnUrl || !turnAskedOf(asked) || judgePunchTime(asked.capturedAt ?? asked.at, clock, now).refusal) return;
  await readOwnPhoto(context.db, { id: headTurnUrl, ownerId: asked.employeeId, purpose: 'selfie' }, 'headTurnUrl');
  await atomically(context, async ({ db }) => {
    const punch = await lockPunch(db, asked.id);
    if (!turnAskedOf(punch)) return;
    const marks = new Set(punch.marks);
    if (+now - +punch.at > CLOCK_TOLERANCE_MS) marks.add('sent_late');
    await changePunch(db, punch, {
      status: 'pending_sync',
      rejectReason: null,
      turnPhotoId: headTurnUrl,
      marks: [...marks],
    });
  });
}
