import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { BenefitsProvider } from '../../queries/benefits';
import { AccountContext, SessionStoreContext } from '../../queries/contexts';
import { acquireAccount } from '../../queries/sharedAccount';
import { useServices } from '../../services/context';
import { loadSessionStore } from '../../store/sessionStore';

/** Returns the account, or null until it is open. A failure reaches the error boundary. */
function useSharedAccount(sessionStore) {
  const services = useServices();
  const [{ account, error }, setResult] = useState({ account: null });
  useEffect(() => {
    const { accountPromise, releaseAccount } = acquireAccount(services, sessionStore);
    accountPromise.then(
      (value) => setResult({ account: value }),
      (reason) => setResult({ error: reason }),
    );
    return () => void releaseAccount();
  }, [services, sessionStore]);
  if (error) throw error;
  return account;
}

function SignedInProvider({ sessionStore, children }) {
  const account = useSharedAccount(sessionStore);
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
  const [sessionStore, setSessionStore] = useState(null);
  useEffect(() => {
    loadSessionStore(storage).then(setSessionStore);
  }, [storage]);
  if (!sessionStore) return null;
  return (
    <SessionStoreContext value={sessionStore}>
      <SessionSwitch sessionStore={sessionStore}>{children}</SessionSwitch>
    </SessionStoreContext>
  );
}
