import { ADJUSTED_PAY } from './api/adjustments';
import { PHILHEALTH_COVERAGES } from './api/contributions';
import { DEDUCTION_KINDS, type DEDUCTION_STATUSES, type DeductionFields } from './api/deductions';
import { DE_MINIMIS_KINDS, EARNING_KINDS, type EarningFields } from './api/earnings';
import { formatRate, PAY_METHODS, type RateKind, WEEKDAY_NAMES } from './api/employees';
import { type Employment, MINIMUM_WAGE_OVERRULINGS, type Term, TERMS } from './api/employments';
import { FACE_CHECKS, type FaceCheck } from './api/face-check';
import type { OpeningBalance } from './api/opening-balances';
import type { PayAccount } from './api/pay-changes';
import type { ItemAudience, ItemEntry, OwnAmount, PayItemTerms } from './api/pay-items';
import { type Punch, PUNCH_STATUSES, type PunchType } from './api/punches';
import type { DayDecision, Exception } from './api/time-records';
import type { CalendarDate, Weekday } from './calendar';
import type { Instant } from './company-time';
import { wordReview } from './day-wording';
import { countOf, formatDate, formatDistance, formatInstant } from './format';
import { LEAVING_CAUSES } from './leaving-causes';
import { type Centavos, formatPeso } from './money';
import { CUTOFF_CHOICES } from './pay-calendar';
import { wordConditions, wordFigure, wordItemAmount, wordItemTax, wordOwnAmount } from './pay-item-wording';
import { type Phrase, wordingBy } from './pay-wording/phrase';
import { REMOTE_PLACES, type RemoteDays, type RemotePlace } from './remote-work';

type TermValue = string | number | boolean | null;
type PostedPay = { amount: Centavos; payDate: CalendarDate };
type QuotedEarning = Omit<EarningFields, 'employeeId'> & { archived?: boolean; skippedThrough?: CalendarDate | null };
type QuotedItem = Omit<PayItemTerms, keyof ItemAudience> & { name: string; from: CalendarDate };
type QuotedDeduction = Omit<DeductionFields, 'employeeId' | 'openingBalance'> & {
  balance: Centavos;
  arrearsPerPeriod: Centavos | null;
  status: keyof typeof DEDUCTION_STATUSES;
  archived: boolean;
};
type QuotedEmployment = Pick<Employment, 'hiredOn' | 'separatedOn' | 'leavingCause' | 'leavingPay' | 'exGratia'>;

const TERM_CODES: Record<string, string> = { ...PHILHEALTH_COVERAGES, ...MINIMUM_WAGE_OVERRULINGS };

const listed = (...parts: unknown[]) => parts.filter(Boolean).join(', ');
const quoted = (note: string | null | undefined) => note && `“${note}”`;
const fromAndTo = (start: CalendarDate, end: CalendarDate | null) =>
  `from ${formatDate(start)}${end ? ` to ${formatDate(end)}` : ''}`;
const postedPay = ({ amount, payDate }: PostedPay) => `${formatPeso(amount)} of the payday ${formatDate(payDate)}`;

function termValue(term: Term, value: TermValue) {
  if (value === null) return 'None';
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'number') return term === 'daysPerYear' ? String(value) : formatPeso(value);
  return term === 'minimumWage' || term.endsWith('Coverage') ? TERM_CODES[value] : value;
}

export const wordAccount = ({ payMethod, bankAccount }: PayAccount) =>
  payMethod === 'cash' ? PAY_METHODS.cash : `${PAY_METHODS[payMethod]} ${bankAccount ?? 'with no account number'}`;

/**
 * What a change to someone's pay leaves, or replaced. A key that has been released stays, and so do its fields. By the
 * time that one is worded, each id in it has been replaced with its record's name.
 */
