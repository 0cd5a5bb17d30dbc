import { createInstance } from 'i18next';
import { codesOf } from './collections';
import { type Language, LANGUAGES } from './languages';

const NAMESPACE = 'translation';

// An English sentence is its own key, so its full stops and colons separate nothing.
const i18n = createInstance();
void i18n.init({
  initAsync: false,
  resources: {},
  lng: 'en',
  fallbackLng: false,
  keySeparator: false,
  nsSeparator: false,
  ignoreJSONStructure: false,
  interpolation: { escapeValue: false },
});

export const isLoaded = (language: Language) =>
  !LANGUAGES[language].load || i18n.hasResourceBundle(language, NAMESPACE);

export async function loadLanguage(language: Language) {
  if (isLoaded(language)) return;
  const { sentences, formats = {} } = await LANGUAGES[language].load!();
  for (const [name, format] of Object.entries(formats))
    i18n.services.formatter?.add(name, (value) => format(String(value)));
  i18n.addResourceBundle(language, NAMESPACE, sentences);
}

export const loadAllLanguages = () => Promise.all(codesOf(LANGUAGES).map(loadLanguage));

let readersLanguage: Language = 'en';

/** Only the app calls this. A server has many readers at once, and words for each with `inLanguage`. */
export function setReadersLanguage(language: Language) {
  readersLanguage = language;
}

export type Synchronous<Result> = Result extends PromiseLike<unknown> ? never : Result;

/** Words something for one reader. `word` can't be asynchronous, so no other work ever sees their language. */
export function inLanguage<Worded>(language: Language, word: () => Synchronous<Worded>): Worded {
  const outer = readersLanguage;
  readersLanguage = language;
  try {
    return word();
  } finally {
    readersLanguage = outer;
  }
}

type Values = Record<string, string | number>;

function translate(english: string, values?: Values): string {
  // A large report words millions of things, all in English, and i18next takes 8 µs for each.
  if (readersLanguage === 'en')
    return values ? english.replace(/\{\{(\w+)\}\}/g, (_, name: string) => `${values[name]}`) : english;
  return i18n.t(english, { lng: readersLanguage, replace: values, skipInterpolation: !values });
}

type NamesIn<English> = English extends `${string}{{${infer Name}}}${infer Rest}` ? Name | NamesIn<Rest> : never;
type ValuesNamed<Name extends string> = [Name] extends [never] ? [] : [values: Record<Name, string | number>];

declare const marked: unique symbol;
/** English that every language's file has. */
export type Translatable = string & { [marked]: true };
type Marked<English> = English extends string
  ? Translatable
  : English extends object
    ? { [Key in keyof English]: Marked<English[Key]> }
    : English;

/** Marks a sentence, or every string in a table, that is written before its reader is known. `t` words it later. */
export const translatable = <English>(english: English) => english as Marked<English>;

/** A whole sentence or label in the reader's language: `t('Sent to {{name}}.', { name })`. */
export function t(english: Translatable, values?: Values): string;
export function t<English extends string>(
  english: string extends English ? never : English,
  ...values: ValuesNamed<NamesIn<English>>
): string;
export function t(english: string, values?: Values) {
  return translate(english, values);
}

/** `1,200` */
export const formatCount = (count: number) => (count < 1000 ? String(count) : count.toLocaleString('en-US'));

/**
 * `plural(days, '{{count}} day left', '{{count}} days left')`. The first is for exactly one. i18next's own plurals need
 * `Intl.PluralRules`, which phones may lack, and by which Filipino's "one" is also 2, 3 and 5.
 */
export function plural<One extends string, Many extends string>(
  count: number,
  one: One,
  many: Many,
  ...values: ValuesNamed<Exclude<NamesIn<One | Many>, 'count'>>
) {
  return translate(count === 1 ? one : many, { ...(values as Values[])[0], count: formatCount(count) });
}

/** Words that wait for their reader: `translatable('…')`, or with values `() => t('…', values)`. Other text stays English. */
export type Words = string | (() => string);
export const say = (words: Words) => (typeof words === 'string' ? translate(words) : words());
