import { leavingApi } from '@/shared/api/leaving';
import { payoutCheckApi } from '@/shared/api/maker-checker';
import { payslipApi } from '@/shared/api/payslips';
import { pesos } from '@/shared/money';
import { canPayOffCycle, postAndPay, specialRun } from './payroll';

const LOST_TOOLS = { name: 'Lost tools', amount: pesos(750) };

const heldPayOf = async ({ hr, id }) => (await hr(payslipApi.list, { employeeId: id, held: true })).rows;

export async function holdPay({ hr, id, run }) {
  const { rows } = await hr(payslipApi.list, { employeeId: id, payPeriodId: run.id });
  for (const payslip of rows) await hr(payslipApi.hold, { id: payslip.id, held: true });
}

/** Pay that was taken out of a file waits for a checker, who passes it unless its account has changed. */
async function confirmReopened({ checker }, id, payslipId) {
  const { rows } = await checker(payoutCheckApi.list, { id });
  const waiting = rows.find((row) => row.payslipId === payslipId && !row.checkedAccount);
  if (waiting?.digest) await checker(payoutCheckApi.confirm, { id, payslipId, digest: waiting.digest });
}

export async function releasePay(desk) {
  const { hr, tapat } = desk;
  for (const { id, payPeriodId } of await heldPayOf(desk)) {
    await hr(payslipApi.hold, { id, held: false });
    await confirmReopened(tapat, payPeriodId, id);
    tapat.runsToPay.add(tapat.seen.runs.find((run) => run.id === payPeriodId));
  }
}

export async function clearLeaver(desk, owes) {
  const { hr, tapat, record } = desk;
  const isGone = record.person.employments.length === 1;
  const canDeduct = ({ kind, net }) => kind === 'final' && net > LOST_TOOLS.amount;
  const finalPay = owes && isGone && canPayOffCycle(tapat.today) && (await heldPayOf(desk)).find(canDeduct);
  if (finalPay) {
    const { id } = await hr(leavingApi.deduct, { id: finalPay.id, ...LOST_TOOLS });
    await postAndPay(tapat, specialRun(tapat, id));
  }
  await releasePay(desk);
}
