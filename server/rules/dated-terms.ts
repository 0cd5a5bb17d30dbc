import { type CalendarDate, laterOf } from '@/shared/calendar';
import { invalid } from '@/shared/contract/api-error';
import { formatDate } from '@/shared/format';

type Dated<Terms> = Terms & { from: CalendarDate };

/**
 * A shift's or leave type's history after an edit of its form, which shows the latest terms. Undefined where nothing
 * changes. A date that would undo a later change is refused.
 */
export function reviseTerms<Terms extends Record<string, string | number | boolean | null>>(
  history: Dated<Terms>[],
  terms: Terms,
  { effectiveFrom, today }: { effectiveFrom: CalendarDate | null; today: CalendarDate },
) {
  const latest = history.at(-1)!;
  const isUnchanged = Object.keys(terms).every((name) => terms[name] === latest[name]);
  if (isUnchanged && !effectiveFrom) return undefined;

  const from = effectiveFrom ?? laterOf(latest.from, today);
  const isPlanned = latest.from > today;
  const isOnlyBackDated = isUnchanged && from < latest.from;
  const kept = isPlanned || isOnlyBackDated ? history.slice(0, -1) : history;
  // The first terms are no change, so they can be replaced from any date.
  const undone = kept.slice(1).findLast((change) => change.from > from);
  if (undone)
    throw invalid({
      effectiveFrom: `This would undo the change of ${formatDate(undone.from)}. Choose that day or a later one.`,
    });
  return {
    history: [...kept.filter((earlier) => earlier.from < from), { ...terms, from }],
    changedFrom: isPlanned && latest.from < from ? latest.from : from,
  };
}
