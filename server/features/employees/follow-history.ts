import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import { BATCH_ROWS, insertAll } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { employeeOffices, employees } from '@/server/db/schema/employees';
import { employeeTerms, employments } from '@/server/db/schema/employments';
import { type PayGroup, payGroups } from '@/server/db/schema/pay-groups';
import { openingBalances } from '@/server/db/schema/pay-items';
import { entriesOf, termOn } from '@/server/rules/employee-terms';
import { employmentOwning } from '@/server/rules/employment';
import { payGroupRanges } from '@/server/rules/pay/paid-days';
import { atomically, type Context, today } from '@/server/services/context';
import { defineJob } from '@/server/services/jobs/queue';
import { batchesOf, byId, groupBy, idsOf } from '@/shared/collections';
import { invalid } from '@/shared/contract/api-error';
import { type History, loadHistories, shownDayOf } from './history';
import { findEmployee, nameOf } from './lookup';
import { reviseEmployees } from './revise';
import { loadOfficeLinks } from './terms';

/** An employment's pay groups belong to its employer. Until it is first paid, correcting the group corrects the employer. */
async function alignEmployers(db: Db, history: History, groups: Map<string, PayGroup>) {
  const corrected = new Map<string, string>();
  for (const employment of history.employments) {
    const { id, employeeId, position } = employment;
    const own = payGroupRanges({ ...employment, terms: history.terms }).flatMap(
      ({ payGroupId }) => groups.get(payGroupId ?? '') ?? [],
    );
    const foreign = own.find(({ employerId }) => employerId !== employment.employerId);
    if (!foreign) continue;
    const { employerId } = foreign;
    if (position || own.some((group) => group.employerId !== employerId))
      throw invalid({
        payGroupId: `${foreign.name} is another employer’s pay group. Transfer ${nameOf(await findEmployee(db, employeeId))} to move them there.`,
      });
    await db.update(employments).set({ employerId }).where(eq(employments.id, id));
    if (history.employments.length === 1)
      await db.update(openingBalances).set({ employerId }).where(eq(openingBalances.employeeId, employeeId));
    corrected.set(id, employerId);
  }
  return history.employments.map((each) => ({ ...each, employerId: corrected.get(each.id) ?? each.employerId }));
}

async function putHomeOfficeFirst(db: Db, employeeId: string, officeId: string) {
  await db
    .update(employeeOffices)
    .set({ position: sql`${employeeOffices.position} + 1` })
    .where(eq(employeeOffices.employeeId, employeeId));
  await insertAll(db, employeeOffices, [{ employeeId, officeId, position: 0 }], {
    overwrite: [employeeOffices.position],
  });
}

/** Checks these people's employments against their terms, and renews the copies of today's terms that lists read. */
export async function followHistory(context: Pick<Context, 'db' | 'clock'>, ids: string[]) {
  if (!ids.length) return;
  const { db } = context;
  const [historyOf, groups, links] = await Promise.all([
    loadHistories(db, ids),
    db.select().from(payGroups).then(byId),
    loadOfficeLinks(db, ids),
  ]);
  const copies = [];
  for (const id of new Set(ids)) {
    const history = historyOf(id);
    const { terms } = history;
    const day = shownDayOf(history, today(context));
    const { employerId } = employmentOwning(await alignEmployers(db, history, groups), today(context));
    copies.push({
      id,
      columns: {
        employerId,
        payGroupId: termOn(terms, 'payGroupId', day),
        department: termOn(terms, 'department', day),
        position: termOn(terms, 'position', day),
      },
    });

    // The list of offices has no date, so it may already begin with a home that is planned.
    const home = termOn(terms, 'homeOfficeId', day);
    const listedFirst = links.get(id)?.[0]?.officeId;
    const isPlanned = entriesOf(terms, 'homeOfficeId').some(({ from, value }) => from > day && value === listedFirst);
    if (home && home !== listedFirst && !isPlanned) await putHomeOfficeFirst(db, id, home);
  }
  for (const alike of groupBy(copies, ({ columns }) => JSON.stringify(columns)).values())
    await db
      .update(employees)
      .set(alike[0]!.columns)
      .where(inArray(employees.id, idsOf(alike)));
}

export const followPlannedTerms = defineJob({
  kind: 'follow-planned-terms',
  everySeconds: 600,
  async run(outer) {
    const { employeeId, term, planned, from } = employeeTerms;
    const isCopied = inArray(term, ['payGroupId', 'department', 'position', 'homeOfficeId']);
    const isDue = and(isCopied, eq(planned, true), lte(from, today(outer)));
    const due = idsOf(await outer.db.selectDistinct({ id: employeeId }).from(employeeTerms).where(isDue));
    for (const ids of batchesOf(due, BATCH_ROWS))
      await atomically(outer, async (context) => {
        await reviseEmployees(context.db, ids);
        await followHistory(context, ids);
        await context.db
          .update(employeeTerms)
          .set({ planned: false })
          .where(and(inArray(employeeId, ids), isDue));
      });
  },
});
