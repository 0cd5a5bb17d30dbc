import { tooLarge } from '@/server/services/too-large';
import { IMPORT_LIMITS } from '@/shared/api/imports';
import { invalid } from '@/shared/contract/api-error';
import { countOf } from '@/shared/format';

export const unreadable = (message: string) => invalid({ file: message });
export const tooManyCells = () =>
  tooLarge(
    `The file goes past ${countOf(IMPORT_LIMITS.rows, 'row')} or ${IMPORT_LIMITS.columns} columns. Delete stray cells and other sheets, or split it.`,
  );
