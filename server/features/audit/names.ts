import { inArray } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { apiKeys } from '@/server/db/schema/access';
import { leaveTypes } from '@/server/db/schema/leave';
import { offices } from '@/server/db/schema/offices';
import { payItems } from '@/server/db/schema/pay-catalogue';
import { payGroups, payPeriods } from '@/server/db/schema/pay-groups';
import { shifts } from '@/server/db/schema/shifts';
import { loadEmployers } from '@/server/features/company/employers';
import { namesById } from '@/server/features/employees/lookup';
import { formatRange } from '@/shared/format';

/** What each of these ids is called today, whatever kind of record it is. */
export async function loadNames(db: Db, ids: string[]) {
  const [names, employers, periods, ...named] = await Promise.all([
    namesById(db, ids),
    loadEmployers(db),
    db.select().from(payPeriods).where(inArray(payPeriods.id, ids)),
    ...[offices, shifts, payGroups, payItems, leaveTypes, apiKeys].map((table) =>
      db.select({ id: table.id, name: table.name }).from(table).where(inArray(table.id, ids)),
    ),
  ]);
  for (const { id, name } of employers) names.set(id, name ?? 'Your company');
  for (const period of periods) names.set(period.id, formatRange(period));
  for (const { id, name } of named.flat()) names.set(id, name);
  return (id: string) => names.get(id) ?? '(deleted since)';
}
