import { and, eq } from 'drizzle-orm';
import { isAmong } from '@/server/db/bulk';
import { employeeTerms } from '@/server/db/schema/employments';
import type { Context } from '@/server/services/context';
import { accessAmong } from '@/server/services/reach';
import { type Access, ANY_STAFF, hasPayGroup, holds, reachIn, SEES_PAY } from '@/shared/access';
import type { CalendarDate } from '@/shared/calendar';
import { groupBy, idsOf } from '@/shared/collections';
import type { PersonEffect } from '@/shared/contract/preview';
import type { Measurer } from './preview';

/** By person, the planned moves into pay groups whose pay the caller may not see. */
async function loadMovesOutOfSight({ db, caller }: Context, ids: string[]) {
  const reach = reachIn(caller.access, SEES_PAY);
  const { employeeId, term, planned } = employeeTerms;
  const isPlannedMove = and(eq(term, 'payGroupId'), eq(planned, true), isAmong(employeeId, ids));
  const moves = reach === 'everyone' ? [] : await db.select().from(employeeTerms).where(isPlannedMove);
  return groupBy(
    moves.filter(({ value }) => value && !hasPayGroup(reach, String(value))),
    (move) => move.employeeId,
  );
}

function asSeenWith(access: Access, person: PersonEffect, movesAway: { from: CalendarDate }[] = []): PersonEffect[] {
  if (!holds(access, ANY_STAFF)) return [];
  const { payslips, posted } = person;
  const changesPay = payslips.length > 0 || posted.length > 0;
  const seesPay = holds(access, SEES_PAY) && !movesAway.some(({ from }) => payslips.some(({ end }) => end >= from));
  return [changesPay && !seesPay ? { ...person, payslips: [], posted: [], payUnseen: true } : person];
}

/**
 * Measures, and keeps only what the caller may see. Hidden pesos go before anything is added up, since a total, the order
 * of the list or the digest in a token would each give them away.
 */
export const readingAsSeen =
  (measurer: Measurer): Measurer['read'] =>
  async (inside, people, options) => {
    const compare = await measurer.read(inside, people, options);
    // Someone new exists only inside the trial, and someone deleted only outside it.
    const accessAfter = await accessAmong(inside, idsOf(people));
    return async (outside) => {
      const { effects, disturbed } = await compare(outside);
      const accessBefore = await accessAmong(outside, idsOf(people));
      const accessOf = ({ employeeId }: PersonEffect) => ({ ...accessBefore(employeeId), ...accessAfter(employeeId) });
      const moves = await loadMovesOutOfSight(outside, idsOf(people));
      const seen = effects.flatMap((person) => asSeenWith(accessOf(person), person, moves.get(person.employeeId)));
      return { effects: seen, disturbed };
    };
  };
