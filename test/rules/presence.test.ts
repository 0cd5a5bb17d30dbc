import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { computeAttendance } from '@/server/rules/attendance/attendance';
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
