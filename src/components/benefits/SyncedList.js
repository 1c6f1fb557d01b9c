import { List } from '../ui/List';
import { QueryState } from '../ui/QueryState';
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

/**
 * A `List` of the member's synced data, with sections. It shows a catalog that is still missing
 * below the cached rows, in place of `emptyState`.
 *
 * @param query The result of `useBenefits`.
 */
export function SyncedList({ query, items, footer, emptyState, renderRow, ...listProps }) {
  const isIncomplete = query.data?.isCatalogIncomplete;
  const renderItem = ({ item }) =>
    item.type === 'header' ? <SectionHeader {...item.headerProps} /> : renderRow(item);
  return (
    <List
      // The footer shows the error of an incomplete catalog.
      query={isIncomplete ? { ...query, error: null } : query}
      items={items}
      renderItem={renderItem}
      emptyState={isIncomplete ? null : emptyState}
      footer={
        isIncomplete ? <QueryState query={query} skeleton={<Skeleton rowCount={1} />} /> : footer
      }
      {...listProps}
    />
  );
}
