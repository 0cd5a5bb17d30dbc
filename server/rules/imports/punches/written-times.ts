import { type Cell, type Read, Unreadable } from '@/server/rules/imports/cells';
import { MANILA_OFFSET_MIN } from '@/shared/company-time';
import { dateIn, withoutDate, type WrittenDate } from './written-dates';

export const HOUR_S = 3600;
export const DAY_S = 24 * HOUR_S;

export interface Clock {
  /** Since midnight, as it is written. */
  seconds: number;
  /** What tells morning from evening: AM or PM, an hour that only a 24-hour clock has, or nothing. */
  toldBy: 'suffix' | 'hour' | null;
  /** The digits after the point in `8.50`, which may be minutes or hundredths. */
  decimals?: number;
}

export interface Stamp {
  date?: WrittenDate;
  clocks: Clock[];
  /** Written as `8:00-17:00`, so they are ins and outs by turns. */
  isRange?: boolean;
}

const LONGEST_CELL = 400;
const NO_TIMES: Stamp = { clocks: [] };
const NOT_A_TIME = new Unreadable('This is not a time. Write it as 7:55 AM or 17:02.');

const SUFFIX = String.raw`(?: ?[ap]\.? ?m\.?|[ap]| ?nn| ?noon| ?mn)(?![a-z])`;
const CLOCK = new RegExp(String.raw`(\d\d?)([:;.])(\d\d)(?::(\d\d)(?:\.\d+)?)?(${SUFFIX})?`, 'g');
/** `8`, `755` or `1702`, with nothing that joins it to a longer number. */
const BARE = String.raw`(?<![\d:;./+])(\d\d??)(\d\d)?(?![\d:;./])`;
const ALONE = new RegExp(`^${BARE}(?: ?h)?$`);
const BEFORE_SUFFIX_OR_DASH = new RegExp(String.raw`${BARE}(?=${SUFFIX}| ?- ?\d)`, 'g');
const AFTER_DASH = new RegExp(String.raw`(?<=[\dmnap.] ?- ?)${BARE}`, 'g');
const LENGTH_OF_TIME = /\b(late|ot|ut|undertime|total|hours|hrs)\W{0,3}\d[\d:.]*|(?<=\d.*)\((?!\+1)[^()]*\d[^()]*\)/g;
const ZONE =
  /(?<=:\d\d(?:\.\d+)?(?: ?[ap]m)?) ?(?:z|utc|gmt|(?:gmt|utc)?(\+|(?<=:\d\d:[\d.]+ ?|gmt|utc)-)(\d\d|(?<=[tc].)\d)(?::?(\d\d))?)$/;
const MILITARY = /(?<!\d)(\d\d):?(\d\d) ?h(?:rs)?\b/g;
const FILIPINO_AM = /(?<=\d ?)(?:n\.? ?u\b\.?|ng (?:umaga|madaling.araw))|(?<=12(?::\d\d)? ?)(?:n\. ?g\b\.?|ng gabi)/g;
const FILIPINO_PM = /(?<=\d ?)(?:n\.? ?h\b\.?|n\. ?g\b\.?|ng (?:hapon|gabi))/g;
const NEXT_DAY = / ?\(?\+1\)?$/;

function clockOf(seconds: number): Clock {
  return { seconds, toldBy: seconds < HOUR_S || seconds >= 13 * HOUR_S ? 'hour' : null };
}

/** Excel counts days, so that 0.5 is noon and 46174.5 is noon on 1 June 2026. */
function stampOfSerial(serial: number): Read<Stamp> {
  const date = serial < 1 ? undefined : dateIn(Math.floor(serial));
  if (serial >= 1 && !date) return NOT_A_TIME;
  return { date, clocks: [clockOf(Math.round((serial % 1) * DAY_S))] };
}

