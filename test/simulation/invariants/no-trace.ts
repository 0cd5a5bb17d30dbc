import { formatPeso, totalOf } from '@/shared/money';
import { twinsAmong, unlikePayForTime } from './twins';

const inWords = (payslip) =>
  payslip ? `${formatPeso(payslip.gross)} gross and ${formatPeso(payslip.net)} net` : 'no payslip';

/** A mistake that was posted moves pay between payslips, and tax with it. One that was mended at once moves nothing. */
function* unlikePayslips(tidy, twin) {
  for (let index = 0; index < Math.max(tidy.payslips.length, twin.payslips.length); index++) {
    const own = twin.payslips[index];
    const expected = tidy.payslips[index];
    if (inWords(own) === inWords(expected)) continue;
    const fault = `has ${inWords(own)}, and their twin ${inWords(expected)}.`;
    yield { record: twin.record, date: (own ?? expected).periodEnd, fault };
  }
}

function* oneOffsNotPaidOnce({ record, payslips }) {
  const lines = payslips.flatMap((payslip) => payslip.lines);
  for (const [name, amount] of record.person.promised) {
    const paid = totalOf(lines.filter(({ label }) => label?.includes(name)));
    if (paid !== amount)
      yield { record, fault: `was promised ${formatPeso(amount)} once, and got ${formatPeso(paid)}.` };
  }
}

export function* mistakesLeaveNoTrace({ files, previews, posted }) {
  for (const [tidy, careless] of twinsAmong(files, 'careless'))
    yield* (careless.record.mendsAtOnce ? unlikePayslips : unlikePayForTime)(tidy, careless);
  for (const file of files) yield* oneOffsNotPaidOnce(file);
  for (const { record, run, shown } of previews) {
    const payslip = posted.findLast((each) => each.run === run && each.employeeId === record.id);
    if (inWords(shown) !== inWords(payslip))
      yield { record, date: run.end, fault: `was previewed with ${inWords(shown)}, and then had ${inWords(payslip)}.` };
  }
}
