export function createFakeHaptics() {
  const signals = [];
  return { signals, signalSuccess: async () => void signals.push('success') };
}
