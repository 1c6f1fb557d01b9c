const HTTPS_URL_PATTERN = /^https:\/\/[^\s/]+\S*$/;

/** Returns `apiUrl`, or throws: every request carries the session token, so it needs TLS. */
export function requireHttpsApiUrl(apiUrl) {
  if (HTTPS_URL_PATTERN.test(apiUrl)) return apiUrl;
  const actualValue = apiUrl ? `"${apiUrl}"` : 'not set';
  throw new Error(
    `EXPO_PUBLIC_API_URL must be an https:// URL when the app is built, but it was ${actualValue}.`,
  );
}
