import { insertAll } from '@/server/db/bulk';
import { employeeRates, employees, employeeSchedules } from '@/server/db/schema/employees';
import { handle } from '@/server/http/handler';
import { refuseMissingReferences } from '@/server/http/references';
import { writeAuditEntries } from '@/server/services/audit';
import { today } from '@/server/services/context';
import { markFactsChanged } from '@/server/services/fact-changes';
import { type BulkChange, workforceApi } from '@/shared/api/workforce';
import { addDays, type CalendarDate, earlierOf, inForceOn, laterOf } from '@/shared/calendar';
import { ApiError } from '@/shared/contract/api-error';
import { countOf } from '@/shared/format';
import { aboutAll, lockChosenPeople } from './chosen-people';
import { reviseEmployees, setOffices, startTerms } from './save-terms';
import { loadOfficeLinks, loadRates, loadSchedules } from './terms';

// Each of these gives undefined for no change, and null where the person lacks what the change builds on.
function newRate({ rate, rateKind, raisePercent }: BulkChange, old?: typeof employeeRates.$inferSelect) {
  if (rate) return { kind: rateKind, amount: rate };
  if (!raisePercent) return undefined;
  if (!old) return null;
  const basisPoints = Math.round(raisePercent * 100);
  return { kind: old.kind, amount: old.amount + Math.round((old.amount * basisPoints) / 10_000) };
}

function newSchedule(change: BulkChange, old?: typeof employeeSchedules.$inferSelect) {
  if (!change.shiftId && !change.restDays.length) return undefined;
  const shiftId = change.shiftId ?? old?.shiftId;
  return shiftId
    ? { shiftId, restDays: change.restDays.length ? change.restDays : (old?.restDays ?? ['sun' as const]) }
    : null;
}

export const bulkChangeHandler = handle(workforceApi.change, async (context) => {
  const { db, input } = context;
  const { shiftId, restDays, officeIds, payGroupId, rate, rateKind, raisePercent } = input;
  if (!(shiftId || restDays.length || officeIds.length || payGroupId || rate || raisePercent))
    throw new ApiError(422, 'invalid', 'Choose at least one thing to change.');
  await refuseMissingReferences(db, employeeSchedules, { shiftId });
  await refuseMissingReferences(db, employees, { payGroupId });

  const date = input.effectiveFrom ?? today(context);
  const chosen = await lockChosenPeople(context, input.people);
  const chosenIds = chosen.map(({ id }) => id);
  const [rates, schedules, links] = await Promise.all([
    loadRates(db, chosenIds),
    loadSchedules(db, chosenIds),
    loadOfficeLinks(db, chosenIds),
  ]);
  const plans = chosen.flatMap((person) => {
    const oldRate = inForceOn(rates.get(person.id) ?? [], addDays(date, -1));
    const oldSchedule = inForceOn(schedules.get(person.id) ?? [], date);
    const plan = {
      person,
      oldRate,
      oldSchedule,
      rate: newRate(input, oldRate),
      schedule: newSchedule(input, oldSchedule),
    };
    const payable = (plan.rate ?? oldRate) && (plan.schedule ?? oldSchedule);
    return plan.rate === null || plan.schedule === null || (payGroupId && !payable) ? [] : plan;
  });
  const people = plans.map(({ person }) => person);
  const ids = people.map(({ id }) => id);

  await startTerms(
    context,
    employeeRates,
    date,
    plans.flatMap(({ person, rate: terms }) => (terms ? { person, terms, isFirst: !rates.has(person.id) } : [])),
  );
  await startTerms(
    context,
    employeeSchedules,
    date,
    plans.flatMap(({ person, schedule: terms }) =>
      terms ? { person, terms, isFirst: !schedules.has(person.id) } : [],
    ),
  );
  // Starting terms in the past replaces those since. A change that only builds on them must not undo a later promotion or transfer.
  const replaced = <Entry extends { from: CalendarDate }>(history: Map<string, Entry[]>) =>
    people.flatMap(({ id, hiredOn }) =>
      (history.get(id) ?? []).filter(({ from }) => from > laterOf(date, hiredOn) && from <= today(context)),
    );
  if (raisePercent) await insertAll(db, employeeRates, replaced(rates));
  if (shiftId || restDays.length)
    await insertAll(
      db,
      employeeSchedules,
      replaced(schedules).map((later) => ({ ...later, ...newSchedule(input, later) })),
    );

  const since = earlierOf(date, today(context));
  if (officeIds.length) await setOffices(db, ids, officeIds, since);
  if (payGroupId) await markFactsChanged(db, ids, since);
  await reviseEmployees(db, ids, payGroupId ? { payGroupId } : {});

  // Each person's own history shows what they had before.
  await writeAuditEntries(
    context,
    plans.map(({ person, oldRate, oldSchedule, ...plan }) => {
      const before = {
        rate: oldRate?.amount,
        rateKind: oldRate?.kind,
        shiftId: oldSchedule?.shiftId,
        restDays: oldSchedule?.restDays,
        officeIds: links.get(person.id)?.map(({ officeId }) => officeId),
        payGroupId: person.payGroupId,
      };
      const after = {
        ...before,
        ...(plan.rate && { rate: plan.rate.amount, rateKind: plan.rate.kind }),
        ...plan.schedule,
        ...(officeIds.length && { officeIds }),
        ...(payGroupId && { payGroupId }),
        effectiveFrom: date,
      };
      return {
        ...aboutAll([person]),
        actorId: context.actor.employeeId,
        action: 'Change employee in bulk',
        before,
        after,
      };
    }),
  );
  context.audit({
    subject: countOf(people.length, 'employee'),
    after: {
      shiftId,
      restDays,
      officeIds,
      payGroupId,
      rate,
      rateKind: rate && rateKind,
      raisePercent,
      effectiveFrom: date,
    },
  });
  return { done: people.length, leftOut: chosen.length - people.length };
});
