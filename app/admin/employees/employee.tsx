import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { EmployeeTimeRecords } from '@/app/admin/attendance/employee-time-records';
import { AuditTable } from '@/app/admin/audit/audit-table';
import { EmployeeLeave } from '@/app/admin/leave/employee-leave';
import { EmployeePay } from '@/app/admin/pay-items/employee-pay';
import { EmployeeRequests } from '@/app/admin/requests/employee-requests';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { QueryView } from '@/components/ui/states';
import { Tabs } from '@/components/ui/tabs';
import { useApi } from '@/hooks/use-api';
import { useScreenParams } from '@/hooks/use-screen-params';
import { employeeApi } from '@/shared/api/employees';
import { EmployeeOverview } from './overview';

const EmployeeChanges = ({ employeeId }: { employeeId: string }) => <AuditTable filters={{ employeeId }} />;

const OVERVIEW = { value: 'overview', label: 'Overview' };
const FURTHER_TABS = [
  { value: 'time', label: 'Time', Content: EmployeeTimeRecords },
  { value: 'requests', label: 'Requests', Content: EmployeeRequests },
  { value: 'leave', label: 'Leave', Content: EmployeeLeave },
  { value: 'pay', label: 'Pay', Content: EmployeePay },
  { value: 'history', label: 'History', Content: EmployeeChanges },
];

export function EmployeeScreen({ route }: StaticScreenProps<{ id: string; tab?: string }>) {
  const { id } = route.params;
  const { navigate } = useNavigation();
  const [, setParams] = useScreenParams();
  const query = useApi(employeeApi.get, { id });
  const { name, employeeNo, position, department } = query.data ?? {};
  const further = FURTHER_TABS.find(({ value }) => value === route.params.tab);
  return (
    // Keyed, so that nothing shown for one person, such as a sign-in code, stays when the address names another.
    <Screen
      key={id}
      wide
      back
      eyebrow="Employee"
      title={name ?? 'Employee'}
      subtitle={[employeeNo, position, department].filter(Boolean).join(' · ')}
      actions={
        query.data && (
          <Button size="small" icon="create-outline" label="Edit" onPress={() => navigate('EmployeeForm', { id })} />
        )
      }
    >
      <QueryView query={query}>
        {(employee) => (
          <>
            <Tabs
              label="Parts of the record"
              options={[OVERVIEW, ...FURTHER_TABS]}
              chosen={(further ?? OVERVIEW).value}
              onPress={(tab) => setParams({ tab })}
            />
            {further ? <further.Content employeeId={id} /> : <EmployeeOverview employee={employee} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
