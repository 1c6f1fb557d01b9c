import { useBenefits } from '../../queries/benefits';
import { BenefitList, buildSectionItems } from '../benefits/BenefitList';
import { QueryState } from '../ui/QueryState';
import { SectionHeader } from '../ui/SectionHeader';
import { Skeleton } from '../ui/Skeleton';

const UNADDED_TITLE = 'From other organizations';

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
      { title: 'Yours', detail: ownBenefits.length, benefits: ownBenefits },
      {
        title: UNADDED_TITLE,
        detail: `${unaddedBenefits.length}${unaddedQuery?.hasNextPage ? '+' : ''}`,
        benefits: unaddedBenefits,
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
      query={{ ...unaddedQuery, ...ownQuery }}
      items={items}
      footer={unaddedState}
      emptyState={isUnaddedMissing ? null : emptyState}
      {...listProps}
    />
  );
}
