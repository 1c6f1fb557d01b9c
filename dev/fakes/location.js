import { createFakePermission } from './permission';

/** Downtown Portland, where the demo branches are. */
export const DEFAULT_POSITION = { lat: 45.5202, lon: -122.6742 };

/** A null `position` means no fix. While `isFixPending`, a read ends only when it is aborted. */
export function createFakeLocation({
  permission,
  position = DEFAULT_POSITION,
  isServicesEnabled = true,
  isFixPending = false,
} = {}) {
  const location = {
    ...createFakePermission(permission),
    hasServicesEnabled: async () => location.isServicesEnabled,
    async getPosition(signal) {
      location.readSignals.push(signal);
      if (!isFixPending) return location.position;
      return new Promise((resolve) => signal.addEventListener('abort', () => resolve(null)));
    },

    position,
    isServicesEnabled,
    /** The abort signal of each call of `getPosition`. */
    readSignals: [],
  };
  return location;
}
