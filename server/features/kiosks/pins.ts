import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { and, eq } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { kioskPins, kiosks } from '@/server/db/schema/kiosks';
import { NO_WRONG_TRIES } from '@/server/features/accounts/second-step';
import { about, findEmployee } from '@/server/features/employees/lookup';
import { facePolicyOf } from '@/server/features/enrolment/policy';
import { handle, type KioskContext } from '@/server/http/handler';
import { pauseAfter } from '@/server/rules/guess-pause';
import { atomically, type Context } from '@/server/services/context';
import { notify } from '@/server/services/messages';
import { kioskPinApi, myKioskApi, PIN_DIGITS } from '@/shared/api/kiosks';
import { openPin } from '@/shared/sealed-pin';
import { awaitsPairing } from './pairing';
import type { Person } from './people';

type StoredPin = typeof kioskPins.$inferSelect;

const SALT_BYTES = 16;
const HASH_BYTES = 32;

const derive = promisify<string, Buffer, number, Buffer>(scrypt);
const saltedHashOf = async (pin: string, salt: Buffer) => Buffer.concat([salt, await derive(pin, salt, HASH_BYTES)]);
const saltOf = ({ saltedHash }: StoredPin) => saltedHash.subarray(0, SALT_BYTES);

const selectPin = (db: Db, employeeId: string) =>
  db.select().from(kioskPins).where(eq(kioskPins.employeeId, employeeId));

const isPaused = ({ pausedUntil }: StoredPin, now: Date) => !!pausedUntil && pausedUntil > now;

async function savePin({ db, clock }: Context, employeeId: string, pin: string) {
  const [earlier] = await selectPin(db, employeeId);
  const salt = earlier ? saltOf(earlier) : randomBytes(SALT_BYTES);
  const set = { saltedHash: await saltedHashOf(pin, salt), setAt: clock.now(), ...NO_WRONG_TRIES };
  if (earlier?.saltedHash.equals(set.saltedHash) && !earlier.wrongTries) return;
  await db
    .insert(kioskPins)
    .values({ employeeId, ...set })
    .onDuplicateKeyUpdate({ set });
}

/** Gives what is wrong, if anything. A PIN stands in for the face only of someone who is exempt from that check. */
export async function tryPin(context: KioskContext, person: Person | undefined, punchId: string, sealedPin: string) {
  const pin = openPin(sealedPin, punchId, context.kiosk.pinKey!);
  if (!person?.faceExempt || pin === undefined) return 'wrong_pin';
  return atomically(context, async ({ db, clock }) => {
    // Tries take turns, so that guesses sent together are all counted.
    const [stored] = await selectPin(db, person.id).for('update');
    if (!stored) return 'wrong_pin';
    if (isPaused(stored, clock.now())) return 'pin_paused';
    const isRight = timingSafeEqual(stored.saltedHash, await saltedHashOf(pin, saltOf(stored)));
    const wrongTries = isRight ? 0 : stored.wrongTries + 1;
    await db
      .update(kioskPins)
      .set({ wrongTries, pausedUntil: pauseAfter(wrongTries, clock.now()) })
      .where(eq(kioskPins.employeeId, person.id));
    return isRight ? undefined : 'wrong_pin';
  });
}

async function readPinState({ db, clock }: Context, employeeId: string) {
  const [policy, kioskCount, [stored]] = await Promise.all([
    facePolicyOf(db, employeeId),
    db.$count(kiosks, eq(kiosks.removed, false)),
    selectPin(db, employeeId),
  ]);
  if (policy.check !== 'exempt' || !kioskCount) return 'unneeded' as const;
  if (!stored) return 'none' as const;
  return isPaused(stored, clock.now()) ? ('paused' as const) : ('set' as const);
}

export const pinHandlers = [
  handle(kioskPinApi.get, async (context) => ({ pinState: await readPinState(context, context.input.id) })),

  handle(kioskPinApi.issue, async (context) => {
    const employee = await findEmployee(context.db, context.input.id);
    const pin = String(randomInt(10 ** PIN_DIGITS)).padStart(PIN_DIGITS, '0');
    await savePin(context, employee.id, pin);
    await notify(context, [{ employeeId: employee.id, kind: 'profile', phrase: ['kiosk_pin_issued'] }]);
    context.audit(about(employee));
    return { pin, employeeNo: employee.employeeNo };
  }),

  handle(myKioskApi.get, async (context) => {
    const { db, clock, actor } = context;
    const unpaired = await db.$count(kiosks, and(eq(kiosks.carried, true), awaitsPairing(clock.now())));
    return { pinState: await readPinState(context, actor.employeeId), mayPair: unpaired > 0 };
  }),

  handle(myKioskApi.choosePin, (context) => savePin(context, context.actor.employeeId, context.input.pin)),
];
