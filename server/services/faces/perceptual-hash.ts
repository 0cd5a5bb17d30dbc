import sharp from 'sharp';
import type { Frame } from './frame';

const [SIDE, FREQUENCIES] = [64, 16];
const WAVES = Array.from({ length: FREQUENCIES }, (_, frequency) =>
  Array.from({ length: SIDE }, (_, at) => Math.cos(((at + 0.5) * frequency * Math.PI) / SIDE)),
);

const lowFrequencies = (values: ArrayLike<number>) =>
  WAVES.map((wave) => wave.reduce((total, weight, at) => total + weight * values[at]!, 0));

/** One bit for each of the 256 lowest cosine frequencies. Resizing or re-encoding a photo changes very few. */
export async function perceptualHash({ rgb, width, height }: Frame): Promise<string> {
  const grey = await sharp(rgb, { raw: { width, height, channels: 3 } })
    .resize(SIDE, SIDE, { fit: 'fill' })
    .greyscale()
    .raw()
    .toBuffer();
  const rows = Array.from({ length: SIDE }, (_, y) => lowFrequencies(grey.subarray(y * SIDE)));
  const strengths = WAVES.flatMap((_, across) => lowFrequencies(rows.map((row) => row[across]!)));
  const median = strengths.toSorted((a, b) => a - b)[strengths.length / 2]!;
  const bits = strengths.map((strength) => Number(strength >= median)).join('');
  return BigInt(`0b${bits}`)
    .toString(16)
    .padStart(bits.length / 4, '0');
}
