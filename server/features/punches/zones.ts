import { and, between, eq, getTableColumns, lte } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { offices } from '@/server/db/schema/offices';
import { homeZones, lastsUntil, type RemoteArrangement, remoteArrangements } from '@/server/db/schema/remote-work';
import { rosterEntries } from '@/server/db/schema/roster';
import { findEmployee } from '@/server/features/employees/lookup';
import { officesOf } from '@/server/features/offices/lookup';
import { loadScheduleFacts } from '@/server/features/schedules/facts';
import { withNeighbours } from '@/server/rules/attendance/attendance';
import { planDays } from '@/server/rules/attendance/plan';
import type { ScheduleFacts } from '@/server/rules/attendance/types';
import { windowOfDay, windowOfRemoteDay } from '@/server/rules/punches/zone-windows';
import { type DateRange, datesIn } from '@/shared/calendar';
import type { PunchPlaces } from '@/shared/punch-place';
import { holdsOn, HOME_ZONE_NAME } from '@/shared/remote-work';

const loadRosteredOffices = (db: Db, employeeId: string, range: DateRange) =>
  db
    .selectDistinct(getTableColumns(offices))
    .from(rosterEntries)
    .innerJoin(offices, eq(offices.id, rosterEntries.officeId))
    .where(
      and(
        eq(rosterEntries.employeeId, employeeId),
        between(rosterEntries.date, range.start, range.end),
        eq(offices.archived, false),
      ),
    );

const loadArrangements = (db: Db, employeeId: string, { start, end }: DateRange) =>
  db
    .select({
      ...getTableColumns(remoteArrangements),
      home: { lat: homeZones.lat, lng: homeZones.lng, radiusM: homeZones.radiusM },
    })
    .from(remoteArrangements)
    .leftJoin(homeZones, eq(homeZones.employeeId, remoteArrangements.employeeId))
    .where(
      and(eq(remoteArrangements.employeeId, employeeId), lte(remoteArrangements.dateFrom, end), lastsUntil(start)),
    );

/** One that always holds has none, so that it outlasts the days that a phone keeps. */
function windowsOf(arrangement: RemoteArrangement, facts: ScheduleFacts, range: DateRange) {
  const { weekdays, dateFrom, dateTo } = arrangement;
  if (!weekdays.length && !dateTo && dateFrom <= range.start) return undefined;
  return datesIn(range)
    .filter((date) => holdsOn(arrangement, date))
    .map((date) => windowOfRemoteDay(facts, date));
}

/** Where someone can clock in during a range: their own offices, those that they are rostered at, their home, or anywhere. */
export async function placesOf(
  db: Db,
  employeeId: string,
  range: DateRange,
): Promise<Required<PunchPlaces> & { lacksHomeZone?: boolean }> {
  const [own, rostered, arrangements] = await Promise.all([
    officesOf(db, employeeId),
    loadRosteredOffices(db, employeeId, range),
    loadArrangements(db, employeeId, range),
  ]);
  const visited = rostered.filter((office) => !own.some(({ id }) => id === office.id));
  if (!visited.length && !arrangements.length) return { offices: own, anywhere: [] };

  const [facts] = await loadScheduleFacts(db, [await findEmployee(db, employeeId)], withNeighbours(range));
  const plans = planDays(facts!, range);
  const windowsAt = (id: string) => plans.filter(({ rosteredOfficeId }) => rosteredOfficeId === id).map(windowOfDay);
  const remote = arrangements.map((each) => ({ ...each, windows: windowsOf(each, facts!, range) }));
  const homes = remote.flatMap(({ id, place, home, allowsBrowser, windows }) =>
    place === 'home' && home
      ? { ...home, id, allowsBrowser, windows, name: HOME_ZONE_NAME, isHome: true as const }
      : [],
  );
  return {
    offices: [...own, ...visited.map((office) => ({ ...office, windows: windowsAt(office.id) })), ...homes],
    anywhere: remote.filter(({ place }) => place === 'anywhere'),
    lacksHomeZone: remote.some(({ place, home }) => place === 'home' && !home),
  };
}
