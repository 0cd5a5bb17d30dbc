import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { SendToHr } from '@/components/punch/send-to-hr';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { useAction } from '@/hooks/use-api';
import { useKnownTimeClock } from '@/hooks/use-time-clock';
import { asWaitingPunch, type QueuedPunch, removeQueued, trueTimeOf } from '@/lib/punch/outbox';
import { sendRefusedAgain } from '@/lib/punch/send';
import { daysBetween } from '@/shared/calendar';
import { clockAt, dateAt } from '@/shared/company-time';
import { formatInstant } from '@/shared/format';
import { placeOfPunch } from '@/shared/punch-state';

export function RefusedPunch({ punch }: { punch: QueuedPunch }) {
  const { navigate } = useNavigation();
  const timeClock = useKnownTimeClock() ?? { days: [], punches: [] };
  const stored = timeClock.punches.find(({ id }) => id === punch.id);
  // With a changed clock the server holds it under the time that it arrived, which is not the time to ask HR for.
  const mayAppeal = stored?.status === 'rejected' && stored.rejectReason !== 'clock_changed';
  const acceptedByHr = stored?.status === 'accepted' && !!punch.refusal;
  useEffect(() => {
    if (acceptedByHr) void removeQueued(punch.id);
  }, [acceptedByHr, punch.id]);
  const resend = useAction(() => sendRefusedAgain(punch.id));
  const dismiss = useAction(() => removeQueued(punch.id), {
    confirm: {
      title: 'Dismiss this punch?',
      message: 'It will not be paid unless you have punched again or filed a missed punch.',
      action: 'Dismiss',
      destructive: true,
    },
  });
  if (!punch.refusal) return null;

  const at = trueTimeOf(punch);
  const { type } = punch.facts;
  function fileMissedPunch() {
    const { date } = placeOfPunch(timeClock, asWaitingPunch(punch));
    const time = clockAt(at);
    const day = daysBetween(date, dateAt(at));
    const times = type === 'in' ? { timeFrom: time, dayFrom: day } : { timeTo: time, dayTo: day };
    navigate('FileRequest', { type: 'missed_punch', dateFrom: date, ...times });
  }
  return (
    <Banner
      tone="danger"
      title={`Your clock-${type} of ${formatInstant(at)} was not counted`}
      message={punch.refusal.why}
    >
      <Row wrap gap={6}>
        <Button size="small" label="File missed punch" onPress={fileMissedPunch} />
        {mayAppeal && <SendToHr size="small" punchId={punch.id} />}
        {punch.refusal.mayRetry && (
          <Button kind="secondary" size="small" label="Send again" busy={resend.busy} onPress={resend.run} />
        )}
        <Button kind="secondary" size="small" label="Dismiss" onPress={dismiss.run} />
      </Row>
    </Banner>
  );
}
