import { datesIn } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import { formatRange } from '@/shared/format';
import { formatPeso } from '@/shared/money';
import { accountsOf, ROUNDING } from './accounts';
import { isFlagged } from './notices';

/** Pairs of a tidy record and its twin, where the twin is kept in one way: `late` or `careless`. */
export const twinsAmong = (files, keeping) =>
  [...groupBy(files, ({ record }) => record.person).values()].filter(([, twin]) => twin?.record[keeping]);

/**
 * A doubtful key is judged once, by the shifts that are known at its import. So twins can be shown different days around
 * one, which is allowed where a day is flagged for HR to correct.
 */
const readAKeyDifferently = (tidy, twin, range) =>
  tidy.record.person.clocksBy === 'keys' &&
  datesIn(range).some(
    (date) =>
      tidy.days.get(date)?.paidMin !== twin.days.get(date)?.paidMin && (isFlagged(tidy, date) || isFlagged(twin, date)),
  );

export function* unlikePayForTime(tidy, twin) {
  const expected = accountsOf(tidy);
  for (const [index, account] of accountsOf(twin).entries())
    if (Math.abs(account.paid - expected[index].paid) > ROUNDING && !readAKeyDifferently(tidy, twin, account)) {
      const fault = `was paid ${formatPeso(account.paid)} for ${formatRange(account)}, and their twin ${formatPeso(expected[index].paid)}.`;
      yield { record: twin.record, date: account.end, fault };
    }
}
