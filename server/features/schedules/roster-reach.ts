import { isAmong } from '@/server/db/bulk';
import { employeeOffices } from '@/server/db/schema/employees';
import { byEmployee } from '@/server/features/employees/terms';
import { reachedOfficeIds } from '@/server/features/offices/reach';
import type { Context } from '@/server/services/context';
import type { RosterEntry } from '@/shared/api/roster';
import { type Assignment, isUsual } from '@/shared/roster/assignments';

export interface RosterReach {
  /** Whether the caller rosters for a day's office, which is the person's home office unless the day names another. */
  isOwn: (day: Pick<RosterEntry, 'employeeId' | 'officeId'>) => boolean;
  /** Where a shift with no office is worked. That is the caller's office for someone who is based at another. */
  impliedOfficeId: (employeeId: string) => string | null;
}

const EVERYWHERE: RosterReach = { isOwn: () => true, impliedOfficeId: () => null };

/** Two branch managers can share a person, and each then rosters only the days at their own offices. */
export async function loadRosterReach(context: Context, employeeIds: string[]): Promise<RosterReach> {
  const own = reachedOfficeIds(context, 'roster');
  if (!own) return EVERYWHERE;
  const listed = await context.db
    .select()
    .from(employeeOffices)
    .where(isAmong(employeeOffices.employeeId, employeeIds))
    .orderBy(employeeOffices.position)
    .then(byEmployee);
  const firstOwn = (employeeId: string) => listed.get(employeeId)?.find(({ officeId }) => own.includes(officeId));
  const isBasedHere = (employeeId: string) => firstOwn(employeeId)?.position === 0;
  return {
    isOwn: ({ employeeId, officeId }) => (officeId ? own.includes(officeId) : isBasedHere(employeeId)),
    impliedOfficeId: (employeeId) => (isBasedHere(employeeId) ? null : (firstOwn(employeeId)?.officeId ?? null)),
  };
}

/** Whether each of these states of someone's day is the caller's to set or to replace. */
export const mayRoster = ({ isOwn }: RosterReach, employeeId: string, states: Assignment[]) =>
  states.every((state) => isUsual(state) || isOwn({ employeeId, officeId: state.officeId }));

/** An entry that gives a shift and leaves the office out keeps the one that the day has. */
export function withOfficeSettled(
  { impliedOfficeId }: RosterReach,
  entry: RosterEntry,
  present: Assignment,
): Assignment {
  const { employeeId, shiftId, restDay, officeId = shiftId && present.officeId } = entry;
  return { shiftId, restDay, officeId: officeId ?? (shiftId && impliedOfficeId(employeeId)) };
}
