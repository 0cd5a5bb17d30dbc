import { z } from 'zod';
import { withId } from '@/shared/contract/fields';
import { download, route } from '@/shared/contract/route';
import { translatable } from '@/shared/translate';

export const MEDIA_PURPOSES = ['selfie', 'reference', 'attachment'] as const;
export type MediaPurpose = (typeof MEDIA_PURPOSES)[number];

/** In pixels. The app shrinks a photo to this before sending it, and the server does so again. */
export const LONGEST_SIDE: Record<MediaPurpose, number> = { selfie: 640, reference: 1280, attachment: 1600 };

/** Clients see a URL relative to the server's address, and the server sees the photo's id. */
export const mediaUrl = z.codec(
  z.string().regex(/^\/media\/[0-9a-f-]{36}$/, translatable('Upload the photo first.')),
  z.string(),
  {
    decode: (url) => url.slice('/media/'.length),
    encode: (mediaId) => `/media/${mediaId}`,
  },
);

export const mediaApi = {
  upload: route({
    method: 'POST',
    path: '/media',
    scope: 'signed_in',
    summary: 'Upload a photo',
    uploadLimitMb: 10,
    input: z.object({ purpose: z.enum(MEDIA_PURPOSES).default('selfie') }),
    output: z.object({ url: mediaUrl }),
  }),
  read: route({
    method: 'GET',
    path: '/media/:id',
    scope: 'signed_in',
    summary: 'Read a photo',
    input: withId,
    output: download,
  }),
};
