import { createListenerSet } from './listeners';

export function createFakeDevice({
  timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone,
  isForeground = true,
} = {}) {
  const { addListener, callListeners } = createListenerSet();
  const device = {
    appVersion: '1.0.0',
    generateId: () => crypto.randomUUID(),
    getTimeZone: () => device.timeZone,
    getRegionCode: () => 'US',
    openSystemSettings: async () => void (device.systemSettingsOpenCount += 1),
    isForeground: () => isForeground,
    subscribeToForeground: addListener,

    timeZone,
    systemSettingsOpenCount: 0,
    setForeground(value) {
      isForeground = value;
      callListeners(value);
    },
  };
  return device;
}
