/** Both scores run from 0 to 1. */
export const PASSING_FACE_SCORE = 0.6;
export const PASSING_LIVENESS = 0.5;
