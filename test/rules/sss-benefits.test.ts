import { expect, test } from 'vitest';
import {
  payableSickDays,
  qualifyingMonths,
  sssBenefitFor,
  usualMaternityDays,
} from '@/server/rules/statutory/sss-benefits';
import { pesos } from '@/shared/money';

const MONTHS = qualifyingMonths('2026-06-01');
const creditsOf = (amounts) => MONTHS.map((month, index) => ({ month, credit: pesos(amounts[index] ?? 0) }));
const benefitFor = (kind, days, amounts) => sssBenefitFor(kind, days, creditsOf(amounts), pesos(20_000));
const times = (count, amount) => Array(count).fill(amount);

test.each([
  ['2013-10-07', '2012-07', '2013-06'],
  ['2026-01-01', '2024-10', '2025-09'],
  ['2026-03-31', '2024-10', '2025-09'],
  ['2026-04-01', '2025-01', '2025-12'],
  ['2026-08-31', '2025-04', '2026-03'],
])('an event on %s counts the months from %s to %s', (eventOn, first, last) => {
  const months = qualifyingMonths(eventOn);
  expect([months[0], months.at(-1), new Set(months).size]).toEqual([first, last, 12]);
});

test.each([
  ['sss_sickness', 20, times(6, 15_000), 450_00, 9000_00],
  ['sss_sickness', 10, [9000, 15_000, 15_000, 16_000, 16_000, 17_000, 17_000], 480_00, 4800_00],
  ['maternity', 105, times(12, 20_000), 666_67, 70_000_00],
  ['maternity', 60, times(3, 15_000), 250_00, 15_000_00],
  ['maternity', 120, times(12, 35_000), 666_67, 80_000_00],
  ['maternity', 105, times(2, 20_000), 0, 0],
])('%s for %i days on credits of %j', (kind, days, amounts, dailyBenefit, sssBenefit) => {
  expect(benefitFor(kind, days, amounts)).toMatchObject({ dailyBenefit, sssBenefit });
});

test('a maternity leave’s length suggests its paid days', () => {
  expect([60, 105, 120, 135, 150].map(usualMaternityDays)).toEqual([60, 105, 120, 105, 120]);
});

test('the 120 days of sickness start again each January', () => {
  const claimed = [{ start: '2026-01-01', end: '2026-04-28' }];
  expect(payableSickDays({ start: '2026-12-22', end: '2027-01-05' }, claimed)).toBe(2 + 5);
});
