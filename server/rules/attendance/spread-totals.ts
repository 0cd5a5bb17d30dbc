import { byLargestRemainder } from '@/server/rules/largest-remainder';
import type { DayKind } from '@/shared/api/law';
import { FULL_DAY_FROM_MIN, NORMAL_DAY_MIN } from '@/shared/api/shifts';
import { LONGEST_OVERTIME_MIN } from '@/shared/attendance/shift-day';
import { codesOf, groupBy } from '@/shared/collections';
import { countOf, formatMinutes } from '@/shared/format';
import { sumOf } from '@/shared/money';
import { type DayOccasion, type Figure, FIGURES, type Figures, figuresOn, OCCASIONS } from '@/shared/time-figures';
import { dayKindOf, leaveDaysOf } from './plan';
import { straightMinutesOf } from './shift-owed';
import { isClosed } from './suspension';
import type { DayPlan, PaidTime } from './types';

// Pay is worked out a day at a time, so totals are dealt to days that could have made them, and priced like any others.

/** One day's part of the totals. */
export interface Share {
  plan: DayPlan;
  /** Paid leave that no request in Tapat stands for. */
  leaveDays: number;
  absentDays: number;
  regularMin: number;
  lateMin: number;
  undertimeMin: number;
  paidTime: PaidTime[];
}

const OCCASION_OF: Record<DayKind, [onWorkday: DayOccasion, onRestDay: DayOccasion]> = {
  ordinary: ['ordinary', 'restDay'],
  special: ['special', 'specialRestDay'],
  double_special: ['special', 'specialRestDay'],
  regular: ['holiday', 'holidayRestDay'],
  double_regular: ['doubleHoliday', 'doubleHolidayRestDay'],
};
export const occasionOf = ({ holidays, restDay }: DayPlan) => OCCASION_OF[dayKindOf(holidays)][restDay ? 1 : 0];

const GOLDEN_SECTION = 0.618;

/** Any run of this order is scattered over the dates, so that neither side of a change of rate is favoured. */
const scattered = <Item>(items: Item[]) =>
  [...items.keys()]
    .sort((a, b) => ((a * GOLDEN_SECTION) % 1) - ((b * GOLDEN_SECTION) % 1))
    .map((index) => items[index]!);

const sum = (numbers: number[]) => sumOf(numbers, Number);
const tidy = (days: number) => Number(days.toFixed(4));

/** Fills each room before the next. */
function poured(total: number, rooms: number[]) {
  let left = total;
  return rooms.map((room) => {
    const taken = Math.min(room, left);
    left = tidy(left - taken);
    return taken;
  });
}

const divided = (total: number, weights: number[]) =>
  total ? byLargestRemainder(total, weights) : weights.map(() => 0);

/** Reads the figures, and notes each that is more than the days have room for. Only what fits is paid. */
class Fitting {
  readonly misfits: { figure: Figure; message: string }[] = [];

  constructor(readonly figures: Figures) {}

  refuse(figure: Figure, message: string) {
    this.misfits.push({ figure, message });
  }

  upTo(figure: Figure, most: number, whyNoMore: () => string) {
    const value = this.figures[figure] ?? 0;
    if (value > tidy(most)) this.refuse(figure, whyNoMore());
    return Math.min(value, most);
  }
}

/** After a short shift, work is regular time until eight hours are reached. */
const mostRegularMinOf = (plan: DayPlan) =>
  plan.regularMinutes < FULL_DAY_FROM_MIN ? NORMAL_DAY_MIN : straightMinutesOf(plan);

/** The workdays that decide a regular holiday's pay. The last may decide one that opens the next cutoff. */
const holidayEvesAmong = (workdays: Share[], plans: DayPlan[]) =>
  workdays.filter(({ plan }, index) => {
    const next = workdays[index + 1]?.plan.date;
    const isHolidayAfter = ({ date, holidays }: DayPlan) =>
      date > plan.date && date < next! && holidays.some(({ type }) => type === 'regular');
    return !plan.leaves.length && (!next || plans.some(isHolidayAfter));
  });

