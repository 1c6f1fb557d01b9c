import { useMemo } from 'react';

import { NoOrganizationsState } from '../../components/benefits/NoOrganizationsState';
import { useOpenPage } from '../../components/offers/useOpenPage';
import { MembershipCard } from '../../components/organizations/MembershipCard';
import { useMembershipActions } from '../../components/organizations/useMembershipActions';
import { IconButton } from '../../components/ui/IconButton';
import { List } from '../../components/ui/List';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { Skeleton } from '../../components/ui/Skeleton';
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
  const isCatalogIncomplete = data && summaries.length < data.memberships.length;

  const renderItem = ({ item: summary }) => (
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
      <List
        query={query}
        items={summaries}
        renderItem={renderItem}
        emptyState={
          isCatalogIncomplete ? null : <NoOrganizationsState title="No organizations yet" />
        }
        footer={
          isCatalogIncomplete && <QueryState query={query} skeleton={<Skeleton rowCount={1} />} />
        }
      />
      {membershipSheet}
      {brokenPageSheet}
    </Screen>
  );
}
