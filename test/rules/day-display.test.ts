import { expect, test } from 'vitest';
import { layOutBar } from '@/components/time/day-bar-layout';
import { markOf } from '@/components/time/day-mark';
import { clockOf } from '@/shared/company-time';
import { explainOvertimeRate } from '@/shared/day-wording';
import { approved, june, NIGHT_SHIFT, shiftOf, weekOf } from '@/test/support/attendance';
import { shownDay } from '@/test/support/shown-day';

const shown = (day, punches, facts) => shownDay(weekOf(punches, facts).day(day));

const TYPHOON = {
  officeIds: [],
  dateFrom: june(2),
  dateTo: june(2),
  timeFrom: '14:00',
  timeTo: null,
  paid: false,
  reason: 'Typhoon',
};

test.each([
  [
    'a night with a break',
    2,
    ['2 22:30 in', '3 02:00 out', '3 03:00 in', '3 06:05 out'],
    { shift: NIGHT_SHIFT },
    'Hours owed 22:00–06:00, Late or undertime 22:00–22:30, Clocked out 02:00–03:00, Present 22:30–02:00, Present 03:00–06:05',
  ],
  [
    'a split shift',
    2,
    ['2 06:00 in', '2 10:00 out', '2 16:00 in', '2 20:00 out'],
    { shift: shiftOf('06:00', '20:00', { breakMin: 360, breakStart: '10:00', gapsUnpaid: true }) },
    'Hours owed 06:00–20:00, Clocked out 10:00–16:00, Present 06:00–10:00, Present 16:00–20:00',
  ],
  [
    'a flexible shift',
    2,
    ['2 09:30 in', '2 19:30 out'],
    { shift: shiftOf('07:00', '16:00', { latestStart: '10:00' }) },
    'Hours owed 09:30–18:30, Present 09:30–19:30, Not approved 18:30–19:30',
  ],
  [
    'a 24-hour duty',
    5,
    ['5 08:00 in', '6 07:00 out'],
    { shift: shiftOf('08:00', '08:00') },
    'Hours owed 08:00–08:00, Late or undertime 07:00–08:00, Present 08:00–07:00',
  ],
  ['a call-in', 6, ['6 13:00 in', '6 16:00 out'], {}, 'Present 13:00–16:00'],
  [
    'a call-back',
    2,
    ['2 08:00 in', '2 17:00 out', '2 20:00 in', '2 22:00 out'],
    { requests: [approved('ot', 2, { timeFrom: '20:00', timeTo: '22:00' })] },
    'Hours owed 08:00–17:00, Present 08:00–17:00, Present 20:00–22:00, Paid overtime 20:00–22:00',
  ],
  [
    'a suspended afternoon',
    2,
    ['2 08:00 in', '2 13:30 out'],
    { suspensions: [TYPHOON] },
    'Hours owed 08:00–17:00, Late or undertime 13:30–14:00, Suspended 14:00–17:00, Present 08:00–13:30',
  ],
])('the bar draws %s', (_name, day, punches, facts, expected) => {
  const { parts, first, last } = layOutBar(shown(day, punches, facts));
  expect(parts.map(({ kind, from, to }) => `${kind} ${clockOf(from)}–${clockOf(to)}`).join(', ')).toBe(expected);
  expect(parts.every(({ from, to }) => first <= from && to <= last)).toBe(true);
});

test('a calendar names a suspension with its pay, and each half of leave', () => {
  const closed = { suspensions: [{ ...TYPHOON, timeFrom: null }] };
  expect(markOf(shown(2, [], closed)).label).toBe('Suspended: Typhoon, 8 h unpaid');
  const requests = [
    approved('leave', 2, { half: 'first' }),
    approved('leave', 2, { half: 'second', leave: { name: 'Personal', paid: false } }),
  ];
  expect(markOf(shown(2, [], { requests })).label).toBe('Vacation, first half; Personal, second half, unpaid');
});

test('a day says where its payslip has more or less overtime than was approved', () => {
  const explained = (punches, facts) => explainOvertimeRate(shown(2, punches, facts));
  const until6 = (timeFrom) => [approved('ot', 2, { timeFrom, timeTo: '18:00' })];
  const partTime = shiftOf('08:00', '12:00', { breakMin: 0 });
  expect(explained(['2 08:00 in', '3 08:00 out'], { shift: shiftOf('08:00', '08:00') })).toMatch(
    /^15 h of the regular/,
  );
  expect(explained(['2 08:00 in', '2 18:00 out'], { shift: partTime, requests: until6('12:00') })).toContain(
    '4 h of the approved',
  );
  expect(explained(['2 08:00 in', '2 18:00 out'], { requests: until6('17:00') })).toBeUndefined();
});
