import { insertAll } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { employeeRates, employeeSchedules } from '@/server/db/schema/employees';
import { handle } from '@/server/http/handler';
import { refuseMissingReferences } from '@/server/http/references';
import { Exact } from '@/server/rules/exact';
import { writeAuditEntries } from '@/server/services/audit';
import { type Context, today } from '@/server/services/context';
import { USUAL_REST_DAYS } from '@/shared/api/employees';
import { DEFAULT_TERMS } from '@/shared/api/employments';
import { type BulkChange, workforceApi } from '@/shared/api/workforce';
import { addDays, type CalendarDate, inForceOn, laterOf } from '@/shared/calendar';
import { idsOf } from '@/shared/collections';
import { ApiError } from '@/shared/contract/api-error';
import { countOf } from '@/shared/format';
import { aboutAll, type ChosenPerson, lockChosenPeople } from './chosen-people';
import { reviseEmployees } from './revise';
import { setOffices, startTerms } from './save-terms';
import { loadTerms } from './terms';
import { changedTerms, changeTerms, findOpenPayGroup } from './write-terms';

type DatedChange = Omit<BulkChange, 'people'> & { effectiveFrom: CalendarDate };

const changesSchedule = ({ shiftId, restDays }: DatedChange) => Boolean(shiftId || restDays.length);

function newRate({ rate, rateKind, raisePercent }: DatedChange, old?: typeof employeeRates.$inferSelect) {
  if (rate) return { kind: rateKind, amount: rate };
  if (!raisePercent || !old) return undefined;
  return { kind: old.kind, amount: old.amount + Exact.of(old.amount).percent(raisePercent).round() };
}

function newSchedule(change: DatedChange, old?: typeof employeeSchedules.$inferSelect) {
  const shiftId = change.shiftId ?? old?.shiftId;
  if (!changesSchedule(change) || !shiftId) return undefined;
  return { shiftId, restDays: change.restDays.length ? change.restDays : (old?.restDays ?? USUAL_REST_DAYS) };
}

/** Each person's old and new terms. It leaves out whoever lacks a rate or shift that the change builds on. */
async function planChange(db: Db, people: ChosenPerson[], change: DatedChange) {
  const termsOf = await loadTerms(db, idsOf(people));
  return people.flatMap((person) => {
    const { rates, schedules, officeIds } = termsOf(person.id);
    const from = laterOf(change.effectiveFrom, person.hiredOn);
    const old = { rate: inForceOn(rates, addDays(change.effectiveFrom, -1)), schedule: inForceOn(schedules, from) };
    const [rate, schedule] = [newRate(change, old.rate), newSchedule(change, old.schedule)];
    const isPayable = (rate ?? old.rate) && (schedule ?? old.schedule);
    const lacksTerms =
      (change.raisePercent && !rate) || (changesSchedule(change) && !schedule) || (change.payGroupId && !isPayable);
    const laterSchedules = schedules.filter((later) => later.from > from);
    return lacksTerms ? [] : { person, old: { ...old, officeIds }, rate, schedule, laterSchedules };
  });
}
type Plan = Awaited<ReturnType<typeof planChange>>[number];

/** A back-dated shift or rest day goes on through the schedules since, except where one of those chose its own. */
function carriedForward({ old: { schedule: old }, schedule, laterSchedules }: Plan, until: CalendarDate) {
  if (!old || !schedule) return [];
  return laterSchedules
    .filter(({ from }) => from <= until)
    .map((later) => ({
      ...later,
      shiftId: later.shiftId === old.shiftId ? schedule.shiftId : later.shiftId,
      restDays: later.restDays.join() === old.restDays.join() ? schedule.restDays : later.restDays,
    }));
}

async function saveChange(context: Context, plans: Plan[], change: Omit<BulkChange, 'people'>) {
  const { db } = context;
  const { officeIds, payGroupId } = change;
  const effectiveFrom = change.effectiveFrom ?? today(context);
  const ids = plans.map(({ person }) => person.id);
  const rates = plans.flatMap(({ person, old, rate: terms }) => (terms ? { person, terms, isFirst: !old.rate } : []));
  const schedules = plans.flatMap(({ person, old, schedule: terms }) =>
    terms ? { person, terms, isFirst: !old.schedule } : [],
  );
  await startTerms(db, employeeRates, effectiveFrom, rates);
  await startTerms(db, employeeSchedules, effectiveFrom, schedules);
  await insertAll(
    db,
    employeeSchedules,
    plans.flatMap((plan) => carriedForward(plan, today(context))),
    { overwrite: [employeeSchedules.shiftId, employeeSchedules.restDays] },
  );
  if (officeIds.length) await setOffices(db, ids, officeIds);
  const changes = changedTerms({ officeIds, payGroupId }, DEFAULT_TERMS);
  await changeTerms(
    context,
    ids.map((id) => ({ id, changes })),
    change.effectiveFrom,
  );
  await reviseEmployees(db, ids);
}

function describeForAudit(
  { person, old, rate, schedule }: Plan,
  { officeIds, payGroupId, effectiveFrom }: DatedChange,
) {
  const before = {
    rate: old.rate?.amount,
    rateKind: old.rate?.kind,
    shiftId: old.schedule?.shiftId,
    restDays: old.schedule?.restDays,
    officeIds: old.officeIds,
    payGroupId: person.payGroupId,
  };
  const after = {
    ...before,
    ...(rate && { rate: rate.amount, rateKind: rate.kind }),
    ...schedule,
    ...(officeIds.length && { officeIds }),
    ...(payGroupId && { payGroupId }),
    effectiveFrom,
  };
  return { ...aboutAll([person]), before, after };
}

export const bulkChangeHandler = handle(workforceApi.change, async (context) => {
  const { db, actor, audit } = context;
  const { people, ...asked } = context.input;
  const change = { ...asked, effectiveFrom: asked.effectiveFrom ?? today(context) };
  const { shiftId, officeIds, payGroupId, rate, rateKind, raisePercent } = change;
  if (!(changesSchedule(change) || officeIds.length || payGroupId || rate || raisePercent))
    throw new ApiError(422, 'invalid', 'Choose at least one thing to change.');
  await refuseMissingReferences(db, employeeSchedules, { shiftId });
  if (payGroupId) await findOpenPayGroup(db, payGroupId);

  const chosen = await lockChosenPeople(context, people);
  const plans = await planChange(db, chosen, change);
  await saveChange(context, plans, asked);

  // Each person's own history shows what they had before.
  const action = 'Change employee in bulk';
  await writeAuditEntries(
    context,
    plans.map((plan) => ({ ...describeForAudit(plan, change), action, actorId: actor.employeeId })),
  );
  audit({ subject: countOf(plans.length, 'employee'), after: { ...change, rateKind: rate && rateKind } });
  return { done: plans.length, leftOut: chosen.length - plans.length };
});
