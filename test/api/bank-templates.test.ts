import { read, utils, write } from '@e965/xlsx';
import { Workbook } from 'exceljs';
import { unzipSync, zipSync } from 'fflate';
import { encode } from 'iconv-lite';
import { expect, test } from 'vitest';
import { bankTemplateApi } from '@/shared/api/bank-templates';
import { plainAmount } from '@/shared/money';
import { refusalOf, serverForTests } from '@/test/support/api';
import { setUpFiling } from '@/test/support/reports';

const server = serverForTests();

const PNB = { payMethod: 'pnb' };

async function setUp() {
  const company = await setUpFiling(server);
  const { hr, hire, run } = company;
  await hire({ ...PNB, bankAccount: '000123456789', firstName: '=1+1 <b>&', lastName: 'Abad' });
  await hire({ ...PNB, bankAccount: '1234567890123456', firstName: 'Niño', lastName: 'Peña' });
  const [{ payPeriodId, net }] = await run('2026-06-01');
  const choice = { payPeriodId, format: 'template', date: '2026-06-20' };
  return {
    ...company,
    net,
    async upload(bytes, fileName = 'blank.xlsx') {
      await hr(bankTemplateApi.upload, { ...PNB, fileName }, new Blob([bytes]));
      const { id, version, sheets } = (await hr(bankTemplateApi.latest, PNB)).template;
      return { id, version, ...sheets[0].likelyMatches };
    },
    match: (matches) => hr(bankTemplateApi.match, matches),
    filled: () => company.file('pnb', choice),
    previewed: () => company.preview('pnb', choice),
  };
}

async function banksWorkbook(footerRow = 9) {
  const book = new Workbook();
  book.addWorksheet('Read me').addRow(['Fill in', 'the next sheet']);
  const sheet = book.addWorksheet('Payroll');
  sheet.addRows([
    ['PAYROLL UPLOAD'],
    ['Posting Date', null, 'No. of records'],
    ['Seq', 'Account No.', 'Account Name', 'Amount', 'Currency'],
    [1, '111122223333', 'JUAN DELA CRUZ', 1000, 'PHP'],
    [2, '111122224444', 'MARIA CLARA', 1000, 'PHP'],
    [3, '111122225555', 'JOSE RIZAL', 1000, 'PHP'],
  ]);
  sheet.mergeCells('A1:E1');
  sheet.getCell('D4').numFmt = '#,##0.00';
  sheet.getCell('E4').dataValidation = { type: 'list', formulae: ['"PHP,USD"'] };
  sheet.getRow(footerRow).values = [null, null, 'TOTAL', { formula: `SUM(D4:D${footerRow - 1})`, result: 3000 }];
  return zipSync({ ...unzipSync(new Uint8Array(await book.xlsx.writeBuffer())), 'xl/seal.bin': Uint8Array.of(1, 2) });
}

test('a bank’s workbook comes back filled in, with its examples cleared and all else untouched', async () => {
  const { upload, match, filled, previewed, net } = await setUp();
  expect((await previewed()).obstacles).toMatchObject([{ fixIn: 'template' }]);
  const blank = await banksWorkbook();
  await match(await upload(blank));
  expect(await previewed()).toMatchObject({ obstacles: [], warnings: [] });

  const { bytes } = await filled();
  const sheet = (await new Workbook().xlsx.load(Buffer.from(bytes))).getWorksheet('Payroll');
  expect([2, 4, 5, 6, 9].map((row) => sheet.getRow(row).values.filter(() => true))).toEqual([
    ['Posting Date', '06/20/2026', 'No. of records', 2],
    [1, '000123456789', '=1+1 <b>& Abad', net / 100, 'PHP'],
    [2, '1234567890123456', 'Niño Peña', net / 100, 'PHP'],
    [],
    ['TOTAL', { formula: 'SUM(D4:D8)', result: net / 50 }],
  ]);
  expect([sheet.getCell('E1').isMerged, sheet.getCell('D4').numFmt, sheet.getCell('E4').dataValidation.type]).toEqual([
    true,
    '#,##0.00',
    'list',
  ]);
  const [before, after] = [unzipSync(blank), unzipSync(bytes)];
  expect(
    Object.keys(before)
      .filter((part) => Buffer.compare(before[part], after[part]))
      .sort(),
  ).toEqual(['xl/workbook.xml', 'xl/worksheets/sheet2.xml']);
});

