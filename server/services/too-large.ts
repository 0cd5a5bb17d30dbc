import { ApiError } from '@/shared/contract/api-error';

export const MB = 1024 * 1024;

export const tooLarge = (message: string) => new ApiError(413, 'too_large', message);
export const fileTooLarge = (limitMb: number) => tooLarge(`The file is larger than ${limitMb} MB.`);
