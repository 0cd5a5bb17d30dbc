import { payoutCheckApi } from '@/shared/api/maker-checker';
import { payoutApi } from '@/shared/api/payouts';
import { reportApi } from '@/shared/api/reports';
import { hasCode } from '@/shared/contract/api-error';
import { centavosIn, tableOf } from '@/test/support/reports';

/** What a batch pays into each account. A cash sheet is a PDF, so only its total is read. */
async function readBatch(hr, choice) {
  if (choice.report === 'cash')
    return [{ account: 'cash', amount: (await hr(reportApi.preview, choice)).totals[0].amount }];
  const { rows } = await tableOf(await hr(reportApi.download, choice));
  return rows.map((row) => ({ account: row['Account number'], amount: centavosIn(row.Amount) }));
}

/** The file has not gone to the bank yet, so HR takes out whoever has been held since. */
async function readAgain(hr, choice) {
  try {
    return await readBatch(hr, choice);
  } catch (error) {
    if (!hasCode(error, 'batch_stopped')) throw error;
    for (const { payslipId } of error.extra.details) await hr(reportApi.markUnpaid, { id: payslipId });
    return (await hr(reportApi.preview, choice)).people ? readBatch(hr, choice) : [];
  }
}

/** Pays all of a run that is in no file. `meanwhile` acts before the files are sent, and says whether anything happened. */
export async function payOut({ hr }, run, meanwhile = async () => false) {
  const made = [];
  const { rows: unchecked } = await hr(payoutCheckApi.list, { id: run.id });
  for (const { payMethod, inNoFile } of await hr(reportApi.payouts, { id: run.id })) {
    if (inNoFile <= unchecked.filter(({ account }) => account.payMethod === payMethod).length) continue;
    const { batch } = await hr(payoutApi.makeBatch, { id: run.id, payMethod });
    const choice = { report: payMethod, payPeriodId: run.id, batch };
    made.push({ choice, credits: await readBatch(hr, choice) });
  }
  const changed = await meanwhile();
  for (const { choice, credits } of made) {
    const name = `${choice.report} ${choice.batch}`;
    // A bank takes each batch once.
    if (!run.batches.has(name)) run.batches.set(name, changed ? await readAgain(hr, choice) : credits);
  }
}
