import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { SendToHr } from '@/components/punch/send-to-hr';
import { UncountedNotice } from '@/components/punch/uncounted-notice';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon';
import { Stack } from '@/components/ui/layout';
import { OneLine } from '@/components/ui/one-line';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useOwnQueue } from '@/hooks/use-outbox';
import { HOLD_UPS } from '@/lib/punch/outbox';
import { explainRejection, type Punch, type RejectReason, type TimeClock } from '@/shared/api/punches';
import { formatTime } from '@/shared/format';

interface RejectionProps {
  reason: RejectReason;
  backlit?: boolean;
  detail?: string;
  /** Only a punch that reached the server can be sent to HR. */
  punchId?: string;
  onRetry: (after: RejectReason) => void;
  children?: ReactNode;
}

export function Rejection({ reason, backlit, detail, punchId, onRetry, children }: RejectionProps) {
  const { goBack } = useNavigation();
  const { label, advice } = explainRejection(reason, backlit);
  return (
    <Card>
      <Stack gap={8} align="center">
        <IconTile name="close-circle" color="rose" size={56} />
        <Text variant="heading">Rejected</Text>
        <Text color="muted" align="center">
          {detail ?? 'This punch was not counted.'}
        </Text>
      </Stack>
      <Banner tone="danger" title={label} message={advice} />
      {children}
      <Button size="clock" icon="refresh" label="Try again" onPress={() => onRetry(reason)} />
      {punchId && <SendToHr punchId={punchId} />}
      <Button kind="quiet" label="Back to Home" onPress={goBack} />
    </Card>
  );
}

export function Result({
  punch,
  timeClock,
  onRetry,
}: {
  punch: Punch;
  timeClock: TimeClock;
  onRetry: (after: RejectReason) => void;
}) {
  const { goBack } = useNavigation();
  const holdUp = useOwnQueue().find(({ id }) => id === punch.id)?.holdUp;
  if (punch.status === 'rejected' && punch.rejectReason)
    return <Rejection reason={punch.rejectReason} backlit={punch.backlit} punchId={punch.id} onRetry={onRetry} />;
  const officeName = timeClock.offices.find(({ id }) => id === punch.officeId)?.name;
  const time = (
    <OneLine variant="timer" align="center" color="primaryText">
      {formatTime(punch.at)}
    </OneLine>
  );
  return (
    <Card>
      {punch.status === 'accepted' ? (
        <EmptyState
          icon="checkmark-circle"
          title="Accepted"
          message={`You clocked ${punch.type} at ${officeName ?? 'your office'}.`}
        >
          {time}
        </EmptyState>
      ) : (
        <EmptyState
          icon="hourglass"
          color="gold"
          title="Saved"
          message={`Your punch keeps this time. ${holdUp ? HOLD_UPS[holdUp] : 'It is on its way to be checked.'} You’ll be told if it is rejected.`}
        >
          {time}
        </EmptyState>
      )}
      <UncountedNotice timeClock={timeClock} punch={punch} />
      <Button size="clock" label="Done" onPress={goBack} />
    </Card>
  );
}
