import { isDeepStrictEqual } from 'node:util';
import type { Change } from '@/server/services/audit';
import type { Context } from '@/server/services/context';
import { accessAmong } from '@/server/services/reach';
import { type Access, holds } from '@/shared/access';
import { BLANK_RECORD } from '@/shared/api/employees';
import { forbidden } from '@/shared/contract/api-error';
import { mayChange, maySee, partsHolding, RECORD_PARTS, type RecordPart } from '@/shared/record-parts';

/** The caller's permissions that reach this person. */
export const accessTo = async (context: Context, id: string) => (await accessAmong(context, [id]))(id);

export const partNotAllowed = (access: Access, parts: RecordPart[]) =>
  parts.map((part) => RECORD_PARTS[part]).find(({ changedWith }) => !holds(access, changedWith));

export function refuseOthersFields(access: Access, fields: string[], whose = 'this person') {
  const part = partNotAllowed(access, partsHolding(fields));
  if (part) throw forbidden(`Your role can’t change the ${part.noun} of ${whose}.`);
}

const isBlank = (field: string, value: unknown) =>
  value === undefined || value === null || isDeepStrictEqual(value, BLANK_RECORD[field]);

export const filledFieldsOf = (fields: object) =>
  Object.entries(fields).flatMap(([field, value]) => (isBlank(field, value) ? [] : field));

/**
 * Gives what was sent, with the stored value of each field that is another role's. Such a field must come as the caller
 * was shown it: unchanged, or blank where it is hidden, so that no refusal tells a right guess from a wrong one.
 */
export function keepingOthersFields<Fields extends object>(access: Access, sent: Fields, stored: object): Fields {
  const others = Object.entries(sent).filter(([field]) => !mayChange(access, field));
  const isAsShown = (field: string, value: unknown) =>
    maySee(access, field) ? isDeepStrictEqual(value, Reflect.get(stored, field)) : isBlank(field, value);
  refuseOthersFields(
    access,
    others.flatMap(([field, value]) => (isAsShown(field, value) ? [] : field)),
  );
  return { ...sent, ...Object.fromEntries(others.map(([field]) => [field, Reflect.get(stored, field)])) };
}

/** For the audit log: a change to someone's record is for those who may see one of the fields that it changed. */
export function asRecordChange<Entry extends Change>(entry: Entry): Entry {
  const before: Record<string, unknown> = { ...(entry.before as object) };
  const after: Record<string, unknown> = { ...(entry.after as object) };
  const named = Object.keys({ ...before, ...after });
  const changed = partsHolding(named.filter((field) => !isDeepStrictEqual(before[field], after[field])));
  const parts = changed.length ? changed : partsHolding(named);
  if (!parts.length) return entry;
  const movingBetween = [before.payGroupId, after.payGroupId].filter((id) => typeof id === 'string');
  return { ...entry, movingBetween, seenWith: parts.flatMap((part) => RECORD_PARTS[part].seenWith) };
}
