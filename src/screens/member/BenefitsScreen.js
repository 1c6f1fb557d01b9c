import { useMemo, useState } from 'react';

import { BenefitList, buildSectionItems } from '../../components/benefits/BenefitList';
import { NoOrganizationsState } from '../../components/benefits/NoOrganizationsState';
import { ReminderBellButton } from '../../components/reminders/ReminderBellButton';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { buildTabSections } from '../../domain/benefitTabs';
import { useBenefits } from '../../queries/benefits';
import { useToday } from '../../queries/contexts';

const TABS = ['Active', 'Expiring', 'Unused', 'All'].map((label) => ({
  label,
  value: label.toLowerCase(),
}));

export function BenefitsScreen({ navigation }) {
  const query = useBenefits();
  const today = useToday();
  const [tab, setTab] = useState('active');
  const items = useMemo(
    () =>
      query.data &&
      buildSectionItems(
        Object.values(buildTabSections(tab, query.data.benefits, today)).map((benefits) => ({
          benefits,
        })),
      ),
    [query.data, tab, today],
  );
  const actions = (
    <>
      <IconButton
        icon="search-outline"
        label="Search"
        onPress={() => navigation.navigate('Search')}
      />
      <ReminderBellButton />
      <IconButton
        icon="settings-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
  return (
    <Screen title="Benefits" actions={actions}>
      <BenefitList
        query={query}
        items={items}
        header={<SegmentedControl options={TABS} value={tab} onChange={setTab} />}
        emptyState={<NoOrganizationsState />}
      />
    </Screen>
  );
}
