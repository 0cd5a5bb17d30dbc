import type { CreditTerms } from '@/shared/api/leave';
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
