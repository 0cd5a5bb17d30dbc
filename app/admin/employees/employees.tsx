import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { RecordList } from '@/components/records/record-list';
import { Pill } from '@/components/ui/pill';
import { useAccess } from '@/hooks/use-access';
import type { RowOf } from '@/hooks/use-api';
import { SEES_PAY } from '@/shared/access';
import { employeeApi, employeeFilters, formatRate } from '@/shared/api/employees';
import { remoteWorkApi } from '@/shared/api/remote-work';
import { workforceApi } from '@/shared/api/workforce';
import { BulkActions } from './bulk-actions';
import { DEACTIVATION } from './deactivation';
import { EmployeeFilterBar, type Filters } from './filter-bar';
import { EnrolledPill, StatusPill } from './pills';

function rateCell({ rate, rateKind, payGroupId }: RowOf<typeof employeeApi.list>) {
  if (!rateKind) return null;
  return rate && payGroupId ? formatRate(rate, rateKind) : <Pill tone="danger" label="Not on the payroll" />;
}

export function EmployeesScreen({ route }: StaticScreenProps<Filters | undefined>) {
  const { navigate } = useNavigation();
  const { holds, passes } = useAccess();
  const filters = employeeFilters.safeParse(route.params).data ?? {};
  return (
    <RecordList
      api={employeeApi}
      noun="employee"
      eyebrow="People"
      title="Employees"
      shelving={DEACTIVATION}
      onOpen={(id) => (id ? navigate('Employee', { id }) : navigate('EmployeeForm'))}
      filters={filters}
      toolbar={<EmployeeFilterBar filters={filters} />}
      bulkActions={
        passes([workforceApi.change, workforceApi.invite, remoteWorkApi.allow])
          ? (selected, clear) => <BulkActions people={{ ...filters, ...selected }} onDone={clear} />
          : undefined
      }
      empty={{
        icon: 'people',
        title: 'Nobody to show',
        message: holds('people') ? 'Change the filters, or add an employee.' : 'Change the filters, or ask HR.',
      }}
      columns={[
        { title: 'Name', sort: 'name', width: 1.7, cell: (employee) => employee.name },
        { title: 'Number', sort: 'employeeNo', cell: (employee) => employee.employeeNo },
        { title: 'Department', sort: 'department', width: 1.4, cell: (employee) => employee.department },
        {
          title: 'Status',
          sort: 'employmentStatus',
          width: 1.55,
          cell: (employee) => <StatusPill employee={employee} />,
        },
        { title: 'Face', width: 1.55, cell: ({ faceEnrolled }) => <EnrolledPill enrolled={faceEnrolled} /> },
        holds(SEES_PAY)
          ? { title: 'Rate', width: 2.3, numeric: true, cell: rateCell }
          : { title: 'Position', width: 1.7, cell: (employee) => employee.position },
      ]}
    />
  );
}
