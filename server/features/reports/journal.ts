import { loadCatalogue } from '@/server/features/pay-catalogue/held-items';
import { loadPayslipCosts } from '@/server/features/payroll/office-costs';
import { costsOf, duesOf, type Posting } from '@/server/rules/reports/journal';
import { JOURNAL_ACCOUNTS } from '@/shared/api/file-settings';
import { NO_OFFICE } from '@/shared/api/labour-costs';
import { byId, codesOf } from '@/shared/collections';
import { type Centavos, sumOf } from '@/shared/money';
import { money, words } from './columns';
import { listFile } from './files';
import { journalImport } from './journal-imports';
import { costCentreColumns } from './labour-cost/columns';
import { inRun, postedPay } from './posted-pay';
import { chosenRun, type PrepareReport } from './report';

const NO_DEPARTMENT = 'No department';

interface Heading {
  department: string;
  officeName?: string;
  client?: string | null;
}
type Entry = Heading & { sums: Partial<Record<string, Centavos>> };

/** In the journal's order. A pay item that has its own code is listed by its id, after the allowances. */
async function loadAccounts({ db, fileSettings }: Parameters<PrepareReport>[0]) {
  const usual = codesOf(JOURNAL_ACCOUNTS).map((id) => ({
    id: id as string,
    name: JOURNAL_ACCOUNTS[id].name,
    code: fileSettings.accountCodes[id],
    nameInBooks: fileSettings.books.accountNames[id],
  }));
  const ofItems = (await loadCatalogue(db)).flatMap(({ id, name, accountCode: code }) =>
    code ? { id, name, code, nameInBooks: usual.find((account) => account.code === code)?.nameInBooks ?? name } : [],
  );
  return byId(usual.flatMap((account) => (account.id === 'allowances' ? [account, ...ofItems] : account)));
}

export const journal: PrepareReport = async (request) => {
  const run = await chosenRun(request);
  const pay = postedPay(request.db, request.employer, inRun(run));
  const ids = await pay.people();
  const officesOf = await loadPayslipCosts(request.db, run);
  const accounts = await loadAccounts(request);
  const entries = new Map<string, Entry>();
  function enter({ department, officeName, client }: Heading, postings: Posting[]) {
    // An office's costs sort before its department's dues, which have no office.
    const key = [department, officeName ? 0 : 1, officeName].join('\t');
    if (!entries.has(key)) entries.set(key, { department, officeName, client, sums: {} });
    const { sums } = entries.get(key)!;
    for (const { account, amount, sourceId = '' } of postings) {
      const id = accounts.has(sourceId) ? sourceId : account;
      sums[id] = (sums[id] ?? 0) + amount;
    }
  }
  for await (const payslips of pay.byPerson(ids, ['lines', 'employer']))
    for (const payslip of payslips) {
      const department = payslip.department ?? NO_DEPARTMENT;
      if (!officesOf) enter({ department }, costsOf(payslip));
      else for (const office of officesOf(payslip)) enter({ ...office, department }, costsOf(payslip, office.part));
      enter({ department }, duesOf(payslip));
    }
  const rows = [...entries]
    .sort(([a], [b]) => a.localeCompare(b))
    .flatMap(([, { sums, ...heading }]) =>
      [...accounts.values()].flatMap((account) => {
        const amount = sums[account.id];
        return amount
          ? { ...heading, account, amount, debit: amount > 0 ? amount : null, credit: amount < 0 ? -amount : null }
          : [];
      }),
    );
  const summary = {
    subject: run.subject,
    people: ids.length,
    totals: [
      { label: 'Debits', amount: sumOf(rows, ({ debit }) => debit ?? 0) },
      { label: 'Credits', amount: sumOf(rows, ({ credit }) => credit ?? 0) },
    ],
  };
  if (request.format === 'xero' || request.format === 'quickbooks') {
    const lines = rows.map(({ account, amount, officeName, department }) => ({
      account,
      amount,
      office: officeName === NO_OFFICE ? undefined : officeName,
      department: department === NO_DEPARTMENT ? undefined : department,
    }));
    return { ...summary, ...journalImport(request, run, lines, accounts.get('netPayable')!) };
  }
  return {
    ...summary,
    write: () =>
      listFile<(typeof rows)[number]>(request, {
        subject: run.subject,
        rows,
        columns: [
          words('Department', ({ department }) => department, 20),
          { header: 'Date', kind: 'date', value: () => run.end },
          words('Account code', ({ account }) => account.code),
          words('Account', ({ account }) => account.name, 38),
          money('Debit', ({ debit }) => debit),
          money('Credit', ({ credit }) => credit),
          ...costCentreColumns(rows),
        ],
      }),
  };
};
