import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Grid } from '@/components/ui/layout';
import { Fact } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { QueryView } from '@/components/ui/states';
import { useApi } from '@/hooks/use-api';
import { employeeApi, EMPLOYMENT_STATUSES, formatRate } from '@/shared/api/employees';
import { formatDate } from '@/shared/format';
import { DevicesCard } from './devices-card';
import { EnrolmentCard } from './enrolment-card';

export function EmployeeScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { id } = route.params;
  const { navigate } = useNavigation();
  const query = useApi(employeeApi.get, { id });
  return (
    <Screen
      wide
      back
      eyebrow="Employee"
      title={query.data?.name ?? 'Employee'}
      actions={
        <Button size="small" icon="create-outline" label="Edit" onPress={() => navigate('EmployeeForm', { id })} />
      }
    >
      <QueryView query={query}>
        {(employee) => (
          <Grid columnWidth={320} gap={16}>
            <Card title="Employment">
              <Fact label="Number" value={employee.employeeNo} />
              <Fact label="E-mail" value={employee.email} />
              <Fact label="Position" value={employee.position} />
              <Fact label="Status" value={EMPLOYMENT_STATUSES[employee.employmentStatus]} />
              <Fact label="Hired" value={formatDate(employee.hiredOn)} />
              <Fact label="Rate" value={employee.rate ? formatRate(employee.rate, employee.rateKind) : null} />
            </Card>
            <EnrolmentCard employeeId={id} />
            <DevicesCard employeeId={id} canIssueCode={employee.role !== 'admin'} />
          </Grid>
        )}
      </QueryView>
    </Screen>
  );
}
