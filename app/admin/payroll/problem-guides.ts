import type { IconName } from '@/components/ui/icon';
import type { TileColor } from '@/constants/theme';
import { type Needed, SEES_PAY, SEES_TIME } from '@/shared/access';
import type { ProblemKind } from '@/shared/api/payroll';
import { KEEPS_RECORDS } from '@/shared/record-parts';
import type { Mender } from './menders';

/** The screens that a review links to: what it takes to open each, and who usually mends things there. */
export const PLACES = {
  day: { opensWith: SEES_TIME, mender: 'time' },
  punchReview: { opensWith: ['time', 'selfies'], mender: 'time' },
  roster: { opensWith: 'roster', mender: 'roster' },
  request: { opensWith: 'leave', mender: 'leave' },
  record: { opensWith: KEEPS_RECORDS, mender: 'pay' },
  person: { opensWith: SEES_PAY, mender: 'pay' },
  pay: { opensWith: SEES_PAY, mender: 'pay' },
  deduction: { opensWith: SEES_PAY, mender: 'pay' },
  earning: { opensWith: SEES_PAY, mender: 'pay' },
  cash_request: { opensWith: SEES_PAY, mender: 'pay' },
} satisfies Record<string, { opensWith: Needed; mender: Mender }>;

interface Guide {
  icon: IconName;
  color: TileColor;
  /** What happens if the run is posted as it is. */
  effect: string;
  /** A payslip only explains, and whoever reads the review can open it. */
  fixedIn: keyof typeof PLACES | 'payslip';
  /** If not the usual one there. */
  mender?: Mender;
}

export const PROBLEM_GUIDES: Record<ProblemKind, Guide> = {
  waiting_punch: {
    icon: 'shield-checkmark',
    color: 'rose',
    effect: 'That time is unpaid until they are accepted under Punch review.',
    fixedIn: 'punchReview',
  },
  unpublished_roster: {
    icon: 'calendar-number',
    color: 'rose',
    effect: 'They are paid by the published schedule until the roster’s draft is published.',
    fixedIn: 'roster',
  },
  missing_punch: {
    icon: 'alert-circle',
    color: 'rose',
    effect: 'That time is unpaid until it is corrected.',
    fixedIn: 'day',
  },
  clocked_in: { icon: 'log-in', color: 'rose', effect: 'The shift is unpaid until they clock out.', fixedIn: 'day' },
  stray_punch: {
    icon: 'shuffle',
    color: 'rose',
    effect: 'They count once approved overtime or a rostered shift reaches them.',
    fixedIn: 'day',
  },
  off_shift: {
    icon: 'swap-horizontal',
    color: 'rose',
    effect: 'Little of the work is paid until the shift that was worked is rostered.',
    fixedIn: 'day',
  },
  double_punch: {
    icon: 'copy',
    color: 'gold',
    effect: 'The time between two ins or two outs is paid as worked.',
    fixedIn: 'day',
  },
  long_gap: {
    icon: 'cafe',
    color: 'gold',
    effect: 'The time clocked out is paid unless it is docked.',
    fixedIn: 'day',
  },
  not_employed: {
    icon: 'calendar',
    color: 'rose',
    effect: 'Work before the hire date or after the last day is not paid.',
    fixedIn: 'day',
  },
  unplanned_work: { icon: 'bed', color: 'gold', effect: 'It is paid at the rest-day rate.', fixedIn: 'day' },
  pending_request: {
    icon: 'hourglass',
    color: 'gold',
    effect: 'One approved later is paid on the next payslip.',
    fixedIn: 'request',
  },
  unreleased_cash: {
    icon: 'receipt',
    color: 'gold',
    effect: 'They are approved, but no payslip pays or deducts one until you release it.',
    fixedIn: 'cash_request',
  },
  unapproved_overtime: {
    icon: 'time',
    color: 'gold',
    effect: 'Half an hour or more was worked and is not paid.',
    fixedIn: 'day',
  },
  totals: {
    icon: 'calculator',
    color: 'rose',
    effect: 'Totals are paid as far as they fit, and punches add nothing. Correct them under Timesheet.',
    fixedIn: 'day',
  },
  piece_count: {
    icon: 'cube',
    color: 'gold',
    effect:
      'Hours with no pieces get only the top-up, and pieces with no hours get none. Enter pieces under Allowances.',
    fixedIn: 'day',
    mender: 'pay',
  },
  below_minimum: {
    icon: 'trending-down',
    color: 'rose',
    effect: 'Lawful only if a lower tier applies. Admin Home can raise them all at once.',
    fixedIn: 'record',
  },
  exempt_above_minimum: {
    icon: 'trending-up',
    color: 'rose',
    effect: 'No tax is withheld on their pay. End the exemption, or give its reason.',
    fixedIn: 'record',
  },
  may_be_exempt: {
    icon: 'shield-checkmark',
    color: 'blue',
    effect: 'Contributions are taken until you exempt them.',
    fixedIn: 'person',
  },
  missing_number: { icon: 'card', color: 'blue', effect: 'Bank and agency files need these.', fixedIn: 'record' },
  shared_number: {
    icon: 'copy',
    color: 'rose',
    effect: 'Money or contributions may reach the wrong person.',
    fixedIn: 'record',
  },
  deduction_short: {
    icon: 'remove-circle',
    color: 'violet',
    effect: 'The rest is due on the next payslip.',
    fixedIn: 'deduction',
  },
  heavy_arrears: {
    icon: 'hourglass',
    color: 'rose',
    effect: 'This payslip takes all it can, unless you spread them.',
    fixedIn: 'deduction',
  },
  not_covered: { icon: 'shield', color: 'violet', effect: 'The company bears these for now.', fixedIn: 'payslip' },
  net_moved: {
    icon: 'swap-vertical',
    color: 'blue',
    effect: 'By a quarter or more since their last payslip.',
    fixedIn: 'payslip',
  },
  maternity: {
    icon: 'heart',
    color: 'rose',
    effect: 'The leave is unpaid until you confirm the SSS benefit.',
    fixedIn: 'pay',
  },
  sickness: {
    icon: 'medkit',
    color: 'rose',
    effect: 'The leave is unpaid until you confirm the SSS benefit.',
    fixedIn: 'pay',
  },
  benefit_cancelled: {
    icon: 'heart-dislike',
    color: 'rose',
    effect: 'Nothing is taken back until you say so.',
    fixedIn: 'pay',
  },
  stopped_loan: {
    icon: 'pause',
    color: 'violet',
    effect: 'Resume or restore it to take the balance from final pay.',
    fixedIn: 'deduction',
  },
  always_absent: {
    icon: 'close-circle',
    color: 'rose',
    effect: 'They earn nothing for time. Check that their punches arrived.',
    fixedIn: 'day',
  },
  no_opening: {
    icon: 'calendar',
    color: 'gold',
    effect: 'The 13th month and the year’s tax leave out what they were paid before Tapat.',
    fixedIn: 'pay',
  },
  no_last_day: {
    icon: 'exit',
    color: 'rose',
    effect: 'Their pay goes on until their separation is recorded.',
    fixedIn: 'person',
    mender: 'people',
  },
  final_pay_waits: {
    icon: 'hourglass',
    color: 'blue',
    effect: 'A leaver is never paid ahead. The next run pays their last days with their final pay.',
    fixedIn: 'payslip',
  },
  after_leaving: {
    icon: 'exit',
    color: 'gold',
    effect: 'Date them within the employment to pay them.',
    fixedIn: 'earning',
  },
};
