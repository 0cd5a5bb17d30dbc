import { uploadFile } from '@/dev/company/files';
import { importApi } from '@/shared/api/imports';

export const previewOf = async (hr, kind, contents, choices = {}) =>
  hr(importApi.preview, { id: await uploadFile(hr, kind, contents), choices: JSON.stringify(choices) });

export const problemsOf = async (...file) =>
  (await previewOf(...file)).problems.rows.map(({ row, column, message }) => `${row} ${column}: ${message}`);
