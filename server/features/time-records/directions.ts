import type { Db } from '@/server/db/connection';
import type { StoredPunch } from '@/server/db/schema/punches';
import { withNeighbours } from '@/server/rules/attendance/attendance';
import { withDirections } from '@/server/rules/attendance/inferred-punches';
import { planDays } from '@/server/rules/attendance/plan';
import { rangeHolding } from '@/shared/calendar';
import { byId } from '@/shared/collections';
import { dateAt } from '@/shared/company-time';
import { loadAttendanceFacts } from './attendance';

/**
 * Stored punches as their days now read them. The type that is stored for a tap with no trusted key is only how it read
 * when it was imported, so whatever shows a punch passes it through here. With no such tap, nothing is loaded.
 */
export async function asNowRead(db: Db, stored: StoredPunch[]): Promise<StoredPunch[]> {
  const inferred = stored.filter(({ typeInferred, status }) => typeInferred && status === 'accepted');
  if (!inferred.length) return stored;
  const range = rangeHolding(inferred.map(({ at }) => dateAt(at)));
  const ownerIds = [...new Set(inferred.map(({ employeeId }) => employeeId))];
  const owners = ownerIds.map((id) => ({ id }));
  const facts = await loadAttendanceFacts(db, owners, range);
  const read = byId(facts.flatMap((each) => withDirections(each.punches, planDays(each, withNeighbours(range)))));
  return stored.map((punch) => ({ ...punch, type: read.get(punch.id)?.type ?? punch.type }));
}
