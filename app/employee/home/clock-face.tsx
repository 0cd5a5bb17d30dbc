import { Row, Stack } from '@/components/ui/layout';
import { OneLine } from '@/components/ui/one-line';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { formatInstant, formatMinutes } from '@/shared/format';
import type { ClockPunch, PunchState } from '@/shared/punch-state';
import { t, translatable } from '@/shared/translate';

const WAITS = translatable({ hr: 'HR has yet to accept it', approval: 'Your request has yet to be approved' });

function stopwatch(elapsedMs: number): string {
  const seconds = Math.max(0, Math.floor(elapsedMs / 1000));
  return [seconds / 3600, (seconds / 60) % 60, seconds % 60]
    .map((part) => String(Math.floor(part)).padStart(2, '0'))
    .join(':');
}

const describePunch = ({ type, instant }: ClockPunch) =>
  t(type === 'in' ? 'Clocked in {{when}}' : 'Clocked out {{when}}', { when: formatInstant(instant) });

function describeBreaks({ workedMin, breakMin }: NonNullable<PunchState['breaks']>, allowedMin: number | undefined) {
  const soFar = { worked: formatMinutes(workedMin), taken: formatMinutes(breakMin) };
  return allowedMin
    ? t('Worked {{worked}} · Break {{taken}} of {{allowed}}', { ...soFar, allowed: formatMinutes(allowedMin) })
    : t('Worked {{worked}} · Break {{taken}}', soFar);
}

/** Out, In or on a break, with a timer that runs from the last punch. */
export function ClockFace({ state: { isIn, lastPunch, breaks, day }, now }: { state: PunchState; now: number }) {
  const running = isIn || breaks?.onBreak;
  const captions = [
    lastPunch ? describePunch(lastPunch) : t('No punches yet'),
    lastPunch?.waitsFor && t(WAITS[lastPunch.waitsFor]),
    breaks && describeBreaks(breaks, day?.plan.shift.breakMin),
  ];
  return (
    <Stack gap={4} align="center">
      <Row role="status" aria-label={t('Punch state')}>
        {breaks?.onBreak ? (
          <Pill tone="warning" label={t('On break')} />
        ) : (
          <Pill tone={isIn ? 'good' : 'neutral'} label={isIn ? t('In') : t('Out')} />
        )}
      </Row>
      <OneLine role="timer" variant="timer" align="center" color={isIn ? 'primaryText' : 'ink'}>
        {stopwatch(running && lastPunch ? now - +new Date(lastPunch.instant) : 0)}
      </OneLine>
      {captions.filter(Boolean).map((caption) => (
        <Text key={caption} variant="caption" align="center">
          {caption}
        </Text>
      ))}
    </Stack>
  );
}
