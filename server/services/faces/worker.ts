import type { FaceReading } from '@/server/rules/punches/face';
import { LONGEST_SIDE } from '@/shared/api/media';
import { detectFaces, type FaceBox } from './detect';
import { alignedView, cropFace, embedFace } from './embed';
import { decodeFrame, type Frame, type Photo, toFramePoint } from './frame';
import { findLandmarks } from './landmarks';
import { scoreLiveness } from './liveness';
import { measureCheekContrast, measureMaskedLikeness } from './mask';
import type { ReadingTask } from './matcher';
import { loadModels, type Models } from './models';
import { perceptualHash } from './perceptual-hash';
import { highlightLevel, measureQuality } from './quality';

/** A face under this share of the largest one's width is a distant passer-by. */
const PASSER_BY_SHARE = 1 / 3;
const MOST_FACES_EXAMINED = 6;
/** The part of the aligned face from the brows to the lips. */
const INNER_FACE = { x: 26, y: 40, side: 60 };
/** A smaller face has less detail than the embedder can use. */
const DETAILED_EYE_DISTANCE_PX = 40;

const loading = loadModels();

function examine(models: Models, frame: Frame, box: FaceBox) {
  const landmarks = findLandmarks(models, frame, box);
  return landmarks && { frame, box, ...landmarks };
}
type FoundFace = NonNullable<ReturnType<typeof examine>>;

/** A reference photo is kept larger than a selfie, so a distant face in it is looked at again in full. */
async function closeIn(models: Models, photo: Photo, face: FoundFace) {
  if (face.pose.eyeDistancePx >= DETAILED_EYE_DISTANCE_PX) return face;
  const full = await decodeFrame(photo, LONGEST_SIDE.reference);
  const scale = full.width / face.frame.width;
  if (scale === 1) return face;
  const { x, y, size, roll } = face.box;
  return examine(models, full, { x: x * scale, y: y * scale, size: size * scale, roll }) ?? face;
}

export default async function readFace({ seekMask, ...photo }: ReadingTask): Promise<FaceReading> {
  const [models, frame] = await Promise.all([loading, decodeFrame(photo, LONGEST_SIDE.selfie)]);
  const [largest, second] = detectFaces(models, frame)
    .slice(0, MOST_FACES_EXAMINED)
    .flatMap((box) => examine(models, frame, box) ?? []);
  const light = highlightLevel(frame.rgb);
  if (!largest) return { problem: 'no_face', light, confidence: 0 };
  const { confidence } = largest;
  if (second && second.box.size >= largest.box.size * PASSER_BY_SHARE)
    return { problem: 'multiple_faces', light, confidence };

  const face = await closeIn(models, photo, largest);
  const view = alignedView(face.points);
  const crop = cropFace(face.frame, view);
  const [hash, embedding] = await Promise.all([perceptualHash(frame), embedFace(models, crop)]);
  return {
    problem: null,
    light,
    confidence,
    hash,
    embedding,
    liveness: await scoreLiveness(models, frame, largest.box),
    cheekContrast: measureCheekContrast(crop),
    maskedLikeness: seekMask ? await measureMaskedLikeness(models, crop, embedding) : undefined,
    ...face.pose,
    ...measureQuality(face.frame, { ...view, ...toFramePoint(view, INNER_FACE.x, INNER_FACE.y) }, INNER_FACE.side),
  };
}
