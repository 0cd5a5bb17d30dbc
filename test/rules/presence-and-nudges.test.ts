import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { computeAttendance } from '@/server/rules/attendance/attendance';
import { fittingShifts } from '@/server/rules/attendance/fitting-shifts';
import { unapprovedOvertimeOf } from '@/server/rules/attendance/loose-ends';
import { nudgesFor } from '@/server/rules/attendance/nudges';
import { nextChangeAfter, presenceAt, presenceOn } from '@/server/rules/attendance/presence';
import { approved, at, DAY_SHIFT, factsOf, june, NIGHT_SHIFT, shiftOf, weekOf } from '@/test/support/attendance';

describe('presence', () => {
  const onNights = { shift: NIGHT_SHIFT };

  test.each([
    ['within grace', [], {}, '2 08:10', 'expected', false],
    ['past grace', [], {}, '2 08:11', 'not_in', false],
    ['on time', ['2 08:10 in'], {}, '2 09:00', 'in', true],
    ['late and still at work', ['2 08:11 in'], {}, '2 09:00', 'late', true],
    ['gone home', ['2 08:00 in', '2 17:00 out'], {}, '2 18:00', 'in', false],
    ['who forgot yesterday’s out', ['1 08:00 in'], {}, '2 07:00', 'expected', false],
    ['on a night shift after midnight', ['2 22:00 in'], onNights, '3 03:00', 'in', true],
    ['missing from a night shift', [], onNights, '3 03:00', 'not_in', false],
    [
      'early for a shift that starts at midnight',
      ['2 23:30 in'],
      { shift: shiftOf('00:00', '09:00') },
      '2 23:45',
      'in',
      true,
    ],
    ['on leave', [], { requests: [approved('leave', 2)] }, '2 09:00', 'on_leave', false],
    ['on morning leave', [], { requests: [approved('leave', 2, { half: 'first' })] }, '2 11:00', 'expected', false],
    ['on official business', [], { requests: [approved('ob', 2)] }, '2 09:00', 'on_business', true],
    ['exempt from punching, before the shift', [], { employee: { punchExempt: true } }, '2 07:00', 'expected', false],
    ['resting', [], {}, '6 09:00', 'off', false],
  ])('of someone %s', (_name, punches, facts, now, presence, clockedIn) => {
    expect(presenceAt(weekOf(punches, facts, now).days, at(now))).toMatchObject({ presence, clockedIn });
  });

  test('is nothing before the hire date', () => {
    expect(presenceAt(weekOf([], { employee: { hiredOn: june(3) } }, '2 09:00').days, at('2 09:00'))).toBeUndefined();
  });

  test('and exceptions stay as they are until the next change that was foretold', () => {
    const minute = fc.integer({ min: at('4 00:00'), max: at('7 00:00') });
    const shift = fc.constantFrom(
      DAY_SHIFT,
      NIGHT_SHIFT,
      shiftOf('00:00', '09:00'),
      shiftOf('15:00', '00:00'),
      shiftOf('07:00', '23:00'),
    );
    const requests = fc.subarray([
      approved('leave', 5, { half: 'first' }),
      approved('ob', 4),
      approved('ot', 5, { timeFrom: '23:00', timeTo: '03:00' }),
    ]);
    const punches = fc.array(fc.record({ id: fc.uuid(), type: fc.constantFrom('in', 'out'), at: minute }), {
      maxLength: 6,
    });
    fc.assert(
      fc.property(fc.record({ shift, requests }), punches, minute, (schedule, made, now) => {
        const facts = { ...factsOf([], schedule), punches: made.toSorted((a, b) => a.at - b.at) };
        const daysAt = (time) => computeAttendance(facts, { start: june(3), end: june(8) }, time);
        const stateAt = (time, days = daysAt(time)) => {
          const { presence, clockedIn } = presenceAt(days, time);
          return [presence, clockedIn, days.map((day) => [presenceOn(day, time).presence, day.record.exceptions])];
        };
        expect(stateAt(nextChangeAfter(daysAt(now), now) - 1)).toEqual(stateAt(now));
      }),
      { seed: 7, numRuns: 1000 },
    );
  });
});

