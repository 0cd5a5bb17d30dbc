import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Stack } from '@/components/ui/layout';
import type { PunchFlow, PunchStep } from '@/hooks/use-punch-flow';
import type { TurnSide } from '@/shared/api/face-check';
import { formatTime } from '@/shared/format';
import { FaceCamera } from './face-camera';
import { describePlace } from './place';

function TurnPrompt({ side, why = '' }: { side: TurnSide; why?: string }) {
  return (
    <Banner
      title={`Now turn your head to your ${side}`}
      message={`Halfway to your shoulder, with the phone still. ${why}`.trim()}
    />
  );
}

/** The server has seen the selfie, and wants a head turn before the punch counts. */
export function AskedTurnStep({ flow, side, at }: { flow: PunchFlow; side: TurnSide; at: string }) {
  return (
    <>
      <TurnPrompt side={side} why={`With this photo, your punch counts at ${formatTime(at)}.`} />
      <FaceCamera
        shutterLabel="Take photo"
        turn={side}
        dark={flow.wasDark}
        busy={flow.sending.busy}
        onShot={flow.answerTurn}
        onFail={flow.cameraFailed}
      />
    </>
  );
}

export function SelfieStep({ flow, step }: { flow: PunchFlow; step: Extract<PunchStep, { name: 'camera' }> }) {
  const { busy, error } = flow.sending;
  const turn = step.punch ? undefined : step.turn?.side;
  return (
    <>
      {turn ? <TurnPrompt side={turn} /> : <Banner tone="good" message={describePlace(step)} />}
      <FaceCamera
        shutterLabel={turn ? 'Take photo' : 'Take selfie'}
        turn={turn}
        dark={flow.wasDark}
        preview={step.punch && step.selfie?.uri}
        onShot={flow.addShot}
        onFail={flow.cameraFailed}
      >
        <Stack gap={4}>
          <Button size="clock" icon="checkmark" label={error ? 'Retry' : 'Submit'} busy={busy} onPress={flow.submit} />
          <Button kind="quiet" label="Retake" disabled={busy} onPress={flow.retake} />
        </Stack>
      </FaceCamera>
    </>
  );
}
