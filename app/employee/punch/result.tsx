import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { SendToHr, SentToHr } from '@/components/punch/send-to-hr';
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
import { useNow } from '@/hooks/use-time-clock';
import { isBrowser } from '@/lib/device/identity';
import { describeDeadline, isUnsent } from '@/lib/punch/deadline';
import { HOLD_UPS } from '@/lib/punch/outbox';
import { explainRejection, type PunchAnswer, type RejectReason, type TimeClock } from '@/shared/api/punches';
import { MINUTE_MS } from '@/shared/calendar';
import { formatTime } from '@/shared/format';

interface RejectionProps {
  reason: RejectReason;
  backlit?: boolean;
  detail?: string;
  /** What else can be done than to try again. */
  remedy?: ReactNode;
  onRetry: (after: RejectReason) => void;
  children?: ReactNode;
}

export function Rejection({ reason, backlit, detail, remedy, onRetry, children }: RejectionProps) {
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
      {remedy}
      <Button kind="quiet" label="Back to Home" onPress={goBack} />
    </Card>
  );
}

const CLOCKED_REMOTELY = {
  home: { in: 'You clocked in at home.', out: 'You clocked out at home.' },
  anywhere: {
    in: 'You clocked in, and your place was recorded.',
    out: 'You clocked out, and your place was recorded.',
  },
};

function describeAccepted({ type, officeId, remotePlace }: PunchAnswer, { offices }: TimeClock) {
  if (remotePlace) return CLOCKED_REMOTELY[remotePlace][type];
  const office = offices.find(({ id }) => id === officeId)?.name ?? 'your office';
  return type === 'in' ? `You clocked in at ${office}.` : `You clocked out at ${office}.`;
}

export function Result({
  punch,
  timeClock,
  onRetry,
}: {
  punch: PunchAnswer;
  timeClock: TimeClock;
  onRetry: (after: RejectReason) => void;
}) {
  const { goBack } = useNavigation();
  const queued = useOwnQueue().find(({ id }) => id === punch.id);
  const holdUp = queued?.holdUp;
  const now = useNow(MINUTE_MS);
  if (punch.status === 'rejected' && punch.rejectReason)
    return (
      <Rejection
        reason={punch.rejectReason}
        backlit={punch.backlit}
        remedy={punch.withHr ? <SentToHr /> : <SendToHr punchId={punch.id} />}
        onRetry={onRetry}
      />
    );
  const time = (
    <OneLine variant="timer" align="center" color="primaryText">
      {formatTime(punch.at)}
    </OneLine>
  );
  return (
    <Card>
      {punch.status === 'accepted' ? (
        <EmptyState icon="checkmark-circle" title="Accepted" message={describeAccepted(punch, timeClock)}>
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
      {queued && isUnsent(queued) && (
        <Banner
          tone="warning"
          title={isBrowser ? 'A closed page can’t send it or remind you' : 'A closed app may not send it'}
          message={describeDeadline(queued, now)}
        />
      )}
      <UncountedNotice timeClock={timeClock} punch={punch} />
      <Button size="clock" label="Done" onPress={goBack} />
    </Card>
  );
}
