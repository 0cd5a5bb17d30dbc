import { addDays, inForceOn } from '@/shared/calendar';
import { DAY_MIN, dateOfMinute, midnightOf } from '@/shared/company-time';
import { dayOf, hoursKept } from '@/test/simulation/truth/days';
import { daysOffOn } from '@/test/simulation/truth/holidays';
import { employmentOn, isInAccountOn } from '@/test/simulation/truth/people';
import { averagePiecesBefore, isOnPieces } from '@/test/simulation/truth/pay-items';
import { paidLengthOf } from '@/test/simulation/truth/shifts';
import { firstToLast, widened, within, without } from '@/test/simulation/truth/time';
import {
  minimumWageOn,
  multipliersOf,
  NIGHT_ENDS,
  NIGHT_PREMIUM,
  NIGHT_STARTS,
  NORMAL_DAY_MIN,
  regularHolidaysAmong,
} from './law';

const FULL_DAY_MIN = 7 * 60;

/** What was promised. A daily rate buys the usual shift, or any other full one, up to eight hours. */
export function rateOn(person, { date, shift, usual }) {
  const { kind, amount } = inForceOn(person.rates, date);
  const own = paidLengthOf(shift);
  const usualMin = paidLengthOf(usual.shift);
  const isFull = kind !== 'hourly' && Math.min(own, usualMin) >= FULL_DAY_MIN;
  const bought = Math.min(isFull ? own : usualMin, NORMAL_DAY_MIN);
  const daily = kind === 'monthly' ? (amount * 12) / (usual.restDays.length > 1 ? 261 : 313) : amount;
  const perMinute = kind === 'hourly' ? amount / 60 : daily / bought;
  const normalMin = shift.compressedWeek ? own : NORMAL_DAY_MIN;
  const dayMin = shift.compressedWeek ? own : bought;
  return {
    salary: kind === 'monthly' ? amount : 0,
    perMinute,
    bought,
    normalMin,
    dayMin,
    owedMin: Math.min(own, dayMin),
  };
}

function nightPremiumOn(person, date) {
  const agreed = isInAccountOn(person, date) && person.company.nightPay.findLast(({ from }) => from <= date)?.percent;
  return agreed ? agreed / 100 : NIGHT_PREMIUM;
}

/** Cuts time wherever the law's price can change. */
function priced(time, person, { date, restDay }) {
  const nightPremium = nightPremiumOn(person, date);
  const pieces = [];
  for (const [start, end] of time)
    for (let from = start; from < end;) {
      const clock = from % DAY_MIN;
      const to = Math.min(end, from - clock + [NIGHT_ENDS, NIGHT_STARTS, DAY_MIN].find((edge) => edge > clock));
      const { day, overtime } = multipliersOf(daysOffOn(person, dateOfMinute(from)), restDay);
      const straight = day * (clock < NIGHT_ENDS || clock >= NIGHT_STARTS ? 1 + nightPremium : 1);
      pieces.push({ minutes: to - from, straight, extra: straight * (overtime - 1), night: straight - day });
      from = to;
    }
  return pieces;
}

/** The sum of one price over the cheapest, or the dearest, of so many minutes. */
function sumOver(pieces, price, minutes, isLeast) {
  let left = minutes;
  let sum = 0;
  for (const piece of pieces.toSorted((a, b) => (isLeast ? a[price] - b[price] : b[price] - a[price]))) {
    sum += Math.min(left, piece.minutes) * piece[price];
    left = Math.max(0, left - piece.minutes);
  }
  return sum;
}

/** The time that a day's paid minutes can lie in: what was clocked, with the grace and any gaps inside the shift. */
function payableTime(day, { clocked }) {
  const { start, end } = hoursKept({ ...day, stays: clocked });
  const around = widened(firstToLast(clocked), day.shift.graceMin);
  return day.restDay ? clocked : [...clocked, ...without(within(around, [[start, end]]), clocked)];
}

/** An unworked regular holiday is surely owed after a workday at work. Work on its date may take its place. */
function isSurelyOwed(person, date, shown) {
  const wholeDate = [[midnightOf(date), midnightOf(date) + DAY_MIN]];
  if ([-1, 0, 1].some((days) => within(dayOf(person, addDays(date, days)).stays, wholeDate).length)) return false;
  let before = dayOf(person, addDays(date, -1));
  while (before.employed && !before.workday) before = dayOf(person, addDays(before.date, -1));
  return employmentOn(person, before.date) === employmentOn(person, date) && shown.get(before.date)?.paidMin > 0;
}

/**
 * The least, or the most, that a day's paid minutes can rightly earn. For someone salaried, `pay` is what comes on top
 * of the salary, and `docked` what comes off it.
 */
export function worthOf(person, day, shown, isLeast) {
  const record = shown.get(day.date);
  const { paidMin, paidSuspendedMin } = record;
  const { salary, perMinute, bought, normalMin, dayMin, owedMin } = rateOn(person, day);
  const overtimeMin = isLeast ? Math.max(0, paidMin - normalMin) : record.overtimeMin;
  const pieces = paidMin ? priced(payableTime(day, record), person, day) : [];
  const worked =
    sumOver(pieces, 'straight', paidMin, isLeast) +
    sumOver(pieces, 'extra', overtimeMin, isLeast) +
    sumOver(pieces, 'night', isLeast ? 0 : day.shift.breakMin, isLeast);
  const leaveDays = day.leave?.type.paid ? day.leave.days : 0;

  if (salary) {
    const straightMin = paidMin - overtimeMin;
    const inSalary = day.restDay ? 0 : Math.min(straightMin, dayMin);
    const missedMin = day.workday ? Math.max(0, owedMin * (1 - leaveDays) - straightMin - paidSuspendedMin) : 0;
    return { pay: (worked - inSalary) * perMinute, docked: missedMin * perMinute };
  }
  const holidays = regularHolidaysAmong(daysOffOn(person, day.date));
  const holidayMin = holidays && (!isLeast || isSurelyOwed(person, day.date, shown)) ? holidays * bought : 0;
  const idleMin = leaveDays * dayMin + paidSuspendedMin + holidayMin;
  if (!isOnPieces(person, day.date)) return { pay: (worked + idleMin) * perMinute, docked: 0 };

  const floor = Math.max(perMinute, minimumWageOn(day.date) / NORMAL_DAY_MIN);
  const made = person.pieces.get(day.date) ?? 0;
  const forWork = paidMin ? worked * Math.max(floor, made / paidMin) : made;
  return { pay: forWork + idleMin * Math.max(floor, averagePiecesBefore(person, day.date) / bought), docked: 0 };
}
