import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { createScratchDatabase } from '@/dev/server/database';
import { newId } from '@/server/db/columns';
import { connect } from '@/server/db/connection';
import { migrateDatabase } from '@/server/db/migrate';
import { leaveTypes } from '@/server/db/schema/leave';
import { sssClaims } from '@/server/db/schema/sss-benefits';
import { restoreRelease } from './earlier-releases';

test('release 1.1.0’s leave types get their kinds, and a claim keeps what it paid', async () => {
  const database = await createScratchDatabase();
  const { db, close } = connect(database.url);
  onTestFinished(() => close().then(database.drop));
  await restoreRelease(database.url, '1.1.0');
  await db.execute(sql`update leave_types set name = 'Baby time' where name = 'Maternity'`);
  await db.execute(sql`update leave_types set name = 'SICK LEAVE' where name = 'Spare'`);
  for (const name of ['Expanded Maternity', 'Sabbatical'])
    await db.execute(
      sql`insert into leave_types (id, name, paid, calendar_days, terms) values (${newId()}, ${name}, false, true, '[]')`,
    );
  await db.execute(
    sql`replace into maternity_claims
        select requests.id, 105, 7000000, (select min(id) from payslips)
        from requests join leave_types on leave_types.id = leave_type_id where name = 'Baby time'`,
  );
  const lines = [
    { code: 'maternity_benefit', amount: 70_000_00, sourceId: newId() },
    { code: 'maternity_top_up', amount: 26_425_00, sourceId: newId() },
  ];
  await db.execute(sql`update payslip_details set payslip_details.lines = ${JSON.stringify(lines)}`);

  await migrateDatabase(database.url);
  const types = await db.select({ name: leaveTypes.name, kind: leaveTypes.kind }).from(leaveTypes);
  expect(Object.fromEntries(types.map(({ name, kind }) => [name, kind]))).toEqual({
    'Baby time': 'maternity',
    'Expanded Maternity': 'maternity',
    Sabbatical: 'ordinary',
    'SICK LEAVE': 'sick',
    Vacation: 'ordinary',
  });
  expect(await db.select().from(sssClaims)).toMatchObject([
    { days: 105, paidDays: 105, sssBenefit: 70_000_00, paidBenefit: 70_000_00, paidTopUp: 26_425_00 },
  ]);
});
