import type { ValueOf } from '@/server/db/stored/format';
import type { storedSpanWithTerms } from '@/server/db/stored/paid-spans';
import { type TermEntry, termOn } from '@/server/rules/employee-terms';
import type { Employment } from '@/server/rules/employment';
import { DEFAULT_TERMS, type Term, type Terms } from '@/shared/api/employments';
import { addDays, ALL_TIME, type CalendarDate, earlierOf, laterOf } from '@/shared/calendar';

// Releases 1.0 and 1.1 kept one pair of dates and undated terms for each person. What they posted shows what those were before.

export type SpanWithTerms = ValueOf<typeof storedSpanWithTerms>;

/** The employments that rehiring wrote over, oldest first. A last day before the hire date gives one away. */
export function overwrittenEmployments(
  hiredOn: CalendarDate,
  spans: SpanWithTerms[],
  settledLeaving: CalendarDate | null,
): Employment[] {
  const earlier = spans.filter(({ terms }) => terms.hiredOn < hiredOn);
  const separatedOn = [...earlier.map(({ terms }) => terms.separatedOn), settledLeaving].findLast(
    (date) => date !== null && date < hiredOn,
  );
  const last = separatedOn && earlier.findLast(({ terms }) => terms.hiredOn <= separatedOn);
  if (!last) return [];
  return [
    ...overwrittenEmployments(last.terms.hiredOn, earlier, settledLeaving),
    { hiredOn: last.terms.hiredOn, separatedOn },
  ];
}

/** One entry for each change. Of two sightings on one date, the later stands. */
function changesIn(
  term: Term,
  sightings: [from: CalendarDate, value: Terms[Term]][],
  hiredOn: CalendarDate,
): TermEntry[] {
  const byDate = [
    ...new Map(sightings.map(([from, value], index) => [index ? laterOf(from, hiredOn) : hiredOn, value])),
  ];
  return byDate
    .filter(([, value], index) => value !== (index ? byDate[index - 1]![1] : DEFAULT_TERMS[term]))
    .map(([from, value]) => ({ term, from, value }));
}

interface Evidence {
  employments: Employment[];
  /** What the record said at the upgrade. */
  present: TermEntry[];
  spans: SpanWithTerms[];
  /** The posted payslips of regular periods, oldest first. */
  cutoffs: { periodEnd: CalendarDate; payGroupId: string; department: string | null }[];
  /** The dates of the rates that have begun. */
  ratedOn: CalendarDate[];
}

/** Each paid day keeps the terms that it was paid under, and the present ones start on the first unpaid day. */
export function rebuiltTerms({ employments, present, spans, cutoffs, ratedOn }: Evidence): TermEntry[] {
  const { hiredOn } = employments[0]!;
  const latest = employments.at(-1)!;
  const last = spans.at(-1);
  const isUnpaid = !last || (employments.length > 1 && last.terms.hiredOn <= employments.at(-2)!.separatedOn!);
  const unpaidFrom = isUnpaid ? latest.hiredOn : addDays(last.end, 1);
  const now = (term: Term) => termOn(present, term, ALL_TIME.end);
  const timeline = (term: Term, valueIn: (span: SpanWithTerms) => Terms[Term], since = unpaidFrom) =>
    changesIn(
      term,
      [
        ...spans
          .filter(({ start }) => start <= since)
          .map((span): [CalendarDate, Terms[Term]] => [span.start, valueIn(span)]),
        [since, now(term)],
      ],
      hiredOn,
    );
  const payslipOf = ({ end }: SpanWithTerms) => cutoffs.find(({ periodEnd }) => periodEnd >= end) ?? cutoffs.at(-1)!;
  // A raise ends an exemption, and the ticked box outlived each of these.
  const exemptFrom = now('minimumWage') ? [hiredOn, ...ratedOn.filter((date) => date > hiredOn)] : [];
  return [
    ...(['homeOfficeId', 'daysPerYear', 'overtimeExempt', 'punchExempt'] as const).flatMap((term) =>
      timeline(term, ({ terms }) => terms[term]),
    ),
    ...timeline('department', (span) => payslipOf(span).department),
    ...timeline('position', () => now('position')),
    // The pay group of a leaver's last day pays whatever comes late.
    ...timeline(
      'payGroupId',
      (span) => payslipOf(span).payGroupId,
      earlierOf(unpaidFrom, latest.separatedOn ?? unpaidFrom),
    ),
    ...exemptFrom.map((from): TermEntry => ({ term: 'minimumWage', from, value: 'exempt' })),
  ];
}
