import { useNavigation } from '@react-navigation/native';
import { ApprovalQueue } from '@/components/requests/approval-queue';
import { Button } from '@/components/ui/button';
import { approvalApi } from '@/shared/api/approvals';
import { t } from '@/shared/translate';

export function ApprovalsScreen() {
  const { navigate } = useNavigation();
  return (
    <ApprovalQueue
      api={approvalApi}
      eyebrow={t('Waiting for you')}
      title={t('Approvals')}
      onOpen={(id) => navigate('Request', { id })}
      actions={
        <>
          <Button
            kind="secondary"
            size="small"
            icon="people-outline"
            label={t('My team')}
            onPress={() => navigate('Team')}
          />
          <Button
            kind="secondary"
            size="small"
            icon="sunny-outline"
            label={t('Stand-in')}
            onPress={() => navigate('StandIns')}
          />
        </>
      }
    />
  );
}
