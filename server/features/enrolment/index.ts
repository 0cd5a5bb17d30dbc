import { eq } from 'drizzle-orm';
import { media } from '@/server/db/schema/media';
import { referencePhotos } from '@/server/db/schema/reference-photos';
import { about, findEmployee } from '@/server/features/employees/lookup';
import { type Feature, handle } from '@/server/http/handler';
import { readOwnPhoto } from '@/server/services/media-store';
import { refuseOutOfReach } from '@/server/services/reach';
import { enrolmentApi } from '@/shared/api/enrolment';
import { notFound } from '@/shared/contract/api-error';
import { findLookalikes, lookalikeHandlers } from './lookalikes';
import { offeredPhotoHandlers } from './offered-photos';
import { policyHandlers } from './policy';
import { enrolPhoto, listReferences, refreshEnrolment } from './references';
import { renewReferences } from './renewal';

export const enrolment: Feature = {
  jobs: [findLookalikes, renewReferences],
  handlers: [
    ...offeredPhotoHandlers,
    ...lookalikeHandlers,
    ...policyHandlers,

    handle(enrolmentApi.list, ({ db, input }) => listReferences(db, [input.id])),

    handle(enrolmentApi.add, async (context) => {
      const { db, input, actor } = context;
      const jpeg = await readOwnPhoto(
        db,
        { id: input.photoUrl, ownerId: actor.employeeId, purpose: 'reference' },
        'photoUrl',
      );
      context.audit(about(await enrolPhoto(context, input.id, { id: input.photoUrl, jpeg })));
    }),

    handle(enrolmentApi.remove, async (context) => {
      const { db, input, audit } = context;
      const [photo] = await db.select().from(referencePhotos).where(eq(referencePhotos.id, input.id));
      if (!photo) throw notFound('photo');
      await refuseOutOfReach(context, photo.employeeId, { noun: 'photo' });
      audit(about(await findEmployee(db, photo.employeeId, { lock: true })));
      await db.delete(media).where(eq(media.id, photo.mediaId));
      await refreshEnrolment(db, photo.employeeId);
    }),
  ],
};
