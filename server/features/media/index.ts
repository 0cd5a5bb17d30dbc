import type { media } from '@/server/db/schema/media';
import { approvesAttachment, isAttachedToCashRequest } from '@/server/features/requests/lookup';
import { type Feature, handle, handleInSteps, type RequestContext } from '@/server/http/handler';
import { readPhoto, reencodePhoto, storePhoto } from '@/server/services/media-store';
import { reachedAmong } from '@/server/services/reach';
import { type Needed, SEES_PAY } from '@/shared/access';
import { mediaApi, type MediaPurpose } from '@/shared/api/media';
import { isClearedFor } from '@/shared/clearance';
import { notFound } from '@/shared/contract/api-error';
import { translatable } from '@/shared/translate';

const TO_SEE: Record<MediaPurpose, Needed> = {
  selfie: 'selfies',
  reference: ['people', 'selfies'],
  attachment: 'leave',
};

/** It goes by the caller's id, so an API key gets neither its maker's own photos nor those that they approve. */
async function maySee(
  context: RequestContext<typeof mediaApi.read>,
  { id, ownerId, purpose }: typeof media.$inferSelect,
) {
  const { caller, actor } = context;
  if (ownerId === caller.id) return true;
  const isReceipt = purpose === 'attachment' && (await isAttachedToCashRequest(context.db, id));
  const isInReach = await reachedAmong(context, [ownerId], isReceipt ? ['leave', ...SEES_PAY] : TO_SEE[purpose]);
  return isInReach(ownerId) || (isClearedFor('approvals', actor.assist) && approvesAttachment(context, caller.id!, id));
}

export const mediaFeature: Feature = {
  handlers: [
    handleInSteps(mediaApi.upload, async ({ actor, input, file }, commit) => {
      const jpeg = await reencodePhoto(file.bytes, input.purpose);
      return commit(async (context) => ({ url: await storePhoto(context, actor.employeeId, input.purpose, jpeg) }));
    }),
    handle(mediaApi.read, async (context) => {
      const photo = await readPhoto(context.db, context.input.id);
      if (!photo || !(await maySee(context, photo))) throw notFound(translatable('photo'));
      return { type: 'image/jpeg', body: photo.jpeg };
    }),
  ],
};
