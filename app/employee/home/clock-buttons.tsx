import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui/button';
import { Stack } from '@/components/ui/layout';
import { BREAK_PUNCHES, PUNCH_TYPES } from '@/shared/api/punches';
import type { PunchState } from '@/shared/punch-state';

/** The punch that is due, with the other always one tap away. A break's punches are an ordinary out and in. */
export function ClockButtons({ next, breaks }: Pick<PunchState, 'next' | 'breaks'>) {
  const { navigate } = useNavigation();
  const other = next === 'in' ? 'out' : 'in';
  const punchForBreak = () => navigate('Punch', { type: next, purpose: 'break' });
  return (
    <Stack gap={2}>
      <Stack gap={8}>
        {breaks?.onBreak ? (
          <Button size="clock" icon="play-outline" label={BREAK_PUNCHES.in} onPress={punchForBreak} />
        ) : (
          <Button
            size="clock"
            icon={`log-${next}-outline`}
            label={PUNCH_TYPES[next]}
            onPress={() => navigate('Punch', { type: next })}
          />
        )}
        {breaks?.mayStart && (
          <Button kind="secondary" icon="cafe-outline" label={BREAK_PUNCHES.out} onPress={punchForBreak} />
        )}
      </Stack>
      <Button
        kind="quiet"
        size="small"
        label={`Clock ${other} instead`}
        onPress={() => navigate('Punch', { type: other })}
      />
    </Stack>
  );
}
