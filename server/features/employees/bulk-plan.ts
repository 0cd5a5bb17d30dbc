import type { Db } from '@/server/db/connection';
import type { employeeRates, employeeSchedules } from '@/server/db/schema/employees';
import { Exact } from '@/server/rules/exact';
import { questionsAboutRate } from '@/server/rules/rate-questions';
import { USUAL_REST_DAYS } from '@/shared/api/employees';
import type { BulkChange } from '@/shared/api/workforce';
import { addDays, type CalendarDate, inForceOn, laterOf } from '@/shared/calendar';
import { idsOf } from '@/shared/collections';
import type { Question } from '@/shared/question-wording';
import type { ChosenPerson } from './chosen-people';
import { loadTerms } from './terms';

export type DatedChange = Omit<BulkChange, 'people'> & { effectiveFrom: CalendarDate };
type Rate = typeof employeeRates.$inferSelect;
type Schedule = typeof employeeSchedules.$inferSelect;
type Week = Pick<Schedule, 'shiftId' | 'restDays'>;

export const changesSchedule = ({ shiftId, restDays }: DatedChange) => Boolean(shiftId || restDays.length);

/** A raise builds on the rate of the day before. */
function raisedRate({ raisePercent, effectiveFrom }: DatedChange, rates: Rate[]) {
  const base = inForceOn(rates, addDays(effectiveFrom, -1));
  if (!raisePercent || !base) return undefined;
  return { kind: base.kind, amount: base.amount + Exact.of(base.amount).percent(raisePercent).round() };
}

/** A raise leaves alone a rate from the same day that is higher, or of another kind. */
function newRate(change: DatedChange, rates: Rate[], old: Rate | undefined) {
  if (change.rate) return { rate: { kind: change.rateKind, amount: change.rate }, keepsRate: false };
  const raised = raisedRate(change, rates);
  const keepsRate =
    raised !== undefined && old !== undefined && (old.kind !== raised.kind || old.amount > raised.amount);
  return { rate: keepsRate ? { kind: old.kind, amount: old.amount } : raised, keepsRate };
}

/** A smaller raise with a later date would now be a cut, so it is brought up to this one. */
function raisesOvertaken(old: Rate, raised: Pick<Rate, 'amount'>, later: Rate[]) {
  const isOvertaken = ({ kind, amount }: Rate) => kind === old.kind && amount > old.amount && amount < raised.amount;
  const firstOther = later.findIndex((rate) => !isOvertaken(rate));
  return later.slice(0, firstOther < 0 ? undefined : firstOther).map((rate) => ({ ...rate, amount: raised.amount }));
}

function newSchedule(change: DatedChange, old?: Schedule) {
  const shiftId = change.shiftId ?? old?.shiftId;
  if (!changesSchedule(change) || !shiftId) return undefined;
  return { shiftId, restDays: change.restDays.length ? change.restDays : (old?.restDays ?? USUAL_REST_DAYS) };
}

const haveSameRestDays = (a: Week, b: Week) => a.restDays.join() === b.restDays.join();

/**
 * A new shift or rest day goes on through later schedules, except where one of those chose its own. A planned schedule
 * that is all as before can only mean a return to it.
 */
function carriedForward(old: Week, schedule: Week, later: Schedule[], today: CalendarDate) {
  const isReturn = (each: Schedule) => each.from > today && each.shiftId === old.shiftId && haveSameRestDays(each, old);
  const firstReturn = later.findIndex(isReturn);
  return later.slice(0, firstReturn < 0 ? undefined : firstReturn).map((each) => ({
    ...each,
    shiftId: each.shiftId === old.shiftId ? schedule.shiftId : each.shiftId,
    restDays: haveSameRestDays(each, old) ? schedule.restDays : each.restDays,
  }));
}

/** Each person's old and new terms. It leaves out whoever lacks a rate or shift that the change builds on. */
export async function planChange(db: Db, people: ChosenPerson[], change: DatedChange, today: CalendarDate) {
  const termsOf = await loadTerms(db, idsOf(people));
  return people.flatMap((person) => {
    const { rates, schedules, officeIds } = termsOf(person.id);
    const from = laterOf(change.effectiveFrom, person.hiredOn);
    const isLater = (entry: { from: CalendarDate }) => entry.from > from;
    const old = { rate: inForceOn(rates, from), schedule: inForceOn(schedules, from), rates, schedules, officeIds };
    const { rate, keepsRate } = newRate(change, rates, old.rate);
    const schedule = newSchedule(change, old.schedule);
    const isPayable = (rate ?? old.rate) && (schedule ?? old.schedule);
    if ((change.raisePercent && !rate) || (changesSchedule(change) && !schedule) || (change.payGroupId && !isPayable))
      return [];
    const laterRates = change.raisePercent ? raisesOvertaken(old.rate!, rate!, rates.filter(isLater)) : [];
    const laterSchedules =
      old.schedule && schedule ? carriedForward(old.schedule, schedule, schedules.filter(isLater), today) : [];
    return { person, from, old, rate, keepsRate, schedule, laterRates, laterSchedules };
  });
}
export type Plan = Awaited<ReturnType<typeof planChange>>[number];

function rateQuestions({ person: { name }, from, old, rate, keepsRate, laterRates }: Plan): Question[] {
  if (!rate) return [];
  if (keepsRate) return [['raise_not_given', name, { ...rate, from }]];
  const isLifted = (entry: Rate) => laterRates.some((later) => later.from === entry.from);
  const standing = old.rates.filter((entry) => !isLifted(entry));
  return [
    ...questionsAboutRate(name, standing, { ...rate, from }, { forMany: true }),
    ...old.rates
      .filter(isLifted)
      .map(({ employeeId, ...planned }): Question => ['raise_overtaken', name, planned, { ...rate, from }]),
  ];
}

function scheduleQuestions({ person, from, old, schedule, laterSchedules }: Plan, change: DatedChange): Question[] {
  if (!schedule) return [];
  const ending = old.schedules
    .filter((entry) => entry.from > from)
    .map((entry) => laterSchedules.find((later) => later.from === entry.from) ?? entry)
    .find(
      (later) =>
        (change.shiftId && later.shiftId !== schedule.shiftId) ||
        (change.restDays.length && !haveSameRestDays(later, schedule)),
    );
  return ending ? [['change_ends', person.name, 'schedule', ending.from]] : [];
}

/** What the form for many people can't show about one of them. */
export const questionsAbout = (plan: Plan, change: DatedChange) => [
  ...rateQuestions(plan),
  ...scheduleQuestions(plan, change),
];
