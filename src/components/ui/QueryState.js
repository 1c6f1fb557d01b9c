import { useState } from 'react';

import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';
import { describeError, NEEDS_CONNECTION_MESSAGE } from '../../text/errors';

/** Returns `[isRunning, run]` for an async function, such as a refetch that the user asked for. */
export function useAsyncAction(asyncFunction) {
  const [isRunning, setIsRunning] = useState(false);
  async function runAction() {
    setIsRunning(true);
    try {
      await asyncFunction();
    } finally {
      setIsRunning(false);
    }
  }
  return [isRunning, runAction];
}

export function ErrorState({ error, onRetry }) {
  const [isRetrying, retry] = useAsyncAction(onRetry);
  const action = {
    label: 'Retry',
    icon: 'refresh',
    variant: 'secondary',
    isLoading: isRetrying,
    onPress: retry,
  };
  return error.isConnectionError ? (
    <EmptyState
      icon="cloud-offline-outline"
      tone="neutral"
      title={NEEDS_CONNECTION_MESSAGE}
      message="Check your signal or Wi-Fi, then try again."
      action={action}
    />
  ) : (
    <EmptyState
      icon="alert-circle-outline"
      tone="urgent"
      title="This didn't load"
      message={describeError(error)}
      action={action}
    />
  );
}

/** What to show while `query` has no data: its error with Retry, or else `skeleton`. */
export function QueryState({ query, skeleton = <Skeleton /> }) {
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
}
