import { HomeZoneNotice } from '@/app/employee/more/remote-work';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/layout';
import { useNow } from '@/hooks/use-time-clock';
import type { TimeClock } from '@/shared/api/punches';
import { dateAt } from '@/shared/company-time';
import { punchStateAt } from '@/shared/punch-state';
import { ClockButtons } from './clock-buttons';
import { ClockFace } from './clock-face';
import { DayNotices } from './day-notices';
import { IfDeviceCanPunch } from './device-notices';
import { EnrolmentNotice } from './enrolment-notice';
import { PlaceLine } from './place-line';
import { RefusedPunches } from './refused-punch';
import { ShiftLine } from './shift-line';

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
      <RefusedPunches />
      {timeClock.lacksHomeZone && <HomeZoneNotice />}
      <DayNotices timeClock={timeClock} state={state} now={now} />
      <Divider />
      <ShiftLine day={state.day} today={dateAt(now)} />
      <PlaceLine places={timeClock} now={now} />
    </Card>
  );
}
