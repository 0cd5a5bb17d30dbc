import { type Frame, type Point, sample, toBgrPlanes, type View } from './frame';
import { centreOf } from './landmarks';
import { INPUT_SIDE, type Models } from './models';

/** Where the embedder expects the five landmarks. */
const TEMPLATE: Point[] = [
  { x: 38.29, y: 51.7 },
  { x: 73.53, y: 51.5 },
  { x: 56.03, y: 71.74 },
  { x: 41.55, y: 92.37 },
  { x: 70.73, y: 92.2 },
];

/** The least-squares turn, scale and shift that lays the template on the landmarks. */
export function alignedView(landmarks: Point[]): View {
  const [from, to] = [centreOf(TEMPLATE), centreOf(landmarks)];
  let [dot, cross, norm] = [0, 0, 0];
  TEMPLATE.forEach((point, index) => {
    const [ax, ay] = [point.x - from.x, point.y - from.y];
    const [bx, by] = [landmarks[index]!.x - to.x, landmarks[index]!.y - to.y];
    dot += ax * bx + ay * by;
    cross += ax * by - ay * bx;
    norm += ax * ax + ay * ay;
  });
  const [cos, sin] = [dot / norm, cross / norm];
  return { cos, sin, x: to.x - cos * from.x + sin * from.y, y: to.y - sin * from.x - cos * from.y };
}

/** The face as the embedder sees it: a square of interleaved RGB values from 0 to 255. */
export const cropFace = (frame: Frame, aligned: View) => sample(frame, aligned, INPUT_SIDE.embedder, (value) => value);

/** A unit vector that stands for the face. */
export async function embedFace(models: Models, crop: Float32Array): Promise<Float32Array> {
  const embedding = await models.embedder(toBgrPlanes(crop.map((value) => (value - 127) / 128)));
  const length = Math.hypot(...embedding);
  return embedding.map((value) => value / length);
}
