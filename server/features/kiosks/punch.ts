import { and, eq } from 'drizzle-orm';
import { brokenUniqueKey } from '@/server/db/errors';
import { unmatchedKioskPunches } from '@/server/db/schema/kiosks';
import { punches, type StoredPunch } from '@/server/db/schema/punches';
import { takeAskedTurn, turnAskedOf } from '@/server/features/punches/asked-turn';
import { awaitsFaceCheck, checkFace } from '@/server/features/punches/face-check';
import { changePunch, lockPunch } from '@/server/features/punches/intake';
import { handle, type KioskContext } from '@/server/http/handler';
import { atomically, type Context } from '@/server/services/context';
import { storePhoto } from '@/server/services/media-store';
import { type KioskAnswer, kioskDeviceApi } from '@/shared/api/kiosk-device';
import { distrustAmong } from '@/shared/api/punch-review';
import { invalid, notFound } from '@/shared/contract/api-error';
import type { KioskProblem } from '@/shared/kiosk-wording';
import { translatable } from '@/shared/translate';
import { markNoticesRead, noticesBefore, tellNotCounted } from './notices';
import { readKioskPhoto } from './photos';
import { type Sending, storeKioskPunch } from './store';

type Answer = Omit<KioskAnswer, 'at'> & { at: Date };

async function findOwnPunch({ db, kiosk }: KioskContext, id: string) {
  const [punch] = await db
    .select()
    .from(punches)
    .where(and(eq(punches.id, id), eq(punches.kioskId, kiosk.id)));
  return punch;
}

async function answerIfUnmatched({ db, kiosk, input }: Sending): Promise<Answer | undefined> {
  const [unmatched] = await db
    .select({ at: unmatchedKioskPunches.at, employeeId: unmatchedKioskPunches.employeeId })
    .from(unmatchedKioskPunches)
    .where(and(eq(unmatchedKioskPunches.id, input.id), eq(unmatchedKioskPunches.kioskId, kiosk.id)));
  if (!unmatched) return undefined;
  return { outcome: 'with_hr', at: unmatched.at, problem: unmatched.employeeId ? 'wrong_number' : 'unknown_number' };
}

function problemOf({ marks, backlit, rejectReason }: StoredPunch): KioskProblem {
  return distrustAmong(marks) ?? (backlit ? 'backlit' : rejectReason!);
}

async function takeTurnPhoto(context: Sending, asked: StoredPunch) {
  const { turnPhotoId, clock } = context.input;
  if (!turnPhotoId || !turnAskedOf(asked) || context.kiosk.revokedAt) return;
  const jpeg = await readKioskPhoto(context, turnPhotoId, 'turnPhotoId');
  const headTurnUrl = await storePhoto(context, asked.employeeId, 'selfie', jpeg);
  await takeAskedTurn(context, asked, { headTurnUrl, clock });
}

/** Tells HR and the person, once however often the punch is sent. */
async function reportRejection(context: Context, id: string) {
  const punch = await lockPunch(context.db, id);
  const marks = punch.marks ?? [];
  if (punch.status !== 'rejected' || marks.includes('rejected_at_kiosk')) return;
  await changePunch(context.db, punch, { marks: ['rejected_at_kiosk', ...marks], inReview: true });
  await tellNotCounted(context, punch, problemOf(punch));
}

async function settle(context: Sending, punch: StoredPunch): Promise<Answer> {
  const { attended, turnPhotoId } = context.input;
  const { at, status } = punch;
  // A revoked kiosk hands punches in, and is told nothing of anyone.
  const isWatched = attended && !context.kiosk.revokedAt;
  if (status === 'pending_sync') return { outcome: 'checking', at };
  if (status !== 'rejected')
    return { outcome: 'counted', at, notices: isWatched ? await noticesBefore(context, punch) : [] };
  const problem = problemOf(punch);
  if (isWatched && !punch.inReview)
    return { outcome: 'refused', at, problem, turnAsked: turnPhotoId ? undefined : turnAskedOf(punch) };
  await atomically(context, (inside) => reportRejection(inside, punch.id));
  return { outcome: 'with_hr', at, problem };
}

async function takePunch(context: Sending) {
  const { id, attended } = context.input;
  const earlier = await findOwnPunch(context, id);
  if (earlier) await takeTurnPhoto(context, earlier);
  else if (!(await answerIfUnmatched(context)))
    await storeKioskPunch(context).catch((error: unknown) => {
      // One id was sent twice at once.
      if (!brokenUniqueKey(error)) throw error;
    });

  const stored = await findOwnPunch(context, id);
  if (!stored) {
    const unmatched = await answerIfUnmatched(context);
    if (!unmatched) throw invalid({ id: translatable('Give each punch a new id.') });
    return unmatched;
  }
  // A new punch that was refused before its face was looked at still gets its scores, for HR.
  if (!awaitsFaceCheck(stored) && (earlier || !stored.selfieId)) return settle(context, stored);
  await checkFace(context, stored, { attended });
  return settle(context, (await findOwnPunch(context, id))!);
}

export const punchHandlers = [
  handle(kioskDeviceApi.punch, takePunch),

  handle(kioskDeviceApi.readNotices, async (context) => {
    const punch = await findOwnPunch(context, context.input.id);
    if (punch?.status !== 'accepted') throw notFound(translatable('punch'));
    await markNoticesRead(context, punch);
  }),
];
