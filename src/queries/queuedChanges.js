/** Sends one change from the queue, and puts the server's answer into the cache. */
import { MEMBERSHIPS_KEY, replaceMembership } from './memberships';
import { PROFILE_KEY } from './profile';
import { mergeState, STATES_KEY } from './states';
import { updateMembership } from '../api/memberships';
import { updateProfile } from '../api/profile';
import { updateState } from '../api/states';

const ROUTE_BY_RESOURCE = {
  states: {
    queryKey: STATES_KEY,
    sendRequest: (client, { privilegeId, body }) => updateState(client, privilegeId, body),
    mergeRow: mergeState,
  },
  profile: {
    queryKey: PROFILE_KEY,
    sendRequest: (client, { body }) => updateProfile(client, body),
    mergeRow: (_profile, profile) => profile,
  },
  memberships: {
    queryKey: MEMBERSHIPS_KEY,
    sendRequest: (client, { membershipId, body }) => updateMembership(client, membershipId, body),
    mergeRow: replaceMembership,
  },
};

export async function sendQueuedChange(client, queryClient, change) {
  const { resource = 'states' } = change;
  const { queryKey, sendRequest, mergeRow } = ROUTE_BY_RESOURCE[resource];
  const row = await sendRequest(client, change);
  if (!row.id) throw new Error(`The response to a change of ${resource} is not a row.`);
  // A fetch that began before this write would otherwise replace it with older data.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (data) => data && mergeRow(data, row, change));
}
