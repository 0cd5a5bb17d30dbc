import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Row, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { sizes } from '@/constants/theme';
import { themedStyles, useIsDesktop } from '@/hooks/use-theme';
import { isBrowser } from '@/lib/device/identity';
import { isRange, isSelected, type Place } from './selection';
import { type CellLook, TextCellInput } from './text-cell';
import type { TextCell, TextRow, TextSheet } from './use-text-grid';

const NAME_WIDTH = 170;
const HEAD_HEIGHT = 64;
const LETTER_WIDTH = 7.8;
const WIDEST_CELL = 260;
/** What a screen's header, title, filters and footer take of the window. */
const AROUND_THE_TABLE = 370;
const LEAST_TABLE_HEIGHT = 320;

interface Props<Cell extends TextCell> {
  sheet: TextSheet<Cell>;
  label: string;
  /** A line break parts a heading's two lines. */
  headings: string[];
  /** The least that a cell needs, in a table and on a phone. A table's column widens to its longest text. */
  cellWidth: { table: number; phone: number };
  numeric?: boolean;
  detailOf: (row: TextRow<Cell>, index: number) => string;
  lookOf: (cell: Cell, text: string) => CellLook;
}

/** The parts that both layouts draw. */
function useParts<Cell extends TextCell>({ sheet, headings, numeric = false, detailOf, lookOf }: Props<Cell>) {
  const styles = useStyles();
  const dense = useIsDesktop();
  const { rows, selection, cursor, onKey, onLeave } = sheet;
  // On a phone, the focus would bring up the keyboard.
  const select = (anchor: Place, corner: Place) => cursor.select(anchor, corner, { takesFocus: dense });

  function cellAt(place: Place, width: number | `${number}%`, heading?: string) {
    const cell = rows[place.row]!.cells[place.column];
    if (!cell) return !heading && <View key={place.column} role="cell" style={[styles.gap, { width }]} />;
    const text = sheet.textOf(cell);
    return (
      <TextCellInput
        key={place.column}
        {...place}
        {...lookOf(cell, text)}
        {...{ cell, text, width, heading, numeric, dense, cursor, onKey, onLeave }}
        open={sheet.isOpen(cell)}
        selected={isRange(selection) && isSelected(selection, place)}
      />
    );
  }

  const personAt = (row: number) => (
    <Touchable
      tabIndex={-1}
      style={styles.person}
      onPress={() => select({ row, column: 0 }, { row, column: headings.length - 1 })}
    >
      <Text variant="label" style={styles.name}>
        {rows[row]!.name}
      </Text>
      <Text variant="caption" figures style={styles.small}>
        {detailOf(rows[row]!, row)}
      </Text>
    </Touchable>
  );
  return { select, cellAt, personAt };
}

function Table<Cell extends TextCell>(props: Props<Cell>) {
  const { sheet, label, headings, cellWidth } = props;
  const { rows } = sheet;
  const styles = useStyles();
  const desktop = useIsDesktop();
  const { height, fontScale } = useWindowDimensions();
  const { select, cellAt, personAt } = useParts(props);
  const widths = headings.map((_, column) => {
    const letters = Math.max(...rows.map(({ cells }) => sheet.textOf(cells[column]).length));
    return Math.min(WIDEST_CELL, Math.max(cellWidth.table, Math.ceil((letters + 1) * LETTER_WIDTH))) * fontScale;
  });
  const selectColumns = (left: number, right: number) =>
    select({ row: 0, column: left }, { row: rows.length - 1, column: right });
  const names = [styles.names, headings.length === 1 && styles.roomy];
  return (
    <Card style={styles.frame}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        style={
          isBrowser &&
          desktop && [styles.scroller, { maxHeight: Math.max(LEAST_TABLE_HEIGHT, height - AROUND_THE_TABLE) }]
        }
        contentContainerStyle={styles.scrolled}
      >
        <View role="table" aria-label={label} style={styles.table}>
          <View role="row" style={[styles.row, styles.head]}>
            <View role="columnheader" style={[names, styles.corner]}>
              <Touchable style={styles.person} onPress={() => selectColumns(0, headings.length - 1)}>
                <Text variant="label" color="primaryText">
                  Select all
                </Text>
              </Touchable>
            </View>
            {headings.map((heading, column) => (
              <View key={column} role="columnheader" style={[styles.column, { width: widths[column] }]}>
                <Touchable tabIndex={-1} style={styles.heading} onPress={() => selectColumns(column, column)}>
                  <Text variant="label" color="muted" align="center" figures style={styles.small}>
                    {heading}
                  </Text>
                </Touchable>
              </View>
            ))}
          </View>
          {rows.map(({ key }, row) => (
            <View key={key} role="row" style={styles.row}>
              <View role="rowheader" style={names}>
                {personAt(row)}
              </View>
              {widths.map((width, column) => cellAt({ row, column }, width))}
            </View>
          ))}
        </View>
      </ScrollView>
    </Card>
  );
}

