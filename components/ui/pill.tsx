import { StyleSheet, View } from 'react-native';
import { radius, type Tone, toneColors } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';
import { Text } from './text';

export function Pill({ label, tone = 'neutral' }: { label: string; tone?: Tone }) {
  const { fill, ink } = toneColors(useColors(), tone);
  return (
    <View style={styles.hug}>
      <View style={[styles.pill, { backgroundColor: fill }]}>
        <Text variant="label" style={[styles.text, { color: ink }]}>
          {label}
        </Text>
      </View>
    </View>
  );
}

/** A count that wants attention. It shows nothing at zero. */
export function Badge({ count }: { count: number | undefined }) {
  const colors = useColors();
  if (!count) return null;
  return (
    <View style={[styles.badge, { backgroundColor: colors.danger }]}>
      <Text variant="label" color="card" align="center" maxFontSizeMultiplier={1.3} style={styles.text}>
        {count > 999 ? '999+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hug: { flexDirection: 'row', maxWidth: '100%' },
  pill: { borderRadius: radius.control, paddingHorizontal: 10, paddingVertical: 3, flexShrink: 1 },
  badge: { borderRadius: radius.pill, minWidth: 22, paddingHorizontal: 6, paddingVertical: 2 },
  text: { fontSize: 12 },
});
