import { buffer } from 'node:stream/consumers';
import { Workbook } from 'exceljs';
import { expect, test } from 'vitest';
import { spreadsheetDownload } from '@/server/services/spreadsheets/write';

const table = {
  name: 'Register: 1/15',
  titles: ['Peña Trading'],
  columns: [
    { header: 'No.', value: (row) => row.no },
    { header: 'Name', value: (row) => row.name },
    { header: 'Hired', kind: 'date', value: (row) => row.hired },
    { header: 'Net', kind: 'amount', value: (row) => row.net },
  ],
  rows: [
    { no: '00123', name: 'Peña, Ana', hired: '2026-06-01', net: 123450 },
    { no: '-7', name: '=1+1', hired: null, net: -5 },
  ],
};
const written = (format, changes = {}) => buffer(spreadsheetDownload(format, { ...table, ...changes }).body);

test('a CSV keeps text as text and amounts as figures', async () => {
  expect(String(await written('csv'))).toBe(
    `\uFEFFPeña Trading\r\nNo.,Name,Hired,Net\r\n00123,"Peña, Ana",2026-06-01,1234.50\r\n'-7,'=1+1,,-0.05\r\n`,
  );
});

test('an xlsx keeps text as text, and has real dates and numbers', async () => {
  const [sheet] = (await new Workbook().xlsx.load(await written('xlsx'))).worksheets;
  expect(sheet.getRow(3).values.slice(1)).toEqual(['00123', 'Peña, Ana', new Date('2026-06-01'), 1234.5]);
  expect(sheet.getRow(4).values.slice(1)).toEqual(['-7', '=1+1', undefined, -0.05]);
});

test.each(['csv', 'xlsx'])('a %s whose rows fail does not end as if it were whole', async (format) => {
  async function* rows() {
    yield table.rows[0];
    throw new Error('The database went away');
  }
  await expect(written(format, { rows: rows() })).rejects.toThrow('went away');
});
