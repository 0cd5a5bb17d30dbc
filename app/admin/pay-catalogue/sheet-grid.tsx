import { memo, useEffect, useEffectEvent, useRef, useState } from 'react';
import { ScrollView, type TextInput, type TextInputKeyPressEvent, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Input } from '@/components/ui/input';
import { Row, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { sizes } from '@/constants/theme';
import { themedStyles, useIsDesktop } from '@/hooks/use-theme';
import { isBrowser } from '@/lib/device/identity';
import { WEEKDAY_NAMES } from '@/shared/api/employees';
import { type DateRange, dayOfMonth, weekdayOf } from '@/shared/calendar';
import { formatRange } from '@/shared/format';
import { formatPeso } from '@/shared/money';
import type { Cell, Figures, Place, SheetRow, Typed } from './sheet-cells';

const MOVES: Record<string, Place> = {
  ArrowDown: { row: 1, column: 0 },
  ArrowUp: { row: -1, column: 0 },
  ArrowRight: { row: 0, column: 1 },
  ArrowLeft: { row: 0, column: -1 },
};
/** More than a page has rows, or a cutoff days. */
const FURTHEST_MOVE = 60;

/** Knows the grid's inputs by their places, so that keys can move among them. */
function createCursor() {
  const inputs = new Map<string, TextInput | null>();
  let place: Place | undefined;
  return {
    place: () => place,
    register: ({ row, column }: Place, input: TextInput | null) => void inputs.set(`${row} ${column}`, input),
    arrive: (at: Place) => void (place = at),
    /** It passes over places that have no input. */
    move(by: Place) {
      for (let steps = 1; place && steps <= FURTHEST_MOVE; steps++) {
        const next = inputs.get(`${place.row + by.row * steps} ${place.column + by.column * steps}`);
        if (next) return next.focus();
      }
    },
  };
}

interface CellProps extends Place {
  cell: Cell;
  text: string | undefined;
  figures: Figures;
  cursor: ReturnType<typeof createCursor>;
  onType: Props['onType'];
}

// A page has up to 1,500 of these, so a key redraws only its own.
const CellInput = memo(function CellInput({ row, column, cell, text, figures, cursor, onType }: CellProps) {
  const styles = useStyles();
  const desktop = useIsDesktop();
  const value = text ?? figures.write(cell.stored);
  function onKeyPress(event: TextInputKeyPressEvent) {
    const by = MOVES[event.nativeEvent.key];
    const { selectionStart, selectionEnd } = event.target as unknown as HTMLInputElement;
    const staysInText = by?.column && (by.column < 0 ? selectionStart !== 0 : selectionEnd !== value.length);
    if (!by || staysInText) return;
    event.preventDefault();
    cursor.move(by);
  }
  return (
    <Input
      ref={(input) => cursor.register({ row, column }, input)}
      aria-label={`${cell.employeeName}, ${formatRange(cell)}`}
      value={value}
      invalid={figures.read(value) === undefined}
      keyboardType="decimal-pad"
      returnKeyType="next"
      selectTextOnFocus
      readOnly={!onType}
      blurOnSubmit={false}
      style={[styles.input, desktop && styles.dense, text !== undefined && styles.edited]}
      onFocus={() => cursor.arrive({ row, column })}
      onChangeText={(typed) => onType?.([{ ...cell, text: typed }])}
      onSubmitEditing={() => cursor.move(MOVES.ArrowDown!)}
      onKeyPress={isBrowser ? onKeyPress : undefined}
    />
  );
});

interface Props {
  columns: DateRange[];
  rows: SheetRow[];
  figures: Figures;
  edits: Record<string, Typed>;
  /** Left out for a role that may only read. */
  onType?: (typed: Typed[]) => void;
  onPaste: (text: string, at: Place) => void;
}

const dayHeading = ({ start }: DateRange) => `${WEEKDAY_NAMES[weekdayOf(start)].slice(0, 3)}\n${dayOfMonth(start)}`;

/** People down, and days across. On a phone each person's days wrap under their name. */
export function SheetGrid({ columns, rows, figures, edits, onType, onPaste }: Props) {
  const styles = useStyles();
  const [cursor] = useState(createCursor);
  const frame = useRef<View & HTMLElement>(null);
  const byDay = columns.length > 1;
  const wraps = !useIsDesktop() && byDay;

  const paste = useEffectEvent((event: ClipboardEvent) => {
    const text = event.clipboardData?.getData('text/plain') ?? '';
    const at = cursor.place();
    if (!at || !onType || !/[\t\r\n]/.test(text)) return;
    event.preventDefault();
    onPaste(text, at);
  });
  useEffect(() => {
    if (!isBrowser) return;
    const element = frame.current!;
    element.addEventListener('paste', paste);
    return () => element.removeEventListener('paste', paste);
  }, []);

  const cellStyle = !byDay ? styles.onlyCell : wraps ? styles.wrappedCell : styles.dayCell;
  const grid = (
    <Stack grow={byDay && !wraps} gap={wraps ? 18 : 6}>
      {!wraps && byDay && (
        <Row gap={4} aria-hidden>
          <View style={styles.name} />
          {columns.map((column) => (
            <Text key={column.start} variant="caption" style={[cellStyle, styles.heading]}>
              {dayHeading(column)}
            </Text>
          ))}
        </Row>
      )}
      {rows.map(({ employeeId, employeeName, employeeNo, worth, cells }, row) => (
        <Row key={employeeId} gap={4} wrap={wraps}>
          <Stack gap={0} grow={!byDay} style={byDay && (wraps ? styles.wholeLine : styles.name)}>
            <Text variant="strong">{employeeName}</Text>
            <Text variant="caption" figures>
              {worth ? `${employeeNo} · ${formatPeso(worth)}` : employeeNo}
            </Text>
          </Stack>
          {cells.map((cell, column) =>
            wraps && !cell ? null : (
              <View key={column} style={cellStyle}>
                {wraps && (
                  <Text variant="caption" style={styles.heading}>
                    {dayHeading(columns[column]!).replace('\n', ' ')}
                  </Text>
                )}
                {cell && <CellInput {...{ row, column, cell, figures, cursor, onType }} text={edits[cell.key]?.text} />}
              </View>
            ),
          )}
        </Row>
      ))}
    </Stack>
  );
  return (
    <View ref={frame}>
      <Card>
        {byDay && !wraps ? (
          <ScrollView horizontal contentContainerStyle={styles.scrolled}>
            {grid}
          </ScrollView>
        ) : (
          grid
        )}
      </Card>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  scrolled: { flexGrow: 1, padding: 3 },
  name: { width: 150 },
  wholeLine: { width: '100%' },
  heading: { textAlign: 'center' },
  onlyCell: { width: 130 },
  dayCell: { width: sizes.target, flexGrow: 1 },
  wrappedCell: { width: 58 },
  input: {
    minHeight: sizes.target,
    width: '100%',
    paddingHorizontal: 5,
    borderRadius: 8,
    textAlign: 'right',
    fontVariant: ['tabular-nums'],
  },
  dense: { fontSize: 14, paddingHorizontal: 3 },
  edited: { backgroundColor: colors.warningSoft },
}));
