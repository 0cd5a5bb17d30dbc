import { sumOf } from '@/shared/money';
import type { FaceBox } from './detect';
import { type Frame, type Point, rollOf, sample, squareView, toFramePoint } from './frame';
import { INPUT_SIDE, type Models } from './models';

const CROP_MARGIN = 1.4;
const LEAST_CONFIDENCE = 0.5;
/** A face that leans further is read in another rotation of the photo, since the liveness model needs it upright. */
const MOST_ROLL = (55 * Math.PI) / 180;
/** FaceMesh's points for both eyes, the nose and both corners of the mouth, each from the photo's left. */
const FIVE_POINTS = [[33, 133], [362, 263], [1], [61], [291]];
const OUTER_EYE_CORNERS = [33, 263] as const;

export const centreOf = (points: Point[]): Point => ({
  x: sumOf(points, ({ x }) => x) / points.length,
  y: sumOf(points, ({ y }) => y) / points.length,
});

/** Measured along the line of the eyes, so that tipping the head or the phone sideways is no turn. */
function poseOf(points: Point[], mesh: Float32Array) {
  const [left, right, nose] = points as [Point, Point, Point];
  const [across, between] = [{ x: right.x - left.x, y: right.y - left.y }, centreOf([left, right])];
  const eyeDistancePx = Math.hypot(across.x, across.y);
  const span = (axis: number) => mesh[OUTER_EYE_CORNERS[1] * 3 + axis]! - mesh[OUTER_EYE_CORNERS[0] * 3 + axis]!;
  return {
    eyeDistancePx,
    noseOffset: ((nose.x - between.x) * across.x + (nose.y - between.y) * across.y) / eyeDistancePx ** 2,
    yawDeg: (Math.atan2(span(2), Math.hypot(span(0), span(1))) * 180) / Math.PI,
  };
}

/** Five points and the pose of the face in a box, or undefined where the box holds no upright face after all. */
export function findLandmarks(models: Models, frame: Frame, box: FaceBox) {
  // The crop is levelled, because FaceMesh misplaces its points on a face that leans.
  const view = squareView(box, box.size * CROP_MARGIN, INPUT_SIDE.mesh, box.roll);
  const { Identity_1: confidence, Identity_2: mesh } = models.mesh(
    sample(frame, view, INPUT_SIDE.mesh, (value) => value / 255),
  );
  if (confidence[0]! < LEAST_CONFIDENCE) return undefined;
  const points = FIVE_POINTS.map((indexes) =>
    centreOf(indexes.map((index) => toFramePoint(view, mesh[index * 3]!, mesh[index * 3 + 1]!))),
  );
  if (Math.abs(rollOf(points[0]!, points[1]!)) > MOST_ROLL) return undefined;
  return { points, confidence: confidence[0]!, pose: poseOf(points, mesh) };
}
