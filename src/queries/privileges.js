import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useBenefits } from './benefits';
import { useAccount, useToday } from './contexts';
import { usePagedQuery } from './pages';
import { useProfile } from './profile';
import { createReport, fetchPrivilege, fetchUnaddedPrivileges } from '../api/privileges';
import { buildBenefit } from '../domain/benefits';
import { isPrivilegeId } from '../domain/deepLinks';

/**
 * Returns `{benefit, terms, isNotFound, query}` for any privilege. It asks the server only for
 * what the cache lacks: a privilege of another organization, or full terms that were dropped.
 * `query` is the one to show while `benefit` or `terms` is undefined.
 */
export function useBenefit(privilegeId) {
  const { client } = useAccount();
  const today = useToday();
  const { birthDate } = useProfile();
  const benefitsQuery = useBenefits();
  const { benefits, memberships } = benefitsQuery.data ?? {};
  const cachedBenefit = benefits?.find(({ id }) => id === privilegeId);
  const cachedTerms = cachedBenefit?.privilege.terms ?? null;
  const isValidId = isPrivilegeId(privilegeId);
  const privilegeQuery = useQuery({
    queryKey: ['privilege', privilegeId],
    queryFn: () => fetchPrivilege(client, privilegeId),
    enabled: isValidId && benefits !== undefined && cachedTerms === null,
  });

  function buildFetchedBenefit({ organization, ...privilege }) {
    const membership = memberships.find(({ orgId }) => orgId === organization.id) ?? null;
    return buildBenefit({ privilege, organization, membership, birthDate, today });
  }

  return {
    benefit:
      cachedBenefit ??
      (memberships && privilegeQuery.data && buildFetchedBenefit(privilegeQuery.data)),
    terms: cachedTerms ?? privilegeQuery.data?.terms,
    isNotFound: !isValidId || privilegeQuery.error?.status === 404,
    query: benefits ? privilegeQuery : benefitsQuery,
  };
}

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
    // The response depends on the memberships, so adding or removing one changes the key.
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

export function useCreateReport(privilegeId) {
  const { client } = useAccount();
  return useMutation({ mutationFn: (body) => createReport(client, privilegeId, body) });
}
