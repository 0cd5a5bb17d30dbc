import fc from 'fast-check';
import { expect, test } from 'vitest';
import { creditsOn, replayLedger, shortfallOf } from '@/server/rules/requests/leave-ledger';
import { addDays } from '@/shared/calendar';

const TERMS = { from: '2026-06-01', grant: 'yearly', days: 12, serviceMonths: 0, carryOverDays: null };
const accountOf = (terms, { hiredOn = '2020-01-01', ...service } = {}, approved = []) => ({
  service: { hiredOn, serviceFrom: hiredOn, separatedOn: null, ...service },
  terms: [terms].flat().map((each) => ({ ...TERMS, ...each })),
  entries: [],
  pending: [],
  approved,
});
const leaveFrom = (first, count) =>
  Array.from({ length: count }, (_, offset) => ({ date: addDays(first, offset), days: 1 }));

test.each([
  ['credits begin with the year in which the type was added', {}, {}, '2026-06-01', 12],
  ['monthly credits add up to the year’s exactly', { grant: 'monthly', days: 5 }, {}, '2026-12-01', 5],
  [
    'monthly credits start with the qualifying month',
    { grant: 'monthly', serviceMonths: 6 },
    { hiredOn: '2026-01-15' },
    '2026-09-01',
    3,
  ],
  [
    'carried service qualifies at once, and earns from the transfer',
    { grant: 'monthly', serviceMonths: 6 },
    { hiredOn: '2026-07-01', serviceFrom: '2020-03-01' },
    '2026-08-01',
    2,
  ],
  [
    'an anniversary before a transfer is not credited again',
    { grant: 'anniversary' },
    { hiredOn: '2026-07-01', serviceFrom: '2020-03-01' },
    '2027-03-01',
    12,
  ],
  [
    'a joiner’s first year is pro rata from the hire date',
    { proRata: true, serviceMonths: 3 },
    { hiredOn: '2026-07-01' },
    '2026-10-01',
    6,
  ],
  ['nothing is granted the day before qualifying', { serviceMonths: 6 }, { hiredOn: '2025-08-31' }, '2026-02-27', 0],
  ['a short month qualifies on its last day', { serviceMonths: 6 }, { hiredOn: '2025-08-31' }, '2026-02-28', 12],
  [
    'someone hired on a leap day has one anniversary a year',
    { grant: 'anniversary', days: 5 },
    { hiredOn: '2024-02-29' },
    '2028-02-29',
    15,
  ],
  ['a leaver keeps the part of January’s advance that they served', {}, { separatedOn: '2026-09-30' }, '2028-01-01', 9],
  ['someone who left before the type was added has nothing', {}, { separatedOn: '2025-09-30' }, '2026-06-01', 0],
  [
    'leaving within the first year earns no service incentive leave',
    { grant: 'anniversary', days: 5 },
    { hiredOn: '2026-01-01', separatedOn: '2026-11-30' },
    '2027-06-01',
    0,
  ],
  [
    'leaving after exactly a year earns all of it',
    { grant: 'anniversary', days: 5 },
    { hiredOn: '2026-01-01', separatedOn: '2026-12-31' },
    '2027-06-01',
    5,
  ],
  [
    'leaving after 14 months earns a year and two twelfths',
    { grant: 'anniversary', days: 5 },
    { hiredOn: '2026-01-01', separatedOn: '2027-02-28' },
    '2027-06-01',
    5.833,
  ],
])('%s', (_name, terms, service, date, balance) => {
  expect(creditsOn(accountOf(terms, service), date).balance).toBe(balance);
});

test('days beyond the carry-over expire with the year', () => {
  const account = accountOf({ carryOverDays: 5 }, {}, leaveFrom('2026-12-31', 2));
  expect(replayLedger(account, '2027-01-10').map(({ kind, balance }) => [kind, balance])).toEqual([
    ['grant', 12],
    ['use', 11],
    ['expiry', 5],
    ['carry_over', 5],
    ['grant', 17],
    ['use', 16],
  ]);
});

test('leave can spend credits that will have arrived, but not those promised to later leave', () => {
  const monthly = accountOf({ grant: 'monthly' });
  expect(shortfallOf(monthly, '2026-06-01', [], leaveFrom('2026-06-10', 8))).toBe(2);
  expect(shortfallOf(monthly, '2026-06-01', [], leaveFrom('2026-08-10', 8))).toBe(0);
  expect(shortfallOf(monthly, '2026-06-01', leaveFrom('2026-08-10', 8), leaveFrom('2026-06-10', 1))).toBe(1);
  const expiring = accountOf({ carryOverDays: 0 });
  expect(shortfallOf(expiring, '2026-06-01', leaveFrom('2027-01-04', 12), leaveFrom('2026-12-01', 12))).toBe(0);
  expect(shortfallOf(expiring, '2026-06-01', [], leaveFrom('2027-01-04', 13))).toBe(1);
});

test('neither time nor a later change of terms rewrites a line', () => {
  const date = fc.integer({ min: 0, max: 1200 }).map((offset) => addDays('2026-06-02', offset));
  const terms = fc.record({
    grant: fc.constantFrom('unlimited', 'yearly', 'monthly', 'anniversary'),
    days: fc.integer({ min: 1, max: 30 }),
    serviceMonths: fc.integer({ min: 0, max: 18 }),
    carryOverDays: fc.option(fc.integer({ min: 0, max: 10 })),
  });
  fc.assert(
    fc.property(terms, terms, date, date, (first, second, from, hired) => {
      const service = { hiredOn: addDays(hired, -900) };
      const later = replayLedger(accountOf([first, { ...second, from }], service), '2031-01-01');
      expect(later.filter((line) => line.date < from)).toEqual(
        replayLedger(accountOf(first, service), addDays(from, -1)),
      );
    }),
    { seed: 1, numRuns: 200 },
  );
});
