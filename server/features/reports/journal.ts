import { addToEntry, type JournalEntry } from '@/server/rules/reports/journal';
import { JOURNAL_ACCOUNTS } from '@/shared/api/file-settings';
import { codesOf } from '@/shared/collections';
import { sumOf } from '@/shared/money';
import { money, words } from './columns';
import { listFile } from './files';
import { inRun, postedPay } from './posted-pay';
import { chosenRun, type PrepareReport } from './report';

export const journal: PrepareReport = async (request) => {
  const run = await chosenRun(request);
  const pay = postedPay(request.db, request.employer, inRun(run));
  const ids = await pay.people();
  const entries = new Map<string, JournalEntry>();
  for await (const payslips of pay.byPerson(ids, ['lines', 'employer']))
    for (const payslip of payslips) {
      const department = payslip.department ?? 'No department';
      entries.set(department, addToEntry(entries.get(department) ?? {}, payslip));
    }
  const rows = [...entries]
    .sort(([a], [b]) => a.localeCompare(b))
    .flatMap(([department, entry]) =>
      codesOf(JOURNAL_ACCOUNTS).flatMap((account) => {
        const amount = entry[account];
        return amount
          ? { department, account, debit: amount > 0 ? amount : null, credit: amount < 0 ? -amount : null }
          : [];
      }),
    );
  return {
    subject: run.subject,
    people: ids.length,
    totals: [
      { label: 'Debits', amount: sumOf(rows, ({ debit }) => debit ?? 0) },
      { label: 'Credits', amount: sumOf(rows, ({ credit }) => credit ?? 0) },
    ],
    write: () =>
      listFile<(typeof rows)[number]>(request, {
        subject: run.subject,
        rows,
        columns: [
          words('Department', ({ department }) => department, 20),
          { header: 'Date', kind: 'date', value: () => run.end },
          words('Account code', ({ account }) => request.fileSettings.accountCodes[account]),
          words('Account', ({ account }) => JOURNAL_ACCOUNTS[account].name, 38),
          money('Debit', ({ debit }) => debit),
          money('Credit', ({ credit }) => credit),
        ],
      }),
  };
};