const PAY_FACTS = {
  account: wordAccount,
  rate: ({ kind, amount, from }: { kind: RateKind; amount: Centavos; from: CalendarDate }) =>
    `${formatRate(amount, kind)} from ${formatDate(from)}`,
  hire: ({ hiredOn }: { hiredOn: CalendarDate }) => `Hired on ${formatDate(hiredOn)}`,
  rehire: ({ hiredOn }: { hiredOn: CalendarDate }) => `Rehired or transferred on ${formatDate(hiredOn)}`,
  employment: ({ hiredOn, separatedOn, leavingCause, leavingPay, exGratia }: QuotedEmployment) =>
    listed(
      `Employed ${fromAndTo(hiredOn, separatedOn)}`,
      leavingCause && LEAVING_CAUSES[leavingCause].label,
      leavingPay !== null && `${formatPeso(leavingPay)} of separation or retirement pay`,
      exGratia && `${formatPeso(exGratia)} ex gratia`,
    ),
  term: ({ term, value, from }: { term: Term; value: TermValue; from: CalendarDate }) =>
    `${TERMS[term]}: ${termValue(term, value)}, from ${formatDate(from)}`,

  earning: (earning: QuotedEarning) =>
    listed(
      `${EARNING_KINDS[earning.kind]} “${earning.name}”`,
      earning.deMinimis && DE_MINIMIS_KINDS[earning.deMinimis],
      earning.recurring
        ? `${formatPeso(earning.amount)} each cutoff ${fromAndTo(earning.startDate, earning.endDate)}`
        : `${formatPeso(earning.amount)} on ${formatDate(earning.startDate)}`,
      earning.skippedThrough && `without the cutoffs missed by ${formatDate(earning.skippedThrough)}`,
      earning.archived && 'archived',
    ),
  pay_item: (item: QuotedItem) =>
    listed(
      `${item.name}: ${wordItemAmount(item)} ${fromAndTo(item.from, item.endDate)}`,
      ...wordConditions(item),
      wordItemTax(item),
      item.contributes ? 'with contributions' : 'no contributions',
      item.inThirteenthMonth && 'in the 13th month',
    ),
  own_amount: ({ payItemId, amount, from }: OwnAmount & { payItemId: string }) =>
    `${payItemId}: ${wordOwnAmount(amount)} from ${formatDate(from)}`,
  item_entry: (entry: ItemEntry & { payItemId: string }) =>
    `${entry.payItemId}: ${wordFigure(entry)}, dated ${formatDate(entry.date)}`,
  service_charge: (share: {
    amount: Centavos;
    pool: Centavos;
    officeId: string;
    start: CalendarDate;
    end: CalendarDate;
  }) =>
    `${formatPeso(share.amount)} of ${formatPeso(share.pool)} collected at ${share.officeId} ${fromAndTo(share.start, share.end)}`,
  adjustment: (adjustment: { part: keyof typeof ADJUSTED_PAY; amount: Centavos; reason: string; archived: boolean }) =>
    listed(
      ADJUSTED_PAY[adjustment.part],
      formatPeso(adjustment.amount),
      quoted(adjustment.reason),
      adjustment.archived && 'archived',
    ),
  deduction: (deduction: QuotedDeduction) =>
    listed(
      `${DEDUCTION_KINDS[deduction.kind]} “${deduction.name}” ${fromAndTo(deduction.startDate, deduction.endDate)}`,
      deduction.principal && `${formatPeso(deduction.balance)} left of ${formatPeso(deduction.principal)}`,
      deduction.monthlyAmount && `${formatPeso(deduction.monthlyAmount)} a month`,
      deduction.takenOn !== 'every' && CUTOFF_CHOICES[deduction.takenOn].toLowerCase(),
      deduction.arrearsPerPeriod && `at most ${formatPeso(deduction.arrearsPerPeriod)} of arrears a payslip`,
      deduction.status === 'stopped' && 'stopped',
      deduction.archived && 'archived',
    ),
  loan_payment: ({ name, amount }: { name: string; amount: Centavos }) =>
    `Early payment of ${formatPeso(amount)} on “${name}”`,

  leave: (entry: { leaveTypeId: string; days: number; date: CalendarDate; note?: string | null }) =>
    listed(`${entry.leaveTypeId}: ${countOf(entry.days, 'day')} on ${formatDate(entry.date)}`, quoted(entry.note)),
  leave_cash: ({ leaveTypeId, days }: { leaveTypeId: string; days: number }) =>
    `${leaveTypeId}: ${countOf(days, 'day')} converted to cash`,
  sss_benefit: ({ days, sssBenefit }: { days: number; sssBenefit: Centavos }) =>
    `SSS benefit of ${formatPeso(sssBenefit)} for ${countOf(days, 'day')}`,
  opening_balance: (balance: Pick<OpeningBalance, 'year' | 'basic' | 'thirteenthMonth' | 'tax'>) =>
    listed(
      `Opening balances for ${balance.year}: ${formatPeso(balance.basic)} of basic pay`,
      `${formatPeso(balance.thirteenthMonth)} of 13th month`,
      `${formatPeso(balance.tax)} of tax`,
    ),

  released: (pay: PostedPay) => `${postedPay(pay)}, released from hold`,
  marked_unpaid: (pay: PostedPay) => `${postedPay(pay)}, marked unpaid after it counted as paid`,

  schedule: ({ shiftId, restDays, from }: { shiftId: string; restDays: Weekday[]; from: CalendarDate }) =>
    `${shiftId} from ${formatDate(from)}, resting on ${listed(...restDays.map((day) => WEEKDAY_NAMES[day])) || 'no day'}`,
  roster: (day: { date: CalendarDate; shiftId: string | null; restDay: boolean; officeId?: string | null }) =>
    `Roster for ${formatDate(day.date)}: ${listed(day.shiftId, day.restDay && 'rest day', day.officeId) || 'as usual'}`,
  punch: (punch: { type: PunchType; at: Instant; status: Punch['status']; inReview?: boolean; note?: string | null }) =>
    listed(
      `Clock-${punch.type} on ${formatInstant(punch.at)}`,
      PUNCH_STATUSES[punch.status].toLowerCase(),
      punch.inReview && 'waiting for review',
      quoted(punch.note),
    ),
  imported_punches: ({ count }: { count: number }) => `${countOf(count, 'punch', 'punches')} from a terminal’s log`,
  terminal_number: ({ terminalNo, officeId }: { terminalNo: string; officeId: string }) =>
    `Number ${terminalNo} on the terminals at ${officeId}`,
  remote_work: ({ place, dateFrom, dateTo }: Omit<RemoteDays, 'weekdays'> & { place: RemotePlace }) =>
    `Remote work: ${REMOTE_PLACES[place]}, ${fromAndTo(dateFrom, dateTo)}`,
  home_zone: ({ radiusM }: { radiusM: number }) => `A home zone of ${formatDistance(radiusM)} to clock in at`,
  face_check: ({ check }: { check: FaceCheck }) => `Face check: ${FACE_CHECKS[check]}`,
  reference_photos: ({ count }: { count: number }) => `${countOf(count, 'new reference photo')} for the face check`,
  day_review: (review: { date: CalendarDate; exception: Exception; decision: DayDecision; note: string | null }) =>
    listed(`${formatDate(review.date)}: ${wordReview(review)}`, quoted(review.note)),
  days: ({ from }: { from: CalendarDate }) =>
    `A request or another record behind their days from ${formatDate(from)}. The audit log has the details.`,
};

export type PayFact = Phrase<typeof PAY_FACTS>;
/** By key, the fields that a fact keeps. */
export type PayFacts = { [Key in keyof typeof PAY_FACTS]: Parameters<(typeof PAY_FACTS)[Key]>[0] };
export const wordPayFact = wordingBy(PAY_FACTS);
