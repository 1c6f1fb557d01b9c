import { requireHttpsApiUrl } from './apiUrl';

test.each(['https://api.example.com', 'https://example.com:8443/api'])('%s is accepted', (url) => {
  expect(requireHttpsApiUrl(url)).toBe(url);
});

test.each([undefined, '', 'http://api.example.com', 'api.example.com', 'https://'])(
  '%j is refused with an error that names the variable',
  (url) => {
    expect(() => requireHttpsApiUrl(url)).toThrow('EXPO_PUBLIC_API_URL must be an https:// URL');
  },
);
