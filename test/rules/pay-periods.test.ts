import { expect, test } from 'vitest';
import { scheduleThrough } from '@/shared/instalments';
import { periodHolding, placeInMonth } from '@/shared/pay-calendar';

const calendar = (frequency, rules = {}) => ({
  frequency,
  cutoffRules: { weekEndsOn: 'sun', firstCutoffDay: 15, lastCutoffDay: 31, payLagDays: 5, ...rules },
});

test.each([
  [calendar('weekly'), '2026-06-03', '2026-06-01', '2026-06-07'],
  [calendar('semi_monthly'), '2028-02-16', '2028-02-16', '2028-02-29'],
  [calendar('semi_monthly', { firstCutoffDay: 10, lastCutoffDay: 25 }), '2026-12-31', '2026-12-26', '2027-01-10'],
  [calendar('monthly'), '2026-04-30', '2026-04-01', '2026-04-30'],
])('periods follow the group’s cutoffs (%#)', (group, date, start, end) =>
  expect(periodHolding(group, date)).toMatchObject({ start, end }),
);

test('a month can have five weekly periods', () => {
  expect(placeInMonth(calendar('weekly'), '2026-08-09')).toEqual({ index: 2, count: 5 });
});

test('a loan’s remainder goes in its last period', () => {
  const loan = { principal: 1000_00, monthlyAmount: null, startDate: '2026-06-10', endDate: '2026-07-01' };
  expect(scheduleThrough(calendar('semi_monthly'), loan, '2026-12-31').map(({ amount }) => amount)).toEqual([
    333_33, 333_33, 333_34,
  ]);
});