describe('a nudge', () => {
  const nudges = (punches, { facts = {}, filed = [], exempt = false } = {}) =>
    nudgesFor(weekOf(punches, facts).days, filed, exempt);
  const stayed = ['2 08:00 in', '2 18:40 out'];

  test('offers overtime from the shift’s end, whatever the threshold', () => {
    const facts = { shift: shiftOf('08:00', '17:00', { otThresholdMin: 30 }) };
    expect(nudges(stayed, { facts })).toEqual([
      { type: 'ot', date: june(2), minutes: 100, timeFrom: '17:00', timeTo: '18:40' },
    ]);
  });

  test('offers a rest day’s overtime from the moved shift’s end', () => {
    expect(nudges(['6 10:00 in', '6 20:00 out'])).toMatchObject([{ timeFrom: '19:00', timeTo: '20:00' }]);
  });

  test('offers the shift’s time for a missing punch, latest day first', () => {
    expect(nudges(['2 08:00 in', '3 17:00 out'])).toEqual([
      { type: 'missed_punch', date: june(3), minutes: 0, timeFrom: '08:00' },
      { type: 'missed_punch', date: june(2), minutes: 0, timeTo: '17:00' },
    ]);
  });

  test('is not given for a short stay, to someone exempt, or for what is filed', () => {
    expect(nudges(['2 08:00 in', '2 17:29 out'])).toEqual([]);
    expect(nudges(stayed, { exempt: true })).toEqual([]);
    expect(nudges(stayed, { filed: [approved('ot', 2)] })).toEqual([]);
    expect(nudges(stayed, { filed: [approved('ot', 3), approved('ob', 2)] })).toHaveLength(1);
  });
});

test.each([
  ['none of it is approved', [], ['17:00', '19:00']],
  ['an early start was approved and not worked', ['06:00', '08:00'], ['17:00', '19:00']],
  ['its first hour is approved', ['17:00', '18:15'], ['18:15', '19:00']],
  ['later hours are approved', ['18:00', '21:00'], ['17:00', '18:00']],
  ['all but the packing up is approved', ['17:00', '18:31'], undefined],
])('unapproved overtime is the stay that no approval covers, when %s', (_name, [timeFrom, timeTo], unapproved) => {
  const { day } = weekOf(['2 08:00 in', '2 19:00 out'], {
    shift: shiftOf('08:00', '17:00', { otThresholdMin: 30 }),
    requests: timeFrom ? [approved('ot', 2, { timeFrom, timeTo })] : [],
  });
  expect(unapprovedOvertimeOf(day(2), false)).toEqual(unapproved?.map((time) => at(`2 ${time}`)));
});

describe('a shift offered for stray punches', () => {
  const shifts = [shiftOf('06:00', '15:00'), NIGHT_SHIFT, DAY_SHIFT];
  const offered = (punches, facts, day) =>
    fittingShifts(factsOf(punches, facts), june(day), shifts, at('20 00:00')).map(({ date, shift, regularMin }) => [
      date,
      shift.name,
      regularMin,
    ]);

  test('pays a night worker called in by day, closest fit first', () => {
    expect(offered(['3 08:00 in', '3 17:00 out'], { shift: NIGHT_SHIFT }, 3)).toEqual([
      [june(3), '08:00–17:00', 480],
      [june(3), '06:00–15:00', 360],
    ]);
  });

  test('can be the day before’s, for a clock-out after midnight', () => {
    expect(offered(['2 22:00 in', '3 03:00 out'], {}, 3)[0]).toEqual([june(2), '22:00–06:00', 240]);
  });

  test('never strands another punch', () => {
    expect(offered(['3 15:00 in', '3 17:00 out', '3 22:00 in', '4 06:00 out'], { shift: NIGHT_SHIFT }, 3)).toEqual([]);
  });
});
