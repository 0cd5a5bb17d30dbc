import { describe, expect, test } from 'vitest';
import { clockDaysOf } from '@/server/rules/attendance/clock-days';
import { punchApi } from '@/shared/api/punches';
import { instantOfMinute } from '@/shared/company-time';
import { expectedHoursOf, placeOfPunch, punchStateAt } from '@/shared/punch-state';
import { approved, at, DAY_SHIFT, factsOf, june, NIGHT_SHIFT, shiftOf } from '@/test/support/attendance';
import { ALL_DAY, FLEXIBLE, MORNING, rostered, SPLIT, suspended } from '@/test/support/rosters';

/** Every punch is still in the phone's queue, so the server has seen none of them. */
const timeClockOf = (punches, { pending = [], ...facts } = {}) => ({
  ...facts.employee,
  days: clockDaysOf(
    factsOf([], facts),
    factsOf([], { requests: pending }).requests,
    { start: '2026-05-31', end: june(9) },
    0,
  ),
  punches: punches.map((written) => ({
    id: written,
    type: written.split(' ')[2],
    at: instantOfMinute(at(written)).toISOString(),
    status: 'pending_sync',
  })),
});
const stateAt = (now, punches, facts) => punchStateAt(timeClockOf(punches, facts), instantOfMinute(at(now)));

const onNights = { shift: NIGHT_SHIFT };
const missedIn = [approved('missed_punch', 1, { timeFrom: '08:00' })];
const business = (timeFrom, timeTo) => ({ requests: [approved('ob', 1, { timeFrom, timeTo })] });
const fiesta = [{ date: june(1), name: 'Fiesta', type: 'regular' }];

test.each([
  ['a night worker after midnight', ['1 22:00 in'], onNights, '2 03:00', 'out', 1],
  ['a night worker on a break', ['1 22:00 in', '2 02:00 out'], onNights, '2 02:30', 'in', 1],
  ['a night worker on Monday morning', [], onNights, '1 10:00', 'in', 1],
  ['a night worker who has gone home', ['1 22:00 in', '2 06:02 out'], onNights, '2 07:00', 'in', 2],
  ['someone who forgot yesterday’s out', ['1 08:00 in'], {}, '2 07:30', 'in', 2],
  [
    'the same, with yesterday’s window still open',
    ['1 07:00 in'],
    { shift: shiftOf('07:00', '23:00') },
    '2 06:50',
    'in',
    2,
  ],
  ['someone called in on a rest day’s night', ['7 19:00 in'], {}, '8 04:00', 'out', 7],
  ['the same, arriving for the next shift', ['7 19:00 in'], {}, '8 07:30', 'in', 8],
  ['someone about to start at midnight', [], { shift: shiftOf('00:00', '09:00') }, '1 23:30', 'in', 2],
  ['a guard at the end of 24 hours', ['1 07:55 in'], { shift: ALL_DAY, roster: [rostered(2)] }, '2 08:05', 'out', 1],
  [
    'someone who worked through two duties',
    ['1 21:55 in'],
    { shift: MORNING, roster: [rostered(1, NIGHT_SHIFT)] },
    '2 14:02',
    'out',
    1,
  ],
  ['someone who came before the window opened', ['1 03:30 in'], {}, '1 17:01', 'out', 1],
  ['someone whose missed in is approved', [], { requests: missedIn }, '1 17:01', 'out', 1],
  ['someone whose missed in is pending', [], { pending: missedIn }, '1 17:01', 'out', 1],
  ['someone back from official business', ['1 07:58 in'], business('10:00', '12:00'), '1 17:01', 'out', 1],
  ['someone arriving from official business', [], business('08:00', '12:00'), '1 12:55', 'in', 1],
  ['the same, leaving with no in of their own', [], business('08:00', '12:00'), '1 17:01', 'out', 1],
  ['someone who put a slip right at once', ['1 07:58 in', '1 07:59 out', '1 07:59 in'], {}, '1 08:00', 'out', 1],
])('Home’s punch and day for %s', (_name, punches, facts, now, next, day) => {
  expect(stateAt(now, punches, facts)).toMatchObject({ next, day: { plan: { date: june(day) } }, overdue: false });
});

