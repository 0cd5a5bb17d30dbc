import { PASSING_FACE_SCORE } from '@/shared/face-scores';

/** The cosine between two photos that the passing score stands for: about 0.1% of impostors reach it. */
export const PASSING_COSINE = 0.53;

export function cosineOf(a: Float32Array, b: Float32Array): number {
  let total = 0;
  for (let index = 0; index < a.length; index++) total += a[index]! * (b[index] ?? 0);
  return total;
}

/** How alike two unit embeddings are, from 0 to 1. */
export function faceScore(a: Float32Array, b: Float32Array, passingCosine = PASSING_COSINE): number {
  const cosine = cosineOf(a, b);
  if (cosine < passingCosine) return (Math.max(0, cosine) / passingCosine) * PASSING_FACE_SCORE;
  return Math.min(1, PASSING_FACE_SCORE + ((cosine - passingCosine) / (1 - passingCosine)) * (1 - PASSING_FACE_SCORE));
}
