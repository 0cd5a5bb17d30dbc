import type { StaticScreenProps } from '@react-navigation/native';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { Loading, QueryView } from '@/components/ui/states';
import { usePunchFlow } from '@/hooks/use-punch-flow';
import { useTimeClock } from '@/hooks/use-time-clock';
import { PUNCH_TYPES, type PunchType, type TimeClock } from '@/shared/api/punches';
import { formatDistance } from '@/shared/format';
import { ObstacleCard } from './obstacle';
import { Rejection, Result } from './result';
import { SelfieStep } from './selfie-step';

function Flow({ type, offices }: { type: PunchType; offices: TimeClock['offices'] }) {
  const { step, restart, cameraFailed, setSelfie, sending } = usePunchFlow(type, offices);
  if (step.name === 'locating')
    return (
      <Card>
        <Loading label="Finding where you are…" />
      </Card>
    );
  if (step.name === 'blocked') return <ObstacleCard obstacle={step.obstacle} onRetry={restart} />;
  if (step.name === 'result')
    return (
      <Result
        punch={step.punch}
        officeName={offices.find(({ id }) => id === step.punch.officeId)?.name}
        onRetry={restart}
      />
    );

  const { nearest, fix } = step;
  const place = nearest
    ? `${formatDistance(nearest.distanceM)} from ${nearest.office.name}, give or take ${formatDistance(fix.accuracyM)}`
    : 'You have no office yet. Ask HR to assign you to one.';
  if (step.name === 'refused') return <Rejection reason={step.reason} detail={place} onRetry={restart} />;
  const { punch } = step;
  return (
    <SelfieStep
      place={place}
      selfie={punch && { uri: punch.photos.selfieUrl ?? '', capturedAt: punch.facts.capturedAt }}
      onSelfie={setSelfie}
      onCameraFail={cameraFailed}
      sending={sending.busy}
      failed={!!sending.error}
      onSubmit={() => punch && sending.run(punch)}
    />
  );
}

export function PunchScreen({ route }: StaticScreenProps<{ type: PunchType }>) {
  // A typed address can hold anything.
  const type = route.params.type === 'out' ? 'out' : 'in';
  const timeClock = useTimeClock();
  return (
    <Screen back eyebrow="Time clock" title={PUNCH_TYPES[type]}>
      <QueryView query={timeClock}>{({ offices }) => <Flow type={type} offices={offices} />}</QueryView>
    </Screen>
  );
}
