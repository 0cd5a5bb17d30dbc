import { z } from 'zod';
import { codesOf } from '@/shared/collections';
import { withCompanyOffset } from '@/shared/company-time';
import { formatPeso, pesos } from '@/shared/money';
import { say, t, translatable, type Translatable, type Words } from '@/shared/translate';

const OUT_OF_BOUNDS: Record<string, Record<'tooSmall' | 'tooBig', Translatable>> = translatable({
  string: { tooSmall: 'Use at least {{minimum}} characters.', tooBig: 'Use at most {{maximum}} characters.' },
  array: { tooSmall: 'Choose at least {{minimum}}.', tooBig: 'Choose at most {{maximum}}.' },
  number: { tooSmall: 'Enter at least {{minimum}}.', tooBig: 'Enter at most {{maximum}}.' },
});

// These messages stand under form fields, so they replace zod's technical ones.
z.config({
  // A strict content policy forbids the code generation that zod tries first.
  jitless: typeof document !== 'undefined',
  customError(issue) {
    if (issue.input === undefined || issue.input === null || issue.input === '')
      return translatable('This is required.');
    if (issue.code === 'invalid_type' && issue.expected === 'number') return translatable('Enter a number.');
    if (issue.code === 'invalid_type' && issue.expected === 'int') return translatable('Enter a whole number.');
    if (issue.code === 'invalid_value') return translatable('Choose one of the options.');
    if (issue.code === 'invalid_format' && issue.format === 'uuid')
      return translatable('This link or choice is not valid.');
    if (issue.code !== 'too_small' && issue.code !== 'too_big') return undefined;
    const sentences = OUT_OF_BOUNDS[issue.origin === 'string' || issue.origin === 'array' ? issue.origin : 'number']!;
    return issue.code === 'too_small'
      ? t(sentences.tooSmall, { minimum: String(issue.minimum) })
      : t(sentences.tooBig, { maximum: String(issue.maximum) });
  },
});

const LARGEST_AMOUNT = pesos(1_000_000_000);

export const id = z.uuid();
export const withId = z.object({ id });
export const text = (longest = 100) => z.string().trim().min(1).max(longest);
export const reason = text(500);
export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(190)
  .regex(z.regexes.unicodeEmail, translatable('Enter an e-mail address.'))
  .regex(/^[^,;<>()]+$/, translatable('Enter one e-mail address.'));
export const phone = z
  .string()
  .trim()
  .regex(/^\+?[\d ()-]{7,20}$/, translatable('Enter a phone number, such as 0917 123 4567.'));
export const wholeNumber = (least: number, most: number) => z.number().int().min(least).max(most);
export const oneOf = <Code extends string>(labels: Record<Code, unknown>) => z.enum(codesOf(labels));
/** Left out and null mean the same. */
export const optional = <Schema extends z.ZodType>(schema: Schema) => schema.nullable().default(null);

/**
 * A rule across the named fields, which blames one by its dotted path. Zod's own refinements wait until every field is
 * filled in; this waits only for those that it reads, so that a form shows all its errors at once.
 */
export const across = <Fields, Name extends keyof Fields>(
  names: Name[],
  rule: (fields: Pick<Fields, Name>, refuse: (field: string, message: string) => void) => void,
) =>
  z.superRefine<Fields>(
    (fields, context) =>
      rule(fields, (field, message) => context.addIssue({ code: 'custom', path: field.split('.'), message })),
    { when: ({ issues }) => issues.every(({ path }) => path?.length && !names.includes(path[0] as Name)) },
  );

export const calendarDate = z.iso
  .date({ error: (issue) => (issue.input ? translatable('Choose a date.') : undefined) })
  .refine((date) => date >= '1900-01-01' && date < '2100-01-01', translatable('Choose a date between 1900 and 2099.'));
export const calendarMonth = z
  .string()
  .max(7)
  .regex(/^20\d\d-(0[1-9]|1[0-2])$/, translatable('Choose a month.'));
export const clockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, translatable('Choose a time.'));
const instantWrittenAs = (written: z.ZodISODateTime) =>
  z.codec(written, z.date(), { decode: (text) => new Date(text), encode: (date) => withCompanyOffset(date) });
/** For a reply's times that follow from a date, and so can lie wherever that can. */
export const anyInstant = instantWrittenAs(z.iso.datetime({ offset: true }));
export const instant = instantWrittenAs(
  z.iso
    .datetime({ offset: true })
    .max(40)
    .regex(/^(19[7-9]|20\d)\d/, translatable('Choose a time between 1970 and 2099.')),
);

/** Text in a reply, which is worded in the caller's language as it is sent. */
export const words = z.codec(z.string(), z.custom<Words>(), { decode: (said) => said, encode: say });

export const centavos = z.number().int();
export const amount = z
  .number({ error: (issue) => (issue.input ? translatable('Enter an amount, such as 1,234.50.') : undefined) })
  .int()
  .min(0, translatable('Enter an amount that is not negative.'))
  .max(LARGEST_AMOUNT, { error: () => t('Enter at most {{maximum}}.', { maximum: formatPeso(LARGEST_AMOUNT) }) });
export const positiveAmount = amount.min(1, translatable('Enter an amount above zero.'));

/** A query string carries these as text. */
export const queryNumber = (least: number, most: number) => z.coerce.number<number>().int().min(least).max(most);
export const queryFlag = z.union([z.boolean(), z.string().max(8).pipe(z.stringbool())]);

/** A whole value as JSON, in a query string or a screen's address. */
export const asJson = <Schema extends z.ZodType>(schema: Schema) =>
  z
    .string()
    .max(12_000)
    .transform((json): unknown => {
      try {
        return JSON.parse(json);
      } catch {
        return json;
      }
    })
    .pipe(schema as z.ZodType<z.output<Schema>>);
