import { wireSchemaOf } from '@/scripts/contract';

const TEXTS = [
  '',
  ' ',
  '\0',
  'a\r\nBcc: b@example.test',
  "' or 1=1 -- ?",
  '%_\\',
  '=1+1',
  '<b>&',
  '😀ñ',
  '__proto__',
  'constructor',
  'NaN',
  '1e999',
  'x'.repeat(5000),
];
const DATES = [
  '0000-00-00',
  '1900-01-01',
  '1969-12-31',
  '2024-02-29',
  '2026-02-30',
  '2026-06-01',
  '2099-12-31',
  '9999-12-31',
];
const TIMES = ['00:00', '23:59', '24:00', '1970-01-01T00:00:00+14:00', '2099-12-31T23:59:59.999999-12:00'];
const NUMBERS = [0, -1, 1, 0.5, 1e-320, 2 ** 31, 2 ** 53, -1e308];
const SHAPES = [undefined, null, true, false, [], [[]], [null], {}, { length: 1e9 }];
const UNKNOWN_IDS = [
  '00000000-0000-0000-0000-000000000000',
  '0198C0DE-0000-7000-8000-000000000000',
  `/media/${'-'.repeat(36)}`,
];

export const ODD_CELLS = [...TEXTS, ...DATES, ...TIMES, ...NUMBERS].map(String);

/** Each field of an input, at any depth, as its path and one of the forms that it may take. */
export function* fieldsOf(schema, path = []) {
  for (const form of schema.anyOf ?? schema.oneOf ?? []) yield* fieldsOf(form, path);
  for (const [name, inner] of Object.entries(schema.properties ?? {})) yield* fieldsOf(inner, [...path, name]);
  if (schema.items) yield* fieldsOf(schema.items, [...path, 0]);
  for (const [index, inner] of (schema.prefixItems ?? []).entries()) yield* fieldsOf(inner, [...path, index]);
  if (schema.additionalProperties)
    yield* fieldsOf(schema.additionalProperties, [...path, schema.propertyNames?.enum?.[0] ?? 'key']);
  if (path.length && !schema.anyOf && !schema.oneOf) yield { path, form: schema };
}

const edgesOf = (form, usual) => [
  ...(form.enum ?? []),
  ...[form.minimum, form.maximum].filter(Number.isFinite),
  ...(form.maxLength ? ['x', '₱', 'İ'].map((letter) => letter.repeat(form.maxLength)) : []),
  ...(Array.isArray(usual) ? [[...usual, ...usual]] : []),
  ...(typeof usual === 'string' ? [usual.toUpperCase()] : []),
];

function withValue(whole, [key, ...rest], value) {
  const copy = typeof key === 'number' ? [...(whole ?? [])] : { ...whole };
  copy[key] = rest.length ? withValue(copy[key], rest, value) : value;
  return copy;
}

/** Every way of spoiling one field of an input that works. `ids` are those of real records of every kind. */
export const spoiledInputs = (route, input, ids) =>
  [...fieldsOf(wireSchemaOf(route.input))].flatMap(({ path, form }) => {
    const usual = path.reduce((part, key) => part?.[key], input);
    const values = [
      TEXTS,
      NUMBERS,
      SHAPES,
      edgesOf(form, usual),
      form.pattern ? [...DATES, ...TIMES, ...UNKNOWN_IDS, ...ids] : [],
    ].flat();
    return values.map((value) => ({
      what: `${path.join('.')} = ${JSON.stringify(value)?.slice(0, 40)}`,
      make: () => withValue(input, path, value),
    }));
  });
