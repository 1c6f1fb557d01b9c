import { useMutation } from '@tanstack/react-query';

import { CATALOG_KEY } from './catalog';
import { useAccount } from './contexts';
import { STATES_KEY } from './states';
import {
  createMembership,
  deleteMembership,
  fetchMemberships,
  updateMembership,
} from '../api/memberships';

export const MEMBERSHIPS_KEY = ['memberships'];

const DEPENDENT_KEYS = [MEMBERSHIPS_KEY, CATALOG_KEY, STATES_KEY, ['reminders'], ['organizations']];

export function buildMembershipsQuery({ client }) {
  return {
    queryKey: MEMBERSHIPS_KEY,
    queryFn: async () => (await fetchMemberships(client)).items,
    meta: { isPersisted: true },
  };
}

export function replaceMembership(list, membership) {
  return list.map((item) => (item.id === membership.id ? membership : item));
}

/** Refetches after a failure too: a 409, or a lost response, means that the server has moved on. */
function useMembershipMutation(sendRequest, updateList) {
  const { client, queryClient } = useAccount();
  return useMutation({
    mutationFn: (variables) => sendRequest(client, variables),
    onSuccess(membership, variables) {
      queryClient.setQueryData(
        MEMBERSHIPS_KEY,
        (list) => list && updateList(list, membership, variables),
      );
    },
    onSettled() {
      for (const queryKey of DEPENDENT_KEYS) {
        queryClient.invalidateQueries({ queryKey });
      }
    },
  });
}

export function useCreateMembership() {
  return useMembershipMutation(createMembership, (list, membership) => [
    ...list.filter(({ id }) => id !== membership.id),
    membership,
  ]);
}

/** The variables are `{id, ...changedFields}`. */
export function useUpdateMembership() {
  return useMembershipMutation(
    (client, { id, ...body }) => updateMembership(client, id, body),
    replaceMembership,
  );
}

/** A 404 means that another phone, or a request whose response was lost, has deleted it. */
async function deleteMembershipIfPresent(client, id) {
  try {
    await deleteMembership(client, id);
  } catch (error) {
    if (error.status !== 404) throw error;
  }
}

/** The variable is the membership's ID. */
export function useDeleteMembership() {
  return useMembershipMutation(deleteMembershipIfPresent, (list, _body, membershipId) =>
    list.filter(({ id }) => id !== membershipId),
  );
}
