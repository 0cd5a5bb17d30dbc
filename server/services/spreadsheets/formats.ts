import { decodeText } from './text';

const startsWith = (bytes: Buffer, hex: string) => bytes.toString('hex', 0, hex.length / 2) === hex;

export const isZip = (bytes: Buffer) => startsWith(bytes, '504b0304');

/** Excel 5 to 2003, or the bare records of Excel 2 to 4, which old attendance programs still write. */
const isOldExcel = (bytes: Buffer) => /^(d0cf11e0|090[0248](0[468]|10)00)/.test(bytes.toString('hex', 0, 4));

/** Many programs write a web page or XML, and name it `.xls`. */
export const isMarkup = (bytes: Buffer) =>
  /^\s*<(\?xml|!doctype|html|head|meta|style|div|table)/i.test(decodeText(bytes.subarray(0, 40)));

export const isWorkbook = (bytes: Buffer) => isZip(bytes) || isOldExcel(bytes) || isMarkup(bytes);

export const isPdfOrPicture = (bytes: Buffer) => /^(%PDF|.PNG|\xff\xd8\xff)/.test(bytes.toString('latin1', 0, 4));
