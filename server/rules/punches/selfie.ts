import type { TurnSide } from '@/shared/api/face-check';
import type { RejectReason } from '@/shared/api/punches';
import { PASSING_FACE_SCORE, PASSING_LIVENESS } from '@/shared/face-scores';
import type { Face, FaceReading } from './face';
import { cosineOf, faceScore } from './face-score';
import { flawOf, problemOf } from './photo-quality';

/** A selfie that passes liveness by less than this needs a head turn too. */
const SURE_LIVENESS = 0.7;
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

/** A tilted picture narrows, but its nose stays between its eyes. In an unmirrored photo, one's left is on the right. */
function turnedHead(front: Face, turned: FaceReading, side: TurnSide): boolean {
  const way = side === 'left' ? 1 : -1;
  return (
    !turned.problem &&
    way * (turned.noseOffset - front.noseOffset) >= LEAST_TURN.noseMove &&
    way * turned.yawDeg >= LEAST_TURN.yawDeg &&
    cosineOf(front.embedding, turned.embedding) >= LEAST_TURN.cosine
  );
}

export interface SelfieEvidence {
  references: Float32Array[];
  /** Of the reference photos and earlier selfies. */
  knownHashes: string[];
  turn: { side: TurnSide; reading: FaceReading } | undefined;
  turnDue: boolean;
  /** False for a punch taken offline by a phone that had not heard of any head turn. */
  couldAskForTurn: boolean;
}

export interface SelfieVerdict {
  refusal: RejectReason | null;
  scores?: { faceScore: number; liveness: number };
  /** Whether the next punch needs a head turn, if this one changes that. */
  turnOwed?: boolean;
  turnExcused?: boolean;
}

function judgeFace(face: Face, score: number, evidence: SelfieEvidence): SelfieVerdict {
  const flaw = flawOf(face);
  if (evidence.knownHashes.some((hash) => isCopy(hash, face.hash))) return { refusal: 'reused_selfie' };
  // The liveness model takes an honest face in the dark for a picture of one.
  if (face.liveness < PASSING_LIVENESS)
    return flaw === 'too_dark' ? { refusal: flaw } : { refusal: flaw ?? 'not_live', turnOwed: true };
  const turnOwed = face.liveness < SURE_LIVENESS || undefined;
  if (score < PASSING_FACE_SCORE) return { refusal: flaw ?? 'face_mismatch', turnOwed };
  if (!turnOwed && !evidence.turnDue) return { refusal: null };

  const { turn } = evidence;
  if (turn)
    return turnedHead(face, turn.reading, turn.side)
      ? { refusal: null, turnOwed: false }
      : { refusal: 'head_turn_failed', turnOwed };
  return evidence.couldAskForTurn
    ? { refusal: 'head_turn_needed', turnOwed }
    : { refusal: null, turnOwed, turnExcused: true };
}

export function judgeSelfie(selfie: FaceReading, evidence: SelfieEvidence): SelfieVerdict {
  if (selfie.problem) return { refusal: problemOf(selfie) };
  const best = Math.max(0, ...evidence.references.map((reference) => faceScore(reference, selfie.embedding)));
  return { ...judgeFace(selfie, best, evidence), scores: { faceScore: best, liveness: selfie.liveness } };
}
