import { entriesOf, termOn } from '@/server/rules/employee-terms';
import { accessWhileIn } from '@/server/rules/people/placement';
import type { Access } from '@/shared/access';
import type { CalendarDate } from '@/shared/calendar';
import { maySee } from '@/shared/record-parts';
import type { History, PaidEmployment } from './history';

/**
 * Takes one field's entries, oldest first, and gives those that the reader may see. A rate that held only while the
 * person was in another's pay group is left out.
 */
export const entriesSeen = <Entry extends { from: CalendarDate }>(
  access: Access,
  { terms }: History,
  field: string,
  entries: Entry[],
) =>
  entries.filter(({ from }, index) => {
    const next = entries[index + 1];
    const moves = entriesOf(terms, 'payGroupId').filter((move) => move.from > from && (!next || move.from < next.from));
    const groups = [termOn(terms, 'payGroupId', from), ...moves.map(({ value }) => value)].filter((id) => id !== null);
    return (groups.length ? groups : [null]).some((id) => maySee(accessWhileIn(access, id), field));
  });

/** Leaving pay goes by the pay group of the last day. */
export const accessToLeaving = (access: Access, { terms }: History, { separatedOn }: PaidEmployment) =>
  accessWhileIn(access, separatedOn && termOn(terms, 'payGroupId', separatedOn));
