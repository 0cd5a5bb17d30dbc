import { IMPORT_LIMITS } from '@/shared/api/imports';
import { ApiError, invalid } from '@/shared/contract/api-error';
import { countOf } from '@/shared/format';

export const MB = 1024 * 1024;

export const unreadable = (message: string) => invalid({ file: message });
export const tooLarge = (message: string) => new ApiError(413, 'too_large', message);
export const tooManyCells = () =>
  tooLarge(
    `The file goes past ${countOf(IMPORT_LIMITS.rows, 'row')} or ${IMPORT_LIMITS.columns} columns. Delete stray cells and other sheets, or split it.`,
  );
