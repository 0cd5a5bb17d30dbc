import { matching } from '@/server/db/paging';
import { leaveTypes } from '@/server/db/schema/leave';
import { requests } from '@/server/db/schema/requests';
import type { Feature } from '@/server/http/handler';
import { recordHandlers } from '@/server/http/record-handlers';
import { leaveTypeApi } from '@/shared/api/leave';

export const leave: Feature = {
  handlers: recordHandlers(leaveTypeApi, {
    table: leaveTypes,
    noun: 'leave type',
    nameOf: (type) => type.name,
    where: ({ search }) => [matching(search, [leaveTypes.name])],
    usualOrder: [leaveTypes.name],
    unique: { leave_types_name: ['name', 'Another leave type has this name.'] },
    usedBy: [[requests.leaveTypeId, 'request']],
  }),
};
