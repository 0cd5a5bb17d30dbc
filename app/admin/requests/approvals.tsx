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
      subtitle="Those sent to you, and those with no other approver."
      onOpen={(id) => navigate('AdminRequest', { id })}
    />
  );
}
