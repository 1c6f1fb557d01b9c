/** Nothing here is persisted, because the keys hold coordinates. */
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';

import { refetchResources } from './accountSync';
import { useBenefits } from './benefits';
import { buildCatalogQuery } from './catalog';
import { useAccount } from './contexts';
import { usePagedQuery } from './pages';
import { fetchCities, fetchNearbyBranches } from '../api/nearby';
import { buildEntries, buildUsableEntries, collectNearbyPrivilegeIds } from '../domain/nearby';
import { useNearbyStore } from '../store/nearbyStore';

const NEARBY_RESOURCE = 'nearby';

/** An edit to a branch changes only the catalog's cursor, so that is compared too. */
function useRefetchOnSyncedChange() {
  const account = useAccount();
  const { data } = useBenefits();
  const cursor = useQuery(buildCatalogQuery(account)).data?.cursor;
  const previousRef = useRef({ data, cursor });

  useEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { data, cursor };
    if (!previous.data || (previous.data === data && previous.cursor === cursor)) return;
    refetchResources(account.queryClient, [NEARBY_RESOURCE]);
  }, [account, data, cursor]);
}

/**
 * Returns a paged query with `entries` (see domain/nearby), `totalCount` and `nearestDistanceKm`.
 *
 * @param {object} options
 * @param {{lat, lon, id?} | null} options.origin The phone's position, or a city.
 * @param {object} [options.filterBenefit] Lists this benefit's branches, at any distance.
 */
export function useNearbyBranches({ origin, radiusKm, filterBenefit, isEnabled }) {
  const { client } = useAccount();
  const benefits = useBenefits().data?.benefits;
  const privilegeId = filterBenefit?.id;
  const position = origin && { lat: origin.lat, lon: origin.lon };
  const scopeKey = [origin?.id, privilegeId ?? radiusKm].join();
  const query = usePagedQuery({
    queryKey: [NEARBY_RESOURCE, scopeKey, position],
    fetchPage: (cursor) =>
      fetchNearbyBranches(client, { ...position, radiusKm, privilegeId, cursor }),
    enabled: isEnabled && origin !== null,
    // When only the phone has moved, the list stays until the new distances arrive.
    placeholderData: (data, previousQuery) =>
      origin && previousQuery?.queryKey[1] === scopeKey ? data : undefined,
  });
  useRefetchOnSyncedChange();

  const branches = query.items;
  useEffect(() => {
    if (branches && !privilegeId) {
      useNearbyStore.setState({ privilegeIds: collectNearbyPrivilegeIds(branches) });
    }
  }, [branches, privilegeId]);

  const entries = useMemo(() => {
    if (!branches || !benefits) return undefined;
    return filterBenefit
      ? buildEntries(branches, [filterBenefit])
      : buildUsableEntries(branches, benefits);
  }, [branches, benefits, filterBenefit]);

  const firstPage = query.data?.pages[0];
  return {
    ...query,
    scopeKey,
    entries,
    totalCount: entries && firstPage.totalCount - (branches.length - entries.length),
    nearestDistanceKm: firstPage?.nearestDistanceKm,
  };
}

export function useCities(searchText) {
  const { client } = useAccount();
  return useQuery({
    queryKey: ['cities', searchText],
    queryFn: async () => (await fetchCities(client, searchText)).items,
    enabled: searchText !== '',
    placeholderData: searchText === '' ? undefined : keepPreviousData,
  });
}
