import { type Deduction, DEDUCTION_KINDS, type DeductionFields, termsOf } from '@/shared/api/deductions';
import { DE_MINIMIS_KINDS, EARNING_KINDS, type EarningFields } from '@/shared/api/earnings';
import { addMonths, type CalendarDate, daysBetween } from '@/shared/calendar';
import { formatDate } from '@/shared/format';
import { formatPeso } from '@/shared/money';
import { CUTOFF_CHOICES } from '@/shared/pay-calendar';
import { squashed } from './cells';
import type { CorrectionRules, Listed } from './corrections';

const countTrue = (...tests: boolean[]) => tests.filter(Boolean).length;

/** A blank cell leaves what is stored, except that a description which only names the kind follows it. */
function laidOver<Kind extends string, Fields extends { kind: Kind; name: string }>(
  stored: NoInfer<Fields>,
  { fields, stated }: Listed<Fields>,
  kinds: Record<Kind, string>,
): Fields {
  const entries = Object.entries(fields).map(([name, value]) => [
    name,
    stated.includes(name) ? value : stored[name as keyof Fields],
  ]);
  const merged: Fields = Object.fromEntries(entries);
  return !stated.includes('name') && stored.name === kinds[stored.kind]
    ? { ...merged, name: kinds[merged.kind] }
    : merged;
}

type StoredLoan = DeductionFields & Pick<Deduction, 'balance' | 'status'>;

export const LOAN_CORRECTIONS: CorrectionRules<DeductionFields, StoredLoan> = {
  describe({ name, principal, monthlyAmount, openingBalance, startDate }) {
    const figures = [
      principal && formatPeso(principal),
      monthlyAmount && `${formatPeso(monthlyAmount)} a month`,
      openingBalance !== null && `${formatPeso(openingBalance)} still owed`,
    ];
    return [name, ...figures, `from ${formatDate(startDate)}`].filter(Boolean).join(' · ');
  },
  wording: {
    kind: ['Kind', (kind) => DEDUCTION_KINDS[kind]],
    name: ['Description', String],
    principal: ['Principal', formatPeso],
    monthlyAmount: ['Monthly amount', formatPeso],
    takenOn: ['Taken on', (cutoff) => CUTOFF_CHOICES[cutoff]],
    startDate: ['Start date', formatDate],
    endDate: ['End date', formatDate],
    openingBalance: ['Balance', formatPeso],
  },
  corrected(stored, listed) {
    const terms = termsOf(laidOver(stored, listed, DEDUCTION_KINDS));
    // A later list has what is owed by now, and not what was when Tapat took the loan over.
    const isOwedNow = terms.openingBalance === stored.balance && terms.principal === stored.principal;
    const isSameSchedule = stored.openingBalance !== null || terms.startDate === stored.startDate;
    return isOwedNow && isSameSchedule ? { ...terms, openingBalance: stored.openingBalance } : terms;
  },
  likeness(stored, loan) {
    const lastDay = stored.endDate ?? addMonths(stored.startDate, 1);
    if (stored.status === 'paid' && loan.startDate > lastDay) return 0;
    const isSame = (name: keyof DeductionFields) => loan[name] !== null && loan[name] === stored[name];
    const alike = countTrue(
      squashed(loan.name) === squashed(stored.name),
      ...(['kind', 'principal', 'monthlyAmount', 'startDate', 'endDate'] as const).map(isSame),
    );
    return alike > 1 || isSame('principal') ? alike : 0;
  },
};

type StoredEarning = EarningFields & { paidThrough: CalendarDate | null };

/** Further apart than this, a paid earning and its like are two months' or two cutoffs'. */
const SAME_EARNING_WITHIN_DAYS = 12;

export const EARNING_CORRECTIONS: CorrectionRules<EarningFields, StoredEarning> = {
  describe: ({ name, amount, startDate }) => `${name} · ${formatPeso(amount)} · ${formatDate(startDate)}`,
  wording: {
    kind: ['Kind', (kind) => EARNING_KINDS[kind]],
    deMinimis: ['De minimis benefit', (kind) => DE_MINIMIS_KINDS[kind]],
    name: ['Description', String],
    amount: ['Amount', formatPeso],
    startDate: ['Date', formatDate],
    recurring: ['Paid', (recurring) => (recurring ? 'every cutoff' : 'once')],
  },
  // Two bonuses of one amount and day are common, so a row with no description is not taken for one that has one.
  corrected: (stored, listed) =>
    laidOver(stored, { ...listed, stated: [...listed.stated, 'name', 'endDate'] }, EARNING_KINDS),
  likeness(stored, earning) {
    const sameName = squashed(earning.name) === squashed(stored.name);
    const sameKind = earning.kind === stored.kind;
    const sameAmount = earning.amount === stored.amount;
    const sameDate = earning.startDate === stored.startDate;
    const isNear = Math.abs(daysBetween(stored.startDate, earning.startDate)) <= SAME_EARNING_WITHIN_DAYS;
    const mayBeRedated = !stored.paidThrough || (isNear && earning.startDate <= stored.paidThrough);
    const isAlike = sameDate
      ? sameName || sameAmount
      : !stored.recurring && mayBeRedated && (sameAmount ? sameName || sameKind : sameName && isNear);
    return isAlike ? countTrue(sameName, sameKind, sameAmount, sameDate) : 0;
  },
};
