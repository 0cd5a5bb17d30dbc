import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { PagedTable } from '@/components/records/paged-table';
import { Chips } from '@/components/ui/chips';
import { Pill } from '@/components/ui/pill';
import { Screen } from '@/components/ui/screen';
import type { RowOf } from '@/hooks/use-api';
import { useScreenParams } from '@/hooks/use-screen-params';
import { approverApi, DUTIES } from '@/shared/api/approvers';
import { codesOf } from '@/shared/collections';

const SHOWN = [
  { value: undefined, label: 'Everyone' },
  { value: 'left', label: 'Those who have left' },
];

export function ApproversScreen({ route }: StaticScreenProps<{ show?: 'left' } | undefined>) {
  const { navigate } = useNavigation();
  const [, setParams] = useScreenParams();
  const left = route.params?.show === 'left';
  return (
    <Screen
      wide
      back
      eyebrow="Approval chains"
      title="Approvers"
      subtitle="Open one to hand over their duties or name a stand-in."
    >
      <PagedTable
        route={approverApi.list}
        label="approvers"
        filters={{ left }}
        toolbar={
          <Chips label="Show" options={SHOWN} chosen={route.params?.show} onPress={(show) => setParams({ show })} />
        }
        onOpen={({ id }) => navigate('Approver', { id })}
        empty={
          left
            ? { icon: 'checkmark-done', title: 'All clear', message: 'Nothing rests on someone who has left.' }
            : {
                icon: 'people',
                title: 'No approvers yet',
                message: 'Give people a supervisor, or add an approval chain.',
              }
        }
        columns={[
          { title: 'Name', width: 1.6, cell: ({ name }) => name },
          {
            title: 'Status',
            cell: ({ active }) => <Pill tone={active ? 'good' : 'danger'} label={active ? 'Current' : 'Has left'} />,
          },
          ...codesOf(DUTIES).map((duty) => ({
            title: DUTIES[duty],
            numeric: true,
            cell: ({ duties }: RowOf<typeof approverApi.list>) => duties[duty].toLocaleString('en-US'),
          })),
        ]}
      />
    </Screen>
  );
}
