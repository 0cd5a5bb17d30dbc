import { describe, expect, test } from 'vitest';
import { expectedTimeOf } from '@/server/rules/attendance/expected-time';
import { approved, at, june, NIGHT_SHIFT, shiftOf, weekOf } from '@/test/support/attendance';

const suspended = (fields = {}) => ({
  suspensions: [
    {
      officeIds: [],
      dateFrom: june(2),
      dateTo: june(2),
      timeFrom: null,
      timeTo: null,
      paid: false,
      reason: 'Typhoon',
      ...fields,
    },
  ],
});

describe('work that stops on Tuesday at 14:00 and resumes on Thursday at 13:00', () => {
  const storm = suspended({ timeFrom: '14:00', dateTo: june(4), timeTo: '13:00' });

  test('leaves no undertime, absence or lateness', () => {
    const week = weekOf(['2 08:00 in', '2 14:00 out', '4 13:00 in', '4 17:00 out'], storm);
    expect(week.record(2)).toMatchObject({
      regularMin: 300,
      undertimeMin: 0,
      suspension: { lostMin: 180, paidMin: 0 },
    });
    expect(week.record(3)).toMatchObject({ exceptions: [], suspension: { lostMin: 480, paidMin: 0 } });
    expect(week.record(4)).toMatchObject({ regularMin: 240, lateMin: 0, suspension: { lostMin: 240, paidMin: 0 } });
  });

  test.each([
    ['13:10', 0, 240],
    ['13:11', 11, 229],
  ])('has grace from then: in at %s is %i late, with %i regular minutes', (time, lateMin, regularMin) => {
    expect(weekOf([`4 ${time} in`, '4 17:00 out'], storm).record(4)).toMatchObject({ lateMin, regularMin });
  });

  test('doesn’t excuse staying away after that', () => {
    expect(weekOf([], storm).record(4).exceptions).toEqual(['absent']);
  });
});

test('a morning lost is paid once six hours are worked after it', () => {
  const { suspension } = weekOf(['2 10:00 in', '2 17:00 out'], suspended({ timeTo: '10:00' })).record(2);
  expect(suspension).toMatchObject({ lostMin: 120, paidMin: 120 });
});

test('a suspension in the small hours stops the shift that began the night before', () => {
  const week = weekOf(['1 22:00 in', '2 03:00 out'], { shift: NIGHT_SHIFT, ...suspended({ timeFrom: '03:00' }) });
  expect(week.record(1)).toMatchObject({ undertimeMin: 0, suspension: { lostMin: 180 } });
});

test('a suspension covers the office where the day was worked', () => {
  const inCebu = suspended({ officeIds: ['Cebu'], timeFrom: '14:00' });
  expect(weekOf(['2 08:00 in Cebu', '2 14:00 out Cebu'], inCebu).record(2).undertimeMin).toBe(0);
  expect(weekOf(['2 08:00 in Makati', '2 14:00 out Makati'], inCebu).record(2).undertimeMin).toBe(180);
});

test('someone is expected to stay, or not, by the office where they clocked in', () => {
  const expectedHours = (closedOffice) =>
    expectedTimeOf(weekOf(['2 08:00 in Cebu'], suspended({ officeIds: [closedOffice] }), '2 09:00').day(2)).hours;
  expect(expectedHours('Makati').at(-1)[1]).toBe(at('2 17:00'));
  expect(expectedHours('Cebu')).toEqual([]);
});

test('paid time lost is at most a day, with its leave', () => {
  const withPay = suspended({ paid: true });
  expect(weekOf([], { ...withPay, shift: shiftOf('07:00', '19:00') }).record(2).suspension.paidMin).toBe(480);
  const requests = [approved('leave', 2, { half: 'first' })];
  expect(weekOf([], { ...withPay, requests }).record(2).suspension.paidMin).toBe(240);
});
