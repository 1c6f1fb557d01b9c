/**
 * The app and a background task can run in one JavaScript runtime. They share one open account,
 * so that there is one sender of the queue and one writer of the cache.
 */
import { openAccount } from './account';
import { loadSessionStore } from '../store/sessionStore';

const entryBySessionStore = new WeakMap();

/** Resolves once the account has stopped and has no write in flight. */
function stopAccount(accountPromise) {
  return accountPromise.then(
    (account) => account.stopSync(),
    () => {},
  );
}

async function startAccount(services, sessionStore, session, previousEntry) {
  if (previousEntry) await stopAccount(previousEntry.accountPromise);
  const account = await openAccount(services, sessionStore, session);
  account.startSync();
  return account;
}

/** Opens the signed-in account, or joins it. It syncs until each holder has called `releaseAccount`. */
export function acquireAccount(services, sessionStore) {
  const { session } = sessionStore.getState();
  let entry = entryBySessionStore.get(sessionStore);
  if (entry?.token !== session.token || entry.holderCount === 0) {
    const accountPromise = startAccount(services, sessionStore, session, entry);
    entry = { token: session.token, holderCount: 0, accountPromise };
    entryBySessionStore.set(sessionStore, entry);
  }
  entry.holderCount += 1;

  async function releaseAccount() {
    entry.holderCount -= 1;
    if (entry.holderCount === 0) await stopAccount(entry.accountPromise);
  }
  return { accountPromise: entry.accountPromise, releaseAccount };
}

/**
 * Runs `task(account)` outside React, as a background task does, and resolves with its result, or
 * with null while signed out. After `await account.syncAccount()`, which never rejects, the queue
 * has been sent and the profile, memberships, catalog and states fetched, as far as the connection
 * allows. The task fetches any other query itself.
 */
export async function runWithAccount(services, task) {
  const sessionStore = await loadSessionStore(services.storage);
  if (!sessionStore.getState().session) return null;
  const { accountPromise, releaseAccount } = acquireAccount(services, sessionStore);
  try {
    return await task(await accountPromise);
  } finally {
    await releaseAccount();
  }
}
