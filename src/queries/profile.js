import { useMutation, useQuery } from '@tanstack/react-query';

import { useAccount } from './contexts';
import { fetchProfile, updateProfile } from '../api/profile';

export const PROFILE_KEY = ['profile'];

export function buildProfileQuery({ client, session }) {
  return {
    queryKey: PROFILE_KEY,
    queryFn: () => fetchProfile(client),
    initialData: session.profile,
    initialDataUpdatedAt: 0,
    meta: { isPersisted: true },
  };
}

/** Always has a value: sign-in delivers the first one. */
export function useProfile() {
  return useQuery(buildProfileQuery(useAccount())).data;
}

export function useUpdateProfile() {
  const { client, queryClient } = useAccount();
  return useMutation({
    mutationFn: (body) => updateProfile(client, body),
    scope: { id: 'profile' },
    async onSuccess(profile) {
      await queryClient.cancelQueries({ queryKey: PROFILE_KEY });
      queryClient.setQueryData(PROFILE_KEY, profile);
      queryClient.invalidateQueries({ queryKey: ['reminders'] });
    },
  });
}
