import { accessAmong } from '@/server/services/reach';
import { type Access, ANY_STAFF, holds, SEES_PAY } from '@/shared/access';
import { idsOf } from '@/shared/collections';
import type { PersonEffect } from '@/shared/contract/preview';
import type { Measurer } from './preview';

function asSeenWith(access: Access, person: PersonEffect): PersonEffect[] {
  if (!holds(access, ANY_STAFF)) return [];
  const changesPay = person.payslips.length > 0 || person.posted.length > 0;
  return [changesPay && !holds(access, SEES_PAY) ? { ...person, payslips: [], posted: [], payUnseen: true } : person];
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
      return { effects: effects.flatMap((person) => asSeenWith(accessOf(person), person)), disturbed };
    };
  };
