import { memo, useId } from 'react';
import { TextInput, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { fonts, sizes, type Tone, toneColors } from '@/constants/theme';
import { themedStyles, useColors } from '@/hooks/use-theme';
import { isBrowser } from '@/lib/device/identity';
import { type Cursor, markOfPlace } from './cursor';
import type { Place } from './selection';
import type { Edit, TextCell } from './use-text-grid';

/** What a cell says of itself, beneath its text. */
export interface CellLook {
  note?: string;
  icon?: IconName;
  tone?: Tone;
  invalid?: boolean;
  /** Nothing is expected in it. */
  shaded?: boolean;
}

interface Props<Cell> extends Place, CellLook {
  cell: Cell;
  text: string;
  open: boolean;
  selected: boolean;
  width: number | `${number}%`;
  numeric: boolean;
  dense: boolean;
  /** Where there is no row of headings above it. Enter then goes to the next cell, and not to the next person. */
  heading?: string;
  cursor: Cursor;
  onKey: (edit: Edit<Cell>) => void;
  onLeave: () => void;
}

function CellInput<Cell extends TextCell>(props: Props<Cell>) {
  const { row, column, cell, text, open, selected, width, numeric, dense, heading, cursor } = props;
  const { note, icon, tone = 'neutral', invalid, shaded } = props;
  const styles = useStyles();
  const { ink } = toneColors(useColors(), invalid ? 'danger' : tone);
  const noteId = useId();
  const place = { row, column };
  const edited = text !== cell.saved;
  const described: object = isBrowser ? { 'aria-describedby': note && noteId } : { accessibilityHint: note };
  return (
    <View
      role={heading ? undefined : 'cell'}
      {...markOfPlace(place)}
      style={[
        styles.cell,
        { width },
        !heading && styles.stretching,
        (shaded || !open) && styles.shaded,
        edited && styles.edited,
        selected && styles.selected,
        invalid && styles.invalid,
      ]}
    >
      {heading && (
        <Text aria-hidden variant="caption" align="center" style={styles.heading}>
          {heading}
        </Text>
      )}
      <TextInput
        ref={(input) => cursor.register(place, input)}
        aria-label={cell.label}
        aria-invalid={invalid}
        {...described}
        value={text}
        readOnly={!open}
        keyboardType={numeric ? 'decimal-pad' : 'numbers-and-punctuation'}
        returnKeyType="next"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        selectTextOnFocus={!isBrowser}
        blurOnSubmit={false}
        style={[styles.input, dense && styles.dense, !!note && styles.noted, edited && styles.unsaved]}
        onFocus={() => cursor.arrive(place)}
        onBlur={props.onLeave}
        onChangeText={(typed) => props.onKey({ ...cell, text: typed })}
        onSubmitEditing={() => cursor.move(place, heading ? { row: 0, column: 1 } : { row: 1, column: 0 })}
      />
      {!!note && (
        <View style={styles.note}>
          {icon && <Icon name={icon} size={12} tint={ink} />}
          <Text id={noteId} figures align="center" style={[styles.noteText, { color: ink }]}>
            {note}
          </Text>
        </View>
      )}
    </View>
  );
}

// A page has up to 1,500 of these, so a key redraws only its own.
export const TextCellInput = memo(CellInput) as typeof CellInput;

const NOTE_HEIGHT = 18;

const useStyles = themedStyles((colors) => ({
  cell: { borderLeftWidth: 1, borderTopWidth: 1, borderColor: colors.border },
  stretching: { flexGrow: 1 },
  shaded: { backgroundColor: colors.canvas },
  edited: { backgroundColor: colors.warningSoft },
  selected: { backgroundColor: colors.infoSoft },
  invalid: { backgroundColor: colors.dangerSoft },
  heading: { paddingTop: 4, paddingHorizontal: 2, fontSize: sizes.smallestText, lineHeight: 15 },
  input: {
    flexGrow: 1,
    width: '100%',
    minHeight: sizes.target,
    paddingHorizontal: 2,
    color: colors.ink,
    fontFamily: fonts.regular,
    // Below 16 px, Safari on an iPhone zooms in on focus.
    fontSize: 16,
    textAlign: 'center',
    outlineColor: colors.primaryText,
    outlineOffset: -2,
  },
  dense: { fontSize: 14 },
  noted: { paddingBottom: NOTE_HEIGHT - 2 },
  unsaved: { fontFamily: fonts.medium },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    marginTop: -NOTE_HEIGHT,
    paddingBottom: 3,
    pointerEvents: 'none',
  },
  noteText: { fontSize: sizes.smallestText, lineHeight: NOTE_HEIGHT - 3 },
}));
