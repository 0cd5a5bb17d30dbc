import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { PORTRAITS, STRANGER } from '@/dev/portraits/cast';
import { shootPortrait } from '@/dev/portraits/shoot';

export const FACE_PHOTOS = process.env.FACE_PHOTOS;

export const facePhoto = (name) => readFile(path.join(FACE_PHOTOS, name));

let shots = 0;

const person = (photoFolder, portrait) => ({
  reference: () => (FACE_PHOTOS ? facePhoto(`people/${photoFolder}/reference.jpg`) : shootPortrait(portrait)),
  selfie: () => (FACE_PHOTOS ? facePhoto(`people/${photoFolder}/selfie.jpg`) : shootPortrait(portrait, ++shots)),
});

/** Real photos where FACE_PHOTOS names a folder of them, and drawn portraits otherwise. */
export const faces = {
  own: person('006', PORTRAITS[2]),
  colleague: person('064', PORTRAITS[1]),
  stranger: person('044', STRANGER),
  nobody: { selfie: () => shootPortrait(null, ++shots) },
};
