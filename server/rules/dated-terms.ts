import { type CalendarDate, inForceOn, laterOf } from '@/shared/calendar';
import { invalid } from '@/shared/contract/api-error';
import type { Revision } from '@/shared/contract/dated-terms';
import { formatDate } from '@/shared/format';

type Dated<Terms> = Terms & { from: CalendarDate };

const agreeOn = <Terms>(names: (keyof Terms)[], a: Terms, b: Terms) =>
  names.every((name) => JSON.stringify(a[name]) === JSON.stringify(b[name]));

/** What a list and a form show of a shift's or leave type's history: today's terms, and the changes still to come. */
export const termsAsShown = <Terms>(history: Dated<Terms>[], today: CalendarDate) => ({
  ...inForceOn(history, today)!,
  planned: history.slice(1).filter(({ from }) => from > today),
});

/**
 * A history after an edit of its form, or undefined where nothing changes. A date that would undo a past change is refused.
 * A planned change keeps what it changes, and follows the edit in the rest. Terms that only make sense `together` do so as one.
 */
export function reviseTerms<Terms extends object>(
  history: Dated<Terms>[],
  terms: Terms,
  { effectiveFrom, cancelPlanned, today, together }: Revision & { today: CalendarDate; together: (keyof Terms)[] },
) {
  const names = Object.keys(terms) as (keyof Terms)[];
  const current = inForceOn(history, today)!;
  const from = effectiveFrom ?? laterOf(current.from, today);
  const isOnlyMoved = agreeOn(names, terms, current) && (from < current.from || current.from > today);
  const isCancelled = (change: Dated<Terms>) => change.from > current.from && cancelPlanned.includes(change.from);
  const kept = history.filter((change) => !isCancelled(change) && !(isOnlyMoved && change === current));
  // The first terms are no change, so they can be replaced from any date.
  const later = kept.filter((change) => change !== history[0] && change.from > from);
  const undone = later.findLast((change) => change.from <= today);
  if (undone)
    throw invalid({
      effectiveFrom: `This would undo the change of ${formatDate(undone.from)}. Choose that day or a later one.`,
    });

  const revised = kept.filter((earlier) => earlier.from < from);
  function append(change: Dated<Terms>) {
    const last = revised.at(-1);
    if (!last || !agreeOn<Terms>(names, last, change)) revised.push(change);
  }
  append({ ...terms, from });
  for (const plan of later) {
    const plannedAgainst = history[history.indexOf(plan) - 1]!;
    const followed: Terms = { ...plan };
    for (const name of names)
      if (agreeOn<Terms>(together.includes(name) ? together : [name], plan, plannedAgainst))
        followed[name] = revised.at(-1)![name];
    append({ ...followed, from: plan.from });
  }

  const changedFrom = [...history, ...revised]
    .map((change) => change.from)
    .sort()
    .find((date) => !agreeOn<Terms>(names, inForceOn(history, date)!, inForceOn(revised, date)!));
  if (!changedFrom && revised[0]!.from === history[0]!.from) return undefined;
  return { history: revised, changedFrom: changedFrom ?? from };
}
