import { cosineOf } from '@/server/rules/punches/face-score';
import { embedFace } from './embed';
import { INPUT_SIDE, type Models } from './models';

// No model here knows a mask, so these are two signs of one. Both work on the embedder's crop of the face.

const SIDE = INPUT_SIDE.embedder;
const BETWEEN_EYES = { left: 46, right: 66, top: 38, bottom: 56 };
/** Above any moustache. */
const NOSE_AND_CHEEKS = { left: 34, right: 78, top: 68, bottom: 80 };
const LOWER_FACE = { left: 18, right: 94, top: 66, bottom: SIDE };
const CLOTH_GREY = 170;
/** Keeps the noise in a nearly black patch from reading as a colour. */
const BLACK_LEVEL = 8;
/** Shadows change a face's lightness far more than its hue. */
const LIGHTNESS_WEIGHT = 1 / 3;

type Patch = typeof LOWER_FACE;

const medianOf = (values: number[]) => Float32Array.from(values).sort()[values.length >> 1]!;

function isWithin({ left, right, top, bottom }: Patch, index: number) {
  const x = Math.floor(index / 3) % SIDE;
  const y = Math.floor(index / 3 / SIDE);
  return x >= left && x < right && y >= top && y < bottom;
}

function colourOf(crop: Float32Array, { left, right, top, bottom }: Patch) {
  function logLevel(channel: number) {
    const levels = [];
    for (let y = top; y < bottom; y++)
      for (let x = left; x < right; x++) levels.push(crop[(y * SIDE + x) * 3 + channel]!);
    return Math.log(medianOf(levels) + BLACK_LEVEL);
  }
  const green = logLevel(1);
  return { redness: logLevel(0) - green, blueness: logLevel(2) - green, lightness: green * LIGHTNESS_WEIGHT };
}

export function measureCheekContrast(crop: Float32Array) {
  const skin = colourOf(crop, BETWEEN_EYES);
  const cheeks = colourOf(crop, NOSE_AND_CHEEKS);
  return Math.hypot(skin.redness - cheeks.redness, skin.blueness - cheeks.blueness, skin.lightness - cheeks.lightness);
}

export async function measureMaskedLikeness(models: Models, crop: Float32Array, embedding: Float32Array) {
  const masked = crop.map((value, index) => (isWithin(LOWER_FACE, index) ? CLOTH_GREY : value));
  return cosineOf(embedding, await embedFace(models, masked));
}
