import { and, eq } from 'drizzle-orm';
import { isPending, requests } from '@/server/db/schema/requests';
import { loadLaw } from '@/server/features/law/tables';
import { loadGroupStandings } from '@/server/features/pay-groups/standings';
import { handle } from '@/server/http/handler';
import { announcedEarnings } from '@/server/rules/announced';
import { isEmployedIn } from '@/server/rules/employment';
import { payAtStake } from '@/server/rules/pay/at-stake';
import { citationsFor, cutoffOf } from '@/server/rules/pay/cutoff';
import { earningsDue, isReimbursement } from '@/server/rules/pay/earnings';
import { payForDays } from '@/server/rules/pay/items/item-pay';
import { isEarnedIn } from '@/server/rules/pay/own-items';
import { cameToWork } from '@/server/rules/pay/straight-time';
import { ownDaysOf } from '@/server/rules/pay/time-pay';
import { today } from '@/server/services/context';
import { payslipApi } from '@/shared/api/payslips';
import { addDays, earlierOf } from '@/shared/calendar';
import { minuteOf } from '@/shared/company-time';
import { totalOf } from '@/shared/money';
import { periodHolding } from '@/shared/pay-calendar';
import { wordCitations } from '@/shared/pay-wording/citations';
import { wordLines } from '@/shared/pay-wording/lines';
import { inLanguage } from '@/shared/translate';
import { loadAdditions } from './additions-so-far';
import { findPayrollEmployments, unpaidSpansIn } from './employments';
import { presentPunches } from './evidence';
import { loadPayItems } from './pay-facts';
import { loadTimeFacts } from './time-facts';

/**
 * Pay for time, pay items, recurring earnings, service charges and corrections, to date. One-off pay stays out, so that
 * HR announces a bonus before the app does.
 */
export const paySoFarHandler = handle(payslipApi.soFar, async (context) => {
  const { db, clock, actor, language } = context;
  const id = actor.employeeId;
  if (actor.hasLeft) return [];
  const [employments, groups, law, [allEarnings], pending] = await Promise.all([
    findPayrollEmployments(db, id),
    loadGroupStandings(db),
    loadLaw(db),
    loadPayItems(db, [id]),
    db
      .select()
      .from(requests)
      .where(and(eq(requests.employeeId, id), isPending)),
  ]);
  const date = today(context);
  const unpaid = unpaidSpansIn(employments, groups, (group) => ({
    start: addDays(periodHolding(group, date).start, -1),
    end: date,
  }))
    .filter(({ period }) => period.start > period.group.postedThrough)
    .map(({ employment, period, span }) => ({
      employment,
      employments,
      cutoff: cutoffOf({ ...period, kind: 'regular' }, period.group.postedThrough, law),
      span: { ...span, end: earlierOf(span.end, date) },
    }))
    .filter(({ employment, span }) => span.start <= span.end && isEmployedIn(span, employment))
    .reverse();
  if (!unpaid.length) return [];
  const now = minuteOf(clock.now());
  const [{ timeOf, approvalsOf }, additionsTo] = await Promise.all([
    loadTimeFacts(db, unpaid, now),
    loadAdditions(db, id, now),
  ]);
  const earnings = announcedEarnings(allEarnings.get(id) ?? [], date).filter(
    (earning) => earning.recurring && !isReimbursement(earning),
  );

  return unpaid.flatMap(({ employment, cutoff, span }) => {
    const time = timeOf(span);
    const days = ownDaysOf(time);
    const { shares, corrections, correctedDays, reimbursements } = additionsTo(employment.id, cutoff.start);
    const hasTime = days.some((day) => cameToWork(day) || day.paidLeaveDays);
    if (!hasTime && !shares.length && !corrections.length && !reimbursements.length) return [];
    const standing = { employment, employments, past: [], paysDays: true };
    const own = earnings.filter((earning) => isEarnedIn(earning, standing));
    const recurring = earningsDue({ ...standing, earnings: own }, cutoff).filter(({ missedIn }) => !missedIn);
    const lines = [...payForDays(time, law), ...recurring].map(({ line }) => line).concat(shares, corrections);
    // In English, as a run stores them.
    const citations = citationsFor(cutoff);
    return {
      start: cutoff.start,
      end: cutoff.end,
      payDate: cutoff.payDate,
      through: span.end,
      lines: inLanguage(language, () => wordLines([...lines, ...reimbursements])),
      gross: Math.max(0, totalOf(lines)),
      stillToTakeBack: Math.max(0, -totalOf(lines)),
      days: [...correctedDays, ...days].map(({ record }) => presentPunches(record)),
      approvals: approvalsOf(id, days),
      citations: inLanguage(language, () => wordCitations(citations, lines)),
      atStake: payAtStake(span, timeOf, law).map((stake) => ({
        ...stake,
        pendingRequestId: pending.find(({ type, dateFrom }) => type === stake.type && dateFrom === stake.date)?.id,
      })),
    };
  });
});
