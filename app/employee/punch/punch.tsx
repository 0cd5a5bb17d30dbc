import type { StaticScreenProps } from '@react-navigation/native';
import { HomeZoneNotice } from '@/app/employee/more/remote-work';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { EmptyState, QueryView } from '@/components/ui/states';
import { useLatestAnswer } from '@/hooks/use-outbox';
import { type PunchFlow, usePunchFlow } from '@/hooks/use-punch-flow';
import { useTimeClock } from '@/hooks/use-time-clock';
import { BREAK_PUNCHES, PUNCH_TYPES, type PunchAnswer, type PunchType, type TimeClock } from '@/shared/api/punches';
import { t } from '@/shared/translate';
import { ObstacleCard } from './obstacle';
import { OfficialBusinessButton } from './official-business';
import { describePlace, Locating, WayToZone } from './place';
import { Rejection, Result } from './result';
import { AskedTurnStep, SelfieStep } from './selfie-step';

function Answer({ flow, first, timeClock }: { flow: PunchFlow; first: PunchAnswer; timeClock: TimeClock }) {
  const punch = useLatestAnswer(first);
  if (punch.turnAsked) return <AskedTurnStep flow={flow} side={punch.turnAsked} at={punch.at} />;
  return <Result punch={punch} timeClock={timeClock} onRetry={flow.restart} />;
}

function Flow({ type, timeClock }: { type: PunchType; timeClock: TimeClock }) {
  const flow = usePunchFlow(type, timeClock);
  const { step, restart } = flow;
  switch (step.name) {
    case 'locating':
      return <Locating accuracyM={step.accuracyM} onStop={flow.stopLocating} />;
    case 'blocked':
      return <ObstacleCard obstacle={step.obstacle} onRetry={restart} />;
    case 'refused':
      return (
        <Rejection
          reason={step.reason}
          detail={describePlace(step)}
          remedy={step.reason === 'outside_zone' && <OfficialBusinessButton type={type} timeClock={timeClock} />}
          onRetry={restart}
        >
          {step.reason === 'outside_zone' && <WayToZone {...step} />}
          {step.reason === 'outside_zone' && timeClock.lacksHomeZone && <HomeZoneNotice />}
        </Rejection>
      );
    case 'exempt':
      return (
        <Card>
          <Banner tone="good" message={describePlace(step)} />
          <EmptyState
            icon="location"
            title={t('No selfie needed')}
            message={t('HR has exempted you from the face check.')}
          />
          <Button size="clock" icon="checkmark" label={t('Submit')} busy={flow.sending.busy} onPress={flow.submit} />
        </Card>
      );
    case 'camera':
      return <SelfieStep flow={flow} step={step} />;
    case 'result':
      return <Answer flow={flow} first={step.punch} timeClock={timeClock} />;
  }
}

export function PunchScreen({ route }: StaticScreenProps<{ type: PunchType; purpose?: 'break' }>) {
  // A typed address can hold anything.
  const type = route.params.type === 'out' ? 'out' : 'in';
  const titles = route.params.purpose === 'break' ? BREAK_PUNCHES : PUNCH_TYPES;
  return (
    <Screen back eyebrow={t('Time clock')} title={t(titles[type])}>
      <QueryView query={useTimeClock()}>{(timeClock) => <Flow type={type} timeClock={timeClock} />}</QueryView>
    </Screen>
  );
}
