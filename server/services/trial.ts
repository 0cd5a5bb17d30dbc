import type { Db } from '@/server/db/connection';
import type { CalendarDate } from '@/shared/calendar';
import { instantAt } from '@/shared/company-time';
import type { Question } from '@/shared/question-wording';

/** A trial holds its locks until it has read its people's pay, so it takes few. */
export const PEOPLE_PER_TRIAL = 250;

/** Whose pay a write may move. With no `from`, it starts with their next payslip. */
export interface Mark {
  who: string[] | 'everyone';
  from: Date | undefined;
  movesDays: boolean;
}

export interface TrialOptions {
  isToBeMeasured: (employeeId: string) => boolean;
  /** Whether a change of days from then on needs no measuring, so that it is made and marked as in any write. */
  isHarmless?: (from: Date) => Promise<boolean>;
}

/** What a write says of itself while it is tried, in a transaction that may be rolled back. */
export interface Trial extends TrialOptions {
  marks: Mark[];
  questions: Question[];
  cutIsMeant: boolean;
  /** Where the write was made for only some of its people. */
  share?: { ids: string[]; leftOut: number };
  /** It left out a mark or a person, so it must not commit. */
  isIncomplete: boolean;
  /** It stored a mark, which a measurement would take for another write's. */
  hasStoredMarks: boolean;
}

const trials = new WeakMap<Db, Trial>();

export function beginTrial(db: Db, options: TrialOptions): Trial {
  const trial = { ...options, marks: [], questions: [], cutIsMeant: false, isIncomplete: false, hasStoredMarks: false };
  trials.set(db, trial);
  return trial;
}

/** Notes a mark, and says whether to leave it unstored. Storing it would hold up those people's punches. */
export async function withholdInTrial(db: Db, mark: Mark) {
  const trial = trials.get(db);
  if (!trial || !mark.who.length) return false;
  trial.marks.push(mark);
  const isHarmless = mark.movesDays && mark.from && (await trial.isHarmless?.(mark.from));
  if (isHarmless) trial.hasStoredMarks = true;
  else trial.isIncomplete = true;
  return !isHarmless;
}

/**
 * Lets a write that locks each of many people be tried a few at a time. It gives those to write for now, or undefined for
 * all. What the write does to one person must not depend on the others.
 */
export async function shareToTry(db: Db, from: CalendarDate, listPeople: () => Promise<string[]> | string[]) {
  const trial = trials.get(db);
  if (!trial || (await trial.isHarmless?.(instantAt(from)))) return undefined;
  const all = [...new Set(await listPeople())];
  if (all.length <= PEOPLE_PER_TRIAL) return undefined;
  const waiting = all.filter(trial.isToBeMeasured).sort();
  const ids = waiting.slice(0, PEOPLE_PER_TRIAL);
  trial.share = { ids, leftOut: waiting.length - ids.length };
  trial.isIncomplete = true;
  return ids;
}

export const isTrial = (db: Db) => trials.has(db);

/** For a write that leaves its work to a job. A trial does that work at once, to be measured, and never commits. */
export async function rehearse(db: Db, work: () => Promise<unknown>) {
  const trial = trials.get(db);
  if (!trial) return;
  trial.isIncomplete = true;
  trial.isHarmless = undefined;
  await work();
}

/**
 * For what is odd but possible. Go on with the write: if the caller wants to be asked, it is rolled back until they
 * have agreed.
 */
export const askFirst = (db: Db, ...questions: Question[]) => void trials.get(db)?.questions.push(...questions);

/** For a write that plainly takes time or pay away, as voiding a punch does, so that this is no surprise. */
export function meansToCut(db: Db) {
  const trial = trials.get(db);
  if (trial) trial.cutIsMeant = true;
}
