import { readdirSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { serverForTests } from '@/test/support/api';
import { differences } from './compare';
import { playCase, readCases } from './play';

const server = serverForTests();

describe.each(readdirSync('test/pay-cases').filter((file) => file.endsWith('.yaml')))('%s', (file) => {
  test.each(readCases(`test/pay-cases/${file}`))('$name', async (payCase) => {
    expect(differences(payCase.expect, await playCase(server, payCase))).toEqual([]);
  });
});
