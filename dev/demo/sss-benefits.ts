import { leaveTypeApi } from '@/shared/api/leave';
import { requestApi } from '@/shared/api/requests';
import { addDays } from '@/shared/calendar';
import type { Demo } from './organisation';

/** A maternity leave ahead, whose benefit HR has still to confirm. */
export async function addSssBenefits({ hr, people, today }: Demo) {
  const maternity = (await hr(leaveTypeApi.list, {})).rows.find(({ kind }) => kind === 'maternity')!;
  await hr(requestApi.fileFor, {
    employeeId: people.find(({ firstName }) => firstName === 'Grace')!.id,
    type: 'leave',
    leaveTypeId: maternity.id,
    dateFrom: addDays(today, 45),
    dateTo: addDays(today, 149),
    reason: 'Our second child',
    approved: true,
  });
}
