import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IfAllowed } from '@/components/access';
import { RecordList } from '@/components/records/record-list';
import { Button } from '@/components/ui/button';
import { Pill } from '@/components/ui/pill';
import { suspensionApi } from '@/shared/api/suspensions';
import { formatSuspendedTimes } from '@/shared/suspension-wording';

export function SuspendWorkButton() {
  const { navigate } = useNavigation();
  return (
    <IfAllowed to={suspensionApi.create}>
      <Button
        kind="secondary"
        size="small"
        icon="thunderstorm-outline"
        label="Suspend work"
        onPress={() => navigate('Suspension')}
      />
    </IfAllowed>
  );
}

export function SuspensionList({ tabs }: { tabs: ReactNode }) {
  const { navigate } = useNavigation();
  return (
    <RecordList
      api={suspensionApi}
      noun="work suspension"
      eyebrow="Time"
      title="Work suspensions"
      subtitle="Nobody is absent or late for the time that one takes."
      onOpen={(id) => navigate('Suspension', { id })}
      empty={{
        icon: 'thunderstorm',
        title: 'No work suspensions',
        message: 'Add one when a typhoon, a flood or a power cut stops work.',
      }}
      columns={[
        { title: 'Reason', sort: 'reason', width: 2, cell: ({ reason }) => reason },
        { title: 'When', sort: 'dateFrom', width: 2.5, cell: formatSuspendedTimes },
        { title: 'Offices', width: 1.6, cell: ({ officeNames }) => officeNames.join(', ') || 'All' },
        {
          title: 'Pay',
          cell: ({ paid }) => <Pill tone={paid ? 'good' : 'neutral'} label={paid ? 'Paid' : 'Unpaid'} />,
        },
      ]}
    >
      {tabs}
    </RecordList>
  );
}
