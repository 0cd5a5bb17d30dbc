import { useNavigation } from '@react-navigation/native';
import { ListScreen } from '@/components/ui/list-screen';
import { NewsCard } from '@/components/ui/news-card';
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
        <NewsCard
          icon="megaphone"
          color="gold"
          title={title}
          detail={formatDate(dateAt(publishedAt))}
          excerpt={excerpt}
          isNew={!read}
          onPress={() => navigate('Announcement', { id })}
        />
      )}
      empty={{ icon: 'megaphone', title: 'No announcements', message: 'News from HR will show here.' }}
    />
  );
}
