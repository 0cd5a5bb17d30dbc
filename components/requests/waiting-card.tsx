import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/rows';
import { useApi } from '@/hooks/use-api';
import type { ApprovalApi } from '@/shared/api/approvals';
import { plural, t } from '@/shared/translate';

/** The way into a queue of approvals. It shows only while something waits. */
export function WaitingCard({ api, onPress }: { api: ApprovalApi; onPress: () => void }) {
  const pending = useApi(api.count, {}).data?.pending;
  if (!pending) return null;
  return (
    <Card style={{ padding: 16 }}>
      <ListRow
        icon="checkmark-done"
        color="violet"
        title={plural(pending, '{{count}} request waits for you', '{{count}} requests wait for you')}
        detail={t('Approve or reject')}
        onPress={onPress}
      />
    </Card>
  );
}
