import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, type TileColor } from '@/constants/theme';
import { Icon, type IconName, IconTile } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  detail?: string | null;
  icon?: IconName;
  color?: TileColor;
  trailing?: ReactNode;
  onPress?: () => unknown;
}

/** One line of a list inside a card. */
export function ListRow({ title, detail, icon, color, trailing, onPress }: ListRowProps) {
  const content = (
    <>
      {icon && <IconTile name={icon} color={color} size={40} />}
      <Row grow wrap gap={6} justify="space-between">
        <Stack gap={1} style={styles.words}>
          <Text variant="strong">{title}</Text>
          {detail ? <Text variant="caption">{detail}</Text> : null}
        </Stack>
        {trailing}
      </Row>
      {onPress && <Icon name="chevron-forward" size={18} />}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

/** A label with its value opposite. */
export function Fact({ label, value, strong }: { label: string; value: string | null | undefined; strong?: boolean }) {
  return (
    <Row wrap gap={4} justify="space-between" align="flex-start" style={styles.fact}>
      <Text variant={strong ? 'strong' : 'body'} color={strong ? 'ink' : 'muted'} style={styles.shrinks}>
        {label}
      </Text>
      <Text
        variant="strong"
        figures={/^[₱−\d]/.test(value ?? '')}
        color={value ? 'ink' : 'muted'}
        style={styles.shrinks}
      >
        {value || '—'}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: sizes.control,
    padding: 6,
    margin: -6,
    borderRadius: radius.control,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 110, minWidth: 'auto', maxWidth: '100%' },
  fact: { columnGap: 16 },
  shrinks: { flexShrink: 1, maxWidth: '100%' },
});
