import { eq } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { labourCosts } from '@/server/db/schema/labour-costs';
import { SUMMED_COSTS } from '@/server/features/payroll/office-costs';
import type { PayslipLine, UnpaidTimeKind } from '@/shared/api/payslips';
import { byId } from '@/shared/collections';
import { sumOf } from '@/shared/money';
import { hours, type ListColumn } from './columns';

function unpaidMinutes(lines: PayslipLine[], kind: UnpaidTimeKind) {
  const unpaid = lines.flatMap(({ unpaidTime = [] }) => unpaidTime).filter((time) => time.kind === kind);
  return Math.round(sumOf(unpaid, ({ minutes }) => minutes));
}

/** Gives the time that each payslip of a run paid, and left unpaid. */
export async function loadHours(db: Db, run: { id: string }) {
  const { workedMin, overtimeMin, absenceMin } = SUMMED_COSTS;
  const byEmployment = await db
    .select({ id: labourCosts.employmentId, workedMin, overtimeMin, absenceMin })
    .from(labourCosts)
    .where(eq(labourCosts.payPeriodId, run.id))
    .groupBy(labourCosts.employeeId, labourCosts.employmentId)
    .then(byId);
  return (employmentId: string, lines: PayslipLine[]) => ({
    ...(byEmployment.get(employmentId) ?? { workedMin: 0, overtimeMin: 0, absenceMin: 0 }),
    lateMin: unpaidMinutes(lines, 'lateness'),
    undertimeMin: unpaidMinutes(lines, 'undertime'),
  });
}

export interface WithHours {
  time: ReturnType<Awaited<ReturnType<typeof loadHours>>>;
}

const minutes = (header: string, value: (row: WithHours) => number): ListColumn<WithHours> => ({
  header,
  kind: 'number',
  summed: true,
  value,
});

const PAID_HOURS = [
  hours<WithHours>('Hours worked', ({ time }) => time.workedMin),
  hours<WithHours>('Overtime hours', ({ time }) => time.overtimeMin),
];

/** A run that pays no days, such as a 13th month, has none. A page has room only for the first two. */
export function hourColumns(rows: WithHours[], onPaper: boolean) {
  if (!rows.some(({ time }) => time.workedMin || time.absenceMin)) return [];
  if (onPaper) return PAID_HOURS;
  return [
    ...PAID_HOURS,
    hours<WithHours>('Hours absent', ({ time }) => time.absenceMin),
    minutes('Minutes late', ({ time }) => time.lateMin),
    minutes('Undertime minutes', ({ time }) => time.undertimeMin),
  ].map((column) => ({ ...column, width: 18 }));
}
