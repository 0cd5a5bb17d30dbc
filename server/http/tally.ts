import { hash } from 'node:crypto';
import { z } from 'zod';
import { ApiError } from '@/shared/contract/api-error';
import { id } from '@/shared/contract/fields';
import {
  BOOKMARK_HEADER,
  effectTotals,
  MOST_PEOPLE_LISTED,
  type PersonEffect,
  surprise,
} from '@/shared/contract/preview';
import { sumOf } from '@/shared/money';
import { seal, unseal } from '@/server/db/data-key';

/** All that is kept of the people measured so far. It travels as the bookmark, so that any server can go on. */
const tallySchema = z.object({
  /** The write's fingerprint. */
  write: z.string(),
  /** Every part is measured as at this minute. */
  asOf: z.number(),
  lastId: z.string(),
  done: z.number(),
  total: z.number(),
  totals: effectTotals,
  surprised: z.partialRecord(surprise, z.number()),
  listed: z.array(z.object({ id, surprises: z.number(), size: z.number() })),
  /** Of each person's change, in the order of their ids. */
  digest: z.string(),
});
export type Tally = z.infer<typeof tallySchema>;

export const emptyTally = (write: string, asOf: number): Tally => ({
  write,
  asOf,
  lastId: '',
  done: 0,
  total: 0,
  totals: { affected: 0, gross: 0, net: 0, posted: 0 },
  surprised: {},
  listed: [],
  digest: '',
});

const changeIn = ({ payslips }: PersonEffect, figure: 'gross' | 'net') =>
  sumOf(payslips, ({ before, after }) => (after?.[figure] ?? 0) - (before?.[figure] ?? 0));

export function addToTally(tally: Tally, person: PersonEffect) {
  const { employeeId, posted, days, surprises } = person;
  const gross = changeIn(person, 'gross');
  const net = changeIn(person, 'net');
  tally.totals.affected += 1;
  tally.totals.gross += gross;
  tally.totals.net += net;
  tally.totals.posted += sumOf(posted, ({ amount }) => amount);
  for (const kind of surprises) tally.surprised[kind] = (tally.surprised[kind] ?? 0) + 1;
  const size = Math.max(Math.abs(gross), Math.abs(net));
  tally.listed = [...tally.listed, { id: employeeId, surprises: surprises.length, size }]
    .sort((a, b) => b.surprises - a.surprises || b.size - a.size)
    .slice(0, MOST_PEOPLE_LISTED);
  // Only the differences count, or any punch in a large company would make HR confirm again.
  tally.digest = hash('sha256', JSON.stringify([tally.digest, gross, net, posted, days]));
}

export const bookmarkOf = (tally: Tally) => seal(Buffer.from(JSON.stringify(tally))).toString('base64url');

function opened(bookmark: string) {
  try {
    return tallySchema.parse(JSON.parse(unseal(Buffer.from(bookmark, 'base64url')).toString()));
  } catch {
    return undefined;
  }
}

export function tallyAt(bookmark: string, write: string): Tally {
  const tally = opened(bookmark);
  if (tally?.write === write) return tally;
  throw new ApiError(400, 'malformed', `This ${BOOKMARK_HEADER} is not from this write. Send it again without one.`);
}
