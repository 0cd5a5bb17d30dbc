import { cosineOf } from './face-score';
import type { FaceTemplate } from './face-template';

/** Stricter than matching one to one, since a stranger has a try at everyone. */
const LEAST_COSINE = 0.63;
const LEAST_LEAD = 0.1;

/** Whose face this is, among many. Undefined if nobody is alike enough, or if a second person is nearly as alike. */
export function recognise(embedding: Float32Array, templates: Map<string, FaceTemplate>): string | undefined {
  const [first, second] = [...templates]
    .map(([id, { mean }]) => ({ id, cosine: cosineOf(mean, embedding) }))
    .sort((a, b) => b.cosine - a.cosine);
  if (!first || first.cosine < LEAST_COSINE) return undefined;
  return second && first.cosine - second.cosine < LEAST_LEAD ? undefined : first.id;
}
