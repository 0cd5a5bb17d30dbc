import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect } from 'react';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useWithdrawable } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { refreshAll } from '@/lib/query-client';
import { myAnnouncementApi } from '@/shared/api/announcements';
import { formatInstant } from '@/shared/format';
import { t } from '@/shared/translate';

export function AnnouncementScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { id } = route.params;
  const query = useWithdrawable(myAnnouncementApi.get, { id });
  const unread = query.data?.read === false;
  useEffect(() => {
    // If this fails it stays marked as new, and the next opening tries again.
    if (unread) call(myAnnouncementApi.markRead, { id }).then(refreshAll, () => {});
  }, [id, unread]);
  return (
    <Screen
      back
      eyebrow={t('Announcement')}
      title={query.data?.title ?? t('Announcement')}
      subtitle={query.data && formatInstant(query.data.publishedAt)}
    >
      <QueryView query={query}>
        {({ body }) => (
          <Card>
            <Text selectable>{body}</Text>
          </Card>
        )}
      </QueryView>
    </Screen>
  );
}
