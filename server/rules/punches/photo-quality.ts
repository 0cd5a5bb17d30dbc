import type { Face, FaceReading } from './face';

const LEAST_LIGHT = 100;
/** Half of what the darkest skin shows in good light, so that enrolment refuses a shadow and never a skin tone. */
const LEAST_REFERENCE_FACE_LIGHT = 55;
const LEAST_SHARPNESS = 0.3;
const LEAST_EYE_DISTANCE_PX = 20;
/** A smaller face that isn't sharp enough is mended by coming closer. */
const NEAR_EYE_DISTANCE_PX = 30;
const MOST_REFERENCE_YAW_DEG = 25;
/** A window or a lamp burns out part of the photo, and even the face's highlights stay well below it. */
const BACKLIGHT = { leastLight: 245, mostFaceShare: 0.75 };
/** The two signs add up. Colour counts only so far, so that a fringe or a coloured lamp is never enough by itself. */
const MASK = { leastSigns: 0.92, mostFromColour: 0.25 };
const MOST_BARE_CHEEK_CONTRAST = 0.15;

/** Why no one face was found. */
export const problemOf = ({ problem, light }: Exclude<FaceReading, Face>) =>
  problem === 'no_face' && light < LEAST_LIGHT ? 'too_dark' : problem;

/** What the person can put right. It explains a selfie that failed, and never fails one by itself. */
export function flawOf(face: Face, leastFaceLight = LEAST_LIGHT) {
  if (face.light < LEAST_LIGHT || face.faceLight < leastFaceLight) return 'too_dark';
  if (face.eyeDistancePx < LEAST_EYE_DISTANCE_PX) return 'too_far';
  if (face.sharpness >= LEAST_SHARPNESS) return null;
  return face.eyeDistancePx < NEAR_EYE_DISTANCE_PX ? 'too_far' : 'blurred';
}

/** Dark skin before a white wall looks the same, so this only ever chooses the advice. */
export const isBacklit = ({ light, faceLight }: Face) =>
  light >= BACKLIGHT.leastLight && faceLight <= light * BACKLIGHT.mostFaceShare;

const isMasked = ({ maskedLikeness = 0, cheekContrast }: Face) =>
  maskedLikeness + Math.min(cheekContrast, MASK.mostFromColour) >= MASK.leastSigns;

/** Why selfies would match this photo badly. It sees a mask only in a photo that was read with `seekMask`. */
export function referenceFlawOf(reading: FaceReading) {
  if (reading.problem) return problemOf(reading);
  const flaw = flawOf(reading, LEAST_REFERENCE_FACE_LIGHT);
  if (flaw) return flaw;
  if (Math.abs(reading.yawDeg) > MOST_REFERENCE_YAW_DEG) return 'turned_away';
  return isMasked(reading) ? 'masked' : null;
}

/** Whether a selfie is as good as a reference photo must be. */
export const isClearAndBare = (face: Face) => !referenceFlawOf(face) && face.cheekContrast <= MOST_BARE_CHEEK_CONTRAST;
