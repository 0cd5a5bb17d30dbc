import { Button } from '@/components/ui/button';
import { Stack } from '@/components/ui/layout';
import { BREAK_PUNCHES, PUNCH_TYPES, type PunchType } from '@/shared/api/punches';
import { t, translatable } from '@/shared/translate';

const INSTEAD = translatable({ in: 'Clock in instead', out: 'Clock out instead' });

interface Props {
  next: PunchType;
  breaks?: { onBreak: boolean; mayStart: boolean };
  busy?: boolean;
  onPunch: (type: PunchType, purpose?: 'break') => unknown;
}

export function OtherPunchButton({ than, busy, onPunch }: Pick<Props, 'busy' | 'onPunch'> & { than: PunchType }) {
  const other = than === 'in' ? 'out' : 'in';
  return <Button kind="quiet" size="small" label={t(INSTEAD[other])} disabled={busy} onPress={() => onPunch(other)} />;
}

/** The punch that is due, with the other always one tap away. A break's punches are an ordinary out and in. */
export function PunchButtons({ next, breaks, busy, onPunch }: Props) {
  const punchForBreak = () => onPunch(next, 'break');
  return (
    <Stack gap={2}>
      <Stack gap={8}>
        {breaks?.onBreak ? (
          <Button size="clock" icon="play-outline" label={t(BREAK_PUNCHES.in)} busy={busy} onPress={punchForBreak} />
        ) : (
          <Button
            size="clock"
            icon={`log-${next}-outline`}
            label={t(PUNCH_TYPES[next])}
            busy={busy}
            onPress={() => onPunch(next)}
          />
        )}
        {breaks?.mayStart && (
          <Button
            kind="secondary"
            icon="cafe-outline"
            label={t(BREAK_PUNCHES.out)}
            disabled={busy}
            onPress={punchForBreak}
          />
        )}
      </Stack>
      <OtherPunchButton than={next} busy={busy} onPunch={onPunch} />
    </Stack>
  );
}
