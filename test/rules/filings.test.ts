import { expect, test } from 'vitest';
import { monthlyDeadlines, yearlyDeadlines } from '@/server/rules/reports/due-dates';
import { creditAfter } from '@/server/rules/reports/monthly-return';

test('refunds beyond a month’s tax are set against later months until they are used up', () => {
  expect([[500], [500, -300], [500, -300, 100], [500, -300, 100, 900]].map(creditAfter)).toEqual([0, 300, 200, 0]);
});

test.each([
  [
    '2026-07-10',
    'Alon',
    '001234567894',
    {
      bir_1601c: '2026-06 2026-07-10',
      philhealth: '2026-06 2026-07-15',
      pagibig: '2026-06 2026-07-14',
      sss: '2026-06 2026-07-31',
    },
  ],
  [
    '2026-12-20',
    'Luzon',
    '001234567895',
    { bir_1601c: '2026-12 2027-01-15', philhealth: '2026-11 2026-12-20', pagibig: '2026-12 2027-01-11' },
  ],
  [
    '2028-02-01',
    '7 Isles',
    null,
    { philhealth: '2028-01 2028-02-15', pagibig: '2028-01 2028-02-15', sss: '2028-01 2028-02-29' },
  ],
])('the next deadlines on %s', (today, name, philhealth, expected) => {
  expect(
    Object.fromEntries(
      monthlyDeadlines(today, { name, philhealth }).map(({ report, month, dueOn }) => [report, `${month} ${dueOn}`]),
    ),
  ).toMatchObject(expected);
});

test.each([
  ['2026-08-22', 'Mabuhay', '2026-07', '2026-08-24'],
  ['2026-08-22', 'Tala', '2026-07', '2026-08-31'],
  ['2026-08-22', 'Alon', '2026-08', '2026-09-07'],
  ['2027-01-02', 'Fuego', '2026-12', '2027-01-07'],
  ['2027-01-08', 'Fuego', '2027-01', '2027-02-07'],
  ['2027-01-08', 'Ñora', '2026-12', '2027-01-11'],
  ['2027-01-08', '3M', '2026-12', '2027-01-15'],
])('on %s, %s owes Pag-IBIG for %s by %s', (today, name, month, dueOn) => {
  expect(monthlyDeadlines(today, { name, philhealth: null })).toContainEqual({ report: 'pagibig', month, dueOn });
});

test('yearly filings show only while they are near', () => {
  const shown = (today) => yearlyDeadlines(today).map(({ report, year, dueOn }) => `${report} ${year} ${dueOn}`);
  expect(['2026-11-20', '2026-12-05', '2027-01-31', '2027-02-01', '2027-03-01'].map(shown)).toEqual([
    [],
    ['thirteenth_month 2026 2027-01-15'],
    ['bir_2316 2026 2027-01-31', 'alphalist 2026 2027-02-01'],
    ['bir_2316 2026 2027-02-28', 'alphalist 2026 2027-02-01'],
    [],
  ]);
});
