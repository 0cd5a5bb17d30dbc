import { DAY_KINDS, type DayKind } from '@/shared/api/law';
import { TAX_KINDS, type TaxKind } from '@/shared/api/pay-items';
import { LINE_NAMES, type LineCode } from '@/shared/api/payslips';
import { type CalendarDate, wholeMonth } from '@/shared/calendar';
import { formatDate, formatRange, joinWithAnd } from '@/shared/format';
import { t } from '@/shared/translate';
import { type Phrase, wordingBy } from './phrase';

/** When premium time was worked. Night differential also says whether it was on overtime. */
export type Occasion = [day: DayKind, restDay: boolean, overtime?: boolean];

export function wordOccasion([day, restDay, overtime]: Occasion): string {
  if (overtime) return t('overtime, {{day}}', { day: wordOccasion([day, restDay]) });
  if (!restDay) return t(DAY_KINDS[day]);
  return day === 'ordinary' ? t('rest day') : t('{{day}} on a rest day', { day: t(DAY_KINDS[day]) });
}

export const wordPremium = (code: LineCode, occasions: Occasion[]) =>
  `${t(LINE_NAMES[code])}, ${joinWithAnd(occasions.map(wordOccasion))}`;

const asCorrected = (name: string) => t('{{name}}, corrected', { name });

/** The `qualifier` is shown only where another line of the payslip has the same name. */
const named = (name: string, qualifier?: string) => ({ name, qualifier });

/** What a line is called, where that is not simply the name of its code. */
const LABELS = {
  /** As a release before 1.2.0 stored it. */
  verbatim: (text: string) => named(text),

  premium: (code: LineCode, occasions: Occasion[], dayPercent: number) =>
    named(
      wordPremium(code, occasions),
      code === 'night' ? t('on {{dayPercent}}%', { dayPercent }) : t('at {{dayPercent}}%', { dayPercent }),
    ),

  piece_work: () => named(t('Piece work')),
  wage_top_up: (toMinimumWage: boolean) =>
    named(toMinimumWage ? t('Top-up to the minimum wage') : t('Top-up to the agreed rate')),

  // Earnings and deductions, by the names that HR gave them
  recurring: (name: string, start: CalendarDate) => named(name, t('from {{date}}', { date: formatDate(start) })),
  one_off: (name: string, date: CalendarDate) => named(name, formatDate(date)),
  missed_earning: (name: string, start: CalendarDate, end: CalendarDate) =>
    named(`${name}, ${formatRange({ start, end })}`),
  pay_item: (name: string, taxKind: TaxKind) => named(name, t(TAX_KINDS[taxKind]).toLowerCase()),
  item_adjustment: (name: string, start: CalendarDate, end: CalendarDate, taxKind: TaxKind) =>
    named(
      t('{{name}}, adjustment for {{dates}}', { name, dates: formatRange({ start, end }) }),
      t(TAX_KINDS[taxKind]).toLowerCase(),
    ),
  service_charge(office: string, start: CalendarDate, end: CalendarDate, corrected: boolean) {
    const name = `${t(LINE_NAMES.service_charge)}, ${office}, ${formatRange({ start, end })}`;
    return named(corrected ? asCorrected(name) : name);
  },
  converted_leave: (leaveType: string) => named(t('{{leaveType}}, converted', { leaveType })),

  period_adjustment: (start: CalendarDate, end: CalendarDate) =>
    named(t('Adjustment for {{dates}}', { dates: formatRange({ start, end }) })),
  entered_adjustment: (reason: string) => named(t('Adjustment: {{reason}}', { reason })),
  overpayment: () => named(t('Overpayment carried over')),
  overpayment_deferred: () => named(t('Overpayment left for later payslips')),

  // SSS benefits and the maternity top-up
  for_leave: (code: LineCode, start: CalendarDate, end: CalendarDate) =>
    named(t(LINE_NAMES[code]), formatRange({ start, end })),
  corrected_for_leave: (code: LineCode, start: CalendarDate, end: CalendarDate) =>
    named(asCorrected(t(LINE_NAMES[code])), formatRange({ start, end })),

  earlier_month: (fund: LineCode, month: string) => named(`${t(LINE_NAMES[fund])}, ${formatRange(wholeMonth(month))}`),
  tax_refund: () => named(t('Tax refund')),

  // The employer's costs
  employer_share: (fund: LineCode) => named(t('{{fund}}, employer’s share', { fund: t(LINE_NAMES[fund]) })),
  employees_compensation: () => named(t('Employees’ Compensation')),
  shares_advanced: () => named(t('Employee’s shares advanced')),
  shares_prepaid: () => named(t('Employee’s shares kept from the maternity top-up')),
};

export type Label = Phrase<typeof LABELS>;
export const wordLabel = wordingBy(LABELS);
