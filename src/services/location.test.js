import * as Location from 'expo-location';

import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getLastKnownPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const FIX = { coords: { latitude: 45.5, longitude: -122.6 } };

async function startRead(recentFix = null) {
  jest.useFakeTimers();
  const subscription = { remove: jest.fn() };
  const controller = new AbortController();
  Location.getLastKnownPositionAsync.mockResolvedValue(recentFix);
  Location.watchPositionAsync.mockReset().mockResolvedValue(subscription);
  const position = location.getPosition(controller.signal);
  await jest.advanceTimersByTimeAsync(0);
  return { position, subscription, controller };
}

test('a recent fix is returned without a subscription', async () => {
  const { position } = await startRead(FIX);

  expect(await position).toEqual({ lat: 45.5, lon: -122.6 });
  expect(Location.watchPositionAsync).not.toHaveBeenCalled();
});

test('the first new fix is returned and ends the subscription', async () => {
  const { position, subscription } = await startRead();
  const [, reportFix] = Location.watchPositionAsync.mock.lastCall;

  reportFix(FIX);

  expect(await position).toEqual({ lat: 45.5, lon: -122.6 });
  expect(subscription.remove).toHaveBeenCalled();
});

test.each([
  ['the timeout', () => jest.runAllTimers()],
  ['an abort', (controller) => controller.abort()],
])('%s gives null and ends the subscription', async (_name, endRead) => {
  const { position, subscription, controller } = await startRead();

  endRead(controller);

  expect(await position).toBeNull();
  expect(subscription.remove).toHaveBeenCalled();
});
