import { describe, expect, test } from 'vitest';
import { approved, at, june, NIGHT_SHIFT, shiftOf, weekOf } from '@/test/support/attendance';

describe('a request stored by release 1.1.0', () => {
  const stored = (type, day, fields) => ({ requests: [approved(type, day, { ...fields, days: null })] });
  const regularMinutes = (facts) => weekOf([], facts).days.map(({ record }) => record.regularMin);

  test('still means the first such time in the day’s window', () => {
    const times = { timeFrom: '03:00', timeTo: '08:00' };
    const overtimeOf = (facts) => weekOf([], facts).day(2).plan.approvedOvertime;
    expect(overtimeOf(stored('ot', 2, times))).toEqual([[at('3 03:00'), at('3 08:00')]]);
    expect(overtimeOf({ requests: [approved('ot', 2, times)] })).toEqual([[at('2 03:00'), at('2 08:00')]]);
  });

  test('has next morning’s out where it names the hour at which the window opens', () => {
    expect(weekOf(['2 08:00 in'], stored('missed_punch', 2, { timeTo: '04:00' })).record(2)).toMatchObject({
      lastOut: at('3 04:00'),
      regularMin: 480,
    });
  });

  test('skips the days off of a trip, unless one is its only date', () => {
    const times = { timeFrom: '08:00', timeTo: '17:00' };
    expect(regularMinutes(stored('ob', 5, { ...times, dateTo: june(7) }))).toEqual([0, 0, 0, 0, 480, 0, 0]);
    expect(regularMinutes(stored('ob', 6, times))).toEqual([0, 0, 0, 0, 0, 480, 0]);
  });
});

describe('a missed out on a rest day', () => {
  const outOf = (shift, timeIn, timeTo) =>
    weekOf([`6 ${timeIn} in`], { shift, requests: [approved('missed_punch', 6, { timeTo })] }).record(6).lastOut;

  test('ends the call-in of a night worker who came by day', () => {
    expect(outOf(NIGHT_SHIFT, '09:00', '13:00')).toBe(at('6 13:00'));
  });

  test.each([
    ['21:00', '6 23:00'],
    ['08:00', '6 16:00'],
    ['06:55', '7 07:00'],
    ['07:00', '7 09:00'],
  ])('of someone on 24-hour duties, in at %s, is June %s', (timeIn, out) => {
    expect(outOf(shiftOf('07:00', '07:00'), timeIn, out.slice(2))).toBe(at(out));
  });
});

test.each([
  ['an early start', '2 05:00', '2 07:00'],
  ['a call before it', '2 03:00', '2 05:00'],
  ['its break', '2 12:00', '2 13:00'],
  ['a late finish', '3 07:00', '3 09:00'],
  ['a call-back', '3 10:00', '3 13:00'],
])('overtime on a 24-hour duty from June 2 07:00 can be %s, from %s to %s', (_, from, to) => {
  const shift = shiftOf('07:00', '07:00', { breakStart: '12:00' });
  const requests = [approved('ot', 2, { timeFrom: from.slice(2), timeTo: to.slice(2) })];
  expect(weekOf([], { shift, requests }).day(2).plan.approvedOvertime).toEqual([[at(from), at(to)]]);
});
