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

/** Returns `{stepIndex, isFinished}` for this phone, or undefined until it is read. */
export function useOnboardingProgress() {
  const { accountStorage } = useAccount();
  return useQuery({
    queryKey: PROGRESS_KEY,
    queryFn: () => readProgress(accountStorage),
    staleTime: 'static',
  }).data;
}

/** True after a sign-in on another phone or a reinstall, where onboarding asks for no permission. */
export function useIsOnboardedElsewhere() {
  const { isOnboarded } = useProfile();
  return useOnboardingProgress()?.isFinished === false && isOnboarded;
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
