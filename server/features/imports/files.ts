import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import { eq, lt } from 'drizzle-orm';
import { newId } from '@/server/db/columns';
import type { Db } from '@/server/db/connection';
import { importFiles, importParts } from '@/server/db/schema/imports';
import type { Context } from '@/server/services/context';
import { defineJob } from '@/server/services/jobs/queue';
import { MB } from '@/server/services/too-large';
import { IMPORT_LIMITS, type ImportKind } from '@/shared/api/imports';
import { HOUR_MS } from '@/shared/calendar';
import { ApiError } from '@/shared/contract/api-error';

const gone = () =>
  new ApiError(
    404,
    'file_gone',
    `This file is no longer here. Files are erased once imported, or after ${IMPORT_LIMITS.keptHours} hours. Choose it again.`,
  );
const oldestKept = ({ clock }: Context) => new Date(+clock.now() - IMPORT_LIMITS.keptHours * HOUR_MS);

export async function storeFile({ db, clock, caller }: Context, kind: ImportKind, name: string, bytes: Buffer) {
  const [id, packed] = [newId(), await promisify(gzip)(bytes, { level: 1 })];
  await db.insert(importFiles).values({ id, kind, name, uploadedAt: clock.now(), uploaderId: caller.id });
  for (let position = 0; position < packed.length; position += MB)
    await db.insert(importParts).values({ fileId: id, position, bytes: packed.subarray(position, position + MB) });
  return id;
}

export async function findFile(context: Context, id: string) {
  const [file] = await context.db.select().from(importFiles).where(eq(importFiles.id, id));
  if (!file || file.uploadedAt < oldestKept(context)) throw gone();
  return file;
}

export async function findOwnFile(context: Context, id: string) {
  const file = await findFile(context, id);
  if (file.uploaderId !== context.caller.id) throw gone();
  return file;
}

export async function contentsOf(db: Db, id: string) {
  const parts = await db.select().from(importParts).where(eq(importParts.fileId, id)).orderBy(importParts.position);
  if (!parts.length) throw gone();
  return promisify(gunzip)(Buffer.concat(parts.map(({ bytes }) => bytes)));
}

export const eraseOldFiles = defineJob({
  kind: 'erase-old-uploads',
  everySeconds: 600,
  async run(context) {
    await context.db.delete(importFiles).where(lt(importFiles.uploadedAt, oldestKept(context)));
  },
});
