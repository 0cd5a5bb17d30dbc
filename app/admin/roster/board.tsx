import { useCallback, useLayoutEffect, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { markOfPlace } from '@/components/grid/cursor';
import { isSamePlace } from '@/components/grid/selection';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radius, sizes } from '@/constants/theme';
import { themedStyles, useIsDesktop } from '@/hooks/use-theme';
import { isBrowser } from '@/lib/device/identity';
import type { BoardPerson, Headcount } from '@/shared/api/roster-board';
import type { CalendarDate } from '@/shared/calendar';
import { formatDay, formatMinutes } from '@/shared/format';
import { type Centavos, formatPeso } from '@/shared/money';
import { DayButton } from './board-cell';
import { DragRow } from './drag-row';
import { describeHeadcount, HeadcountFigure } from './headcount';
import { formatShortDay } from './tile';
import type { Board } from './use-board';
import { warningsOn } from './warnings';

const NAME_WIDTH = 180;
/** The window that has room for the sidebar, the names and seven days in words. */
const WIDE_FROM = 1200;

/** Below it, each name stands over its seven days, and they show only their hours. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width < WIDE_FROM * fontScale;
}

interface Props {
  board: Board;
  today: CalendarDate;
  counts: Headcount[] | undefined;
  costOf: (person: BoardPerson) => Centavos | undefined;
}

function useLayout() {
  const styles = useStyles();
  const narrow = useIsNarrow();
  return { styles, narrow, line: [styles.line, !narrow && styles.across], side: !narrow && styles.side };
}

/** With a shift's brush in hand, each day counts only that shift. */
function Dates({ board: { dates, rows, brush, pressAll }, today, counts }: Props) {
  const { styles, narrow, side } = useLayout();
  const counted = counts?.filter(({ shiftId }) => !brush?.shift || shiftId === brush.id);
  return (
    <View role="row" style={[styles.head, !narrow && styles.across]}>
      {!narrow && (
        <View role="columnheader" style={[side, styles.label]}>
          <Text variant="label" color="muted">
            Employee
          </Text>
          {counted && brush?.shift && (
            <Text variant="caption" numberOfLines={1}>
              Counting {brush.label}
            </Text>
          )}
        </View>
      )}
      {dates.map((date, column) => {
        const ofDay = counted?.filter((count) => count.date === date);
        return (
          <View key={date} role="columnheader" style={styles.day}>
            <Touchable
              aria-label={`Everyone on ${formatDay(date)}${ofDay ? `: ${describeHeadcount(ofDay)}` : ''}`}
              tabIndex={-1}
              onPress={() => pressAll({ row: 0, column }, { row: rows.length - 1, column })}
              style={[styles.date, date === today && styles.today]}
            >
              <Text variant="label" align="center" maxFontSizeMultiplier={1.2}>
                {narrow ? formatShortDay(date).replace(' ', '\n') : formatShortDay(date)}
              </Text>
              {ofDay && <HeadcountFigure counts={ofDay} narrow={narrow} />}
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

function detailOf({ days, minutes, basedElsewhere }: BoardPerson, cost: Centavos | undefined) {
  if (!days.length) return 'Needs a usual shift first';
  const parts = [
    minutes ? formatMinutes(minutes) : 'No hours',
    cost && formatPeso(cost),
    basedElsewhere && 'Based at another office',
  ];
  return parts.filter(Boolean).join(' · ');
}

function People({ board, costOf }: Props) {
  const { styles, narrow, line, side } = useLayout();
  const { rows, dates, selection, cursor, cellAt } = board;
  const latestPress = useRef(board.press);
  useLayoutEffect(() => {
    latestPress.current = board.press;
  });
  const onPress = useCallback<Board['press']>((place, how) => latestPress.current(place, how), []);
  const places = rows.map((_, row) => dates.map((_date, column) => ({ row, column })));
  const tabStop = [selection.active, ...places.flat()].find(cellAt);

  return rows.map((person, row) => (
    <View key={person.id} role="row" style={line}>
      <View role="rowheader" style={side}>
        <Touchable
          tabIndex={-1}
          onPress={() => board.pressAll({ row, column: 0 }, { row, column: dates.length - 1 })}
          style={[styles.label, narrow && styles.labelAbove]}
        >
          <Text variant="strong" style={styles.name}>
            {person.name}
          </Text>
          <Text figures variant="caption">
            {detailOf(person, costOf(person))}
          </Text>
        </Touchable>
      </View>
      <DragRow row={row} onDrag={board.setDrag} onDrop={board.drop}>
        {places[row]!.map((place) => {
          const cell = cellAt(place);
          return (
            <View key={place.column} role="cell" style={styles.day} {...markOfPlace(place)}>
              {cell && (
                <DayButton
                  {...place}
                  {...{ narrow, cursor, onPress }}
                  name={person.name}
                  day={cell.day}
                  warning={warningsOn(cell).join(' ')}
                  marked={board.isMarked(place)}
                  isTabStop={isSamePlace(place, tabStop!)}
                />
              )}
            </View>
          );
        })}
      </DragRow>
    </View>
  ));
}

function ShiftCounts({ board: { dates, choices }, counts = [] }: Props) {
  const { styles, narrow, line, side } = useLayout();
  const shifts = choices.shifts.filter(({ id }) => counts.some(({ shiftId }) => shiftId === id));
  if (shifts.length < 2) return null;
  return shifts.map(({ id, name }) => (
    <View key={id} role="row" style={line}>
      <View role="rowheader" style={[side, styles.shift]}>
        <Text variant="label" color="muted">
          On {name}
        </Text>
      </View>
      <View style={styles.figures}>
        {dates.map((date) => {
          const ofDay = counts.filter((count) => count.shiftId === id && count.date === date);
          return (
            <View
              key={date}
              accessible
              role="cell"
              aria-label={`${formatDay(date)}: ${describeHeadcount(ofDay)}`}
              style={styles.day}
            >
              <HeadcountFigure counts={ofDay} narrow={narrow} />
            </View>
          );
        })}
      </View>
    </View>
  ));
}

export function RosterBoard(props: Props) {
  const styles = useStyles();
  const { setFrame } = props.board;
  return (
    <View ref={setFrame} role="table" aria-label="Roster" style={[styles.frame, !useIsDesktop() && styles.edgeToEdge]}>
      <Dates {...props} />
      <People {...props} />
      <ShiftCounts {...props} />
    </View>
  );
}

// Only a browser can keep the dates in view over the rows.
const STICKY: object = isBrowser ? { position: 'sticky', top: 0, zIndex: 1 } : {};
const CLEAR_OF_THE_DATES: object = isBrowser ? { scrollMarginTop: 80 } : {};

const useStyles = themedStyles((colors) => ({
  frame: {
    paddingBottom: 6,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  // Seven days of 44 px need the whole of a small phone.
  edgeToEdge: { marginHorizontal: -sizes.pageMargin, paddingHorizontal: 3 },
  head: {
    ...STICKY,
    flexDirection: 'row',
    paddingVertical: 3,
    marginBottom: -1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    borderTopLeftRadius: radius.control,
    borderTopRightRadius: radius.control,
    backgroundColor: colors.card,
  },
  line: { paddingVertical: 2, borderTopWidth: 1, borderColor: colors.border },
  across: { flexDirection: 'row', paddingRight: 6 },
  side: { width: NAME_WIDTH },
  label: { minHeight: sizes.target, justifyContent: 'center', paddingHorizontal: 12, borderRadius: radius.control },
  labelAbove: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 12 },
  name: { fontSize: 14 },
  day: { flex: 1, ...CLEAR_OF_THE_DATES },
  date: { flexGrow: 1, minHeight: sizes.target, justifyContent: 'center', borderRadius: radius.control },
  today: { backgroundColor: colors.tiles.gold.fill },
  shift: { paddingHorizontal: 12, paddingVertical: 4 },
  figures: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, alignItems: 'center' },
}));
