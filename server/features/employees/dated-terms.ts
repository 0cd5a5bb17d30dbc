import { and, eq } from 'drizzle-orm';
import { insertAll } from '@/server/db/bulk';
import { employeeRates, employeeSchedules } from '@/server/db/schema/employees';
import { handle, type RequestContext } from '@/server/http/handler';
import { refuseMissingReferences } from '@/server/http/references';
import { termOn } from '@/server/rules/employee-terms';
import { questionsAboutRate } from '@/server/rules/rate-questions';
import { markFactsChanged } from '@/server/services/fact-changes';
import { notePayChanges } from '@/server/services/pay-changes/record';
import { askFirst, meansToCut } from '@/server/services/trial';
import { rateApi, scheduleApi } from '@/shared/api/employees';
import { addDays, type CalendarDate, earlierOf, inForceOn } from '@/shared/calendar';
import { conflict, invalid, notFound } from '@/shared/contract/api-error';
import { refuseAfterLastDay } from './after-leaving';
import { findHistory } from './history';
import { about, findEmployee, nameOf } from './lookup';
import { type DatedTable, nounOf } from './note-entries';
import { accessTo } from './record-access';
import { reviseEmployees } from './revise';
import { entriesSeen } from './seen-pay';
import { loadRates, loadSchedules } from './terms';

/** Takes an entry out of someone's rates or schedules, puts one in, or both. */
async function editHistory(
  { db, audit }: Pick<RequestContext, 'db' | 'audit'>,
  table: DatedTable,
  id: string,
  removedOn: CalendarDate | null,
  added?: DatedTable['$inferInsert'],
) {
  const noun = nounOf(table);
  const employee = await findEmployee(db, id, { lock: true });
  const entries = await db.select().from(table).where(eq(table.employeeId, id)).orderBy(table.from);
  const entryOn = (date: CalendarDate) => entries.find(({ from }) => from === date);
  if (removedOn && !entryOn(removedOn)) throw notFound(noun);
  if (removedOn && added && added.from !== removedOn && entryOn(added.from))
    throw invalid({ from: `Another ${noun} starts on this date.` });
  const { employments, terms } = await findHistory(db, id);
  if (added && entries.length) refuseAfterLastDay(employments, 'from', added.from);
  if (!added && entries.length === 1 && employee.payGroupId)
    throw conflict('in_use', `Someone in a pay group needs a ${noun}. Correct this one instead.`);

  const dates = [removedOn, added?.from].filter((date) => typeof date === 'string');
  for (const date of dates) await db.delete(table).where(and(eq(table.employeeId, id), eq(table.from, date)));
  if (added) {
    await refuseMissingReferences(db, table, added);
    await insertAll(db, table, [added]);
  }
  const earliest = dates.reduce(earlierOf);
  // The first entry also covers the days before it.
  const touchesFirst = entries.every(({ from }) => earliest <= from);
  const { hiredOn } = employments[0]!;
  await markFactsChanged(db, [id], touchesFirst ? earlierOf(earliest, hiredOn) : earliest);
  await reviseEmployees(db, [id]);
  const change = { before: inForceOn(entries, removedOn ?? earliest), after: added };
  notePayChanges(db, noun, [change]);
  const movingBetween = [...dates, addDays(earliest, -1)].map((date) => termOn(terms, 'payGroupId', date));
  audit({ ...about(employee), ...change, movingBetween });
}

export const datedTermHandlers = [
  handle(rateApi.list, async (context) => {
    const { db, input } = context;
    const rates = (await loadRates(db, [input.id])).get(input.id) ?? [];
    return entriesSeen(await accessTo(context, input.id), await findHistory(db, input.id), 'rate', rates);
  }),
  handle(rateApi.set, async ({ input: { id, corrects, ...rate }, ...context }) => {
    const { db } = context;
    await editHistory(context, employeeRates, id, corrects, { ...rate, employeeId: id });
    const others = (await loadRates(db, [id])).get(id)!.filter(({ from }) => from !== rate.from);
    askFirst(db, ...questionsAboutRate(nameOf(await findEmployee(db, id)), others, rate));
    meansToCut(db);
  }),
  handle(rateApi.remove, ({ input, ...context }) => editHistory(context, employeeRates, input.id, input.from)),

  handle(scheduleApi.list, async ({ db, input }) => (await loadSchedules(db, [input.id])).get(input.id) ?? []),
  handle(scheduleApi.set, ({ input: { id, corrects, ...schedule }, ...context }) =>
    editHistory(context, employeeSchedules, id, corrects, { ...schedule, employeeId: id }),
  ),
  handle(scheduleApi.remove, ({ input, ...context }) => editHistory(context, employeeSchedules, input.id, input.from)),
];