/** Leave that was approved in Tapat keeps its dates, and is taken to be among the leave or the absences given. */
function countDays(fitting: Fitting, workdays: DayPlan[], closedDays: DayPlan[]) {
  const { daysWorked, daysAbsent, paidLeaveDays = 0, ordinaryMin } = fitting.figures;
  const onLeave = sumOf(workdays, ({ leaves }) => leaveDaysOf(leaves));
  const approvedPaid = sumOf(workdays, ({ leaves }) => leaveDaysOf(leaves.filter(({ paid }) => paid)));
  const closedUnpaid = closedDays.filter(({ suspensions }) => !suspensions.some(({ paid }) => paid)).length;
  const knownUnpaid = onLeave - approvedPaid + closedUnpaid;
  const free = workdays.length - onLeave;
  const isOnCall = workdays.some(({ onCall }) => onCall);
  const schedule = `Their schedule has ${countOf(workdays.length, 'workday')}${onLeave ? `, with ${onLeave} on approved leave` : ''}`;

  const stated = fitting.upTo('daysWorked', free, () => `${schedule}. Rest days and holidays go by their hours.`);
  const allLeave = fitting.upTo(
    'paidLeaveDays',
    free - stated + approvedPaid,
    () => `${schedule}, and ${stated} worked leave no room for this.`,
  );
  const leave = Math.floor(Math.max(0, allLeave - approvedPaid) * 2) / 2;
  if (daysWorked === undefined) {
    if (isOnCall && ordinaryMin === undefined)
      fitting.refuse('daysWorked', 'They are on call, so give the days worked.');
    const absent = fitting.upTo('daysAbsent', free - leave + knownUnpaid, () => `${schedule}.`);
    return { leave, worked: tidy(free - leave - Math.max(0, absent - knownUnpaid)) };
  }

  const missed = tidy(free - leave - stated);
  const excused = knownUnpaid + Math.max(0, approvedPaid - paidLeaveDays);
  const disagrees = daysAbsent !== undefined && (daysAbsent <= missed - 0.5 || daysAbsent >= missed + excused + 0.5);
  if (disagrees && !isOnCall && !fitting.misfits.length)
    fitting.refuse('daysAbsent', `${schedule}, so the days worked and on leave make ${missed} absent.`);
  return { leave, worked: stated };
}

/** Gives the days worked. Regular hours, where they are given, are those left after lateness and undertime. */
function spreadAttendance(fitting: Fitting, inOrder: Share[], { leave, worked }: ReturnType<typeof countDays>) {
  const { daysWorked, daysAbsent, ordinaryMin, lateMin = 0, undertimeMin = 0 } = fitting.figures;
  const free = inOrder.map(({ plan }) => 1 - leaveDaysOf(plan.leaves));
  const leaves = poured(leave, free);
  const wholeDays = inOrder.map(({ plan }) => straightMinutesOf(plan));
  let due = poured(
    worked,
    free.map((room, index) => room - leaves[index]!),
  ).map((part, index) => Math.round(part * wholeDays[index]!));
  if (daysWorked === undefined && daysAbsent === undefined)
    due = poured((ordinaryMin ?? 0) + lateMin + undertimeMin, due);

  const tooMuch = () => 'This is more than the days worked hold.';
  const late = divided(fitting.upTo('lateMin', sum(due), tooMuch), due);
  const afterLate = due.map((minutes, index) => minutes - late[index]!);
  const undertime = divided(fitting.upTo('undertimeMin', sum(afterLate), tooMuch), afterLate);
  let regular = afterLate.map((minutes, index) => minutes - undertime[index]!);
  if (ordinaryMin !== undefined) {
    const beyond = inOrder.map(({ plan }, index) => (due[index] ? mostRegularMinOf(plan) - wholeDays[index]! : 0));
    const most = sum(due) + sum(beyond);
    const given = fitting.upTo(
      'ordinaryMin',
      most,
      () => `Their workdays hold ${formatMinutes(most)}. More is overtime.`,
    );
    const withinShifts = Math.min(given, sum(regular));
    const extra = divided(Math.min(given - withinShifts, sum(beyond)), beyond);
    regular = divided(withinShifts, regular).map((minutes, index) => minutes + extra[index]!);
  }

  for (const [index, share] of inOrder.entries()) {
    share.leaveDays = leaves[index]!;
    share.lateMin = late[index]!;
    share.undertimeMin = undertime[index]!;
    share.regularMin = regular[index]!;
    const missed = free[index]! - share.leaveDays - due[index]! / wholeDays[index]!;
    share.absentDays = share.plan.onCall ? 0 : Math.max(0, Number(missed.toFixed(2)));
  }
  return Number(sum(due.map((minutes, index) => minutes / wholeDays[index]!)).toFixed(2));
}

