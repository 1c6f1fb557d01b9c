import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const STORAGE_KEY = 'session';
const FORMAT_VERSION = 1;

const storeByStorage = new WeakMap();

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

async function hydrateStore(store) {
  await store.persist.rehydrate();
  return store;
}

/** Resolves with one store per `storage`, so that the app sees a background task's sign-out. */
export function loadSessionStore(storage) {
  if (!storeByStorage.has(storage)) {
    storeByStorage.set(storage, hydrateStore(createSessionStore(storage)));
  }
  return storeByStorage.get(storage);
}
