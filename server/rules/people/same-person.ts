import type { CalendarDate } from '@/shared/calendar';
import { codesOf } from '@/shared/collections';
import { type Agency, GOVERNMENT_NUMBERS } from '@/shared/government-numbers';
import { isWholeFit, type Named, nameFit } from './name-fit';

/** What stays with a person for life, whatever their name or employee number. */
export const LIFELONG_DETAILS = ['birthDate' as const, ...codesOf(GOVERNMENT_NUMBERS)];
type LifelongDetail = (typeof LIFELONG_DETAILS)[number];
type Details = { birthDate?: CalendarDate | null } & Partial<Record<Agency, string | null>>;

const TIN_WITHOUT_BRANCH = 9;

/** Undefined for a blank, and for the zeros that lists hold in place of a number. */
export function detailOf(details: Details, name: LifelongDetail) {
  const value = name === 'tin' ? details.tin?.slice(0, TIN_WITHOUT_BRANCH) : details[name];
  return value && !/^(\d)\1*$/.test(value) ? value : undefined;
}

/** Of the details that both have. */
export function compareDetails(a: Details, b: Details) {
  const shared = LIFELONG_DETAILS.filter((name) => detailOf(a, name) && detailOf(b, name));
  return {
    agreeing: shared.filter((name) => detailOf(a, name) === detailOf(b, name)),
    differing: shared.filter((name) => detailOf(a, name) !== detailOf(b, name)),
  };
}

/** Twins share a surname and a birth date, so part of a name needs two details to agree. */
export function isSamePerson(added: Named & Details, stored: Named & Details) {
  const { agreeing, differing } = compareDetails(added, stored);
  if (agreeing.length < Math.max(1, differing.length)) return false;
  const fit = nameFit(`${added.firstName}, ${added.lastName}, ${added.suffix ?? ''}`, stored);
  return isWholeFit(fit) || (fit !== 'none' && agreeing.length > 1);
}
