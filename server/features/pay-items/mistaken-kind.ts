import type { Db } from '@/server/db/connection';
import { askFirst } from '@/server/services/trial';
import { type EarningFields, REIMBURSEMENT_WORDS } from '@/shared/api/earnings';
import { groupBy } from '@/shared/collections';

/** Under any other kind, a cost that is paid back is on the tax forms. Medical costs are a de minimis benefit, though. */
export function askIfMeantAsReimbursement(db: Db, earnings: EarningFields[]) {
  const doubtful = earnings.filter(
    ({ kind, deMinimis, name }) => kind !== 'reimbursement' && !deMinimis && REIMBURSEMENT_WORDS.test(name),
  );
  for (const [name, [first]] of groupBy(doubtful, (earning) => earning.name))
    askFirst(db, ['named_as_reimbursement', name, first!.kind]);
}
