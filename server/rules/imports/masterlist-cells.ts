import {
  type EmployeeFields,
  EMPLOYMENT_STATUSES,
  LEAVING_REASONS,
  PAY_METHODS,
  RATE_KINDS,
  WEEKDAY_NAMES,
} from '@/shared/api/employees';
import type { ClockTime } from '@/shared/company-time';
import { formatDate } from '@/shared/format';
import { type Agency, formatGovernmentNumber, GOVERNMENT_NUMBERS } from '@/shared/government-numbers';
import { formatPeso } from '@/shared/money';
import { MASTERLIST_FIELDS, type MasterlistFields } from './masterlist-fields';

export type ListedPerson = Omit<EmployeeFields, 'effectiveFrom'> & {
  terminalNo: string | null;
  /** Their supervisor's name and number. */
  reportsTo: string | null;
};
export type ListedField = keyof MasterlistFields & keyof ListedPerson;
interface DirectoryEntry {
  id: string;
  name: string;
  archived: boolean;
  /** It is outside the caller's reach, so it is never offered to them. */
  isHidden?: boolean;
  hours?: { start: ClockTime; end: ClockTime };
}

/** The fields that name another record, with those records by id. */
export type Directory = Record<'officeIds' | 'shiftId' | 'payGroupId', Map<string, DirectoryEntry>>;

export const LISTED_FIELDS = Object.entries(MASTERLIST_FIELDS).flatMap(([name, field]) =>
  field.standsFor || field.unlisted ? [] : (name as ListedField),
);

const LABELS: Partial<Record<ListedField, Record<string, string>>> = {
  employmentStatus: EMPLOYMENT_STATUSES,
  leavingReason: LEAVING_REASONS,
  rateKind: RATE_KINDS,
  payMethod: PAY_METHODS,
};

/** What the exported masterlist holds for one of a person's fields. */
export function masterlistCell(person: ListedPerson, name: ListedField, directory: Directory): string | number | null {
  if (name === 'restDays') return person.restDays.map((day) => WEEKDAY_NAMES[day]).join(', ') || 'None';
  if (name === 'officeIds' || name === 'shiftId' || name === 'payGroupId')
    return (
      [person[name] ?? []]
        .flat()
        .map((id) => directory[name].get(id)?.name)
        .join('; ') || null
    );
  const value = person[name];
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value !== 'string') return value;
  return name in GOVERNMENT_NUMBERS ? formatGovernmentNumber(name as Agency, value) : (LABELS[name]?.[value] ?? value);
}

export function fieldInWords(person: ListedPerson, name: ListedField, directory: Directory): string {
  const [cell, { kind }] = [masterlistCell(person, name, directory), MASTERLIST_FIELDS[name]];
  if (cell === null) return 'none';
  return kind === 'amount' ? formatPeso(Number(cell)) : kind === 'date' ? formatDate(String(cell)) : String(cell);
}
