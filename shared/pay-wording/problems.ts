import { EXEMPTION_GROUNDS, type ExemptionGround } from '@/shared/api/contributions';
import { LINE_NAMES, type LineCode } from '@/shared/api/payslips';
import { REVIEW_MARKS, type ReviewMark } from '@/shared/api/punch-review';
import { PUNCH_TYPES, type PunchType, REJECT_REASONS, type RejectReason } from '@/shared/api/punches';
import { REQUEST_TYPES } from '@/shared/api/requests';
import type { Duty } from '@/shared/api/roster-board';
import { EXCEPTIONS } from '@/shared/api/time-records';
import type { CalendarDate } from '@/shared/calendar';
import type { ClockTime } from '@/shared/company-time';
import { countOf, formatClock, formatDate, formatMinutes, formatRange } from '@/shared/format';
import { type Agency, GOVERNMENT_NUMBERS } from '@/shared/government-numbers';
import { type Centavos, formatPeso } from '@/shared/money';
import { describeDuty } from '@/shared/roster-wording';
import { type Figure, FIGURES } from '@/shared/time-figures';
import { type Phrase, wordingBy } from './phrase';

type NumberKind = Agency | 'bank';

const nameOfNumber = (kind: NumberKind) => (kind === 'bank' ? 'bank account' : GOVERNMENT_NUMBERS[kind].label);

const wordMove = ([code, by]: [code: LineCode, by: Centavos]) =>
  `${LINE_NAMES[code]} ${by > 0 ? 'up' : 'down'} ${formatPeso(Math.abs(by))}`;

/** What payroll's review found about one person. A second line, if there is one, explains the first. */
const FINDINGS = {
  /** As a release before 1.2.0 stored it. */
  verbatim: (text: string) => text,

  // Attendance
  no_punches: (workdays: number) => `${countOf(workdays, 'workday')} with no punch`,
  exception: (exception: keyof typeof EXCEPTIONS) => EXCEPTIONS[exception],
  in_since: (time: ClockTime) => `In since ${formatClock(time)}`,
  punch_times: (...times: ClockTime[]) => times.map(formatClock).join(', '),
  typed_and_punched: (...times: ClockTime[]) =>
    `${times.map(formatClock).join(', ')}\nThe timesheet and the punches disagree. Clear the typed day to pay by the punches`,
  punch: (type: PunchType, time: ClockTime, reason: RejectReason | ReviewMark) =>
    `${PUNCH_TYPES[type]}, ${formatClock(time)}\n${{ ...REVIEW_MARKS, ...REJECT_REASONS }[reason].label}`,
  duration: (minutes: number) => formatMinutes(minutes),
  request: (type: keyof typeof REQUEST_TYPES) => REQUEST_TYPES[type],
  drafted_day: (drafted: Duty, published: Duty) =>
    `Drafted: ${describeDuty(drafted, { withHours: false })}\nPublished: ${describeDuty(published, { withHours: false })}`,
  on_leave: (start: CalendarDate, end: CalendarDate) => `On leave ${formatRange({ start, end })}`,
  punched_with_totals: (days: number) => `Punches on ${countOf(days, 'day')} that totals pay`,
  totals_misfit: (figure: Figure, start: CalendarDate, end: CalendarDate) =>
    `“${FIGURES[figure].label}” no longer fits ${formatRange({ start, end })}\nTheir schedule, leave or holidays have changed since`,
  item_needs_days: (item: string) =>
    `${item} goes by each day’s hours\nTotals don’t give those, so it went by their average`,

  // Pay
  no_pieces: (minutes: number) => `${formatMinutes(minutes)} worked, and no pieces entered`,
  pieces_without_time: (worth: Centavos) => `${formatPeso(worth)} of pieces, and no time worked`,
  net_pay: (net: Centavos) => `Net pay ${formatPeso(net)}`,
  cash_request: (type: keyof typeof REQUEST_TYPES, amount: Centavos) =>
    `${REQUEST_TYPES[type]} of ${formatPeso(amount)}`,
  paid_through: (date: CalendarDate) => `Paid through ${formatDate(date)}`,
  net_moved: (before: Centavos, now: Centavos, moves: [code: LineCode, by: Centavos][]) =>
    `${formatPeso(before)} → ${formatPeso(now)}\n${moves.map(wordMove).join('; ')}`,
  below_minimum: (eightHourRate: Centavos, minimum: Centavos, wageOrder: string) =>
    `${formatPeso(eightHourRate)} for 8 hours, against ${formatPeso(minimum)} in ${wageOrder}`,
  may_be_exempt(ground: ExemptionGround, from: CalendarDate) {
    const { fund, reason } = EXEMPTION_GROUNDS[ground];
    return `May be exempt from ${LINE_NAMES[fund]} from ${formatDate(from)}\n${reason}`;
  },
  not_taken: (deduction: string, amount: Centavos) => `${deduction}: ${formatPeso(amount)} not taken`,
  arrears_taken: (deduction: string, arrears: Centavos, net: Centavos) =>
    `${deduction}: ${formatPeso(arrears)} of arrears\nNet pay is ${formatPeso(net)}`,
  contributions_advanced: (amount: Centavos) => `${formatPeso(amount)} of contributions advanced by the company`,
  tax_not_withheld: (amount: Centavos) => `${formatPeso(amount)} of the year’s tax not withheld`,
  overpayment_carried: (amount: Centavos) => `${formatPeso(amount)} of overpayment carried over`,
  never_paid: (earning: string, date: CalendarDate) => `${earning}, dated ${formatDate(date)}, will not be paid`,
  still_owed: (loan: string, balance: Centavos) => `${loan}: ${formatPeso(balance)} is still owed`,
  no_earlier_pay: (year: number, firstDay: CalendarDate) =>
    `No pay is on record for ${year} before ${formatDate(firstDay)}`,

  // Bank and government numbers
  missing_numbers: (...kinds: NumberKind[]) => `No ${kinds.map(nameOfNumber).join(', ')}`,
  shared_number: (kind: NumberKind, colleague: string) => `Same ${nameOfNumber(kind)} number as ${colleague}`,

  // Never stored. These stand in for findings that their reader may not see whole.
  last_pay_hidden: (net: Centavos) =>
    `Net pay ${formatPeso(net)}\nTheir last payslip is in a pay group that you don’t look after`,
  shared_with_hidden: (kind: NumberKind | null) =>
    `Same ${kind ? nameOfNumber(kind) : 'bank or government'} number as someone in another pay group\nAn owner can see who`,
};

export type Finding = Phrase<typeof FINDINGS>;
export const wordFinding = wordingBy(FINDINGS);
