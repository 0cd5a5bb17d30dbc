import { groupBy } from '@/shared/collections';
import { formatRange } from '@/shared/format';
import { formatPeso } from '@/shared/money';
import { accountsOf, ROUNDING } from './accounts';

/** Pairs of a tidy record and its twin, where the twin is kept in one way: `late` or `careless`. */
export const twinsAmong = (files, keeping) =>
  [...groupBy(files, ({ record }) => record.person).values()].filter(([, twin]) => twin?.record[keeping]);

export function* unlikePayForTime(tidy, twin) {
  const expected = accountsOf(tidy);
  for (const [index, account] of accountsOf(twin).entries())
    if (Math.abs(account.paid - expected[index].paid) > ROUNDING) {
      const fault = `was paid ${formatPeso(account.paid)} for ${formatRange(account)}, and their twin ${formatPeso(expected[index].paid)}.`;
      yield { record: twin.record, date: account.end, fault };
    }
}
