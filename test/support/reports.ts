import { parse } from 'csv-parse/sync';
import { readSheet } from 'read-excel-file/node';
import { extractText } from 'unpdf';
import { downloadFile } from '@/dev/company/steps';
import { MADE_UP_CODES } from '@/dev/demo/files';
import { companyApi } from '@/shared/api/company';
import { fileSettingsApi } from '@/shared/api/file-settings';
import { reportApi } from '@/shared/api/reports';
import { SALARIED, setUpPayroll } from './payroll';

/** `₱1,234.50`, `1234.5` or an empty cell, in centavos. */
export const centavosIn = (written) =>
  Math.round(
    Number(
      String(written ?? '')
        .replace('−', '-')
        .replace(/[₱,]/g, ''),
    ) * 100,
  ) + 0;

export const pagesOf = async ({ bytes }) => (await extractText(new Uint8Array(bytes))).text;
export const recordsOf = ({ bytes }) => Buffer.from(bytes).toString('latin1').split('\r\n').slice(0, -1);

/** A spreadsheet's rows by their headers, apart from its titles and its row of totals. */
export async function tableOf({ fileName, bytes }) {
  const cells = fileName.endsWith('.csv')
    ? parse(Buffer.from(bytes), { bom: true, relax_column_count: true })
    : await readSheet(Buffer.from(bytes));
  const headerAt = cells.findIndex((row) => row[1]);
  const rows = cells
    .slice(headerAt + 1)
    .map((row) => Object.fromEntries(cells[headerAt].map((header, index) => [header, row[index]])));
  const total = cells.at(-1)[0] === 'Total' ? rows.pop() : undefined;
  return { titles: cells.slice(0, headerAt).map(([title]) => title), rows, total };
}

/** All the words of a file of any format, on one line. */
export async function textOf(file) {
  if (file.fileName.endsWith('.pdf')) return (await pagesOf(file)).join(' ').replace(/\s+/g, ' ');
  if (file.fileName.endsWith('.xlsx')) return JSON.stringify(await tableOf(file));
  // An old .xls has two bytes for each letter.
  return Buffer.from(file.bytes).toString().replaceAll('\0', '');
}

/** A company whose own numbers and bank codes are filled in, and whose people have theirs. */
export async function setUpFiling(server, group = {}, now = undefined) {
  const payroll = await setUpPayroll(server, group, now);
  const { hr } = payroll;
  await hr(companyApi.update, {
    name: 'Peña Trading, Inc.',
    address: '1 Ayala Avenue, Makati',
    tin: '001234567000',
    sss: '0312345678',
    philhealth: '001234567897',
    hdmf: '201234567890',
    rdoCode: '047',
  });
  await hr(fileSettingsApi.update, MADE_UP_CODES);
  let count = 10;
  return {
    ...payroll,
    hire: (fields = {}) =>
      payroll.hire({
        ...SALARIED,
        tin: `0123456${++count}`,
        sss: `03123456${count}`,
        philhealth: `0012345678${count}`,
        hdmf: `1012345678${count}`,
        ...fields,
      }),
    file: (report, choice) => downloadFile(hr, { report, ...choice }),
    preview: (report, choice) => hr(reportApi.preview, { report, ...choice }),
    changeSettings: async (changes) =>
      hr(fileSettingsApi.update, { ...(await hr(fileSettingsApi.get, {})), ...changes }),
  };
}
