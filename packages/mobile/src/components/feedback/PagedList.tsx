// A list that loads further pages as it scrolls, with all its states. Goes in a ScreenFrame.

import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../context/PaletteContext';
import { radii, spacing } from '../../theme/metrics';
import { Button } from '../controls/Button';
import { Divider } from '../layout/Divider';
import { useIsScrolled } from '../layout/useIsScrolled';
import { QueryContent } from './QueryContent';
import { SkeletonRows } from './SkeletonRows';
import { useRefreshControl } from './useRefreshControl';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<{ items: Item[] }>;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactNode;
  header?: ReactElement;
  /** `rows` share one card; `cards` bring their own. */
  layout?: 'rows' | 'cards';
}

export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  header,
  layout = 'rows',
}: PagedListProps<Item>) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(query.refetch);
  const { isScrolled, scrollProps } = useIsScrolled();
  const items = query.data?.items ?? [];

  function getItemStyle(index: number) {
    if (layout === 'cards') return index > 0 && styles.followingCard;
    return [
      styles.row,
      { backgroundColor: palette.card, borderColor: palette.border },
      index === 0 && styles.firstRow,
      index === items.length - 1 && styles.lastRow,
    ];
  }

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetching && !query.isError) {
      void query.fetchNextPage();
    }
  }

  function renderFooter() {
    if (query.isFetchingNextPage) return <SkeletonRows rowCount={1} />;
    if (!query.isFetchNextPageError) return null;
    return (
      <Button
        label="Couldn’t load more. Try again"
        variant="plain"
        onPress={query.fetchNextPage}
      />
    );
  }

  return (
    <>
      <Divider isVisible={isScrolled} />
      <FlatList
        {...scrollProps}
        tabIndex={0}
        data={items}
        keyExtractor={item => item.id}
        renderItem={({ item, index }) => (
          <View style={getItemStyle(index)}>{renderItem(item)}</View>
        )}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          <QueryContent
            query={query}
            skeleton={<SkeletonRows layout={layout} />}
          >
            {() => emptyState}
          </QueryContent>
        }
        ListFooterComponent={renderFooter()}
        onEndReached={handleEndReached}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: spacing.l + insets.bottom },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.s,
  },
  header: { paddingBottom: spacing.s },
  followingCard: { marginTop: spacing.m },
  row: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.l,
    borderTopRightRadius: radii.l,
  },
  lastRow: {
    borderBottomLeftRadius: radii.l,
    borderBottomRightRadius: radii.l,
  },
});
