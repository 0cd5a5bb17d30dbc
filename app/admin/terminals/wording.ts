import type { TapHold } from '@/shared/api/terminals';
import { DAY_MIN } from '@/shared/company-time';
import { countOf, formatInstant, formatMinutes } from '@/shared/format';

export const punches = (count: number) => countOf(count, 'punch', 'punches');

export const WHY_HELD: Record<TapHold, string> = {
  unproven: 'Anyone who has read the terminal’s label could have sent these. Accept a day once it looks right.',
  late: 'These are dated before the terminal was approved, or long before it sent them. Check that their times are right.',
  clock: 'The terminal’s clock was more than 10 minutes out. Choose which times count.',
  rematched: 'These were voided for the last holder of their number. Accept them if they are its present holder’s.',
};

export const lastHeard = (at: string | null) => (at ? `Last heard ${formatInstant(at)}` : 'Never heard from');

export function describeClock(aheadMin: number) {
  const minutes = Math.abs(aheadMin);
  if (minutes < 2) return 'Right';
  const amount = minutes < 2 * DAY_MIN ? formatMinutes(minutes) : countOf(Math.round(minutes / DAY_MIN), 'day');
  return `${amount} ${aheadMin > 0 ? 'ahead' : 'behind'}`;
}
