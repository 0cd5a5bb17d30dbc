import type { payrollApi } from '@/shared/api/payroll';
import { RUN_KINDS, type RunKind } from '@/shared/api/payslips';
import type { DateRange } from '@/shared/calendar';
import type { Received } from '@/shared/contract/route';
import { formatRange } from '@/shared/format';

export type RunPeriod = Received<typeof payrollApi.period>;

export const titleOfRun = (run: DateRange & { kind: RunKind }) =>
  run.kind === 'regular' ? formatRange(run) : `${RUN_KINDS[run.kind]}, ${formatRange(run)}`;
