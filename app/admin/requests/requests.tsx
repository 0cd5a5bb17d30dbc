import { useNavigation } from '@react-navigation/native';
import { WaitingCard } from '@/components/requests/waiting-card';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { adminApprovalApi } from '@/shared/api/approvals';
import { RequestTable } from './request-table';

export function AdminRequestsScreen() {
  const { navigate } = useNavigation();
  return (
    <Screen
      wide
      eyebrow="Time"
      title="Requests"
      actions={<Button size="small" icon="add" label="File request" onPress={() => navigate('AdminFileRequest')} />}
    >
      <WaitingCard api={adminApprovalApi} onPress={() => navigate('AdminApprovals')} />
      <RequestTable />
    </Screen>
  );
}
