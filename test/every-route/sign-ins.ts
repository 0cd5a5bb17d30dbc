import { eq, or } from 'drizzle-orm';
import { newId } from '@/server/db/columns';
import { holdsARole } from '@/server/db/schema/access';
import { signInAssists } from '@/server/db/schema/accounts';
import { authenticators } from '@/server/db/schema/authenticators';
import { employees } from '@/server/db/schema/employees';
import { appCodeAt } from '@/test/support/authenticator';

const SECRET = 'JBSWY3DPEHPK3PXPJBSWY3DPEHPK3PXP';

/** Gives all staff and the colleague one authenticator app, and has the owner's address wait to be confirmed. */
export async function prepareSignIns({ context: { db, clock } }, { admin, owner, colleague }) {
  const holders = await db
    .select()
    .from(employees)
    .where(or(holdsARole, eq(employees.id, colleague.id)));
  const app = { secret: SECRET, offeredSecret: SECRET, setUpAt: clock.now() };
  await db.insert(authenticators).values(holders.map(({ id }) => ({ ...app, employeeId: id })));
  const assist = { id: newId(), employeeId: owner.id, email: owner.email, helperId: admin.id };
  await db.insert(signInAssists).values({ ...assist, clearance: 'numbers', madeAt: clock.now() });
  return { assist, authenticatorCode: appCodeAt(SECRET, clock.now()) };
}
