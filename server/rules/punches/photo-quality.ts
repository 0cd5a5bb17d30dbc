import type { Face, FaceReading } from './face';

const LEAST_LIGHT = 100;
/** Half of what the darkest skin shows in good light, so that enrolment refuses a shadow and never a skin tone. */
const LEAST_REFERENCE_FACE_LIGHT = 55;
const LEAST_SHARPNESS = 0.3;
const LEAST_EYE_DISTANCE_PX = 30;
const MOST_REFERENCE_YAW_DEG = 25;

/** Why no one face was found. */
export const problemOf = ({ problem, light }: Exclude<FaceReading, Face>) =>
  problem === 'no_face' && light < LEAST_LIGHT ? 'too_dark' : problem;

/** What the person can put right. It explains a selfie that failed, and never fails one by itself. */
export function flawOf(face: Face, leastFaceLight = LEAST_LIGHT) {
  if (face.light < LEAST_LIGHT || face.faceLight < leastFaceLight) return 'too_dark';
  if (face.eyeDistancePx < LEAST_EYE_DISTANCE_PX) return 'too_far';
  return face.sharpness < LEAST_SHARPNESS ? 'blurred' : null;
}

export const referenceFlawOf = (face: Face) =>
  flawOf(face, LEAST_REFERENCE_FACE_LIGHT) ?? (Math.abs(face.yawDeg) > MOST_REFERENCE_YAW_DEG ? 'turned_away' : null);
