import { planDays } from '@/server/rules/attendance/plan';
import type { ScheduleFacts } from '@/server/rules/attendance/types';
import { DAY_MS, rangeHolding } from '@/shared/calendar';
import { midnightOf, minuteOf } from '@/shared/company-time';
import type { Tap } from './taps';

/** Nobody is further than this from their shift because they came early or late. */
const NEAR_SHIFT_MIN = 3 * 60;
const HALF_DAY_MS = DAY_MS / 2;

type Guessed = Pick<Tap, 'at' | 'day' | 'guessedFrom'> & { wanted: boolean };

/** Moves by twelve hours each row with no AM or PM that then begins near the person's shift: 10:00 to 6:00 on nights. */
export function onTheirShift<Each extends Guessed>(taps: Each[], facts: ScheduleFacts, now: number): Each[] {
  const dates = taps.flatMap(({ day, guessedFrom }) => (day && guessedFrom ? day : []));
  if (!dates.length) return taps;
  const plans = new Map(planDays(facts, rangeHolding(dates)).map((plan) => [plan.date, plan]));
  return taps.map((tap) => {
    const { day, guessedFrom: first } = tap;
    const plan = day && plans.get(day);
    if (!first || !plan) return tap;
    const isOut = first.pressed === 'out';
    const by = [HALF_DAY_MS, -HALF_DAY_MS].find((ms) => {
      const minute = minuteOf(first.at + ms);
      return (
        minute >= midnightOf(plan.date) - NEAR_SHIFT_MIN &&
        Math.abs(minute - (isOut ? plan.end : plan.start)) <= NEAR_SHIFT_MIN
      );
    });
    return by ? { ...tap, at: tap.at + by, wanted: tap.wanted && tap.at + by <= now } : tap;
  });
}
