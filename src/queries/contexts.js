/** Access to the session store, the open account and today's date. */
import { createContext, use } from 'react';

export const SessionStoreContext = createContext(null);
export const AccountContext = createContext(null);
export const TodayContext = createContext(null);

export function useSessionStore() {
  return use(SessionStoreContext);
}

/** Returns the open account (see `openAccount`), or null while signed out. */
export function useAccount() {
  return use(AccountContext);
}

/** Returns the calendar date in the phone's time zone. It changes at midnight. */
export function useToday() {
  return use(TodayContext);
}
