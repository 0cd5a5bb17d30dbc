import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { PagedTable } from '@/components/records/paged-table';
import { PresencePill } from '@/components/time/presence-pill';
import { Chips, type Option, optionsOf } from '@/components/ui/chips';
import { Screen } from '@/components/ui/screen';
import { useScreenParams } from '@/hooks/use-screen-params';
import { attendanceApi, type Presence, PRESENCES } from '@/shared/api/attendance';
import { formatHours, formatTime } from '@/shared/format';

// A day seldom becomes an absence before it is over, so those few are listed under "Not in".
const GROUPS: Option<Presence | undefined>[] = [
  { value: undefined, label: 'Everyone' },
  ...optionsOf(PRESENCES).filter(({ value }) => value !== 'absent'),
];

export function WhoIsInScreen({ route }: StaticScreenProps<{ presence?: Presence } | undefined>) {
  const { navigate } = useNavigation();
  const [, show] = useScreenParams();
  const presence = route.params?.presence;
  return (
    <Screen
      back
      wide
      eyebrow="Attendance"
      title="Who is in"
      subtitle="Everyone with a shift, on the shift day that they are on now."
    >
      <Chips label="Show" options={GROUPS} chosen={presence} onPress={(chosen) => show({ presence: chosen })} />
      <PagedTable
        route={attendanceApi.now}
        label="people"
        filters={{ presence }}
        onOpen={({ id, date }) => navigate('AttendanceDay', { employeeId: id, date })}
        empty={{
          icon: 'people',
          title: 'Nobody right now',
          message: presence ? 'Choose another group above.' : 'Give employees a shift to see them here.',
        }}
        columns={[
          { title: 'Name', cell: ({ name }) => name },
          { title: 'Status', cell: (row) => <PresencePill presence={row.presence} lateMin={row.lateMin} /> },
          { title: 'Shift', cell: ({ shift }) => formatHours(shift) },
          {
            title: 'Clocked in',
            cell: ({ firstIn, clockedIn }) => firstIn && `${formatTime(firstIn)}${clockedIn ? '' : ', now out'}`,
          },
        ]}
      />
    </Screen>
  );
}
