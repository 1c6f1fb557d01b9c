/** A phone that runs the account, its cache and its queue without rendering. */
import { createFakeServices } from '../../dev/fakes';
import { createFakeStorage } from '../../dev/fakes/storage';
import { applyStateChanges } from '../../src/domain/stateChanges';
import { acquireAccount } from '../../src/queries/sharedAccount';
import { createStateActions } from '../../src/queries/stateActions';
import { STATES_KEY } from '../../src/queries/states';
import { loadSessionStore } from '../../src/store/sessionStore';

const releaseFunctions = [];

/** Call it after each test. */
export async function stopPhones() {
  await Promise.all(releaseFunctions.splice(0).map((releaseAccount) => releaseAccount()));
}

/**
 * @param {object} options Those of `createFakeServices`, and:
 * @param {object} [options.member] Signs in first. Without it, `storage` holds the session.
 * @param {object} [options.storage]
 * @param {Function} [options.interceptor] Sees the first request too.
 */
export async function startPhone(
  server,
  { member, storage = createFakeStorage(), interceptor, ...options },
) {
  const network = { sendRequest: server.sendRequest, ...options.network };
  const services = { ...createFakeServices(server.apiUrl, { ...options, network }), storage };
  if (interceptor) services.network.setInterceptor(interceptor);
  const sessionStore = await loadSessionStore(storage);
  if (member)
    sessionStore.getState().startSession({ token: member.token, profile: member.profile });
  const { accountPromise, releaseAccount } = acquireAccount(services, sessionStore);
  releaseFunctions.push(releaseAccount);
  const account = await accountPromise;
  const getChanges = () => account.queue.store.getState().changes;

  return {
    ...createStateActions(account.queue, services.device.generateId),
    services,
    account,
    getChanges,
    getSession: () => sessionStore.getState().session,
    getData: (...queryKey) => account.queryClient.getQueryData(queryKey),

    /** Returns the events that the screens would show, waiting changes included. */
    listUsageEvents() {
      const states = account.queryClient.getQueryData(STATES_KEY);
      if (!states) return [];
      const { stateByPrivilegeId } = applyStateChanges(states, getChanges());
      return Object.values(stateByPrivilegeId).flatMap((state) => state.usageEvents);
    },

    /** Kills the app once its changes are stored, whatever else is in flight, and starts it again. */
    async restartPhone(restartOptions) {
      await account.queue.waitForWrites();
      const storageCopy = createFakeStorage(new Map(storage.valueByKey));
      await account.stopSync();
      return startPhone(server, {
        ...options,
        interceptor,
        storage: storageCopy,
        ...restartOptions,
      });
    },
  };
}
