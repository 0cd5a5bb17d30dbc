import { expect, test } from 'vitest';
import { parseNumber } from '@/components/form/parse-number';

test('a number field takes thousands commas, a sign and a bare decimal point', () => {
  expect(['1,000', '.5', '-1', '+2.5', ' 14.5547 ', '7.'].map(parseNumber)).toEqual([1000, 0.5, -1, 2.5, 14.5547, 7]);
});

test.each(['2,5', '0,500', '14,5547', '1e3', '.', '-', ' '])('“%s” is no number', (text) => {
  expect(parseNumber(text)).toBeUndefined();
});
