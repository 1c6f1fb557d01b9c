/**
 * Reduces an Expo permission response to `granted`, `undetermined`, `denied` (the system asks
 * again) or `blocked` (only the system settings can change it).
 */
export function readPermissionStatus({ granted, status, canAskAgain }) {
  if (granted) return 'granted';
  if (status === 'undetermined') return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}
