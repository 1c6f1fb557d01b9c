import { useStore } from 'zustand';

import { useAccount } from './contexts';

/** True without a network, and when the last request got no response. */
export function useIsOffline() {
  return useStore(
    useAccount().connectionStore,
    (state) => !state.isConnected || !state.isServerReachable,
  );
}

export function useWaitingChanges() {
  return useStore(useAccount().queue.store, (state) => state.changes);
}
