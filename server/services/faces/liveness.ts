import { sumOf } from '@/shared/money';
import type { FaceBox } from './detect';
import { type Frame, sample, squareView, toBgrPlanes } from './frame';
import { INPUT_SIDE, type Models } from './models';

/** The model looks around the face too, for the edge of a print or a screen. */
const SURROUNDINGS = 2.7;

export async function scoreLiveness(models: Models, frame: Frame, box: FaceBox): Promise<number> {
  const size = Math.min(box.size * SURROUNDINGS, frame.width - 1, frame.height - 1);
  const within = (centre: number, length: number) => Math.min(Math.max(centre, size / 2), length - 1 - size / 2);
  const view = squareView({ x: within(box.x, frame.width), y: within(box.y, frame.height) }, size, INPUT_SIDE.liveness);
  const logits = [...(await models.liveness(toBgrPlanes(sample(frame, view, INPUT_SIDE.liveness, (value) => value))))];
  return 1 / sumOf(logits, (logit) => Math.exp(logit - logits[0]!));
}
