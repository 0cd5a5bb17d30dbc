import { describe, expect, test } from 'vitest';
import { unapprovedOvertimeOf } from '@/server/rules/attendance/loose-ends';
import { nudgesFor } from '@/server/rules/attendance/nudges';
import { approved, at, june, shiftOf, weekOf } from '@/test/support/attendance';

describe('a nudge', () => {
  const nudges = (punches, { facts = {}, filed = [] } = {}) => nudgesFor(weekOf(punches, facts).days, filed);
  const pending = (type, day) => approved(type, day, { status: 'pending_t1' });
  const stayed = ['2 08:00 in', '2 18:40 out'];

  test('offers overtime from the shift’s end, whatever the threshold', () => {
    const facts = { shift: shiftOf('08:00', '17:00', { otThresholdMin: 30 }) };
    expect(nudges(stayed, { facts })).toEqual([
      { type: 'ot', date: june(2), minutes: 100, timeFrom: '17:00', dayFrom: 0, timeTo: '18:40', dayTo: 0 },
    ]);
  });

  test('offers a rest day’s overtime from the moved shift’s end', () => {
    expect(nudges(['6 10:00 in', '6 20:00 out'])).toMatchObject([{ timeFrom: '19:00', timeTo: '20:00' }]);
  });

  test('offers the shift’s time for a missing punch, latest day first', () => {
    expect(nudges(['2 08:00 in', '3 17:00 out'])).toEqual([
      { type: 'missed_punch', date: june(3), minutes: 0, missing: 'in', timeFrom: '08:00', dayFrom: 0 },
      { type: 'missed_punch', date: june(2), minutes: 0, missing: 'out', timeTo: '17:00', dayTo: 0 },
    ]);
  });

  test('is not given for a short stay, to someone exempt, or for what is filed', () => {
    expect(nudges(['2 08:00 in', '2 17:29 out'])).toEqual([]);
    expect(nudges(stayed, { facts: { employee: { overtimeExempt: true } } })).toEqual([]);
    expect(nudges(stayed, { filed: [pending('ot', 2)] })).toEqual([]);
    expect(nudges(stayed, { filed: [pending('ot', 3), pending('ob', 2)] })).toHaveLength(1);
  });

  test('is not given for overtime that was rejected', () => {
    const rejectedOvertime = [approved('ot', 2, { timeFrom: '17:00', timeTo: '18:30' })];
    expect(nudges(stayed, { facts: { rejectedOvertime } })).toEqual([]);
  });

  test.each([
    ['an out past the window', ['1 08:00 in', '2 02:00 out'], 1, ['17:00', 0, '02:00', 1]],
    ['an out in the next day’s window', ['1 08:00 in', '2 05:00 out'], 1, ['17:00', 0, '05:00', 1]],
    ['an in before the window', ['2 03:00 in', '2 17:00 out'], 2, ['03:00', 0, '08:00', 0]],
    [
      'a call-out between windows',
      ['2 01:30 in', '2 03:30 out', '2 08:00 in', '2 17:00 out'],
      2,
      ['01:30', 0, '03:30', 0],
    ],
  ])('offers the overtime that would count %s', (_name, punches, day, [timeFrom, dayFrom, timeTo, dayTo]) => {
    expect(nudges(punches)).toMatchObject([{ type: 'ot', date: june(day), timeFrom, dayFrom, timeTo, dayTo }]);
  });

  test.each([
    ['after afternoon leave', '2 08:00 in', [approved('leave', 2, { half: 'second' })], '12:00'],
    ['with approved overtime', '2 08:00 in', [approved('ot', 2, { timeFrom: '17:00', timeTo: '20:00' })], '20:00'],
    ['on a rest day', '6 13:00 in', [], undefined],
    ['after a lone in past the shift', '2 17:05 in', [], undefined],
  ])('offers the out that was due, or none, %s', (_name, punch, requests, due) => {
    expect(nudges([punch], { facts: { requests } }).map(({ missing, timeTo }) => [missing, timeTo])).toEqual([
      ['out', due],
    ]);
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
  expect(unapprovedOvertimeOf(day(2)).flat()).toEqual(unapproved.map((time) => at(`2 ${time}`)));
});
