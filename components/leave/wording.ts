import { type CreditTerms, hasCredits, isLimited, type LeaveBalance, type LeaveCredits } from '@/shared/api/leave';
import { countOf } from '@/shared/format';

export function describeGrant({ grant, days }: Pick<CreditTerms, 'grant' | 'days'>): string {
  const count = countOf(days ?? 0, 'day');
  return {
    unlimited: 'No limit',
    yearly: `${count} each January`,
    monthly: `${count} a year, month by month`,
    anniversary: `${count} after each year of service`,
    per_event: `Up to ${count} per event`,
  }[grant];
}

export function describeCarryOver({ grant, carryOverDays }: CreditTerms) {
  if (!hasCredits(grant)) return null;
  if (carryOverDays === null) return 'All';
  return carryOverDays ? countOf(carryOverDays, 'day') : 'None';
}

export const describeCreditTerms = (terms: CreditTerms) =>
  [
    describeGrant(terms),
    terms.serviceMonths && `After ${countOf(terms.serviceMonths, 'month')}`,
    hasCredits(terms.grant) && `${describeCarryOver(terms)} carried over`,
    isLimited(terms) && 'For some people',
  ]
    .filter(Boolean)
    .join(' · ');

/** `2 booked, 1.5 pending` */
export const describeHolds = ({ booked, pending }: LeaveCredits) =>
  [booked && `${booked} booked`, pending && `${pending} pending`].filter(Boolean).join(', ');

/** `10 days · 3 pending · 7 left` */
export function describeCredits(credits: LeaveCredits): string {
  const holds = describeHolds(credits);
  return `${countOf(credits.balance, 'day')}${holds && ` · ${holds} · ${Math.max(0, credits.available)} left`}`;
}

export const describeStanding = (balance: LeaveBalance) =>
  [
    balance.credits ? `Balance ${describeCredits(balance.credits)}` : describeGrant(balance),
    balance.calendarDays && 'counts calendar days',
    !balance.paid && 'no pay for time',
  ]
    .filter(Boolean)
    .join(' · ');
