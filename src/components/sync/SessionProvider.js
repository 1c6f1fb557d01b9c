import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { openAccount } from '../../queries/account';
import { BenefitsProvider } from '../../queries/benefits';
import { AccountContext, SessionStoreContext } from '../../queries/contexts';
import { useServices } from '../../services/context';
import { loadSessionStore } from '../../store/sessionStore';

/** Returns the result of `loadValue`, or null until it resolves. A failure reaches the error boundary. */
function useLoadedValue(loadValue) {
  const [result, setResult] = useState({ value: null });
  const [loadOnce] = useState(() => loadValue);
  useEffect(() => {
    loadOnce().then(
      (value) => setResult({ value }),
      (error) => setResult({ error }),
    );
  }, [loadOnce]);
  if (result.error) throw result.error;
  return result.value;
}

function SignedInProvider({ sessionStore, children }) {
  const services = useServices();
  const account = useLoadedValue(() => openAccount(services, sessionStore));

  useEffect(() => {
    if (!account) return undefined;
    account.startSync();
    return () => {
      account.stopSync();
      account.queryClient.clear();
    };
  }, [account]);

  if (!account) return null;
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>
        <BenefitsProvider>{children}</BenefitsProvider>
      </QueryClientProvider>
    </AccountContext>
  );
}

function SignedOutProvider({ children }) {
  const [queryClient] = useState(
    () =>
      new QueryClient({
        defaultOptions: {
          queries: { networkMode: 'always', retry: false, gcTime: 0 },
          mutations: { networkMode: 'always', gcTime: 0 },
        },
      }),
  );
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

function SessionSwitch({ sessionStore, children }) {
  const token = useStore(sessionStore, (state) => state.session?.token);
  return token ? (
    <SignedInProvider key={token} sessionStore={sessionStore}>
      {children}
    </SignedInProvider>
  ) : (
    <SignedOutProvider>{children}</SignedOutProvider>
  );
}

/** Renders `children` once the stored session and its cache are read, and anew for each session. */
export function SessionProvider({ children }) {
  const { storage } = useServices();
  const sessionStore = useLoadedValue(() => loadSessionStore(storage));
  if (!sessionStore) return null;
  return (
    <SessionStoreContext value={sessionStore}>
      <SessionSwitch sessionStore={sessionStore}>{children}</SessionSwitch>
    </SessionStoreContext>
  );
}
