import { beforeAll, expect, test } from 'vitest';
import { compareWithSource } from '@/dev/translations/compare';
import { declarationOf, parse } from '@/dev/translations/reach';
import { findSentences, sentencesIn } from '@/dev/translations/source';
import { findUnmarkedEnglish, unmarkedEnglishFrom } from '@/dev/translations/unmarked';
import { formatDay, formatLongDate, formatMinutes, formatRange } from '@/shared/format';
import { LANGUAGES, languageTagged } from '@/shared/languages';
import { inLanguage, loadAllLanguages, plural, say, t } from '@/shared/translate';

beforeAll(loadAllLanguages);

test('each language has every sentence of the source, with the same values, and no other', async () => {
  const english = findSentences();
  for (const [language, { load }] of Object.entries(LANGUAGES).filter(([, { load }]) => load))
    expect(compareWithSource(english, await load()), `${language}: see npm run translations`).toEqual({
      missing: [],
      stale: [],
      mismatched: [],
    });
});

test('that check sees a missing, stale or mismatched translation, and refuses a glued sentence', () => {
  const source = `t(late ? 'Late' : 'By {{name}}'); plural(n, 'A day', '{{count}} days'); translatable({ a: ['In'] })`;
  const sentences = {
    Late: '',
    'By {{name}}': 'Ni {{pangalan}}',
    '{{count}} days': '{{count, ng}} araw',
    Gone: 'Wala',
  };
  expect(compareWithSource(new Set(sentencesIn('a.ts', source)), { sentences })).toEqual({
    missing: ['Late', 'A day', 'In'],
    stale: ['Gone'],
    mismatched: ['By {{name}}', '{{count}} days'],
  });
  expect(() => sentencesIn('a.ts', 't(`By ${name}`)')).toThrow('{{name}}');
});

test('no route of an employee, a kiosk or the public can answer in English alone', async () => {
  expect(await findUnmarkedEnglish()).toEqual([]);
});

test('that check follows a function into other files', () => {
  const ofTheBackOffice = declarationOf('payslipHandlers', parse('server/features/payroll/payslips.ts'));
  const files = unmarkedEnglishFrom([ofTheBackOffice]).map((found) => found.split(':')[0]);
  expect(files).toContain('server/features/payroll/payslips.ts');
  expect(files).toContain('server/features/payroll/held-pay.ts');
});

test('a phone reports Filipino under two codes', () => {
  const tags = ['fil', 'fil-PH', 'tl_PH', 'TL', 'en-PH', 'fi', 'constructor', undefined];
  expect(tags.map(languageTagged)).toEqual(['fil', 'fil', 'fil', 'fil', 'en', undefined, undefined, undefined]);
});

test('dates and durations follow the reader, and nobody after them', () => {
  const word = () => [
    formatDay('2026-06-01'),
    formatLongDate('2026-12-25'),
    formatRange({ start: '2026-07-26', end: '2026-08-10' }),
    formatMinutes(100),
  ];
  expect(inLanguage('fil', word)).toEqual([
    'Lun, 1 Hun 2026',
    '25 Disyembre 2026',
    '26 Hul – 10 Ago 2026',
    '1 oras 40 min',
  ]);
  expect(() => inLanguage('fil', () => formatDay('never'))).toThrow();
  expect(word()).toEqual(['Mon, 1 Jun 2026', '25 December 2026', '26 Jul – 10 Aug 2026', '1 h 40 min']);
});

test('only one is singular, and Filipino links a number to its noun as it is said', () => {
  const counted = inLanguage('fil', () => [0, 1, 2, 1200].map((count) => plural(count, 'one', '{{count}} of them')));
  expect(counted).toEqual(['0 of them', 'one', '2 of them', '1,200 of them']);
  const longest = (maximum) => inLanguage('fil', () => t('Use at most {{maximum}} characters.', { maximum }));
  expect([longest(3), longest(14)]).toEqual(['Hanggang 3 character lang.', 'Hanggang 14 na character lang.']);
});

test('what a user typed stays as typed', () => {
  const typed = '$t(Language) {{time}} {{- time}} $& <b> a.b:c';
  expect(inLanguage('fil', () => t('24 hours from {{time}}', { time: typed }))).toBe(`24 na oras mula ${typed}`);
  expect(t('24 hours from {{time}}', { time: typed })).toBe(`24 hours from ${typed}`);
  for (const text of [typed, 'constructor', '__proto__', '']) expect(inLanguage('fil', () => say(text))).toBe(text);
});
