import type { CreditTerms, LeaveBalance, LeaveCredits } from '@/shared/api/leave';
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
