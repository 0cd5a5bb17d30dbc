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
import { useAccess } from '@/hooks/use-access';
import { useApi } from '@/hooks/use-api';
import { useScreenParams } from '@/hooks/use-screen-params';
import { SEES_PAY } from '@/shared/access';
import { employeeApi } from '@/shared/api/employees';
import { timeRecordApi } from '@/shared/api/time-records';
import { ForPerson } from './for-person';
import { EmployeeOverview } from './overview';

const EmployeeChanges = ({ employeeId }: { employeeId: string }) => <AuditTable filters={{ employeeId }} />;

const OVERVIEW = { value: 'overview', label: 'Overview' };
const FURTHER_TABS = [
  { value: 'time', label: 'Time', Content: EmployeeTimeRecords, gate: timeRecordApi.ofEmployee },
  { value: 'requests', label: 'Requests', Content: EmployeeRequests, gate: 'leave' },
  { value: 'leave', label: 'Leave', Content: EmployeeLeave, gate: 'leave' },
  { value: 'pay', label: 'Pay', Content: EmployeePay, gate: SEES_PAY },
  { value: 'history', label: 'History', Content: EmployeeChanges, gate: 'audit' },
] as const;

type Params = {
  id: string;
  tab?: string;
};

function EmployeePage({ id, tab: chosenTab }: Params) {
  const { passes } = useAccess();
  const tabs = FURTHER_TABS.filter(({ gate }) => passes(gate));
  const { navigate } = useNavigation();
  const [, setParams] = useScreenParams();
  const query = useApi(employeeApi.get, { id });
  const { name, employeeNo, position, department } = query.data ?? {};
  const further = tabs.find(({ value }) => value === chosenTab);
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
        query.data &&
        passes(employeeApi.update) && (
          <Button size="small" icon="create-outline" label="Edit" onPress={() => navigate('EmployeeForm', { id })} />
        )
      }
    >
      <QueryView query={query}>
        {(employee) => (
          <>
            {tabs.length > 0 && (
              <Tabs
                label="Parts of the record"
                options={[OVERVIEW, ...tabs]}
                chosen={(further ?? OVERVIEW).value}
                onPress={(tab) => setParams({ tab })}
              />
            )}
            {further ? <further.Content employeeId={id} /> : <EmployeeOverview employee={employee} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

export const EmployeeScreen = ({ route: { params } }: StaticScreenProps<Params>) => (
  <ForPerson id={params.id} gate={employeeApi.get}>
    <EmployeePage {...params} />
  </ForPerson>
);
