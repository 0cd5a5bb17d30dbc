import { useNavigation } from '@react-navigation/native';
import { SendToHr } from '@/components/punch/send-to-hr';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { useAction } from '@/hooks/use-api';
import { useRefusedPunches } from '@/hooks/use-outbox';
import { useKnownTimeClock } from '@/hooks/use-time-clock';
import { asWaitingPunch, type QueuedPunch, removeQueued, trueTimeOf } from '@/lib/punch/outbox';
import { sendRefusedAgain } from '@/lib/punch/send';
import { daysBetween } from '@/shared/calendar';
import { clockAt, dateAt } from '@/shared/company-time';
import { formatInstant } from '@/shared/format';
import { placeOfPunch } from '@/shared/punch-state';
import { t, translatable } from '@/shared/translate';

/** Red only while nothing has been done about it. */
const STANDINGS = {
  open: { tone: 'danger', advice: undefined },
  with_hr: { tone: 'info', advice: translatable('HR has it. If HR accepts it, it keeps its time.') },
  filed: { tone: 'info', advice: translatable('Your request for that time is waiting for approval.') },
  punched_later: {
    tone: 'warning',
    advice: translatable('Your later clock-in counts. If you were at work before it, file a missed punch.'),
  },
} as const;

const standingOf = ({ refusal }: QueuedPunch) => refusal?.standing ?? 'open';

function titleOf(punch: QueuedPunch) {
  const when = formatInstant(trueTimeOf(punch));
  const isIn = punch.facts.type === 'in';
  if (standingOf(punch) === 'with_hr')
    return isIn
      ? t('Your clock-in of {{when}} is waiting for HR', { when })
      : t('Your clock-out of {{when}} is waiting for HR', { when });
  return isIn
    ? t('Your clock-in of {{when}} was not counted', { when })
    : t('Your clock-out of {{when}} was not counted', { when });
}

export function RefusedPunch({ punch }: { punch: QueuedPunch }) {
  const { navigate } = useNavigation();
  const timeClock = useKnownTimeClock() ?? { days: [], punches: [] };
  const standing = standingOf(punch);
  const isInHand = standing === 'with_hr' || standing === 'filed';
  const resend = useAction(() => sendRefusedAgain(punch.id));
  const dismiss = useAction(() => removeQueued(punch.id), {
    confirm: isInHand
      ? undefined
      : {
          title: t('Dismiss this punch?'),
          message: t('It will not be paid unless you have punched again or filed a missed punch.'),
          action: t('Dismiss'),
          destructive: true,
        },
  });
  if (!punch.refusal) return null;

  function fileMissedPunch() {
    const at = trueTimeOf(punch);
    const { date } = placeOfPunch(timeClock, asWaitingPunch(punch));
    const time = clockAt(at);
    const day = daysBetween(date, dateAt(at));
    const times = punch.facts.type === 'in' ? { timeFrom: time, dayFrom: day } : { timeTo: time, dayTo: day };
    navigate('FileRequest', { type: 'missed_punch', dateFrom: date, ...times });
  }
  const { tone, advice } = STANDINGS[standing];
  return (
    <Banner
      tone={tone}
      title={titleOf(punch)}
      message={advice ? `${punch.refusal.why} ${t(advice)}` : punch.refusal.why}
    >
      <Row wrap gap={6}>
        {standing !== 'filed' && (
          <Button
            kind={isInHand ? 'secondary' : 'primary'}
            size="small"
            label={t('File missed punch')}
            onPress={fileMissedPunch}
          />
        )}
        {punch.refusal.mayAppeal && !isInHand && <SendToHr size="small" punchId={punch.id} />}
        {punch.refusal.mayRetry && (
          <Button kind="secondary" size="small" label={t('Send again')} busy={resend.busy} onPress={resend.run} />
        )}
        <Button kind="secondary" size="small" label={t('Dismiss')} onPress={dismiss.run} />
      </Row>
    </Banner>
  );
}

/** For Home, where several share one banner. */
export function RefusedPunches() {
  const { navigate } = useNavigation();
  const refused = useRefusedPunches();
  if (refused.length < 2) return refused.map((punch) => <RefusedPunch key={punch.id} punch={punch} />);
  const areWithHr = refused.every((punch) => standingOf(punch) === 'with_hr');
  return (
    <Banner
      tone={refused.some((punch) => standingOf(punch) === 'open') ? 'danger' : 'info'}
      title={
        areWithHr
          ? t('{{count}} punches are waiting for HR', { count: refused.length })
          : t('{{count}} punches were not counted', { count: refused.length })
      }
      message={areWithHr ? t('If HR accepts them, they keep their times.') : undefined}
    >
      <Row>
        <Button kind="secondary" size="small" label={t('See the punches')} onPress={() => navigate('Outbox')} />
      </Row>
    </Banner>
  );
}
