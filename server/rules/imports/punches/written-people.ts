import { type Cell, type Read, readIdentifier, squashed, textOf, Unreadable } from '@/server/rules/imports/cells';
import { terminalNo as terminalNumber, withoutLeadingZeros } from '@/shared/api/terminal-numbers';
import type { PersonField } from './headings';

/** All that a file says of whose a punch is. */
export interface WrittenPerson {
  terminalNo?: string;
  employeeNo?: string;
  name?: string;
}

export type PersonCells = Partial<Record<PersonField, Cell>>;

const LONGEST_NAME = 120;
const PLACE_IN_LIST = /^\d{1,3}[.)] ?(?=\p{L})/u;
const NUMBER_BESIDE_NAME = /^([\w-]*\d)(?:\W+|$)|\(([\w-]*\d)\)$/;

function numberIn(cell: Cell | undefined) {
  if (cell === null || cell === undefined) return undefined;
  if (typeof cell !== 'string') return readIdentifier(cell);
  return readIdentifier(/^\d{1,3}( \d{3})+$/.test(cell) ? cell.replaceAll(' ', '') : cell.slice(0, LONGEST_NAME));
}

export function personOf(cells: PersonCells): Read<WrittenPerson> | undefined {
  const user = numberIn(cells.terminalNo);
  const employee = numberIn(cells.employeeNo);
  if (user instanceof Unreadable) return user;
  if (employee instanceof Unreadable) return employee;

  // Beside a column for one part, “Name” holds the other.
  const parts = cells.lastName ? [cells.lastName, cells.firstName ?? cells.name] : [cells.name, cells.firstName];
  const written = parts
    .filter(Boolean)
    .map(textOf)
    .join(', ')
    .replaceAll('_', ' ')
    .replace(PLACE_IN_LIST, '')
    .trim()
    .slice(0, LONGEST_NAME);
  const [, before, after] = NUMBER_BESIDE_NAME.exec(written) ?? [];
  const name = written.replace(NUMBER_BESIDE_NAME, '').trim();
  const terminalNo = terminalNumber.safeParse(user).data;
  const employeeNo = employee ?? (terminalNo ? undefined : (user ?? before ?? after));
  const hasName = /\p{L}/u.test(name);
  return terminalNo || employeeNo || hasName ? { terminalNo, employeeNo, name: hasName ? name : undefined } : undefined;
}

/** The same for one person on any sheet of a file. */
export const personKey = ({ terminalNo, employeeNo, name }: WrittenPerson) =>
  terminalNo ?? (employeeNo ? withoutLeadingZeros(employeeNo) : squashed(name));
