import { approvesAttachment } from '@/server/features/requests/lookup';
import { type Feature, handle } from '@/server/http/handler';
import { readPhoto, storePhoto } from '@/server/services/media-store';
import { mediaApi } from '@/shared/api/media';
import { notFound } from '@/shared/contract/api-error';

export const mediaFeature: Feature = {
  handlers: [
    handle(mediaApi.upload, async (context) => ({
      url: await storePhoto(context, context.actor.employeeId, context.input.purpose, context.file.bytes),
    })),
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
