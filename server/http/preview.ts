import type { Context } from '@/server/services/context';
import { beginTrial, PEOPLE_PER_TRIAL, type TrialOptions } from '@/server/services/trial';
import { batchesOf, idsOf } from '@/shared/collections';
import { type Minute, minuteOf } from '@/shared/company-time';
import { conflict } from '@/shared/contract/api-error';
import type { Measuring, PersonEffect } from '@/shared/contract/preview';
import type { Route } from '@/shared/contract/route';
import type { Answer, RequestContext } from './handler';
import { fingerprintOf } from './idempotency';
import { isAgreedTo, lastLookAt, minuteToMeasureAt } from './last-look';
import { readingAsSeen } from './seen-effects';
import { addPerson, addQuestion, bookmarkOf, emptyTally, tallyAt } from './tally';
import { peopleReached, type Reached, rollingBack } from './trial-runs';

/** Called once the trial is rolled back. It is `disturbed` if another write changed these people's pay meanwhile. */
type Compare = (outside: Context) => Promise<{ effects: PersonEffect[]; disturbed: boolean }>;

/** Payroll's part in a preview. */
export interface Measurer {
  /** Gives the test of whether days that change from an instant on are all still to come, and so can't surprise. */
  harmlessIn(context: Context): (from: Date) => Promise<boolean>;
  /** Inside a trial, reads what these people's pay now rests on. It computes nothing, since locks are held. */
  read(inside: Context, people: Reached[], options: { now: Minute; cutIsMeant: boolean }): Promise<Compare>;
}

/** After this long, a sending is answered with its progress. */
const SENDING_MS = 1000;
const MOST_TRIES_AT_QUIET = 4;

interface Previewed {
  route: Route;
  request: RequestContext;
  write: (context: RequestContext) => Promise<Answer>;
  measurer: Measurer;
  /** The token of the effect that the caller has seen. */
  agreed: string | undefined;
  bookmark: string | undefined;
}

/** Measures a write by trying it and rolling it back, as often as it takes to read all the people that it reaches. */
export function startPreview({ route, request, write, measurer, agreed, bookmark }: Previewed) {
  const startedAt = performance.now();
  const fingerprint = fingerprintOf(route, request);
  const isStaff = request.actor?.scope === 'admin';
  const tally =
    bookmark && isStaff
      ? tallyAt(bookmark, fingerprint)
      : emptyTally(fingerprint, minuteToMeasureAt(minuteOf(request.clock.now()), agreed));
  const measured = new Map<string, PersonEffect>();

  async function tryWrite(inside: RequestContext, options?: Partial<TrialOptions>) {
    const trial = beginTrial(inside.db, { isToBeMeasured: (id) => id > tally.lastId, ...options });
    const began = performance.now();
    const answer = await write(inside);
    return { trial, answer, tookMs: performance.now() - began };
  }

  /** A slow write is read for as long again as it took, so that it needn't be tried often. */
  async function read(inside: Context, { trial, answer, tookMs }: Awaited<ReturnType<typeof tryWrite>>) {
    const until = performance.now() + tookMs;
    const reached = isStaff ? await peopleReached(inside.db, trial) : [];
    const options = { now: tally.asOf, cutIsMeant: trial.cutIsMeant };
    const ids: string[] = [];
    const comparisons: Compare[] = [];
    for (const people of batchesOf(reached, PEOPLE_PER_TRIAL)) {
      comparisons.push(await readingAsSeen(measurer)(inside, people, options));
      ids.push(...idsOf(people));
      if (performance.now() > until) break;
    }
    return { trial, answer, comparisons, ...(trial.share ?? { ids, leftOut: reached.length - ids.length }) };
  }
  type Reading = Awaited<ReturnType<typeof read>>;

  const readAgain = (options?: TrialOptions) =>
    rollingBack(request, async (inside) => read(inside, await tryWrite(inside, options)));

  async function compare({ comparisons }: Reading) {
    const compared = [];
    for (const comparison of comparisons) compared.push(await comparison(request));
    const effects = compared.flatMap((each) => each.effects);
    for (const person of effects) measured.set(person.employeeId, person);
    return { effects, disturbed: compared.some((each) => each.disturbed) };
  }

  /** Adds a reading to the tally, and gives how many people are still to be measured. */
  async function count(reading: Reading, attempt = 1): Promise<number> {
    const { effects, disturbed } = await compare(reading);
    if (disturbed && attempt < MOST_TRIES_AT_QUIET) return count(await readAgain(), attempt + 1);
    const { trial, ids, leftOut } = reading;
    // Each trial of a whole write asks the same.
    if (trial.share || !tally.done) for (const question of trial.questions) addQuestion(tally, question);
    for (const person of effects) addPerson(tally, person);
    tally.done += ids.length;
    tally.lastId = ids.at(-1) ?? tally.lastId;
    return leftOut;
  }

  /** A bookmark has no room for the details of those who are listed. */
  async function listedPeople() {
    const ids = idsOf(tally.listed);
    const missing = ids.filter((id) => !measured.has(id));
    if (missing.length) await compare(await readAgain({ isToBeMeasured: (id) => missing.includes(id) }));
    return ids.flatMap((id) => measured.get(id) ?? []);
  }

  async function finish(alreadyRead: Reading | undefined) {
    const first = alreadyRead ?? (await readAgain());
    // A sending that was slow to start, as by reading a file, goes on for longer.
    const until = performance.now() + Math.max(SENDING_MS, performance.now() - startedAt);
    let leftOut = await count(first);
    while (leftOut && performance.now() < until) leftOut = await count(await readAgain());
    if (leftOut) {
      const progress: Measuring = { done: tally.done, total: tally.done + leftOut, bookmark: bookmarkOf(tally) };
      throw conflict('still_measuring', 'This reaches many people. Send it again with the bookmark.', progress);
    }
    const effect = isStaff ? { ...tally.totals, people: await listedPeople() } : null;
    return {
      look: lastLookAt(tally, effect, agreed),
      isAgreed: isAgreedTo(tally, agreed),
      reply: first.trial.share ? null : first.answer.body,
    };
  }

  return { tryWrite, read, finish };
}
