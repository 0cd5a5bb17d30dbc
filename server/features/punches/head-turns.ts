import { randomInt } from 'node:crypto';
import { and, eq, lte } from 'drizzle-orm';
import { newId } from '@/server/db/columns';
import type { Db } from '@/server/db/connection';
import { headTurnOffices, headTurns } from '@/server/db/schema/face-checks';
import type { StoredPunch } from '@/server/db/schema/punches';
import type { FacePolicy } from '@/server/features/enrolment/policy';
import type { Context } from '@/server/services/context';
import { headTurn } from '@/shared/api/face-check';

/** More than a day offline needs. */
const IN_HAND = 12;
const SIDES = headTurn.shape.side.options;

export const anySide = () => SIDES[randomInt(SIDES.length)]!;

/** Gives the test of whether this person's punches at an office need a head turn. */
export async function loadTurnRule(db: Db, { check, turnOwed }: FacePolicy) {
  const strict = await db.select().from(headTurnOffices);
  return (officeId: string | null) =>
    check !== 'exempt' && (check === 'head_turn' || turnOwed || strict.some((office) => office.officeId === officeId));
}

/** Keeps a phone supplied while head turns are due, so that it can ask for them offline. */
export async function handOutTurns({ db, clock }: Context, employeeId: string, due: boolean) {
  const own = eq(headTurns.employeeId, employeeId);
  const unused = await db.select().from(headTurns).where(own).orderBy(headTurns.id);
  if (!due) {
    if (unused.length) await db.delete(headTurns).where(own);
    return [];
  }
  const added = Array.from({ length: IN_HAND - unused.length }, () => ({
    id: newId(),
    employeeId,
    side: anySide(),
    issuedAt: clock.now(),
  }));
  if (added.length) await db.insert(headTurns).values(added);
  return [...unused, ...added];
}

/** The side of an unused head turn of this employee's, which is then used up. */
export async function spendTurn(db: Db, employeeId: string, id: string) {
  const [turn] = await db
    .select()
    .from(headTurns)
    .where(and(eq(headTurns.id, id), eq(headTurns.employeeId, employeeId)))
    .for('update');
  if (turn) await db.delete(headTurns).where(eq(headTurns.id, id));
  return turn?.side;
}

/** Whether the phone had been handed head turns by the time of a punch. A kiosk is handed none. */
export const heldTurnsAt = async (db: Db, { employeeId, at, kioskId }: StoredPunch) =>
  !kioskId && (await db.$count(headTurns, and(eq(headTurns.employeeId, employeeId), lte(headTurns.issuedAt, at)))) > 0;
