import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { createScratchDatabase } from '@/dev/server/database';
import { connect } from '@/server/db/connection';
import { migrateDatabase } from '@/server/db/migrate';
import { payslips } from '@/server/db/schema/payslips';
import { restoreRelease } from './earlier-releases';

test('the problems that release 1.1.0 stored as bits become their codes', async () => {
  const database = await createScratchDatabase();
  const { db, close } = connect(database.url);
  onTestFinished(() => close().then(database.drop));
  await restoreRelease(database.url, '1.1.0');
  await db.execute(sql`update payslips set problem_kinds = 0`);
  await db.execute(sql`update payslips set problem_kinds = ${1 + 2 ** 6 + 2 ** 16} order by id limit 1`);

  await migrateDatabase(database.url);
  expect(await db.select({ kinds: payslips.problemKinds }).from(payslips).orderBy(payslips.id).limit(2)).toEqual([
    { kinds: ['missing_punch', 'missing_number', 'no_opening'] },
    { kinds: [] },
  ]);
});
