import { formatPeso, sumOf, totalOf } from '@/shared/money';

/** The most that so many paydays after the cash can have taken. Final pay, or other paydays, can call it all in. */
function mostRepaid({ advance: { amount, instalments }, groups }, payslips) {
  const isAllDue = payslips.length >= instalments || groups.length > 1 || payslips.some(({ kind }) => kind === 'final');
  return payslips.length && (isAllDue ? amount : Math.floor(amount / instalments) * payslips.length);
}

function* advanceIsRepaidAsAgreed({ record, payslips, loans }) {
  const { person } = record;
  const { amount, handedOverOn } = person.advance ?? {};
  const stored = loans.filter(({ name }) => name === 'Cash advance');
  const takenBy = ({ lines }) => totalOf(lines.filter(({ sourceId }) => stored.some(({ id }) => id === sourceId)));
  const charged = sumOf(payslips, takenBy) + sumOf(stored, ({ balance }) => balance);
  const received = handedOverOn ? amount : 0;
  if (charged !== received)
    yield { record, fault: `got an advance of ${formatPeso(received)}, and is charged ${formatPeso(charged)}.` };
  if (!received) return;
  for (const [index, { payDate }] of payslips.entries()) {
    const soFar = payslips.slice(0, index + 1);
    const afterTheCash = soFar.filter((payslip) => payslip.payDate > handedOverOn);
    if (sumOf(soFar, takenBy) > mostRepaid(person, afterTheCash))
      yield { record, date: payDate, fault: 'has repaid more of an advance than was agreed by this payday.' };
  }
}

export function* cashRequestsAreSettled(file) {
  yield* advanceIsRepaidAsAgreed(file);
  const { record, payslips } = file;
  const spent = totalOf(record.person.expenses);
  const paidBack = sumOf(
    payslips,
    ({ net, gross, contributions, tax, deductionsTotal }) => net - (gross - contributions - tax - deductionsTotal),
  );
  if (paidBack !== spent)
    yield { record, fault: `spent ${formatPeso(spent)}, and got ${formatPeso(paidBack)} back outside gross pay.` };
}
