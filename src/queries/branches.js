import { useAccount } from './contexts';
import { usePagedQuery } from './pages';
import { fetchBranches } from '../api/organizations';

/** Lists an organization's branches; with `privilegeId`, those where that privilege is valid. */
export function useBranches(orgId, privilegeId = null) {
  const { client } = useAccount();
  const query = usePagedQuery({
    queryKey: ['branches', orgId, privilegeId],
    fetchPage: (cursor) => fetchBranches(client, orgId, { privilegeId, cursor }),
    gcTime: Infinity,
    meta: { isPersisted: true },
  });
  return { ...query, totalCount: query.data?.pages[0].totalCount };
}
