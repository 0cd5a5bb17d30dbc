import { View } from 'react-native';
import { radius, sizes, type TileColor } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { codesOf } from '@/shared/collections';
import { t, type Translatable } from '@/shared/translate';
import { type IconName, IconTile } from './icon';
import { Grid, Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

export interface Option<Value = string> {
  value: Value;
  label: string;
  detail?: string | null;
}

/** The options of a table of labels from the contract. */
export const optionsOf = <Code extends string>(labels: Record<Code, string>): Option<Code>[] =>
  Object.entries<string>(labels).map(([value, label]) => ({ value: value as Code, label }));

/** The same, in the reader's language. */
export const wordedOptionsOf = <Code extends string>(labels: Record<Code, Translatable>): Option<Code>[] =>
  codesOf(labels).map((value) => ({ value, label: t(labels[value]) }));

interface Props<Value> {
  label: string;
  options: Option<Value>[];
  /** A list allows several at once. */
  chosen: Value | Value[];
  onPress: (value: Value) => void;
  /** For a screen's main choice: each option gets an icon, and an equal share of the width. */
  tileOf?: (value: Value) => { icon: IconName; color: TileColor };
}

/** A few choices, all in view: filters, tabs within a screen, and short lists in forms. */
export function Chips<Value>({ label, options, chosen, onPress, tileOf }: Props<Value>) {
  const styles = useStyles();
  const several = Array.isArray(chosen);
  const chips = options.map((option) => {
    const tile = tileOf?.(option.value);
    const on = several ? chosen.includes(option.value) : chosen === option.value;
    return (
      <Touchable
        key={String(option.value)}
        role={several ? 'checkbox' : 'radio'}
        aria-checked={on}
        onPress={() => onPress(option.value)}
        style={[styles.chip, tile && styles.tiled, on && styles.chosen]}
      >
        {tile && <IconTile name={tile.icon} color={tile.color} size={28} />}
        <Text wholeWords={!!tile} variant="label" color={on ? 'primaryText' : 'muted'}>
          {option.label}
        </Text>
      </Touchable>
    );
  });
  return (
    <View role={several ? 'group' : 'radiogroup'} aria-label={label} style={styles.group}>
      {tileOf ? (
        <Grid columnWidth={135} gap={8}>
          {chips}
        </Grid>
      ) : (
        <Row wrap gap={8}>
          {chips}
        </Row>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { flexShrink: 1 },
  chip: {
    minHeight: sizes.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 15,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  tiled: { flexGrow: 1, minHeight: sizes.control, gap: 6, paddingHorizontal: 6, borderRadius: radius.control },
  chosen: {
    boxShadow: `inset 0 0 0 1px ${colors.primaryText}`,
    borderColor: colors.primaryText,
    backgroundColor: colors.primarySoft,
  },
}));
