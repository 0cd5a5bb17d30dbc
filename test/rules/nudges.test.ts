import { describe, expect, test } from 'vitest';
import { unapprovedOvertimeOf } from '@/server/rules/attendance/loose-ends';
import { nudgesFor } from '@/server/rules/attendance/nudges';
import { approved, at, june, shiftOf, weekOf } from '@/test/support/attendance';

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
  ['all but the packing up is approved', ['17:00', '18:31'], []],
  ['its middle is approved', ['17:30', '18:00'], ['18:00', '19:00', '17:00', '17:30']],
])('unapproved overtime is the stay that no approval covers, when %s', (_name, [timeFrom, timeTo], unapproved) => {
  const { day } = weekOf(['2 08:00 in', '2 19:00 out'], {
    shift: shiftOf('08:00', '17:00', { otThresholdMin: 30 }),
    requests: timeFrom ? [approved('ot', 2, { timeFrom, timeTo })] : [],
  });
  expect(unapprovedOvertimeOf(day(2), false).flat()).toEqual(unapproved.map((time) => at(`2 ${time}`)));
});
