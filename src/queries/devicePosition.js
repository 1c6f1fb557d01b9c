import { useEffect, useState, useSyncExternalStore } from 'react';

import { useProfile } from './profile';
import { estimateDistanceKm } from '../domain/geography';
import { useServices } from '../services/context';

/** A smaller move is within the error of a fix, and would only reload the list. */
const MIN_MOVE_KM = 0.05;

const LOCATING_READING = { status: 'locating', position: null };
const DISABLED_READING = { status: 'disabled', position: null };
const NO_FIX_READING = { status: 'no_fix', position: null };

async function readPosition(location, signal) {
  // iOS reports the permission as denied while services are off, so services come first.
  if (!(await location.hasServicesEnabled())) return { status: 'services_off', position: null };
  const permission = await location.getPermission();
  if (permission !== 'granted') return { status: permission, position: null };
  const position = signal.aborted ? null : await location.getPosition(signal);
  return position ? { status: 'ready', position } : NO_FIX_READING;
}

function mergeReading(previousReading, reading) {
  const isStationary =
    previousReading.position &&
    reading.position &&
    estimateDistanceKm(previousReading.position, reading.position) < MIN_MOVE_KM;
  return isStationary ? previousReading : reading;
}

/**
 * Reads the position once each time that `isActive`, the foreground and the profile's
 * `locationEnabled` all become true, and aborts the read when one becomes false.
 *
 * Returns `{status, position, refreshPosition}`. `status` is `locating`, `ready`, `disabled`,
 * `services_off`, `no_fix`, or a permission status other than `granted`.
 */
export function useDevicePosition(isActive) {
  const { device, location } = useServices();
  const { locationEnabled } = useProfile();
  const isForeground = useSyncExternalStore(device.subscribeToForeground, device.isForeground);
  const [reading, setReading] = useState(LOCATING_READING);
  const [refreshCount, setRefreshCount] = useState(0);
  const isReadAllowed = isActive && isForeground && locationEnabled;
  if (!locationEnabled && reading !== LOCATING_READING) setReading(LOCATING_READING);

  useEffect(() => {
    if (!isReadAllowed) return undefined;
    const controller = new AbortController();
    readPosition(location, controller.signal)
      .catch(() => NO_FIX_READING)
      .then((result) => {
        if (!controller.signal.aborted) setReading((previous) => mergeReading(previous, result));
      });
    return () => controller.abort();
  }, [location, isReadAllowed, refreshCount]);

  function refreshPosition() {
    setReading((previous) => (previous.position ? previous : LOCATING_READING));
    setRefreshCount((count) => count + 1);
  }

  return { ...(locationEnabled ? reading : DISABLED_READING), refreshPosition };
}
