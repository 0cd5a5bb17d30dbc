import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import { alias } from 'drizzle-orm/mysql-core';
import type { Db } from '@/server/db/connection';
import { isMissingReference } from '@/server/db/errors';
import { readPage } from '@/server/db/paging';
import { referencePhotos } from '@/server/db/schema/reference-photos';
import { withEmployeeNames } from '@/server/features/employees/lookup';
import { handle } from '@/server/http/handler';
import { faceScore } from '@/server/rules/punches/face-score';
import type { Context } from '@/server/services/context';
import { defineJob } from '@/server/services/jobs/queue';
import { ofPeopleInReach } from '@/server/services/reach';
import { ENROLS_FACES } from '@/shared/access';
import { enrolmentApi } from '@/shared/api/enrolment';
import { notFound } from '@/shared/contract/api-error';
import { referenceColumns } from './references';

/** Well above a punch's pass mark, which ten strangers in a company of 10,000 would reach for each face. */
const SAME_PERSON_SCORE = 0.72;
const MOST_PER_RUN = 500;

/** A pair is for someone who reaches both of its people. */
function hasLookalike(context: Context) {
  const other = alias(referencePhotos, 'other');
  const isOtherInReach = ofPeopleInReach(context, other.employeeId, ENROLS_FACES);
  return and(
    isNotNull(referencePhotos.lookalikeId),
    ofPeopleInReach(context, referencePhotos.employeeId, ENROLS_FACES),
    isOtherInReach &&
      inArray(referencePhotos.lookalikeId, context.db.select({ id: other.id }).from(other).where(isOtherInReach)),
  );
}
export const countLookalikes = (context: Context) => context.db.$count(referencePhotos, hasLookalike(context));

/** Compares new reference photos with all earlier ones. As a job, it reads them once for a whole batch. */
export const findLookalikes = defineJob({
  kind: 'find-lookalikes',
  everySeconds: 15,
  async run({ db, faces }) {
    if (!(await db.$count(referencePhotos, eq(referencePhotos.compared, false)))) return;
    const all = await db.select().from(referencePhotos).where(eq(referencePhotos.model, faces.model));
    const reportedPairs = new Set<string>();
    const earlier = all.filter(({ compared }) => compared);
    for (const photo of all.filter(({ compared }) => !compared).slice(0, MOST_PER_RUN)) {
      // Photos are enrolled three at a time, and HR needs to see two people side by side only once.
      const pairWith = (other: typeof photo) => [photo.employeeId, other.employeeId].sort().join();
      const lookalike = earlier.find(
        (other) =>
          other.employeeId !== photo.employeeId &&
          faceScore(other.embedding, photo.embedding) >= SAME_PERSON_SCORE &&
          !reportedPairs.has(pairWith(other)),
      );
      if (lookalike) reportedPairs.add(pairWith(lookalike));
      await db
        .update(referencePhotos)
        .set({ compared: true, lookalikeId: lookalike?.id })
        .where(eq(referencePhotos.id, photo.id))
        .catch((error: unknown) => {
          // The other photo was just removed. The next run compares this one again.
          if (!isMissingReference(error)) throw error;
        });
      earlier.push(photo);
    }
  },
});

const selectPhotos = (db: Db) =>
  db.select({ ...referenceColumns, lookalikeId: referencePhotos.lookalikeId }).from(referencePhotos);

export const lookalikeHandlers = [
  handle(enrolmentApi.lookalikes, async (context) => {
    const { db, input } = context;
    const { rows: newer, total } = await readPage(
      input,
      selectPhotos(db).where(hasLookalike(context)).orderBy(referencePhotos.id),
      countLookalikes(context),
    );
    const pairedIds = newer.flatMap(({ id, lookalikeId }) => [id, lookalikeId!]);
    const photos = await withEmployeeNames(db, await selectPhotos(db).where(inArray(referencePhotos.id, pairedIds)));
    return {
      rows: newer.map(({ id, lookalikeId }) => ({
        id,
        photos: photos.filter((photo) => photo.id === id || photo.id === lookalikeId),
      })),
      total,
    };
  }),

  handle(enrolmentApi.dismissLookalike, async (context) => {
    const { db, input, audit } = context;
    const isIt = and(eq(referencePhotos.id, input.id), hasLookalike(context));
    const [photo] = await withEmployeeNames(db, await selectPhotos(db).where(isIt));
    if (!photo) throw notFound('pair of photos');
    audit({ subject: photo.employeeName, employeeId: photo.employeeId });
    await db.update(referencePhotos).set({ lookalikeId: null }).where(eq(referencePhotos.id, photo.id));
  }),
];
