import { eq, isNotNull } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { facePolicies, headTurnOffices } from '@/server/db/schema/face-checks';
import { offices } from '@/server/db/schema/offices';
import { about, findEmployee } from '@/server/features/employees/lookup';
import { handle } from '@/server/http/handler';
import { notePayChanges } from '@/server/services/pay-changes/record';
import { faceCheckApi } from '@/shared/api/face-check';
import { notFound } from '@/shared/contract/api-error';

export type FacePolicy = Omit<typeof facePolicies.$inferSelect, 'employeeId'>;

export async function facePolicyOf(db: Db, employeeId: string): Promise<FacePolicy> {
  const [policy] = await db.select().from(facePolicies).where(eq(facePolicies.employeeId, employeeId));
  return policy ?? { check: 'selfie', reason: null, turnOwed: false };
}

/** Locks a row of its own, because posting a payroll holds every employee's row for seconds. */
export async function lockFacePolicy(db: Db, employeeId: string) {
  await db.insert(facePolicies).values({ employeeId }).onDuplicateKeyUpdate({ set: { employeeId } });
  return facePolicyOf(db, employeeId);
}

export const saveFacePolicy = (db: Db, employeeId: string, changes: Partial<FacePolicy>) =>
  db
    .insert(facePolicies)
    .values({ employeeId, ...changes })
    .onDuplicateKeyUpdate({ set: changes });

export const policyHandlers = [
  handle(faceCheckApi.get, ({ db, input }) => facePolicyOf(db, input.id)),

  handle(faceCheckApi.set, async ({ db, input: { id, ...after }, audit }) => {
    const employee = await findEmployee(db, id, { lock: true });
    const { check, reason } = await facePolicyOf(db, id);
    audit({ ...about(employee), before: { check, reason }, after });
    await saveFacePolicy(db, id, { ...after, turnOwed: false });
    notePayChanges(db, 'face_check', [{ before: { employeeId: id, check }, after: { ...after, employeeId: id } }]);
  }),

  handle(faceCheckApi.offices, ({ db }) =>
    db
      .select({
        id: offices.id,
        name: offices.name,
        required: isNotNull(headTurnOffices.officeId).mapWith((value) => Number(value) === 1),
      })
      .from(offices)
      .leftJoin(headTurnOffices, eq(headTurnOffices.officeId, offices.id))
      .where(eq(offices.archived, false))
      .orderBy(offices.name),
  ),

  handle(faceCheckApi.setOffice, async ({ db, input: { id: officeId, required }, audit }) => {
    const [office] = await db.select().from(offices).where(eq(offices.id, officeId));
    if (!office) throw notFound('office');
    const itsRow = eq(headTurnOffices.officeId, officeId);
    audit({ subject: office.name, before: { required: (await db.$count(headTurnOffices, itsRow)) > 0 } });
    if (required) await db.insert(headTurnOffices).ignore().values({ officeId });
    else await db.delete(headTurnOffices).where(itsRow);
  }),
];
