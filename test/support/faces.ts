import { readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { PORTRAITS, STRANGER } from '@/dev/portraits/cast';
import { shootPortrait } from '@/dev/portraits/shoot';

export const FACE_PHOTOS = process.env.FACE_PHOTOS;

export const facePhoto = (name) => readFile(path.join(FACE_PHOTOS, name));

/** `retouch(jpeg, (image) => image.blur(3))` */
export const retouch = async (jpeg, change) =>
  change(sharp(await jpeg))
    .jpeg({ quality: 92 })
    .toBuffer();

/** The photo shrunk to `width`, in a room that is `margin` wider on every side. */
export const farAway = (jpeg, width = 110, margin = 70) =>
  retouch(jpeg, (image) =>
    image.resize(width).extend({ left: margin, right: margin, top: margin, bottom: margin, background: 'white' }),
  );

export const rotated = (jpeg, degrees) => retouch(jpeg, (image) => image.rotate(degrees, { background: '#ddd' }));

/** The reference photo of `faces.own`, behind a surgical mask. */
export function masked() {
  const place = FACE_PHOTOS ? 'translate(240 238) scale(0.82)' : 'translate(228 292)';
  const mask = `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="480"><g transform="${place}">
    <path d="M-92 18Q-36 14 0 0Q36 14 92 18Q88 140 0 146Q-88 140 -92 18Z" fill="#8fc1dd"/>
    <path d="M-80 50Q0 40 80 50M-74 76Q0 86 74 76M-60 102Q0 122 60 102" fill="none" stroke="#6f9cb6" stroke-width="3"/>
  </g></svg>`;
  return retouch(faces.own.reference(), (image) => image.composite([{ input: Buffer.from(mask), gravity: 'north' }]));
}

/** One picture of two people, the second at `size` times the first's. */
export async function beside(jpeg, other, size) {
  const input = await retouch(other, (image) => image.resize(480 * size));
  return retouch(jpeg, (image) =>
    image.extend({ right: 480 * size, extendWith: 'copy' }).composite([{ input, gravity: 'northeast' }]),
  );
}

/** Crops of a 480 px photo, on a grid that is coarse enough for each to count as a new picture. */
function reframe(photo, shot) {
  const [left, top, zoom] = [1, 7, 49].map((place) => (Math.floor(shot / place) % 7) * 10);
  const side = 420 - zoom;
  return retouch(photo, (image) => image.extract({ left, top, width: side, height: side }).resize(480));
}

/** A bezel, and the bands that a camera sees on a screen. */
const SCREEN = `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="640">
  <pattern id="bands" width="12" height="12" patternUnits="userSpaceOnUse" patternTransform="rotate(70)"><rect width="6" height="12" fill="#036" opacity="0.2"/></pattern>
  <rect width="480" height="640" fill="url(#bands)"/>
  <rect x="60" y="90" width="360" height="440" rx="30" fill="none" stroke="#111" stroke-width="30"/>
</svg>`;
const onDrawnScreen = () =>
  retouch(shootPortrait(PORTRAITS[0], 2), (image) => image.composite([{ input: Buffer.from(SCREEN) }]));

let shots = 0;

/** So that a file gets the same pictures whichever files ran before it. */
export const rewindShots = () => void (shots = 0);

/** The photos are named for the edge that the nose points to, which is the person's other side. */
const TURNED = { left: 'right', right: 'left' };

function person(photoFolder, portrait) {
  const photo = (name) => facePhoto(`people/${photoFolder}/${name}.jpg`);
  const shoot = (turn) =>
    FACE_PHOTOS ? reframe(photo(TURNED[turn] ?? 'selfie'), ++shots) : shootPortrait(portrait, ++shots, { turn });
  return {
    reference: () => (FACE_PHOTOS ? photo('reference') : shootPortrait(portrait)),
    selfie: () => shoot(undefined),
    /** To their own `left` or `right`. */
    turned: shoot,
  };
}

/** So many different people, none of whom is the stranger. */
export function crowdOf(count) {
  const folders = FACE_PHOTOS ? readdirSync(path.join(FACE_PHOTOS, 'people')).filter((name) => name !== '044') : [];
  return PORTRAITS.slice(0, count).map((portrait, index) => person(folders[index], portrait));
}

/** Real photos where FACE_PHOTOS names a folder of them, and drawn portraits otherwise. Each shot is framed anew. */
export const faces = {
  own: person('006', PORTRAITS[2]),
  colleague: person('064', PORTRAITS[1]),
  stranger: person('044', STRANGER),
  onScreen: {
    selfie: () => (FACE_PHOTOS ? facePhoto('presented/screen.jpg') : onDrawnScreen()),
  },
  inTheDark: {
    selfie: () => (FACE_PHOTOS ? facePhoto('odd/dark.jpg') : shootPortrait(PORTRAITS[2], 1, { dark: true })),
  },
  nobody: { selfie: () => shootPortrait(null, ++shots) },
};