/** On as few days as hold them. */
function spreadDaysOff(fitting: Fitting, occasion: DayOccasion, shares: Share[]) {
  const rooms = shares.map(({ plan }) => mostRegularMinOf(plan));
  const minutes = fitting.upTo(figuresOn(occasion).regular, sum(rooms), () =>
    shares.length
      ? `They have ${countOf(shares.length, 'such day')}, with room for ${formatMinutes(sum(rooms))}. More is overtime.`
      : `They have no ${OCCASIONS[occasion].toLowerCase()} in these dates. Check the holidays and their rest days.`,
  );
  for (const [index, regularMin] of poured(minutes, rooms).entries()) shares[index]!.regularMin = regularMin;
}

/** Overtime and night time follow the regular time. */
function spreadHours(fitting: Fitting, occasion: DayOccasion, shares: Share[]) {
  const named = figuresOn(occasion);
  const worked = shares.filter(({ regularMin }) => regularMin);
  const partOf = (whole: Figure) => () => `These are part of “${FIGURES[whole].label}”, so they can’t be more.`;

  const overtimeRooms = worked.map(({ plan }) => (plan.overtimeExempt ? 0 : LONGEST_OVERTIME_MIN));
  const overtimeMin = fitting.upTo(named.overtime, sum(overtimeRooms), () => {
    if (worked.length)
      return sum(overtimeRooms) ? 'This is over 16 hours a day.' : 'Their job is exempt from overtime pay.';
    const first = FIGURES[occasion === 'ordinary' ? 'daysWorked' : named.regular].label;
    return `Overtime follows a day’s first 8 hours, which go under “${first}”.`;
  });
  const overtime = divided(overtimeMin, overtimeRooms);
  const nightOvertime = divided(fitting.upTo(named.nightOvertime, overtimeMin, partOf(named.overtime)), overtime);

  // A break at night can earn the differential too.
  const regular = worked.map(({ regularMin }) => regularMin);
  const breaks = worked.map(({ plan }) => plan.terms.breakMin);
  const nightMin = fitting.upTo(named.night, sum(regular) + sum(breaks), partOf(named.regular));
  const night = divided(Math.min(nightMin, sum(regular)), regular);
  const nightBreaks = divided(nightMin - sum(night), breaks);

  for (const [index, share] of worked.entries()) {
    const { date } = share.plan;
    const paidTime: PaidTime[] = [
      { date, kind: 'regular', night: false, minutes: regular[index]! - night[index]! },
      { date, kind: 'regular', night: true, minutes: night[index]! },
      { date, kind: 'overtime', night: false, minutes: overtime[index]! - nightOvertime[index]! },
      { date, kind: 'overtime', night: true, minutes: nightOvertime[index]! },
      { date, kind: 'break', night: true, minutes: nightBreaks[index]! },
    ];
    share.paidTime = paidTime.filter(({ minutes }) => minutes);
  }
}

/** Deals one person's totals to their days. No absence costs a holiday's pay unless the figures say so. */
export function spreadTotals(figures: Figures, plans: DayPlan[]) {
  const fitting = new Fitting(figures);
  const shares = plans
    .filter(({ employed }) => employed)
    .map((plan): Share => ({
      plan,
      leaveDays: 0,
      absentDays: 0,
      regularMin: 0,
      lateMin: 0,
      undertimeMin: 0,
      paidTime: [],
    }));
  const closedDays = plans.filter((plan) => plan.workday && isClosed(plan, []));
  const workdays = shares.filter(({ plan }) => plan.workday && !closedDays.includes(plan));

  const eves = holidayEvesAmong(workdays, plans);
  const missedEves = eves.splice(
    0,
    fitting.upTo('absencesBeforeHoliday', eves.length, () => 'Not so many of their workdays come before a holiday.'),
  );
  const others = scattered(workdays.filter((share) => !eves.includes(share) && !missedEves.includes(share)));
  const days = countDays(
    fitting,
    workdays.map(({ plan }) => plan),
    closedDays,
  );
  const daysWorked = spreadAttendance(fitting, [...eves, ...others, ...missedEves], days);
  if (missedEves.some(({ regularMin, leaveDays }) => regularMin || leaveDays))
    fitting.refuse('absencesBeforeHoliday', 'This is more than their whole days of absence.');

  const byOccasion = groupBy(shares, ({ plan }) => occasionOf(plan));
  for (const occasion of codesOf(OCCASIONS)) {
    const own = byOccasion.get(occasion) ?? [];
    if (occasion !== 'ordinary') spreadDaysOff(fitting, occasion, scattered(own));
    spreadHours(fitting, occasion, own);
  }
  return { shares, daysWorked, workdays: workdays.length, misfits: fitting.misfits };
}
