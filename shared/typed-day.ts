export const LONGEST_TYPED_DAY = 120;

export interface WrittenTime {
  /** Since midnight. Unless it is `exact`, it could as well be twelve hours later. */
  minutes: number;
  exact: boolean;
  /** Written like `09:00`, as a 24-hour clock has the morning. */
  padded: boolean;
  /** After the shift day, where it is written like `1p+1`. */
  daysLater: number | undefined;
}

export type TypedDay =
  | { kind: keyof typeof WORDS; approvesOvertime: boolean }
  /** Ins and outs by turns. Null is one that is missing. */
  | { kind: 'times'; approvesOvertime: boolean; times: (WrittenTime | null)[] }
  | { kind: 'slip'; message: string };

const WORDS = {
  blank: /^[-–—]*$/,
  present: /^(p|present|✓|✔)$/,
  absent: /^(a|abs|absent|awol)$/,
  off: /^(rd|rest|rest ?day|off|day ?off|h|hol|holiday|lh|rh|sh)$/,
  leave: /^((on )?leave|vl|sl|sil|lwop)$/,
};
const TIME = /\?|(\d\d?)(?:[:.;]?(\d\d)(?::\d\d)?)?(?!\d) ?(mn|nn?|[ap](?:\.?m\.?)?)?(?: ?\+(\d)(?!\d))?/g;
const OVERTIME = /\s*\+?ot$/;
const NOON_MIN = 12 * 60;

/** The times in a text that holds nothing else. */
export function timesIn(typed: string): (WrittenTime | null)[] | undefined {
  const text = typed.toLowerCase();
  // A slash parts two stays. Alone, it would be a date's.
  const between = /[-–—]/.test(text) ? /^(to|[-–—\s,/&])*$/ : /^(to|[\s,])*$/;
  if (!between.test(text.replace(TIME, ' '))) return undefined;
  const matches = [...text.matchAll(TIME)];
  const isReal = ([, hour = '0', minute = '0', half]: string[]) =>
    Number(minute) < 60 && Number(hour) <= (half && !half.startsWith('p') ? 12 : 24);
  if (!matches.every(isReal)) return undefined;
  const has24Hours = matches.some(([, hour]) => hour && (Number(hour) > 12 || Number(hour) === 0));
  return matches.map(([, hour, minute = '0', half, daysLater]) => {
    if (!hour) return null;
    const byTheDay = !half && (has24Hours || daysLater !== undefined);
    const afternoon = half && /^[pn]/.test(half) ? NOON_MIN : 0;
    return {
      minutes: (Number(hour) % (byTheDay ? 24 : 12)) * 60 + Number(minute) + afternoon,
      exact: byTheDay || half !== undefined,
      padded: hour.startsWith('0'),
      daysLater: daysLater === undefined ? undefined : Number(daysLater),
    };
  });
}

/** What a timesheet's cell says. Which minutes its times mean depends on the day's shift. */
export function readTypedDay(typed: string): TypedDay {
  if (typed.length >= LONGEST_TYPED_DAY) return { kind: 'slip', message: 'This is too long for one day.' };
  const whole = typed.trim().toLowerCase();
  const text = whole.replace(OVERTIME, '') || whole;
  const approvesOvertime = text !== whole;
  const kind = (Object.keys(WORDS) as (keyof typeof WORDS)[]).find((each) => WORDS[each].test(text));
  if (kind) return { kind, approvesOvertime };
  const times = timesIn(text);
  if (!times?.some(Boolean))
    return { kind: 'slip', message: 'Write times such as 8-5 or 8:15-12 1-5, P for present, or A for absent.' };
  if (times.length % 2)
    return { kind: 'slip', message: 'Each in needs its out, as in 8-5. Write ? for one that is missing.' };
  return { kind: 'times', approvesOvertime, times };
}
