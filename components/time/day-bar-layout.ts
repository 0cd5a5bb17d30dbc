import type { TimeRecord } from '@/shared/api/time-records';
import { intersect, type Span, span, subtract } from '@/shared/attendance/spans';
import { type Minute, minuteOf } from '@/shared/company-time';
import { spanOf } from './day-times';

/** Room on each side of the shift, so that the bars of ordinary days line up. */
const MARGIN_MIN = { before: 60, after: 180 };
/** A call-in is drawn on the scale of an ordinary shift, so that a short one looks short. */
const CALL_IN_SCALE_MIN = 9 * 60;

/** Each kind of time, in the order in which they are drawn over each other. */
function layersOf(day: TimeRecord) {
  const owed = day.hours ? [spanOf(day.hours)] : [];
  const clocked = day.stretches.map(spanOf);
  const firstIn = clocked[0]?.[0] ?? 0;
  const lastOut = clocked.at(-1)?.[1] ?? 0;
  const late = day.lateMin ? span(-Infinity, firstIn) : [];
  const undertime = day.undertimeMin ? span(lastOut, Infinity) : [];
  const unapproved = day.unapprovedOvertime.map(spanOf);
  const rejected = day.rejectedOvertime.map(spanOf);
  const suspended = day.suspended.map(spanOf);
  return {
    'Hours owed': owed,
    'Late or undertime': subtract(intersect(owed, [...late, ...undertime]), suspended),
    'Clocked out': subtract(intersect(owed, span(firstIn, lastOut)), [...clocked, ...suspended]),
    Suspended: subtract(suspended, clocked),
    Present: clocked,
    'Paid overtime': day.paidOtMin ? subtract(day.overtime.map(spanOf), [...unapproved, ...rejected]) : [],
    'Not approved': unapproved,
    Rejected: rejected,
  };
}
export type BarKind = keyof ReturnType<typeof layersOf>;

export function layOutBar(day: TimeRecord) {
  const layers = Object.entries(layersOf(day)) as [BarKind, Span[]][];
  const ends = [day.firstIn, day.lastOut].flatMap((at) => (at ? minuteOf(at) : []));
  const punches = [...new Set([...ends, ...day.stretches.flatMap(spanOf)])];
  const strays = day.strays.map(({ at }) => minuteOf(at));
  const earliest: Minute = Math.min(...punches, ...strays);
  const [start, end] = day.hours ? spanOf(day.hours) : ([earliest, earliest + CALL_IN_SCALE_MIN] as Span);
  return {
    parts: layers.flatMap(([kind, spans]) => spans.map(([from, to]) => ({ kind, from, to }))),
    punches,
    strays,
    first: Math.min(start - MARGIN_MIN.before, earliest),
    last: Math.max(end + MARGIN_MIN.after, ...punches, ...strays),
  };
}
