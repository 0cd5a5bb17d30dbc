import { eq } from 'drizzle-orm';
import { insertAll } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { roleGrants } from '@/server/db/schema/access';
import { about, findEmployee } from '@/server/features/employees/lookup';
import { handle } from '@/server/http/handler';
import { permissionsOfRole } from '@/server/services/access';
import { SEES_POSTED_PAY } from '@/shared/access';
import { accessApi, type Grant } from '@/shared/api/access';
import { invalid } from '@/shared/contract/api-error';

async function checkGrant(db: Db, { role, reach }: Grant, path: string) {
  const permissions = await permissionsOfRole(db, role);
  const seesPay = SEES_POSTED_PAY.some((permission) => permissions.includes(permission));
  if (seesPay && (reach === 'offices' || reach === 'departments'))
    throw invalid({ [`${path}.reach`]: 'A role that sees pay is held for whole pay groups or employers.' });
}

export const grantHandlers = [
  handle(accessApi.mine, async ({ caller }) => ({ access: caller.access })),

  handle(accessApi.setRoles, async ({ db, input: { id, grants }, audit }) => {
    const employee = await findEmployee(db, id, { lock: true });
    for (const [index, grant] of grants.entries()) await checkGrant(db, grant, `grants.${index}`);
    await db.delete(roleGrants).where(eq(roleGrants.employeeId, id));
    await insertAll(
      db,
      roleGrants,
      grants.map((grant) => ({ ...grant, employeeId: id })),
    );
    audit({ ...about(employee), after: { grants } });
  }),
];
