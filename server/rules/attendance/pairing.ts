import { nearestDay, type ShiftWindow, windowHolds } from '@/shared/shift-day';
import { CLOSES_AFTER_END_MIN, requestMinutes } from './plan';
import type { AcceptedPunch, DayPlan } from './types';

const DUPLICATE_WITHIN_MIN = 2;

function collapseDuplicates(punches: AcceptedPunch[]): AcceptedPunch[] {
  const lastKept = { in: -Infinity, out: -Infinity };
  return punches.filter(({ type, at }) => {
    if (at - lastKept[type] <= DUPLICATE_WITHIN_MIN) return false;
    lastKept[type] = at;
    return true;
  });
}

/** The punches that a day has without anyone clocking: approved missed punches, official business, and exemption. */
function addedPunches(plan: DayPlan, punchExempt: boolean): AcceptedPunch[] {
  const added: AcceptedPunch[] = [];
  const add = (id: string, addedBy: AcceptedPunch['addedBy'], { from, to }: ReturnType<typeof requestMinutes>) => {
    if (from !== undefined) added.push({ id, addedBy, type: 'in', at: from });
    if (to !== undefined) added.push({ id, addedBy, type: 'out', at: to });
  };
  const wholeShift = { from: plan.start, to: plan.end };
  if (punchExempt && plan.workday && plan.leaves.every((leave) => leave.half)) add('exempt', 'exempt', wholeShift);
  for (const request of plan.requests) {
    if (request.type !== 'missed_punch' && request.type !== 'ob') continue;
    const timed = request.timeFrom !== null || request.timeTo !== null;
    if (timed && (plan.workday || request.dateFrom === request.dateTo))
      add(request.id, request.type, requestMinutes(request, plan.opens));
    else if (!timed && plan.workday) add(request.id, request.type, wholeShift);
  }
  return added;
}

interface Day extends ShiftWindow {
  plan: DayPlan;
  punches: AcceptedPunch[];
}

/** A rest day's shift moves to its first in, and so the window has to reach the moved end. */
function followFirstIn(day: Day) {
  if (!day.plan.restDay) return;
  const ins = day.punches.filter(({ type }) => type === 'in').map(({ at }) => at);
  if (ins.length) day.closes = Math.max(day.plan.closes, Math.min(...ins) + day.end - day.start + CLOSES_AFTER_END_MIN);
}

/** Deals punches, which must be in time order, to their shift days. Those that fit no window are `strays`. */
export function pairPunches(plans: DayPlan[], punches: AcceptedPunch[], punchExempt: boolean) {
  const days = plans.map((plan): Day => ({
    plan,
    opens: plan.opens,
    start: plan.start,
    end: plan.end,
    closes: plan.closes,
    punches: addedPunches(plan, punchExempt),
  }));
  const strays: AcceptedPunch[] = [];
  const hasInBefore = (day: Day, minute: number) => day.punches.some(({ type, at }) => type === 'in' && at < minute);

  days.forEach(followFirstIn);
  for (const punch of collapseDuplicates(punches)) {
    const day =
      punch.type === 'in'
        ? nearestDay(days, punch.at, 'start')
        : (days.findLast((each) => windowHolds(each, punch.at) && hasInBefore(each, punch.at)) ??
          nearestDay(days, punch.at, 'end'));
    (day?.punches ?? strays).push(punch);
    if (day) followFirstIn(day);
  }
  for (const day of days) day.punches.sort((a, b) => a.at - b.at);
  return { days, strays };
}
