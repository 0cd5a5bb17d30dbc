import type { SuspendedShift } from '@/shared/api/suspensions';
import { intersect } from '@/shared/attendance/spans';
import { clockOf } from '@/shared/company-time';
import { isClosed, officeOfDay, suspendedTimeAt } from './suspension';
import type { DayPlan } from './types';

/** What suspensions take from a shift that is to be worked, at the office where it is expected. */
export function suspendedHoursOf(plan: DayPlan) {
  if (!plan.suspensions.length || !(plan.workday || (plan.employed && plan.rostered))) return undefined;
  const officeId = officeOfDay(plan, []);
  const lost = intersect([[plan.start, plan.end + plan.flexMin]], suspendedTimeAt(plan, officeId));
  if (!lost.length) return undefined;
  return {
    extent: isClosed(plan, []) ? ('whole' as const) : ('part' as const),
    start: clockOf(lost[0]![0]),
    end: clockOf(lost.at(-1)![1]),
  };
}

/** Those of one person's shifts that lose time, each with the part that it loses unless that is the whole. */
export const shiftsLostIn = (plans: DayPlan[]) =>
  plans.flatMap((plan) => {
    const lost = suspendedHoursOf(plan);
    if (!lost) return [];
    const part = lost.extent === 'part' ? { date: plan.date, start: lost.start, end: lost.end } : null;
    return { key: JSON.stringify([plan.shift.id, part]), name: plan.shift.name, part, start: plan.start };
  });

/** Who loses time, and from which shifts. A shift that is lost whole is listed once, however many days that is. */
export function suspendedShiftsOf(people: { id: string; shifts: ReturnType<typeof shiftsLostIn> }[]) {
  const employeeIds = new Set<string>();
  const groups = new Map<string, Omit<SuspendedShift, 'people'> & { start: number; ids: Set<string> }>();
  for (const { id, shifts } of people)
    for (const { key, name, part, start } of shifts) {
      const group = groups.get(key) ?? { name, part, start, ids: new Set() };
      group.start = Math.min(group.start, start);
      group.ids.add(id);
      groups.set(key, group);
      employeeIds.add(id);
    }
  const shifts = [...groups.values()]
    .sort((a, b) => a.start - b.start)
    .map(({ name, part, ids }): SuspendedShift => ({ name, part, people: ids.size }));
  return { employeeIds, shifts };
}
