import { useNavigation } from '@react-navigation/native';
import { CutoffSummary } from '@/components/time/cutoff-summary';
import { ActionCard } from '@/components/ui/card';
import { Grid } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useApi } from '@/hooks/use-api';
import { useTimeClock } from '@/hooks/use-time-clock';
import { profileApi } from '@/shared/api/profile';
import { timeRecordApi } from '@/shared/api/time-records';
import { dateAt } from '@/shared/company-time';
import { formatDay } from '@/shared/format';
import { StatusCard } from './status-card';

export function HomeScreen() {
  const { navigate } = useNavigation();
  const timeClock = useTimeClock();
  const profile = useApi(profileApi.get, {}).data;
  const cutoff = useApi(timeRecordApi.mine, {}).data;
  return (
    <Screen
      eyebrow={timeClock.data ? formatDay(dateAt(timeClock.data.serverTime)) : 'Today'}
      title={profile ? `Hello, ${profile.firstName}` : 'Hello'}
    >
      <QueryView query={timeClock}>{(data) => <StatusCard timeClock={data} />}</QueryView>
      {cutoff && (
        <>
          <Text variant="heading">This cutoff</Text>
          <CutoffSummary days={cutoff.days} />
        </>
      )}
      <Text variant="heading">Quick actions</Text>
      <Grid columnWidth={135}>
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
    </Screen>
  );
}
