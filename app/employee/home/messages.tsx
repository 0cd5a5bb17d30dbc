import { useNavigation } from '@react-navigation/native';
import { openSubject } from '@/app/employee/shell/open-subject';
import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { ListScreen } from '@/components/ui/list-screen';
import { NewsCard } from '@/components/ui/news-card';
import type { TileColor } from '@/constants/theme';
import { useAction, useApi, useEndlessApi } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { type Message, messageApi } from '@/shared/api/messages';
import { formatInstant } from '@/shared/format';
import { t } from '@/shared/translate';

const TILES: Record<Message['kind'], { icon: IconName; color: TileColor }> = {
  approval: { icon: 'checkmark-done', color: 'violet' },
  request: { icon: 'document-text', color: 'rose' },
  announcement: { icon: 'megaphone', color: 'gold' },
  payslip: { icon: 'wallet', color: 'green' },
  punch: { icon: 'time', color: 'blue' },
  profile: { icon: 'person', color: 'blue' },
};

export function MessagesScreen() {
  const { navigate } = useNavigation();
  const query = useEndlessApi(messageApi.list, {});
  const anyUnread = !!useApi(messageApi.unread, {}).data?.count;
  const markRead = useAction((which: { id?: number }) => call(messageApi.markRead, which));
  function open(message: Message) {
    if (!message.readAt) void markRead.run({ id: message.id });
    openSubject(navigate, message);
  }
  return (
    <ListScreen
      back
      eyebrow={t('For you')}
      title={t('Messages')}
      actions={
        anyUnread && (
          <Button
            kind="secondary"
            size="small"
            label={t('Mark all read')}
            busy={markRead.busy}
            onPress={() => markRead.run({})}
          />
        )
      }
      query={query}
      items={query.data}
      keyOf={({ id }) => String(id)}
      renderItem={(message) => (
        <NewsCard
          {...TILES[message.kind]}
          title={message.title}
          detail={formatInstant(message.sentAt)}
          excerpt={message.body}
          whole
          isNew={!message.readAt}
          onPress={() => open(message)}
        />
      )}
      empty={{
        icon: 'notifications',
        title: t('No messages'),
        message: t('Decisions on your requests, new payslips and announcements will show here.'),
      }}
    />
  );
}
