import type { Upload } from '@/shared/contract/client';

export const toUpload = async (uri: string, name: string, type: string): Promise<Upload> =>
  new File([await (await fetch(uri)).blob()], name, { type });
