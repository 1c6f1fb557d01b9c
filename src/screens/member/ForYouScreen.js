import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { BenefitRow } from '../../components/benefits/BenefitRow';
import { NoOrganizationsState } from '../../components/benefits/NoOrganizationsState';
import { buildSectionItems, SyncedList } from '../../components/benefits/SyncedList';
import { MissedBenefitCard } from '../../components/forYou/MissedBenefitCard';
import { NewBenefitCarousel } from '../../components/forYou/NewBenefitCarousel';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { Skeleton } from '../../components/ui/Skeleton';
import { SPACING } from '../../constants/spacing';
import { buildRecommendations, NEW_DAY_COUNT } from '../../domain/recommendations';
import { useBenefits } from '../../queries/benefits';
import { useToday } from '../../queries/contexts';
import { useNearbyStore } from '../../store/nearbyStore';
import { describeReason } from '../../text/recommendations';

const COLLAPSED_UNUSED_COUNT = 3;

function listItems({ newItems, unusedItems, expiredItems }, isExpanded, toggleExpanded) {
  const toggleButton = unusedItems.length > COLLAPSED_UNUSED_COUNT && (
    <Button
      variant="text"
      label={isExpanded ? 'Show fewer' : `See all ${unusedItems.length}`}
      onPress={toggleExpanded}
      style={styles.toggleButton}
    />
  );
  const shownUnusedItems = isExpanded ? unusedItems : unusedItems.slice(0, COLLAPSED_UNUSED_COUNT);
  return buildSectionItems([
    {
      title: 'New',
      detail: `Last ${NEW_DAY_COUNT} days`,
      rows: newItems.length > 0 ? [{ id: 'carousel', type: 'carousel', newItems }] : [],
    },
    { title: 'Unused', trailing: toggleButton, rows: shownUnusedItems },
    { title: 'Recently expired', rows: expiredItems.map((item) => ({ ...item, type: 'expired' })) },
  ]);
}

function renderRow(item) {
  switch (item.type) {
    case 'carousel':
      return <NewBenefitCarousel recommendations={item.newItems} />;
    case 'expired':
      return <MissedBenefitCard benefit={item.benefit} alternatives={item.alternatives} />;
    default:
      return <BenefitRow benefit={item.benefit} note={describeReason(item)} />;
  }
}

export function ForYouScreen({ navigation }) {
  const query = useBenefits();
  const today = useToday();
  const nearbyPrivilegeIds = useNearbyStore((state) => state.privilegeIds);
  const [isExpanded, setIsExpanded] = useState(false);
  const recommendations = useMemo(
    () => query.data && buildRecommendations({ ...query.data, nearbyPrivilegeIds, today }),
    [query.data, nearbyPrivilegeIds, today],
  );

  const emptyState =
    query.data?.memberships.length === 0 ? (
      <NoOrganizationsState title="Add an organization to get suggestions" />
    ) : (
      <EmptyState
        icon="sparkles-outline"
        tone="success"
        title="You're all caught up"
        message="New and unused benefits will show up here."
        action={{
          label: 'Discover more',
          variant: 'secondary',
          onPress: () => navigation.navigate('Discover'),
        }}
      />
    );
  return (
    <Screen title="For You">
      <SyncedList
        query={query}
        items={
          recommendations &&
          listItems(recommendations, isExpanded, () => setIsExpanded(!isExpanded))
        }
        renderRow={renderRow}
        skeleton={<Skeleton hasHero rowCount={3} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toggleButton: { marginRight: -SPACING.md },
});
