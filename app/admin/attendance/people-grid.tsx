import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { formatWeekday } from '@/components/time/date-words';
import { Card } from '@/components/ui/card';
import { Later } from '@/components/ui/later';
import { Row, Stack } from '@/components/ui/layout';
import { usePageStyle } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radius, sizes } from '@/constants/theme';
import { themedStyles, useIsDesktop } from '@/hooks/use-theme';
import { isBrowser } from '@/lib/device/identity';
import { type CalendarDate, dayOfMonth, WEEKDAYS } from '@/shared/calendar';
import { formatDay } from '@/shared/format';
import { useArrowKeys } from './use-arrow-keys';

interface GridCell {
  date: CalendarDate;
  label: string;
  /** A card has no heading row, so there each tile must be `dated`. */
  tile: (dated: boolean) => ReactNode;
  /** Left out for a day that this role can't open. */
  onPress?: () => void;
}

interface Props {
  label: string;
  dates: CalendarDate[];
  today: CalendarDate;
  rows: { id: string; name: string; detail: string; cells: GridCell[] }[];
  /** The least that a cell needs. */
  cellWidth: number;
}

const NAME_WIDTH = 210;
const TABLE_EDGES = 10;
const CARD_EDGES = 14;

/** Gives the function that draws a cell, by its row and column. */
function useCells({ dates, rows }: Props, dated: boolean) {
  const styles = useStyles();
  const matrix = rows.map(({ cells }) => dates.map((date) => cells.find((cell) => cell.date === date)));
  const dayNames = dates.map(formatDay);
  const keyboardProps = useArrowKeys(matrix.map((cells) => cells.map((cell) => Boolean(cell?.onPress))));
  return function cellAt(row: number, column: number) {
    const cell = matrix[row]?.[column];
    if (!cell) return null;
    const frame = { 'aria-label': `${rows[row]?.name}, ${dayNames[column]}: ${cell.label}`, style: styles.button };
    return cell.onPress ? (
      <Touchable {...frame} onPress={cell.onPress} {...keyboardProps(row, column)}>
        {cell.tile(dated)}
      </Touchable>
    ) : (
      <View accessible role="group" {...frame}>
        {cell.tile(dated)}
      </View>
    );
  };
}

function Person({ name, detail }: { name: string; detail: string }) {
  return (
    <>
      <Text variant="strong" style={{ fontSize: 14 }}>
        {name}
      </Text>
      <Text variant="caption">{detail}</Text>
    </>
  );
}

function Cards({ width, ...grid }: Props & { width: number }) {
  const styles = useStyles();
  const cellAt = useCells(grid, true);
  const { dates, rows, cellWidth } = grid;
  const fitting = Math.max(1, Math.floor((width - CARD_EDGES) / Math.max(cellWidth, sizes.target)));
  const wholeWeeks = fitting - (fitting % WEEKDAYS.length);
  const columns = dates.length <= fitting ? dates.length : wholeWeeks || fitting;
  return (
    <Stack gap={10}>
      {rows.map((person, row) => (
        <Card key={person.id} style={styles.card}>
          <Row wrap gap={2} justify="space-between" style={styles.cardTitle}>
            <Person {...person} />
          </Row>
          <Row wrap gap={0} align="stretch">
            {dates.map((date, column) => (
              <View key={date} style={{ width: `${99.9 / columns}%` }}>
                {cellAt(row, column)}
              </View>
            ))}
          </Row>
        </Card>
      ))}
    </Stack>
  );
}

function Table(grid: Props) {
  const styles = useStyles();
  const cellAt = useCells(grid, false);
  const { label, dates, today, rows } = grid;
  return (
    <Card style={styles.frame}>
      <View role="table" aria-label={label}>
        <View role="row" style={[styles.row, styles.head]}>
          <View role="columnheader" style={styles.person}>
            <Text variant="label" color="muted">
              Employee
            </Text>
          </View>
          {dates.map((date) => (
            <View key={date} role="columnheader" style={[styles.fill, styles.date, date === today && styles.today]}>
              <Text variant="caption">{formatWeekday(date)}</Text>
              <Text variant="label" figures>
                {dayOfMonth(date)}
              </Text>
            </View>
          ))}
        </View>
        {rows.map((person, row) => (
          <View key={person.id} role="row" style={[styles.row, styles.line]}>
            <View role="rowheader" style={styles.person}>
              <Person {...person} />
            </View>
            {dates.map((date, column) => (
              <View key={date} role="cell" style={styles.fill}>
                {cellAt(row, column)}
              </View>
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}

/** People by days: a table where every day fits, and otherwise a card for each person. */
export function PeopleGrid(grid: Props) {
  const [desktop, window, page] = [useIsDesktop(), useWindowDimensions(), usePageStyle(true)];
  // Worked out and not measured, so that hundreds of cells are drawn only once.
  const width = Math.min(window.width - (desktop ? sizes.sidebar : 0), page.maxWidth) - 2 * page.padding;
  const fits = desktop && width >= NAME_WIDTH + grid.dates.length * grid.cellWidth + TABLE_EDGES;
  return <Later>{fits ? <Table {...grid} /> : <Cards {...grid} width={width} />}</Later>;
}

// Only a browser can keep the dates in view over the rows.
const STICKY: object = isBrowser ? { position: 'sticky', top: 0, zIndex: 1 } : {};
const CLEAR_OF_THE_DATES: object = isBrowser ? { scrollMarginTop: 60 } : {};

const useStyles = themedStyles((colors) => ({
  frame: { padding: 0, paddingBottom: 4 },
  fill: { flex: 1 },
  row: { flexDirection: 'row', paddingRight: 8, paddingVertical: 3 },
  head: {
    ...STICKY,
    backgroundColor: colors.canvas,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  line: { borderTopWidth: 1, borderTopColor: colors.border },
  person: { width: NAME_WIDTH, justifyContent: 'center', paddingLeft: 18, paddingRight: 6 },
  date: { alignItems: 'center', paddingVertical: 4, borderRadius: radius.control },
  today: { backgroundColor: colors.tiles.gold.fill },
  button: { flexGrow: 1, minHeight: sizes.target, borderRadius: radius.control, ...CLEAR_OF_THE_DATES },
  card: { gap: 6, paddingHorizontal: 6, paddingVertical: 10 },
  cardTitle: { paddingHorizontal: 8, columnGap: 12 },
}));
