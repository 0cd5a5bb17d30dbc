import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Stack } from '@/components/ui/layout';
import type { PunchFlow, PunchStep } from '@/hooks/use-punch-flow';
import { useNow } from '@/hooks/use-time-clock';
import { trueTimeOf } from '@/lib/punch/outbox';
import type { PreparedPunch } from '@/lib/punch/send';
import type { TurnSide } from '@/shared/api/face-check';
import { minuteOf } from '@/shared/company-time';
import { formatTime } from '@/shared/format';
import { t, translatable } from '@/shared/translate';
import { FaceCamera } from './face-camera';
import { describePlace } from './place';

type CameraStep = Extract<PunchStep, { name: 'camera' }>;

export const TURN_PROMPTS = translatable({
  left: 'Now turn your head to your left',
  right: 'Now turn your head to your right',
});

function TurnPrompt({ side, why = '' }: { side: TurnSide; why?: string }) {
  return (
    <Banner
      title={t(TURN_PROMPTS[side])}
      message={`${t('Halfway to your shoulder, with the phone still.')} ${why}`.trim()}
    />
  );
}

/** The server has seen the selfie, and wants a head turn before the punch counts. */
export function AskedTurnStep({ flow, side, at }: { flow: PunchFlow; side: TurnSide; at: string }) {
  return (
    <>
      <TurnPrompt side={side} why={t('With this photo, your punch counts at {{time}}.', { time: formatTime(at) })} />
      <FaceCamera
        shutterLabel={t('Take photo')}
        turn={side}
        dark={flow.wasDark}
        busy={flow.sending.busy}
        onShot={flow.answerTurn}
        onFail={flow.cameraFailed}
      />
    </>
  );
}

/** People hold a finished selfie until their shift ends, in the belief that Submit sets the time. */
function TimeThatCounts({ punch, place }: { punch: PreparedPunch; place: string }) {
  const now = useNow();
  const time = formatTime(trueTimeOf(punch));
  const isIn = punch.facts.type === 'in';
  const title = isIn
    ? t('Your clock-in counts at {{time}}', { time })
    : t('Your clock-out counts at {{time}}', { time });
  if (isIn || minuteOf(now) <= minuteOf(trueTimeOf(punch))) return <Banner tone="good" title={title} message={place} />;
  return (
    <Banner
      tone="warning"
      title={title}
      message={t('That is the time of this selfie. Retake it to clock out at {{time}}.', { time: formatTime(now) })}
    />
  );
}

function Prompt({ step }: { step: CameraStep }) {
  if (step.punch) return <TimeThatCounts punch={step.punch} place={describePlace(step)} />;
  return step.turn ? <TurnPrompt side={step.turn.side} /> : <Banner tone="good" message={describePlace(step)} />;
}

export function SelfieStep({ flow, step }: { flow: PunchFlow; step: CameraStep }) {
  const { busy, error } = flow.sending;
  const turn = step.punch ? undefined : step.turn?.side;
  return (
    <>
      <Prompt step={step} />
      <FaceCamera
        shutterLabel={turn ? t('Take photo') : t('Take selfie')}
        turn={turn}
        dark={flow.wasDark}
        preview={step.punch && step.selfie?.uri}
        onShot={flow.addShot}
        onFail={flow.cameraFailed}
      >
        <Stack gap={4}>
          <Button
            size="clock"
            icon="checkmark"
            label={error ? t('Retry') : t('Submit')}
            busy={busy}
            onPress={flow.submit}
          />
          <Button kind="quiet" label={t('Retake')} disabled={busy} onPress={flow.retake} />
        </Stack>
      </FaceCamera>
    </>
  );
}
