import { useNavigation } from '@react-navigation/native';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useLatestAnswer } from '@/hooks/use-outbox';
import { type Punch, REJECT_REASONS, type RejectReason } from '@/shared/api/punches';
import { formatTime } from '@/shared/format';

export function Rejection({ reason, detail, onRetry }: { reason: RejectReason; detail?: string; onRetry: () => void }) {
  const { goBack } = useNavigation();
  const { label, advice } = REJECT_REASONS[reason];
  return (
    <Card>
      <EmptyState icon="close-circle" color="rose" title="Rejected" message={detail ?? 'This punch was not counted.'} />
      <Banner tone="danger" title={label} message={advice} />
      <Button size="clock" icon="refresh" label="Try again" onPress={onRetry} />
      <Button kind="quiet" label="Back to Home" onPress={goBack} />
    </Card>
  );
}

export function Result({
  punch: sent,
  officeName,
  onRetry,
}: {
  punch: Punch;
  officeName: string | undefined;
  onRetry: () => void;
}) {
  const { goBack } = useNavigation();
  const punch = useLatestAnswer(sent);
  if (punch.status === 'rejected' && punch.rejectReason)
    return <Rejection reason={punch.rejectReason} onRetry={onRetry} />;
  const time = (
    <Text variant="timer" color="primaryText">
      {formatTime(punch.at)}
    </Text>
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
          message="Your punch keeps this time. The face check will finish shortly."
        >
          {time}
        </EmptyState>
      )}
      <Button size="clock" label="Done" onPress={goBack} />
    </Card>
  );
}
