import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';

import { useBenefits } from './benefits';
import { useAccount } from './contexts';
import { usePagedQuery } from './pages';
import { createSuggestion, fetchOrganization, searchOrganizations } from '../api/organizations';

/** Keeps the previous results until those for `searchText` and `type` arrive. */
export function useOrganizationSearch(searchText, type) {
  const { client } = useAccount();
  return usePagedQuery({
    queryKey: ['organizations', 'search', searchText, type],
    fetchPage: (cursor) => searchOrganizations(client, { q: searchText, type, cursor }),
    placeholderData: keepPreviousData,
  });
}

/**
 * Returns `{data, error, refetch}` for an organization with its campaigns and privileges. One that
 * the member has added comes from the synced catalog, so it needs no request.
 */
export function useOrganization(orgId) {
  const { client } = useAccount();
  const syncedQuery = useBenefits();
  const syncedOrganization = syncedQuery.data?.organizationById[orgId];
  const query = useQuery({
    queryKey: ['organizations', 'detail', orgId],
    queryFn: () => fetchOrganization(client, orgId),
    enabled: !syncedOrganization,
  });
  return syncedOrganization ? { ...syncedQuery, data: syncedOrganization } : query;
}

export function useCreateSuggestion() {
  const { client } = useAccount();
  return useMutation({ mutationFn: (body) => createSuggestion(client, body) });
}
