import { useNavigation } from '@react-navigation/native';

import { BranchRow } from './BranchRow';
import { useBranches } from '../../queries/branches';
import { Button } from '../ui/Button';
import { ListRow, RowGroup } from '../ui/ListRow';
import { QueryState } from '../ui/QueryState';
import { SectionHeader } from '../ui/SectionHeader';
import { Skeleton } from '../ui/Skeleton';

const PREVIEW_BRANCH_COUNT = 3;

/** The organization's first branches, and "See all" if it has more. */
export function BranchPreview({ orgId }) {
  const navigation = useNavigation();
  const query = useBranches(orgId);
  const { items: branches, totalCount } = query;
  return (
    <>
      <SectionHeader
        title="Branches"
        detail={totalCount > 0 ? totalCount.toLocaleString() : undefined}
      />
      {branches ? (
        <RowGroup>
          {branches.length === 0 && (
            <ListRow icon="storefront-outline" title="No branches listed" />
          )}
          {branches.slice(0, PREVIEW_BRANCH_COUNT).map((branch) => (
            <BranchRow key={branch.id} branch={branch} />
          ))}
          {totalCount > PREVIEW_BRANCH_COUNT && (
            <Button
              variant="text"
              label={`See all ${totalCount.toLocaleString()} branches`}
              onPress={() => navigation.navigate('Branches', { orgId })}
            />
          )}
        </RowGroup>
      ) : (
        <QueryState query={query} skeleton={<Skeleton rowCount={1} />} />
      )}
    </>
  );
}
