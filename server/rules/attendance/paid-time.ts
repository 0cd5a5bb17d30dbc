import { FULL_DAY_FROM_MIN, NORMAL_DAY_MIN, type ShiftTerms } from '@/shared/api/shifts';
import { intersect, leading, lengthOf, type Span, subtract, unite } from '@/shared/attendance/spans';
import { dateOfMinute, DAY_MIN, type Minute, nextMinuteShowing } from '@/shared/company-time';
import type { DayPlan, PaidTime } from './types';
import type { Work } from './worked-time';

export function nightsBetween({ nightStart, nightEnd }: ShiftTerms, from: Minute, to: Minute): Span[] {
  const nights: Span[] = [];
  for (let dusk = nextMinuteShowing(nightStart, from) - DAY_MIN; dusk < to; dusk += DAY_MIN) {
    const dawn = nextMinuteShowing(nightEnd, dusk);
    if (dawn > from && dawn > dusk) nights.push([dusk, dawn]);
  }
  return nights;
}

/** Cuts each kind of time at dusk, dawn and midnight, where its price can change. */
export function paidTimeOf(kinds: Record<PaidTime['kind'], Span[]>, nights: Span[]): PaidTime[] {
  const paidTime: PaidTime[] = [];
  function add(kind: PaidTime['kind'], night: boolean) {
    if (!kinds[kind].length) return;
    for (const [start, end] of (night ? intersect : subtract)(kinds[kind], nights)) {
      for (let from = start; from < end;) {
        const to = Math.min(end, from - (from % DAY_MIN) + DAY_MIN);
        paidTime.push({ kind, night, date: dateOfMinute(from), minutes: to - from });
        from = to;
      }
    }
  }
  add('regular', false);
  add('regular', true);
  add('overtime', false);
  add('overtime', true);
  add('break', true);
  return paidTime;
}

/** Which of a day's minutes are paid, and as what. `withheld` are regular ones that wait for an approval. */
export function kindsOfPay(plan: DayPlan, work: Work, withheld: Span[]): Record<PaidTime['kind'], Span[]> {
  const regular = subtract(work.regular, withheld);
  const straight = plan.terms.compressedWeek ? regular : leading(regular, NORMAL_DAY_MIN);
  // Nobody can tell that a break with no set time fell at night, so it keeps its differential.
  const unplacedBreak = plan.terms.breakStart || !regular.length ? [] : subtract(work.breakTaken, work.approved);
  if (plan.overtimeExempt) return { regular: straight, overtime: [], break: unplacedBreak };
  // The overtime rate starts after eight hours, and not at the end of a short shift.
  const upToEightHours =
    plan.regularMinutes < FULL_DAY_FROM_MIN ? leading(work.approved, NORMAL_DAY_MIN - lengthOf(straight)) : [];
  return {
    regular: unite(straight, upToEightHours),
    overtime: unite(subtract(regular, straight), subtract(work.approved, upToEightHours)),
    break: unplacedBreak,
  };
}
