import { PASSING_FACE_SCORE } from '@/shared/face-scores';

/** The cosine that the passing score stands for: about 0.1% of impostors reach it. */
const PASSING_COSINE = 0.53;

export function cosineOf(a: Float32Array, b: Float32Array): number {
  let total = 0;
  for (let index = 0; index < a.length; index++) total += a[index]! * (b[index] ?? 0);
  return total;
}

/** How alike two unit embeddings are, from 0 to 1. */
export function faceScore(a: Float32Array, b: Float32Array): number {
  const cosine = cosineOf(a, b);
  if (cosine < PASSING_COSINE) return (Math.max(0, cosine) / PASSING_COSINE) * PASSING_FACE_SCORE;
  return Math.min(
    1,
    PASSING_FACE_SCORE + ((cosine - PASSING_COSINE) / (1 - PASSING_COSINE)) * (1 - PASSING_FACE_SCORE),
  );
}
