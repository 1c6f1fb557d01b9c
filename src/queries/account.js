/** Everything that lives for as long as one member is signed in. It needs no React tree. */
import { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand';

import { createAccountSync, refetchResources, SYNCED_RESOURCES } from './accountSync';
import { CATALOG_KEY } from './catalog';
import { sendQueuedChange } from './queuedChanges';
import { revokeSession } from '../api/auth';
import { createApiClient } from '../api/client';
import { computeRetryDelay } from '../domain/backoff';
import { createAccountStorage } from '../store/accountStorage';
import { loadMutationQueue } from '../store/mutationQueue';
import { useNearbyStore } from '../store/nearbyStore';
import { createQueryPersistence } from '../store/queryPersistence';
import { hideToast, showToast, useToastStore } from '../store/toastStore';
import {
  describeRejectedChange,
  describeUnreadableChanges,
  STORAGE_FULL_MESSAGE,
} from '../text/sync';

const MAX_RETRY_COUNT = 2;
// Past this Retry-After, a screen shows the error instead of its skeleton.
const MAX_RETRY_AFTER_SECONDS = 10;
const STALE_TIME_MILLISECONDS = 60_000;

function createQueryClient(connectionStore) {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // A call fails while offline, and is not paused, so that a screen can say so.
        networkMode: 'always',
        staleTime: STALE_TIME_MILLISECONDS,
        retry: (failureCount, error) =>
          Boolean(error.isRetryable) &&
          failureCount < MAX_RETRY_COUNT &&
          (error.retryAfterSeconds ?? 0) <= MAX_RETRY_AFTER_SECONDS &&
          connectionStore.getState().isConnected,
        retryDelay: computeRetryDelay,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

function loadAccountQueue(device, { accountStorage, client, queryClient, persistence }) {
  const showError = (message) => showToast({ message, isError: true });
  return loadMutationQueue({
    accountStorage,
    async sendChange(change) {
      await sendQueuedChange(client, queryClient, change);
      // The stored cache has to hold the change before the queue drops it.
      await persistence.waitForWrites();
    },
    freeStorage: persistence.clearCache,
    isForeground: device.isForeground,
    onAnswered: () => refetchResources(queryClient, ['states', 'reminders']),
    onRejected({ body, privilege }) {
      // To the member, opening an offer is not a change.
      if (!body.offerClickEvent) showError(describeRejectedChange(privilege));
    },
    onWriteFailed: () => showError(STORAGE_FULL_MESSAGE),
    onUnreadable: (recordCount) => showError(describeUnreadableChanges(recordCount)),
  });
}

/**
 * Reads the cache and the queue of `session`. Two accounts on one storage would both send the
 * queue, so only ./sharedAccount calls this: a background task uses its `runWithAccount`.
 */
export async function openAccount(services, sessionStore, session) {
  const connectionStore = createStore(() => ({ isConnected: true, isServerReachable: true }));
  const queryClient = createQueryClient(connectionStore);
  const accountStorage = createAccountStorage(services.storage, session.profile.id);
  const persistence = createQueryPersistence(accountStorage, queryClient, {
    catalogKey: CATALOG_KEY,
    essentialResources: SYNCED_RESOURCES,
  });
  const client = createApiClient(services, { token: session.token, onSettled: handleSettled });
  let closePromise = null;
  let isStopped = false;

  const [queue] = await Promise.all([
    loadAccountQueue(services.device, { accountStorage, client, queryClient, persistence }),
    persistence.restoreQueries(),
  ]);
  const stopPersisting = persistence.startPersisting();
  const account = { session, client, queryClient, accountStorage, connectionStore, queue };
  const sync = createAccountSync(services, account);

  function handleSettled(error) {
    // The session may be open again, and that account has to be the one that closes it.
    if (isStopped && !closePromise) return;
    connectionStore.setState({ isServerReachable: !error?.isConnectionError });
    if (error?.isConnectionError || error?.status === 503) sync.scheduleProbe(error);
    if (error?.status === 401) closeAccount({ isErased: error.code === 'account_deleted' });
  }

  async function stopWriters() {
    sync.stopSync();
    stopPersisting();
    await queue.waitForWrites();
    await persistence.waitForWrites();
  }

  /** Stops the account for good. Resolves when it has no write in flight. */
  async function stopSync() {
    isStopped = true;
    await stopWriters();
    await closePromise;
    queryClient.clear();
  }

  async function endSession() {
    const writersPromise = stopWriters();
    useNearbyStore.setState(useNearbyStore.getInitialState(), true);
    // An Undo would otherwise still reach this account's queue.
    if (useToastStore.getState().toast?.action) hideToast();
    // One failing step must not leave the data of the others behind.
    await Promise.allSettled(
      [
        () => sessionStore.getState().endSession(),
        () => writersPromise.then(persistence.clearCache),
        () => services.notifications.clearNotifications(),
        () => services.sharing.removeSharedFiles(),
      ].map(async (runStep) => runStep()),
    );
  }

  /** Ends the session on this phone. The queue stays for the next sign-in unless `isErased`. */
  async function closeAccount({ isErased = false } = {}) {
    if (sessionStore.getState().session?.token === session.token) closePromise = endSession();
    await closePromise;
    if (isErased) await accountStorage.eraseAccount();
  }

  async function signOut() {
    await closeAccount();
    // Signing out works offline: the token is gone from the phone, and its session expires.
    await revokeSession(client).catch(() => {});
  }

  const { startSync, syncAccount, subscribeToReminders } = sync;
  return {
    ...account,
    startSync,
    stopSync,
    syncAccount,
    subscribeToReminders,
    closeAccount,
    signOut,
  };
}
