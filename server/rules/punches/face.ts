interface WholePhoto {
  /** The level of the highlights, from 0 to 255. */
  light: number;
  /** From 0 to 1: how sure the matcher is that the largest face is a face, and the right way up. */
  confidence: number;
}

/** What the matcher measures of the one face in a photo. */
export interface Face extends WholePhoto {
  problem: null;
  /** A unit vector that stands for the face. */
  embedding: Float32Array;
  /** From 0, a print or a screen, to 1. */
  liveness: number;
  /** A 256-bit perceptual hash of the whole photo, in hex. */
  hash: string;
  /** The level of the highlights on the face alone. */
  faceLight: number;
  /** Fine detail as a share of the face's contrast. */
  sharpness: number;
  /** How far the colour of the nose and cheeks is from the skin between the eyes. A bare face has about 0.05. */
  cheekContrast: number;
  /** The cosine between the face and a copy with its lower half covered. Covering a mask changes little. */
  maskedLikeness?: number;
  eyeDistancePx: number;
  /** How far the nose stands from between the eyes, in eye distances. Like `yawDeg`, positive to the photo's right. */
  noseOffset: number;
  yawDeg: number;
}

export type FaceReading = Face | (WholePhoto & { problem: 'no_face' | 'multiple_faces' });
