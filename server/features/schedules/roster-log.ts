import type { Db } from '@/server/db/connection';
import { shifts } from '@/server/db/schema/shifts';
import { namesById } from '@/server/features/employees/lookup';
import { byEmployee } from '@/server/features/employees/terms';
import { type AuditingContext, auditPeople } from '@/server/http/audit-people';
import type { Change } from '@/server/services/audit';
import { byId } from '@/shared/collections';
import type { RosterChange } from './roster-entries';

async function describeByPerson(db: Db, changes: RosterChange[]): Promise<Change[]> {
  const people = byEmployee(changes);
  const names = await namesById(db, [...people.keys()]);
  const allShifts = byId(await db.select({ id: shifts.id, name: shifts.name }).from(shifts));
  function inWords(day: RosterChange['replaced']) {
    const shift = day?.shiftId && allShifts.get(day.shiftId)?.name;
    if (day?.restDay) return shift ? `Rest day, ${shift}` : 'Rest day';
    return shift ?? 'Usual schedule';
  }
  return [...people].map(([employeeId, days]) => ({
    employeeId,
    subject: names.get(employeeId),
    before: Object.fromEntries(days.map((day) => [day.date, inWords(day.replaced)])),
    after: Object.fromEntries(days.map((day) => [day.date, inWords(day)])),
  }));
}

/** Each person's own history shows their changed days. Where there are several people, one more entry says what was `asked`. */
export async function logRosterChanges(context: AuditingContext, changes: RosterChange[], asked: object = {}) {
  await auditPeople(context, await describeByPerson(context.db, changes), {
    action: 'Change roster in bulk',
    summary: { ...asked, daysChanged: changes.length },
  });
}
