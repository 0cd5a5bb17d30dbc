import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Exact } from '@/server/rules/exact';
import { formatPeso, parsePeso, plainAmount, totalOf } from '@/shared/money';

test('an amount reads back as it is shown', () => {
  expect(formatPeso(123_450)).toBe('₱1,234.50');
  fc.assert(
    fc.property(fc.integer({ min: -1e11, max: 1e11 }), (amount) => parsePeso(formatPeso(amount)) === amount),
    { seed: 1 },
  );
});

test.each(['1.234', '1,23', '1.234,50', '1e3', ''])('"%s" is no amount', (text) =>
  expect(parsePeso(text)).toBeUndefined(),
);

test('a fraction of a centavo reaches no total and no file', () => {
  expect(() => totalOf([{ amount: 0.5 }, { amount: 0.5 }])).toThrow('whole number of centavos');
  expect(() => plainAmount(NaN)).toThrow('whole number of centavos');
});

test('thirds add up exactly, and a half rounds away from zero', () => {
  expect(Exact.sum([Exact.of(1, 3), Exact.of(1, 6)]).round()).toBe(1);
  expect([Exact.of(-5, 2).round(), Exact.of(249, 100).round()]).toEqual([-3, 2]);
});
