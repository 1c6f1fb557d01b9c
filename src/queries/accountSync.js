/** Decides when an open account syncs: at start, on foreground, on reconnection and on a signal. */
import { QueryObserver } from '@tanstack/react-query';

import { buildCatalogQuery } from './catalog';
import { buildMembershipsQuery } from './memberships';
import { buildProfileQuery, PROFILE_KEY } from './profile';
import { buildStatesQuery } from './states';
import { fetchProfile, updateProfile } from '../api/profile';
import { createMemberSocket } from '../api/socket';
import { computeRetryDelay } from '../domain/backoff';

/** The names that the server signals. Each is the first segment of its query keys. */
export const SYNCED_RESOURCES = ['catalog', 'memberships', 'states', 'profile', 'reminders'];

const QUERY_BUILDERS = [
  buildProfileQuery,
  buildMembershipsQuery,
  buildCatalogQuery,
  buildStatesQuery,
];
// The first probe follows the retries of the request that failed.
const INITIAL_PROBE_FAILURE_COUNT = 3;

/**
 * Refetches each resource after its fetch in flight, which may predate the change. A burst of
 * calls then costs one more fetch, and cannot keep restarting a slow one.
 */
export async function refetchResources(queryClient, resources) {
  const options = { cancelRefetch: false };
  await Promise.all(
    resources.map(async (resource) => {
      const queryKey = [resource];
      await queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' }, options);
      await queryClient.invalidateQueries({ queryKey }, options);
    }),
  );
}

export function createAccountSync(services, account) {
  const { device, network } = services;
  const { session, client, queryClient, connectionStore, queue } = account;
  const reminderListeners = new Set();
  let cleanUpFunctions = [];
  let isStarted = false;
  let probeFailureCount = INITIAL_PROBE_FAILURE_COUNT;
  let probeTimer = null;

  const socket = createMemberSocket(network, {
    url: client.getUri({ url: '/socket.io' }),
    token: session.token,
    // Signals sent before the connection opened were lost.
    onConnect: () => exchangeChanges(refetchResources(queryClient, SYNCED_RESOURCES)),
    // This never reports the time zone, or phones in two zones would signal each other forever.
    onRefetch: (resources) => refetchResources(queryClient, resources),
    onReminder: (reminder) => reminderListeners.forEach((listener) => listener(reminder)),
    // The request's 401 tells whether the session ended or the account was deleted.
    onRefused: probeServer,
  });

  function isOnlineInForeground() {
    return isStarted && connectionStore.getState().isConnected && device.isForeground();
  }

  function probeServer() {
    return fetchProfile(client).then(
      () => true,
      () => false,
    );
  }

  async function syncIfServerResponds() {
    probeTimer = null;
    if (!isOnlineInForeground()) return;
    if (await probeServer()) await syncAccount();
    else scheduleProbe();
    if (probeTimer === null) probeFailureCount = INITIAL_PROBE_FAILURE_COUNT;
  }

  /** The network reports no change when the server comes back, so the phone has to ask. */
  function scheduleProbe(error) {
    if (probeTimer !== null || !isOnlineInForeground()) return;
    probeTimer = setTimeout(syncIfServerResponds, computeRetryDelay(probeFailureCount++, error));
  }

  async function reportTimeZone() {
    const timeZone = device.getTimeZone();
    const { status, data: profile } = queryClient.getQueryState(PROFILE_KEY) ?? {};
    if (!isStarted || status !== 'success' || profile.timeZone === timeZone) return;
    await updateProfile(client, { timeZone }).then(
      () => refetchResources(queryClient, ['profile', 'reminders']),
      // The next sync reports it again.
      () => {},
    );
  }

  async function exchangeChanges(refetchPromise) {
    socket.setSocketEnabled(isOnlineInForeground());
    await Promise.all([queue.sendChanges(), refetchPromise]);
    await reportTimeZone();
  }

  /** Sends waiting changes, refetches what is in use and reports the time zone. It never rejects. */
  function syncAccount() {
    return exchangeChanges(queryClient.invalidateQueries());
  }

  function handleActivityChange(isActive) {
    if (isActive) syncAccount();
    else socket.setSocketEnabled(false);
  }

  function handleConnectionChange(isConnected) {
    if (isConnected === connectionStore.getState().isConnected) return;
    connectionStore.setState({ isConnected });
    handleActivityChange(isConnected);
  }

  function startSync() {
    isStarted = true;
    cleanUpFunctions = [
      network.subscribeToConnection(handleConnectionChange),
      device.subscribeToForeground(handleActivityChange),
      // These observers keep the member's data in sync without a React tree.
      ...QUERY_BUILDERS.map((buildQuery) =>
        new QueryObserver(queryClient, buildQuery(account)).subscribe(() => {}),
      ),
    ];
    queue.startSending();
    exchangeChanges(queryClient.refetchQueries({ type: 'active' }, { cancelRefetch: false }));
  }

  function stopSync() {
    isStarted = false;
    clearTimeout(probeTimer);
    socket.setSocketEnabled(false);
    queue.stopSending();
    cleanUpFunctions.splice(0).forEach((cleanUp) => cleanUp());
  }

  /** Calls `listener({title, body, fireAt})` for each reminder. Returns the function that stops it. */
  function subscribeToReminders(listener) {
    reminderListeners.add(listener);
    return () => void reminderListeners.delete(listener);
  }

  return { startSync, stopSync, syncAccount, scheduleProbe, subscribeToReminders };
}
