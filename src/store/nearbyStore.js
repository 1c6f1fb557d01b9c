import { create } from 'zustand';

/** The privileges within 5 km in the last Nearby result. It is never persisted. */
export const useNearbyStore = create(() => ({ privilegeIds: new Set() }));
