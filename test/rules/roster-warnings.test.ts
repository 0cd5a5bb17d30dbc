import { expect, test } from 'vitest';
import { restWarnings } from '@/server/rules/roster/warnings';
import { approved, DAY_SHIFT, factsOf, june, NIGHT_SHIFT, shiftOf } from '@/test/support/attendance';
import { MORNING, rostered } from '@/test/support/rosters';

const SUNDAYS_OFF = [{ from: '2020-01-01', shift: DAY_SHIFT, restDays: ['sun'] }];
const DAWN = shiftOf('05:00', '14:00');

/** Of 8–14 June, each as `kind day amount`, and with a question mark if it rests on an unrostered next week. */
const warningsOf = (roster, others = {}) =>
  restWarnings(factsOf([], { schedules: SUNDAYS_OFF, roster, ...others }), { start: june(8), end: june(14) }).map(
    ({ kind, date, amount, isProvisional }) => `${kind} ${Number(date.slice(8))} ${amount}${isProvisional ? '?' : ''}`,
  );
const calledIn = (day) => rostered(day, DAY_SHIFT, { restDay: true });

test('a seventh day is found in the week, and across either of its edges', () => {
  expect(warningsOf([])).toEqual([]);
  expect(warningsOf([rostered(3), rostered(7, DAY_SHIFT)])).toEqual(['seventh_day 10 10']);
  expect(warningsOf([rostered(13), rostered(14, DAY_SHIFT)])).toEqual(['seventh_day 14 7?']);
  expect(warningsOf([rostered(13), rostered(14, DAY_SHIFT), rostered(20)])).toEqual([]);
});

test('rest-day work counts as work, and leave or a holiday as rest', () => {
  const roster = [rostered(6), calledIn(7)];
  expect(warningsOf(roster)).toEqual(['seventh_day 13 7']);
  expect(warningsOf(roster, { requests: [approved('leave', 10)] })).toEqual([]);
  expect(warningsOf(roster, { holidays: [{ date: june(12), name: 'Independence Day', type: 'regular' }] })).toEqual([]);
});

test('a day off of under 24 hours is no rest day', () => {
  const around = (next) => [rostered(6, NIGHT_SHIFT), rostered(8, next)];
  expect(warningsOf(around(MORNING))).toEqual([]);
  expect(warningsOf(around(DAWN))).toEqual(['seventh_day 8 12']);
});

test('shifts that overlap or leave under ten hours are found, also into the next week and after overtime', () => {
  expect(warningsOf([rostered(9, NIGHT_SHIFT)])).toEqual(['short_turnaround 10 120']);
  expect(warningsOf([rostered(9, NIGHT_SHIFT), rostered(10, DAWN)])).toEqual(['overlap 10 60']);
  expect(warningsOf([rostered(9, shiftOf('13:00', '22:00'))])).toEqual([]);
  expect(warningsOf([rostered(13), rostered(14, NIGHT_SHIFT), rostered(17)])).toEqual(['short_turnaround 14 120']);
  const overtime = approved('ot', 9, { timeFrom: '17:00', timeTo: '23:00' });
  expect(warningsOf([], { requests: [overtime] })).toEqual(['short_turnaround 10 540']);
});

test('a rest day that is painted over and not given back is pointed out, unless it is paid as one', () => {
  const schedules = [{ ...SUNDAYS_OFF[0], restDays: ['sat', 'sun'] }];
  expect(warningsOf([rostered(13, DAY_SHIFT)], { schedules })).toEqual(['rest_day_lost 13 1']);
  expect(warningsOf([calledIn(13)], { schedules })).toEqual([]);
  expect(warningsOf([rostered(13, DAY_SHIFT)], { schedules, employee: { onCall: true } })).toEqual([]);
});
