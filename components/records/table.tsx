import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Later } from '@/components/ui/later';
import { Row, Stack } from '@/components/ui/layout';
import { Select } from '@/components/ui/option-list';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { sizes } from '@/constants/theme';
import { themedStyles, useIsDesktop } from '@/hooks/use-theme';

export interface Column<Item> {
  title: string;
  cell: (item: Item) => ReactNode;
  /** Its share of the width; 1 if left out. */
  width?: number;
  /** Right-aligned, with equal-width digits. */
  numeric?: boolean;
  /** The name under which the server sorts by it. */
  sort?: string;
}

export interface Sorting {
  sort?: string;
  descending?: boolean;
}

interface Props<Item> {
  label: string;
  /** The first names the row, and is its card's title on a phone. */
  columns: Column<Item>[];
  items: Item[];
  onOpen?: (item: Item) => void;
  sorting?: Sorting;
  onSort?: (sorting: Sorting) => void;
  /** The checkbox that stands before a row. */
  tickOf?: (item: Item) => ReactNode;
}

/** Gives plain words and numbers their type, and leaves anything else as it is. */
function Cell({ children, ...text }: ComponentProps<typeof Text>) {
  if (typeof children !== 'string' && typeof children !== 'number') return children;
  return (
    <Text {...text} style={{ fontSize: 14, lineHeight: 20 }}>
      {children}
    </Text>
  );
}

/** A shorter list is read at a glance. */
const CARDS_WORTH_SORTING = 6;

function Cards<Item>({ columns, items, onOpen, sorting, onSort, tickOf }: Props<Item>) {
  const [first, ...rest] = columns;
  const orders = columns.flatMap(({ title, sort }) =>
    sort ? { value: sort, label: `By ${title.toLowerCase()}` } : [],
  );
  return (
    <Stack gap={10}>
      {onSort && orders.length > 0 && items.length >= CARDS_WORTH_SORTING && (
        <Select
          compact
          label="Sort"
          options={[{ value: undefined, label: 'Default order' }, ...orders]}
          value={sorting?.sort}
          onChange={(sort) => onSort({ sort })}
        />
      )}
      {items.map((item, index) => (
        <Row key={index} gap={2}>
          {tickOf?.(item)}
          <Card onPress={onOpen && (() => onOpen(item))} style={{ flex: 1, gap: 6, padding: 16 }}>
            <Cell variant="strong">{first?.cell(item)}</Cell>
            {rest.map(({ title, cell, numeric }) => {
              const content = cell(item) ?? null;
              return (
                content !== null && (
                  <Row key={title} justify="space-between">
                    <Text variant="caption" style={{ flexShrink: 0 }}>
                      {title}
                    </Text>
                    <Row justify="flex-end" style={{ flexShrink: 1 }}>
                      <Cell align="right" figures={numeric}>
                        {content}
                      </Cell>
                    </Row>
                  </Row>
                )
              );
            })}
          </Card>
        </Row>
      ))}
    </Stack>
  );
}

function Rows<Item>({ label, columns, items, onOpen, sorting, onSort, tickOf }: Props<Item>) {
  const styles = useStyles();
  const cellStyle = ({ width = 1, numeric }: Column<Item>) => [styles.cell, { flex: width }, numeric && styles.numeric];
  const Line = onOpen ? Touchable : View;
  return (
    <Card style={styles.table}>
      <View role="table" aria-label={label}>
        <View role="row" style={[styles.row, styles.head]}>
          {tickOf && <View role="cell" style={{ width: sizes.target }} />}
          {columns.map((column) => {
            const { title, sort } = column;
            const sorted = sort !== undefined && sorting?.sort === sort;
            const heading = (
              <Text variant="label" color={sorted ? 'primaryText' : 'muted'}>
                {title}
              </Text>
            );
            return (
              <View
                key={title}
                role="columnheader"
                {...(sorted && { 'aria-sort': sorting.descending ? 'descending' : 'ascending' })}
                style={cellStyle(column)}
              >
                {sort && onSort ? (
                  <Touchable
                    aria-label={`Sort by ${title}`}
                    style={styles.sorter}
                    onPress={() => onSort({ sort, descending: sorted && !sorting.descending })}
                  >
                    {heading}
                    <Icon size={13} name={!sorted ? 'swap-vertical' : sorting.descending ? 'arrow-down' : 'arrow-up'} />
                  </Touchable>
                ) : (
                  heading
                )}
              </View>
            );
          })}
        </View>
        {items.map((item, index) => (
          <Line
            key={index}
            role="row"
            {...(onOpen && { onPress: () => onOpen(item) })}
            style={[styles.row, styles.line]}
          >
            {tickOf && <View role="cell">{tickOf(item)}</View>}
            {columns.map((column, position) => (
              <View key={column.title} role="cell" style={cellStyle(column)}>
                <Cell
                  variant={position ? 'body' : 'strong'}
                  figures={column.numeric}
                  align={column.numeric ? 'right' : undefined}
                >
                  {column.cell(item) ?? '—'}
                </Cell>
              </View>
            ))}
          </Line>
        ))}
      </View>
    </Card>
  );
}

/** A dense table on a desktop, and the same rows as cards on a phone. */
export function Table<Item>(props: Props<Item>) {
  return <Later>{useIsDesktop() ? <Rows {...props} /> : <Cards {...props} />}</Later>;
}

const useStyles = themedStyles((colors) => ({
  table: { padding: 0, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.target, paddingHorizontal: 12 },
  head: { backgroundColor: colors.canvas },
  line: { minHeight: 48, paddingVertical: 6, borderTopWidth: 1, borderTopColor: colors.border },
  cell: { flexDirection: 'row', paddingHorizontal: 6 },
  numeric: { justifyContent: 'flex-end' },
  sorter: { flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: sizes.target },
}));
