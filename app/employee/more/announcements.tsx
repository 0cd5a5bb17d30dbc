import { useNavigation } from '@react-navigation/native';
import { ListScreen } from '@/components/ui/list-screen';
import { NewsCard } from '@/components/ui/news-card';
import { useEndlessApi } from '@/hooks/use-api';
import { myAnnouncementApi } from '@/shared/api/announcements';
import { dateAt } from '@/shared/company-time';
import { formatDate } from '@/shared/format';
import { t } from '@/shared/translate';

export function AnnouncementsScreen() {
  const { navigate } = useNavigation();
  const query = useEndlessApi(myAnnouncementApi.list, {});
  return (
    <ListScreen
      back
      eyebrow={t('From your company')}
      title={t('Announcements')}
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
      empty={{ icon: 'megaphone', title: t('No announcements'), message: t('News from HR will show here.') }}
    />
  );
}
