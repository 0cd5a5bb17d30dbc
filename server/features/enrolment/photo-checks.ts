import type { Face } from '@/server/rules/punches/face';
import { isBacklit, referenceFlawOf } from '@/server/rules/punches/photo-quality';
import { isSamePerson } from '@/server/rules/punches/selfie';
import type { Context } from '@/server/services/context';
import { readUpright } from '@/server/services/faces/upright';
import { readOwnPhoto } from '@/server/services/media-store';
import { PHOTO_FIELDS, type PhotoSet } from '@/shared/api/enrolment';
import { invalid } from '@/shared/contract/api-error';
import { PASSING_LIVENESS } from '@/shared/face-scores';
import { translatable } from '@/shared/translate';

const PROBLEMS = translatable({
  no_face: 'No face was found in this photo. Use a clear one, taken from the front.',
  multiple_faces: 'This photo has more than one face. Use one with nobody else in it.',
  too_dark: 'This photo is too dark. Use one with light on the face.',
  too_far: 'The face is too small in this photo. Use one taken from closer.',
  blurred: 'This photo is blurred. Use a sharper one.',
  turned_away: 'The head is turned in this photo. Use one that looks straight at the camera.',
  masked: 'The nose and mouth seem to be covered in this photo. Use one with no mask.',
  repeated: 'This photo is here twice. Use another, or leave it out.',
  backlit: 'The light is behind you in this photo. Turn to face it, and take the photo again.',
  not_live: 'This didn’t pass as a live photo. Take it in person, in brighter, even light.',
  another_face: 'This doesn’t look like the person in the other photos. Take it again.',
});
type Problem = keyof typeof PROBLEMS;

export interface CheckedPhoto {
  field: keyof PhotoSet;
  mediaId: string;
  face: Face;
}

/** Names every photo that has a problem at once, each on its own field. */
function refuseAny<Photo extends Pick<CheckedPhoto, 'field'>>(
  photos: Photo[],
  problemOf: (photo: Photo) => Problem | null,
) {
  const refusals = photos.flatMap((photo) => {
    const problem = problemOf(photo);
    return problem ? [[photo.field, PROBLEMS[problem]]] : [];
  });
  if (refusals.length) throw invalid(Object.fromEntries(refusals));
}

/** Refuses photos that selfies would match badly, and says why. */
export async function checkPhotos({ db, faces }: Context, ownerId: string, set: PhotoSet): Promise<CheckedPhoto[]> {
  const photos = [];
  for (const field of PHOTO_FIELDS) {
    const mediaId = set[field];
    if (!mediaId) continue;
    const jpeg = await readOwnPhoto(db, { id: mediaId, ownerId, purpose: 'reference' }, field);
    photos.push({ field, mediaId, face: await readUpright(faces, jpeg, { seekMask: true }) });
  }
  const firstFieldWith = (mediaId: string) => PHOTO_FIELDS.find((field) => set[field] === mediaId);
  refuseAny(photos, ({ field, mediaId, face }) =>
    field === firstFieldWith(mediaId) ? referenceFlawOf(face) : 'repeated',
  );
  return photos.flatMap(({ face, ...photo }) => (face.problem ? [] : [{ ...photo, face }]));
}

export const isUnlike = (face: Face, others: Float32Array[]) =>
  others.length > 0 && !others.some((other) => isSamePerson(other, face));

export function isOddOneOut(photo: CheckedPhoto, photos: CheckedPhoto[]) {
  const others = photos.filter((other) => other !== photo).map(({ face }) => face.embedding);
  return isUnlike(photo.face, others);
}

/** Those that someone takes of themselves must also be live, and of one person. */
export async function checkOwnPhotos(context: Context, employeeId: string, set: PhotoSet) {
  const photos = await checkPhotos(context, employeeId, set);
  refuseAny(photos, (photo) => {
    if (photo.face.liveness < PASSING_LIVENESS) return isBacklit(photo.face) ? 'backlit' : 'not_live';
    return isOddOneOut(photo, photos) ? 'another_face' : null;
  });
}
