import { useNavigation } from '@react-navigation/native';
import { ApprovalQueue } from '@/components/requests/approval-queue';
import { Button } from '@/components/ui/button';
import { approvalApi } from '@/shared/api/approvals';

export function ApprovalsScreen() {
  const { navigate } = useNavigation();
  return (
    <ApprovalQueue
      api={approvalApi}
      eyebrow="Waiting for you"
      title="Approvals"
      onOpen={(id) => navigate('Request', { id })}
      actions={
        <>
          <Button
            kind="secondary"
            size="small"
            icon="people-outline"
            label="My team"
            onPress={() => navigate('Team')}
          />
          <Button
            kind="secondary"
            size="small"
            icon="sunny-outline"
            label="Stand-in"
            onPress={() => navigate('StandIns')}
          />
        </>
      }
    />
  );
}
