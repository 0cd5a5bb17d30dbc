import sharp from 'sharp';
import type { TurnSide } from '@/shared/api/face-check';
import { drawScene } from './scene';

/** A scene as a JPEG. */
export const shootPortrait = (seed: number | null, shot = 0, turn?: TurnSide): Promise<Buffer> =>
  sharp(Buffer.from(drawScene(seed, shot, turn)))
    .blur(0.8)
    .jpeg({ quality: 90 })
    .toBuffer();
