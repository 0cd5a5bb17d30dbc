import { utils, write } from '@e965/xlsx';
import { Workbook } from 'exceljs';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { withMergesFilled } from '@/server/rules/imports/merged-cells';
import { readSpreadsheet } from '@/server/services/spreadsheets/read';
import { readerApart } from '@/server/services/spreadsheets/read-apart';

const read = (bytes) => readSpreadsheet(Buffer.from(bytes), () => 0);

function savedAs(bookType) {
  const people = utils.aoa_to_sheet([
    ['Name', null, 'Hired', 'In'],
    ['Peña', { t: 'n', v: 102, z: '0000' }, { t: 'n', v: 46174, z: 'm/d/yy' }, { t: 'n', v: 475 / 1440, z: 'h:mm' }],
  ]);
  people['!merges'] = [utils.decode_range('A1:B1')];
  const book = utils.book_new(utils.aoa_to_sheet([['Read me']]), 'Notes');
  utils.book_append_sheet(book, people, 'People');
  utils.book_set_sheet_visibility(book, 'Notes', 1);
  return write(book, { type: 'buffer', bookType });
}

test.each(['xlsx', 'xls', 'xlml'])('every sheet of an %s is read, with its merged cells', async (format) => {
  const [notes, people] = await read(savedAs(format));
  expect(notes).toMatchObject({ name: 'Notes', rows: [['Read me']], hidden: true });
  expect(people.rows[1]).toEqual(['Peña', '0102', new Date('2026-06-01'), new Date('1899-12-30T07:55Z')]);
  expect(withMergesFilled(people)[0]).toEqual(['Name', 'Name', 'Hired', 'In']);
  expect(people.rows[0][1]).toBeNull();
});

test('a web page named .xls is one sheet, and its dates stay as written', async () => {
  const page =
    '<html><table><tr><th>ID</th><th>Time</th></tr></table><table><td>007</td><td>03/04/2026 8:00</td></tr><td>Pe&#241;a</td><td></td></tr></table>';
  expect((await read(page)).map(({ rows }) => rows)).toEqual([
    [
      ['ID', 'Time'],
      ['007', '03/04/2026 8:00'],
      ['Peña', null],
    ],
  ]);
});

test('a file is read once for all its previews, and none can change it for the next', async () => {
  const bytes = savedAs('xlsx');
  const sheets = await read(bytes);
  expect(await read(bytes)).toBe(sheets);
  expect(() => (sheets[1].rows[1][0] = 'Cruz')).toThrow(TypeError);
});

/** A small file whose one sheet has this row many times. */
async function workbookRepeating(cells, times, firstText = 'a') {
  const book = new Workbook();
  book.addWorksheet('People').addRow([firstText]);
  const parts = unzipSync(new Uint8Array(await book.xlsx.writeBuffer()));
  const rows = Array.from({ length: times }, (_, index) => `<row r="${index + 1}">${cells}</row>`);
  parts['xl/worksheets/sheet1.xml'] = strToU8(`<worksheet><sheetData>${rows.join('')}</sheetData></worksheet>`);
  return Buffer.from(zipSync(parts, { level: 1 }));
}

const TOO_MUCH = { status: 413, message: expect.stringContaining('too much to read') };

test('a workbook that takes too much memory is refused, and the next is read', async () => {
  const readApart = readerApart({ memoryMb: 64, seconds: 120 });
  const [large, small] = await Promise.allSettled([
    readApart({ bytes: await workbookRepeating('<c><v>1.5</v></c>'.repeat(200), 5000), mostRows: 5000 }),
    readApart({ bytes: savedAs('xls'), mostRows: 10 }),
  ]);
  expect(large).toMatchObject({ reason: TOO_MUCH });
  expect(small).toMatchObject({ value: [{ name: 'Notes' }, { name: 'People' }] });
});

test('a workbook that takes too long is refused', async () => {
  const readApart = readerApart({ memoryMb: 200, seconds: 0 });
  await expect(readApart({ bytes: savedAs('xls'), mostRows: 10 })).rejects.toMatchObject(TOO_MUCH);
});

test('one long text shown in many cells is refused before the server holds it', async () => {
  const bytes = await workbookRepeating('<c t="s"><v>0</v></c>'.repeat(100), 30, 'a'.repeat(30_000));
  await expect(read(bytes)).rejects.toMatchObject(TOO_MUCH);
});
