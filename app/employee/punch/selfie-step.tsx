import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Stack } from '@/components/ui/layout';
import type { PunchFlow, PunchStep } from '@/hooks/use-punch-flow';
import { FaceCamera } from './face-camera';
import { describePlace } from './place';

export function SelfieStep({ flow, step }: { flow: PunchFlow; step: Extract<PunchStep, { name: 'camera' }> }) {
  const { busy, error } = flow.sending;
  const turn = step.punch ? undefined : step.turn?.side;
  return (
    <>
      {turn ? (
        <Banner
          title={`Now turn your head to your ${turn}`}
          message="Halfway to your shoulder, with the phone still."
        />
      ) : (
        <Banner tone="good" message={describePlace(step)} />
      )}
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
