import { DAY_KINDS, type DayKind } from '@/shared/api/law';
import { TAX_KINDS, type TaxKind } from '@/shared/api/pay-items';
import { LINE_NAMES, type LineCode } from '@/shared/api/payslips';
import { type CalendarDate, wholeMonth } from '@/shared/calendar';
import { formatDate, formatRange } from '@/shared/format';
import { type Phrase, wordingBy } from './phrase';

/** When premium time was worked. Night differential also says whether it was on overtime. */
export type Occasion = [day: DayKind, restDay: boolean, overtime?: boolean];

export function wordOccasion([day, restDay, overtime]: Occasion): string {
  if (overtime) return `overtime, ${wordOccasion([day, restDay])}`;
  if (!restDay) return DAY_KINDS[day];
  return day === 'ordinary' ? 'rest day' : `${DAY_KINDS[day]} on a rest day`;
}

export const wordPremium = (code: LineCode, occasions: Occasion[]) =>
  `${LINE_NAMES[code]}, ${occasions.map(wordOccasion).join(' and ')}`;

/** The `qualifier` is shown only where another line of the payslip has the same name. */
const named = (name: string, qualifier?: string) => ({ name, qualifier });

/** What a line is called, where that is not simply the name of its code. */
const LABELS = {
  /** As a release before 1.2.0 stored it. */
  verbatim: (text: string) => named(text),

  premium: (code: LineCode, occasions: Occasion[], dayPercent: number) =>
    named(wordPremium(code, occasions), `${code === 'night' ? 'on' : 'at'} ${dayPercent}%`),

  piece_work: () => named('Piece work'),
  wage_top_up: (toMinimumWage: boolean) => named(`Top-up to ${toMinimumWage ? 'the minimum wage' : 'the agreed rate'}`),

  // Earnings and deductions, by the names that HR gave them
  recurring: (name: string, start: CalendarDate) => named(name, `from ${formatDate(start)}`),
  one_off: (name: string, date: CalendarDate) => named(name, formatDate(date)),
  missed_earning: (name: string, start: CalendarDate, end: CalendarDate) =>
    named(`${name}, ${formatRange({ start, end })}`),
  pay_item: (name: string, taxKind: TaxKind) => named(name, TAX_KINDS[taxKind].toLowerCase()),
  item_adjustment: (name: string, start: CalendarDate, end: CalendarDate, taxKind: TaxKind) =>
    named(`${name}, adjustment for ${formatRange({ start, end })}`, TAX_KINDS[taxKind].toLowerCase()),
  service_charge: (office: string, start: CalendarDate, end: CalendarDate, corrected: boolean) =>
    named(`${LINE_NAMES.service_charge}, ${office}, ${formatRange({ start, end })}${corrected ? ', corrected' : ''}`),
  converted_leave: (leaveType: string) => named(`${leaveType}, converted`),

  period_adjustment: (start: CalendarDate, end: CalendarDate) => named(`Adjustment for ${formatRange({ start, end })}`),
  entered_adjustment: (reason: string) => named(`Adjustment: ${reason}`),
  overpayment: () => named('Overpayment carried over'),
  overpayment_deferred: () => named('Overpayment left for later payslips'),

  // SSS benefits and the maternity top-up
  for_leave: (code: LineCode, start: CalendarDate, end: CalendarDate) =>
    named(LINE_NAMES[code], formatRange({ start, end })),
  corrected_for_leave: (code: LineCode, start: CalendarDate, end: CalendarDate) =>
    named(`${LINE_NAMES[code]}, corrected`, formatRange({ start, end })),

  earlier_month: (fund: LineCode, month: string) => named(`${LINE_NAMES[fund]}, ${formatRange(wholeMonth(month))}`),
  tax_refund: () => named('Tax refund'),

  // The employer's costs
  employer_share: (fund: LineCode) => named(`${LINE_NAMES[fund]}, employer’s share`),
  employees_compensation: () => named('Employees’ Compensation'),
  shares_advanced: () => named('Employee’s shares advanced'),
  shares_prepaid: () => named('Employee’s shares kept from the maternity top-up'),
};

export type Label = Phrase<typeof LABELS>;
export const wordLabel = wordingBy(LABELS);
