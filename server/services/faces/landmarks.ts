import { sumOf } from '@/shared/money';
import type { FaceBox } from './detect';
import { type Frame, type Point, sample, squareView, toFramePoint } from './frame';
import { INPUT_SIDE, type Models } from './models';

const CROP_MARGIN = 1.4;
const LEAST_CONFIDENCE = 0.5;
/** FaceMesh's points for both eyes, the nose and both corners of the mouth. */
const FIVE_POINTS = [[33, 133], [362, 263], [1], [61], [291]];

export const centreOf = (points: Point[]): Point => ({
  x: sumOf(points, ({ x }) => x) / points.length,
  y: sumOf(points, ({ y }) => y) / points.length,
});

/** Five points of the face in a box, or undefined where the box holds no face after all. */
export function findLandmarks(models: Models, frame: Frame, box: FaceBox): Point[] | undefined {
  const view = squareView(box, box.size * CROP_MARGIN, INPUT_SIDE.mesh);
  const { Identity_1: confidence, Identity_2: mesh } = models.mesh(
    sample(frame, view, INPUT_SIDE.mesh, (value) => value / 255),
  );
  if (confidence[0]! < LEAST_CONFIDENCE) return undefined;
  return FIVE_POINTS.map((indexes) =>
    centreOf(indexes.map((index) => toFramePoint(view, mesh[index * 3]!, mesh[index * 3 + 1]!))),
  );
}
