import { useNavigation } from '@react-navigation/native';
import { describeApprovers } from '@/components/requests/look';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row, Stack } from '@/components/ui/layout';
import { Fact } from '@/components/ui/rows';
import { useApi } from '@/hooks/use-api';
import { chainSetApi } from '@/shared/api/approval-chains';
import { approverApi } from '@/shared/api/approvers';
import { REQUEST_TYPES } from '@/shared/api/requests';
import { groupBy } from '@/shared/collections';
import { RequestTable } from './request-table';

function TheirApprovers({ id }: { id: string }) {
  const routes = useApi(chainSetApi.ofEmployee, { id }).data ?? [];
  const byApprovers = groupBy(routes, ({ approverNames }) => describeApprovers(approverNames));
  return [...byApprovers].map(([approvers, alike]) => {
    const types = alike.map(({ requestType }) => REQUEST_TYPES[requestType]).join(', ');
    return <Fact key={approvers} label={byApprovers.size > 1 ? types : 'Every request'} value={approvers} />;
  });
}

export function EmployeeRequests({ employeeId }: { employeeId: string }) {
  const { navigate } = useNavigation();
  const duties = useApi(approverApi.get, { id: employeeId }).data?.duties ?? {};
  return (
    <Stack>
      <Card
        title="Who approves for them"
        action={
          <Row wrap gap={8}>
            {Object.values(duties).some(Boolean) && (
              <Button
                kind="secondary"
                size="small"
                label="What they approve"
                onPress={() => navigate('Approver', { id: employeeId })}
              />
            )}
            <Button
              size="small"
              icon="add"
              label="File request"
              onPress={() => navigate('AdminFileRequest', { employeeId })}
            />
          </Row>
        }
      >
        <TheirApprovers id={employeeId} />
      </Card>
      <RequestTable employeeId={employeeId} />
    </Stack>
  );
}
