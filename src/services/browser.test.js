import { fetch } from 'expo/fetch';

import { browser } from './browser';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('expo-web-browser', () => ({}));

const PAGE_URL = 'https://larkfield.example/offer';

test('a probe sends no cookie and no header', async () => {
  fetch.mockResolvedValue({ status: 200 });

  await browser.probePage(PAGE_URL);

  expect(fetch).toHaveBeenLastCalledWith(PAGE_URL, {
    credentials: 'omit',
    signal: expect.anything(),
  });
});

test('a probe resolves with the status of the response', async () => {
  fetch.mockResolvedValue({ status: 410 });

  expect(await browser.probePage(PAGE_URL)).toBe(410);
});

test('a probe without a response resolves with null', async () => {
  fetch.mockRejectedValue(new Error('The connection was refused.'));

  expect(await browser.probePage(PAGE_URL)).toBeNull();
});
