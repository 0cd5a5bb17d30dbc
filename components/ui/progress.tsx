import { View } from 'react-native';
import { radius } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { Icon } from './icon';
import { Grid, Stack } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

export function ProgressBar({ label, done, total }: { label: string; done: number; total: number }) {
  const styles = useStyles();
  const percent = total ? Math.round((done / total) * 100) : 0;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.filled, { width: `${percent}%` }]} />
    </View>
  );
}

export interface Step {
  title: string;
  detail: string;
  onPress?: () => unknown;
}

/** Numbered steps. Those before `current`, counted from 0, are done. */
export function Steps({ steps, current }: { steps: Step[]; current: number }) {
  const styles = useStyles();
  return (
    <Grid columnWidth={180} gap={10}>
      {steps.map(({ title, detail, onPress }, index) => {
        const Box = onPress ? Touchable : View;
        return (
          <Box key={title} {...(onPress && { onPress })} style={[styles.step, index === current && styles.currentStep]}>
            <View style={[styles.number, index === current && styles.currentNumber]}>
              {index < current ? (
                <Icon name="checkmark" color="primaryText" />
              ) : (
                <Text variant="strong" color={index === current ? 'warning' : 'primaryText'}>
                  {index + 1}
                </Text>
              )}
            </View>
            <Stack grow gap={1}>
              <Text variant="strong">{title}</Text>
              <Text variant="caption">{detail}</Text>
            </Stack>
          </Box>
        );
      })}
    </Grid>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 8, borderRadius: radius.pill, backgroundColor: colors.border, overflow: 'hidden' },
  filled: { height: 8, borderRadius: radius.pill, backgroundColor: colors.primary },
  step: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  currentStep: { borderColor: colors.accent },
  number: {
    width: 40,
    height: 40,
    borderRadius: radius.control,
    backgroundColor: colors.primarySoft,
    alignItems: 'center',
    justifyContent: 'center',
  },
  currentNumber: { backgroundColor: colors.warningSoft },
}));
