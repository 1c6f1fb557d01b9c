/** State changes are persisted first, sent one at a time in order, and removed once answered. */
import { createStore } from 'zustand';

import { computeRetryDelay } from '../domain/backoff';

const RECORD_NAME = 'queue';
const FORMAT_VERSION = 1;

/**
 * @param {object} options
 * @param {(change) => Promise<void>} options.sendChange Rejects with an `ApiError`.
 * @param {(change, error) => void} options.onRejected Called for a change that was rolled back.
 * @param {() => void} options.onDrained
 */
export async function loadMutationQueue({ accountStorage, sendChange, onRejected, onDrained }) {
  const record = await accountStorage.readRecord(RECORD_NAME);
  const store = createStore(() => ({ changes: record?.changes ?? [] }));
  let lastWrite = Promise.resolve();
  let isStarted = false;
  let isSending = false;
  let failureCount = 0;
  let retryTimer;

  function setChanges(changes) {
    store.setState({ changes });
    const writeChanges = () =>
      accountStorage.writeRecord(RECORD_NAME, { formatVersion: FORMAT_VERSION, changes });
    lastWrite = lastWrite.then(writeChanges, writeChanges);
    return lastWrite;
  }

  /** Returns false if `change` has to be sent again. */
  async function attemptChange(change) {
    try {
      await sendChange(change);
    } catch (error) {
      if (error.isRetryable || error.status === 401) return false;
      onRejected(change, error);
    }
    return true;
  }

  async function sendChanges() {
    if (isSending || store.getState().changes.length === 0) return;
    isSending = true;
    clearTimeout(retryTimer);
    while (isStarted && store.getState().changes.length > 0) {
      await lastWrite;
      const isAnswered = await attemptChange(store.getState().changes[0]);
      if (!isStarted) break;
      if (!isAnswered) {
        retryTimer = setTimeout(sendChanges, computeRetryDelay(failureCount++));
        break;
      }
      failureCount = 0;
      await setChanges(store.getState().changes.slice(1));
    }
    isSending = false;
    if (store.getState().changes.length === 0) onDrained();
  }

  return {
    store,
    sendChanges,
    /** @param {import('../domain/stateChanges').StateChange} change */
    async enqueueChange(change) {
      await setChanges([...store.getState().changes, change]);
      sendChanges();
    },
    startSending() {
      isStarted = true;
      sendChanges();
    },
    stopSending() {
      isStarted = false;
      clearTimeout(retryTimer);
    },
  };
}
