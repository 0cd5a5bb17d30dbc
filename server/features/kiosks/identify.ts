import { saveFacePolicy } from '@/server/features/enrolment/policy';
import { loadClockDays } from '@/server/features/punches/clock-days';
import { loadLatestPunches } from '@/server/features/punches/time-clock';
import type { RequestContext } from '@/server/http/handler';
import { judgeSelfie } from '@/server/rules/punches/selfie';
import type { Context } from '@/server/services/context';
import type { kioskDeviceApi } from '@/shared/api/kiosk-device';
import { MINUTE_MS } from '@/shared/calendar';
import { invalid } from '@/shared/contract/api-error';
import type { KioskProblem } from '@/shared/kiosk-wording';
import { punchStateAt } from '@/shared/punch-state';
import { translatable } from '@/shared/translate';
import { findByNumber, type NumberMatch, type Person, personBy, recogniseSelfie } from './people';
import { readKioskPhoto } from './photos';
import { tryPin } from './pins';

type Asking = RequestContext<typeof kioskDeviceApi.identify>;

/** Whoever is back this soon is more likely making sure than leaving. */
const JUST_PUNCHED_MS = 5 * MINUTE_MS;

/** Copies and head turns are left to the punch's own check. */
const FIRST_LOOK = { knownHashes: [], turn: undefined, turnDue: false, heldTurns: false, attended: true };

async function identifyByFace(context: Asking, number: NumberMatch): Promise<Person | KioskProblem> {
  const { employeeNo, selfieId } = context.input;
  if (!selfieId) throw invalid({ selfieId: translatable('Send a selfie or a PIN.') });
  if (number.named?.faceExempt) return 'no_pin';
  const jpeg = await readKioskPhoto(context, selfieId, 'selfieId');
  const { reading, templates, recognised } = await recogniseSelfie(context, jpeg, context.clock.now(), number);
  if (!employeeNo && !recognised && !reading.problem) return 'unsure';
  const person = employeeNo ? personBy(number, recognised) : recognised;
  if (recognised && !person) return 'face_mismatch';

  // An unknown number has no template, so it is answered like a colleague's, and tells nobody who works here.
  const { refusal, backlit, turnOwed } = judgeSelfie(reading, {
    ...FIRST_LOOK,
    template: person && templates.get(person.id),
  });
  if (!refusal || refusal === 'head_turn_needed') return person!;
  // As on a phone, so that a print can't be tried again and again until one try passes.
  if (turnOwed && recognised) await saveFacePolicy(context.db, recognised.id, { turnOwed });
  return backlit ? 'backlit' : refusal;
}

async function describeDay(context: Context, person: Person) {
  const now = context.clock.now();
  const [days, latest] = await Promise.all([
    loadClockDays(context, { id: person.id }),
    loadLatestPunches(context.db, person.id),
  ]);
  const punches = latest.map((punch) => ({ ...punch, at: punch.at.toISOString() }));
  const { next, breaks } = punchStateAt({ days, punches }, now);
  const justPunched = latest.findLast(({ status, at }) => status === 'accepted' && +now - +at < JUST_PUNCHED_MS);
  return {
    ...person,
    next,
    onBreak: breaks?.onBreak ?? false,
    mayStartBreak: breaks?.mayStart ?? false,
    justPunched: justPunched ?? null,
  };
}

/** Names a person only to their own face or PIN. */
export async function identify(context: Asking) {
  const { id, sealedPin } = context.input;
  const number = await findByNumber(context, context.input, context.clock.now());
  const found = sealedPin
    ? ((await tryPin(context, number.named, id, sealedPin)) ?? number.named!)
    : await identifyByFace(context, number);
  const serverTime = context.clock.now();
  return typeof found === 'string'
    ? { serverTime, person: null, problem: found }
    : { serverTime, person: await describeDay(context, found), problem: null };
}
