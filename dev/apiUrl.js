const DEVELOPMENT_API_PORT = 5050;

/** The development API runs on the computer that serves the bundle. */
export function getDevelopmentApiUrl(bundleHostname) {
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${bundleHostname}:${DEVELOPMENT_API_PORT}`;
}
