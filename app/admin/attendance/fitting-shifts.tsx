import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/rows';
import { useAction } from '@/hooks/use-api';
import { call } from '@/lib/api';
import type { attendanceApi } from '@/shared/api/attendance';
import { rosterApi, type RosterEntry } from '@/shared/api/roster';
import { EXCEPTIONS } from '@/shared/api/time-records';
import type { Received } from '@/shared/contract/route';
import { formatDay, formatHours, formatMinutes } from '@/shared/format';

export function FittingShifts({ day }: { day: Received<typeof attendanceApi.day> }) {
  const { navigate } = useNavigation();
  const roster = useAction((entry: RosterEntry) => call(rosterApi.set, { entries: [entry] }), {
    done: 'Shift rostered',
  });
  return (
    <Card
      title={EXCEPTIONS.outside_shift}
      subtitle="It is paid once a rostered shift holds it. If it was a mistake, void it."
    >
      {day.fittingShifts.map(({ date, shift, restDay, regularMin, lateMin }, index) => (
        <ListRow
          key={`${date} ${shift.id}`}
          icon="time"
          color="gold"
          title={`${shift.name} on ${formatDay(date)}`}
          detail={`${formatHours(shift)} · gives ${formatMinutes(regularMin)}${lateMin ? `, ${formatMinutes(lateMin)} late` : ''}`}
          trailing={
            <Button
              kind={index ? 'secondary' : 'primary'}
              size="small"
              label={`Roster ${shift.name}`}
              disabled={roster.busy}
              onPress={() => roster.run({ employeeId: day.employee.id, date, shiftId: shift.id, restDay })}
            />
          }
        />
      ))}
      {!day.fittingShifts.length && (
        <ListRow
          icon="add"
          color="gold"
          title="None of your shifts fits"
          detail="Add one with these hours, then come back."
          onPress={() => navigate('Shift')}
        />
      )}
    </Card>
  );
}
