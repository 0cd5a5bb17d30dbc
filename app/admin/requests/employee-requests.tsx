import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui/button';
import { Row, Stack } from '@/components/ui/layout';
import { RequestTable } from './request-table';

export function EmployeeRequests({ employeeId }: { employeeId: string }) {
  const { navigate } = useNavigation();
  return (
    <Stack>
      <Row justify="flex-end">
        <Button
          size="small"
          icon="add"
          label="File request"
          onPress={() => navigate('AdminFileRequest', { employeeId })}
        />
      </Row>
      <RequestTable employeeId={employeeId} />
    </Stack>
  );
}
