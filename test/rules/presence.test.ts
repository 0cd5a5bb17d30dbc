import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { computeAttendance } from '@/server/rules/attendance/attendance';
import { nextChangeAfter, presenceAt, presenceOn } from '@/server/rules/attendance/presence';
import { approved, at, DAY_SHIFT, factsOf, june, NIGHT_SHIFT, shiftOf, weekOf } from '@/test/support/attendance';
import { ALL_DAY, FLEXIBLE, MORNING, rostered, SPLIT, suspended } from '@/test/support/rosters';

describe('presence', () => {
  const onNights = { shift: NIGHT_SHIFT };
  const business = (timeFrom, timeTo) => ({ requests: [approved('ob', 2, { timeFrom, timeTo })] });
  const holiday = (day) => ({ date: june(day), name: 'Fiesta', type: 'regular' });
  const onGuard = { holidays: [holiday(2)], roster: [rostered(2, DAY_SHIFT)] };
  const restDayOvertime = approved('ot', 6, { timeFrom: '13:00', timeTo: '18:00' });
  const typhoon = (times) => ({ suspensions: [suspended(2, times)] });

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
    ['with only an out', ['2 17:02 out'], {}, '2 17:30', 'no_in', false],
    ['home from last night', ['1 21:55 in', '2 06:02 out'], onNights, '2 06:30', 'expected', false],
    ['never out from last night', ['1 21:55 in'], onNights, '2 10:00', 'no_out', true],
    ['in before the window opened', ['2 03:30 in'], {}, '2 09:00', 'in', true],
    ['away on an errand', ['2 07:58 in'], business('10:00', '12:00'), '2 11:00', 'on_business', true],
    ['back from an errand', ['2 07:58 in'], business('10:00', '12:00'), '2 14:00', 'in', true],
    ['whose errand ended the day', ['2 07:58 in'], business('13:00', '17:00'), '2 18:00', 'in', false],
    ['on a holiday', [], { holidays: [holiday(2)] }, '2 09:00', 'off', false],
    ['rostered on a holiday, before the shift', [], onGuard, '2 07:00', 'expected', false],
    ['rostered on a holiday and missing', [], onGuard, '2 09:00', 'not_in', false],
    [
      'rostered on a rest day’s night',
      [],
      { roster: [rostered(6, NIGHT_SHIFT, { restDay: true })] },
      '7 01:00',
      'not_in',
      false,
    ],
    ['with overtime later on a rest day', [], { requests: [restDayOvertime] }, '6 09:00', 'expected', false],
    ['whose office is closed', [], typhoon(), '2 09:00', 'suspended', false],
    ['whose office closed mid-morning', [], typhoon({ timeFrom: '10:00' }), '2 18:00', 'suspended', false],
    ['whose office has opened again', [], typhoon({ timeTo: '13:00' }), '2 13:10', 'expected', false],
    ['in as their office opened again', ['2 13:05 in'], typhoon({ timeTo: '13:00' }), '2 14:00', 'in', true],
    ['at an office that stays open', [], typhoon({ officeIds: ['Cebu'] }), '2 09:00', 'not_in', false],
    ['within a flexible start', [], { shift: FLEXIBLE }, '2 12:10', 'expected', false],
    ['in within a flexible start', ['2 11:00 in'], { shift: FLEXIBLE }, '2 13:00', 'in', true],
    ['in past a flexible start', ['2 12:11 in'], { shift: FLEXIBLE }, '2 13:00', 'late', true],
    ['resting', [], {}, '6 09:00', 'off', false],
  ])('of someone %s', (_name, punches, facts, now, presence, clockedIn) => {
    expect(presenceAt(weekOf(punches, facts, now).days, at(now))).toMatchObject({ presence, clockedIn });
  });

  test('is nothing before the hire date', () => {
    expect(presenceAt(weekOf([], { employee: { hiredOn: june(3) } }, '2 09:00').days, at('2 09:00'))).toBeUndefined();
  });

  test('and exceptions stay as they are until the next change that was foretold', () => {
    const minute = fc.noBias(fc.integer({ min: at('4 00:00'), max: at('7 00:00') }));
    const shift = fc.constantFrom(
      DAY_SHIFT,
      NIGHT_SHIFT,
      shiftOf('00:00', '09:00'),
      shiftOf('15:00', '00:00'),
      shiftOf('07:00', '23:00'),
      MORNING,
      SPLIT,
      FLEXIBLE,
      ALL_DAY,
    );
    const entry = fc.record({ date: fc.constantFrom(june(4), june(5), june(6)), shift, restDay: fc.boolean() });
    const roster = fc.array(entry, { maxLength: 3 });
    const holidays = fc.subarray([holiday(4)]);
    const suspensions = fc.subarray([
      suspended(4, { timeFrom: '13:00' }),
      suspended(5, { timeTo: '10:30' }),
      suspended(5, { timeFrom: '14:00', timeTo: '16:00' }),
      suspended(6),
    ]);
    const requests = fc.subarray([
      approved('leave', 5, { half: 'first' }),
      approved('ob', 4),
      approved('ob', 5, { timeFrom: '13:00', timeTo: '15:00' }),
      restDayOvertime,
      approved('ot', 5, { timeFrom: '23:00', timeTo: '03:00' }),
    ]);
    const punches = fc.array(fc.record({ id: fc.uuid(), type: fc.constantFrom('in', 'out'), at: minute }), {
      maxLength: 6,
    });
    fc.assert(
      fc.property(
        fc.record({ shift, requests, roster, holidays, suspensions }),
        punches,
        minute,
        (schedule, made, now) => {
          const facts = { ...factsOf([], schedule), punches: made.toSorted((a, b) => a.at - b.at) };
          const daysAt = (time) => computeAttendance(facts, { start: june(3), end: june(8) }, time);
          const stateAt = (time, days = daysAt(time)) => {
            const { presence, clockedIn, day: current } = presenceAt(days, time);
            return [
              current.plan.date,
              presence,
              clockedIn,
              days.map((day) => [presenceOn(day, time).presence, day.record.exceptions]),
            ];
          };
          expect(stateAt(nextChangeAfter(daysAt(now), now) - 1)).toEqual(stateAt(now));
        },
      ),
      { seed: 7, numRuns: 3000 },
    );
  });
});

test('a flexible shift is listed at its latest, and then from the first clock-in', () => {
  const shiftAfter = (punches) => presenceAt(weekOf(punches, { shift: FLEXIBLE }, '2 09:45').days, at('2 09:45')).shift;
  expect(shiftAfter([])).toMatchObject({ start: '12:00', end: '21:00' });
  expect(shiftAfter(['2 09:30 in'])).toMatchObject({ start: '09:30', end: '18:30' });
});
