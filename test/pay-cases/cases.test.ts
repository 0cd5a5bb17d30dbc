import { readdirSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { serverForTests } from '@/test/support/api';
import { faultsOfPayslips } from '@/test/support/payslip-faults';
import { differences } from './compare';
import { misspellingsIn } from './misspellings';
import { playCase, readCases } from './play';

const server = serverForTests();

describe.each(readdirSync('test/pay-cases').filter((file) => file.endsWith('.yaml')))('%s', (file) => {
  test.each(readCases(`test/pay-cases/${file}`))('$name', async (payCase) => {
    expect(misspellingsIn(payCase) ?? differences(payCase.expect, await playCase(server, payCase))).toEqual([]);
    expect(await faultsOfPayslips(server.context.db)).toEqual([]);
  });
});

test('a case with a misspelt key doesn’t pass', () => {
  expect(misspellingsIn({ name: 'typos', employee: { dailyrate: 900 }, steps: [], expects: {} })).toEqual([
    'There is no key called "employee.dailyrate".',
    'expect: This is required.',
    'There is no key called "expects".',
  ]);
});
