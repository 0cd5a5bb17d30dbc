import { approvesAttachment } from '@/server/features/requests/lookup';
import { type Feature, handle, handleInSteps } from '@/server/http/handler';
import { readPhoto, reencodePhoto, storePhoto } from '@/server/services/media-store';
import { mediaApi } from '@/shared/api/media';
import { notFound } from '@/shared/contract/api-error';

export const mediaFeature: Feature = {
  handlers: [
    handleInSteps(mediaApi.upload, async ({ actor, input, file }, commit) => {
      const jpeg = await reencodePhoto(file.bytes, input.purpose);
      return commit(async (context) => ({ url: await storePhoto(context, actor.employeeId, input.purpose, jpeg) }));
    }),
    handle(mediaApi.read, async ({ db, input, actor }) => {
      const photo = await readPhoto(db, input.id);
      const allowed =
        actor.scope === 'admin' ||
        photo?.ownerId === actor.employeeId ||
        (await approvesAttachment(db, actor.employeeId, input.id));
      if (!photo || !allowed) throw notFound('photo');
      return { type: 'image/jpeg', body: photo.jpeg };
    }),
  ],
};
