import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { OptionFilter } from '@/app/admin/list-filters';
import { PagedTable } from '@/components/records/paged-table';
import { PresencePill } from '@/components/time/presence-pill';
import { optionsOf } from '@/components/ui/chips';
import { Screen } from '@/components/ui/screen';
import { attendanceApi, type Presence, PRESENCES } from '@/shared/api/attendance';
import { formatHours, formatTime } from '@/shared/format';

// A day seldom becomes an absence before it is over, so those few are listed under "Not in".
const GROUPS = optionsOf(PRESENCES).filter(({ value }) => value !== 'absent');

export function WhoIsInScreen({ route }: StaticScreenProps<{ presence?: Presence } | undefined>) {
  const { navigate } = useNavigation();
  const presence = route.params?.presence;
  return (
    <Screen
      back
      wide
      eyebrow="Attendance"
      title="Who is in"
      subtitle="Each person, on their current shift. It updates by itself."
    >
      <PagedTable
        route={attendanceApi.now}
        label="people"
        live
        filters={{ presence }}
        toolbar={<OptionFilter name="presence" label="Status" placeholder="Everyone" options={GROUPS} />}
        onOpen={({ id, date }) => navigate('AttendanceDay', { employeeId: id, date })}
        empty={{
          icon: 'people',
          title: 'Nobody right now',
          message: presence ? 'Choose another status.' : 'Give employees a shift to see them here.',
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