function clockOfParts([, hours, mark, minutes, seconds = '0', suffix]: RegExpMatchArray): Clock | undefined {
  const hour = Number(hours);
  const intoHour = Number(minutes) * 60 + Number(seconds);
  const decimals = mark === '.' && !suffix ? Number(minutes) : undefined;
  if (hour > 24 || Number(seconds) > 59 || (Number(minutes) > 59 && !decimals)) return undefined;
  if (!suffix) return { ...clockOf(hour * HOUR_S + intoHour), decimals };
  const isPm = /^ ?[pn]/.test(suffix);
  if (hour > 12 && !isPm) return undefined;
  return { seconds: ((hour % 12) + (isPm ? 12 : 0)) * HOUR_S + intoHour, toldBy: 'suffix' };
}

const withColon = (_: string, hour: string, minutes = '00') => `${hour}:${minutes}`;

function stampOfText(written: string): Read<Stamp> {
  const { date, rest } = withoutDate(
    written.toLowerCase().replace(/^(20\d\d)(\d\d)(\d\d)[ t]?(\d\d):?(\d\d):?(\d\d)?$/, '$1-$2-$3 $4:$5:$6'),
  );
  const zone = date && ZONE.exec(rest);
  const text = (zone ? rest.slice(0, zone.index) : rest)
    .replace(MILITARY, '$1:$2')
    .replace(FILIPINO_AM, 'am')
    .replace(FILIPINO_PM, 'pm')
    .replace(LENGTH_OF_TIME, '')
    .replace(NEXT_DAY, '')
    .replace(/[–—~]|\bto\b/g, '-')
    .replace(/(?<=\d) ?: ?(?=\d)/g, ':')
    .trim()
    .replace(ALONE, withColon)
    .replace(BEFORE_SUFFIX_OR_DASH, withColon)
    .replace(AFTER_DASH, withColon);
  const clocks = [...text.matchAll(CLOCK)].map(clockOfParts);
  const shape = text.replace(CLOCK, '@');
  // Whatever is left could change what the times mean, unless it is a plain remark.
  if (/\d|\b[ap]\.? ?m\b|(?![a-zñ])\p{L}/u.test(shape) || (date && !clocks.length)) return NOT_A_TIME;
  if (!clocks.every((clock) => clock !== undefined)) return NOT_A_TIME;

  const last = clocks.at(-1);
  if (last && zone) {
    const [, sign = '+', hours = 0, minutes = 0] = zone;
    const offsetMin = Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes));
    Object.assign(last, { seconds: last.seconds + (MANILA_OFFSET_MIN - offsetMin) * 60, toldBy: 'suffix' });
  }
  if (last && NEXT_DAY.test(rest)) Object.assign(last, { seconds: last.seconds + DAY_S, toldBy: 'suffix' });
  return { date, clocks, isRange: /^(@ ?- ?@[^@]*)+$/.test(shape) };
}

/** The times in a cell that is meant for them, and any date beside them. A word such as ABSENT or RD has none. */
export function timesIn(cell: Cell | undefined): Read<Stamp> {
  if (!cell) return NO_TIMES;
  if (cell instanceof Date) {
    const date = dateIn(cell);
    const seconds = cell.getUTCHours() * HOUR_S + cell.getUTCMinutes() * 60 + cell.getUTCSeconds();
    return { date, clocks: [clockOf(seconds)] };
  }
  const text = String(cell);
  if (text.length > LONGEST_CELL || text.startsWith('#') || /^-[\d.:]+$/.test(text)) return NOT_A_TIME;
  if (!/\d/.test(text) || /^0([.,]0+)?$/.test(text)) return NO_TIMES;
  if (/^(0[.,]\d+|\d{5}[.,]\d+)$/.test(text)) return stampOfSerial(Number(text.replace(',', '.')));
  return stampOfText(/^\d\d?\.\d$/.test(text) ? `${text}0` : text);
}

/** Whether a cell shows a time of day, whatever its column is for. A bare number does not. */
export const showsTime = (cell: Cell | undefined) =>
  cell instanceof Date
    ? +cell % (DAY_S * 1000) !== 0
    : typeof cell === 'string' && /\d:\d\d|\d ?[ap]\.?m\b|\d{4}h\b/i.test(cell.slice(0, LONGEST_CELL));
