import type { PayChangeKind } from '@/shared/api/pay-changes';
import type { PayFact, PayFacts } from '@/shared/pay-change-wording';

export type Subject = keyof PayFacts;

/** The list that each fact goes in, and the fields that it keeps. One of kind `own` is kept only if it is its author's. */
export const SUBJECTS: { [Key in Subject]: { kind: PayChangeKind; fields: (keyof PayFacts[Key])[] } } = {
  account: { kind: 'account', fields: ['payMethod', 'bankAccount'] },
  rate: { kind: 'rate', fields: ['kind', 'amount', 'from'] },
  hire: { kind: 'hire', fields: ['hiredOn'] },
  rehire: { kind: 'hire', fields: ['hiredOn'] },
  employment: { kind: 'term', fields: ['hiredOn', 'separatedOn', 'leavingCause', 'leavingPay', 'exGratia'] },
  term: { kind: 'term', fields: ['term', 'value', 'from'] },
  earning: {
    kind: 'earning',
    fields: ['kind', 'deMinimis', 'name', 'amount', 'recurring', 'startDate', 'endDate', 'skippedThrough', 'archived'],
  },
  pay_item: {
    kind: 'pay_item',
    fields: [
      'name',
      'basis',
      'amount',
      'prorated',
      'conditions',
      'lateUnderMin',
      'leastNightMin',
      'leastOvertimeMin',
      'taxKind',
      'deMinimis',
      'exemptAtMinimumWage',
      'contributes',
      'inThirteenthMonth',
      'from',
      'endDate',
    ],
  },
  own_amount: { kind: 'pay_item', fields: ['payItemId', 'amount', 'from'] },
  item_entry: { kind: 'quantity', fields: ['payItemId', 'date', 'quantity', 'amount'] },
  service_charge: { kind: 'service_charge', fields: ['amount', 'pool', 'officeId', 'start', 'end'] },
  adjustment: { kind: 'adjustment', fields: ['part', 'amount', 'reason', 'archived'] },
  deduction: {
    kind: 'deduction',
    fields: [
      'kind',
      'name',
      'principal',
      'balance',
      'monthlyAmount',
      'takenOn',
      'startDate',
      'endDate',
      'arrearsPerPeriod',
      'status',
      'archived',
    ],
  },
  loan_payment: { kind: 'deduction', fields: ['name', 'amount'] },
  leave: { kind: 'balance', fields: ['leaveTypeId', 'days', 'date', 'note'] },
  leave_cash: { kind: 'balance', fields: ['leaveTypeId', 'days'] },
  sss_benefit: { kind: 'balance', fields: ['days', 'sssBenefit'] },
  opening_balance: { kind: 'balance', fields: ['year', 'basic', 'thirteenthMonth', 'tax'] },
  released: { kind: 'payout', fields: ['amount', 'payDate'] },
  marked_unpaid: { kind: 'payout', fields: ['amount', 'payDate'] },
  schedule: { kind: 'own', fields: ['shiftId', 'restDays', 'from'] },
  roster: { kind: 'own', fields: ['date', 'shiftId', 'restDay', 'officeId'] },
  punch: { kind: 'own', fields: ['type', 'at', 'status', 'inReview', 'note'] },
  imported_punches: { kind: 'own', fields: ['count'] },
  terminal_number: { kind: 'own', fields: ['terminalNo', 'officeId'] },
  remote_work: { kind: 'own', fields: ['place', 'dateFrom', 'dateTo'] },
  home_zone: { kind: 'own', fields: ['radiusM'] },
  face_check: { kind: 'own', fields: ['check'] },
  reference_photos: { kind: 'own', fields: ['count'] },
  day_review: { kind: 'own', fields: ['date', 'exception', 'decision', 'note'] },
  days: { kind: 'own', fields: ['from'] },
};

export function factOf<Key extends Subject>(subject: Key, row: PayFacts[Key] | undefined) {
  if (!row) return null;
  const kept = SUBJECTS[subject].fields.map((field) => [field, row[field] ?? null]);
  return [subject, Object.fromEntries(kept)] as PayFact;
}
