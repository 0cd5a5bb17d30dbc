import { tooLarge } from '@/server/services/too-large';
import { IMPORT_LIMITS } from '@/shared/api/imports';
import { invalid } from '@/shared/contract/api-error';
import { countOf } from '@/shared/format';

export const unreadable = (message: string) => invalid({ file: message });
export const tooManyCells = (mostRows: number) =>
  tooLarge(
    `The file goes past ${countOf(mostRows, 'row')} or ${IMPORT_LIMITS.columns} columns. Delete stray cells and other sheets, or split it.`,
  );
export const tooMuchToRead = () =>
  tooLarge('This file holds too much to read. Copy the cells that you need into a new workbook, or split it.');
