import { useBenefits } from '../../queries/benefits';
import { BenefitList } from '../benefits/BenefitList';
import { buildSectionItems } from '../benefits/SyncedList';
import { QueryState } from '../ui/QueryState';
import { SectionHeader } from '../ui/SectionHeader';
import { Skeleton } from '../ui/Skeleton';

const UNADDED_TITLE = 'From other organizations';

/** Pages with `unaddedQuery`, and refreshes with `ownQuery`, whose `refetch` covers both. */
function combineQueries(ownQuery, unaddedQuery) {
  const unaddedRefreshError = unaddedQuery?.isRefetchError ? unaddedQuery.error : null;
  return { ...unaddedQuery, ...ownQuery, error: ownQuery.error ?? unaddedRefreshError };
}

/**
 * The member's own benefits, which never wait on the network, then those of `unaddedQuery`.
 *
 * @param unaddedQuery The result of `useUnaddedBenefits`.
 */
export function CatalogResults({ ownBenefits, unaddedQuery, emptyState, ...listProps }) {
  const ownQuery = useBenefits();
  const unaddedBenefits = unaddedQuery?.items ?? [];
  const isUnaddedMissing = Boolean(ownBenefits && unaddedQuery && !unaddedQuery.items);
  const items =
    ownBenefits &&
    buildSectionItems([
      { title: 'Yours', detail: ownBenefits.length, rows: ownBenefits },
      {
        title: UNADDED_TITLE,
        detail: `${unaddedBenefits.length}${unaddedQuery?.hasNextPage ? '+' : ''}`,
        rows: unaddedBenefits,
      },
    ]);

  const unaddedState = isUnaddedMissing && (
    <>
      <SectionHeader title={UNADDED_TITLE} />
      <QueryState query={unaddedQuery} skeleton={<Skeleton rowCount={2} />} />
    </>
  );
  return (
    <BenefitList
      query={combineQueries(ownQuery, unaddedQuery)}
      items={items}
      footer={unaddedState}
      emptyState={isUnaddedMissing ? null : emptyState}
      {...listProps}
    />
  );
}
