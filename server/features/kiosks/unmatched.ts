import { and, eq, getTableColumns, inArray, isNotNull, isNull, or } from 'drizzle-orm';
import { readPage } from '@/server/db/paging';
import { employeeOffices, employees } from '@/server/db/schema/employees';
import { kiosks, unmatchedKioskPunches as unmatched } from '@/server/db/schema/kiosks';
import { offices } from '@/server/db/schema/offices';
import { about, findEmployee, namesById } from '@/server/features/employees/lookup';
import { facePolicyOf } from '@/server/features/enrolment/policy';
import { findPeriod } from '@/server/features/pay-groups/periods';
import { storePunches } from '@/server/features/punches/intake';
import { madeByPeriodEnd } from '@/server/features/punches/period-end';
import { handle } from '@/server/http/handler';
import type { Context } from '@/server/services/context';
import { storePhoto } from '@/server/services/media-store';
import { notify } from '@/server/services/messages';
import { ofPeopleInReach, reachedAmong, refuseOutOfReach } from '@/server/services/reach';
import type { Needed } from '@/shared/access';
import { unmatchedKioskPunchApi } from '@/shared/api/kiosks';
import { idsOf } from '@/shared/collections';
import { conflict, notFound } from '@/shared/contract/api-error';
import { atWholeOfficesInReach } from './managing';

export const NO_EVIDENCE = { selfie: null, lat: null, lng: null, accuracyM: null, distanceM: null };

/** For whoever looks after the kiosk's office, or the person whom the selfie looks like. */
function isInReach(context: Context, needed?: Needed) {
  const atOffices = atWholeOfficesInReach(context, needed);
  if (!atOffices) return undefined;
  const theirKiosks = context.db
    .select({ id: kiosks.id })
    .from(kiosks)
    .innerJoin(offices, eq(offices.id, kiosks.officeId))
    .where(atOffices);
  return or(inArray(unmatched.kioskId, theirKiosks), ofPeopleInReach(context, unmatched.employeeId, needed));
}

/** Gives the punch as it was, and leaves only enough of it to know a second sending. */
async function takeOffList(context: Context, id: string) {
  const { db } = context;
  const [punch] = await db
    .select()
    .from(unmatched)
    .where(and(eq(unmatched.id, id), isInReach(context)))
    .for('update');
  if (!punch) throw notFound('punch');
  if (punch.decided) throw conflict('already_decided', 'Someone has already accepted or discarded this punch.');
  await db
    .update(unmatched)
    .set({ ...NO_EVIDENCE, employeeId: null, decided: true })
    .where(eq(unmatched.id, id));
  return punch;
}

export const unmatchedHandlers = [
  handle(unmatchedKioskPunchApi.list, async (context) => {
    const { db, input } = context;
    const waiting = and(eq(unmatched.decided, false), isInReach(context));
    const { selfie, ...columns } = getTableColumns(unmatched);
    const { rows, total } = await readPage(
      input,
      db
        .select({ ...columns, kioskName: kiosks.name, revokedAt: kiosks.revokedAt, officeName: offices.name })
        .from(unmatched)
        .innerJoin(kiosks, eq(kiosks.id, unmatched.kioskId))
        .innerJoin(offices, eq(offices.id, kiosks.officeId))
        .where(waiting)
        .orderBy(unmatched.at, unmatched.id),
      db.$count(unmatched, waiting),
    );
    const likelyIds = rows.flatMap(({ employeeId }) => employeeId ?? []);
    const [names, isReached, withSelfie] = await Promise.all([
      namesById(db, likelyIds),
      reachedAmong(context, likelyIds),
      db
        .select({ id: unmatched.id })
        .from(unmatched)
        .where(and(inArray(unmatched.id, idsOf(rows)), isNotNull(selfie), isInReach(context, 'selfies')))
        .then(idsOf),
    ]);
    const shown = rows.map(({ employeeId, revokedAt, ...punch }) => ({
      ...punch,
      fromRevokedKiosk: revokedAt !== null && revokedAt <= punch.receivedAt,
      looksLike: employeeId && isReached(employeeId) ? { id: employeeId, name: names.get(employeeId)! } : null,
      selfieUrl: withSelfie.includes(punch.id) ? unmatchedKioskPunchApi.selfie.path.replace(':id', punch.id) : null,
    }));
    return { rows: shown, total };
  }),

  // One whose face nobody was found for may be anyone's who works at that office.
  handle(unmatchedKioskPunchApi.ofRun, async ({ db, input }) => {
    const { payGroupId, end } = await findPeriod(db, input.id);
    const members = db.select({ id: employees.id }).from(employees).where(eq(employees.payGroupId, payGroupId));
    const theirKiosks = db
      .select({ id: kiosks.id })
      .from(kiosks)
      .innerJoin(employeeOffices, eq(employeeOffices.officeId, kiosks.officeId))
      .where(inArray(employeeOffices.employeeId, members));
    const mayBeTheirs = or(
      inArray(unmatched.employeeId, members),
      and(isNull(unmatched.employeeId), inArray(unmatched.kioskId, theirKiosks)),
    );
    const isUnpaid = and(eq(unmatched.decided, false), madeByPeriodEnd(unmatched, end));
    return { waiting: await db.$count(unmatched, and(isUnpaid, mayBeTheirs)) };
  }),

  handle(unmatchedKioskPunchApi.selfie, async (context) => {
    const [punch] = await context.db
      .select()
      .from(unmatched)
      .where(and(eq(unmatched.id, context.input.id), isInReach(context)));
    if (!punch?.selfie) throw notFound('photo');
    return { type: 'image/jpeg', body: punch.selfie };
  }),

  handle(unmatchedKioskPunchApi.assign, async (context) => {
    const { db, audit } = context;
    const { id, employeeId, reason } = context.input;
    await refuseOutOfReach(context, employeeId);
    const employee = await findEmployee(db, employeeId);
    const { selfie, typedNo, decided, ...punch } = await takeOffList(context, id);
    const { type, at } = punch;
    const [kiosk] = await db.select().from(kiosks).where(eq(kiosks.id, punch.kioskId));
    const keepsSelfie = selfie && (await facePolicyOf(db, employeeId)).check !== 'exempt';
    const selfieId = keepsSelfie ? await storePhoto(context, employeeId, 'selfie', selfie) : null;
    await storePunches(db, [
      { ...punch, employeeId, selfieId, officeId: kiosk!.officeId, status: 'accepted', source: 'kiosk', note: reason },
    ]);
    audit({ ...about(employee), after: { type, at, typedNumber: typedNo, reason } });
    await notify(context, [
      {
        employeeId,
        kind: 'punch',
        subjectId: id,
        phrase: ['punch_overruled', 'accepted', type, at.toISOString(), reason],
      },
    ]);
  }),

  handle(unmatchedKioskPunchApi.discard, async (context) => {
    const { typedNo, type, at } = await takeOffList(context, context.input.id);
    context.audit({ after: { type, at, typedNumber: typedNo } });
  }),
];
