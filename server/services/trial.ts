import type { Db } from '@/server/db/connection';
import type { Question } from '@/shared/question-wording';

/** Whose pay a write may move. With no `from`, it starts with their next payslip. */
export interface Mark {
  who: string[] | 'everyone';
  from: Date | undefined;
  movesDays: boolean;
}

export interface TrialOptions {
  /** The people who are measured in this trial. A write for many may leave the others out. */
  only?: string[];
  /** Whether a change of days from then on needs no measuring, so that its mark is stored as in any write. */
  isHarmless?: (from: Date) => Promise<boolean>;
}

/** What a write says of itself while it is tried, in a transaction that may be rolled back. */
export interface Trial extends TrialOptions {
  marks: Mark[];
  /** A mark was noted and not stored, so this transaction must not commit. */
  withholdsMarks: boolean;
  questions: Question[];
  cutIsMeant: boolean;
}

const trials = new WeakMap<Db, Trial>();

export function beginTrial(db: Db, options: TrialOptions): Trial {
  const trial = { ...options, marks: [], withholdsMarks: false, questions: [], cutIsMeant: false };
  trials.set(db, trial);
  return trial;
}

/** Notes a mark, and says whether to leave it unstored. Storing it would hold up those people's punches. */
export async function withholdInTrial(db: Db, mark: Mark) {
  const trial = trials.get(db);
  if (!trial || !mark.who.length) return false;
  trial.marks.push(mark);
  if (mark.movesDays && mark.from && (await trial.isHarmless?.(mark.from))) return false;
  trial.withholdsMarks = true;
  return true;
}

/**
 * For what is odd but possible. Go on with the write: if the caller wants to be asked, it is rolled back until they
 * have agreed.
 */
export const askFirst = (db: Db, question: Question) => void trials.get(db)?.questions.push(question);

/** For a write that plainly takes time or pay away, as voiding a punch does, so that this is no surprise. */
export function meansToCut(db: Db) {
  const trial = trials.get(db);
  if (trial) trial.cutIsMeant = true;
}
