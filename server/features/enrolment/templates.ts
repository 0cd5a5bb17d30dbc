import { and, desc, eq, inArray, notInArray } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { punches, type StoredPunch } from '@/server/db/schema/punches';
import { recentFaces, referencePhotos } from '@/server/db/schema/reference-photos';
import { templateOf } from '@/server/rules/punches/face-template';
import type { Context } from '@/server/services/context';
import { groupBy, idsOf } from '@/shared/collections';
import { dateAt } from '@/shared/company-time';

const MOST_RECENT_FACES = 3;

/** A recent face stops counting as soon as HR voids its punch. */
const ofAcceptedPunch = and(eq(punches.id, recentFaces.punchId), eq(punches.status, 'accepted'));

const embeddingsOf = (rows: { embedding: Float32Array }[] = []) => rows.map(({ embedding }) => embedding);

/** By employee id, in two queries however many there are. Someone who isn't enrolled is left out. */
export async function loadTemplates({ db, faces }: Pick<Context, 'db' | 'faces'>, employeeIds: string[]) {
  const [approved, recent] = await Promise.all([
    db
      .select({ employeeId: referencePhotos.employeeId, embedding: referencePhotos.embedding })
      .from(referencePhotos)
      .where(and(inArray(referencePhotos.employeeId, employeeIds), eq(referencePhotos.model, faces.model))),
    db
      .select({ employeeId: recentFaces.employeeId, embedding: recentFaces.embedding })
      .from(recentFaces)
      .innerJoin(punches, ofAcceptedPunch)
      .where(and(inArray(recentFaces.employeeId, employeeIds), eq(recentFaces.model, faces.model))),
  ]);
  const recentOf = groupBy(recent, ({ employeeId }) => employeeId);
  return new Map(
    [...groupBy(approved, ({ employeeId }) => employeeId)].map(([employeeId, photos]) => [
      employeeId,
      templateOf(embeddingsOf(photos), embeddingsOf(recentOf.get(employeeId))),
    ]),
  );
}

/** Adds a strong selfie to its person's template, in place of the oldest. A day gives only one, so that they vary. */
export async function keepRecentFace({ db, faces }: Context, punch: StoredPunch, embedding: Float32Array) {
  const { id: punchId, employeeId, selfieId, at } = punch;
  const theirs = eq(recentFaces.employeeId, employeeId);
  const staying = await db
    .select({ id: recentFaces.id, at: punches.at })
    .from(recentFaces)
    .innerJoin(punches, ofAcceptedPunch)
    .where(theirs)
    .orderBy(desc(recentFaces.id))
    .limit(MOST_RECENT_FACES - 1);
  if (!selfieId || staying.some((kept) => dateAt(kept.at) >= dateAt(at))) return;
  await db.delete(recentFaces).where(and(theirs, notInArray(recentFaces.id, idsOf(staying))));
  await db.insert(recentFaces).values({ employeeId, punchId, selfieId, model: faces.model, embedding });
}

export const forgetRecentFaces = (db: Db, employeeId: string) =>
  db.delete(recentFaces).where(eq(recentFaces.employeeId, employeeId));
