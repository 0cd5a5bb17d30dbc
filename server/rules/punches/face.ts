/** What the matcher measures of the one face in a photo. */
export interface Face {
  problem: null;
  /** A unit vector that stands for the face. */
  embedding: Float32Array;
  /** From 0, a print or a screen, to 1. */
  liveness: number;
  /** A 256-bit perceptual hash of the whole photo, in hex. */
  hash: string;
  /** The level of the highlights, from 0 to 255, in the whole photo and on the face. */
  light: number;
  faceLight: number;
  /** Fine detail as a share of the face's contrast. */
  sharpness: number;
  eyeDistancePx: number;
  /** How far the nose stands from between the eyes, in eye distances. Like `yawDeg`, positive to the photo's right. */
  noseOffset: number;
  yawDeg: number;
}

export type FaceReading = Face | { problem: 'no_face' | 'multiple_faces'; light: number };
