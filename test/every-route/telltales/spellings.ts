import { hash } from 'node:crypto';
import { unzipSync } from 'fflate';
import { withoutChanceDigits } from '@/test/support/chance-digits';
import { pagesOf } from '@/test/support/reports';

export const digestOfPhoto = (bytes) => hash('sha256', bytes, 'base64url');

async function textInFile(bytes) {
  const opening = Buffer.from(bytes.subarray(0, 4)).toString('latin1');
  if (opening === '%PDF') return (await pagesOf({ bytes })).join('\n');
  if (opening.startsWith('\xff\xd8')) return digestOfPhoto(bytes);
  // An old .xls has two bytes for each letter.
  if (opening !== 'PK\x03\x04') return Buffer.from(bytes).toString().replaceAll('\0', '');
  return (await Promise.all(Object.values(unzipSync(bytes)).map(textInFile))).join('\n');
}

/** All that a reply or a file says. An xlsx file is a zip, and every part of it is read. */
export const textOf = async (reply) =>
  reply?.bytes ? `${reply.fileName}\n${await textInFile(reply.bytes)}` : JSON.stringify(reply ?? null);

/** In capitals or not. */
export const words = (value) => ({ value, pattern: new RegExp(value, 'i') });

/** With any dashes, spaces, commas or point between its digits. */
export const digits = (value) => ({
  value,
  isNumber: true,
  pattern: new RegExp(String(value).match(/\d/g).join('[ ,.-]?')),
});

/** 1234550 centavos is also ₱12,345.50 and 12345.5. */
export const amount = (centavos) => ({ ...digits(String(centavos).replace(/00?$/, '')), value: centavos });

export function foundIn(text, telltales) {
  const steady = withoutChanceDigits(text);
  return telltales.filter(({ pattern, isNumber }) => pattern.test(isNumber ? steady : text));
}
