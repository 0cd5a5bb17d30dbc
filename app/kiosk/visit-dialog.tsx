import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { ObstacleCard } from '@/app/employee/punch/obstacle';
import { OtherPunchButton, PunchButtons } from '@/components/punch/punch-buttons';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { type KioskVisit, noticesIn, type VisitStep } from '@/hooks/use-kiosk-visit';
import type { Visit } from '@/lib/kiosk/visit';
import type { KnownPerson } from '@/shared/api/kiosk-device';
import { PIN_DIGITS } from '@/shared/api/kiosks';
import { PUNCH_TYPES, type PunchType } from '@/shared/api/punches';
import { codesOf } from '@/shared/collections';
import { formatTime } from '@/shared/format';
import { t, translatable } from '@/shared/translate';
import { NumberPad, PinPad } from './keypad';
import { ALREADY_CLOCKED, describePunch, explain, numberLine } from './wording';

type DialogStep = Exclude<VisitStep, { name: 'turn' }>;

const TITLES = translatable({
  number: 'What is your number?',
  pin: 'What is your PIN?',
  confirm: 'Is this you?',
  choose: 'Are you coming or going?',
  refused: 'That did not count',
  blocked: 'That did not count',
  with_hr: 'HR has your punch',
  done: 'There is news for you',
}) satisfies Record<DialogStep['name'], string>;

const WHY_NUMBER = translatable({
  unsure: 'The kiosk isn’t sure who you are. Give your employee number.',
  offline: 'The kiosk is offline. Give your employee number, and your photo is checked later.',
  wrong: 'Give your own employee number.',
  pin: 'Give your employee number, and then your PIN.',
  hr: 'HR needs your employee number to know whose punch this is.',
});

function Confirmation({ flow, visit, person }: { flow: KioskVisit; visit: Visit; person: KnownPerson }) {
  const { name, justPunched } = person;
  const punch = (type: PunchType, purpose?: 'break') => flow.send({ ...visit, name, type, purpose });
  return (
    <>
      <Stack gap={8} align="center">
        {visit.selfieUri && (
          <Image accessibilityLabel={t('Your selfie')} source={{ uri: visit.selfieUri }} style={styles.selfie} />
        )}
        <Text variant="title" align="center">
          {name}
        </Text>
      </Stack>
      {justPunched ? (
        <>
          <Banner tone="good" title={t(ALREADY_CLOCKED[justPunched.type], { time: formatTime(justPunched.at) })} />
          <Button size="clock" icon="checkmark" label={t('Done')} disabled={flow.busy} onPress={flow.reset} />
          <OtherPunchButton than={justPunched.type} busy={flow.busy} onPunch={punch} />
        </>
      ) : (
        <PunchButtons
          next={person.next}
          breaks={{ onBreak: person.onBreak, mayStart: person.mayStartBreak }}
          busy={flow.busy}
          onPunch={punch}
        />
      )}
      <Button
        kind="secondary"
        size="small"
        label={t('That is not me')}
        disabled={flow.busy}
        onPress={() => flow.deny(visit)}
      />
    </>
  );
}

function StepContent({ flow, step }: { flow: KioskVisit; step: DialogStep }) {
  const { visit } = step;
  switch (step.name) {
    case 'number':
      return (
        <>
          <Text color="muted">{t(WHY_NUMBER[step.why])}</Text>
          <NumberPad busy={flow.busy} onSubmit={flow.giveNumber} />
        </>
      );
    case 'pin':
      return <PinPad digits={PIN_DIGITS} busy={flow.busy} onSubmit={(pin) => flow.givePin(visit, pin)} />;
    case 'confirm':
      return <Confirmation flow={flow} visit={visit} person={step.person} />;
    case 'choose':
      return (
        <>
          <Text variant="title" align="center">
            {numberLine(visit.employeeNo)}
          </Text>
          {codesOf(PUNCH_TYPES).map((type) => (
            <Button
              key={type}
              kind={type === 'in' ? 'primary' : 'secondary'}
              size="clock"
              icon={`log-${type}-outline`}
              label={t(PUNCH_TYPES[type])}
              disabled={flow.busy}
              onPress={() => flow.send({ ...visit, type })}
            />
          ))}
          <Button
            kind="quiet"
            size="small"
            label={t('That is not my number')}
            disabled={flow.busy}
            onPress={() => flow.deny(visit)}
          />
        </>
      );
    case 'refused':
      return (
        <>
          <Banner tone="danger" title={t(explain(step.problem).cause)} message={t(explain(step.problem).advice)} />
          <Button
            size="clock"
            icon="refresh"
            label={t('Try again')}
            disabled={flow.busy}
            onPress={() => flow.tryAgain(visit)}
          />
          <Button
            kind="secondary"
            icon="paper-plane-outline"
            label={t('Send to HR')}
            busy={flow.busy}
            onPress={() => flow.sendToHr(visit)}
          />
        </>
      );
    case 'blocked':
      return <ObstacleCard obstacle={step.obstacle} onRetry={flow.reset} />;
    case 'with_hr':
      return (
        <>
          <Banner
            tone="warning"
            title={t(explain(step.problem).cause)}
            message={t('The punch counts only if HR accepts it. It keeps its time.')}
          />
          <Button size="clock" label={t('Done')} onPress={flow.reset} />
        </>
      );
    case 'done':
      return (
        <>
          <Banner tone="good" title={describePunch(step)} />
          {noticesIn(step).map(({ id, title, body }) => (
            <Banner key={id} tone="warning" title={title} message={body} />
          ))}
          <Button size="clock" label={t('I have read this')} onPress={() => flow.dismissNotices(visit)} />
        </>
      );
  }
}

/** Lies over the camera, which so stays warm for the next person. A plain success needs none, and holds nobody up. */
export function VisitDialog({ flow }: { flow: KioskVisit }) {
  const { step } = flow;
  if (!step || step.name === 'turn' || (step.name === 'done' && !noticesIn(step).length)) return null;
  return (
    <Dialog title={t(TITLES[step.name])} onClose={flow.reset}>
      <StepContent key={step.name} flow={flow} step={step} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  selfie: { width: 104, height: 104, borderRadius: 52, transform: [{ scaleX: -1 }] },
});
