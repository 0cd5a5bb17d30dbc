import type { Db } from '@/server/db/connection';
import { datesOwnedBy } from '@/server/rules/employment';
import { loadHistories } from './history';

/** Gives a look-up of each person's employments, oldest first, each with the terms that its pay may read. */
export async function loadPayrollEmployments(db: Db, ids: string[]) {
  const historyOf = await loadHistories(db, ids);
  return (id: string) => {
    const { employments, terms } = historyOf(id);
    return employments.map((employment) => {
      const ownDates = datesOwnedBy(employments, employment);
      return { ownDates, terms: terms.filter(({ from }) => from <= ownDates.end), ...employment };
    });
  };
}
