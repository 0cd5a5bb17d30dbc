import { codesOf } from './collections';
import { formatMinutes } from './format';

/** The kinds of day that are priced alike. */
export const OCCASIONS = {
  ordinary: 'Ordinary day',
  restDay: 'Rest day',
  special: 'Special day',
  specialRestDay: 'Special day on rest day',
  holiday: 'Regular holiday',
  holidayRestDay: 'Regular holiday on rest day',
  doubleHoliday: 'Double holiday',
  doubleHolidayRestDay: 'Double holiday on rest day',
};
export type DayOccasion = keyof typeof OCCASIONS;

/** An occasion's four figures. Night time is part of the regular time, and night overtime is part of the overtime. */
export const figuresOn = (occasion: DayOccasion) =>
  ({
    regular: `${occasion}Min`,
    overtime: `${occasion}OvertimeMin`,
    night: `${occasion}NightMin`,
    nightOvertime: `${occasion}NightOvertimeMin`,
  }) as const;
export type HourPart = 'regular' | 'overtime' | 'night' | 'nightOvertime';
type HourFigure = ReturnType<typeof figuresOn>[HourPart];

/** `unit` is what people type. A length of time is always kept in minutes. */
interface Described {
  label: string;
  unit: 'days' | 'minutes' | 'hours';
  occasion?: DayOccasion;
}

const ATTENDANCE = {
  daysWorked: { label: 'Days worked', unit: 'days' },
  daysAbsent: { label: 'Days absent', unit: 'days' },
  paidLeaveDays: { label: 'Paid leave days', unit: 'days' },
  lateMin: { label: 'Late minutes', unit: 'minutes' },
  undertimeMin: { label: 'Undertime minutes', unit: 'minutes' },
} satisfies Record<string, Described>;

const PART_WORDS: Record<HourPart, [onOrdinaryDay: string, afterOccasion: string]> = {
  regular: ['Regular hours', 'hours'],
  overtime: ['Overtime hours', 'OT hours'],
  night: ['Night hours', 'night hours'],
  nightOvertime: ['Night OT hours', 'night OT hours'],
};

const HOURS = Object.fromEntries(
  codesOf(OCCASIONS).flatMap((occasion) =>
    codesOf(PART_WORDS).map((part) => {
      const [alone, suffix] = PART_WORDS[part];
      const label = occasion === 'ordinary' ? alone : `${OCCASIONS[occasion]} ${suffix}`;
      return [figuresOn(occasion)[part], { label, unit: 'hours', occasion }];
    }),
  ),
) as Record<HourFigure, Described>;

export type Figure = keyof typeof ATTENDANCE | HourFigure | 'absencesBeforeHoliday';

/** What an employer who keeps time elsewhere can say of one person's cutoff. */
export const FIGURES: Record<Figure, Described> = {
  ...ATTENDANCE,
  ...HOURS,
  absencesBeforeHoliday: { label: 'Absences before a holiday', unit: 'days' },
};
export type Figures = Partial<Record<Figure, number>>;

/** One of these must be given. Only for them does a zero differ from a blank. */
export const PRESENCE_FIGURES: Figure[] = ['daysWorked', 'daysAbsent', 'ordinaryMin'];

/** In their usual order, without zeros that say nothing, so that equal totals are stored alike. */
export const tidyFigures = (figures: Figures): Figures =>
  Object.fromEntries(
    codesOf(FIGURES)
      .filter((figure) => figures[figure] || (figures[figure] === 0 && PRESENCE_FIGURES.includes(figure)))
      .map((figure) => [figure, figures[figure]]),
  );

const MOST_DAYS = 31;
const MOST_MINUTES = MOST_DAYS * 24 * 60;

/** What is wrong with a figure, whatever the schedule. */
export function faultOfFigure(figure: Figure, value: number) {
  const isDays = FIGURES[figure].unit === 'days';
  if (value > (isDays ? MOST_DAYS : MOST_MINUTES)) return 'This is more than a month holds.';
  if (figure === 'paidLeaveDays' && !Number.isInteger(value * 2)) return 'Leave goes by whole and half days.';
  if ((!isDays || figure === 'absencesBeforeHoliday') && !Number.isInteger(value)) return 'Write a whole number.';
  return undefined;
}

const NUMBER = String.raw`(\d+(?:\.\d*)?|\.\d+)`;
const BARE = new RegExp(`^${NUMBER}$`);
const IN_DAYS = new RegExp(`^${NUMBER} ?(?:d|days?)?$`);
const IN_UNITS = new RegExp(`^(?:${NUMBER} ?h(?:ours?|rs?)?\\.? ?)?(?:${NUMBER} ?m(?:ins?|inutes?)?\\.?)?$`);
const ON_A_CLOCK = /^(\d+):([0-5]\d)(?::[0-5]\d)?$/;

const HOW_TO_WRITE = {
  days: 'Write a number of days, such as 11 or 10.5.',
  minutes: 'Write whole minutes, such as 45, or a length such as 1:15 or 1.25 h.',
  hours: 'Write hours, such as 8, 2.5 or 2:30.',
};

function amountIn(text: string, unit: Described['unit']) {
  if (unit === 'days') return IN_DAYS.test(text) ? Number(parseFloat(text).toFixed(4)) : undefined;
  // Lateness of 0.75 was most likely meant in hours, and 1.000 may be a thousand.
  if (BARE.test(text) && unit === 'minutes') return /^\d+(\.0{0,2})?$/.test(text) ? Number(text) : undefined;
  const length = BARE.exec(text) ?? ON_A_CLOCK.exec(text) ?? IN_UNITS.exec(text);
  return length ? Math.round(Number(length[1] ?? 0) * 60 + Number(length[2] ?? 0)) : undefined;
}

/** Reads a figure as people type it. A blank or a dash has no value. */
export function readFigure(figure: Figure, typed: string): { value?: number; fault?: string } {
  const text = typed
    .trim()
    .toLowerCase()
    .replace(/^\+(?=\d)/, '')
    .replace(/^(\d+),(\d\d?)$/, '$1.$2')
    .replace(/^([1-9]\d?),(\d{3})/, '$1$2');
  if (/^[-–—]?$/.test(text)) return {};
  const { unit } = FIGURES[figure];
  const value = amountIn(text, unit);
  const fault = value === undefined ? HOW_TO_WRITE[unit] : faultOfFigure(figure, value);
  return fault ? { fault } : { value };
}

/** As it is typed: `2.5` hours, or `2:20` where two decimals would not be exact. */
export function writeFigure(figure: Figure, value: number | undefined) {
  if (value === undefined || FIGURES[figure].unit !== 'hours') return String(value ?? '');
  return value % 3 ? `${Math.floor(value / 60)}:${String(value % 60).padStart(2, '0')}` : String(value / 60);
}

/** `Days worked 10, Overtime 2 h 30 min` */
export const wordFigures = (figures: Figures) =>
  codesOf(FIGURES)
    .flatMap((figure) => {
      const value = figures[figure];
      const { label, unit } = FIGURES[figure];
      if (value === undefined) return [];
      return unit === 'days' ? `${label} ${value}` : `${label.replace(` ${unit}`, '')} ${formatMinutes(value)}`;
    })
    .join(', ');
