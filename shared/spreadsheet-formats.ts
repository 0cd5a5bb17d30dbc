import { oneOf } from './contract/fields';

export const SPREADSHEET_FORMATS = { xlsx: 'Excel', csv: 'CSV' };
export type SpreadsheetFormat = keyof typeof SPREADSHEET_FORMATS;
export const spreadsheetFormat = oneOf(SPREADSHEET_FORMATS).default('xlsx');
