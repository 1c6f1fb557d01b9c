/** Onboarding progress is stored on the phone, so it survives a restart and needs no connection. */
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOffline } from './connection';
import { useAccount } from './contexts';
import { useProfile, useSaveProfile } from './profile';

const PROGRESS_KEY = ['onboardingProgress'];
const RECORD_NAME = 'onboarding';
const FORMAT_VERSION = 1;
const INITIAL_PROGRESS = { stepIndex: 0, isFinished: false };

async function readProgress(accountStorage) {
  const record = await accountStorage.readRecord(RECORD_NAME).catch(() => null);
  return record?.formatVersion === FORMAT_VERSION ? record.progress : INITIAL_PROGRESS;
}

/** Returns `{stepIndex, isFinished}`. It is undefined until read, and is read only if needed. */
export function useOnboardingProgress() {
  const { accountStorage } = useAccount();
  const { isOnboarded } = useProfile();
  return useQuery({
    queryKey: PROGRESS_KEY,
    queryFn: () => readProgress(accountStorage),
    enabled: !isOnboarded,
    staleTime: 'static',
  }).data;
}

export function useUpdateOnboardingProgress() {
  const { accountStorage, queryClient } = useAccount();
  return function updateProgress(changes) {
    const progress = queryClient.setQueryData(PROGRESS_KEY, (old) => ({ ...old, ...changes }));
    // A failed write only repeats a step at the next start.
    accountStorage
      .writeRecord(RECORD_NAME, { formatVersion: FORMAT_VERSION, progress })
      .catch(() => {});
  };
}

/**
 * Returns "unknown", "required" or "finished", and tells the server of a finish that its profile
 * lacks: at once, at each start and on each reconnect.
 */
export function useOnboardingStatus() {
  const { isOnboarded } = useProfile();
  const progress = useOnboardingProgress();
  const isOffline = useIsOffline();
  const { mutate: saveProfile } = useSaveProfile();
  const isUnreported = Boolean(progress?.isFinished) && !isOnboarded;

  useEffect(() => {
    if (isUnreported && !isOffline) saveProfile({ isOnboarded: true });
  }, [isUnreported, isOffline, saveProfile]);

  if (isOnboarded || isUnreported) return 'finished';
  return progress ? 'required' : 'unknown';
}
