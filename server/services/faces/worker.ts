import { detectFaces } from './detect';
import { embedFace } from './embed';
import { decodeFrame } from './frame';
import { findLandmarks } from './landmarks';
import type { FaceReading } from './matcher';
import { loadModels } from './models';

/** A face under this share of the largest one's width is a distant passer-by. */
const PASSER_BY_SHARE = 1 / 3;
const MOST_FACES_EXAMINED = 6;

const loading = loadModels();

export default async function readFace(jpeg: Uint8Array): Promise<FaceReading> {
  const [models, frame] = await Promise.all([loading, decodeFrame(jpeg)]);
  const [largest, second] = detectFaces(models, frame)
    .slice(0, MOST_FACES_EXAMINED)
    .flatMap((box) => {
      const landmarks = findLandmarks(models, frame, box);
      return landmarks ? [{ box, landmarks }] : [];
    });
  if (!largest) return { problem: 'no_face' };
  if (second && second.box.size >= largest.box.size * PASSER_BY_SHARE) return { problem: 'multiple_faces' };
  return { problem: null, embedding: await embedFace(models, frame, largest.landmarks) };
}
