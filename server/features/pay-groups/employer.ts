import { and, eq, ne, or } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { employments, inPayGroupDuring } from '@/server/db/schema/employments';
import { type PayGroup, payPeriods } from '@/server/db/schema/pay-groups';
import { chooseEmployer, findEmployer, firstEmployerId, loadEmployers } from '@/server/features/company/employers';
import { ALL_TIME } from '@/shared/calendar';
import { invalid } from '@/shared/contract/api-error';

async function hasPeopleOrRuns(db: Db, { id }: PayGroup) {
  const isRun = or(ne(payPeriods.status, 'open'), ne(payPeriods.kind, 'regular'));
  const people = await db.$count(employments, inPayGroupDuring(id, ALL_TIME));
  const runs = await db.$count(payPeriods, and(eq(payPeriods.payGroupId, id), isRun));
  return people + runs > 0;
}

/** Whose a group is to be, once it is saved. */
export async function employerOfGroup(db: Db, named: string | null | undefined, before: PayGroup | undefined) {
  if (before && named && named !== before.employerId && (await hasPeopleOrRuns(db, before)))
    throw invalid({
      employerId: 'This group has people or runs, so its employer is fixed. Add a group there, and transfer them.',
    });
  await firstEmployerId(db);
  const active = (await loadEmployers(db)).filter(({ archived }) => !archived);
  return named ?? before?.employerId ?? chooseEmployer(active, null).id;
}

export async function refuseArchivedEmployer(db: Db, { employerId }: PayGroup) {
  const { name, archived } = await findEmployer(db, employerId);
  if (archived) throw invalid({ employerId: `${name} is archived. Restore it in Company settings first.` });
}
