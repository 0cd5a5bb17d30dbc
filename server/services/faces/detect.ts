import { type Frame, type Point, rollOf, sample, squareView, toFramePoint } from './frame';
import { INPUT_SIDE, type Models } from './models';

/** A square around a face, by its centre. */
export interface FaceBox extends Point {
  size: number;
  /** How far the head leans, in radians clockwise. */
  roll: number;
}

const SIDE = INPUT_SIDE.detector;
const SAME_FACE_OVERLAP = 0.1;
const ANCHOR_LAYERS = [
  { logits: 'Identity', boxes: 'Identity_2', stride: 16, perCell: 2 },
  { logits: 'Identity_1', boxes: 'Identity_3', stride: 32, perCell: 6 },
] as const;

function overlapRatio(a: FaceBox, b: FaceBox): number {
  const along = (axis: 'x' | 'y') =>
    Math.max(0, Math.min(a.size, b.size, (a.size + b.size) / 2 - Math.abs(a[axis] - b[axis])));
  const shared = along('x') * along('y');
  return shared / (a.size ** 2 + b.size ** 2 - shared);
}

/** The faces that BlazeFace finds, largest first. */
export function detectFaces(models: Models, frame: Frame): FaceBox[] {
  const view = squareView({ x: frame.width / 2, y: frame.height / 2 }, Math.max(frame.width, frame.height), SIDE);
  const output = models.detector(sample(frame, view, SIDE, (value) => value / 127.5 - 1));
  const candidates: (FaceBox & { logit: number })[] = [];
  for (const { logits, boxes, stride, perCell } of ANCHOR_LAYERS) {
    const valuesPerBox = output[boxes].length / output[logits].length;
    const cellsPerRow = SIDE / stride;
    output[logits].forEach((logit, anchor) => {
      if (logit <= 0) return;
      const cell = Math.floor(anchor / perCell);
      const values = output[boxes].subarray(anchor * valuesPerBox);
      const [dx = 0, dy = 0, width = 0, height = 0, leftX = 0, leftY = 0, rightX = 0, rightY = 0] = values;
      const roll = rollOf({ x: leftX, y: leftY }, { x: rightX, y: rightY });
      const centre = toFramePoint(
        view,
        ((cell % cellsPerRow) + 0.5) * stride + dx,
        (Math.floor(cell / cellsPerRow) + 0.5) * stride + dy,
      );
      candidates.push({ ...centre, size: Math.max(width, height) * view.cos, roll, logit });
    });
  }
  const faces: FaceBox[] = [];
  for (const candidate of candidates.sort((a, b) => b.logit - a.logit)) {
    if (faces.every((face) => overlapRatio(face, candidate) <= SAME_FACE_OVERLAP)) faces.push(candidate);
  }
  return faces.sort((a, b) => b.size - a.size);
}
