import { isDeepStrictEqual } from 'node:util';
import type { ChangedField } from '@/shared/api/audit';
import { dateAt } from '@/shared/company-time';
import { calendarDate, clockTime, instant } from '@/shared/contract/fields';
import { formatClock, formatDate, formatMinutes, formatTime } from '@/shared/format';
import { formatPeso } from '@/shared/money';
import { CODE_FIELDS, FIELD_NAMES, HIDDEN_FIELD, MONEY_FIELD } from './vocabulary';

type NameOf = (id: string) => string;

const MOST_LISTED = 30;

const isGroup = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** The key may be someone's own text, such as `constructor`. */
const lookUp = <Value>(table: Record<string, Value>, key: string) =>
  Object.hasOwn(table, key) ? table[key] : undefined;

function spellOut(name: string) {
  const words = name
    .replace(/[A-Z]|\d+/g, ' $&')
    .replaceAll('_', ' ')
    .trim()
    .toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

function fieldName(field: string) {
  if (calendarDate.safeParse(field).success) return formatDate(field);
  if (!/^[a-z]\w*$/.test(field)) return field;
  return lookUp(FIELD_NAMES, field) ?? spellOut(field.replace(/Ids$/, 's').replace(/(Id|Url|Min|M)$/, ''));
}

function numberInWords(value: number, path: string[]) {
  const field = path.at(-1) ?? '';
  if (path.some((part) => MONEY_FIELD.test(part))) return formatPeso(value);
  if (field.endsWith('Min')) return formatMinutes(value);
  return field.endsWith('M') ? `${value} m` : String(value);
}

function textInWords(value: string, field: string, nameOf: NameOf) {
  const codes = lookUp(CODE_FIELDS, field);
  if (codes) {
    const known = lookUp(codes, value) ?? (/^[a-z_]+$/.test(value) ? spellOut(value) : value);
    return typeof known === 'string' ? known : known.label;
  }
  if (/Ids?$/.test(field)) return field === 'deviceId' ? 'Registered' : nameOf(value);
  if (field.endsWith('Url')) return 'Attached';
  if (!/^\d+[-:]/.test(value)) return value;
  if (calendarDate.safeParse(value).success) return formatDate(value);
  if (clockTime.safeParse(value).success) return formatClock(value);
  return instant.safeParse(value).success ? `${formatDate(dateAt(value))} at ${formatTime(value)}` : value;
}

function valueInWords(value: unknown, path: string[], nameOf: NameOf): string | null {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'number') return numberInWords(value, path);
  if (typeof value === 'string') return textInWords(value, path.at(-1) ?? '', nameOf);
  if (isGroup(value))
    return changesInWords({ after: value }, nameOf)
      .map(({ field, after }) => `${field}: ${after}`)
      .join(', ');
  if (!Array.isArray(value) || !value.length) return null;
  const listed = value.slice(0, MOST_LISTED).map((item) => valueInWords(item, path, nameOf));
  if (value.length > MOST_LISTED) listed.push(`and ${(value.length - MOST_LISTED).toLocaleString('en-US')} more`);
  return listed.join(isGroup(value[0]) ? '\n' : ', ');
}

/** The fields that differ. Of something added or deleted, only those that hold anything. */
export function changesInWords(
  { before, after }: { before?: unknown; after?: unknown },
  nameOf: NameOf,
  path: string[] = [],
): ChangedField[] {
  if (isGroup(before) || isGroup(after)) {
    const [old, current] = [isGroup(before) ? before : {}, isGroup(after) ? after : {}];
    return Object.keys({ ...old, ...current })
      .filter((field) => !HIDDEN_FIELD.test(field))
      .flatMap((field) => changesInWords({ before: old[field], after: current[field] }, nameOf, [...path, field]));
  }
  const oneSided = before === undefined || after === undefined;
  if ((oneSided && !before && !after) || isDeepStrictEqual(before, after)) return [];
  const change = {
    field: path.map(fieldName).join(' · ') || 'Details',
    before: valueInWords(before, path, nameOf),
    after: valueInWords(after, path, nameOf),
  };
  return (change.before ?? change.after) === null ? [] : [change];
}
