import { useApi } from '@/hooks/use-api';
import { useToday } from '@/hooks/use-time-clock';
import { payoutApi } from '@/shared/api/payouts';
import { payrollApi } from '@/shared/api/payroll';
import type { ReportChoice } from '@/shared/api/reports';
import { addDays, monthOf, startOfMonth, yearOf } from '@/shared/calendar';
import { type ReportKind, REPORTS } from '@/shared/report-catalogue';
import { useWhose } from './use-whose';

/** A choice as a screen's address holds it. */
export type ReportParams = Partial<Record<keyof ReportChoice, string>> & { report: ReportKind };

/** Last year's forms are filed until the end of February. */
const FILING_SEASON_DAYS = 59;

/** What the address says, and the likeliest choice where it says nothing. It is undefined until it is complete. */
export function useChoice({ report, employeeId, ...params }: ReportParams) {
  const { covers, formats, group, divides } = REPORTS[report];
  const today = useToday();
  const { whose, loaded, employers, ended } = useWhose({ report, employeeId, ...params }, today);
  const periods = useApi(payrollApi.periods, { limit: 500 }, { enabled: covers === 'run' });
  const runs =
    periods.data?.rows.filter(
      ({ status }) => status === 'posted' || (report === 'register' && status === 'computed'),
    ) ?? [];
  const payPeriodId = params.payPeriodId ?? (runs.find(({ status }) => status === 'posted') ?? runs[0])?.id;
  const covered = {
    run: payPeriodId && { payPeriodId, date: params.date, batch: params.batch ? Number(params.batch) : undefined },
    month: { month: params.month ?? monthOf(addDays(startOfMonth(today), -1)) },
    year: { year: Number(params.year ?? yearOf(addDays(today, -FILING_SEASON_DAYS))) },
    dates: { start: params.start ?? startOfMonth(today), end: params.end ?? today },
    day: { date: params.date ?? today },
    employee: employeeId && {},
  }[covers];
  const banks = useApi(payoutApi.banksInUse, {}, { enabled: group === 'banks' });
  const usualFormat = banks.data?.find(({ payMethod }) => payMethod === report)?.usualFormat;
  const format = formats.find((each) => each === (params.format ?? usualFormat)) ?? formats[0];
  const division = divides && !employeeId && { officeId: params.officeId, department: params.department };
  const choice: ReportChoice | undefined = covered
    ? { report, format, employeeId, ...whose, ...division, ...covered }
    : undefined;
  return { loaded: loaded && !banks.isLoading, employers, ended, choice, periods, runs, today, employeeId };
}
export type Choosing = ReturnType<typeof useChoice>;