test('a text template keeps its encoding, separator and trailer, and an old .xls its sheets', async () => {
  const { upload, match, filled, net } = await setUp();
  const blank = '"Compañía";PAYROLL\nBeneficiary;Acct;Amt\nJuan;111122223333;1.00\nTLR;;\n';
  const likely = await upload(encode(blank, 'win1252'), 'blank.txt');
  await match({ ...likely, cells: [{ at: 'c4', holds: 'total' }] });
  const text = await filled();
  expect([text.fileName.slice(-4), Buffer.from(text.bytes).toString('latin1')]).toEqual([
    '.txt',
    `"Compañía";PAYROLL\nBeneficiary;Acct;Amt\n'=1+1 <b>& Abad;000123456789;${plainAmount(net)}\nNiño Peña;1234567890123456;${plainAmount(net)}\nTLR;;${plainAmount(2 * net)}\n`,
  ]);

  const book = utils.book_new(utils.aoa_to_sheet([['Total Amount'], ['Name', 'Account Number', 'Amount']]), 'Upload');
  utils.book_append_sheet(book, utils.aoa_to_sheet([['v2']]), 'Version');
  await match(await upload(write(book, { type: 'buffer', bookType: 'biff8' }), 'blank.xls'));
  const { fileName, bytes } = await filled();
  const { SheetNames, Sheets } = read(bytes);
  expect([fileName.slice(-4), SheetNames, utils.sheet_to_json(Sheets.Upload, { header: 1 })]).toEqual([
    '.xls',
    ['Upload', 'Version'],
    [
      ['Total Amount', net / 50],
      ['Name', 'Account Number', 'Amount'],
      ['=1+1 <b>& Abad', '000123456789', net / 100],
      ['Niño Peña', '1234567890123456', net / 100],
    ],
  ]);
});

test('what could pay wrongly is refused, and a wrong upload loses nothing', async () => {
  const { hr, appoint, payGroup, upload, match, filled, previewed } = await setUp();
  const likely = await upload(await banksWorkbook());
  const faultsIn = async (changes) => Object.values((await refusalOf(match({ ...likely, ...changes }))).fields).join();
  expect(await faultsIn({ firstRow: 5 })).toMatch('Row 4 has an account and an amount');
  expect(await faultsIn({ footerRow: null, cells: [] })).toMatch('D9 has a formula');
  expect(await faultsIn({ columns: likely.columns.slice(0, 2) })).toMatch('needs the account number and the amount');
  expect(await faultsIn({ cells: [{ at: 'D5', holds: 'total' }] })).toMatch('above or below the people');
  await match(likely);
  expect((await refusalOf(match(likely))).code).toBe('edited_meanwhile');

  for (const unusable of ['', '%PDF-1.7', '<html><table>', 'PK\x03\x04cut short', 'a,b\n'.repeat(300_000)])
    expect((await refusalOf(upload(unusable))).status).toBeOneOf([413, 422]);
  const lastPayroll = await upload(`Account,Amount\n${'111122223333,100\n'.repeat(6)}`, 'june.csv');
  expect(await faultsIn(lastPayroll)).toMatch('already lists 6 people');
  expect((await filled()).fileName).toMatch(/xlsx$/);
  await hr(bankTemplateApi.remove, lastPayroll);
  expect((await hr(bankTemplateApi.latest, PNB)).template.id).toBe(likely.id);

  const officer = await appoint({ role: 'payroll_officer', reach: 'payGroups', within: [payGroup.id] });
  expect((await refusalOf(officer.asStaff(bankTemplateApi.remove, likely))).status).toBe(404);
  expect((await refusalOf(officer.asStaff(bankTemplateApi.latest, PNB))).status).toBe(403);

  const tight = utils.book_new(utils.aoa_to_sheet([['Account', 'Amount'], [], ['Prepared by']]), 'Upload');
  await match(await upload(write(tight, { type: 'buffer' })));
  expect((await previewed()).obstacles).toMatchObject([{ message: expect.stringContaining('room for 1 person') }]);
});
