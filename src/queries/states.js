import { fetchStates, updateState } from '../api/states';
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

export async function sendStateChange(client, queryClient, change) {
  const state = await updateState(client, change.privilegeId, change.body);
  if (!state.usageEvents) {
    throw new Error(`The response for privilege ${change.privilegeId} is not a state.`);
  }
  // A fetch that began before this write would otherwise replace it with older states.
  await queryClient.cancelQueries({ queryKey: STATES_KEY });
  queryClient.setQueryData(
    STATES_KEY,
    (states) =>
      states && {
        stateByPrivilegeId: {
          ...states.stateByPrivilegeId,
          [change.privilegeId]: selectStoredFields(state),
        },
        offerClickTotals: addOfferClick(states.offerClickTotals, change),
      },
  );
}
