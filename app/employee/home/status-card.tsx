import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Divider, Row, Stack } from '@/components/ui/layout';
import { OneLine } from '@/components/ui/one-line';
import { Pill } from '@/components/ui/pill';
import { ListRow } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { useKnownPlace, useNow } from '@/hooks/use-time-clock';
import { isBrowser } from '@/lib/device/identity';
import { PUNCH_TYPES, type TimeClock } from '@/shared/api/punches';
import { formatDistance, formatHours, formatInstant } from '@/shared/format';
import { checkZone } from '@/shared/geofence';
import { punchStateAt } from '@/shared/punch-state';
import { EnrolmentNotice } from './enrolment-notice';

const ZONE_REFUSALS = {
  outside_zone: 'outside the zone',
  low_accuracy: 'weak GPS signal',
  browser_not_allowed: 'phone app only',
};

function stopwatch(elapsedMs: number): string {
  const seconds = Math.max(0, Math.floor(elapsedMs / 1000));
  return [seconds / 3600, (seconds / 60) % 60, seconds % 60]
    .map((part) => String(Math.floor(part)).padStart(2, '0'))
    .join(':');
}

function ShiftLine({ day }: { day: TimeClock['days'][number] | undefined }) {
  if (!day) return <ListRow icon="time" color="gold" title="No shift yet" detail="HR has not given you a schedule." />;
  const occasion = day.leaveName ?? day.holidayName ?? (day.restDay ? 'Rest day' : undefined);
  return (
    <ListRow
      icon="time"
      color="gold"
      title={day.shift.name}
      detail={formatHours(day.shift)}
      trailing={occasion && <Pill tone="info" label={occasion} />}
    />
  );
}

function OfficeLine({ offices }: Pick<TimeClock, 'offices'>) {
  const place = useKnownPlace();
  const zone = place && checkZone(place, offices, isBrowser);
  if (!offices[0])
    return <ListRow icon="location" color="rose" title="No office yet" detail="Ask HR to assign you to one." />;
  if (!zone?.nearest)
    return (
      <ListRow
        icon="location"
        color="blue"
        title={offices[0].name}
        detail="Your distance shows once your location is known."
      />
    );
  const verdict = zone.refusal ? ZONE_REFUSALS[zone.refusal] : 'inside the zone';
  return (
    <ListRow
      icon="location"
      color={zone.refusal ? 'rose' : 'green'}
      title={zone.nearest.office.name}
      detail={`${formatDistance(zone.nearest.distanceM)} away, ${verdict}`}
    />
  );
}

export function StatusCard({ timeClock }: { timeClock: TimeClock }) {
  const { navigate } = useNavigation();
  const now = useNow();
  const { isIn, day, lastPunch } = punchStateAt(timeClock.days, timeClock.punches, now);
  const [next, other] = isIn ? (['out', 'in'] as const) : (['in', 'out'] as const);
  return (
    <Card>
      <Stack gap={4} align="center">
        <Row role="status" aria-label="Punch state">
          <Pill tone={isIn ? 'good' : 'neutral'} label={isIn ? 'In' : 'Out'} />
        </Row>
        <OneLine role="timer" variant="timer" align="center" color={isIn ? 'primaryText' : 'ink'}>
          {stopwatch(isIn && lastPunch ? now - Date.parse(lastPunch.at) : 0)}
        </OneLine>
        <Text variant="caption" align="center">
          {lastPunch ? `Clocked ${lastPunch.type} ${formatInstant(lastPunch.at)}` : 'No punches yet'}
        </Text>
      </Stack>
      {timeClock.faceEnrolled ? (
        <Stack gap={2}>
          <Button
            size="clock"
            icon={isIn ? 'log-out-outline' : 'log-in-outline'}
            label={PUNCH_TYPES[next]}
            onPress={() => navigate('Punch', { type: next })}
          />
          <Button
            kind="quiet"
            size="small"
            label={`Clock ${other} instead`}
            onPress={() => navigate('Punch', { type: other })}
          />
        </Stack>
      ) : (
        <EnrolmentNotice punchExempt={timeClock.punchExempt} />
      )}
      <Divider />
      <ShiftLine day={day} />
      <OfficeLine offices={timeClock.offices} />
    </Card>
  );
}
