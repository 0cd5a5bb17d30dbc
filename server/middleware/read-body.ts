import { promisify } from 'node:util';
import { json, type Request, type Response } from 'express';
import multer, { MulterError } from 'multer';
import { fileTooLarge, MB, tooLarge } from '@/server/services/too-large';
import { ApiError, invalid } from '@/shared/contract/api-error';
import type { Route } from '@/shared/contract/route';
import { t, translatable } from '@/shared/translate';

const JSON_LIMIT_MB = 1;

const readJson = promisify(json({ limit: JSON_LIMIT_MB * MB }));

async function readUpload(limitMb: number, request: Request, response: Response) {
  const limits = {
    fileSize: limitMb * MB,
    files: 1,
    fields: 20,
    parts: 21,
    fieldSize: 100_000,
    fieldNameSize: 100,
    headerPairs: 20,
  };
  try {
    await promisify(multer({ limits, defParamCharset: 'utf8' }).single('file'))(request, response);
  } catch (error) {
    if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') throw fileTooLarge(limitMb);
    throw new ApiError(
      400,
      'malformed',
      translatable('The upload must be a whole multipart form with one part named "file".'),
    );
  }
  if (!request.file) throw invalid({ file: translatable('Choose a file.') });
  return { name: request.file.originalname, bytes: request.file.buffer };
}

export async function readBody({ uploadLimitMb }: Route, request: Request, response: Response) {
  const file = uploadLimitMb ? await readUpload(uploadLimitMb, request, response) : undefined;
  if (!file) {
    await readJson(request, response).catch((error: { status?: number }) => {
      throw error.status === 413
        ? tooLarge(() => t('The request is larger than {{limitMb}} MB.', { limitMb: JSON_LIMIT_MB }))
        : new ApiError(400, 'malformed', translatable('The request body is not valid JSON.'));
    });
  }
  return { fields: request.body as object | undefined, file };
}
