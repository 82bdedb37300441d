import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, FlatList, ScrollView, StyleSheet} from 'react-native';

import type {ListQuery} from '../../api/queries';
import {colors, spacing} from '../../constants/theme';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {QueryView} from '../QueryView';
import {EmptyState, type EmptyStateProps} from '../States';

interface PagedListProps<Item> {
  query: ListQuery<Item>;
  renderItem(item: Item): ReactElement | null;
  empty: EmptyStateProps;
  /** True while a search or a filter, rather than an empty module, may be why there are no rows. */
  isFiltered?: boolean;
  /** "cards" spaces Card items on a tinted ground. */
  layout?: 'rows' | 'cards';
  header?: ReactElement | null;
}

export function PagedList<Item extends {id: string}>({
  query,
  renderItem,
  empty,
  isFiltered = false,
  layout = 'rows',
  header,
}: PagedListProps<Item>): ReactElement {
  const {t} = useTranslation();
  const refreshProps = usePullToRefresh();

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isError) {
      query.fetchNextPage();
    }
  }

  const emptyState: EmptyStateProps = isFiltered
    ? {icon: 'magnify', title: t('common.noResults'), hint: t('common.noResultsHint')}
    : empty;

  // The header holds queued writes, which stay in view while the server's rows are not loaded.
  if (header && query.data === undefined) {
    return (
      <ScrollView style={styles.list} contentContainerStyle={styles.content}>
        {header}
        <QueryView query={query}>{() => null}</QueryView>
      </ScrollView>
    );
  }
  return (
    <QueryView query={query}>
      {items => (
        <FlatList
          data={items}
          keyExtractor={item => item.id}
          renderItem={({item}) => renderItem(item)}
          ListHeaderComponent={header}
          ListEmptyComponent={<EmptyState {...emptyState} />}
          ListFooterComponent={
            query.isFetchingNextPage ? (
              <ActivityIndicator color={colors.primary} style={styles.spinner} />
            ) : null
          }
          {...refreshProps}
          onEndReached={loadNextPage}
          keyboardShouldPersistTaps="handled"
          style={[styles.list, layout === 'cards' && styles.cardList]}
          contentContainerStyle={[styles.content, layout === 'cards' && styles.cardContent]}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  list: {flex: 1},
  cardList: {backgroundColor: colors.background},
  content: {flexGrow: 1},
  cardContent: {gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md},
  spinner: {padding: spacing.gutter},
});
