import { addsToNetPay, type LineCode, type PayslipLine } from '@/shared/api/payslips';
import { DEDUCTIONS } from './deductions';
import { EARNINGS, explainCorrection } from './earnings';
import type { Explainer } from './explainer';
import { PAY_FOR_TIME } from './time';

const EXPLAINERS: Record<LineCode, Explainer> = { ...PAY_FOR_TIME, ...EARNINGS, ...DEDUCTIONS };

const correctsItsOwnKind = ({ code, label, amount }: PayslipLine) =>
  label?.[0] === 'item_adjustment' ||
  label?.[0] === 'corrected_for_leave' ||
  (label?.[0] === 'service_charge' && label[4]) ||
  (amount < 0 && code !== 'adjustment' && addsToNetPay(code));

/** What a line is and why it is this much, as one would say it to the employee. */
export function explainLine(line: PayslipLine): string {
  const explain = correctsItsOwnKind(line) ? explainCorrection : EXPLAINERS[line.code];
  return [explain(line)].flat().filter(Boolean).join(' ');
}
