const MAX_RECONNECTION_DELAY_MILLISECONDS = 30_000;

/**
 * Creates the member's Socket.IO connection. It is closed until `setSocketEnabled(true)`.
 *
 * @param {object} options
 * @param {string} options.url The absolute URL of the endpoint.
 * @param {() => void} options.onConnect Called after each reconnection too.
 * @param {(resources: string[]) => void} options.onRefetch
 * @param {(reminder: {title: string, body: string, fireAt: string}) => void} options.onReminder
 * @param {() => void} options.onRefused The server closed or refused it, so it will not reconnect.
 */
export function createMemberSocket(
  network,
  { url, token, onConnect, onRefetch, onReminder, onRefused },
) {
  // Socket.IO would read the path of a URL as a namespace.
  const { origin, pathname } = new URL(url);
  const socket = network.createSocket(origin, {
    path: pathname,
    transports: ['websocket'],
    auth: { token },
    autoConnect: false,
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MILLISECONDS,
  });
  socket.on('connect', onConnect);
  socket.on('refetch', ({ resources }) => onRefetch(resources));
  socket.on('reminder', onReminder);
  socket.on('disconnect', (reason) => reason === 'io server disconnect' && onRefused());
  socket.on('connect_error', () => !socket.active && onRefused());

  return {
    setSocketEnabled(isEnabled) {
      if (!isEnabled) socket.disconnect();
      else if (!socket.active) socket.connect();
    },
  };
}
