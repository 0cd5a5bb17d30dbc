import { approvalChainApi } from '@/shared/api/approval-chains';
import { leaveTypeApi } from '@/shared/api/leave';
import { REQUEST_TYPES, requestApi } from '@/shared/api/requests';
import { addDays } from '@/shared/calendar';
import { codesOf } from '@/shared/collections';
import type { Demo } from './organisation';

export async function addRequests({ hr, people: [admin, approver, ...staff], today }: Demo) {
  for (const requestType of codesOf(REQUEST_TYPES)) {
    await hr(approvalChainApi.create, {
      requestType,
      tier1ApproverId: approver!.id,
      tier2ApproverId: requestType === 'ot' ? admin!.id : null,
    });
  }
  const vacation = await hr(leaveTypeApi.create, { name: 'Vacation leave' });
  await staff[0]!.call(requestApi.file, {
    type: 'leave',
    leaveTypeId: vacation.id,
    dateFrom: addDays(today, 10),
    dateTo: addDays(today, 12),
    reason: 'Family visit to Iloilo',
  });
  await staff[2]!.call(requestApi.file, {
    type: 'ot',
    dateFrom: today,
    timeFrom: '17:00',
    timeTo: '19:00',
    reason: 'Month-end closing',
  });
  await staff[3]!.call(requestApi.file, {
    type: 'ob',
    dateFrom: addDays(today, 3),
    timeFrom: '13:00',
    timeTo: '17:00',
    reason: 'Stock count at a client’s site',
  });
}
