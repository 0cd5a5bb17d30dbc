import { radius, sizes } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { Row } from './layout';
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

interface Props<Value> {
  label: string;
  options: Option<Value>[];
  /** A list allows several at once. */
  chosen: Value | Value[];
  onPress: (value: Value) => void;
}

/** A few choices, all in view: filters, tabs within a screen, and short lists in forms. */
export function Chips<Value>({ label, options, chosen, onPress }: Props<Value>) {
  const styles = useStyles();
  const several = Array.isArray(chosen);
  return (
    <Row wrap gap={8} role={several ? 'group' : 'radiogroup'} aria-label={label}>
      {options.map((option) => {
        const on = several ? chosen.includes(option.value) : chosen === option.value;
        return (
          <Touchable
            key={String(option.value)}
            role={several ? 'checkbox' : 'radio'}
            aria-checked={on}
            onPress={() => onPress(option.value)}
            style={[styles.chip, on && styles.chosen]}
          >
            <Text variant="label" color={on ? 'primaryText' : 'muted'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    minHeight: sizes.target,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 15,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  chosen: {
    borderWidth: 2,
    paddingHorizontal: 14,
    borderColor: colors.primaryText,
    backgroundColor: colors.primarySoft,
  },
}));
