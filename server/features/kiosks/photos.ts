import { and, eq } from 'drizzle-orm';
import sharp from 'sharp';
import { newId } from '@/server/db/columns';
import { kioskPhotos } from '@/server/db/schema/kiosks';
import { handleInSteps, type KioskContext } from '@/server/http/handler';
import { reencodePhoto } from '@/server/services/media-store';
import { kioskDeviceApi } from '@/shared/api/kiosk-device';
import { invalid } from '@/shared/contract/api-error';
import { translatable } from '@/shared/translate';

/** A tablet on its side sees far wider than its screen shows, and would take in the queue beside the person. */
async function withoutUnseenSides(jpeg: Buffer) {
  const { width, height } = await sharp(jpeg).metadata();
  return width > height ? sharp(jpeg).resize(height, height).jpeg({ quality: 92 }).toBuffer() : jpeg;
}

export const uploadHandler = handleInSteps(kioskDeviceApi.upload, async ({ file }, commit) => {
  const jpeg = await withoutUnseenSides(await reencodePhoto(file.bytes, 'selfie'));
  return commit(async ({ db, clock, kiosk }) => {
    const id = newId();
    await db.insert(kioskPhotos).values({ id, kioskId: kiosk.id, storedAt: clock.now(), jpeg });
    return { id };
  });
});

/** A photo that this kiosk uploaded. Anything else is refused on `field`. */
export async function readKioskPhoto({ db, kiosk }: KioskContext, id: string, field: string) {
  const [photo] = await db
    .select()
    .from(kioskPhotos)
    .where(and(eq(kioskPhotos.id, id), eq(kioskPhotos.kioskId, kiosk.id)));
  if (!photo) throw invalid({ [field]: translatable('Upload the photo again.') });
  return photo.jpeg;
}
