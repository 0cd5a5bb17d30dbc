import { randomUUID } from 'node:crypto';
import type { z } from 'zod';
import { dateAt } from '@/shared/company-time';

const TEXTS = () => [
  'Example',
  randomUUID(),
  dateAt(Date.now()),
  new Date().toISOString(),
  dateAt(Date.now()).slice(0, 7),
  '08:00',
  `/media/${randomUUID()}`,
  'ana@example.test',
  'https://example.test',
  '0917 123 4567',
  'a'.repeat(64),
  ...[3, 4, 9, 10, 12].map((digits) => '1'.repeat(digits)),
];
const NUMBERS = [1, 100, 2026, 0, 300, 20];

type Some<Value> = Value extends object ? { [Key in keyof Value]?: Some<Value[Key]> } : Value;

/** Some dates and times are declared as plain text, which only their names give away. */
function suggestedBy(name) {
  if (/^(date|start$|end$)|(Date|On|From)$/.test(name)) return [dateAt(Date.now())];
  if (/^month$|^months[A-Z]|Months$/.test(name)) return [dateAt(Date.now()).slice(0, 7)];
  return /^at$|At$/.test(name) ? [new Date().toISOString()] : [];
}

/** An optional field that is given as `undefined` gets no example. */
const isLeftOut = (field, name, given = {}) =>
  field.def.type === 'optional' && name in given && given[name] === undefined;

function build(schema, given, fieldName = '') {
  const { def } = schema;
  if (given === null) return null;
  // Such a flag is either true or left out, and an example of it would always be true.
  if (def.type === 'optional' && def.innerType.def.type === 'literal') return given;
  if (def.innerType) return build(def.innerType, given, fieldName);
  switch (def.type) {
    case 'object':
      return Object.fromEntries(
        Object.entries(def.shape)
          .filter(([name, field]) => !isLeftOut(field, name, given))
          .map(([name, field]) => [name, build(field, given?.[name], name)]),
      );
    case 'array':
      return (given ?? [undefined]).map((item) => build(def.element, item, fieldName));
    case 'pipe':
      return build(def.in.def.type === 'transform' ? def.out : def.in, given);
    case 'union':
      return given ?? build(def.options[0], undefined);
    case 'intersection':
      return { ...build(def.left, given), ...build(def.right, given) };
    case 'tuple':
      return given ?? def.items.map((item) => build(item, undefined));
    case 'record':
      return (
        given ?? Object.fromEntries((def.keyType.options ?? []).map((key) => [key, build(def.valueType, undefined)]))
      );
    default: {
      const candidates = () => [
        ...(schema.options ?? def.values ?? []),
        ...suggestedBy(fieldName),
        ...TEXTS(),
        ...NUMBERS,
        false,
        null,
      ];
      return given ?? candidates().find((candidate) => schema.safeParse(candidate).success);
    }
  }
}

/** A value that fits the schema: what is `given`, and an example of everything else, with one row in each list. */
export const exampleOf = <Schema extends z.ZodType>(schema: Schema, given?: Some<z.input<Schema>>): z.input<Schema> =>
  build(schema, given);
export type Reply<Schema extends z.ZodType> = Some<z.input<Schema>>;
