import { useMemo } from 'react';

import { fetchUnaddedPrivileges } from '../api/discovery';
import { buildBenefit } from '../domain/benefits';
import { useBenefits } from './benefits';
import { useAccount, useToday } from './contexts';
import { usePagedQuery } from './pages';

/**
 * Pages through the benefits of organizations that the member has not added.
 *
 * @param {{category?: string, q?: string}} filter
 */
export function useUnaddedBenefits(filter, isEnabled) {
  const { client } = useAccount();
  const today = useToday();
  const orgIds = useBenefits().data?.memberships.map(({ orgId }) => orgId);
  const query = usePagedQuery({
    // The answer depends on the memberships, so adding or removing one starts a new list.
    queryKey: ['unaddedPrivileges', filter, orgIds],
    fetchPage: (cursor) => fetchUnaddedPrivileges(client, { ...filter, cursor }),
    enabled: isEnabled && orgIds !== undefined,
  });
  const items = useMemo(
    () =>
      query.items?.map(({ organization, ...privilege }) =>
        buildBenefit({ privilege, organization, membership: null, today }),
      ),
    [query.items, today],
  );
  return isEnabled ? { ...query, items } : null;
}
