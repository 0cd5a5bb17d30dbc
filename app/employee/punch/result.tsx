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
import { t, translatable } from '@/shared/translate';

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
        <Text variant="heading">{t('Rejected')}</Text>
        <Text color="muted" align="center">
          {detail ?? t('This punch was not counted.')}
        </Text>
      </Stack>
      <Banner tone="danger" title={t(label)} message={t(advice)} />
      {children}
      <Button size="clock" icon="refresh" label={t('Try again')} onPress={() => onRetry(reason)} />
      {remedy}
      <Button kind="quiet" label={t('Back to Home')} onPress={goBack} />
    </Card>
  );
}

const CLOCKED_REMOTELY = translatable({
  home: { in: 'You clocked in at home.', out: 'You clocked out at home.' },
  anywhere: {
    in: 'You clocked in, and your place was recorded.',
    out: 'You clocked out, and your place was recorded.',
  },
});

function describeAccepted({ type, officeId, remotePlace }: PunchAnswer, { offices }: TimeClock) {
  if (remotePlace) return t(CLOCKED_REMOTELY[remotePlace][type]);
  const office = offices.find(({ id }) => id === officeId)?.name;
  if (!office) return type === 'in' ? t('You clocked in at your office.') : t('You clocked out at your office.');
  return type === 'in'
    ? t('You clocked in at {{office}}.', { office })
    : t('You clocked out at {{office}}.', { office });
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
        <EmptyState icon="checkmark-circle" title={t('Accepted')} message={describeAccepted(punch, timeClock)}>
          {time}
        </EmptyState>
      ) : (
        <EmptyState
          icon="hourglass"
          color="gold"
          title={t('Saved')}
          message={[
            t('Your punch keeps this time.'),
            holdUp ? t(HOLD_UPS[holdUp]) : t('It is on its way to be checked.'),
            t('You’ll be told if it is rejected.'),
          ].join(' ')}
        >
          {time}
        </EmptyState>
      )}
      {queued && isUnsent(queued) && (
        <Banner
          tone="warning"
          title={isBrowser ? t('A closed page can’t send it or remind you') : t('A closed app may not send it')}
          message={describeDeadline(queued, now)}
        />
      )}
      <UncountedNotice timeClock={timeClock} punch={punch} />
      <Button size="clock" label={t('Done')} onPress={goBack} />
    </Card>
  );
}
