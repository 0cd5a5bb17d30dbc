import { and, eq, type SQL } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { requests } from '@/server/db/schema/requests';
import { sssClaims } from '@/server/db/schema/sss-benefits';
import { handle, type RequestContext } from '@/server/http/handler';
import { SICKNESS } from '@/server/rules/statutory/sss-benefits';
import { markFactsChanged, markPayChanged } from '@/server/services/fact-changes';
import { notePayChanges } from '@/server/services/pay-changes/record';
import { meansToCut } from '@/server/services/trial';
import { SEES_PAY } from '@/shared/access';
import { type BenefitComputation, maternityApi, MOST_BENEFIT_DAYS, sssBenefitApi } from '@/shared/api/sss-benefits';
import { addDays, isWithin, overlaps } from '@/shared/calendar';
import { conflict, forbidden, invalid, notFound } from '@/shared/contract/api-error';
import { countOf, formatRange } from '@/shared/format';
import type { Centavos } from '@/shared/money';
import { computeBenefit, lengthOf, mostDaysOf } from './compute';
import { loadSssLeave } from './leave';
import { aboutBenefit, type Benefit, findBenefit, isVisibleBenefit, loadBenefits } from './standing';

type Figures = Omit<typeof sssClaims.$inferInsert, 'requestId'>;

/** Leave whose dates move is cancelled and filed again. What was paid moves with it, so it is paid once. */
export async function findReplaced(db: Db, benefit: Benefit, among?: SQL) {
  if (benefit.claim) return undefined;
  const theirs = await loadBenefits(db, and(eq(requests.employeeId, benefit.employeeId), among));
  return theirs.find(
    (other) =>
      other.cancelled &&
      other.kind === benefit.kind &&
      other.employerId === benefit.employerId &&
      overlaps(other, benefit),
  );
}

const entered = (days: number, sssBenefit: Centavos) => ({ days, sssBenefit, creditTotal: null, creditMonths: null });

/** A benefit that is too low would make the company's top-up too high, so a doubtful one is never paid. */
function computed({ days, sssBenefit, creditTotal, creditMonths, monthsNeeded, qualifies }: BenefitComputation) {
  if (days && monthsNeeded.length)
    throw conflict(
      'credits_missing',
      `The benefit depends on ${countOf(monthsNeeded.length, 'month')} with no full record. Fill in the salary credits, or enter the amount that SSS gives.`,
    );
  if (days && !qualifies)
    throw conflict(
      'not_qualified',
      'SSS pays nothing with fewer than three contributions in the twelve months. Confirm 0 days, or enter an amount.',
    );
  return { days, sssBenefit, creditTotal, creditMonths };
}

async function refuseTooManyDays(db: Db, benefit: Benefit, days: number) {
  if (days > lengthOf(benefit)) throw invalid({ days: `The leave is ${countOf(lengthOf(benefit), 'day')} long.` });
  const mostDays = await mostDaysOf(db, benefit);
  if (days > mostDays)
    throw invalid({
      days: `SSS pays for ${SICKNESS.daysPerYear} days a year, which leaves ${mostDays} for this leave.`,
    });
}

const asLogged = ({ days, sssBenefit, eventOn }: Figures) => ({ days, sssBenefit, eventOn });

async function saveClaim(context: RequestContext, benefit: Benefit, figures: Figures) {
  const { db, audit } = context;
  const { requestId, claim } = benefit;
  const replaced = await findReplaced(db, benefit);
  if (replaced && !(await findReplaced(db, benefit, isVisibleBenefit(context))))
    throw forbidden('This replaces a leave whose benefit another pay group paid. An owner can confirm it.');
  if (replaced) await db.update(sssClaims).set({ requestId }).where(eq(sssClaims.requestId, replaced.requestId));
  const set = { ...figures, settledAfterCancelling: benefit.cancelled };
  await db
    .insert(sssClaims)
    .values({ requestId, ...set })
    .onDuplicateKeyUpdate({ set });
  const { employeeId } = benefit;
  notePayChanges(db, 'sss_benefit', [
    { before: claim ? { ...claim, employeeId } : undefined, after: { ...figures, employeeId } },
  ]);
  // A sickness benefit also decides holiday pay. Computed maternity pay is meant to be large, so it needs no last look.
  if (benefit.kind === 'sss_sickness') await markFactsChanged(db, [benefit.employeeId], benefit.start);
  else if (!figures.creditTotal) await markPayChanged(db, [benefit.employeeId], benefit.start);
  audit({
    ...aboutBenefit(benefit),
    before: claim ? asLogged(claim) : undefined,
    after: asLogged({ ...claim, ...figures }),
  });
}

export const claimHandlers = [
  handle(sssBenefitApi.confirm, async (context) => {
    const { db, input } = context;
    const { eventOn, days, sssBenefit } = input;
    const benefit = await findBenefit(context, input.requestId, { lock: true });
    // A leave that extends another starts after its event.
    if (!isWithin(eventOn, { start: addDays(benefit.start, -MOST_BENEFIT_DAYS), end: benefit.end }))
      throw invalid({ eventOn: `Choose a day in or just before the leave of ${formatRange(benefit)}.` });
    await refuseTooManyDays(db, benefit, days);
    const figures =
      sssBenefit === null ? computed(await computeBenefit(db, benefit, input)) : entered(days, sssBenefit);
    await saveClaim(context, benefit, { ...figures, eventOn });
  }),

  handle(sssBenefitApi.settleCancelled, async (context) => {
    const { db, input } = context;
    const benefit = await findBenefit(context, input.requestId, { lock: true });
    const { cancelled, claim } = benefit;
    if (!cancelled || !claim) throw conflict('not_cancelled', 'This leave has not been cancelled.');
    if (input.takeBack) meansToCut(db);
    await saveClaim(context, benefit, input.takeBack ? entered(0, 0) : entered(claim.paidDays, claim.paidBenefit));
  }),

  handle(maternityApi.list, async (context) => {
    const { db, input } = context;
    const visible = await loadBenefits(
      db,
      and(eq(requests.employeeId, input.employeeId), isVisibleBenefit(context, SEES_PAY)),
    );
    const claimOf = (id: string) => visible.find(({ requestId }) => requestId === id)?.claim ?? null;
    return (await loadSssLeave(db, [input.employeeId]))
      .filter(({ kind, cancelled }) => kind === 'maternity' && !cancelled)
      .map((leave) => ({ ...leave, claim: claimOf(leave.requestId) }));
  }),

  handle(maternityApi.setBenefit, async (context) => {
    const { db, input } = context;
    const benefit = await findBenefit(context, input.requestId, { lock: true });
    if (benefit.kind !== 'maternity' || benefit.cancelled) throw notFound('maternity leave');
    if (benefit.claim?.payslipId)
      throw conflict('already_posted', 'This benefit is on a posted payslip. Correct it under SSS benefits.');
    await refuseTooManyDays(db, benefit, input.days);
    await saveClaim(context, benefit, entered(input.days, input.sssBenefit));
  }),
];
