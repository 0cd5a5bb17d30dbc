import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { radius, sizes, type TileColor } from '@/constants/theme';
import { Icon, type IconName, IconTile } from './icon';
import { Row, Stack } from './layout';
import { type InkColor, Text } from './text';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  detail?: string | null;
  icon?: IconName;
  color?: TileColor;
  trailing?: ReactNode;
  onPress?: () => unknown;
}

/** From this text size on, the words need the icon's room. */
const LARGE_TEXT = 1.5;
/** With less room than this for the words, what trails them moves below. */
const NARROWEST_WORDS = 110;

/** One line of a list inside a card. */
export function ListRow({ title, detail, icon, color, trailing, onPress }: ListRowProps) {
  const fontScale = PixelRatio.getFontScale();
  const content = (
    <>
      {icon && fontScale < LARGE_TEXT && <IconTile name={icon} color={color} size={40} />}
      <Row grow wrap gap={6} justify="space-between" style={styles.sides}>
        <Stack gap={1} style={[styles.words, { flexBasis: NARROWEST_WORDS * fontScale }]}>
          <Text wholeWords variant="strong">
            {title}
          </Text>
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

/** A figure at the end of a row. */
export function Amount({ value, note, color = 'primaryText' }: { value?: string; note?: string; color?: InkColor }) {
  return (
    <Stack gap={1} align="flex-end" style={styles.amount}>
      {value && (
        <Text wholeWords figures variant="strong" color={color}>
          {value}
        </Text>
      )}
      {!!note && <Text variant="caption">{note}</Text>}
    </Stack>
  );
}

/** A label with its value opposite. */
export function Fact({ label, value, strong }: { label: string; value: string | null | undefined; strong?: boolean }) {
  const isMoney = value?.includes('₱');
  return (
    <Row wrap gap={4} justify="space-between" align="flex-start" style={styles.fact}>
      <Text variant={strong ? 'strong' : 'body'} color={strong ? 'ink' : 'muted'}>
        {label}
      </Text>
      <Text
        wholeWords
        variant="strong"
        figures={isMoney}
        color={value ? 'ink' : 'muted'}
        style={isMoney && styles.amount}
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
  words: { flexGrow: 1, flexShrink: 1, minWidth: 'auto', maxWidth: '100%' },
  fact: { columnGap: 16 },
  sides: { columnGap: 10 },
  amount: { marginLeft: 'auto', maxWidth: '100%' },
});
