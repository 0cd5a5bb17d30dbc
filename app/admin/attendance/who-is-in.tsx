import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { PagedTable } from '@/components/records/paged-table';
import { PresencePill } from '@/components/time/presence-pill';
import { Chips, optionsOf } from '@/components/ui/chips';
import { Row } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { Screen } from '@/components/ui/screen';
import { LIVE, useApi } from '@/hooks/use-api';
import { useScreenParams } from '@/hooks/use-screen-params';
import { attendanceApi, type Presence, PRESENCES } from '@/shared/api/attendance';
import { dashboardApi } from '@/shared/api/dashboard';
import { formatHours, formatTime } from '@/shared/format';
import { REMOTE_PLACES } from '@/shared/remote-work';

// A day seldom becomes an absence before it is over, so those few are listed under "Not in".
const GROUPS = optionsOf(PRESENCES).filter(({ value }) => value !== 'absent');

/** Each status that somebody has now, with how many. */
function PresenceFilter({ presence }: { presence?: Presence }) {
  const [, setParams] = useScreenParams();
  const now = useApi(dashboardApi.presence, {}, LIVE).data?.now;
  if (!now) return null;
  const counts = { ...now, not_in: now.not_in + now.absent };
  const groups = GROUPS.filter(({ value }) => counts[value] || value === presence).map(({ value, label }) => ({
    value,
    label: `${label} · ${counts[value].toLocaleString('en-US')}`,
  }));
  return (
    <Chips<Presence | undefined>
      label="Status"
      options={[{ value: undefined, label: 'Everyone' }, ...groups]}
      chosen={presence}
      onPress={(chosen) => setParams({ presence: chosen })}
    />
  );
}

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
        toolbar={<PresenceFilter presence={presence} />}
        onOpen={({ id, date }) => navigate('AttendanceDay', { employeeId: id, date })}
        empty={{
          icon: 'people',
          title: 'Nobody right now',
          message: presence ? 'Choose another status.' : 'Give employees a shift to see them here.',
        }}
        columns={[
          { title: 'Name', cell: ({ name }) => name },
          {
            title: 'Status',
            cell: (row) => (
              <Row wrap gap={4}>
                <PresencePill presence={row.presence} lateMin={row.lateMin} />
                {row.remotePlace && <Pill tone="info" label={REMOTE_PLACES[row.remotePlace]} />}
              </Row>
            ),
          },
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
