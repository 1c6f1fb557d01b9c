import { useSaveProfile } from '../../queries/profile';
import { useServices } from '../../services/context';
import { describeError, NEEDS_CONNECTION_MESSAGE } from '../../text/errors';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ErrorBanner } from '../ui/ErrorBanner';

const TURN_ON_TITLE = "Turn on location to see what's near you";
const PRIVACY_MESSAGE = "It's used only while this tab is open, and never stored.";

/** @param status That of `useDevicePosition`, other than `ready`, or `offline`. */
export function LocationBanner({ status, onRefresh }) {
  const { device, location } = useServices();
  const saveProfile = useSaveProfile();

  async function requestPermission() {
    await location.requestPermission();
    onRefresh();
  }

  const permissionBanner = {
    title: TURN_ON_TITLE,
    message: PRIVACY_MESSAGE,
    action: { label: 'Allow location', onPress: requestPermission },
  };
  const { action, ...bannerProps } = {
    locating: { tone: 'accent', title: 'Finding your location…', message: PRIVACY_MESSAGE },
    undetermined: { ...permissionBanner, tone: 'accent' },
    denied: permissionBanner,
    blocked: {
      ...permissionBanner,
      action: { label: 'Open Settings', onPress: () => device.openSystemSettings() },
    },
    disabled: {
      title: 'Location is off in your Perkbell settings',
      message: PRIVACY_MESSAGE,
      action: {
        label: 'Turn on location',
        isLoading: saveProfile.isPending,
        onPress: () => saveProfile.mutate({ locationEnabled: true }),
      },
    },
    services_off: {
      title: "Your phone's location is switched off",
      message: "Switch on Location in your phone's settings, then come back.",
      action: { label: 'Try again', onPress: onRefresh },
    },
    no_fix: {
      title: "We couldn't find your location",
      message: 'Turning on Wi-Fi or stepping outside usually helps.',
      action: { label: 'Try again', onPress: onRefresh },
    },
    offline: {
      tone: 'neutral',
      icon: 'cloud-offline-outline',
      title: NEEDS_CONNECTION_MESSAGE,
      message: "Nearby works again as soon as you're back online.",
    },
  }[status];

  return (
    <>
      <Banner icon="navigate-circle" {...bannerProps}>
        {action && <Button isCompact {...action} />}
      </Banner>
      <ErrorBanner message={saveProfile.error && describeError(saveProfile.error)} />
    </>
  );
}
