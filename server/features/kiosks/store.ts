import { unmatchedKioskPunches } from '@/server/db/schema/kiosks';
import { firstResultColumns } from '@/server/features/punches/first-result';
import { storePunches } from '@/server/features/punches/intake';
import { findMarks } from '@/server/features/punches/marks';
import type { RequestContext } from '@/server/http/handler';
import { judgePunchTime } from '@/server/rules/punches/punch-time';
import { atomically } from '@/server/services/context';
import { storePhoto } from '@/server/services/media-store';
import type { kioskDeviceApi } from '@/shared/api/kiosk-device';
import { checkPlace } from '@/shared/punch-place';
import { tellNotCounted } from './notices';
import { findByNumber, type Person, recogniseSelfie } from './people';
import { readKioskPhoto } from './photos';
import { tryPin } from './pins';

export type Sending = RequestContext<typeof kioskDeviceApi.punch>;

/** A kiosk that stays put is where HR paired it, and may have no GPS. */
function judgeKioskPlace({ kiosk, input: { fix } }: Sending) {
  if (!kiosk.carried) return { refusal: null };
  if (!fix) return { refusal: 'low_accuracy' as const };
  const { nearest, refusal } = checkPlace(fix, [kiosk.office], kiosk.browser);
  return { refusal, columns: { lat: fix.lat, lng: fix.lng, accuracyM: fix.accuracyM, distanceM: nearest?.distanceM } };
}

/** All that doesn't depend on whose punch it is. */
function checkTimeAndPlace(context: Sending) {
  const { id, type, capturedAt, clock } = context.input;
  const receivedAt = context.clock.now();
  const time = judgePunchTime(capturedAt, clock, receivedAt);
  const place = judgeKioskPlace(context);
  return {
    facts: { id, type, at: time.at, receivedAt, kioskId: context.kiosk.id, ...place.columns },
    refusals: { time: time.refusal, place: place.refusal },
  };
}
type Checked = ReturnType<typeof checkTimeAndPlace> & { selfie: Buffer | undefined };

/** Why a punch can't count by itself, whatever its time, place and face. */
async function findDistrust(context: Sending, person: Person) {
  const { id, sealedPin } = context.input;
  if (context.kiosk.revokedAt) return 'revoked_kiosk';
  const lacksRightPin = sealedPin ? await tryPin(context, person, id, sealedPin) : person.faceExempt;
  return lacksRightPin ? 'no_pin' : undefined;
}

async function storeFor(context: Sending, person: Person, { facts, refusals, selfie }: Checked) {
  const { kiosk, input } = context;
  const punch = { ...facts, employeeId: person.id, capturedAt: input.capturedAt, officeId: kiosk.officeId };
  const atTheOffice = { lat: kiosk.office.lat, lng: kiosk.office.lng, accuracyM: 1 };
  const marks = await findMarks(context.db, { ...atTheOffice, ...punch, deviceId: null });
  if (!person.worksHere) marks.push('visitor');
  const distrust = await findDistrust(context, person);
  if (distrust) marks.push(distrust);
  const result = distrust
    ? { status: 'rejected' as const, rejectReason: refusals.time ?? refusals.place, marks, inReview: true }
    : firstResultColumns(refusals, marks, person.faceExempt);
  await atomically(context, async (inside) => {
    // Without consent no face is kept, even if its owner took a selfie by mistake.
    const selfieId = selfie && !person.faceExempt ? await storePhoto(inside, person.id, 'selfie', selfie) : null;
    await storePunches(inside.db, [{ ...punch, ...result, source: 'kiosk', selfieId }]);
  });
}

const storeUnmatched = (context: Sending, recognised: Person | undefined, { facts, refusals, selfie }: Checked) =>
  atomically(context, async (inside) => {
    await inside.db.insert(unmatchedKioskPunches).values({
      ...facts,
      typedNo: context.input.employeeNo,
      employeeId: recognised?.id,
      rejectReason: refusals.time ?? refusals.place,
      selfie,
    });
    if (recognised) await tellNotCounted(inside, { ...facts, id: null, employeeId: recognised.id }, 'wrong_number');
  });

/** Stores a punch for its face check. A mistyped number must not put it on a colleague, so then it waits for HR. */
export async function storeKioskPunch(context: Sending) {
  const { employeeNo, selfieId, attended } = context.input;
  const selfie = selfieId ? await readKioskPhoto(context, selfieId, 'selfieId') : undefined;
  const checked = { ...checkTimeAndPlace(context), selfie };
  const { at } = checked.facts;
  const named = await findByNumber(context, employeeNo, at);
  const mayBeMistyped = !named || (!attended && !named.faceExempt);
  // A fault in the matcher loses nothing: the punch goes by its number, and is checked later.
  const seen = selfie && mayBeMistyped ? await recogniseSelfie(context, selfie, at, named).catch(() => {}) : undefined;
  const recognised = seen?.recognised;
  if (named && (!recognised || recognised.id === named.id)) await storeFor(context, named, checked);
  else await storeUnmatched(context, recognised, checked);
}
