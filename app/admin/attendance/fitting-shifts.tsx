import { useNavigation } from '@react-navigation/native';
import { asItStands } from '@/components/time/day-times';
import { findingsOf, lacksWindow } from '@/components/time/finding-words';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/rows';
import { useAccess } from '@/hooks/use-access';
import { useAction } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { rosterApi, type RosterEntry } from '@/shared/api/roster';
import { shiftApi } from '@/shared/api/shifts';
import { formatDay, formatHours, formatMinutes } from '@/shared/format';
import type { EmployeeDay } from './day-review';

/** Where overtime would take a punch in, a shift is offered only if one already fits. */
const needsShift = (day: EmployeeDay) =>
  findingsOf(asItStands(day)).some(
    ({ exception }) => exception === 'off_shift' || (lacksWindow(day, exception) && !day.overtimeToFile),
  );

export function FittingShifts({ day }: { day: EmployeeDay }) {
  const { navigate } = useNavigation();
  const roster = useAction((entry: RosterEntry) => call(rosterApi.set, { entries: [entry] }), {
    done: 'Shift rostered',
  });
  const mayAddShift = useAccess().mayCall(shiftApi.create);
  if (!day.mayRoster || (!day.fittingShifts.length && !needsShift(day))) return null;
  return (
    <Card
      title="A shift that fits"
      subtitle="If another shift was worked, roster it and the punches count. If a punch was a mistake, void it."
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
          detail={`${mayAddShift ? 'Add one' : 'Ask an owner to add one'} with these hours, then come back.`}
          onPress={mayAddShift ? () => navigate('Shift') : undefined}
        />
      )}
    </Card>
  );
}
