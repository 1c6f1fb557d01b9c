/** State changes are persisted first, sent one at a time in order, and removed once answered. */
import { createStore } from 'zustand';

import { loadQueueRecords } from './queueRecords';
import { ApiError } from '../api/client';
import { computeRetryDelay, getRetryAfterMilliseconds } from '../domain/backoff';

/** Only the API's refusal of the change itself drops it. A 401 refuses the session. */
function isRejection(error) {
  return error instanceof ApiError && !error.isRetryable && error.status !== 401;
}

/**
 * @param {object} options
 * @param {(change) => Promise<void>} options.sendChange Must be idempotent.
 * @param {() => Promise<void>} options.freeStorage
 * @param {() => boolean} options.isForeground A loss is reported only when the member can see it.
 * @param {() => Promise<void>} options.onAnswered Called after a run of answered changes.
 * @param {(change) => void} options.onRejected Called for a change that was rolled back.
 * @param {() => void} options.onWriteFailed The change is then queued in memory only.
 * @param {(recordCount: number) => void} options.onUnreadable
 */
export async function loadMutationQueue({
  accountStorage,
  sendChange,
  freeStorage,
  isForeground,
  onAnswered,
  onRejected,
  onWriteFailed,
  onUnreadable,
}) {
  const records = await loadQueueRecords(accountStorage, freeStorage);
  const unreadableCount = isForeground() ? await records.countNewUnreadableRecords() : 0;
  if (unreadableCount > 0) onUnreadable(unreadableCount);
  const store = createStore(() => ({ changes: records.changes }));
  const getChanges = () => store.getState().changes;
  const unstoredChanges = new Set();
  let lastWrite = Promise.resolve();
  let currentRun = null;
  let isStarted = false;
  let failureCount = 0;
  let retryAfterTime = 0;
  let retryTimer;

  function storeChanges(changes) {
    lastWrite = lastWrite.then(async () => {
      for (const change of changes) {
        await records.writeChange(change).then(
          () => unstoredChanges.delete(change),
          () => unstoredChanges.add(change),
        );
      }
    });
    return lastWrite;
  }

  function removeChange(change) {
    unstoredChanges.delete(change);
    store.setState({ changes: getChanges().filter((item) => item !== change) });
    lastWrite = lastWrite.then(() => records.removeChange(change));
    return lastWrite;
  }

  function scheduleRetry(error) {
    retryAfterTime = Date.now() + getRetryAfterMilliseconds(error);
    retryTimer = setTimeout(retryChanges, computeRetryDelay(failureCount++, error));
  }

  function retryChanges() {
    retryAfterTime = 0;
    storeChanges([...unstoredChanges]);
    startRun();
  }

  /** Returns false if `change` stays in the queue. */
  async function attemptChange(change) {
    await lastWrite;
    if (!isStarted) return false;
    const [{ status, reason: error }] = await Promise.allSettled([sendChange(change)]);
    // A stopped queue may have been loaded again, and its records are then no longer its own.
    if (!isStarted) return false;
    if (status === 'rejected' && !(isRejection(error) && isForeground())) {
      scheduleRetry(error);
      return false;
    }
    failureCount = 0;
    if (status === 'rejected') onRejected(change);
    await removeChange(change);
    return true;
  }

  async function sendUntilFailure() {
    let answeredCount = 0;
    while (getChanges().length > 0 && (await attemptChange(getChanges()[0]))) answeredCount += 1;
    currentRun = null;
    if (answeredCount > 0 && isStarted) await onAnswered();
  }

  async function startRun() {
    const isThrottled = Date.now() < retryAfterTime;
    if (!currentRun && isStarted && !isThrottled && getChanges().length > 0) {
      clearTimeout(retryTimer);
      currentRun = sendUntilFailure();
    }
    await currentRun;
  }

  return {
    store,
    /** Skips the backoff but not a Retry-After. Resolves when the queue is empty or has to wait. */
    sendChanges() {
      failureCount = 0;
      return startRun();
    },
    /** @param {import('../domain/stateChanges').StateChange} change */
    async enqueueChange(change) {
      store.setState({ changes: [...getChanges(), change] });
      await storeChanges([change]);
      if (unstoredChanges.has(change)) onWriteFailed();
      startRun();
    },
    startSending() {
      isStarted = true;
    },
    stopSending() {
      isStarted = false;
      clearTimeout(retryTimer);
    },
    waitForWrites: () => lastWrite,
  };
}
