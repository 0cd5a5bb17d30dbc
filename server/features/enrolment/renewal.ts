import { and, eq, lt } from 'drizzle-orm';
import { media } from '@/server/db/schema/media';
import { referencePhotos } from '@/server/db/schema/reference-photos';
import { readUpright } from '@/server/services/faces/upright';
import { defineJob } from '@/server/services/jobs/queue';
import { hasCode } from '@/shared/contract/api-error';

/** A few seconds of one worker, so that punches hardly notice. */
const PHOTOS_PER_RUN = 25;

/** Reads again the reference photos that an earlier release read. Until its turn, each works as it was stored. */
export const renewReferences = defineJob({
  kind: 'renew-references',
  everySeconds: 15,
  async run({ db, faces }) {
    const { model, revision } = faces;
    const outdated = await db
      .select({ id: referencePhotos.id, jpeg: media.jpeg })
      .from(referencePhotos)
      .innerJoin(media, eq(media.id, referencePhotos.mediaId))
      .where(and(lt(referencePhotos.revision, revision), eq(referencePhotos.model, model)))
      .limit(PHOTOS_PER_RUN);
    try {
      for (const { id, jpeg } of outdated) {
        const reading = await readUpright(faces, jpeg);
        // Where no one face is found now, the old embedding stays, so that an upgrade locks nobody out.
        const embedding = reading.problem ? undefined : reading.embedding;
        await db.update(referencePhotos).set({ revision, embedding }).where(eq(referencePhotos.id, id));
      }
    } catch (fault) {
      if (!hasCode(fault, 'busy')) throw fault;
    }
  },
});