function Cards<Cell extends TextCell>(props: Props<Cell>) {
  const { sheet, headings, cellWidth } = props;
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const { select, cellAt, personAt } = useParts(props);
  const across = Math.max(1, Math.floor((width - 2 * sizes.pageMargin) / (cellWidth.phone * fontScale)));
  const last = { row: sheet.rows.length - 1, column: headings.length - 1 };
  return (
    <Stack gap={10}>
      <Touchable style={styles.person} onPress={() => select({ row: 0, column: 0 }, last)}>
        <Text variant="label" color="primaryText">
          Select all
        </Text>
      </Touchable>
      {sheet.rows.map(({ key }, row) => (
        <Card key={key} style={styles.frame}>
          {personAt(row)}
          <Row wrap gap={0} align="stretch" style={styles.wrapped}>
            {headings.map((heading, column) =>
              cellAt({ row, column }, `${99.99 / across}%`, heading.replace('\n', ' ')),
            )}
          </Row>
        </Card>
      ))}
    </Stack>
  );
}

/** People down, and days or figures across. On a phone each person's cells wrap under their name. */
export function TextGrid<Cell extends TextCell>(props: Props<Cell>) {
  const { setFrame } = props.sheet;
  const isTable = useIsDesktop() || props.headings.length === 1;
  return <View ref={setFrame}>{isTable ? <Table {...props} /> : <Cards {...props} />}</View>;
}

// Only a browser can keep the headings and names in view over the cells.
const inBrowser = (style: object): object => (isBrowser ? style : {});

const useStyles = themedStyles((colors) => ({
  frame: { padding: 0, gap: 0, overflow: 'hidden' },
  scroller: inBrowser({ overflowY: 'auto', scrollPaddingTop: HEAD_HEIGHT, scrollPaddingLeft: NAME_WIDTH }),
  scrolled: { flexGrow: 1, alignSelf: 'flex-start' },
  table: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  head: { backgroundColor: colors.neutralSoft, ...inBrowser({ position: 'sticky', top: 0, zIndex: 2 }) },
  names: {
    width: NAME_WIDTH,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.border,
    ...inBrowser({ position: 'sticky', left: 0, zIndex: 1 }),
  },
  roomy: { flexGrow: 100, width: NAME_WIDTH - 30 },
  corner: { backgroundColor: colors.neutralSoft, borderTopWidth: 0 },
  person: { flexGrow: 1, minHeight: sizes.target, justifyContent: 'center', paddingHorizontal: 12, paddingVertical: 3 },
  name: { fontSize: 14 },
  small: { fontSize: sizes.smallestText, lineHeight: 16 },
  column: { flexGrow: 1, borderLeftWidth: 1, borderColor: colors.border },
  heading: { flexGrow: 1, minHeight: sizes.target, justifyContent: 'center', padding: 3 },
  gap: {
    flexGrow: 1,
    backgroundColor: colors.canvas,
    borderLeftWidth: 1,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  wrapped: { marginLeft: -1 },
}));
