import { and, eq } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { employeeTerms } from '@/server/db/schema/employments';
import { payGroups } from '@/server/db/schema/pay-groups';
import { loadOfficeNames } from '@/server/features/offices/lookup';
import { type Group, GROUP_KINDS, kindOf } from '@/shared/api/groups';
import { invalid } from '@/shared/contract/api-error';

export async function loadPayGroupNames(db: Db) {
  const all = await db.select({ id: payGroups.id, name: payGroups.name }).from(payGroups);
  return new Map(all.map(({ id, name }) => [id, name]));
}

export async function withGroupNames<Row extends Group>(db: Db, rows: Row[]) {
  const names = new Map([...(await loadOfficeNames(db)), ...(await loadPayGroupNames(db))]);
  return rows.map((row) => {
    const kind = kindOf(row);
    return { ...row, groupName: `${GROUP_KINDS[kind]}: ${row.department ?? names.get(row[kind]!)}` };
  });
}

/** A department is only a name on people's timelines, so a misspelt one would quietly hold nobody. */
export async function refuseUnknownDepartments(db: Db, field: string, names: (string | null)[]) {
  for (const name of names.filter((one) => one !== null)) {
    const isNamed = and(eq(employeeTerms.term, 'department'), eq(employeeTerms.value, name));
    if (!(await db.$count(employeeTerms, isNamed)))
      throw invalid({ [field]: `Nobody is in a department called ${name}.` });
  }
}
