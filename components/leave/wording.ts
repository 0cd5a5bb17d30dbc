import { type CreditTerms, hasCredits, isLimited, type LeaveBalance, type LeaveCredits } from '@/shared/api/leave';
import { formatDays, formatMonths } from '@/shared/format';
import { plural, t, translatable } from '@/shared/translate';

const GRANTS = translatable({
  unlimited: 'No limit',
  yearly: '{{days}} each January',
  monthly: '{{days}} a year, month by month',
  anniversary: '{{days}} after each year of service',
  per_event: 'Up to {{days}} per event',
});

export const describeGrant = ({ grant, days }: Pick<CreditTerms, 'grant' | 'days'>) =>
  t(GRANTS[grant], { days: formatDays(days ?? 0) });

export function describeCarryOver({ grant, carryOverDays }: CreditTerms) {
  if (!hasCredits(grant)) return null;
  if (carryOverDays === null) return 'All';
  return carryOverDays ? formatDays(carryOverDays) : 'None';
}

export const describeCreditTerms = (terms: CreditTerms) =>
  [
    describeGrant(terms),
    terms.serviceMonths && `After ${formatMonths(terms.serviceMonths)}`,
    hasCredits(terms.grant) && `${describeCarryOver(terms)} carried over`,
    isLimited(terms) && 'For some people',
  ]
    .filter(Boolean)
    .join(' · ');

/** `7 days left`, which is what can still be filed. It is below zero only if more was taken than given. */
export const describeDaysLeft = ({ balance, available }: LeaveCredits) =>
  plural(Math.max(available, Math.min(balance, 0)), '{{count}} day left', '{{count}} days left');

/** `after 2 booked and 1.5 pending`, or nothing. */
export function describeHolds({ booked, pending }: LeaveCredits) {
  if (booked && pending) return t('after {{booked}} booked and {{pending}} pending', { booked, pending });
  if (booked) return t('after {{booked}} booked', { booked });
  return pending ? t('after {{pending}} pending', { pending }) : '';
}

/** `7 days left, after 3 pending` */
export const describeCredits = (credits: LeaveCredits) =>
  [describeDaysLeft(credits), describeHolds(credits)].filter(Boolean).join(', ');

export const describeStanding = (balance: LeaveBalance) =>
  [
    balance.credits ? describeCredits(balance.credits) : describeGrant(balance),
    balance.calendarDays && t('counts calendar days'),
    !balance.paid && t('no pay for time'),
  ]
    .filter(Boolean)
    .join(' · ');
