import type { PayslipLine } from '@/shared/api/payslips';
import { formatPeso } from '@/shared/money';
import type { Price } from '@/shared/pay-wording/arithmetic';

/** Gives a line's sentence and, where it was cut or added to, another that says so. Its steps may be missing or hidden. */
export type Explainer = (line: PayslipLine) => string | (string | false | undefined)[];

/** `₱800` or `₱62.50`, with no sign, as an amount is said. */
export const spoken = (amount: Price) => formatPeso(Math.abs(Math.round(amount))).replace(/\.00$/, '');
