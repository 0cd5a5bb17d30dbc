import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { RecordList } from '@/components/records/record-list';
import { Pill } from '@/components/ui/pill';
import { RecordPicker } from '@/components/ui/record-picker';
import { employeeApi, EMPLOYMENT_STATUSES, formatRate } from '@/shared/api/employees';
import { officeApi } from '@/shared/api/offices';

export function EmployeesScreen() {
  const { navigate } = useNavigation();
  const [officeIds, setOfficeIds] = useState<string[]>([]);
  return (
    <RecordList
      api={employeeApi}
      noun="employee"
      eyebrow="People"
      title="Employees"
      onOpen={(id) => (id ? navigate('Employee', { id }) : navigate('EmployeeForm'))}
      filters={{ officeId: officeIds[0] }}
      toolbar={
        <RecordPicker
          compact
          api={officeApi}
          label="Office"
          placeholder="All offices"
          ids={officeIds}
          onChange={setOfficeIds}
        />
      }
      empty={{ icon: 'people', title: 'Nobody here yet', message: 'Add an employee, or change the filters.' }}
      columns={[
        { title: 'Name', sort: 'name', width: 2, cell: (employee) => employee.name },
        { title: 'Number', sort: 'employeeNo', cell: (employee) => employee.employeeNo },
        { title: 'Department', sort: 'department', width: 1.4, cell: (employee) => employee.department },
        {
          title: 'Status',
          sort: 'employmentStatus',
          width: 1.2,
          cell: ({ employmentStatus }) => (
            <Pill
              tone={employmentStatus === 'regular' ? 'good' : 'neutral'}
              label={EMPLOYMENT_STATUSES[employmentStatus]}
            />
          ),
        },
        {
          title: 'Face',
          width: 1.2,
          cell: ({ faceEnrolled }) => (
            <Pill tone={faceEnrolled ? 'good' : 'warning'} label={faceEnrolled ? 'Enrolled' : 'Not enrolled'} />
          ),
        },
        { title: 'Rate', width: 1.8, numeric: true, cell: ({ rate, rateKind }) => rate && formatRate(rate, rateKind) },
      ]}
    />
  );
}
