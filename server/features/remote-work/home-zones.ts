import { and, eq, inArray, notInArray } from 'drizzle-orm';
import { insertAll, isAmong } from '@/server/db/bulk';
import { readPage } from '@/server/db/paging';
import { employeeName, employees } from '@/server/db/schema/employees';
import { homeZones, offeredHomes } from '@/server/db/schema/remote-work';
import { refuseIfListChanged } from '@/server/features/employees/chosen-people';
import { about, findEmployee, nameOf, namesById, ofEmployeeMatching } from '@/server/features/employees/lookup';
import { type AuditingContext, auditPeople } from '@/server/http/audit-people';
import { handle } from '@/server/http/handler';
import type { Context } from '@/server/services/context';
import { notify } from '@/server/services/messages';
import { notePayAdded } from '@/server/services/pay-changes/record';
import { ofPeopleInReach } from '@/server/services/reach';
import { REJECT_REASONS } from '@/shared/api/punches';
import { homeZoneApi } from '@/shared/api/remote-work';
import { ApiError, conflict } from '@/shared/contract/api-error';
import { distanceM, type Place, USUAL_RADIUS_M } from '@/shared/geofence';
import { refusalAnywhere } from '@/shared/punch-place';
import { translatable } from '@/shared/translate';
import { loadArrangements } from './arrangements';

// The audit log outlasts an erasure, and has other readers, so no entry here says where a home is.

const isOfferInReach = (context: Context, search?: string) =>
  and(
    ofPeopleInReach(context, offeredHomes.employeeId, 'selfies'),
    ofEmployeeMatching(context.db, offeredHomes.employeeId, search),
  );

async function setHomeZones(context: AuditingContext, zones: (Place & { employeeId: string; radiusM: number })[]) {
  const { db, clock } = context;
  const ids = zones.map(({ employeeId }) => employeeId);
  await db.delete(offeredHomes).where(isAmong(offeredHomes.employeeId, ids));
  await insertAll(
    db,
    homeZones,
    zones.map((zone) => ({ ...zone, setAt: clock.now() })),
    { overwrite: [homeZones.lat, homeZones.lng, homeZones.radiusM, homeZones.setAt] },
  );
  notePayAdded(db, 'home_zone', zones);
  const names = await namesById(db, ids);
  await auditPeople(
    context,
    zones.map(({ employeeId, radiusM }) => ({ employeeId, subject: names.get(employeeId), after: { radiusM } })),
    { action: homeZoneApi.approve.summary, summary: { peopleChanged: ids.length } },
  );
  await notify(
    context,
    ids.map((employeeId) => ({ employeeId, kind: 'profile', phrase: ['home_zone_set'] })),
  );
}

export const homeZoneHandlers = [
  handle(homeZoneApi.offer, async (context) => {
    const { db, clock, input, actor } = context;
    const { employeeId } = actor;
    const fromBrowser = actor.device?.browser ?? false;
    await findEmployee(db, employeeId, { lock: true });
    const atHome = (await loadArrangements(context, [employeeId])).filter(({ place }) => place === 'home');
    if (!atHome.length) throw conflict('no_remote_work', translatable('HR has not allowed you to clock in at home.'));
    const refusal = refusalAnywhere(input, atHome, fromBrowser);
    if (refusal === 'browser_not_allowed')
      throw conflict(refusal, translatable('Send your place from the Tapat phone app.'));
    if (refusal) throw conflict(refusal, REJECT_REASONS[refusal].advice);
    const { lat, lng, accuracyM } = input;
    await db.delete(offeredHomes).where(eq(offeredHomes.employeeId, employeeId));
    await db.insert(offeredHomes).values({ employeeId, lat, lng, accuracyM, fromBrowser, sentAt: clock.now() });
  }),

  handle(homeZoneApi.get, async ({ db, input: { id } }) => {
    const [zone = null] = await db.select().from(homeZones).where(eq(homeZones.employeeId, id));
    const [offered = null] = await db.select().from(offeredHomes).where(eq(offeredHomes.employeeId, id));
    return { employeeName: nameOf(await findEmployee(db, id)), zone, offered };
  }),

  handle(homeZoneApi.set, async (context) => {
    const employee = await findEmployee(context.db, context.input.id, { lock: true });
    await setHomeZones(context, [{ ...context.input, employeeId: employee.id }]);
  }),

  handle(homeZoneApi.remove, async (context) => {
    const { db, input, audit } = context;
    audit(about(await findEmployee(db, input.id)));
    const [{ affectedRows }] = await db.delete(homeZones).where(eq(homeZones.employeeId, input.id));
    if (affectedRows)
      await notify(context, [{ employeeId: input.id, kind: 'profile', phrase: ['remote_work_changed'] }]);
  }),

  handle(homeZoneApi.offered, async (context) => {
    const { db, input } = context;
    const chosen = isOfferInReach(context, input.search);
    const { rows, total } = await readPage(
      input,
      db
        .select({ offer: offeredHomes, name: employeeName, present: homeZones })
        .from(offeredHomes)
        .innerJoin(employees, eq(employees.id, offeredHomes.employeeId))
        .leftJoin(homeZones, eq(homeZones.employeeId, offeredHomes.employeeId))
        .where(chosen)
        .orderBy(offeredHomes.id),
      db.$count(offeredHomes, chosen),
    );
    return {
      rows: rows.map(({ offer, name, present }) => ({ ...offer, name, movedM: present && distanceM(present, offer) })),
      total,
    };
  }),

  handle(homeZoneApi.approve, async (context) => {
    const { search, only, except } = context.input;
    const chosen = and(
      isOfferInReach(context, search),
      only && inArray(offeredHomes.id, only),
      except && notInArray(offeredHomes.id, except),
    );
    const offers = await context.db.select().from(offeredHomes).where(chosen).for('update');
    refuseIfListChanged(context.input, offers);
    await setHomeZones(
      context,
      offers.map((offer) => ({ ...offer, radiusM: USUAL_RADIUS_M })),
    );
  }),

  handle(homeZoneApi.decline, async (context) => {
    const { db, input, audit } = context;
    const isIt = eq(offeredHomes.id, input.id);
    const [offer] = await db
      .select()
      .from(offeredHomes)
      .where(and(isIt, isOfferInReach(context)))
      .for('update');
    if (!offer)
      throw new ApiError(
        404,
        'not_found',
        'This place is no longer waiting. It was decided, or they sent a newer one.',
      );
    const { employeeId } = offer;
    audit(about(await findEmployee(db, employeeId)));
    await db.delete(offeredHomes).where(isIt);
    await notify(context, [{ employeeId, kind: 'profile', phrase: ['home_zone_declined', input.reason] }]);
  }),
];
