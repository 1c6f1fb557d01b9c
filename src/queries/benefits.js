/** The member's synced data, combined once for every screen. */
import { useQuery } from '@tanstack/react-query';
import { createContext, use, useMemo, useState } from 'react';

import { buildCatalogQuery } from './catalog';
import { useWaitingChanges } from './connection';
import { useAccount, useToday } from './contexts';
import { buildMembershipsQuery } from './memberships';
import { useProfile } from './profile';
import { buildStatesQuery } from './states';
import { createBenefitListBuilder } from '../domain/benefits';
import { applyMembershipChanges } from '../domain/dateChanges';
import { applyStateChanges } from '../domain/stateChanges';

const BenefitsContext = createContext(null);

export function BenefitsProvider({ children }) {
  const account = useAccount();
  const today = useToday();
  const { birthDate } = useProfile();
  const waitingChanges = useWaitingChanges();
  const { data: savedMemberships, error: membershipsError } = useQuery(
    buildMembershipsQuery(account),
  );
  const { data: catalog, error: catalogError } = useQuery(buildCatalogQuery(account));
  const { data: states, error: statesError } = useQuery(buildStatesQuery(account));
  const [buildBenefitList] = useState(createBenefitListBuilder);
  const organizationById = catalog?.organizationById;

  const data = useMemo(() => {
    if (!savedMemberships || !organizationById || !states) return undefined;
    const memberships = applyMembershipChanges(savedMemberships, waitingChanges);
    const { stateByPrivilegeId, offerClickTotals } = applyStateChanges(states, waitingChanges);
    const benefits = buildBenefitList({
      memberships,
      organizationById,
      stateByPrivilegeId,
      birthDate,
      today,
    });
    const isCatalogIncomplete = memberships.some(({ orgId }) => !(orgId in organizationById));
    return { benefits, memberships, organizationById, offerClickTotals, isCatalogIncomplete };
  }, [
    savedMemberships,
    organizationById,
    states,
    waitingChanges,
    birthDate,
    today,
    buildBenefitList,
  ]);

  const error = membershipsError ?? catalogError ?? statesError;
  const value = useMemo(
    () => ({ data, error, refetch: account.syncAccount }),
    [data, error, account],
  );
  return <BenefitsContext value={value}>{children}</BenefitsContext>;
}

/**
 * Returns a query-like `{data, error, refetch}`, for `List` and `QueryState`.
 *
 * `data` is `{benefits, memberships, organizationById, offerClickTotals}`, waiting changes
 * included. `benefits` also has archived privileges and those of other tiers: see `isEligible`.
 * Just after a membership is added, its organization can still be missing from `organizationById`:
 * `data.isCatalogIncomplete` is then true.
 */
export function useBenefits() {
  return use(BenefitsContext);
}
