import { type TermEntry, termOn } from '@/server/rules/employee-terms';
import { departmentKey } from '@/shared/access';
import { type Group, GROUP_KINDS, type GroupKind, kindOf } from '@/shared/api/groups';
import type { CalendarDate } from '@/shared/calendar';
import { codesOf } from '@/shared/collections';

const TERM_OF = { department: 'department', officeId: 'homeOfficeId', payGroupId: 'payGroupId' } as const;
const KINDS = codesOf(GROUP_KINDS);

/** The dated terms that say which groups a person is in. */
export const GROUP_TERMS = Object.values(TERM_OF);

/** The database tells departments and positions apart by neither case nor accents. */
export const isSameName = (one: string, other: string | null) =>
  other !== null && (one === other || departmentKey(one) === departmentKey(other));

export const groupsOn = (terms: TermEntry[], date: CalendarDate): Record<GroupKind, string | null> => ({
  department: termOn(terms, TERM_OF.department, date),
  officeId: termOn(terms, TERM_OF.officeId, date),
  payGroupId: termOn(terms, TERM_OF.payGroupId, date),
});

/** `held` is one group, or all of a person's. */
export function isAmongGroups(group: Group, held: Group) {
  const kind = kindOf(group);
  return kind === 'department' ? isSameName(group.department!, held.department) : group[kind] === held[kind];
}

/** For each of a person's groups on a date, closest first, the last of the entries that is for it. */
export function entriesForGroups<Entry extends Group>(entries: Entry[], terms: TermEntry[], date: CalendarDate) {
  const held = groupsOn(terms, date);
  const theirs = entries.filter((entry) => isAmongGroups(entry, held));
  return KINDS.flatMap((kind) => theirs.findLast((entry) => entry[kind]) ?? []);
}
