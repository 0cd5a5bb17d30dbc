import { z } from 'zod';
import { hasCode } from './api-error';
import { calendarDate, centavos, id } from './fields';
import type { Progress } from './follow-job';
import { isWrite, type Received, type Route } from './route';

/** With `true`, a write is done, measured and rolled back. */
export const PREVIEW_HEADER = 'Tapat-Preview';
/** With `ask`, a write is saved unless it would surprise. With a token, it is saved if it still has that effect. */
export const CONFIRM_HEADER = 'Tapat-Confirm';
export const ASK = 'ask';
/** Where an earlier sending stopped measuring. */
export const BOOKMARK_HEADER = 'Tapat-Bookmark';

/** A preview must not test a code for free, and a punch is stored before it is checked. */
export const canBePreviewed = (route: Route) =>
  isWrite(route) && route.scope !== 'public' && !route.secretAnswer && !route.idempotentById;

export const surprise = z.enum(['posted_pay', 'worked_time_cut', 'earned_pay_cut', 'far_from_usual']);
export type Surprise = z.infer<typeof surprise>;

const period = z.object({ start: calendarDate, end: calendarDate });
/** Null where the period has no payslip for the person. */
const pay = z.object({ gross: centavos, net: centavos }).nullable();

const personEffect = z.object({
  employeeId: id,
  employeeName: z.string(),
  /** Those that change, of the next payslip, the one for today and the one that the write first reaches. */
  payslips: z.array(period.extend({ before: pay, after: pay })),
  /** What the next payslip adds or takes back for each posted period. */
  posted: z.array(period.extend({ amount: centavos })),
  /** The worked days whose regular time and paid overtime change. */
  days: z.array(z.object({ date: calendarDate, beforeMin: z.number(), afterMin: z.number() })),
  surprises: z.array(surprise),
  /** Their pay changes too, but the caller may not see it, so `payslips` and `posted` are empty. */
  payUnseen: z.literal(true).optional(),
});
export type PersonEffect = z.infer<typeof personEffect>;

/** The amounts are changes, summed over everyone whose pay the caller may see. */
export const effectTotals = z.object({
  affected: z.number(),
  gross: centavos,
  net: centavos,
  posted: centavos,
  /** How many others' pay changes. */
  payUnseen: z.number().optional(),
});
export const MOST_PEOPLE_LISTED = 20;

/** It lists those with a surprise first, and then the largest changes. */
const effect = effectTotals.extend({ people: z.array(personEffect) });
export type Effect = z.infer<typeof effect>;

export const wordedQuestion = z.object({ key: z.string(), values: z.array(z.unknown()), message: z.string() });

/** The details of a `needs_confirming` refusal. */
export const lastLook = z.object({
  questions: z.array(wordedQuestion),
  /** Only an admin session is told. */
  effect: effect.nullable(),
  token: z.string(),
});
export type LastLook = z.infer<typeof lastLook>;

/**
 * `reply` is what saving would answer, except that a new record's id will differ. It is null for a file, and for a write
 * that is tried in shares.
 */
export type Preview<R extends Route = Route> = LastLook & { reply: Received<R> | null };

/** The details of a `still_measuring` refusal. */
export type Measuring = Progress & { bookmark: string };

export type Send<Reply> = (headers: Record<string, string>) => Promise<Reply>;

/** A write that reaches many people is measured over several sendings. `onProgress` can end them by throwing. */
export async function untilMeasured<Reply>(send: Send<Reply>, onProgress?: (progress: Progress) => void) {
  for (let headers = {}; ;) {
    try {
      return await send(headers);
    } catch (error) {
      if (!hasCode(error, 'still_measuring')) throw error;
      const { bookmark, ...progress } = error.extra.details as Measuring;
      headers = { [BOOKMARK_HEADER]: bookmark };
      onProgress?.(progress);
    }
  }
}
