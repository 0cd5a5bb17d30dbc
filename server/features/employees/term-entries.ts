import { and, eq } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { employeeTerms } from '@/server/db/schema/employments';
import { offices } from '@/server/db/schema/offices';
import { loadLaw } from '@/server/features/law/tables';
import { handle, type RequestContext } from '@/server/http/handler';
import { NO_LONGER_EXISTS } from '@/server/http/references';
import { entriesOf, entryOn, type TermEntry } from '@/server/rules/employee-terms';
import { usualWageDay, wageStatusOn } from '@/server/rules/pay/minimum-wage';
import { markFactsChanged } from '@/server/services/fact-changes';
import { notePayRemoved } from '@/server/services/pay-changes/record';
import { type Term, termApi } from '@/shared/api/employments';
import type { CalendarDate } from '@/shared/calendar';
import { invalid, notFound } from '@/shared/contract/api-error';
import { formatDate } from '@/shared/format';
import { formatPeso } from '@/shared/money';
import { refuseAfterLastDay } from './after-leaving';
import { keepMp2Account } from './contributions';
import { followHistory } from './follow-history';
import { findHistory, type History } from './history';
import { about, findEmployee } from './lookup';
import { accessTo, refuseOthersFields } from './record-access';
import { reviseEmployees } from './revise';
import { loadTerms } from './terms';
import { loadWageFacts } from './wage-facts';
import { writeTerms } from './write-terms';

async function refuseUnexplainedExemption(db: Db, id: string, history: History, entry: TermEntry) {
  const facts = (await loadWageFacts(db, [id]))(id);
  if (!facts.rates.length) return;
  const { needsReason, minimum } = wageStatusOn(
    { ...facts, employment: { terms: [...history.terms, entry] } },
    usualWageDay(facts.schedules, entry.from),
    await loadLaw(db),
  );
  if (needsReason)
    throw invalid({
      reason: `Their rate is above the minimum of ${formatPeso(minimum!.daily)}. Say why they are exempt.`,
    });
}

async function refuseUnfitEntry(db: Db, id: string, history: History, entry: TermEntry) {
  const { term, from, value } = entry;
  const { hiredOn } = history.employments[0]!;
  if (from < hiredOn) throw invalid({ from: `This is before their hire date, ${formatDate(hiredOn)}.` });
  refuseAfterLastDay(history.employments, 'from', from);
  if (!value) return;
  if (term === 'minimumWage') await refuseUnexplainedExemption(db, id, history, entry);
  if (term === 'homeOfficeId' && !(await db.$count(offices, eq(offices.id, String(value)))))
    throw invalid({ value: NO_LONGER_EXISTS });
  if (term !== 'payGroupId') return;
  const { rates, schedules } = (await loadTerms(db, [id]))(id);
  if (!rates.length || !schedules.length)
    throw invalid({ payGroupId: 'Someone in a pay group needs a rate and a shift.' });
}

/** Takes an entry out of one term's timeline, puts one in, or both. */
async function editTimeline(
  context: RequestContext,
  id: string,
  term: Term,
  removedOn: CalendarDate | null,
  added?: TermEntry,
  mp2Account?: string | null,
) {
  const { db } = context;
  const employee = await findEmployee(db, id, { lock: true });
  refuseOthersFields(await accessTo(context, id), [term]);
  const history = await findHistory(db, id);
  const startsOn = (date: CalendarDate) => entriesOf(history.terms, term).some(({ from }) => from === date);
  if (removedOn) {
    if (!startsOn(removedOn)) throw notFound('entry');
    if (added && added.from !== removedOn && startsOn(added.from))
      throw invalid({ from: 'Another change starts on this date.' });
    await db
      .delete(employeeTerms)
      .where(and(eq(employeeTerms.employeeId, id), eq(employeeTerms.term, term), eq(employeeTerms.from, removedOn)));
    notePayRemoved(db, 'term', [{ ...entryOn(history.terms, term, removedOn)!, employeeId: id }]);
    await markFactsChanged(db, [id], removedOn);
  }
  if (added) {
    await refuseUnfitEntry(db, id, history, added);
    if (term === 'mp2Savings' && added.value) await keepMp2Account(db, employee, mp2Account);
    await writeTerms(context, [{ ...added, employeeId: id }]);
  } else await followHistory(context, [id]);
  await reviseEmployees(db, [id]);

  const logged = (entry?: TermEntry) => entry && { [term]: entry.value, from: entry.from, reason: entry.reason };
  context.audit({
    ...about(employee),
    before: logged(entryOn(history.terms, term, removedOn ?? added!.from)),
    after: added && { ...logged(added), ...(term === 'mp2Savings' && mp2Account && { mp2Account }) },
  });
}

export const termHandlers = [
  handle(termApi.set, (context) => {
    const { id, corrects, mp2Account, ...entry } = context.input;
    return editTimeline(context, id, entry.term, corrects, entry, mp2Account);
  }),
  handle(termApi.remove, (context) => editTimeline(context, context.input.id, context.input.term, context.input.from)),
];
