import { and, eq, gt, inArray, lt, lte, notExists, or } from 'drizzle-orm';
import { alias } from 'drizzle-orm/mysql-core';
import { insertAll } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { employeeName, employeeRates, employees } from '@/server/db/schema/employees';
import { isActiveOn } from '@/server/db/schema/employments';
import { aboutAll, lockChosenPeople } from '@/server/features/employees/chosen-people';
import { employeesMatching } from '@/server/features/employees/filters';
import { loadHistories } from '@/server/features/employees/history';
import { noteNewEntries } from '@/server/features/employees/note-entries';
import { reviseEmployees } from '@/server/features/employees/revise';
import { loadWageFacts } from '@/server/features/employees/wage-facts';
import { writeTerms } from '@/server/features/employees/write-terms';
import { loadLaw } from '@/server/features/law/tables';
import { loadCatalogue, loadHeldItems } from '@/server/features/pay-catalogue/held-items';
import { type Feature, handle } from '@/server/http/handler';
import { employmentOn } from '@/server/rules/employment';
import { isWageOrderCola } from '@/server/rules/pay/items/regular-allowances';
import { leastRateEarning } from '@/server/rules/pay/rates';
import { raisesToMinimum } from '@/server/rules/pay/wage-raises';
import { writeAuditEntries } from '@/server/services/audit';
import { type Context, today } from '@/server/services/context';
import { markFactsChanged } from '@/server/services/fact-changes';
import { inReach } from '@/server/services/reach';
import { mapInTurns } from '@/server/services/turns';
import { undoably, watchPeople } from '@/server/services/undo/record';
import { RATE_KINDS } from '@/shared/api/employees';
import type { Law } from '@/shared/api/law';
import { NORMAL_DAY_MIN } from '@/shared/api/shifts';
import { wageRaiseApi } from '@/shared/api/wage-raises';
import type { ChosenPeople } from '@/shared/api/workforce';
import type { CalendarDate } from '@/shared/calendar';
import { batchesOf, codesOf, groupBy, idsOf } from '@/shared/collections';

const PEOPLE_PER_READ = 500;
const MOST_DAYS_PER_YEAR = 396;
const ROUNDED_UP = 'Paid the minimum wage, rounded up to the centavo';

/** Spares reading everyone whose rates, from today on, are above any minimum on any schedule. */
function mayBeUnderMinimum(db: Db, law: Law, date: CalendarDate) {
  const { employeeId, from, kind, amount } = employeeRates;
  const highest = Math.max(...law.minimumWages.map(({ daily }) => daily));
  const isLow = codesOf(RATE_KINDS).map((each) =>
    and(eq(kind, each), lt(amount, leastRateEarning(highest, each, MOST_DAYS_PER_YEAR, NORMAL_DAY_MIN))),
  );
  const later = alias(employeeRates, 'later');
  const replacements = db
    .select({ from: later.from })
    .from(later)
    .where(and(eq(later.employeeId, employeeId), gt(later.from, from), lte(later.from, date)));
  return inArray(
    employees.id,
    db
      .select({ employeeId })
      .from(employeeRates)
      .where(and(or(...isLow), notExists(replacements))),
  );
}

async function loadUnderMinimum(context: Context, filters: Omit<ChosenPeople, 'count'>) {
  const { db } = context;
  const date = today(context);
  const law = await loadLaw(db);
  const colas = (await loadCatalogue(db)).filter(({ terms }) => terms.some(isWageOrderCola));
  const candidates = await db
    .select({ id: employees.id, name: employeeName })
    .from(employees)
    .where(
      and(isActiveOn(date), inReach(context), mayBeUnderMinimum(db, law, date), ...employeesMatching(filters, context)),
    )
    .orderBy(employees.lastName, employees.firstName, employees.id);
  const people = [];
  for (const batch of batchesOf(candidates, PEOPLE_PER_READ)) {
    const ids = idsOf(batch);
    const [factsOf, historyOf, heldBy] = await Promise.all([
      loadWageFacts(db, ids),
      loadHistories(db, ids),
      loadHeldItems(db, colas, ids),
    ]);
    const checked = await mapInTurns(batch, (person) => {
      const { employments, terms } = historyOf(person.id);
      const employment = { ...employmentOn(employments, date), terms };
      const payItems = { person: { id: person.id, employments, terms }, held: heldBy(person.id) };
      return { ...person, raises: raisesToMinimum({ ...factsOf(person.id), employment, payItems }, law, date) };
    });
    people.push(...checked.filter(({ raises }) => raises.length));
  }
  return people;
}

const listHandler = handle(wageRaiseApi.list, async (context) => {
  const { search, offset, limit } = context.input;
  const people = await loadUnderMinimum(context, { search });
  return { rows: people.slice(offset, offset + limit), total: people.length };
});

const giveHandler = handle(wageRaiseApi.give, async (context) => {
  const { db, input, actor, audit } = context;
  const only = idsOf(await loadUnderMinimum(context, input));
  await lockChosenPeople(context, { only, count: input.count });
  // Read again under the lock, so that a raise which a colleague has just given is never cut.
  const people = await loadUnderMinimum(context, { only });
  const raises = people.flatMap((person) =>
    person.raises.map((raise) => ({ ...raise, employeeId: person.id, person })),
  );
  const rates = raises.map(({ employeeId, from, kind, amount }) => ({ employeeId, from, kind, amount }));
  const { undoId } = await undoably(context, { kind: 'wage_raise' }, async () => {
    await watchPeople(db, idsOf(people));
    await noteNewEntries(db, employeeRates, rates);
    await insertAll(db, employeeRates, rates, { overwrite: [employeeRates.amount] });
    for (const [from, alike] of groupBy(raises, (raise) => raise.from))
      await markFactsChanged(
        db,
        alike.map(({ employeeId }) => employeeId),
        from,
      );
    await writeTerms(
      context,
      raises
        .filter(({ needsExemption }) => needsExemption)
        .map(({ employeeId, from }) => ({
          employeeId,
          from,
          term: 'minimumWage',
          value: 'exempt',
          reason: ROUNDED_UP,
        })),
    );
    await reviseEmployees(db, idsOf(people));
  });

  await writeAuditEntries(
    context,
    raises.map(({ person, from, before, amount, source }) => ({
      ...aboutAll([person]),
      action: 'Raise employee to the minimum wage',
      actorId: actor.employeeId,
      before: { rate: before },
      after: { rate: amount, from, reason: source },
    })),
  );
  audit({ subject: aboutAll(people).subject });
  return { done: people.length, undoId };
});

export const wageRaises: Feature = { handlers: [listHandler, giveHandler] };
