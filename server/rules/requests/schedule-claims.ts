import { planDay, planDays } from '@/server/rules/attendance/plan';
import { officeOfDay } from '@/server/rules/attendance/suspension';
import type { DayPlan, ScheduleFacts } from '@/server/rules/attendance/types';
import { dutyOf, hasShift } from '@/server/rules/roster/duties';
import type { ScheduleClaim } from '@/shared/api/schedule-requests';
import { formatDate } from '@/shared/format';
import { type Assignment, type PersonsDay, REST_DAY } from '@/shared/roster/assignments';
import { t, translatable, type Words } from '@/shared/translate';

export interface RequestedDay extends PersonsDay {
  from: Assignment;
  to: Assignment;
}

type Person = ScheduleFacts & { employee: { id: string } };
type Outcome = { days: RequestedDay[]; refusal?: Record<string, Words> };

const refuse = (field: keyof ScheduleClaim, message: Words): Outcome => ({ days: [], refusal: { [field]: message } });

const siteOf = (plan: DayPlan) => officeOfDay(plan, []);
const isWorking = (plan: DayPlan) => hasShift(plan) && !plan.restDay;
const isResting = (plan: DayPlan) => plan.employed && plan.restDay && !hasShift(plan);

const change = ({ employee }: Person, plan: DayPlan, to: Assignment): RequestedDay => ({
  employeeId: employee.id,
  date: plan.date,
  from: { ...dutyOf(plan), officeId: plan.rosteredOfficeId },
  to,
});

/** What a day becomes when it takes over another's shift and site. Work on a rest day keeps its premium. */
function takingOver(own: DayPlan, other: DayPlan): Assignment {
  if (!hasShift(other)) return REST_DAY;
  return {
    shiftId: other.shift.id,
    restDay: hasShift(own) ? own.restDay : other.restDay,
    officeId: siteOf(other) === siteOf(own) ? own.rosteredOfficeId : siteOf(other),
  };
}

function changeOfShift(person: Person, { date, lastDate, shiftId }: ScheduleClaim): Outcome {
  const plans = planDays(person, { start: date, end: lastDate ?? date }).filter(hasShift);
  if (!plans.length) return refuse('date', translatable('You have no shift to change on this day.'));
  const days = plans
    .filter(({ shift }) => shift.id !== shiftId)
    .map((plan) => change(person, plan, { shiftId, restDay: plan.restDay, officeId: plan.rosteredOfficeId }));
  return days.length ? { days } : refuse('shiftId', translatable('You already have this shift. Choose another.'));
}

function changeOfRestDay(person: Person, { date, otherDate }: ScheduleClaim): Outcome {
  const plans = [date, otherDate!].flatMap((each) => planDay(person, each) ?? []);
  const resting = plans.find(isResting);
  const working = plans.find(isWorking);
  if (!resting || !working)
    return refuse('otherDate', translatable('Choose one rest day and one day on which you have a shift.'));
  return { days: [change(person, resting, takingOver(resting, working)), change(person, working, REST_DAY)] };
}

/** Each has a shift or a rest day, and not the same one. */
export function canBeSwapped(own: DayPlan | undefined, theirs: DayPlan | undefined) {
  if (!own || !theirs || ![own, theirs].every((plan) => hasShift(plan) || isResting(plan))) return false;
  return dutyOf(own).shiftId !== dutyOf(theirs).shiftId || (hasShift(own) && siteOf(own) !== siteOf(theirs));
}

function swap(person: Person, colleague: Person, claim: ScheduleClaim): Outcome {
  const ownDays: RequestedDay[] = [];
  const theirDays: RequestedDay[] = [];
  for (const date of claim.otherDate ? [claim.date, claim.otherDate] : [claim.date]) {
    const own = planDay(person, date);
    const theirs = planDay(colleague, date);
    if (!own || !theirs || !canBeSwapped(own, theirs))
      return refuse(date === claim.date ? 'colleagueId' : 'otherDate', () =>
        t('The two of you have nothing to swap on {{date}}.', { date: formatDate(date) }),
      );
    ownDays.push(change(person, own, takingOver(own, theirs)));
    theirDays.push(change(colleague, theirs, takingOver(theirs, own)));
  }
  // Whoever gave up a rest day for nothing would work it without its premium.
  const restDaysOn = (side: 'from' | 'to') => ownDays.filter((day) => day[side].restDay).length;
  if (restDaysOn('from') !== restDaysOn('to'))
    return refuse(
      'otherDate',
      translatable('One of you would lose a rest day. Choose a second day that gives it back.'),
    );
  return { days: [...ownDays, ...theirDays] };
}

/** The days that a claim would change, or why it changes none. A swap needs its colleague's facts. */
export function daysAskedFor(claim: ScheduleClaim, person: Person, colleague: Person | undefined): Outcome {
  switch (claim.type) {
    case 'shift_change':
      return changeOfShift(person, claim);
    case 'rest_day_change':
      return changeOfRestDay(person, claim);
    case 'shift_swap':
      return colleague
        ? swap(person, colleague, claim)
        : refuse('colleagueId', translatable('Choose a colleague from the list.'));
  }
}

/** A day at the home office is the same whether or not the roster names that office. */
export function standsAs(plan: DayPlan | undefined, { shiftId, restDay, officeId }: Assignment) {
  if (!plan) return false;
  const duty = dutyOf({ ...plan, employed: true });
  const isSameSite = !shiftId || siteOf(plan) === (officeId ?? plan.homeOfficeId);
  return duty.shiftId === shiftId && duty.restDay === restDay && isSameSite;
}
