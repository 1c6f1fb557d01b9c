import { useMutation, useMutationState, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useWaitingChanges } from './connection';
import { useAccount, useToday } from './contexts';
import {
  changePassword,
  confirmEmail,
  fetchDataExport,
  fetchProfile,
  requestDeletion,
  requestEmailConfirmation,
  updateProfile,
} from '../api/profile';
import { applyProfileChanges } from '../domain/dateChanges';
import { useServices } from '../services/context';
import { showToast } from '../store/toastStore';
import { describeError } from '../text/errors';

export const PROFILE_KEY = ['profile'];
const OPTIMISTIC_UPDATE_KEY = ['profile', 'optimistic'];

export function buildProfileQuery({ client, session }) {
  return {
    queryKey: PROFILE_KEY,
    queryFn: () => fetchProfile(client),
    initialData: session.profile,
    initialDataUpdatedAt: 0,
    meta: { isPersisted: true },
  };
}

/** Always has a value: sign-in delivers the first one. Includes changes that are not saved yet. */
export function useProfile() {
  const savedProfile = useQuery(buildProfileQuery(useAccount())).data;
  const currentProfile = applyProfileChanges(savedProfile, useWaitingChanges());
  // Pending values stay out of the cache, so a failure needs no rollback and is never persisted.
  const pendingUpdates = useMutationState({
    filters: { mutationKey: OPTIMISTIC_UPDATE_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables,
  });
  return useMemo(
    () => Object.assign({}, currentProfile, ...pendingUpdates),
    [currentProfile, pendingUpdates],
  );
}

/** @param sendRequest Resolves with the profile. The requests run one at a time, in order. */
function useProfileMutation(sendRequest, mutationOptions) {
  const { client, queryClient } = useAccount();
  return useMutation({
    mutationFn: (body) => sendRequest(client, body),
    scope: { id: 'profile' },
    async onSuccess(profile) {
      await queryClient.cancelQueries({ queryKey: PROFILE_KEY });
      queryClient.setQueryData(PROFILE_KEY, profile);
      queryClient.invalidateQueries({ queryKey: ['reminders'] });
    },
    ...mutationOptions,
  });
}

/** For forms and background updates: the profile changes on success, and the caller handles errors. */
export function useSaveProfile() {
  return useProfileMutation(updateProfile);
}

/** For switches and chips: the profile changes at once, and a failure reverts it with a toast. */
export function useUpdateProfile() {
  return useProfileMutation(updateProfile, {
    mutationKey: OPTIMISTIC_UPDATE_KEY,
    onError: (error) =>
      showToast({ message: `Your change wasn't saved. ${describeError(error)}`, isError: true }),
  });
}

export function useConfirmEmail() {
  return useProfileMutation(confirmEmail);
}

function useAccountRequest(sendRequest) {
  const { client } = useAccount();
  return useMutation({ mutationFn: (body) => sendRequest(client, body) });
}

export function useRequestEmailConfirmation() {
  return useAccountRequest(requestEmailConfirmation);
}

export function useChangePassword() {
  return useAccountRequest(changePassword);
}

export function useShareDataExport() {
  const { sharing } = useServices();
  const today = useToday();
  return useAccountRequest(async (client) =>
    sharing.shareFile({
      name: `perkbell-data-${today}.json`,
      mimeType: 'application/json',
      content: JSON.stringify(await fetchDataExport(client), null, 2),
    }),
  );
}

/** Deletes the account on the server, then signs out and erases its records from the phone. */
export function useDeleteAccount() {
  const { client, closeAccount } = useAccount();
  return useMutation({
    mutationFn: () => requestDeletion(client),
    async onSuccess() {
      await closeAccount({ isErased: true });
      showToast({ message: 'Your account and its data have been deleted.' });
    },
  });
}
