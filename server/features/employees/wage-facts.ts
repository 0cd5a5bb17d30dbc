import type { Db } from '@/server/db/connection';
import { offices } from '@/server/db/schema/offices';
import { shifts } from '@/server/db/schema/shifts';
import { byId } from '@/shared/collections';
import { loadRates, loadSchedules } from './terms';

/** Gives a look-up of what, beside their dated terms, sets each person against a minimum wage. */
export async function loadWageFacts(db: Db, ids: string[]) {
  const [rates, schedules, allShifts, allOffices] = await Promise.all([
    loadRates(db, ids),
    loadSchedules(db, ids),
    db.select().from(shifts).then(byId),
    db.select().from(offices).then(byId),
  ]);
  return (id: string) => ({
    rates: rates.get(id) ?? [],
    schedules: (schedules.get(id) ?? []).map((schedule) => ({ ...schedule, shift: allShifts.get(schedule.shiftId)! })),
    offices: allOffices,
  });
}
