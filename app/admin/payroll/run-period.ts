import type { payrollApi } from '@/shared/api/payroll';
import { nameOfKind, type RunKind } from '@/shared/api/payslips';
import type { CalendarDate, DateRange } from '@/shared/calendar';
import { dateAt } from '@/shared/company-time';
import type { Received } from '@/shared/contract/route';
import { formatDate, formatRange } from '@/shared/format';

export type RunPeriod = Received<typeof payrollApi.period>;

/** It was computed before its period's last day, so it lacks days. */
export const isEarlyDraft = ({ kind, status, computedAt, aheadFrom, end }: RunPeriod) =>
  kind === 'regular' && status === 'computed' && !aheadFrom && computedAt !== null && dateAt(computedAt) < end;

export const hasNobodyToPay = ({ kind, status, payslips, failures }: RunPeriod) =>
  kind !== 'regular' && status === 'computed' && !payslips && !failures.length;

export const isReadyToPost = (period: RunPeriod) =>
  !isEarlyDraft(period) && !period.outOfTurn && !period.failures.length && !hasNobodyToPay(period);

export const dayAndMonth = (date: CalendarDate) => formatDate(date).replace(/ \d{4}$/, '');

export const titleOfRun = (run: DateRange & { kind: RunKind; year: number | null }) =>
  run.kind === 'regular' ? formatRange(run) : `${nameOfKind(run)}, ${formatRange(run)}`;
