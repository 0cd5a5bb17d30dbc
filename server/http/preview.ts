import { hash } from 'node:crypto';
import type { Context } from '@/server/services/context';
import { beginTrial, type Trial } from '@/server/services/trial';
import { batchesOf, idsOf } from '@/shared/collections';
import { type Minute, minuteOf } from '@/shared/company-time';
import { conflict } from '@/shared/contract/api-error';
import { type LastLook, type Measuring, type PersonEffect, surprise } from '@/shared/contract/preview';
import { keyAndValues } from '@/shared/pay-wording/phrase';
import { type Question, wordQuestion } from '@/shared/question-wording';
import type { Answer, RequestContext } from './handler';
import { fingerprintOf } from './idempotency';
import type { Route } from '@/shared/contract/route';
import { addToTally, bookmarkOf, emptyTally, type Tally, tallyAt } from './tally';
import { employeeIdsAfter, peopleReached, type Reached, rollingBack } from './trial-runs';

/** Called once the trial is rolled back. It is `disturbed` if another write changed these people's pay meanwhile. */
type Compare = (outside: Context) => Promise<{ effects: PersonEffect[]; disturbed: boolean }>;

/** Payroll's part in a preview. */
export interface Measurer {
  /** Gives the test of whether days that change from an instant on are all still to come, and so can't surprise. */
  harmlessIn(context: Context): (from: Date) => Promise<boolean>;
  /** Inside a trial, reads what these people's pay now rests on. It computes nothing, since locks are held. */
  read(inside: Context, people: Reached[], options: { now: Minute; cutIsMeant: boolean }): Promise<Compare>;
}

const PEOPLE_PER_READING = 250;
/** After this long, a sending is answered with its progress. */
const SENDING_MS = 1500;
const MOST_TRIES_AT_QUIET = 3;
const MOST_QUESTIONS_LISTED = 10;
/** Within this time, a confirmation is measured as at the minute of the last look. */
const LAST_LOOK_MIN = 15;

interface Previewed {
  route: Route;
  request: RequestContext;
  write: (context: RequestContext) => Promise<Answer>;
  measurer: Measurer;
  /** The token of the effect that the caller has seen. */
  agreed: string | undefined;
  bookmark: string | undefined;
}

function minuteToMeasureAt(now: Minute, token = '') {
  const seenAt = Number.parseInt(token);
  return seenAt <= now && seenAt >= now - LAST_LOOK_MIN ? seenAt : now;
}

function lastLookAt(tally: Tally, asked: Question[], effect: LastLook['effect'], agreed: string | undefined) {
  const found = surprise.options.flatMap((kind): Question[] => {
    const count = tally.surprised[kind];
    return count ? [[kind, count]] : [];
  });
  const all = [...new Map([...asked, ...found].map((question) => [wordQuestion(question), question]))];
  const digest = hash('sha256', JSON.stringify([tally.write, tally.digest, all.map(([message]) => message)]));
  const isAgreed = agreed?.split('.')[1] === digest;
  const questions = all.slice(-MOST_QUESTIONS_LISTED).map(([, question]) => question);
  if (agreed && !isAgreed) questions.unshift(['effect_changed']);
  const look: LastLook = {
    questions: questions.map((question) => ({ ...keyAndValues(question), message: wordQuestion(question) })),
    effect,
    token: `${tally.asOf}.${digest}`,
  };
  return { look, isAgreed };
}

/**
 * Measures a write by trying it and rolling it back. Each trial reads a few people, so that it holds its locks little
 * longer than saving would.
 */
