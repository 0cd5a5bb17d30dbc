import type { PayslipOutside } from '@/server/features/pay-groups/pay-outside';
import type { LineCode, PayslipLine, YearToDate } from '@/shared/api/payslips';
import { type CalendarDate, laterOf, yearOf } from '@/shared/calendar';

/** The lines whose workings quote the month's or the year's earlier payslips. */
const ON_RUNNING_TOTALS: LineCode[] = ['sss', 'philhealth', 'pagibig', 'tax', 'thirteenth_month'];
/** The lines whose workings can quote a payslip of any year. */
const ON_ANY_EARLIER_PAY: LineCode[] = ['adjustment', 'maternity_benefit', 'maternity_top_up', 'sickness_benefit'];

interface Shown {
  employerId: string;
  /** Null on a draft. */
  serial: number | null;
  start: CalendarDate;
  payDate: CalendarDate;
  /** Of a 13th-month run. */
  year?: number | null;
  lines: PayslipLine[];
  yearToDate: YearToDate;
}

/**
 * A payslip for someone who may read it, but not the same person's payslips in `outside`. Every amount stays. The totals
 * and workings from which those others could be worked out go.
 */
export function withoutPayOutside<Payslip extends Shown>(
  { yearToDate, ...payslip }: Payslip,
  outside: PayslipOutside[],
) {
  const earlier = outside.filter(({ serial }) => serial! < (payslip.serial ?? Infinity));
  const firstYear = payslip.year ?? yearOf(payslip.start);
  const recent = earlier.filter(({ payDate, periodEnd }) => yearOf(laterOf(payDate, periodEnd)) >= firstYear);
  const isInYearToDate = recent.some(
    ({ employerId, payDate }) => employerId === payslip.employerId && yearOf(payDate) === yearOf(payslip.payDate),
  );
  const hidden = [...(recent.length ? ON_RUNNING_TOTALS : []), ...(earlier.length ? ON_ANY_EARLIER_PAY : [])];
  const lines = payslip.lines.map((line): PayslipLine => {
    const isEntered = line.code === 'adjustment' && line.sourceId;
    return hidden.includes(line.code) && !isEntered
      ? { ...line, workings: [['rests_on_hidden_pay', line.amount]] }
      : line;
  });
  return { ...payslip, lines, yearToDate: isInYearToDate ? null : yearToDate };
}
