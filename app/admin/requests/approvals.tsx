import { useNavigation } from '@react-navigation/native';
import { ApprovalQueue } from '@/components/requests/approval-queue';
import { adminApprovalApi } from '@/shared/api/approvals';

export function AdminApprovalsScreen() {
  const { navigate } = useNavigation();
  return (
    <ApprovalQueue
      api={adminApprovalApi}
      eyebrow="Requests"
      title="Approvals"
      subtitle="Requests that name you, have no approver, or have one who has left."
      onOpen={(id) => navigate('AdminRequest', { id })}
    />
  );
}
