import { and, eq } from 'drizzle-orm';
import { isAmong } from '@/server/db/bulk';
import { employeeTerms } from '@/server/db/schema/employments';
import type { Context } from '@/server/services/context';
import { accessAmong } from '@/server/services/reach';
import { type Access, ANY_STAFF, hasPayGroup, holds, reachIn, SEES_PAY } from '@/shared/access';
import { addDays, ALL_TIME, type DateRange, overlaps } from '@/shared/calendar';
import { groupBy, idsOf } from '@/shared/collections';
import type { PersonEffect } from '@/shared/contract/preview';
import type { Measurer } from './preview';

/** By person, their past and planned time in pay groups whose pay the caller may not see. */
async function loadTimesOutOfSight({ db, caller }: Context, ids: string[]) {
  const reach = reachIn(caller.access, SEES_PAY);
  const { employeeId, term, from } = employeeTerms;
  const query = db
    .select()
    .from(employeeTerms)
    .where(and(eq(term, 'payGroupId'), isAmong(employeeId, ids)))
    .orderBy(employeeId, from);
  const moves = reach === 'everyone' ? [] : await query;
  const times = moves.flatMap((move, index) => {
    if (!move.value || hasPayGroup(reach, String(move.value))) return [];
    const next = moves[index + 1];
    const end = next?.employeeId === move.employeeId ? addDays(next.from, -1) : ALL_TIME.end;
    return { employeeId: move.employeeId, start: move.from, end };
  });
  return groupBy(times, (time) => time.employeeId);
}

function asSeenWith(access: Access, person: PersonEffect, timesAway: DateRange[] = []): PersonEffect[] {
  if (!holds(access, ANY_STAFF)) return [];
  const { payslips, posted } = person;
  const changesPay = payslips.length > 0 || posted.length > 0;
  const isOfTimeAway = [...payslips, ...posted].some((period) => timesAway.some((away) => overlaps(period, away)));
  const seesPay = holds(access, SEES_PAY) && !isOfTimeAway;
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
      const away = await loadTimesOutOfSight(outside, idsOf(people));
      const seen = effects.flatMap((person) => asSeenWith(accessOf(person), person, away.get(person.employeeId)));
      return { effects: seen, disturbed };
    };
  };
