import { ApiError } from '@/shared/contract/api-error';
import { t, type Words } from '@/shared/translate';

export const MB = 1024 * 1024;

export const tooLarge = (message: Words) => new ApiError(413, 'too_large', message);
export const fileTooLarge = (limitMb: number) =>
  tooLarge(() => t('The file is larger than {{limitMb}} MB.', { limitMb }));
