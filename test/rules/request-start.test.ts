import { expect, test } from 'vitest';
import { computeAttendance } from '@/server/rules/attendance/attendance';
import { nudgesFor } from '@/server/rules/attendance/nudges';
import { startingPointOf } from '@/server/rules/requests/starting-point';
import { approved, at, DAY_SHIFT, factsOf, june, NIGHT_SHIFT } from '@/test/support/attendance';

function startOf(opening, now, punches, facts = {}) {
  const today = Number(now.split(' ')[0]);
  const days = computeAttendance(factsOf(punches, facts), { start: june(today - 1), end: june(today + 1) }, at(now));
  return startingPointOf(opening, days, nudgesFor(days, []), at(now));
}

test.each([
  ['the morning after a night shift', NIGHT_SHIFT, 'ot', '2 08:05', ['1 22:00 in', '2 08:00 out'], 1],
  ['while still at work after a night shift', NIGHT_SHIFT, 'ot', '2 06:30', ['1 22:00 in'], 1],
  ['on the rest day that a night shift ran into', NIGHT_SHIFT, 'missed_punch', '6 09:00', ['5 22:00 in'], 5],
  ['just before the next night shift', NIGHT_SHIFT, 'ot', '2 20:00', ['1 22:00 in', '2 06:00 out'], 2],
  ['for a day worker after midnight', DAY_SHIFT, 'ot', '2 00:30', ['1 08:00 in'], 1],
  ['for an out that fell to the next day', DAY_SHIFT, 'ot', '2 05:05', ['1 08:00 in', '2 05:00 out'], 1],
  ['the next morning, with nothing left over', DAY_SHIFT, 'ot', '2 07:00', ['1 08:00 in', '1 17:00 out'], 2],
  ['at work again, for overtime', DAY_SHIFT, 'ot', '2 10:00', ['1 08:00 in', '1 19:00 out', '2 08:00 in'], 2],
  ['at work again, for the out that is missing', DAY_SHIFT, 'missed_punch', '2 10:00', ['1 08:00 in', '2 08:00 in'], 1],
  ['after a rest day', NIGHT_SHIFT, 'ot', '8 10:00', [], 8],
])('a form opened %s starts on the shift at hand', (_, shift, type, now, punches, day) => {
  expect(startOf({ type }, now, punches, { shift }).dateFrom).toBe(june(day));
});

test.each([
  [
    'after afternoon leave',
    '2 18:00',
    ['2 08:00 in'],
    [approved('leave', 2, { half: 'second' })],
    { timeTo: '12:00', dayTo: 0 },
  ],
  ['on a rest day', '6 18:00', ['6 09:00 in'], [], {}],
  ['after a lone in at 17:05', '2 18:00', ['2 17:05 in'], [], {}],
  ['before the out is due', '2 10:00', [], [], { timeFrom: '08:00', dayFrom: 0 }],
])('a missed punch %s starts with what was due, or with nothing', (_, now, punches, requests, times) => {
  const dateFrom = june(now.split(' ')[0]);
  expect(startOf({ type: 'missed_punch', dateFrom }, now, punches, { requests })).toEqual({ dateFrom, ...times });
});
