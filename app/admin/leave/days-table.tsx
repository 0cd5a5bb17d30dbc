import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { RecordFilter } from '@/app/admin/list-filters';
import { PagedTable } from '@/components/records/paged-table';
import type { BulkActions } from '@/components/records/selection';
import type { Column } from '@/components/records/table';
import type { Emptiness } from '@/components/ui/states';
import { useAccess } from '@/hooks/use-access';
import { useScreenParams } from '@/hooks/use-screen-params';
import { leaveTypeApi } from '@/shared/api/leave';
import type { DaysOfPerson, leaveCashApi, LeaveOutcome, Ticked } from '@/shared/api/leave-cash';
import { payGroupApi } from '@/shared/api/pay-groups';
import { yearOf } from '@/shared/calendar';
import { countOf } from '@/shared/format';
import { formatPeso } from '@/shared/money';

export const describeOutcome = ({ days, people }: LeaveOutcome) =>
  `${countOf(days, 'day')} for ${countOf(people, 'person', 'people')}`;

const describeLeave = ({ leave }: DaysOfPerson) =>
  leave.map(({ name, date, days }) => `${name}, ${yearOf(date)}${leave.length > 1 ? `: ${days}` : ''}`).join('\n');

const COLUMNS: Column<DaysOfPerson>[] = [
  { title: 'Name', width: 1.8, cell: ({ name }) => name },
  { title: 'Number', cell: ({ employeeNo }) => employeeNo },
  { title: 'Leave', width: 2.4, cell: describeLeave },
  { title: 'Days', numeric: true, cell: ({ days }) => String(days) },
  {
    title: 'Before tax',
    width: 1.3,
    numeric: true,
    cell: ({ amount }) => (amount === null ? 'No rate or shift' : formatPeso(amount)),
  },
];

interface Props {
  route: (typeof leaveCashApi)['convertible' | 'due' | 'expired'];
  label: string;
  /** What the route takes beside the table's own filters. */
  choices?: object;
  empty: Emptiness;
  actions: (ticked: Ticked, clear: () => void) => ReactNode;
}

/** People with their days of leave and what those are worth. A row opens the person's ledgers, or else their pay. */
export function DaysTable({ choices, actions, ...table }: Props) {
  const { navigate } = useNavigation();
  const [{ payGroupId, leaveTypeId }] = useScreenParams();
  const { holds } = useAccess();
  const bulkActions: BulkActions = ({ only, except, search }, clear) =>
    actions({ only, except, search, payGroupId, leaveTypeId }, clear);
  return (
    <PagedTable
      {...table}
      columns={COLUMNS}
      filters={{ ...choices, payGroupId, leaveTypeId }}
      toolbar={
        <>
          <RecordFilter name="leaveTypeId" label="Leave type" placeholder="All leave types" api={leaveTypeApi} />
          <RecordFilter name="payGroupId" label="Pay group" placeholder="All pay groups" api={payGroupApi} />
        </>
      }
      bulkActions={holds('pay') ? bulkActions : undefined}
      onOpen={({ id }) => navigate('Employee', { id, tab: holds('leave') ? 'leave' : 'pay' })}
    />
  );
}