test.each([
  ['within grace', {}, '1 08:10', false],
  ['in the afternoon', {}, '1 15:40', true],
  ['on a rest day', {}, '6 15:40', false],
  ['on a holiday', { holidays: fiesta }, '1 15:40', false],
  ['rostered on a holiday', { holidays: fiesta, roster: [rostered(1, DAY_SHIFT)] }, '1 15:40', true],
  ['with leave pending', { pending: [approved('leave', 1)] }, '1 15:40', false],
  ['exempt from punching', { employee: { punchExempt: true } }, '1 15:40', false],
  ['before a flexible shift’s latest start', { shift: FLEXIBLE }, '1 11:00', false],
  ['once work is suspended', { suspensions: [suspended(1, { timeFrom: '09:00' })] }, '1 15:40', false],
])('whether a clock-in is overdue %s', (_name, facts, now, overdue) => {
  expect(stateAt(now, [], facts).overdue).toBe(overdue);
});

describe('breaks', () => {
  const punches = ['1 06:00 in', '1 10:00 out', '1 16:00 in', '1 20:00 out'];

  test.each([
    [1, '1 09:00', { mayStart: true, onBreak: false, workedMin: 180, breakMin: 0 }],
    [2, '1 10:35', { mayStart: false, onBreak: true, workedMin: 240, breakMin: 35 }],
    [3, '1 19:55', { mayStart: false, onBreak: false, workedMin: 475, breakMin: 360 }],
    [4, '1 20:01', undefined],
  ])('after %i punches of a split shift', (count, now, breaks) => {
    expect(stateAt(now, punches.slice(0, count), { shift: SPLIT }).breaks).toEqual(breaks);
  });

  test('are not offered where gaps are paid', () => {
    expect(stateAt('1 12:00', ['1 08:00 in'], {}).breaks).toBeUndefined();
  });
});

test('the hours that reminders follow move with a flexible shift, and leave out suspended time', () => {
  const hours = (...given) => expectedHoursOf(stateAt('1 09:00', ...given).day).flat();
  expect(hours([], { shift: FLEXIBLE })).toEqual(['1 12:00', '1 21:00'].map(at));
  expect(hours(['1 08:30 in'], { shift: FLEXIBLE })).toEqual(['1 08:30', '1 17:30'].map(at));
  expect(hours([], { shift: SPLIT })).toEqual(['1 06:00', '1 10:00', '1 16:00', '1 20:00'].map(at));
  expect(hours([], { suspensions: [suspended(1)] })).toEqual([]);
});

test.each([
  [['1 08:00 in'], {}, 1, undefined],
  [['1 08:00 in'], { schedules: [] }, 1, 'no_shift'],
  [['1 08:00 in'], { employee: { hiredOn: june(2) } }, 1, 'before_hire'],
  [['2 08:00 in'], { employee: { separatedOn: june(1) } }, 2, 'after_last_day'],
  [['1 22:00 in', '2 06:00 out'], { ...onNights, employee: { separatedOn: june(1) } }, 1, undefined],
  [['1 08:00 in', '2 02:00 out'], {}, 1, 'fits_no_shift'],
  [
    ['1 08:00 in', '2 02:00 out'],
    { pending: [approved('ot', 1, { timeFrom: '17:00', timeTo: '02:00' })] },
    1,
    'overtime_pending',
  ],
  [['1 07:55 in'], onNights, 1, 'fits_no_shift'],
])('the date of the last of %j, and why it won’t count (%#)', (punches, facts, day, uncounted) => {
  const timeClock = timeClockOf(punches, facts);
  expect(placeOfPunch(timeClock, timeClock.punches.at(-1))).toEqual({ date: june(day), uncounted });
});

test('days that release 1.1.0 kept on a phone still open, and still give the punch state', () => {
  const { days, punches } = timeClockOf(['1 22:00 in'], onNights);
  const kept = days.map(({ date, shift: { name }, restDay, holidayName, leaveName, opens, start, end, closes }) => ({
    ...{ date, restDay, holidayName, leaveName, opens, start, end, closes },
    shift: { name, start: '22:00', end: '06:00' },
  }));
  const timeClock = { serverTime: punches[0].at, faceEnrolled: true, offices: [], days: kept, punches: [] };
  expect(punchApi.timeClock.output.safeParse(timeClock).success).toBe(true);
  expect(punchStateAt({ ...timeClock, punches }, instantOfMinute(at('2 03:00')))).toMatchObject({
    isIn: true,
    day: { plan: { date: june(1) } },
  });
});
