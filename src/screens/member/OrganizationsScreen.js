import { useMemo } from 'react';

import { NoOrganizationsState } from '../../components/benefits/NoOrganizationsState';
import { SyncedList } from '../../components/benefits/SyncedList';
import { useOpenPage } from '../../components/offers/useOpenPage';
import { MembershipCard } from '../../components/organizations/MembershipCard';
import { useMembershipActions } from '../../components/organizations/useMembershipActions';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { summarizeMemberships } from '../../domain/organizations';
import { useBenefits } from '../../queries/benefits';
import { useToday } from '../../queries/contexts';

export function OrganizationsScreen({ navigation }) {
  const query = useBenefits();
  const { data } = query;
  const today = useToday();
  const { openPage, brokenPageSheet } = useOpenPage();
  const { openMenu, openEdit, openRemove, membershipSheet } = useMembershipActions();
  const summaries = useMemo(() => data && summarizeMemberships(data, today), [data, today]);

  const renderRow = (summary) => (
    <MembershipCard
      summary={summary}
      onOpenMenu={() => openMenu(summary)}
      onEdit={() => openEdit(summary)}
      onRemove={() => openRemove(summary)}
      onOpenPage={openPage}
    />
  );
  const addButton = (
    <IconButton
      variant="filled"
      icon="add"
      label="Add an organization"
      onPress={() => navigation.navigate('AddOrganization')}
    />
  );

  return (
    <Screen title="Organizations" actions={addButton}>
      <SyncedList
        query={query}
        items={summaries}
        renderRow={renderRow}
        emptyState={<NoOrganizationsState title="No organizations yet" />}
      />
      {membershipSheet}
      {brokenPageSheet}
    </Screen>
  );
}
