import type { Page } from '@moving-quotes/core';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Column, Spinner, TapGuard } from '@/components/ui';
import { space } from '@/design-system';

import { centredColumn, Frame, type FrameProps } from './Frame';
import { MissingData, shownData, type QueryState } from './QueryView';
import { RowList } from './RowList';
import { useRefresh } from './useRefresh';

type PagedQuery<Item> = QueryState<{ pages: Page<Item>[] }> & {
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
};

type Props<Item> = FrameProps & {
  query: PagedQuery<Item>;
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  empty: ReactNode;
  /** The outline of the rows, shown while they load. */
  placeholder?: ReactNode;
  /** Scrolls with the rows, above them. */
  header?: ReactNode;
  /** Refetches whatever else the screen shows. */
  onRefresh?: () => unknown;
};

/** A screen that is one paged list, which loads more as its end comes near. */
export function ListScreen<Item>({
  query,
  keyOf,
  renderItem,
  empty,
  placeholder,
  header,
  onRefresh,
  ...frame
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const refresh = useRefresh(() => Promise.all([query.refetch(), onRefresh?.()]));
  const data = shownData(query);
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
  const row = [centredColumn(frame.wide), styles.row];
  const hasMore = data !== undefined && query.hasNextPage;

  const loadMore = (): void => {
    if (hasMore && !query.isFetching) query.fetchNextPage();
  };

  return (
    <Frame {...frame} refresh={refresh}>
      <RowList
        {...refresh}
        tabIndex={0}
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => (
          <View style={row}>
            <TapGuard watch={`${index}:${keyOf(item)}`}>{renderItem(item)}</TapGuard>
          </View>
        )}
        onEndReached={loadMore}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          header ? (
            <Column gap="lg" style={row}>
              {header}
            </Column>
          ) : null
        }
        ListEmptyComponent={
          <View style={row}>
            {data ? empty : <MissingData query={query} placeholder={placeholder} />}
          </View>
        }
        ListFooterComponent={
          hasMore ? (
            <View style={row}>
              {query.isFetching ? (
                <Spinner />
              ) : (
                <Button variant="plain" label={t('common.showMore')} onPress={loadMore} />
              )}
            </View>
          ) : null
        }
      />
    </Frame>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.sm },
  row: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
