import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import { ActionCard } from '@/components/ui/card';
import { Grid } from '@/components/ui/layout';
import { useApi } from '@/hooks/use-api';
import { useLastSeen } from '@/lib/last-seen';
import { myAnnouncementApi } from '@/shared/api/announcements';
import { approvalApi } from '@/shared/api/approvals';

/** Holds “Announcements” on one line. */
const CARD_WIDTH = 155;

export function QuickActions() {
  const { fontScale } = useWindowDimensions();
  const { navigate } = useNavigation();
  const isApprover = !!useLastSeen('person')?.isApprover;
  const unread = useApi(myAnnouncementApi.unread, {}).data?.count;
  const pending = useApi(approvalApi.count, {}, { enabled: isApprover }).data?.pending;
  return (
    <Grid columnWidth={CARD_WIDTH * fontScale}>
      {isApprover && (
        <ActionCard
          icon="checkmark-done"
          color="violet"
          label="Approvals"
          detail="Requests for you to decide"
          badge={pending}
          onPress={() => navigate('Approvals')}
        />
      )}
      <ActionCard
        icon="megaphone"
        color="gold"
        label="Announcements"
        detail="News from HR"
        badge={unread}
        onPress={() => navigate('Announcements')}
      />
      <ActionCard
        icon="create"
        color="rose"
        label="File request"
        detail="Leave, overtime and more"
        onPress={() => navigate('FileRequest')}
      />
      {isApprover && (
        <ActionCard
          icon="people"
          color="green"
          label="My team"
          detail="Who is in today"
          onPress={() => navigate('Team')}
        />
      )}
      <ActionCard
        icon="calendar"
        color="blue"
        label="Time records"
        detail="Your hours, day by day"
        onPress={() => navigate('Tabs', { screen: 'Time' })}
      />
      <ActionCard
        icon="wallet"
        color="green"
        label="Payslips"
        detail="Pay and loan balances"
        onPress={() => navigate('Tabs', { screen: 'Payslips' })}
      />
    </Grid>
  );
}
