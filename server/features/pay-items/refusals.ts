import type { Db } from '@/server/db/connection';
import { findEmployee, nameOf } from '@/server/features/employees/lookup';
import { type Obstacle, OBSTACLES } from '@/shared/api/pay-states';
import type { CalendarDate } from '@/shared/calendar';
import { noEffect } from '@/shared/contract/api-error';

const FIELD_AT_FAULT: Record<Obstacle, string> = {
  no_pay_group: 'employeeId',
  final_pay_done: 'employeeId',
  before_first_period: 'startDate',
  outside_employment: 'startDate',
  no_cutoff_left: 'endDate',
};

export async function refuseIfObstructed(db: Db, { employeeId }: { employeeId: string }, obstacle: Obstacle | null) {
  if (!obstacle) return;
  const name = nameOf(await findEmployee(db, employeeId));
  throw noEffect(FIELD_AT_FAULT[obstacle], `This would never reach a payslip of ${name}. ${OBSTACLES[obstacle]}`);
}

export async function refuseFirstObstructed(db: Db, items: { employeeId: string }[], obstacles: (Obstacle | null)[]) {
  const first = obstacles.findIndex(Boolean);
  if (first >= 0) await refuseIfObstructed(db, items[first]!, obstacles[first]!);
}

type Ending = { endDate: CalendarDate | null };

export const isExtended = (before: Ending, { endDate }: Ending) =>
  before.endDate !== null && (endDate === null || endDate > before.endDate);
