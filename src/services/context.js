import { createContext, use } from 'react';

export const ServicesContext = createContext(null);

/** Returns the adapters that the entry point passed to `App`. See `createPhoneServices`. */
export function useServices() {
  return use(ServicesContext);
}
