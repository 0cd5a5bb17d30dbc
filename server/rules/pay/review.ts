import { employmentAfter } from '@/server/rules/employment';
import { MOST_DAYS_AHEAD, type Problem } from '@/shared/api/payroll';
import { addsToNetPay, LINE_NAMES, type LineCode } from '@/shared/api/payslips';
import { type CalendarDate, earlierOf, laterOf, overlaps } from '@/shared/calendar';
import { codesOf } from '@/shared/collections';
import type { Minute } from '@/shared/company-time';
import { type Centavos, pesos, sumOf } from '@/shared/money';
import type { Finding } from '@/shared/pay-wording/problems';
import { attendanceProblems } from './attendance-problems';
import { sumOfShares } from './contributions';
import { finalPayWaits } from './final-pay';
import { closingWageStatus } from './minimum-wage';
import { sumOfParts } from './parts';
import { lastCutoffOf } from './payslip';
import { pieceRatesOf } from './piece-rates';
import { paidMinutesWorked } from './straight-time';
import { ownDaysOf } from './time-pay';
import { totalsProblems } from './totals-problems';
import type { Carry, ComputedPayslip, Cutoff, PayFacts } from './types';

const SHARP_MOVE = { share: 0.25, least: pesos(1000) };
const MOVERS_NAMED = 3;

function* sharpMove(before: Carry['last'], now: Carry['last']): Generator<Problem> {
  if (!before || !now || Math.abs(now.net - before.net) < Math.max(SHARP_MOVE.least, before.net * SHARP_MOVE.share))
    return;
  const movers = codesOf(LINE_NAMES)
    .map((code) => ({ code, by: (now.amounts[code] ?? 0) - (before.amounts[code] ?? 0) }))
    .filter(({ code, by }) => by && (addsToNetPay(code) ? by > 0 : by < 0) === now.net > before.net)
    .sort((a, b) => Math.abs(b.by) - Math.abs(a.by))
    .slice(0, MOVERS_NAMED)
    .map(({ code, by }): [LineCode, Centavos] => [code, by]);
  yield { kind: 'net_moved', detail: ['net_moved', before.net, now.net, movers] };
}

function* shortfalls({ deductions, employer, taxShort, carry }: ComputedPayslip): Generator<Problem> {
  for (const { id, name, shortBy } of deductions)
    if (shortBy) yield { kind: 'deduction_short', subjectId: id, detail: ['not_taken', name, shortBy] };
  const dues = {
    contributions_advanced: sumOfShares(employer.advanced),
    tax_not_withheld: taxShort,
    overpayment_carried: -sumOfParts(carry.owed ?? {}),
  };
  for (const key of codesOf(dues)) if (dues[key] > 0) yield { kind: 'not_covered', detail: [key, dues[key]] };
}

/** Arrears that take more than they leave. */
function* heavyArrears({ deductions, totals }: ComputedPayslip): Generator<Problem> {
  if (sumOf(deductions, ({ arrearsTaken }) => arrearsTaken) <= totals.net) return;
  for (const { id, name, arrearsTaken } of deductions)
    if (arrearsTaken)
      yield { kind: 'heavy_arrears', subjectId: id, detail: ['arrears_taken', name, arrearsTaken, totals.net] };
}

/** What a final pay leaves out, with no later payslip to take it. */
function* leftBehind(
  { earnings, deductions, employment, employments }: PayFacts,
  end: CalendarDate,
): Generator<Problem> {
  const next = employmentAfter(employments, employment);
  for (const { id, name, startDate } of earnings)
    if (startDate > end && !next)
      yield {
        kind: 'after_leaving',
        subjectId: id,
        detail: ['never_paid', name, startDate],
      };
  for (const { id, name, status, balance } of deductions)
    if (status === 'stopped' && balance && !next?.carriesLoans)
      yield { kind: 'stopped_loan', subjectId: id, detail: ['still_owed', name, balance] };
}

