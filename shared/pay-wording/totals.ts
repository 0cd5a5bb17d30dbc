import { PAYSLIP_SECTIONS, type PayslipTotals } from '@/shared/api/payslips';
import { type Centavos, formatPeso } from '@/shared/money';
import { t, translatable } from '@/shared/translate';

/** The figures that add up to net pay, as the screen and the PDF both list them. */
export const grossToNet = ({ gross, contributions, tax, deductionsTotal, reimbursed }: PayslipTotals) => [
  { label: t('Gross pay'), amount: gross },
  { label: t('Contributions'), amount: -contributions },
  { label: tax < 0 ? t('Tax refund') : t(PAYSLIP_SECTIONS.tax), amount: -tax },
  { label: t(PAYSLIP_SECTIONS.deductions), amount: -deductionsTotal },
  ...(reimbursed ? [{ label: t(PAYSLIP_SECTIONS.reimbursements), amount: reimbursed }] : []),
];

/** `+₱50.00` or `−₱50.00` */
export const formatChange = (change: Centavos) => `${change > 0 ? '+' : ''}${formatPeso(change)}`;

export function wordBeforeAndNow({ before, now }: { before: Centavos; now: Centavos }) {
  if (!before) return t('None before, now {{now}}', { now: formatPeso(now) });
  if (!now) return t('Was {{before}}, now none', { before: formatPeso(before) });
  return t('Was {{before}}, now {{now}}', { before: formatPeso(before), now: formatPeso(now) });
}

export function wordNetChange(change: Centavos) {
  if (!change) return t('The same as the last payslip');
  const amount = formatPeso(Math.abs(change));
  return change > 0
    ? t('{{amount}} more than the last payslip', { amount })
    : t('{{amount}} less than the last payslip', { amount });
}

export const YEAR_TO_DATE_HIDDEN = translatable(
  'Not shown, since it includes pay from another pay group. The employee’s own copy has it.',
);
