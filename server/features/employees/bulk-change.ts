import { insertAll } from '@/server/db/bulk';
import { employeeRates, employees, employeeSchedules } from '@/server/db/schema/employees';
import { handle } from '@/server/http/handler';
import { refuseMissingReferences } from '@/server/http/references';
import { writeAuditEntries } from '@/server/services/audit';
import { type Context, today } from '@/server/services/context';
import { askFirst, shareToTry } from '@/server/services/trial';
import { undoably, watchPeople } from '@/server/services/undo/record';
import { DEFAULT_TERMS } from '@/shared/api/employments';
import { type BulkChange, workforceApi } from '@/shared/api/workforce';
import { ApiError } from '@/shared/contract/api-error';
import { countOf } from '@/shared/format';
import { changesSchedule, type DatedChange, type Plan, planChange, questionsAbout } from './bulk-plan';
import { aboutAll, listChosenIds, lockChosenPeople } from './chosen-people';
import { reviseEmployees } from './revise';
import { setOffices, startTerms } from './save-terms';
import { setSupervisors } from './supervisors';
import { changedTerms, changeTerms, findOpenPayGroup } from './write-terms';

/** A supervisor who was chosen along with their team keeps their own. */
const getsSupervisor = (person: Plan['person'], supervisorId: string | null) =>
  supervisorId !== null && supervisorId !== person.id && supervisorId !== person.supervisorId;

async function saveChange(context: Context, plans: Plan[], change: Omit<BulkChange, 'people'>) {
  const { db } = context;
  const { officeIds, payGroupId, supervisorId } = change;
  const effectiveFrom = change.effectiveFrom ?? today(context);
  const ids = plans.map(({ person }) => person.id);
  const rates = plans.flatMap(({ person, old, rate: terms }) => (terms ? { person, terms, isFirst: !old.rate } : []));
  const schedules = plans.flatMap(({ person, old, schedule: terms }) =>
    terms ? { person, terms, isFirst: !old.schedule } : [],
  );
  await watchPeople(db, ids);
  await startTerms(db, employeeRates, effectiveFrom, rates);
  await insertAll(
    db,
    employeeRates,
    plans.flatMap(({ laterRates }) => laterRates),
    { overwrite: [employeeRates.amount] },
  );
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
  await reviseEmployees(db, ids);
}

function describeForAudit(
  { person, old, rate, schedule }: Plan,
  { officeIds, payGroupId, supervisorId, effectiveFrom }: DatedChange,
) {
  const before = {
    rate: old.rate?.amount,
    rateKind: old.rate?.kind,
    shiftId: old.schedule?.shiftId,
    restDays: old.schedule?.restDays,
    officeIds: old.officeIds,
    payGroupId: person.payGroupId,
    supervisorId: person.supervisorId,
  };
  const after = {
    ...before,
    ...(rate && { rate: rate.amount, rateKind: rate.kind }),
    ...schedule,
    ...(officeIds.length && { officeIds }),
    ...(payGroupId && { payGroupId }),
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
  const { shiftId, officeIds, payGroupId, supervisorId, rate, rateKind, raisePercent } = change;
  if (!(changesSchedule(change) || officeIds.length || payGroupId || supervisorId || rate || raisePercent))
    throw new ApiError(422, 'invalid', 'Choose at least one thing to change.');
  await refuseMissingReferences(db, employeeSchedules, { shiftId });
  await refuseMissingReferences(db, employees, { supervisorId });
  if (payGroupId) await findOpenPayGroup(db, payGroupId);

  const share = await shareToTry(db, change.effectiveFrom, () => listChosenIds(context, people));
  const chosen = await lockChosenPeople(context, share ? { ...people, only: share, count: share.length } : people);
  const plans = await planChange(db, chosen, change, today(context));
  for (const plan of plans) askFirst(db, ...questionsAbout(plan, change));
  const { undoId } = await undoably(context, { kind: 'bulk_change' }, () => saveChange(context, plans, asked));

  // Each person's own history shows what they had before.
  const action = 'Change employee in bulk';
  await writeAuditEntries(
    context,
    plans
      .flatMap((plan) => [...describeLaterRates(plan), describeForAudit(plan, change)])
      .map((entry) => ({ ...entry, action, actorId: actor.employeeId })),
  );
  audit({ subject: countOf(plans.length, 'employee'), after: { ...change, rateKind: rate && rateKind } });
  return { done: plans.length, leftOut: chosen.length - plans.length, undoId };
});
