import type { Db } from '@/server/db/connection';
import { byEmployee } from '@/server/features/employees/terms';
import { loadPayslipsOutside } from '@/server/features/pay-groups/pay-outside';
import { loadOpeningBalances } from '@/server/features/pay-items/opening-balances';
import { openingsOutside } from '@/server/features/pay-items/opening-reach';
import type { Reach } from '@/shared/access';
import type { LineCode, PayslipLine, YearToDate } from '@/shared/api/payslips';
import { type CalendarDate, laterOf, yearOf } from '@/shared/calendar';

/** The lines whose workings quote the month's or the year's earlier payslips. */
const ON_RUNNING_TOTALS: LineCode[] = ['sss', 'philhealth', 'pagibig', 'tax', 'thirteenth_month'];
/** The lines whose workings can quote a payslip of any year. */
const ON_ANY_EARLIER_PAY: LineCode[] = ['adjustment', 'maternity_benefit', 'maternity_top_up', 'sickness_benefit'];

const isCorrectedShare = ({ label }: PayslipLine) => label?.[0] === 'service_charge' && label[4];

interface Shown {
  employeeId: string;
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

/** Posted payslips, and opening balances, which come before them all. `lastYear` is the latest whose totals it is in. */
async function loadPayOutside(db: Db, reach: Reach, employeeIds: string[]) {
  if (reach === 'everyone') return [];
  const payslips = await loadPayslipsOutside(db, reach, employeeIds);
  const openings = await openingsOutside(db, reach, await loadOpeningBalances(db, employeeIds));
  return [
    ...payslips.map(({ payDate, periodEnd, ...payslip }) => ({
      ...payslip,
      taxYear: yearOf(payDate),
      lastYear: yearOf(laterOf(payDate, periodEnd)),
    })),
    ...openings.map((opening) => ({ ...opening, serial: 0, taxYear: opening.year, lastYear: opening.year })),
  ];
}

/**
 * Gives a way to show these people's payslips to someone with a reach. Every amount stays. The totals and workings go from
 * which their pay outside that reach could be worked out.
 */
export async function loadHistoryHider(db: Db, reach: Reach, employeeIds: string[]) {
  const outside = byEmployee(await loadPayOutside(db, reach, employeeIds));
  return <Payslip extends Shown>({ yearToDate, ...payslip }: Payslip) => {
    const earlier = (outside.get(payslip.employeeId) ?? []).filter(
      ({ serial }) => serial! < (payslip.serial ?? Infinity),
    );
    const isInRunningTotals = earlier.some(({ lastYear }) => lastYear >= (payslip.year ?? yearOf(payslip.start)));
    const isInYearToDate = earlier.some(
      ({ employerId, taxYear }) => employerId === payslip.employerId && taxYear === yearOf(payslip.payDate),
    );
    const hidden = [...(isInRunningTotals ? ON_RUNNING_TOTALS : []), ...(earlier.length ? ON_ANY_EARLIER_PAY : [])];
    const lines = payslip.lines.map((line): PayslipLine => {
      const wasEntered = line.code === 'adjustment' && line.sourceId;
      const code = line.label?.[0] === 'item_adjustment' || isCorrectedShare(line) ? 'adjustment' : line.code;
      if (wasEntered || !hidden.includes(code)) return line;
      return { ...line, workings: [['rests_on_hidden_pay', line.amount]] };
    });
    return { ...payslip, lines, yearToDate: isInYearToDate ? null : yearToDate };
  };
}
