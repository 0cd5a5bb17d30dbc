import { expect, test } from 'vitest';
import { z } from 'zod';
import { storedFormat } from '@/server/db/stored/format';

const first = storedFormat('a rate', z.strictObject({ pesos: z.int() }));
const second = first.followedBy(z.strictObject({ centavos: z.int() }), ({ pesos }) => ({ centavos: pesos * 100 }));
const third = second.followedBy(z.array(z.int()), ({ centavos }) => [centavos]);

test('a value of any earlier format is read as the latest', () => {
  for (const stored of ['{"pesos":8}', second.write({ centavos: 800 }), third.write([800])]) {
    expect(third.read(stored)).toEqual([800]);
    expect(third.faultIn(stored)).toBeUndefined();
  }
});

test('a value of a later format is refused', () => {
  expect(() => second.read(third.write([800]))).toThrow(
    'A newer release of Tapat stored a rate in format 3, and this one reads up to format 2.',
  );
});

test('a strict check finds a value that breaks its own format, and an upgrade that breaks the next', () => {
  expect(third.faultIn('{"pesos":"8"}')).toContain('format 1 of a rate at $.pesos');
  const forgetful = first.followedBy(z.strictObject({ centavos: z.int() }), () => ({}));
  expect(forgetful.faultIn('{"pesos":8}')).toContain('format 2 of a rate at $.centavos');
});
