import { BranchRow } from '../../components/organizations/BranchRow';
import { OrganizationHeading } from '../../components/organizations/OrganizationHeading';
import { EmptyState } from '../../components/ui/EmptyState';
import { List } from '../../components/ui/List';
import { RowGroup } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { useBranches } from '../../queries/branches';
import { useOrganization } from '../../queries/organizations';
import { formatCount, joinDetails } from '../../text/counts';
import { describeMissingBranches } from '../../text/organizations';

function renderItem({ item: branch }) {
  return (
    <RowGroup>
      <BranchRow branch={branch} />
    </RowGroup>
  );
}

export function BranchesScreen({ navigation, route }) {
  const { orgId, privilegeId } = route.params;
  const query = useBranches(orgId, privilegeId);
  const { data: organization } = useOrganization(orgId);
  const privilege = organization?.privileges.find(({ id }) => id === privilegeId);
  const countText = query.items && formatCount(query.totalCount, 'branch', 'branches');

  const header = organization && (
    <OrganizationHeading
      organization={organization}
      subtitle={joinDetails(countText, privilege?.title)}
    />
  );
  const emptyState = (
    <EmptyState
      icon="storefront-outline"
      title="No branches listed"
      message={describeMissingBranches(privilegeId)}
      action={{ label: 'Go back', variant: 'secondary', onPress: () => navigation.goBack() }}
    />
  );
  return (
    <Screen title="Branches">
      <List
        query={query}
        items={query.items}
        renderItem={renderItem}
        header={header}
        emptyState={emptyState}
      />
    </Screen>
  );
}
