import { useNavigation } from '@react-navigation/native';

import { BranchRow } from './BranchRow';
import { useBranches } from '../../queries/branches';
import { formatCount } from '../../text/counts';
import { describeError } from '../../text/errors';
import { describeMissingBranches } from '../../text/organizations';
import { Button } from '../ui/Button';
import { ListRow, RowGroup } from '../ui/ListRow';
import { Skeleton } from '../ui/Skeleton';

const PREVIEW_BRANCH_COUNT = 3;

/** The first branches and "See all"; with `privilegeId`, those where that privilege is valid. */
export function BranchPreview({ orgId, privilegeId }) {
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
          subtitle={describeMissingBranches(privilegeId)}
        />
      )}
      {items.slice(0, PREVIEW_BRANCH_COUNT).map((branch) => (
        <BranchRow key={branch.id} branch={branch} />
      ))}
      {totalCount > PREVIEW_BRANCH_COUNT && (
        <Button
          variant="text"
          label={`See all ${formatCount(totalCount, 'branch', 'branches')}`}
          onPress={() => navigation.navigate('Branches', { orgId, privilegeId })}
        />
      )}
    </RowGroup>
  );
}
