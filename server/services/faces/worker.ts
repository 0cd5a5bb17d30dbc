import type { FaceReading } from '@/server/rules/punches/face';
import { detectFaces } from './detect';
import { alignedView, embedFace } from './embed';
import { decodeFrame, toFramePoint } from './frame';
import { findLandmarks } from './landmarks';
import { scoreLiveness } from './liveness';
import { loadModels } from './models';
import { perceptualHash } from './perceptual-hash';
import { highlightLevel, measureQuality } from './quality';

/** A face under this share of the largest one's width is a distant passer-by. */
const PASSER_BY_SHARE = 1 / 3;
const MOST_FACES_EXAMINED = 6;
/** The part of the aligned face from the brows to the lips. */
const INNER_FACE = { x: 26, y: 40, side: 60 };

const loading = loadModels();

export default async function readFace(jpeg: Uint8Array): Promise<FaceReading> {
  const [models, frame] = await Promise.all([loading, decodeFrame(jpeg)]);
  const [largest, second] = detectFaces(models, frame)
    .slice(0, MOST_FACES_EXAMINED)
    .flatMap((box) => {
      const landmarks = findLandmarks(models, frame, box);
      return landmarks ? [{ box, ...landmarks }] : [];
    });
  const light = highlightLevel(frame.rgb);
  if (!largest || (second && second.box.size >= largest.box.size * PASSER_BY_SHARE))
    return { problem: largest ? 'multiple_faces' : 'no_face', light };
  const view = alignedView(largest.points);
  const [hash, embedding] = await Promise.all([perceptualHash(frame), embedFace(models, frame, view)]);
  return {
    problem: null,
    light,
    hash,
    embedding,
    liveness: await scoreLiveness(models, frame, largest.box),
    ...largest.pose,
    ...measureQuality(frame, { ...view, ...toFramePoint(view, INNER_FACE.x, INNER_FACE.y) }, INNER_FACE.side),
  };
}
