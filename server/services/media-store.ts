import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { newId } from '@/server/db/columns';
import type { Db } from '@/server/db/connection';
import { media } from '@/server/db/schema/media';
import { LONGEST_SIDE, type MediaPurpose } from '@/shared/api/media';
import { invalid } from '@/shared/contract/api-error';
import { t, translatable } from '@/shared/translate';
import type { Context } from './context';

const MOST_MEGAPIXELS = 50;
/** How a JPEG, a PNG and a WebP begin. sharp would lay out a whole SVG, which can take minutes, just to name its format. */
const PHOTO_START = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

/** Turns the photo upright, shrinks it and drops its metadata. */
export async function reencodePhoto(upload: Buffer, purpose: MediaPurpose): Promise<Buffer> {
  const side = LONGEST_SIDE[purpose];
  try {
    if (!PHOTO_START.test(upload.toString('hex', 0, 12))) throw new Error('Not a photo format');
    return await sharp(upload, { limitInputPixels: MOST_MEGAPIXELS * 1e6, autoOrient: true })
      .resize(side, side, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 88 })
      .toBuffer();
  } catch {
    throw invalid({
      file: () =>
        t('This file can’t be read as a photo. Use a whole JPEG, PNG or WebP of at most {{most}} megapixels.', {
          most: MOST_MEGAPIXELS,
        }),
    });
  }
}

export async function storePhoto({ db, clock }: Context, ownerId: string, purpose: MediaPurpose, jpeg: Buffer) {
  const id = newId();
  await db.insert(media).values({ id, ownerId, purpose, storedAt: clock.now(), jpeg });
  return id;
}

export async function readPhoto(db: Db, id: string) {
  const [photo] = await db.select().from(media).where(eq(media.id, id));
  return photo;
}

/** A photo that this person uploaded for this purpose. Anything else is refused on `field`. */
export async function readOwnPhoto(
  db: Db,
  wanted: { id: string; ownerId: string; purpose: MediaPurpose },
  field: string,
) {
  const photo = await readPhoto(db, wanted.id);
  if (photo?.ownerId !== wanted.ownerId || photo.purpose !== wanted.purpose)
    throw invalid({ [field]: translatable('Upload the photo again.') });
  return photo.jpeg;
}
