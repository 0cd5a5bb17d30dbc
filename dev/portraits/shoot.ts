import sharp from 'sharp';
import { drawScene, type Pose } from './scene';

/** A scene as a JPEG. */
export const shootPortrait = (seed: number | null, shot = 0, pose?: Pose): Promise<Buffer> =>
  sharp(Buffer.from(drawScene(seed, shot, pose)))
    .blur(0.8)
    .jpeg({ quality: 90 })
    .toBuffer();
