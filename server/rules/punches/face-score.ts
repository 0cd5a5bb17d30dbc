export const PASSING_FACE_SCORE = 0.6;
/** The cosine that the passing score stands for: about 0.1% of impostors reach it. */
const PASSING_COSINE = 0.53;

/** How alike two unit embeddings are, from 0 to 1. */
export function faceScore(a: Float32Array, b: Float32Array): number {
  const cosine = a.reduce((total, value, index) => total + value * (b[index] ?? 0), 0);
  if (cosine < PASSING_COSINE) return (Math.max(0, cosine) / PASSING_COSINE) * PASSING_FACE_SCORE;
  return Math.min(
    1,
    PASSING_FACE_SCORE + ((cosine - PASSING_COSINE) / (1 - PASSING_COSINE)) * (1 - PASSING_FACE_SCORE),
  );
}
