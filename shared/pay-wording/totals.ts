import { PAYSLIP_SECTIONS, type PayslipTotals } from '@/shared/api/payslips';
import { type Centavos, formatPeso } from '@/shared/money';

/** The figures that add up to net pay, as the screen and the PDF both list them. */
export const grossToNet = ({ gross, contributions, tax, deductionsTotal, reimbursed }: PayslipTotals) => [
  { label: 'Gross pay', amount: gross },
  { label: 'Contributions', amount: -contributions },
  { label: tax < 0 ? 'Tax refund' : PAYSLIP_SECTIONS.tax, amount: -tax },
  { label: PAYSLIP_SECTIONS.deductions, amount: -deductionsTotal },
  ...(reimbursed ? [{ label: PAYSLIP_SECTIONS.reimbursements, amount: reimbursed }] : []),
];

/** `+₱50.00` or `−₱50.00` */
export const formatChange = (change: Centavos) => `${change > 0 ? '+' : ''}${formatPeso(change)}`;

export function wordBeforeAndNow({ before, now }: { before: Centavos; now: Centavos }) {
  if (!before) return `None before, now ${formatPeso(now)}`;
  return `Was ${formatPeso(before)}, now ${now ? formatPeso(now) : 'none'}`;
}

export function wordNetChange(change: Centavos) {
  if (!change) return 'The same as the last payslip';
  return `${formatPeso(Math.abs(change))} ${change > 0 ? 'more' : 'less'} than the last payslip`;
}

export const YEAR_TO_DATE_HIDDEN =
  'Not shown, since it includes pay from another pay group. The employee’s own copy has it.';
