import { FlashList } from '@shopify/flash-list';
import { ActivityIndicator, RefreshControl, StyleSheet, View } from 'react-native';

import { Banner } from './Banner';
import { Button } from './Button';
import { QueryState, useAsyncAction } from './QueryState';
import { useContentPadding } from './Screen';
import { useColors } from './theme';
import { SPACING } from '../../constants/spacing';
import { describeError } from '../../text/errors';

function Separator() {
  return <View style={styles.separator} />;
}

function RefreshErrorBanner({ error, onRetry }) {
  const [isRetrying, retry] = useAsyncAction(onRetry);
  return (
    <Banner icon="alert-circle" title="This may be out of date" message={describeError(error)}>
      <Button isCompact icon="refresh" label="Retry" isLoading={isRetrying} onPress={retry} />
    </Banner>
  );
}

/** Shows that the next page of a `usePagedQuery` is loading or has failed. */
export function NextPageStatus({ query }) {
  const colors = useColors();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator aria-label="Loading more" color={colors.accent} style={styles.nextPage} />
    );
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <Button
      variant="text"
      icon="refresh"
      label="Couldn't load more. Retry"
      onPress={() => query.fetchNextPage()}
      style={styles.nextPage}
    />
  );
}

function requestNextPage(query) {
  if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) query.fetchNextPage();
}

/**
 * A virtualized list with its loading, error and empty states, pull to refresh and paging.
 *
 * `items` is undefined until `query` has data. Each item has an `id`, and a `type` if the list
 * mixes kinds of rows. Other props go to `FlashList`.
 */
export function List({ query, items, header, footer, emptyState, skeleton, ...flashListProps }) {
  const colors = useColors();
  const padding = useContentPadding();
  const [isRefreshing, refresh] = useAsyncAction(query.refetch);
  // The offline bar reports a connection error, and `NextPageStatus` a failed page.
  const hasRefreshError =
    items && query.error && !query.error.isConnectionError && !query.isFetchNextPageError;
  const fullHeader = (hasRefreshError || header) && (
    <View style={styles.header}>
      {hasRefreshError && <RefreshErrorBanner error={query.error} onRetry={query.refetch} />}
      {header}
    </View>
  );
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      getItemType={(item) => item.type}
      contentContainerStyle={padding}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // FlashList would otherwise follow a row that a filter or a sort moves.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refresh}
          tintColor={colors.accent}
          colors={[colors.button]}
        />
      }
      onEndReached={() => requestNextPage(query)}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={fullHeader || null}
      ListEmptyComponent={items ? emptyState : <QueryState query={query} skeleton={skeleton} />}
      ListFooterComponent={
        <>
          <NextPageStatus query={query} />
          {footer && <View style={styles.footer}>{footer}</View>}
        </>
      }
      {...flashListProps}
    />
  );
}

const styles = StyleSheet.create({
  separator: { height: SPACING.md },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  footer: { gap: SPACING.md, paddingTop: SPACING.md },
  nextPage: { marginTop: SPACING.lg },
});
