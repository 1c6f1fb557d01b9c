import { useEffect, useState } from 'react';

import { useServices } from '../services/context';

/**
 * Returns the notification permission, which is null until it is read. It follows a request made
 * anywhere in the app, and a change in the system settings.
 */
export function useNotificationPermission() {
  const { device, notifications } = useServices();
  const [status, setStatus] = useState(null);

  useEffect(() => {
    const updateStatus = () => notifications.getPermission().then(setStatus);
    updateStatus();
    const unsubscribeFunctions = [
      device.subscribeToForeground(updateStatus),
      notifications.subscribeToPermissionRequests(updateStatus),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [device, notifications]);

  const isBlocked = status === 'blocked';
  return {
    status,
    isOff: status !== null && status !== 'granted',
    isBlocked,
    enableNotifications: () =>
      isBlocked ? device.openSystemSettings() : notifications.requestPermission(),
  };
}