/** A payslip that settles a year of which Tapat knows only the later part. */
function* missingOpening(
  { employment, openings }: PayFacts,
  { group, thirteenthMonthYear: year }: Cutoff,
): Generator<Problem> {
  const firstDay = earlierOf(group.firstPeriodStart, employment.position?.paidFrom ?? group.firstPeriodStart);
  if (laterOf(employment.hiredOn, `${year}-01-01`) < firstDay && !openings.some((opening) => opening.year === year))
    yield {
      kind: 'no_opening',
      detail: ['no_earlier_pay', year, firstDay],
    };
}

function* againstTheMinimum({ time }: PayFacts, { law, end }: Cutoff): Generator<Problem> {
  const { minimum, eightHourRate, cola, needsReason } = closingWageStatus(time, law);
  if (!minimum) return;
  const wage = eightHourRate + cola;
  const detail: Finding = ['below_minimum', wage, minimum.daily, minimum.source];
  if (minimum.from <= end && wage < minimum.daily) yield { kind: 'below_minimum', detail };
  if (needsReason) yield { kind: 'exempt_above_minimum', detail };
}

/** Days on which a piece worker has hours and no pieces, or pieces and no hours. */
function* unmatchedPieces({ time }: PayFacts, { law }: Cutoff): Generator<Problem> {
  const pieces = pieceRatesOf(time, law);
  if (!pieces) return;
  for (const day of ownDaysOf(time)) {
    const { date } = day.plan;
    if (day.record.paidAhead || !pieces.isPieceDay(day.plan)) continue;
    const minutes = paidMinutesWorked(day);
    const earned = pieces.earnedOn(date).round();
    if (minutes && !earned) yield { kind: 'piece_count', date, detail: ['no_pieces', minutes] };
    if (earned && !minutes) yield { kind: 'piece_count', date, detail: ['pieces_without_time', earned] };
  }
}

function* unsettledBenefits({ time }: PayFacts, cutoff: Cutoff): Generator<Problem> {
  for (const leave of time.sssLeave) {
    const about = { subjectId: leave.requestId, detail: ['on_leave', leave.start, leave.end] satisfies Finding };
    if (leave.cancelled && !leave.claim?.settledAfterCancelling) yield { kind: 'benefit_cancelled', ...about };
    if (!leave.claim && overlaps(leave, cutoff))
      yield { kind: leave.kind === 'maternity' ? 'maternity' : 'sickness', ...about };
  }
}

/** Days that were paid ahead came after their own run's review, and this payslip settles them. */
function problemsOfDaysPaidAhead({ past }: PayFacts, now: Minute) {
  const days = past.filter(({ span }) => span.paidAhead).flatMap((time) => ownDaysOf(time).slice(-1 - MOST_DAYS_AHEAD));
  return [...attendanceProblems(days, now)].filter(({ kind }) => kind !== 'always_absent');
}

/** What, in one person's own facts and result, would make the run wrong. */
export function problemsOf(facts: PayFacts, payslip: ComputedPayslip, cutoff: Cutoff, now: Minute): Problem[] {
  const problems = [...problemsOfDaysPaidAhead(facts, now), ...shortfalls(payslip)];
  if (facts.deactivated && !facts.employment.separatedOn)
    problems.push({ kind: 'no_last_day', detail: ['net_pay', payslip.totals.net] });
  if (payslip.kind === 'final') problems.push(...leftBehind(facts, cutoff.end));
  else problems.push(...heavyArrears(payslip));
  if (payslip.kind === 'final' || payslip.kind === 'thirteenth_month' || cutoff.lastPaid)
    problems.push(...missingOpening(facts, cutoff));
  if (finalPayWaits(facts.employment, cutoff))
    problems.push({ kind: 'final_pay_waits', detail: ['paid_through', facts.time.span.end] });
  for (const time of facts.past) problems.push(...totalsProblems(time));
  if (!facts.paysDays) return problems;
  problems.push(
    ...totalsProblems(facts.time),
    ...attendanceProblems(ownDaysOf(facts.time), now),
    ...sharpMove(lastCutoffOf(facts), payslip.carry.last),
    ...againstTheMinimum(facts, cutoff),
    ...unmatchedPieces(facts, cutoff),
    ...unsettledBenefits(facts, cutoff),
  );
  return problems;
}
