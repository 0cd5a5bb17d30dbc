import { unmatchedKioskPunches } from '@/server/db/schema/kiosks';
import { firstResultColumns, otherChecksSoFar } from '@/server/features/punches/first-result';
import { storePunches } from '@/server/features/punches/intake';
import { findMarks } from '@/server/features/punches/marks';
import type { RequestContext } from '@/server/http/handler';
import { judgePunchTime } from '@/server/rules/punches/punch-time';
import { atomically } from '@/server/services/context';
import { storePhoto } from '@/server/services/media-store';
import type { kioskDeviceApi } from '@/shared/api/kiosk-device';
import type { ReviewMark } from '@/shared/api/punch-review';
import { checkPlace } from '@/shared/punch-place';
import { tellNotCounted } from './notices';
import { findByNumber, type Person, personBy, recogniseSelfie } from './people';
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

/** With no right PIN, or from a revoked kiosk, a punch waits for HR whatever its time, place and face. */
async function judgeKioskPunch(context: Sending, person: Person, refusals: Checked['refusals'], found: ReviewMark[]) {
  const { id, sealedPin } = context.input;
  const { revokedAt } = context.kiosk;
  const lacksRightPin = sealedPin ? await tryPin(context, person, id, sealedPin) : person.faceExempt;
  if (!revokedAt && !lacksRightPin) return firstResultColumns(refusals, found, person.faceExempt);
  const marks = [...found];
  if (revokedAt) marks.push('revoked_kiosk');
  if (lacksRightPin) marks.push('no_pin');
  return {
    status: 'rejected' as const,
    rejectReason: refusals.time ?? refusals.place,
    marks,
    inReview: true,
    otherChecks: lacksRightPin ? null : otherChecksSoFar(refusals, person.faceExempt),
  };
}

async function storeFor(context: Sending, person: Person, { facts, refusals, selfie }: Checked) {
  const { kiosk, input } = context;
  const punch = { ...facts, employeeId: person.id, capturedAt: input.capturedAt, officeId: kiosk.officeId };
  const atTheOffice = { lat: kiosk.office.lat, lng: kiosk.office.lng, accuracyM: 1 };
  const marks = await findMarks(context.db, { ...atTheOffice, ...punch, deviceId: null });
  if (!person.worksHere) marks.push('visitor');
  const result = await judgeKioskPunch(context, person, refusals, marks);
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
  const { selfieId, attended } = context.input;
  const selfie = selfieId ? await readKioskPhoto(context, selfieId, 'selfieId') : undefined;
  const checked = { ...checkTimeAndPlace(context), selfie };
  const { at } = checked.facts;
  const number = await findByNumber(context, context.input, at);
  const mayBeMistyped = !number.named || (!attended && !number.named.faceExempt);
  // A fault in the matcher loses nothing: the punch goes by its number, and is checked later.
  const seen = selfie && mayBeMistyped ? await recogniseSelfie(context, selfie, at, number).catch(() => {}) : undefined;
  const recognised = seen?.recognised;
  const person = personBy(number, recognised);
  if (person) await storeFor(context, person, checked);
  else await storeUnmatched(context, recognised, checked);
}
