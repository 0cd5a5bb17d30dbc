import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Stack } from './layout';
import { type HeadingProps, ScreenHeading, usePageStyle, usePullToRefresh } from './screen';
import { type Emptiness, EmptyState, QueryView, type Readable } from './states';

interface Props<Item> extends HeadingProps {
  query: Readable<unknown> & { hasNextPage?: boolean; fetchNextPage?: () => unknown };
  items: Item[] | undefined;
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  empty: Emptiness;
  /** Stands between the heading and the rows. */
  children?: ReactNode;
}

/** A screen that is one long list, whose rows are recycled as it scrolls. */
export function ListScreen<Item>({ query, items, keyOf, renderItem, empty, children, ...heading }: Props<Item>) {
  const page = usePageStyle();
  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item }) => <View style={[page, { paddingTop: 0, paddingBottom: 10 }]}>{renderItem(item)}</View>}
      // It would otherwise hide new rows above the first one.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={usePullToRefresh()}
      onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage?.()}
      contentContainerStyle={{ paddingBottom: 22 }}
      ListHeaderComponent={
        <Stack gap={16} style={[page, { paddingBottom: 16 }]}>
          <ScreenHeading {...heading} />
          {children}
          <QueryView query={query}>{() => !items?.length && <EmptyState {...empty} />}</QueryView>
        </Stack>
      }
    />
  );
}
