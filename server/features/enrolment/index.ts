import { eq } from 'drizzle-orm';
import { media } from '@/server/db/schema/media';
import { referencePhotos } from '@/server/db/schema/reference-photos';
import { about, findEmployee } from '@/server/features/employees/lookup';
import { type Feature, handle } from '@/server/http/handler';
import { refuseOutOfReach } from '@/server/services/reach';
import { enrolmentApi } from '@/shared/api/enrolment';
import { notFound } from '@/shared/contract/api-error';
import { findLookalikes, lookalikeHandlers } from './lookalikes';
import { offeredPhotoHandlers } from './offered-photos';
import { checkPhotos } from './photo-checks';
import { policyHandlers } from './policy';
import { enrolPhotos, listReferences, refreshEnrolment } from './references';
import { renewReferences } from './renewal';

export const enrolment: Feature = {
  jobs: [findLookalikes, renewReferences],
  handlers: [
    ...offeredPhotoHandlers,
    ...lookalikeHandlers,
    ...policyHandlers,

    handle(enrolmentApi.list, ({ db, input }) => listReferences(db, [input.id])),

    handle(enrolmentApi.add, async (context) => {
      const { input, actor, audit } = context;
      const photos = await checkPhotos(context, actor.employeeId, input);
      audit(about(await enrolPhotos(context, input.id, photos, { replaceOldest: input.replaceOldest })));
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
