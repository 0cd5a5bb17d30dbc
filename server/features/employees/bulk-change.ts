import { insertAll } from '@/server/db/bulk';
import { employeeRates, employees, employeeSchedules } from '@/server/db/schema/employees';
import { handle } from '@/server/http/handler';
import { refuseMissingReferences } from '@/server/http/references';
import { writeAuditEntries } from '@/server/services/audit';
import { type Context, today } from '@/server/services/context';
import { accessAmong, reachOf } from '@/server/services/reach';
import { askFirst, shareToTry } from '@/server/services/trial';
import { noteChangedFields, undoably, watchPeople } from '@/server/services/undo/record';
import { ANY_STAFF, SEES_PAY } from '@/shared/access';
import { DEFAULT_TERMS } from '@/shared/api/employments';
import { type BulkChange, workforceApi } from '@/shared/api/workforce';
import { addDays, inForceOn } from '@/shared/calendar';
import { idsOf } from '@/shared/collections';
import { ApiError, forbidden } from '@/shared/contract/api-error';
import { countOf } from '@/shared/format';
import { partsHolding } from '@/shared/record-parts';
import { changesSchedule, type DatedChange, type Plan, planChange, questionsAbout } from './bulk-plan';
import { aboutAll, listChosenIds, lockChosenPeople } from './chosen-people';
import { loadHistories } from './history';
import { guardingMoves } from './moves';
import { noteNewEntries } from './note-entries';
import { setPayMethod } from './pay-methods';
import { asRecordChange, refuseOthersFields } from './record-access';
import { reviseEmployees } from './revise';
import { setOffices, startTerms } from './save-terms';
import { entriesSeen } from './seen-pay';
import { setSupervisors } from './supervisors';
import { changedTerms, changeTerms, findOpenPayGroup } from './write-terms';

/** A supervisor who was chosen along with their team keeps their own. */
const getsSupervisor = (person: Plan['person'], supervisorId: string | null) =>
  supervisorId !== null && supervisorId !== person.id && supervisorId !== person.supervisorId;

/** The kind of rate counts only beside a rate. */
const fieldsSetBy = ({ rateKind, ...change }: Omit<BulkChange, 'people'>) =>
  Object.entries(change).flatMap(([field, value]) => ([value ?? []].flat().length ? field : []));

/** A raise builds on the rate of the day before, which for someone who has just moved is their old pay group's. */
async function refuseRaisingHiddenRates(context: Context, plans: Plan[], { raisePercent, effectiveFrom }: DatedChange) {
  if (!raisePercent || reachOf(context, SEES_PAY) === 'everyone') return;
  const historyOf = await loadHistories(
    context.db,
    plans.map(({ person }) => person.id),
  );
  for (const { person, old } of plans) {
    const seen = entriesSeen(context.caller.access, historyOf(person.id), 'rate', old.rates);
    if (!seen.includes(inForceOn(old.rates, addDays(effectiveFrom, -1))!))
      throw forbidden(
        `${person.name} was in another pay group on the day before. Choose a later day, or leave them out.`,
      );
  }
}

async function saveChange(context: Context, plans: Plan[], change: Omit<BulkChange, 'people'>) {
  const { db } = context;
  const { officeIds, payGroupId, supervisorId, payMethod } = change;
  const effectiveFrom = change.effectiveFrom ?? today(context);
  const ids = plans.map(({ person }) => person.id);
  const rates = plans.flatMap(({ person, old, rate: terms }) => (terms ? { person, terms, isFirst: !old.rate } : []));
  const schedules = plans.flatMap(({ person, old, schedule: terms }) =>
    terms ? { person, terms, isFirst: !old.schedule } : [],
  );
  await watchPeople(db, ids);
  for (const id of ids) noteChangedFields(db, id, fieldsSetBy(change));
  await startTerms(db, employeeRates, effectiveFrom, rates);
  const laterRates = plans.flatMap((plan) => plan.laterRates);
  await noteNewEntries(db, employeeRates, laterRates);
  await insertAll(db, employeeRates, laterRates, { overwrite: [employeeRates.amount] });
  await startTerms(db, employeeSchedules, effectiveFrom, schedules);
  await insertAll(
    db,
    employeeSchedules,
    plans.flatMap(({ laterSchedules }) => laterSchedules),
    { overwrite: [employeeSchedules.shiftId, employeeSchedules.restDays] },
  );
  if (officeIds.length) await setOffices(db, ids, officeIds);
  const changes = changedTerms({ officeIds, payGroupId }, DEFAULT_TERMS);
  await changeTerms(
    context,
    ids.map((id) => ({ id, changes })),
    change.effectiveFrom,
  );
  await setSupervisors(
    context,
    plans.flatMap(({ person }) => (getsSupervisor(person, supervisorId) ? { id: person.id, supervisorId } : [])),
  );
  if (payMethod) await setPayMethod(context, ids, payMethod);
  await reviseEmployees(db, ids);
}

