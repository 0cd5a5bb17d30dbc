import { and, isNotNull } from 'drizzle-orm';
import { holdsARole, roleGrants } from '@/server/db/schema/access';
import { employees } from '@/server/db/schema/employees';
import { isActiveOn } from '@/server/db/schema/employments';
import { accessFrom } from '@/server/services/access';
import { type Context, today } from '@/server/services/context';
import { reachedAmong } from '@/server/services/reach';
import { holds, OWNERS_ACCESS, type Permission } from '@/shared/access';
import { groupBy } from '@/shared/collections';

/** Gives, for any of these requesters, the other staff who hold a permission over them all: usually, to manage requests. */
export async function loadHr(context: Context, requesterIds: string[], needs: Permission = 'leave') {
  const { db } = context;
  const staff = await db
    .select({ id: employees.id, email: employees.email, role: employees.role })
    .from(employees)
    .where(and(holdsARole, isActiveOn(today(context))));
  const grants = groupBy(
    await db.select().from(roleGrants).where(isNotNull(roleGrants.employeeId)),
    ({ employeeId }) => employeeId,
  );
  const officers: { id: string; email: string | null; reaches: (id: string) => boolean }[] = [];
  for (const { id, email, role } of staff) {
    const access = role === 'admin' ? OWNERS_ACCESS : await accessFrom(db, grants.get(id) ?? []);
    if (!holds(access, needs)) continue;
    officers.push({
      id,
      email,
      reaches: await reachedAmong({ db, caller: { id, access, needs } }, requesterIds),
    });
  }
  return (...some: string[]) => officers.filter(({ id, reaches }) => !some.includes(id) && some.every(reaches));
}
