import { useNavigation } from '@react-navigation/native';
import { OptionFilter } from '@/app/admin/list-filters';
import { PagedTable } from '@/components/records/paged-table';
import type { Column } from '@/components/records/table';
import { holderOf, StatusPill, titleOf } from '@/components/requests/look';
import { useStatusFilter } from '@/components/requests/status-filter';
import { useRequestTypes } from '@/hooks/use-request-types';
import { useScreenParams } from '@/hooks/use-screen-params';
import { requestApi, type RequestRow } from '@/shared/api/requests';
import { formatDay, formatRange } from '@/shared/format';
import { describeDateList, describeSize, describeTimes, leavesShiftDay } from '@/shared/request-wording';
import { ApproverFilter } from './approver-filter';

function askedIn(request: RequestRow) {
  if (request.colleagueName) return `With ${request.colleagueName}`;
  const days = request.schedule?.[0]?.days ?? [];
  const newRestDay = days.find(({ after }) => !after.shift);
  if (newRestDay) return `Rest on ${formatDay(newRestDay.date)}`;
  if (days[0]) return days[0].after.shift?.name;
  return leavesShiftDay(request) ? describeTimes(request) : (describeSize(request) ?? describeTimes(request));
}

const COLUMNS: Column<RequestRow>[] = [
  { title: 'Employee', width: 1.3, cell: (request) => request.employeeName },
  { title: 'Type', width: 1.3, cell: titleOf },
  {
    title: 'Dates',
    width: 1.3,
    sort: 'dateFrom',
    cell: ({ dateFrom, dateTo, dates }) =>
      dates ? describeDateList(dates) : formatRange({ start: dateFrom, end: dateTo }),
  },
  { title: 'Asks for', width: 1.6, cell: askedIn },
  { title: 'Status', width: 1.3, cell: (request) => <StatusPill {...request} /> },
  { title: 'Waiting for', width: 1.3, cell: ({ waiting: [holder] }) => holder && holderOf(holder) },
];

/** Everyone's requests, one employee's, or one cutoff's. */
export function RequestTable({ employeeId, payPeriodId }: { employeeId?: string; payPeriodId?: string }) {
  const { navigate } = useNavigation();
  const [params] = useScreenParams();
  const { approverId } = params;
  const types = useRequestTypes().options;
  const type = types.find(({ value }) => value === params.type)?.value;
  const { status, chips } = useStatusFilter();
  return (
    <PagedTable
      route={requestApi.all}
      label="requests"
      filters={{ employeeId, approverId, payPeriodId, status, type }}
      toolbar={
        <>
          <OptionFilter name="type" label="Type" placeholder="All types" options={types} />
          <ApproverFilter />
          {chips}
        </>
      }
      columns={employeeId ? COLUMNS.slice(1) : COLUMNS}
      onOpen={({ id }) => navigate('AdminRequest', { id })}
      empty={{
        icon: 'document-text',
        title: 'No requests',
        message:
          status || type || approverId || payPeriodId
            ? 'None fits these filters.'
            : 'Employees file them on their phones, and you can file one for them.',
      }}
    />
  );
}
