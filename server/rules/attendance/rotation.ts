import type { RosterEntry, Rotation } from '@/shared/api/roster';
import { datesIn } from '@/shared/calendar';

export function rotationEntries({ employeeIds, from, until, steps, staggerDays }: Rotation): RosterEntry[] {
  const cycle = steps.flatMap((step) => Array<typeof step>(step.days).fill(step));
  return employeeIds.flatMap((employeeId, place) =>
    datesIn({ start: from, end: until }).map((date, day) => {
      const { shiftId, officeId } = cycle[(day + place * staggerDays) % cycle.length]!;
      return { employeeId, date, shiftId, restDay: !shiftId, officeId: shiftId ? officeId : null };
    }),
  );
}
