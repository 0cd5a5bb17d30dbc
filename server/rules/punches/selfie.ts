import type { TurnSide } from '@/shared/api/face-check';
import type { RejectReason } from '@/shared/api/punches';
import { PASSING_FACE_SCORE, PASSING_LIVENESS } from '@/shared/face-scores';
import type { Face, FaceReading } from './face';
import { cosineOf } from './face-score';
import { type FaceTemplate, isUnmistakable, scoreAgainst } from './face-template';
import { flawOf, isBacklit, isClearAndBare, problemOf } from './photo-quality';

/** Between these two, liveness is in doubt, and a head turn decides. */
const SURE_LIVENESS = 0.9;
const HOPELESS_LIVENESS = 0.1;
const MOST_BITS_CHANGED_IN_A_COPY = 10;
const LEAST_TURN = { noseMove: 0.2, yawDeg: 15, cosine: 0.45 };

function isCopy(a: string, b: string): boolean {
  let changed = 0;
  for (let at = 0; at < a.length && changed <= MOST_BITS_CHANGED_IN_A_COPY; at += 4) {
    for (let bits = parseInt(a.slice(at, at + 4), 16) ^ parseInt(b.slice(at, at + 4), 16); bits; bits &= bits - 1)
      changed++;
  }
  return changed <= MOST_BITS_CHANGED_IN_A_COPY;
}

/** Whether a turned head is the person whose embedding was taken from the front. */
export const isSamePerson = (front: Float32Array, turned: Face) =>
  cosineOf(front, turned.embedding) >= LEAST_TURN.cosine;

export const matchesTemplate = (template: FaceTemplate | undefined, face: Face) =>
  scoreAgainst(template, face.embedding) >= PASSING_FACE_SCORE;

/** A tilted picture narrows, but its nose stays between its eyes. In an unmirrored photo, one's left is on the right. */
function turnedHead(front: Face, turned: Face, side: TurnSide): boolean {
  const way = side === 'left' ? 1 : -1;
  return (
    way * (turned.noseOffset - front.noseOffset) >= LEAST_TURN.noseMove &&
    way * turned.yawDeg >= LEAST_TURN.yawDeg &&
    isSamePerson(front.embedding, turned)
  );
}

export interface SelfieEvidence {
  template: FaceTemplate | undefined;
  /** Of the reference photos and earlier selfies. */
  knownHashes: string[];
  turn: { side: TurnSide; reading: FaceReading } | undefined;
  /** Whether a head turn was due whatever this selfie shows. */
  turnDue: boolean;
  /** Whether the phone held head turns when it took the selfie, and so could ask for a due one offline. */
  heldTurns: boolean;
  /** Whether the person is still at the camera, and can be asked for a head turn now. */
  attended: boolean;
}

export interface SelfieVerdict {
  refusal: RejectReason | null;
  /** With `too_dark`: the light is behind the person. */
  backlit?: boolean;
  scores?: { faceScore: number; liveness: number };
  /** Whether the next punch needs a head turn, if this one changes that. */
  turnOwed?: boolean;
  turnExcused?: boolean;
  /** The selfie is beyond doubt, and good enough to join the template. */
  strong?: boolean;
}

/** Backlight and blur make an honest face fail too, so they get advice and no accusation. */
const failedLiveness = (face: Face): SelfieVerdict => ({
  refusal: isBacklit(face) ? 'too_dark' : (flawOf(face) ?? 'not_live'),
  turnOwed: true,
});

function judgeFace(face: Face, score: number, evidence: SelfieEvidence): SelfieVerdict {
  const { turn, turnDue, heldTurns, attended } = evidence;
  if (evidence.knownHashes.some((hash) => isCopy(hash, face.hash))) return { refusal: 'reused_selfie' };
  const matches = score >= PASSING_FACE_SCORE;
  const flaw = flawOf(face);
  // The liveness model takes an honest face in the dark for a picture of one, and a head turn there would do no better.
  if (flaw === 'too_dark' && (!matches || face.liveness < PASSING_LIVENESS)) return { refusal: flaw };
  const turnCanDecide = matches && face.liveness >= HOPELESS_LIVENESS && (attended || turn !== undefined);
  if (face.liveness < PASSING_LIVENESS && !turnCanDecide) return failedLiveness(face);
  const turnOwed = face.liveness < SURE_LIVENESS || undefined;
  if (!matches) return { refusal: flaw ?? 'face_mismatch', turnOwed };
  if (!turnOwed && !turnDue) return { refusal: null };

  if (!turn)
    return attended || (turnDue && heldTurns)
      ? { refusal: 'head_turn_needed', turnOwed }
      : { refusal: null, turnOwed, turnExcused: true };
  const turned = turn.reading;
  if (turned.problem || !turnedHead(face, turned, turn.side)) return { refusal: 'head_turn_failed', turnOwed };
  // Two pictures on a screen make a turn too, so one of the photos must still pass liveness.
  if (Math.max(face.liveness, turned.liveness) < PASSING_LIVENESS) return failedLiveness(face);
  return { refusal: null, turnOwed: false };
}

export function judgeSelfie(selfie: FaceReading, evidence: SelfieEvidence): SelfieVerdict {
  if (selfie.problem) return { refusal: problemOf(selfie) };
  const { embedding, liveness } = selfie;
  const faceScore = scoreAgainst(evidence.template, embedding);
  const verdict = judgeFace(selfie, faceScore, evidence);
  return {
    ...verdict,
    scores: { faceScore, liveness },
    backlit: verdict.refusal === 'too_dark' && isBacklit(selfie),
    strong:
      !verdict.refusal &&
      liveness >= SURE_LIVENESS &&
      isClearAndBare(selfie) &&
      isUnmistakable(embedding, evidence.template?.approved ?? []),
  };
}
