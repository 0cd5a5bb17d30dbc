import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isDayOrTime, joinDayColumns } from '@/app/admin/timesheet/pasted-days';
import { readBlock } from '@/components/grid/clipboard';
import { pastedLines } from '@/components/grid/pasted-people';
import { only } from '@/components/grid/selection';
import { planDay } from '@/server/rules/attendance/plan';
import { readTimes, writeTimes } from '@/server/rules/timesheet/typed-times';
import { clockOf, dateOfMinute } from '@/shared/company-time';
import { readFigure } from '@/shared/time-figures';
import { readTypedDay, timesIn } from '@/shared/typed-day';
import { at, DAY_SHIFT, factsOf, june, NIGHT_SHIFT, shiftOf } from '@/test/support/attendance';

const DUTY = shiftOf('07:00', '07:00');
const planOf = (shift) => planDay(factsOf([], { shift }), june(2));

function read(shift, text) {
  const typed = readTypedDay(text);
  if (typed.kind !== 'times') return typed.kind;
  const { clockings, doubt } = readTimes(typed.times, planOf(shift));
  return doubt ? 'doubt' : clockings.map((each) => `${dateOfMinute(each.at).at(-1)} ${clockOf(each.at)}`).join(', ');
}

test.each([
  ['8-5', DAY_SHIFT, '2 08:00, 2 17:00'],
  ['8:15-12 1-5', DAY_SHIFT, '2 08:15, 2 12:00, 2 13:00, 2 17:00'],
  ['8a-5p', DAY_SHIFT, '2 08:00, 2 17:00'],
  ['08:00-05:00', DAY_SHIFT, '2 08:00, 2 17:00'],
  ['0758 1702', DAY_SHIFT, '2 07:58, 2 17:02'],
  ['815-530', DAY_SHIFT, '2 08:15, 2 17:30'],
  ['8:00:00 AM to 12 NN', DAY_SHIFT, '2 08:00, 2 12:00'],
  ['8-12', DAY_SHIFT, '2 08:00, 2 12:00'],
  ['3-5', DAY_SHIFT, '2 15:00, 2 17:00'],
  ['8-9 ot', DAY_SHIFT, '2 08:00, 2 21:00'],
  ['8-12mn', DAY_SHIFT, '2 08:00, 3 00:00'],
  ['?-5', DAY_SHIFT, '2 17:00'],
  ['8-10', DAY_SHIFT, 'doubt'],
  ['08:00-09:00', DAY_SHIFT, 'doubt'],
  ['4-5', DAY_SHIFT, 'doubt'],
  ['22-6', NIGHT_SHIFT, '2 22:00, 3 06:00'],
  ['10-6', NIGHT_SHIFT, '2 22:00, 3 06:00'],
  ['12:30-6', NIGHT_SHIFT, '3 00:30, 3 06:00'],
  ['06:00-14:00', NIGHT_SHIFT, '2 06:00, 2 14:00'],
  ['11:50-8', shiftOf('00:00', '08:00'), '1 23:50, 2 08:00'],
  ['6:55-7:05', DUTY, '2 06:55, 3 07:05'],
  ['7-7', DUTY, '2 07:00, 3 07:00'],
  ['7a-3p', DUTY, '2 07:00, 2 15:00'],
  ['7a-1p+1', DUTY, '2 07:00, 3 13:00'],
  ...['8', '8.5', '8-25', '8:60-5', '8o-5', '6/1', '?-?', 'ot'].map((text) => [text, DAY_SHIFT, 'slip']),
])('%s', (text, shift, meaning) => {
  expect(read(shift, text)).toBe(meaning);
});

test('whatever a day holds is written so that it reads back the same', () => {
  const punch = fc.record({
    type: fc.constantFrom('in', 'out'),
    at: fc.integer({ min: at('2 00:00'), max: at('3 14:00') }),
  });
  const punches = fc.uniqueArray(punch, { minLength: 1, maxLength: 6, selector: (each) => each.at });
  fc.assert(
    fc.property(fc.constantFrom(DAY_SHIFT, NIGHT_SHIFT, DUTY), punches, (shift, made) => {
      const clockings = made.map((each) => ({ ...each })).sort((a, b) => a.at - b.at);
      const plan = planOf(shift);
      expect(readTimes(timesIn(writeTimes(clockings, plan)), plan)).toEqual({ clockings });
    }),
    { seed: 21, numRuns: 400 },
  );
});

const PEOPLE = [
  { employeeNo: '1', name: 'Ana Cruz' },
  { employeeNo: '2', name: 'José Peña' },
];

test.each([
  ['a column a day', '8-5\tA\r\n\t"8-12\n1-5"\r\n', { 0: ['8-5', 'A'], 1: ['', '8-12 1-5'] }],
  ['two a day', '8:00:00 AM\t5:00:00 PM\tRD\tRD\t8:10\t', { 0: ['8:00a-5:00p', 'RD', '8:10-?'] }],
  ['four a day', '8:00\t12:00\t1:00\t5:00\t8:05\t\t\t5:00', { 0: ['8:00-12:00 1:00-5:00', '8:05-5:00'] }],
  ['hours, which are no times', '8\t8\t8\t4', { 0: ['8', '8', '8', '4'] }],
  ['headings and names', 'Name\tIn\tOut\nPENA, JOSE M.\t9\t5\nUy, Ben\t8\t5', { 1: ['9-5'] }],
  ['a count of lines before the names', '1\tUy, Ben\t7-4\n2\tCruz, Ana\t8-5', { 0: ['8-5'] }],
])('a paste with %s', (_layout, text, expected) => {
  const { lines } = pastedLines(readBlock(text), PEOPLE, only({ row: 0, column: 0 }), {
    isValue: isDayOrTime,
    room: Infinity,
  });
  const days = joinDayColumns(lines.map(({ values }) => values));
  expect(Object.fromEntries(lines.map(({ row }, index) => [row, days[index]]))).toEqual(expected);
});

test('figures are read as people write them, and a doubtful one is refused', () => {
  const values = (figure, texts) => texts.map((text) => readFigure(figure, text).value);
  expect(values('restDayMin', ['2.5', '2:30', '2,5', '2h 30m', '150 mins', '2.50 hrs'])).toEqual(Array(6).fill(150));
  expect(values('lateMin', ['45', '0:45', '0.75 h', '0.75', '-45', '1.000'])).toEqual([
    45,
    45,
    45,
    undefined,
    undefined,
    undefined,
  ]);
  expect(values('paidLeaveDays', ['1.5 days', '0.3', '40'])).toEqual([1.5, undefined, undefined]);
});
