import type { Db } from '@/server/db/connection';
import { shifts } from '@/server/db/schema/shifts';
import { namesById } from '@/server/features/employees/lookup';
import { byEmployee } from '@/server/features/employees/terms';
import type { Actor, RequestContext } from '@/server/http/handler';
import { type Change, writeAuditEntries } from '@/server/services/audit';
import type { Context } from '@/server/services/context';
import { batchesOf, byId } from '@/shared/collections';
import { countOf } from '@/shared/format';
import type { RosterChange } from './roster-entries';

/** A year of days for more people than this could pass the database's limit on one statement. */
const PEOPLE_PER_WRITE = 50;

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
export async function logRosterChanges(
  context: Context & Pick<RequestContext, 'audit'> & { actor: Actor },
  changes: RosterChange[],
  asked: object = {},
) {
  const entries = await describeByPerson(context.db, changes);
  if (entries.length === 1) return context.audit(entries[0]!);
  const by = { action: 'Change roster in bulk', actorId: context.actor.employeeId };
  for (const batch of batchesOf(entries, PEOPLE_PER_WRITE))
    await writeAuditEntries(
      context,
      batch.map((entry) => ({ ...entry, ...by })),
    );
  context.audit({ subject: countOf(entries.length, 'employee'), after: { ...asked, daysChanged: changes.length } });
}
