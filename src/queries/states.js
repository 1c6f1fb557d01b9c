import { fetchStates } from '../api/states';
import { addOfferClick } from '../domain/stateChanges';

export const STATES_KEY = ['states'];

/** Drops the fields that derive from the events, because the phone computes them for its date. */
function selectStoredFields({ remind, dismissed, isEnrolled, usageEvents }) {
  return { remind, dismissed, isEnrolled, usageEvents };
}

/** The data is `{stateByPrivilegeId, offerClickTotals}`, without the waiting changes. */
export function buildStatesQuery({ client }) {
  return {
    queryKey: STATES_KEY,
    async queryFn() {
      const { items, offerClickTotals } = await fetchStates(client);
      const entries = items.map((state) => [state.privilegeId, selectStoredFields(state)]);
      return { stateByPrivilegeId: Object.fromEntries(entries), offerClickTotals };
    },
    meta: { isPersisted: true },
  };
}

/** Returns `states` with the server's answer to `change`. */
export function mergeState(states, state, change) {
  return {
    stateByPrivilegeId: {
      ...states.stateByPrivilegeId,
      [change.privilegeId]: selectStoredFields(state),
    },
    offerClickTotals: addOfferClick(states.offerClickTotals, change),
  };
}
