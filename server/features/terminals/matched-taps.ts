import { and, between, eq, isNull, ne, sql } from 'drizzle-orm';
import { isAmong } from '@/server/db/bulk';
import { terminalNumbers } from '@/server/db/schema/imports';
import { punches } from '@/server/db/schema/punches';
import { terminalTaps as taps, terminalUsers as users } from '@/server/db/schema/terminals';
import type { Context } from '@/server/services/context';
import { ofPeopleInReach } from '@/server/services/reach';
import { DUPLICATE_WITHIN_MIN } from '@/shared/attendance/punch-order';
import { idsOf } from '@/shared/collections';
import { countTaps, WAITING_AGAIN } from './counted-taps';
import { loadTapsToDecide } from './waiting';

/** After a wrong match, HR voids the punches and gives the number to its owner. Their taps then wait to be accepted for the owner. */
async function offerVoidedTaps(context: Context, terminalIds: string[], numbers: string[]) {
  const { db } = context;
  const lastRepeat = sql`${punches.at} + interval ${DUPLICATE_WITHIN_MIN + 1} minute`;
  const voided = await db
    .select({ id: taps.id })
    .from(punches, { forceIndex: 'punches_by_status' })
    .innerJoin(
      terminalNumbers,
      and(eq(terminalNumbers.officeId, punches.officeId), eq(terminalNumbers.terminalNo, punches.terminalNo)),
    )
    .innerJoin(
      taps,
      and(
        eq(taps.employeeId, punches.employeeId),
        eq(taps.terminalNo, punches.terminalNo),
        between(taps.at, punches.at, lastRepeat),
      ),
    )
    .where(
      and(
        eq(punches.status, 'voided'),
        isAmong(punches.terminalNo, numbers),
        ne(terminalNumbers.employeeId, punches.employeeId),
        ofPeopleInReach(context, punches.employeeId),
        isAmong(taps.terminalId, terminalIds),
      ),
    );
  await db
    .update(taps)
    .set({ ...WAITING_AGAIN, hold: 'rematched' })
    .where(isAmong(taps.id, idsOf(voided)));
}

/** The taps that waited only for these numbers to be matched become punches. Call it as `countTaps`. */
export async function followMatches(context: Context, terminalIds: string[], numbers: string[]) {
  const { db } = context;
  await db
    .update(users)
    .set({ ignored: false })
    .where(and(isAmong(users.terminalId, terminalIds), isAmong(users.terminalNo, numbers)));
  await offerVoidedTaps(context, terminalIds, numbers);
  const unmatched = and(isAmong(taps.terminalId, terminalIds), isAmong(taps.terminalNo, numbers), isNull(taps.hold));
  const waiting = await loadTapsToDecide(db, unmatched, 'terminal');
  const countable = waiting.filter(({ obstacle }) => !obstacle);
  await countTaps(context, countable, 'terminal');
}
