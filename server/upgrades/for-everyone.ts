import { gt } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { employees } from '@/server/db/schema/employees';
import type { UpgradeStep } from '@/server/db/upgrade-steps';
import { idsOf } from '@/shared/collections';

const PEOPLE_AT_ONCE = 200;

export const stepForEveryone = (name: string, upgrade: (db: Db, ids: string[]) => Promise<void>): UpgradeStep => ({
  name,
  async runBatch(db, lastId) {
    const { id } = employees;
    const ids = idsOf(await db.select({ id }).from(employees).where(gt(id, lastId)).orderBy(id).limit(PEOPLE_AT_ONCE));
    if (!ids.length) return null;
    await upgrade(db, ids);
    return ids.at(-1)!;
  },
});
