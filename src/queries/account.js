/** Everything that lives for as long as one member is signed in. It needs no React tree. */
import { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand';

import { sendStateChange, STATES_KEY } from './states';
import { revokeSession } from '../api/auth';
import { createApiClient } from '../api/client';
import { computeRetryDelay } from '../domain/backoff';
import { createAccountStorage } from '../store/accountStorage';
import { loadMutationQueue } from '../store/mutationQueue';
import { createQueryPersistence } from '../store/queryPersistence';
import { showToast } from '../store/toastStore';

const MAX_RETRY_COUNT = 2;
const STALE_TIME_MILLISECONDS = 60_000;

function createQueryClient(connectionStore) {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // A call fails while offline, and is not paused, so that a screen can say so.
        networkMode: 'always',
        staleTime: STALE_TIME_MILLISECONDS,
        retry: (failureCount, error) =>
          error.isRetryable &&
          failureCount < MAX_RETRY_COUNT &&
          connectionStore.getState().isConnected,
        retryDelay: computeRetryDelay,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export async function openAccount(services, sessionStore) {
  const { session, endSession } = sessionStore.getState();
  const connectionStore = createStore(() => ({ isConnected: true, isServerReachable: true }));
  const queryClient = createQueryClient(connectionStore);
  const accountStorage = createAccountStorage(services.storage, session.profile.id);
  const persistence = createQueryPersistence(accountStorage, queryClient);
  let cleanUpFunctions = [];

  const client = createApiClient(services, {
    token: session.token,
    onSettled(error) {
      connectionStore.setState({ isServerReachable: !error?.isConnectionError });
      if (error?.status === 401) closeAccount({ isErased: error.code === 'account_deleted' });
    },
  });

  await persistence.restoreQueries();
  const queue = await loadMutationQueue({
    accountStorage,
    async sendChange(change) {
      await sendStateChange(client, queryClient, change);
      await persistence.waitForWrites();
    },
    onRejected: ({ privilege }) =>
      showToast({
        message: `Your change to “${privilege.title}” couldn't be saved.`,
        isError: true,
      }),
    onDrained() {
      queryClient.invalidateQueries({ queryKey: STATES_KEY });
      queryClient.invalidateQueries({ queryKey: ['reminders'] });
    },
  });

  /** Sends waiting changes and refetches what is on screen. */
  function syncAccount() {
    queue.sendChanges();
    return queryClient.invalidateQueries();
  }

  function handleConnectionChange(isConnected) {
    const wasConnected = connectionStore.getState().isConnected;
    connectionStore.setState({ isConnected });
    if (isConnected && !wasConnected) syncAccount();
  }

  function startSync() {
    cleanUpFunctions = [
      persistence.startPersisting(),
      services.network.subscribeToConnection(handleConnectionChange),
      services.device.subscribeToForeground((isForeground) => isForeground && syncAccount()),
      queue.stopSending,
    ];
    queue.startSending();
  }

  function stopSync() {
    cleanUpFunctions.splice(0).forEach((cleanUp) => cleanUp());
  }

  /** Ends the session on this phone. The queue stays for the next sign-in unless `isErased`. */
  async function closeAccount({ isErased = false } = {}) {
    if (sessionStore.getState().session?.token !== session.token) return;
    stopSync();
    endSession();
    services.sharing.removeSharedFiles();
    await services.notifications.clearNotifications();
    await persistence.clearCache();
    if (isErased) await accountStorage.removeRecords();
  }

  async function signOut() {
    await closeAccount();
    // Signing out works offline: the token is gone from the phone, and its session expires.
    await revokeSession(client).catch(() => {});
  }

  return {
    session,
    client,
    queryClient,
    accountStorage,
    connectionStore,
    queue,
    startSync,
    stopSync,
    syncAccount,
    closeAccount,
    signOut,
  };
}
