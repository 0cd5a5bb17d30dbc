import { and, eq, gte, inArray, isNull, notInArray, type SQL } from 'drizzle-orm';
import { matching } from '@/server/db/paging';
import { employeeOffices, employees } from '@/server/db/schema/employees';
import { employeeTerms, isActiveOn } from '@/server/db/schema/employments';
import { holidays, holidaySwaps } from '@/server/db/schema/holidays';
import { kiosks } from '@/server/db/schema/kiosks';
import { runCosts } from '@/server/db/schema/labour-costs';
import { groupPremiums } from '@/server/db/schema/law';
import { offices } from '@/server/db/schema/offices';
import { punches } from '@/server/db/schema/punches';
import { rosterEntries } from '@/server/db/schema/roster';
import { requestedDays } from '@/server/db/schema/schedule-requests';
import { serviceCharges } from '@/server/db/schema/service-charges';
import { suspensions } from '@/server/db/schema/suspensions';
import { terminals } from '@/server/db/schema/terminals';
import type { Feature } from '@/server/http/handler';
import { recordHandlers } from '@/server/http/record-handlers';
import { refuseIfInUse, refuseIfRolesName } from '@/server/http/references';
import { type Context, today } from '@/server/services/context';
import { markPayChanged } from '@/server/services/fact-changes';
import { askFirst } from '@/server/services/trial';
import { officeApi } from '@/shared/api/offices';
import { conflict } from '@/shared/contract/api-error';
import { countOf } from '@/shared/format';
import type { Place } from '@/shared/geofence';
import { followClient } from './clients';
import { officesInReach, reachesOffice } from './reach';

/** The bounds run from Tawi-Tawi to Batanes, and from Kalayaan to Davao Oriental. */
const isAbroad = ({ lat, lng }: Place) => lat < 4.3 || lat > 21.2 || lng < 114 || lng > 126.7;

/** Nobody can clock in at an archived office. */
async function refuseStrandingPeople(context: Context, { id, name }: { id: string; name: string }) {
  const { db } = context;
  const peopleOf = (which: SQL) =>
    db
      .select({ id: employeeOffices.employeeId })
      .from(employeeOffices)
      .innerJoin(offices, eq(offices.id, employeeOffices.officeId))
      .where(which);
  const stranded = await db.$count(
    employees,
    and(
      isActiveOn(today(context)),
      inArray(employees.id, peopleOf(eq(offices.id, id))),
      notInArray(employees.id, peopleOf(eq(offices.archived, false))),
    ),
  );
  if (stranded)
    throw conflict(
      'in_use',
      `${countOf(stranded, 'person', 'people')} can clock in only at ${name}. Give them another office before you archive it.`,
    );
  const rostered = await db.$count(
    rosterEntries,
    and(
      eq(rosterEntries.officeId, id),
      gte(rosterEntries.date, today(context)),
      inArray(
        rosterEntries.employeeId,
        db
          .select({ id: employees.id })
          .from(employees)
          .where(isActiveOn(today(context))),
      ),
    ),
  );
  if (rostered)
    throw conflict(
      'in_use',
      `${name} has ${countOf(rostered, 'rostered day')} to come. Change the roster before you archive it.`,
    );
}

const revokeKiosksAt = ({ db, clock }: Context, officeId: string) =>
  db
    .update(kiosks)
    .set({ revokedAt: clock.now() })
    .where(and(eq(kiosks.officeId, officeId), isNull(kiosks.revokedAt)));

export const officesFeature: Feature = {
  handlers: recordHandlers(officeApi, {
    table: offices,
    noun: 'office',
    nameOf: (office) => office.name,
    reach: officesInReach,
    where: ({ search }) => [matching(search, [offices.name, offices.client])],
    usualOrder: [offices.name],
    sortable: { name: offices.name, radiusM: offices.radiusM, wageRegion: offices.wageRegion },
    unique: { offices_name: ['name', 'Another office has this name.'] },
    usedBy: [
      [employeeOffices.officeId, 'employee'],
      [punches.officeId, 'punch', 'punches'],
      [rosterEntries.officeId, 'rostered day'],
      [requestedDays.fromOfficeId, 'day that a request gives up', 'days that requests give up'],
      [requestedDays.toOfficeId, 'day that a request asks for', 'days that requests ask for'],
      [groupPremiums.officeId, 'premium table'],
      [holidaySwaps.officeId, 'holiday swap'],
      [terminals.officeId, 'terminal'],
      [runCosts.officeId, 'posted run'],
      [serviceCharges.officeId, 'service charge'],
    ],
    saveRelated: async ({ db }, office, { correctsClient }, before) =>
      before && followClient(db, before, office, correctsClient),
    present: (context, rows) =>
      rows.map(({ lat, lng, ...office }) =>
        reachesOffice(context, office.id, ['settings', 'selfies']) ? { ...office, lat, lng } : office,
      ),
    async beforeRemove({ db }, { id, name }) {
      await refuseIfInUse(db, id, name, [[employeeTerms.value, 'timeline entry', 'timeline entries']]);
      await refuseIfRolesName(db, id, name);
      const local = await db.$count(holidays, matching(id, [holidays.officeIds]));
      if (local) throw conflict('in_use', `${name} is used by ${countOf(local, 'local holiday')}.`);
      const suspended = await db.$count(suspensions, matching(id, [suspensions.officeIds]));
      if (suspended) throw conflict('in_use', `${name} is used by ${countOf(suspended, 'work suspension')}.`);
    },
    async onChange(context, { before, after }) {
      if (after?.archived && !before?.archived) await refuseStrandingPeople(context, after);
      if (after?.archived) await revokeKiosksAt(context, after.id);
      if (after && isAbroad(after) && (after.lat !== before?.lat || after.lng !== before.lng))
        askFirst(context.db, ['office_abroad', after.name]);
      // Its minimum wage decides who pays no tax.
      if (before && after && (before.wageRegion !== after.wageRegion || before.wageTier !== after.wageTier))
        await markPayChanged(context.db, 'everyone');
    },
  }),
};