function describeForAudit(
  { person, old, rate, schedule }: Plan,
  { officeIds, payGroupId, supervisorId, payMethod, effectiveFrom }: DatedChange,
) {
  const before = {
    rate: old.rate?.amount,
    rateKind: old.rate?.kind,
    shiftId: old.schedule?.shiftId,
    restDays: old.schedule?.restDays,
    officeIds: old.officeIds,
    payGroupId: person.payGroupId,
    supervisorId: person.supervisorId,
    payMethod: person.payMethod,
  };
  const after = {
    ...before,
    ...(rate && { rate: rate.amount, rateKind: rate.kind }),
    ...schedule,
    ...(officeIds.length && { officeIds }),
    ...(payGroupId && { payGroupId }),
    ...(payMethod && { payMethod }),
    ...(getsSupervisor(person, supervisorId) && { supervisorId }),
    effectiveFrom,
  };
  return { ...aboutAll([person]), before, after };
}

const describeLaterRates = ({ person, old, laterRates }: Plan) =>
  laterRates.map(({ from, amount }) => ({
    ...aboutAll([person]),
    before: { rate: old.rates.find((rate) => rate.from === from)?.amount },
    after: { rate: amount, effectiveFrom: from },
  }));

export const bulkChangeHandler = handle(workforceApi.change, async (context) => {
  const { db, actor, audit } = context;
  const { people, ...asked } = context.input;
  const change = { ...asked, effectiveFrom: asked.effectiveFrom ?? today(context) };
  const { shiftId, officeIds, payGroupId, supervisorId, payMethod, rate, rateKind, raisePercent } = change;
  if (!(changesSchedule(change) || officeIds.length || payGroupId || supervisorId || payMethod || rate || raisePercent))
    throw new ApiError(422, 'invalid', 'Choose at least one thing to change.');
  await refuseMissingReferences(db, employeeSchedules, { shiftId });
  if (payGroupId) await findOpenPayGroup(db, payGroupId);

  const share = await shareToTry(db, change.effectiveFrom, () => listChosenIds(context, people));
  const chosen = await lockChosenPeople(context, share ? { ...people, only: share, count: share.length } : people);
  const fields = fieldsSetBy(asked);
  const accessOf = await accessAmong(context, idsOf(chosen));
  for (const { id, name } of chosen) refuseOthersFields(accessOf(id), fields, name);
  await refuseMissingReferences(db, employees, { supervisorId });
  const plans = await planChange(db, chosen, change, today(context));
  await refuseRaisingHiddenRates(context, plans, change);
  for (const plan of plans) askFirst(db, ...questionsAbout(plan, change));
  const { undoId } = await undoably(context, { kind: 'bulk_change' }, () =>
    guardingMoves(context, idsOf(chosen), () => saveChange(context, plans, asked)),
  );

  // Each person's own history shows what they had before.
  const action = 'Change employee in bulk';
  await writeAuditEntries(
    context,
    plans
      .flatMap((plan) => [...describeLaterRates(plan), describeForAudit(plan, change)])
      .map((entry) => ({ ...asRecordChange(entry), action, actorId: actor.employeeId })),
  );
  audit({
    subject: countOf(plans.length, 'employee'),
    seenWith: partsHolding(fields).includes('pay') ? SEES_PAY : ANY_STAFF,
    after: { ...change, rateKind: rate && rateKind },
  });
  return { done: plans.length, leftOut: chosen.length - plans.length, undoId };
});
