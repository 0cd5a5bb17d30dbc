import { formatDate } from '@/shared/format';
import { orderDoesNotMatter } from './any-order';
import { booksAgree } from './books-agree';
import { minutesArePaid } from './minutes-paid';
import { mistakesLeaveNoTrace } from './no-trace';
import { nothingIsPaidTwice } from './paid-once';
import { nothingFails, postedPayStands } from './posted-stands';

export const INVARIANTS = {
  1: { title: 'Each clocked minute is paid, or both sides are told why not', check: minutesArePaid },
  2: { title: 'Nobody is paid outside an employment, or twice', check: nothingIsPaidTwice },
  3: { title: 'Facts that come late or in another order pay the same', check: orderDoesNotMatter },
  4: { title: 'Undone mistakes, retries and previews leave no trace', check: mistakesLeaveNoTrace },
  5: { title: 'Files, ledgers, forms and tax agree with the payslips', check: booksAgree },
  6: { title: 'What is posted or filed stands, and nothing fails', check: postedPayStands },
};

/** Everything in what was seen that breaks an invariant. `person` is the number of the one whom it concerns. */
export function violationsIn(seen) {
  const checked = seen.cutShort ? { 6: { check: nothingFails } } : INVARIANTS;
  return Object.entries(checked).flatMap(([invariant, { check }]) =>
    [...check(seen)].map(({ record, date, fault }) => {
      const who = record ? `${record.person.name} (no. ${record.employeeNo})` : 'The company';
      const message = `${date ? `${formatDate(date)}: ` : ''}${who} ${fault}`;
      return { invariant: Number(invariant), person: record?.person.number, date, message };
    }),
  );
}
