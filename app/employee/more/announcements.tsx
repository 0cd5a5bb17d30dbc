import { useNavigation } from '@react-navigation/native';
import { Card } from '@/components/ui/card';
import { ListScreen } from '@/components/ui/list-screen';
import { Pill } from '@/components/ui/pill';
import { ListRow } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { useEndlessApi } from '@/hooks/use-api';
import { myAnnouncementApi } from '@/shared/api/announcements';
import { dateAt } from '@/shared/company-time';
import { formatDate } from '@/shared/format';

export function AnnouncementsScreen() {
  const { navigate } = useNavigation();
  const query = useEndlessApi(myAnnouncementApi.list, {});
  return (
    <ListScreen
      back
      eyebrow="From your company"
      title="Announcements"
      query={query}
      items={query.data}
      keyOf={({ id }) => id}
      renderItem={({ id, title, excerpt, publishedAt, read }) => (
        <Card onPress={() => navigate('Announcement', { id })} style={{ gap: 10 }}>
          <ListRow
            icon={read ? 'megaphone-outline' : 'megaphone'}
            color={read ? 'blue' : 'gold'}
            title={title}
            detail={formatDate(dateAt(publishedAt))}
            trailing={!read && <Pill tone="warning" label="New" />}
          />
          <Text color="muted">{excerpt}</Text>
        </Card>
      )}
      empty={{ icon: 'megaphone', title: 'No announcements', message: 'News from HR will show here.' }}
    />
  );
}