export function startPreview({ route, request, write, measurer, agreed, bookmark }: Previewed) {
  const began = performance.now();
  const fingerprint = fingerprintOf(route, request);
  const seesPay = request.actor?.scope === 'admin';
  const tally =
    bookmark && seesPay
      ? tallyAt(bookmark, fingerprint)
      : emptyTally(fingerprint, minuteToMeasureAt(minuteOf(request.clock.now()), agreed));
  const measured = new Map<string, PersonEffect>();

  /** A slow write is read for as long again as it took, so that it needn't be tried often. */
  async function read(inside: Context, { cutIsMeant }: Trial, reached: Reached[], forMs = 0) {
    const until = performance.now() + forMs;
    const readings = [];
    for (const people of batchesOf(reached, PEOPLE_PER_READING)) {
      readings.push({ people, compare: await measurer.read(inside, people, { now: tally.asOf, cutIsMeant }) });
      if (performance.now() > until) break;
    }
    return readings;
  }
  type Reading = Awaited<ReturnType<typeof read>>[number];

  async function measureNext(attempt = 1): Promise<void> {
    const only = await employeeIdsAfter(request.db, tally.lastId, PEOPLE_PER_READING);
    const isLarge = tally.total > PEOPLE_PER_READING;
    const readings = await rollingBack(request, async (inside) => {
      const trial = beginTrial(inside.db, isLarge ? { only } : {});
      const started = performance.now();
      await write(inside);
      const tookMs = performance.now() - started;
      return read(inside, trial, await peopleReached(inside.db, trial.marks, tally.lastId), tookMs);
    });
    if (!(await count(readings, attempt === MOST_TRIES_AT_QUIET))) return measureNext(attempt + 1);
    const lastTried = isLarge ? only.at(-1) : undefined;
    if (!lastTried) tally.total = tally.done;
    else if (lastTried > tally.lastId) tally.lastId = lastTried;
  }

  /** Says whether it counted them all. It stops at one that was disturbed. */
  async function count(readings: Reading[], evenIfDisturbed = false) {
    for (const { people, compare } of readings) {
      const { effects, disturbed } = await compare(request);
      if (disturbed && !evenIfDisturbed) return false;
      for (const person of effects) {
        addToTally(tally, person);
        measured.set(person.employeeId, person);
      }
      tally.done += people.length;
      tally.lastId = people.at(-1)!.id;
    }
    return true;
  }

  /** A bookmark has no room for the details of those who are listed. */
  async function listedPeople() {
    const ids = idsOf(tally.listed);
    const missing = new Set(ids.filter((id) => !measured.has(id)));
    if (missing.size) {
      const readings = await rollingBack(request, async (inside) => {
        const trial = beginTrial(inside.db, { only: [...missing] });
        await write(inside);
        const reached = await peopleReached(inside.db, trial.marks);
        return read(
          inside,
          trial,
          reached.filter(({ id }) => missing.has(id)),
        );
      });
      for (const { compare } of readings)
        for (const person of (await compare(request)).effects) measured.set(person.employeeId, person);
    }
    return ids.flatMap((id) => measured.get(id) ?? []);
  }

  /** Takes what it needs from the first trial, which is of the whole write. */
  async function readTrial(inside: Context, trial: Trial, { body: reply }: Answer) {
    const reached = seesPay ? await peopleReached(inside.db, trial.marks, tally.lastId) : [];
    tally.total = tally.done + reached.length;
    return { reply, questions: trial.questions, readings: await read(inside, trial, reached) };
  }

  async function finish({ reply, questions, readings }: Awaited<ReturnType<typeof readTrial>>) {
    await count(readings);
    for (let doneBefore = tally.done; tally.done < tally.total;) {
      if (tally.done > doneBefore && performance.now() - began > SENDING_MS) {
        const progress: Measuring = { done: tally.done, total: tally.total, bookmark: bookmarkOf(tally) };
        throw conflict('still_measuring', 'This reaches many people. Send it again with the bookmark.', progress);
      }
      await measureNext();
    }
    const effect = seesPay ? { ...tally.totals, people: await listedPeople() } : null;
    return { reply, ...lastLookAt(tally, questions, effect, agreed) };
  }

  return { readTrial, finish };
}
