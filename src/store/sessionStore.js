import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const STORAGE_KEY = 'session';
const FORMAT_VERSION = 1;

/** Returns a store whose `session` is `{token, profile}`, or null while signed out. */
function createSessionStore(storage) {
  return createStore(
    persist(
      (set) => ({
        session: null,
        startSession: (session) => set({ session }),
        endSession: () => set({ session: null }),
      }),
      {
        name: STORAGE_KEY,
        version: FORMAT_VERSION,
        storage: createJSONStorage(() => storage),
        partialize: ({ session }) => ({ session }),
        skipHydration: true,
      },
    ),
  );
}

export async function loadSessionStore(storage) {
  const store = createSessionStore(storage);
  await store.persist.rehydrate();
  return store;
}
