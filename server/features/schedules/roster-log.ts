import type { Db } from '@/server/db/connection';
import { shifts } from '@/server/db/schema/shifts';
import { namesById } from '@/server/features/employees/lookup';
import { byEmployee } from '@/server/features/employees/terms';
import { loadOfficeNames } from '@/server/features/offices/lookup';
import { type AuditingContext, auditPeople } from '@/server/http/audit-people';
import type { Change } from '@/server/services/audit';
import { byId } from '@/shared/collections';
import type { RosterChange } from './roster-entries';

async function describeByPerson(db: Db, changes: RosterChange[]): Promise<Change[]> {
  const people = byEmployee(changes);
  const names = await namesById(db, [...people.keys()]);
  const allShifts = byId(await db.select({ id: shifts.id, name: shifts.name }).from(shifts));
  const officeNames = await loadOfficeNames(db);
  function inWords(day: RosterChange['replaced']) {
    const shift = day?.shiftId && allShifts.get(day.shiftId)?.name;
    const hours = [day?.restDay && 'Rest day', shift].filter(Boolean).join(', ') || 'Usual schedule';
    return day?.officeId ? `${hours} at ${officeNames.get(day.officeId)}` : hours;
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
