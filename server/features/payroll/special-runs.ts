import { eq, max } from 'drizzle-orm';
import type { z } from 'zod';
import { newId } from '@/server/db/columns';
import type { Db } from '@/server/db/connection';
import { payPeriods } from '@/server/db/schema/pay-groups';
import { findPayGroup } from '@/server/features/pay-groups/periods';
import { type payrollApi, usualYearOfRun } from '@/shared/api/payroll';
import { invalid } from '@/shared/contract/api-error';
import { whyOutOfTurn } from './turn';

/** Adds a 13th-month or off-cycle run. */
export async function addSpecialRun(db: Db, wanted: z.output<typeof payrollApi.addRun.input>) {
  const { kind, payDate } = wanted;
  const group = await findPayGroup(db, wanted.payGroupId, { lock: true });
  const year = kind === 'thirteenth_month' ? (wanted.year ?? usualYearOfRun(payDate)) : null;
  const run = { ...wanted, year, id: newId(), start: payDate, end: payDate };
  if (payDate < group.firstPeriodStart) throw invalid({ payDate: 'This is before the group’s first period.' });
  const outOfTurn = await whyOutOfTurn(db, { ...run, group });
  if (outOfTurn) throw invalid({ payDate: outOfTurn });
  const [last] = await db
    .select({ number: max(payPeriods.runNumber) })
    .from(payPeriods)
    .where(eq(payPeriods.payGroupId, group.id));
  await db.insert(payPeriods).values({ ...run, runNumber: (last?.number ?? 0) + 1 });
  return { ...run, group };
}
