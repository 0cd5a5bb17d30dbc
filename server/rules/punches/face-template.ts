import { sumOf } from '@/shared/money';
import { cosineOf, faceScore, PASSING_COSINE } from './face-score';

/** No impostor has been seen to come this close to an approved photo. */
const UNMISTAKABLE_COSINE = 0.7;
/** Enough against one approved photo of several, for someone whose photos are so unalike that their mean suits none. */
const PASSING_COSINE_ALONE = 0.6;

/** What one person's selfies are matched against. */
export interface FaceTemplate {
  /** Of the reference photos that HR approved. */
  approved: Float32Array[];
  /** A unit vector: the mean of those and of any recent selfies. */
  mean: Float32Array;
  passingCosine: number;
}

/** Only approved photos vouch for a selfie, and never other selfies, so a template can't drift to another face. */
export const isUnmistakable = (embedding: Float32Array, approved: Float32Array[]) =>
  approved.some((photo) => cosineOf(photo, embedding) >= UNMISTAKABLE_COSINE);

/** Takes one or more approved photos. */
export function templateOf(approved: Float32Array[], recentSelfies: Float32Array[] = []): FaceTemplate {
  const members = [...approved, ...recentSelfies.filter((selfie) => isUnmistakable(selfie, approved))];
  const mean = members[0]!.map((_, index) => sumOf(members, (member) => member[index]!) / members.length);
  const length = Math.sqrt(cosineOf(mean, mean));
  return {
    approved,
    mean: mean.map((value) => value / length),
    // The mean of unalike photos is nearer to strangers too, so the mark rises: to 0.56 for three from different days.
    passingCosine: PASSING_COSINE / Math.sqrt(length),
  };
}

/** From 0 to 1, which is 0 for someone with no template. */
export function scoreAgainst(template: FaceTemplate | undefined, embedding: Float32Array): number {
  if (!template) return 0;
  return Math.max(
    faceScore(template.mean, embedding, template.passingCosine),
    ...template.approved.map((photo) => faceScore(photo, embedding, PASSING_COSINE_ALONE)),
  );
}
