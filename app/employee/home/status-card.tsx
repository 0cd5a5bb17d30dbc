import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/rows';
import { useKnownPlace, useNow } from '@/hooks/use-time-clock';
import { isBrowser } from '@/lib/device/identity';
import type { TimeClock } from '@/shared/api/punches';
import { dateAt } from '@/shared/company-time';
import { formatDistance } from '@/shared/format';
import { checkZone } from '@/shared/geofence';
import { officesOpenAt } from '@/shared/punch-place';
import { punchStateAt } from '@/shared/punch-state';
import { ClockButtons } from './clock-buttons';
import { ClockFace } from './clock-face';
import { DayNotices } from './day-notices';
import { IfDeviceCanPunch } from './device-notices';
import { EnrolmentNotice } from './enrolment-notice';
import { ShiftLine } from './shift-line';

const ZONE_REFUSALS = {
  outside_zone: 'outside the zone',
  low_accuracy: 'weak GPS signal',
  browser_not_allowed: 'phone app only',
};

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
  const now = useNow();
  const state = punchStateAt(timeClock, now);
  return (
    <Card>
      <ClockFace state={state} now={now} />
      {timeClock.faceEnrolled ? (
        <IfDeviceCanPunch timeClock={timeClock}>
          <ClockButtons next={state.next} breaks={state.breaks} />
        </IfDeviceCanPunch>
      ) : (
        <EnrolmentNotice punchExempt={timeClock.punchExempt} />
      )}
      <DayNotices timeClock={timeClock} state={state} now={now} />
      <Divider />
      <ShiftLine day={state.day} today={dateAt(now)} />
      <OfficeLine offices={officesOpenAt(timeClock.offices, now)} />
    </Card>
  );
}
