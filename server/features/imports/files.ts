import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import { and, eq, lt } from 'drizzle-orm';
import { newId } from '@/server/db/columns';
import type { Db } from '@/server/db/connection';
import { importFiles, importMatches, importParts } from '@/server/db/schema/imports';
import { Findings } from '@/server/rules/imports/findings';
import type { Context } from '@/server/services/context';
import { defineJob } from '@/server/services/jobs/queue';
import { narrowTo } from '@/server/services/reach';
import { MB } from '@/server/services/too-large';
import { IMPORT_LIMITS, type ImportChoices, IMPORTED_WITH, type ImportKind } from '@/shared/api/imports';
import { HOUR_MS } from '@/shared/calendar';
import { ApiError } from '@/shared/contract/api-error';
import type { Source } from './importer';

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

/** A corrected copy of a file starts with the corrections that were made to the caller's earlier one. */
export async function takeOverMends({ db, caller }: Context, id: string, earlierId: string) {
  const isOwnEarlier = and(eq(importFiles.id, earlierId), eq(importFiles.uploaderId, caller.id!));
  const [earlier] = await db.select().from(importFiles).where(isOwnEarlier);
  if (earlier?.mends) await db.update(importFiles).set({ mends: earlier.mends }).where(eq(importFiles.id, id));
}

export async function findFile(context: Context, id: string, { lock = false } = {}) {
  const query = context.db.select().from(importFiles).where(eq(importFiles.id, id));
  const [file] = await (lock ? query.for('update') : query);
  if (!file || file.uploadedAt < oldestKept(context)) throw gone();
  return file;
}

export async function findOwnFile(context: Context, id: string, options?: { lock: boolean }) {
  const file = await findFile(context, id, options);
  if (file.uploaderId !== context.caller.id) throw gone();
  return file;
}

/** From here on, the request goes by the permission of the file's kind. */
export async function openFile(context: Context, id: string, options?: { lock: boolean }) {
  const file = await findOwnFile(context, id, options);
  narrowTo(context, IMPORTED_WITH[file.kind]);
  return file;
}

export type StoredFile = Awaited<ReturnType<typeof findFile>>;

export async function contentsOf(db: Db, id: string) {
  const parts = await db.select().from(importParts).where(eq(importParts.fileId, id)).orderBy(importParts.position);
  if (!parts.length) throw gone();
  return promisify(gunzip)(Buffer.concat(parts.map(({ bytes }) => bytes)));
}

/** A file with all that HR has said about it, and about earlier files of its kind. */
export async function sourceOf(
  { db }: Context,
  { id, kind, name, mends }: StoredFile,
  choices: ImportChoices,
): Promise<Source> {
  const remembered = await db
    .select()
    .from(importMatches)
    .where(eq(importMatches.kind, kind))
    .orderBy(importMatches.id);
  return {
    bytes: await contentsOf(db, id),
    fileName: name,
    choices,
    findings: new Findings(),
    mends: mends ?? [],
    remembered,
  };
}

export const eraseOldFiles = defineJob({
  kind: 'erase-old-uploads',
  everySeconds: 600,
  async run(context) {
    await context.db.delete(importFiles).where(lt(importFiles.uploadedAt, oldestKept(context)));
  },
});
