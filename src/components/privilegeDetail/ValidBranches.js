import { useNavigation } from '@react-navigation/native';

import { useBranches } from '../../queries/branches';
import { formatCount } from '../../text/counts';
import { describeError } from '../../text/errors';
import { ListRow, RowGroup } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { Skeleton } from '../ui/Skeleton';

const PREVIEW_BRANCH_COUNT = 3;

function BranchPreview({ privilege: { id: privilegeId, orgId } }) {
  const navigation = useNavigation();
  const { items, totalCount, error, refetch } = useBranches(orgId, privilegeId);
  if (!items && !error) return <Skeleton rowCount={1} />;
  if (!items) {
    return (
      <RowGroup>
        <ListRow
          icon="refresh"
          title="Retry loading branches"
          subtitle={
            error.isConnectionError ? "They aren't saved on this phone yet" : describeError(error)
          }
          trailing={null}
          onPress={() => refetch()}
        />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      {totalCount === 0 && (
        <ListRow
          icon="storefront-outline"
          title="No branches listed"
          subtitle="The offer's page may say where to go."
        />
      )}
      {items.slice(0, PREVIEW_BRANCH_COUNT).map(({ id, name, address }) => (
        <ListRow key={id} icon="storefront-outline" title={name} subtitle={address} />
      ))}
      {totalCount > PREVIEW_BRANCH_COUNT && (
        <ListRow
          icon="list-outline"
          title={`See all ${formatCount(totalCount, 'branch', 'branches')}`}
          onPress={() => navigation.navigate('Branches', { orgId, privilegeId })}
        />
      )}
    </RowGroup>
  );
}

export function ValidBranches({ benefit: { privilege, isOffered } }) {
  if (!isOffered || !privilege.channels.includes('in_store')) return null;
  return (
    <>
      <SectionHeader title="Valid branches" />
      <BranchPreview privilege={privilege} />
    </>
  );
}
