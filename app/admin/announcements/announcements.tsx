import { useNavigation } from '@react-navigation/native';
import { RecordList } from '@/components/records/record-list';
import { announcementApi } from '@/shared/api/announcements';
import { dateAt } from '@/shared/company-time';
import { countOf, formatDate } from '@/shared/format';

export function AdminAnnouncementsScreen() {
  const { navigate } = useNavigation();
  return (
    <RecordList
      api={announcementApi}
      noun="announcement"
      eyebrow="People"
      title="Announcements"
      onOpen={(id) => navigate('AdminAnnouncement', { id })}
      empty={{ icon: 'megaphone', title: 'No announcements', message: 'Add one, and people are told in the app.' }}
      columns={[
        { title: 'Title', sort: 'title', width: 3, cell: ({ title }) => title },
        { title: 'For', width: 2, cell: ({ addressedToNames }) => addressedToNames.join(', ') || 'Everyone' },
        { title: 'Published', sort: 'publishedAt', cell: ({ publishedAt }) => formatDate(dateAt(publishedAt)) },
        {
          title: 'Read by',
          numeric: true,
          cell: ({ readCount, audience }) =>
            `${readCount.toLocaleString('en-US')} of ${countOf(audience, 'person', 'people')}`,
        },
      ]}
    />
  );
}
