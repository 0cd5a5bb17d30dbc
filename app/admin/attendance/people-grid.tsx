import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { formatWeekday } from '@/components/time/date-words';
import { Card } from '@/components/ui/card';
import { Later } from '@/components/ui/later';
import { Row, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radius, sizes } from '@/constants/theme';
import { themedStyles, useIsDesktop } from '@/hooks/use-theme';
import type { CalendarDate } from '@/shared/calendar';
import { formatDay } from '@/shared/format';
import { useArrowKeys } from './use-arrow-keys';

interface GridRow {
  id: string;
  name: string;
  detail: string;
  cells: { date: CalendarDate; label: string; content: ReactNode; onPress: () => void }[];
}

interface Props {
  label: string;
  dates: CalendarDate[];
  today: CalendarDate;
  rows: GridRow[];
  /** A cell's least width in the table, and how many stand side by side in a phone's card. */
  cellWidth: number;
  phoneColumns: number;
}

const NAME_WIDTH = 210;

function Grid({ label, dates, today, rows, cellWidth, phoneColumns }: Props) {
  const styles = useStyles();
  const matrix = rows.map(({ cells }) => dates.map((date) => cells.find((cell) => cell.date === date)));
  const dayNames = dates.map(formatDay);
  const keyboardProps = useArrowKeys(matrix.map((cells) => cells.map(Boolean)));

  const person = ({ name, detail }: GridRow) => (
    <>
      <Text variant="strong" style={styles.name}>
        {name}
      </Text>
      <Text variant="caption">{detail}</Text>
    </>
  );
  function button(row: number, column: number) {
    const cell = matrix[row]?.[column];
    return (
      cell && (
        <Touchable
          aria-label={`${rows[row]?.name}, ${dayNames[column]}: ${cell.label}`}
          onPress={cell.onPress}
          style={styles.button}
          {...keyboardProps(row, column)}
        >
          {cell.content}
        </Touchable>
      )
    );
  }

  if (!useIsDesktop())
    return (
      <Stack gap={10}>
        {rows.map((each, row) => (
          <Card key={each.id} style={styles.card}>
            <View style={styles.cardTitle}>{person(each)}</View>
            <Row wrap gap={0} align="stretch">
              {dates.map((date, column) => (
                <View key={date} style={{ width: `${99.9 / phoneColumns}%` }}>
                  {button(row, column)}
                </View>
              ))}
            </Row>
          </Card>
        ))}
      </Stack>
    );

  return (
    <Card style={styles.frame}>
      <ScrollView
        horizontal
        contentContainerStyle={{ width: '100%', minWidth: NAME_WIDTH + dates.length * cellWidth + 8 }}
      >
        <View role="table" aria-label={label} style={styles.fill}>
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
                  {Number(date.slice(8))}
                </Text>
              </View>
            ))}
          </View>
          {rows.map((each, row) => (
            <View key={each.id} role="row" style={[styles.row, styles.line]}>
              <View role="rowheader" style={styles.person}>
                {person(each)}
              </View>
              {dates.map((date, column) => (
                <View key={date} role="cell" style={styles.fill}>
                  {button(row, column)}
                </View>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </Card>
  );
}

/** People by days: a table on a desktop, and a card for each person on a phone. */
export const PeopleGrid = (props: Props) => (
  <Later>
    <Grid {...props} />
  </Later>
);

const useStyles = themedStyles((colors) => ({
  frame: { padding: 0, overflow: 'hidden' },
  fill: { flex: 1 },
  row: { flexDirection: 'row', paddingRight: 8, paddingVertical: 3 },
  head: { backgroundColor: colors.canvas },
  line: { borderTopWidth: 1, borderTopColor: colors.border },
  person: { width: NAME_WIDTH, justifyContent: 'center', paddingLeft: 18, paddingRight: 6 },
  name: { fontSize: 14 },
  date: { alignItems: 'center', paddingVertical: 4, borderRadius: radius.control },
  today: { backgroundColor: colors.tiles.gold.fill },
  button: { flexGrow: 1, minHeight: sizes.target, borderRadius: radius.control },
  card: { gap: 8, paddingHorizontal: 8, paddingVertical: 12 },
  cardTitle: { paddingHorizontal: 8 },
}));
