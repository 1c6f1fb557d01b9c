import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { BenefitList } from '../../components/benefits/BenefitList';
import { BenefitsEmptyState } from '../../components/benefits/BenefitsEmptyState';
import { MissingDatesBanner } from '../../components/benefits/MissingDatesBanner';
import { NoOrganizationsState } from '../../components/benefits/NoOrganizationsState';
import { SearchButton } from '../../components/benefits/SearchButton';
import { buildSectionItems } from '../../components/benefits/SyncedList';
import { ValueHero } from '../../components/benefits/ValueHero';
import { ReminderBellButton } from '../../components/reminders/ReminderBellButton';
import { IconButton } from '../../components/ui/IconButton';
import { Screen, ScrollBody } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Skeleton } from '../../components/ui/Skeleton';
import { buildBenefitsOverview } from '../../domain/benefitsOverview';
import { useBenefits } from '../../queries/benefits';
import { useToday } from '../../queries/contexts';

const SECTION_TITLES = {
  resettingSoon: 'Resets soon',
  available: 'Available now',
  missingDate: 'Needs your date',
  used: 'Used for now',
  upcoming: 'Starting later',
  expired: 'Ended in the last 30 days',
  hidden: 'Hidden by you',
};

function listItems(sections) {
  return buildSectionItems(
    Object.entries(sections).map(([name, benefits]) => ({
      title: SECTION_TITLES[name],
      detail: benefits.length,
      rows: benefits,
    })),
  );
}

function listTabOptions(endingCount) {
  return [
    { value: 'active', label: 'Active' },
    { value: 'expiring', label: endingCount > 0 ? `Expiring ${endingCount}` : 'Expiring' },
    { value: 'unused', label: 'Unused' },
    { value: 'all', label: 'All' },
  ];
}

export function BenefitsScreen({ navigation, route }) {
  const query = useBenefits();
  const today = useToday();
  const tab = route.params?.tab ?? 'active';
  const selectTab = (value) => navigation.setParams({ tab: value });
  const benefits = query.data?.benefits;
  const overview = useMemo(
    () => benefits && buildBenefitsOverview(benefits, tab, today),
    [benefits, tab, today],
  );
  const items = useMemo(() => overview && listItems(overview.sections), [overview]);

  const hasNoOrganizations = query.data?.memberships.length === 0;
  const actions = (
    <>
      {!hasNoOrganizations && <SearchButton />}
      {!hasNoOrganizations && <ReminderBellButton />}
      <IconButton
        icon="settings-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
  if (hasNoOrganizations) {
    return (
      <Screen title="Benefits" actions={actions}>
        <ScrollBody contentContainerStyle={styles.centered}>
          <NoOrganizationsState />
        </ScrollBody>
      </Screen>
    );
  }

  const header = overview && (
    <>
      <ValueHero
        summary={overview.summary}
        endingCount={overview.endingCount}
        onOpenHistory={() => navigation.navigate('History')}
        onOpenExpiring={() => selectTab('expiring')}
      />
      <SegmentedControl
        options={listTabOptions(overview.endingCount)}
        value={tab}
        onChange={selectTab}
      />
      {tab === 'active' && <MissingDatesBanner benefits={overview.missingDateBenefits} />}
    </>
  );
  return (
    <Screen title="Benefits" actions={actions}>
      <BenefitList
        query={query}
        items={items}
        header={header}
        skeleton={<Skeleton hasHero />}
        emptyState={<BenefitsEmptyState tab={tab} onShowAll={() => selectTab('all')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center' },
});
