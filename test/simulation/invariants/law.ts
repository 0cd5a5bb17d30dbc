import { pesos, sumOf } from '@/shared/money';

// The law, stated apart from the product's tables.

export const NORMAL_DAY_MIN = 8 * 60;
export const NIGHT_ENDS = 6 * 60;
export const NIGHT_STARTS = 22 * 60;
export const NIGHT_PREMIUM = 0.1;

/** Labor Code Art. 93 and 94, by how many such holidays share the date: on a workday, and on a rest day. */
const ORDINARY = [1, 1.3];
const SPECIAL = [ORDINARY, [1.3, 1.5], [1.5, 1.95]];
const REGULAR = [ORDINARY, [2, 2.6], [3, 3.9]];

export const regularHolidaysAmong = (holidays) => Math.min(2, holidays.filter(({ type }) => type === 'regular').length);

/** What a minute's rate is multiplied by within eight hours, and by what more beyond them (Art. 87). */
export function multipliersOf(holidays, restDay) {
  const regular = regularHolidaysAmong(holidays);
  const day = (regular ? REGULAR[regular] : SPECIAL[Math.min(2, holidays.length)])[Number(restDay)];
  return { day, overtime: day === 1 ? 1.25 : 1.3 };
}

/** Metro Manila's. Nobody in a story earns less than the one before it. */
export const minimumWageOn = (date) => pesos(date >= '2026-09-26' ? 755 : 0);

/** RA 10963, from 2023: the percent on what lies over each amount, up to the next. */
const BRACKETS = [
  [250_000, 15],
  [400_000, 20],
  [800_000, 25],
  [2_000_000, 30],
  [8_000_000, 35],
];

export function annualTaxOn(taxable) {
  const slices = BRACKETS.map(([over, percent], index) => {
    const upTo = pesos(BRACKETS[index + 1]?.[0] ?? Infinity);
    return Math.max(0, Math.min(taxable, upTo) - pesos(over)) * percent;
  });
  return Math.round(sumOf(slices, Number) / 100);
}
