import type { Upload } from '@/shared/contract/client';

export const toUpload = async (uri: string, name: string, type: string): Promise<Upload> => ({ uri, name, type });
