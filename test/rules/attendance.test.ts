import { describe, expect, test } from 'vitest';
import { minuteOf } from '@/shared/company-time';
import { approved, at, june, NIGHT_SHIFT, paid, shiftOf, weekOf } from '@/test/support/attendance';

const onNights = { shift: NIGHT_SHIFT };

test('times are the company’s, with seconds dropped', () => {
  expect(['2026-06-01T23:30:59.999Z', '2026-06-02T08:30:00+09:00'].map(minuteOf)).toEqual([
    at('2 07:30'),
    at('2 07:30'),
  ]);
});

test('punches of one type at most 2 minutes apart collapse into the first', () => {
  expect(weekOf(['2 08:00 in', '2 17:00 out', '2 17:02 out']).record(2).lastOut).toBe(at('2 17:00'));
  expect(weekOf(['2 08:00 in', '2 17:00 out', '2 17:03 out']).record(2).lastOut).toBe(at('2 17:03'));
  expect(weekOf(['2 08:00 in', '2 08:01 out']).day(2).punches).toHaveLength(2);
});

describe('the pairing window', () => {
  test('includes both ends', () => {
    expect(weekOf(['2 04:00 in', '3 01:00 out']).record(2)).toMatchObject({ regularMin: 480, exceptions: [] });
  });

  test('keeps a punch that is in no window, beside the day that it most likely belongs to', () => {
    const week = weekOf(['2 03:59 in', '2 08:00 in', '3 01:01 out']);
    expect(week.record(2).exceptions).toEqual(['no_out', 'outside_shift']);
    expect(week.day(2).strays).toMatchObject([{ id: '2 03:59 in' }, { id: '3 01:01 out' }]);
  });

  test('where two overlap, gives a stretch to the day whose due time it overlaps most', () => {
    const roster = [{ date: june(2), shift: NIGHT_SHIFT, restDay: false }];
    const week = weekOf(['2 22:00 in', '3 06:00 out', '3 08:00 in', '3 12:00 out'], { roster });
    expect(week.record(2)).toMatchObject({ firstIn: at('2 22:00'), lastOut: at('3 06:00') });
    expect(week.record(3)).toMatchObject({ firstIn: at('3 08:00'), lastOut: at('3 12:00') });
  });

  test('of a night worker’s Sunday off takes nothing of a Monday worked by day, lunch included', () => {
    const week = weekOf(['1 07:55 in', '1 12:00 out', '1 13:00 in', '1 17:02 out'], onNights);
    expect(week.day(1).strays.map(({ id }) => id)).toEqual(['1 07:55 in', '1 12:00 out', '1 13:00 in', '1 17:02 out']);
  });

  test('reaches an hour past approved overtime', () => {
    const requests = [approved('ot', 2, { timeFrom: '17:00', timeTo: '02:00' })];
    expect(weekOf(['2 08:00 in', '3 03:00 out'], { requests }).record(2).lastOut).toBe(at('3 03:00'));
    expect(weekOf(['2 08:00 in', '3 03:01 out'], { requests }).record(2).lastOut).toBeNull();
  });

  test('doesn’t limit a punch that a request added', () => {
    const requests = [approved('missed_punch', 2, { timeTo: '03:00' })];
    expect(weekOf(['2 08:00 in'], { requests }).record(2)).toMatchObject({ lastOut: at('3 03:00'), exceptions: [] });
  });
});

describe('an incomplete day', () => {
  test.each([
    [['2 08:30 in'], 'no_out'],
    [['2 07:58 out', '2 08:30 in'], 'no_out'],
    [['2 16:00 out'], 'no_in'],
    [[], 'absent'],
  ])('with %j is %s, and has no minutes', (punches, exception) => {
    const day = weekOf(punches).day(2);
    expect(day.record).toMatchObject({ exceptions: [exception], regularMin: 0, lateMin: 0, undertimeMin: 0 });
    expect(day.paidTime).toEqual([]);
  });

  test.each([
    [['2 22:00 in'], 'no_out'],
    [[], 'absent'],
  ])('with %j shows %s only once its window has closed', (punches, exception) => {
    expect(weekOf(punches, onNights, '3 14:00').record(2).exceptions).toEqual([]);
    expect(weekOf(punches, onNights, '3 14:01').record(2).exceptions).toEqual([exception]);
  });
});

test.each([
  ['07:00', 0, 480],
  ['08:10', 0, 480],
  ['08:11', 11, 469],
])('grace is a gate: in at %s is %i late, with %i regular minutes', (time, lateMin, regularMin) => {
  expect(weekOf([`2 ${time} in`, '2 17:00 out']).record(2)).toMatchObject({ lateMin, regularMin, otMin: 0 });
});

