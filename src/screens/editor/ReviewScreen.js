import { useState } from 'react';

import { useOpenPage } from '../../components/offers/useOpenPage';
import { ReviewCard } from '../../components/review/ReviewCard';
import { ChipGroup } from '../../components/ui/Chip';
import { EmptyState } from '../../components/ui/EmptyState';
import { List } from '../../components/ui/List';
import { Screen } from '../../components/ui/Screen';
import { useReviewCounts, useReviewItems } from '../../queries/review';
import { listReviewFilters, REVIEW_TYPES } from '../../text/review';

export function ReviewScreen({ navigation }) {
  const [type, setType] = useState(null);
  const query = useReviewItems(type);
  // Every page has the counts. The banner's copy fills the chips while a first page loads.
  const bannerCounts = useReviewCounts().data;
  const counts = query.data?.pages[0] ?? bannerCounts;
  const { openPage, brokenPageSheet } = useOpenPage();

  function openForm({ privilege, feedback }) {
    if (privilege) navigation.navigate('EditorPrivilege', { id: privilege.id });
    else navigation.navigate('EditorOrganization', { name: feedback.organizationName });
  }

  const emptyAction = type
    ? { label: 'Show all', onPress: () => setType(null) }
    : { label: 'Back to the catalog', onPress: () => navigation.goBack() };

  return (
    <Screen title="Review">
      <List
        query={query}
        items={query.items}
        header={<ChipGroup options={listReviewFilters(counts)} value={type} onChange={setType} />}
        renderItem={({ item }) => (
          <ReviewCard
            item={item}
            onFix={() => openForm(item)}
            onOpenOffer={() => openPage(item.privilege.redeemUrl, item.privilege.organization)}
          />
        )}
        emptyState={
          <EmptyState
            icon="checkmark-done"
            tone="success"
            title={type ? REVIEW_TYPES[type].emptyTitle : 'Nothing to review'}
            message="Member reports, suggested organizations and privileges not checked for 90 days show up here."
            action={{ variant: 'secondary', ...emptyAction }}
          />
        }
      />
      {brokenPageSheet}
    </Screen>
  );
}
