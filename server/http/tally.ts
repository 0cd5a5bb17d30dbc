import { hash } from 'node:crypto';
import { deflateSync, inflateSync } from 'node:zlib';
import { z } from 'zod';
import { seal, unseal } from '@/server/db/data-key';
import { ApiError } from '@/shared/contract/api-error';
import { id } from '@/shared/contract/fields';
import {
  BOOKMARK_HEADER,
  effectTotals,
  MOST_PEOPLE_LISTED,
  type PersonEffect,
  surprise,
  wordedQuestion,
} from '@/shared/contract/preview';
import { sumOf } from '@/shared/money';
import { presentQuestion, type Question } from '@/shared/question-wording';

const MOST_QUESTIONS_OF_A_KIND = 3;

/** All that is kept of the people measured so far. It travels as the bookmark, so that any server can go on. */
const tallySchema = z.object({
  /** The write's fingerprint. */
  write: z.string(),
  /** Every part is measured as at this minute. */
  asOf: z.number(),
  lastId: z.string(),
  done: z.number(),
  questions: z.array(wordedQuestion),
  unlistedQuestions: z.number(),
  totals: effectTotals,
  surprised: z.partialRecord(surprise, z.number()),
  listed: z.array(z.object({ id, surprises: z.number(), size: z.number() })),
  /** Of the write, its questions and each person's change, in order. */
  digest: z.string(),
});
export type Tally = z.infer<typeof tallySchema>;

export const emptyTally = (write: string, asOf: number): Tally => ({
  write,
  asOf,
  lastId: '',
  done: 0,
  questions: [],
  unlistedQuestions: 0,
  totals: { affected: 0, gross: 0, net: 0, posted: 0 },
  surprised: {},
  listed: [],
  digest: write,
});

const changeIn = ({ payslips }: PersonEffect, figure: 'gross' | 'net') =>
  sumOf(payslips, ({ before, after }) => (after?.[figure] ?? 0) - (before?.[figure] ?? 0));

export function addQuestion(tally: Tally, question: Question) {
  const worded = presentQuestion(question);
  const alike = tally.questions.filter(({ key }) => key === worded.key);
  if (alike.some(({ message }) => message === worded.message)) return;
  if (alike.length < MOST_QUESTIONS_OF_A_KIND) tally.questions.push(worded);
  else tally.unlistedQuestions += 1;
  tally.digest = hash('sha256', tally.digest + worded.message);
}

export function addPerson(tally: Tally, person: PersonEffect) {
  const { employeeId, employeeName, posted, days, surprises, payUnseen } = person;
  const gross = changeIn(person, 'gross');
  const net = changeIn(person, 'net');
  tally.totals.affected += 1;
  tally.totals.gross += gross;
  tally.totals.net += net;
  tally.totals.posted += sumOf(posted, ({ amount }) => amount);
  if (payUnseen) tally.totals.payUnseen = (tally.totals.payUnseen ?? 0) + 1;
  for (const kind of surprises) tally.surprised[kind] = (tally.surprised[kind] ?? 0) + 1;
  const size = Math.max(Math.abs(gross), Math.abs(net));
  tally.listed = [...tally.listed, { id: employeeId, surprises: surprises.length, size }]
    .sort((a, b) => b.surprises - a.surprises || b.size - a.size)
    .slice(0, MOST_PEOPLE_LISTED);
  // Only the differences count, or any punch in a large company would make HR confirm again.
  // The name stands for the id, which for a new hire differs in each trial.
  tally.digest = hash(
    'sha256',
    JSON.stringify([tally.digest, employeeName, gross, net, posted, days, payUnseen && surprises]),
  );
}

export const bookmarkOf = (tally: Tally) => seal(deflateSync(JSON.stringify(tally))).toString('base64url');

function opened(bookmark: string) {
  try {
    return tallySchema.parse(JSON.parse(inflateSync(unseal(Buffer.from(bookmark, 'base64url'))).toString()));
  } catch {
    return undefined;
  }
}

export function tallyAt(bookmark: string, write: string): Tally {
  const tally = opened(bookmark);
  if (tally?.write === write) return tally;
  throw new ApiError(400, 'malformed', `This ${BOOKMARK_HEADER} is not from this write. Send it again without one.`);
}
