import { isUtf8 } from 'node:buffer';
import { decode } from 'iconv-lite';

/** Excel's three ways to save text: CSV UTF-8, Unicode Text and plain CSV. */
export const decodeText = (bytes: Buffer) =>
  decode(bytes, bytes.subarray(0, 4).includes(0) ? 'utf16' : isUtf8(bytes) ? 'utf8' : 'win1252');
