import { expect, test } from 'vitest';
import { readPayMethod } from '@/server/rules/imports/bank-names';
import { bankWriter, recordOf } from '@/server/rules/reports/bank-file';
import { BANK_LAYOUTS } from '@/server/rules/reports/bank-layouts';
import { plainCapitals } from '@/server/rules/reports/plain-text';

function written(layout, settings, ...credits) {
  const faults = [];
  const transfer = {
    date: '2026-06-15',
    batch: 1,
    ...settings,
    credits: credits.map((credit, index) => ({ sequence: index + 1, ...credit })),
  };
  const { fileName, header, detail, trailer } = bankWriter(layout, transfer, (message, credit) =>
    faults.push([message, credit?.sequence]),
  );
  const rows = [...header, ...transfer.credits.map(detail), ...trailer];
  return { fileName, records: rows.map((row) => recordOf(layout, row)), faults };
}
const joined = (fields) => fields.replaceAll('|', '');
const BPI = { companyCode: '12345', fundingAccount: '0011223344', branchCode: '001' };

test('BPI: account 1234567890 with ₱1,000.00 hashes to 22,400,000', () => {
  expect(
    written(
      BANK_LAYOUTS.bpi.bank,
      BPI,
      { account: '1234567890', amount: 1000_00 },
      { account: '0000010203', amount: 2500_50 },
    ),
  ).toMatchObject({
    faults: [],
    records: [
      'H|12345|061526|01|1|0011223344|001|000000250050|000000350050|1',
      'D|12345|061526|01|3|1234567890|000000100000|000022400000',
      'D|12345|061526|01|3|0000010203|000000250050|000001500300',
      'T|12345|061526|01|2|0011223344|000001234578093|000000000350050|000000000023900300|00002',
    ].map((record) => joined(record).padEnd(128)),
  });
});

test('BDO, Metrobank, Security Bank and UnionBank records follow their layouts', () => {
  const amount = 7465_00;
  expect(written(BANK_LAYOUTS.bdo.bank, { companyCode: 'M7X' }, { account: '001234567890', amount })).toEqual({
    fileName: 'M7X06152601.txt',
    records: ['001234567890\t7465.00'],
    faults: [],
  });
  expect(
    written(
      BANK_LAYOUTS.bdo.bank_fixed,
      { companyCode: 'M7X', fundingAccount: '0055667788' },
      { account: '001234567890', amount },
    ).records,
  ).toEqual(
    ['H|         1|0055667788|       M7X|20260615', '001234567890    |7465.00', 'T|         1|7465.00'].map(joined),
  );
  const [metrobank] = written(
    BANK_LAYOUTS.metrobank.bank,
    { companyCode: '00042', branchCode: '066', accountName: 'Peña Trading' },
    { account: '0123456789', amount },
  ).records;
  expect([metrobank, metrobank.length]).toEqual([
    joined(`2|066|26|001|066|0000000|${'PENA TRADING'.padEnd(40)}|0123456789|000000000746500|9|00042|06152026`),
    98,
  ]);
  expect(
    written(
      BANK_LAYOUTS.security_bank.bank,
      { fundingAccount: '0000012345678', branchCode: '0514' },
      { account: '0000098765432', amount },
    ).records,
  ).toEqual(
    ['PHP01|0000012345678|061526|200|0000000746500', 'PHP10|0000098765432|0514|00700|0000000746500'].map(joined),
  );
  expect(
    written(
      BANK_LAYOUTS.unionbank.bank,
      {},
      { account: '109876543210', amount, lastName: 'Cruz', firstName: 'Juan', middleName: 'Diaz' },
    ).records,
  ).toEqual(['1;109876543210;CRUZ JUAN D;7465.00']);
});

test('an amount that is too wide is a fault of its owner’s, and is not cut', () => {
  const { records, faults } = written(BANK_LAYOUTS.bpi.bank, BPI, { account: '1234999999', amount: 50_000_000_00 });
  expect(faults).toEqual([['The hash of account and pay has 13 characters, and this file has room for 12.', 1]]);
  expect(records[1]).toContain('1485000000000');
});

test('a name can’t add a field, a record or a formula', () => {
  expect(['Peña-D’Souza', 'A;B,"C"\r\nD', '=1+1', '-2'].map(plainCapitals)).toEqual([
    'PENA-DSOUZA',
    'A B C D',
    '1 1',
    '2',
  ]);
});

test('Landbank’s record is as its description has it', () => {
  const credit = { account: '0123456789', amount: 7465_00, lastName: 'Cruz', firstName: 'Juan', middleName: 'Diaz' };
  expect(written(BANK_LAYOUTS.landbank.bank, {}, credit).records).toEqual(['"0123456789","CRUZ, JUAN D",746500']);
});

test.each([
  ['gcash', ['G-Cash', 'GCASH']],
  ['maya', ['PayMaya', 'Maya']],
  ['landbank', ['LBP', 'Land Bank of the Philippines']],
  ['chinabank', ['China Bank', 'China Banking Corp.']],
  ['psbank', ['PS Bank', 'Philippine Savings Bank']],
  ['other_bank', ['Maya Bank', 'China Bank Savings', 'BDO Network Bank', 'Bank of Commerce', 'Rural Bank of Tanay']],
])('a masterlist’s names for %s', (payMethod, names) => {
  expect(names.map(readPayMethod)).toEqual(names.map(() => payMethod));
});