describe('the break', () => {
  test('lies in the middle of the shift, and is never docked twice', () => {
    expect(weekOf(['2 08:00 in', '2 12:00 out']).record(2)).toMatchObject({ undertimeMin: 300, regularMin: 240 });
    expect(weekOf(['2 13:00 in', '2 17:00 out']).record(2)).toMatchObject({ lateMin: 300, regularMin: 240 });
  });

  test('runs from its own start where the shift gives one', () => {
    const shift = shiftOf('08:00', '17:00', { breakStart: '11:30' });
    expect(weekOf(['2 08:00 in', '2 12:00 out'], { shift }).record(2).regularMin).toBe(210);
  });
});

describe('overtime', () => {
  const shift = shiftOf('08:00', '17:00', { otThresholdMin: 30 });

  test('is the time past the threshold, and is not paid unless approved', () => {
    const day = weekOf(['2 08:00 in', '2 17:45 out'], { shift }).day(2);
    expect([day.record.otMin, paid(day, 'overtime')]).toEqual([15, 0]);
  });

  test('is paid for every approved minute present, whatever the threshold', () => {
    const requests = [approved('ot', 2, { timeFrom: '17:00', timeTo: '19:00' })];
    const day = weekOf(['2 08:00 in', '2 17:45 out'], { shift, requests }).day(2);
    expect([day.record.approvedOtMin, paid(day, 'overtime')]).toEqual([120, 45]);
  });

  test('before the start counts only where approved', () => {
    const requests = [approved('ot', 2, { timeFrom: '07:00', timeTo: '08:00' })];
    expect(weekOf(['2 06:00 in', '2 17:00 out'], { requests }).record(2).otMin).toBe(60);
  });

  test('never offsets lateness', () => {
    expect(weekOf(['2 09:00 in', '2 18:00 out']).record(2)).toMatchObject({ lateMin: 60, regularMin: 420, otMin: 60 });
  });
});

describe('night differential', () => {
  test.each([
    [null, 480],
    ['02:00', 420],
  ])('with a break from %s is %i minutes', (breakStart, minutes) => {
    expect(
      weekOf(['2 22:00 in', '3 06:00 out'], { shift: shiftOf('22:00', '06:00', { breakStart }) }).record(2)
        .nightDiffMin,
    ).toBe(minutes);
  });

  test('is not paid on unapproved overtime', () => {
    const day = weekOf(['2 08:00 in', '2 23:00 out']).day(2);
    expect(day.record.nightDiffMin).toBe(60);
    expect(day.paidTime.filter(({ night }) => night)).toEqual([]);
  });
});

test('five hours on a rest day have no break, lateness or undertime', () => {
  expect(weekOf(['6 13:00 in', '6 18:00 out']).record(6)).toMatchObject({
    restDay: true,
    regularMin: 300,
    lateMin: 0,
    undertimeMin: 0,
    otMin: 0,
  });
});

test('a missed out is the one nearest the shift’s end', () => {
  const requests = [approved('missed_punch', 2, { timeTo: '06:00' })];
  expect(weekOf(['2 22:00 in'], { ...onNights, requests }).record(2)).toMatchObject({
    lastOut: at('3 06:00'),
    regularMin: 420,
  });
});

test('official business adds an in and an out: at its times, or at the shift’s on each workday', () => {
  const week = weekOf([], {
    requests: [approved('ob', 2, { timeFrom: '08:00', timeTo: '12:00' }), approved('ob', 4, { dateTo: june(7) })],
  });
  expect(week.days.map(({ record }) => record.regularMin)).toEqual([0, 240, 0, 480, 480, 0, 0]);
});

describe('leave', () => {
  test('covers neither rest days nor non-working holidays', () => {
    const holidays = [
      { date: june(3), name: 'Fiesta', type: 'special_non_working' },
      { date: june(4), name: 'Founding day', type: 'special_working' },
    ];
    const week = weekOf([], { holidays, requests: [approved('leave', 2, { dateTo: june(7) })] });
    expect(week.days.map((day) => day.paidLeaveDays)).toEqual([0, 1, 0, 1, 1, 0, 0]);
  });

  test('for a whole day gains nothing from punches, which are flagged', () => {
    const day = weekOf(['2 08:00 in', '2 17:00 out'], { requests: [approved('leave', 2)] }).day(2);
    expect(day).toMatchObject({ paidLeaveDays: 1, paidTime: [], record: { exceptions: ['punched_on_leave'] } });
  });

  test.each([
    ['first', '13:00', '17:00'],
    ['second', '08:00', '12:00'],
  ])('for the %s half leaves a shift of %s to %s', (half, from, to) => {
    const day = weekOf([`2 ${from} in`, `2 ${to} out`], { requests: [approved('leave', 2, { half })] }).day(2);
    expect(day).toMatchObject({ paidLeaveDays: 0.5, record: { regularMin: 240, lateMin: 0, undertimeMin: 0 } });
  });

  test('that is unpaid still pays the time worked on it', () => {
    const requests = [approved('leave', 2, { leave: { name: 'Unpaid', paid: false } })];
    const day = weekOf(['2 08:00 in', '2 12:00 out'], { requests }).day(2);
    expect([day.paidLeaveDays, paid(day, 'regular')]).toEqual([0, 240]);
  });
});
