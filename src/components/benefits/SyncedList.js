import { describeError } from '../../text/errors';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { List } from '../ui/List';
import { QueryState, useAsyncAction } from '../ui/QueryState';
import { SectionHeader } from '../ui/SectionHeader';
import { Skeleton } from '../ui/Skeleton';

/**
 * Flattens sections into the `items` of a `SyncedList`, and omits those without `rows`. The other
 * keys of a section are the props of its `SectionHeader`; without a `title` it has none.
 */
export function buildSectionItems(sections) {
  return sections.flatMap(({ rows, ...headerProps }) =>
    headerProps.title && rows.length > 0
      ? [{ id: headerProps.title, type: 'header', headerProps }, ...rows]
      : rows,
  );
}

function RefreshErrorBanner({ error, onRetry }) {
  const [isRetrying, retry] = useAsyncAction(onRetry);
  return (
    <Banner icon="alert-circle" title="This may be out of date" message={describeError(error)}>
      <Button isCompact icon="refresh" label="Retry" isLoading={isRetrying} onPress={retry} />
    </Banner>
  );
}

/**
 * A `List` of the member's synced data, with sections. It shows a failed refresh above the cached
 * rows, and a catalog that is still missing below them, in place of `emptyState`.
 *
 * @param query The result of `useBenefits`.
 */
export function SyncedList({ query, items, header, footer, emptyState, renderRow, ...listProps }) {
  const { data, error, refetch } = query;
  const isIncomplete = data?.isCatalogIncomplete;
  // The offline bar reports a connection error.
  const hasRefreshError = items && !isIncomplete && error && !error.isConnectionError;
  const fullHeader = (hasRefreshError || header) && (
    <>
      {hasRefreshError && <RefreshErrorBanner error={error} onRetry={refetch} />}
      {header}
    </>
  );
  const renderItem = ({ item }) =>
    item.type === 'header' ? <SectionHeader {...item.headerProps} /> : renderRow(item);
  return (
    <List
      query={query}
      items={items}
      renderItem={renderItem}
      header={fullHeader}
      emptyState={isIncomplete ? null : emptyState}
      footer={
        isIncomplete ? <QueryState query={query} skeleton={<Skeleton rowCount={1} />} /> : footer
      }
      {...listProps}
    />
  );
}
