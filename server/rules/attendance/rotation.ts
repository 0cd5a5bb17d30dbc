import type { RosterEntry, Rotation } from '@/shared/api/roster';
import { datesIn } from '@/shared/calendar';

export function rotationEntries({ employeeIds, from, until, steps, staggerDays }: Rotation): RosterEntry[] {
  const cycle = steps.flatMap(({ shiftId, days }) => Array<string | null>(days).fill(shiftId));
  return employeeIds.flatMap((employeeId, place) =>
    datesIn({ start: from, end: until }).map((date, day) => {
      const shiftId = cycle[(day + place * staggerDays) % cycle.length] ?? null;
      return { employeeId, date, shiftId, restDay: !shiftId };
    }),
  );
}
