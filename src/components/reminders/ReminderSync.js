import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { refetchResources } from '../../queries/accountSync';
import { useAccount } from '../../queries/contexts';
import { useNotificationPermission } from '../../queries/notificationPermission';
import { writeNotifications } from '../../queries/notificationWriter';
import { useIsOnboardedElsewhere } from '../../queries/onboarding';
import { useInstallationRegistration, useReminders } from '../../queries/reminders';
import { useServices } from '../../services/context';
import { showToast } from '../../store/toastStore';

const WRITE_ERROR_MESSAGE =
  "Some reminders couldn't be set. We'll try again next time you open the app.";

/** Asks once there is something to remind of. A member who declined in onboarding is not asked. */
function usePermissionRequest(reminders, permissionStatus) {
  const { notifications } = useServices();
  const isOnboardedElsewhere = useIsOnboardedElsewhere();
  const isRequestDue =
    isOnboardedElsewhere && permissionStatus === 'undetermined' && reminders?.length > 0;
  useEffect(() => {
    if (isRequestDue) notifications.requestPermission();
  }, [isRequestDue, notifications]);
}

function useNotificationMirror(reminders, permissionStatus) {
  const services = useServices();
  const account = useAccount();
  useEffect(() => {
    if (!reminders || !permissionStatus) return undefined;
    const rebuildNotifications = () =>
      writeNotifications(services, account, reminders).catch(() =>
        showToast({ message: WRITE_ERROR_MESSAGE, isError: true }),
      );
    rebuildNotifications();
    // With unchanged reminders, the dates that have passed still free slots for later ones.
    return services.device.subscribeToForeground(
      (isForeground) => isForeground && rebuildNotifications(),
    );
  }, [services, account, reminders, permissionStatus]);
}

function useNotificationTaps() {
  const { notifications } = useServices();
  const navigation = useNavigation();
  useEffect(
    () =>
      notifications.subscribeToTaps(({ privilegeId }) => {
        if (privilegeId) navigation.navigate('PrivilegeDetail', { privilegeId });
        else navigation.navigate('ReminderInbox', { tab: 'past' });
      }),
    [notifications, navigation],
  );
}

/** The phone has already shown the reminder, so `pushGateway` is an optional service. */
function useReminderEvents() {
  const { pushGateway } = useServices();
  const { session, queryClient, subscribeToReminders } = useAccount();
  useEffect(
    () =>
      subscribeToReminders(({ title, body, fireAt }) => {
        refetchResources(queryClient, ['reminders']);
        pushGateway?.send(session.profile.id, title, body, fireAt);
      }),
    [pushGateway, session, queryClient, subscribeToReminders],
  );
}

/** Mount it after the member's stack, so that a tap from a cold start finds its screen. */
export function ReminderSync() {
  const { data: reminders } = useReminders();
  const { status: permissionStatus } = useNotificationPermission();
  usePermissionRequest(reminders, permissionStatus);
  useNotificationMirror(reminders, permissionStatus);
  useNotificationTaps();
  useReminderEvents();
  useInstallationRegistration();
  return null;
}
