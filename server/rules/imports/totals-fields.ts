import { MINUTE_MS } from '@/shared/calendar';
import { codesOf } from '@/shared/collections';
import { type DayOccasion, type Figure, FIGURES, figuresOn, type HourPart, readFigure } from '@/shared/time-figures';
import { type Filled, type Read, textOf, Unreadable } from './cells';
import { type Field, field } from './fields';
import { PERSON_FIELDS } from './pay-item-fields';

const EXCEL_TIME_ZERO = Date.UTC(1899, 11, 30);

/** Excel keeps `2:30` as a moment, and a formula's result with noise in its last places. */
function asTyped(cell: Filled) {
  if (typeof cell === 'number') return String(Number(cell.toFixed(6)));
  if (!(cell instanceof Date)) return textOf(cell);
  const minutes = Math.round((+cell - EXCEL_TIME_ZERO) / MINUTE_MS);
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

const readerOf =
  (figure: Figure) =>
  (cell: Filled): Read<number> => {
    const { value = 0, fault } = readFigure(figure, asTyped(cell));
    return fault ? new Unreadable(fault) : value;
  };
const readHours = readerOf('ordinaryMin');

/** The minutes that a cell means in each unit, for a column that names neither. */
function readEitherUnit(cell: Filled): Read<{ minutes: number | undefined; hours: number }> {
  const hours = readHours(cell);
  const { value: minutes } = readFigure('lateMin', asTyped(cell));
  if (!(hours instanceof Unreadable)) return { minutes, hours };
  return minutes === undefined ? hours : { minutes, hours: minutes * 60 };
}

const REST = '(rd|restday)';
const SPECIAL = '(sh|snwh?|(spl?|special)(nonworking)?(holiday|hol|day))';
const HOLIDAY = '(lh|rh|(legal|reg|regular)(holiday|hol))';
const DOUBLE = '(dh|double(holiday|hol))';
const OVERTIME = '(ot|overtime)';
const NIGHT = '(nd|nsd|night(shift)?(diff|differential)?)';
const HOURS = '(hours?|hrs?)';
const LATE = '(lates?|tardy|tardiness)';
const UNDERTIME = '(ut|undertime)';

const together = (one: string, other: string) => `(${one}(on|and)?${other}|${other}(and)?${one})`;

const OCCASION_WORDS: Record<DayOccasion, string> = {
  ordinary: '((ord|ordinary|reg|regular)(day)?)?',
  restDay: REST,
  special: SPECIAL,
  specialRestDay: together(SPECIAL, REST),
  holiday: HOLIDAY,
  holidayRestDay: together(HOLIDAY, REST),
  doubleHoliday: DOUBLE,
  doubleHolidayRestDay: together(DOUBLE, REST),
};
const PART_WORDS: Record<HourPart, string> = {
  regular: '',
  overtime: OVERTIME,
  night: NIGHT,
  nightOvertime: together(NIGHT, OVERTIME),
};

const HEADERS = {
  ...Object.fromEntries(
    codesOf(OCCASION_WORDS).flatMap((occasion) =>
      codesOf(PART_WORDS).map((part) => [
        figuresOn(occasion)[part],
        `${OCCASION_WORDS[occasion]}${PART_WORDS[part]}${HOURS}?`,
      ]),
    ),
  ),
  // “Hours worked” may hold overtime too, so HR must match that one.
  ordinaryMin: `(ord|ordinary|reg|regular|basic)${HOURS}(worked)?`,
  daysWorked: '(reg|regular)?days(worked|present|ofwork|rendered)?|(worked|present)days',
  daysAbsent: 'daysabsent|absen(t|ces?)(days?)?',
  paidLeaveDays: '(paidleaves?|leaves?withpay|leaves?wpay)(days?)?',
  lateMin: together(LATE, '(mins?|minutes)'),
  undertimeMin: together(UNDERTIME, '(mins?|minutes)'),
  absencesBeforeHoliday: 'absen(t|ces?)before(a|the)?holidays?',
} as Record<Figure, string>;

const headed = (words: string) => new RegExp(`(total)?(noof)?(${words})`);

const FIGURE_FIELDS = Object.fromEntries(
  codesOf(FIGURES).map((figure) => [
    figure,
    field(FIGURES[figure].label, headed(HEADERS[figure]), readerOf(figure), 'number'),
  ]),
) as Record<Figure, Field<number>>;

const LEAVE_TYPES = /vl|sl|sil|(vacation|sick|serviceincentive)leave(days)?/;

export const TOTALS_FIELDS = {
  ...PERSON_FIELDS,
  ...FIGURE_FIELDS,
  paidLeaveDays: {
    ...field(
      FIGURES.paidLeaveDays.label,
      [headed(HEADERS.paidLeaveDays), LEAVE_TYPES],
      readerOf('paidLeaveDays'),
      'number',
    ),
    summed: true,
  },
  lateHours: { ...field('Late hours', headed(together(LATE, HOURS)), readHours, 'number'), standsFor: 'lateMin' },
  undertimeHours: {
    ...field('Undertime hours', headed(together(UNDERTIME, HOURS)), readHours, 'number'),
    standsFor: 'undertimeMin',
  },
  late: { ...field('Late', headed(LATE), readEitherUnit, 'number'), standsFor: 'lateMin' },
  undertime: { ...field('Undertime', headed(UNDERTIME), readEitherUnit, 'number'), standsFor: 'undertimeMin' },
};

/** A column that is left unread under such a header may be time that someone should be paid for. */
export const soundsLikeTime = (header: string) =>
  /\b(ot|nd|rd|sh|lh|rh|dh|ut|hrs?|mins?|lwop)\b|overtime|night|holiday|rest ?day|late|tard|undertime|absen|leave|hours|minutes|days/i.test(
    header,
  ) && !/pay\b|amount|rate|balance|₱|php/i.test(header);
