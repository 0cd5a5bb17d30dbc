import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { RecordList } from '@/components/records/record-list';
import { Pill } from '@/components/ui/pill';
import { employeeApi, employeeFilters, formatRate } from '@/shared/api/employees';
import { BulkActions } from './bulk-actions';
import { EmployeeFilterBar, type Filters } from './filter-bar';
import { StatusPill } from './status-pill';

export function EmployeesScreen({ route }: StaticScreenProps<Filters | undefined>) {
  const { navigate } = useNavigation();
  const filters = employeeFilters.safeParse(route.params).data ?? {};
  return (
    <RecordList
      api={employeeApi}
      noun="employee"
      eyebrow="People"
      title="Employees"
      archivedLabel="Deactivated"
      onOpen={(id) => (id ? navigate('Employee', { id }) : navigate('EmployeeForm'))}
      filters={filters}
      toolbar={<EmployeeFilterBar filters={filters} />}
      bulkActions={(selected, clear) => <BulkActions people={{ ...filters, ...selected }} onDone={clear} />}
      empty={{ icon: 'people', title: 'Nobody to show', message: 'Change the filters, or add an employee.' }}
      columns={[
        { title: 'Name', sort: 'name', width: 2, cell: (employee) => employee.name },
        { title: 'Number', sort: 'employeeNo', cell: (employee) => employee.employeeNo },
        { title: 'Department', sort: 'department', width: 1.5, cell: (employee) => employee.department },
        {
          title: 'Status',
          sort: 'employmentStatus',
          width: 1.2,
          cell: (employee) => <StatusPill employee={employee} />,
        },
        {
          title: 'Face',
          width: 1.2,
          cell: ({ faceEnrolled }) => (
            <Pill tone={faceEnrolled ? 'good' : 'warning'} label={faceEnrolled ? 'Enrolled' : 'Not enrolled'} />
          ),
        },
        {
          title: 'Rate',
          width: 1.9,
          numeric: true,
          cell: ({ rate, rateKind, payGroupId }) =>
            rate && payGroupId ? formatRate(rate, rateKind) : <Pill tone="danger" label="Not on the payroll" />,
        },
      ]}
    />
  );
}
