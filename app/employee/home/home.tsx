import { SwapsToAnswer } from '@/app/employee/schedule/swaps-to-answer';
import { UnconfirmedNotice } from '@/app/employee/shell/unconfirmed-notice';
import { Nudges } from '@/app/employee/time/nudges';
import { CutoffSummary } from '@/components/time/cutoff-summary';
import { Screen } from '@/components/ui/screen';
import { QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useApi } from '@/hooks/use-api';
import { useTimeClock, useToday } from '@/hooks/use-time-clock';
import { useLastSeen } from '@/lib/last-seen';
import { timeRecordApi } from '@/shared/api/time-records';
import { formatDay } from '@/shared/format';
import { t } from '@/shared/translate';
import { NextShift } from './next-shift';
import { QuickActions } from './quick-actions';
import { StatusCard } from './status-card';
import { SyncState } from './sync-state';

export function HomeScreen() {
  const timeClock = useTimeClock();
  const person = useLastSeen('person');
  const cutoff = useApi(timeRecordApi.mine, {}).data;
  return (
    <Screen
      eyebrow={formatDay(useToday())}
      title={person ? t('Hello, {{firstName}}', { firstName: person.firstName }) : t('Hello')}
    >
      <SyncState error={timeClock.syncError} />
      <QueryView query={timeClock}>{(data) => <StatusCard timeClock={data} />}</QueryView>
      <UnconfirmedNotice />
      <SwapsToAnswer />
      <NextShift />
      <Nudges />
      {cutoff && (
        <>
          <Text variant="heading">{t('This cutoff')}</Text>
          <CutoffSummary days={cutoff.days} />
        </>
      )}
      <Text variant="heading">{t('Quick actions')}</Text>
      <QuickActions />
    </Screen>
  );
}
