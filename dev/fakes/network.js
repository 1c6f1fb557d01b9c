import axios, { AxiosError, getAdapter } from 'axios';
import { io } from 'socket.io-client';

import { createListenerSet } from './listeners';

/** Has the members of a Socket.IO client that the app uses, and opens no connection. */
function createFakeSocket(subscribeToEvents) {
  const socket = {
    active: false,
    connect: () => void (socket.active = true),
    disconnect: () => void (socket.active = false),
    on: (eventName, listener) =>
      subscribeToEvents(
        (name, payload) => socket.active && name === eventName && listener(payload),
      ),
  };
  return socket;
}

/**
 * Passes requests to `sendRequest` until `setConnected(false)` turns airplane mode on. The socket
 * reaches the server only with `hasRealSocket`.
 */
export function createFakeNetwork({
  isConnected = true,
  hasRealSocket = false,
  sendRequest = getAdapter(axios.defaults.adapter),
} = {}) {
  const { addListener, callListeners } = createListenerSet();
  const socketEvents = createListenerSet();
  const sockets = [];
  let interceptRequest = (config, forwardRequest) => forwardRequest(config);

  return {
    async sendRequest(config) {
      if (!isConnected) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      return interceptRequest(config, sendRequest);
    },
    createSocket(url, options) {
      sockets.push(hasRealSocket ? io(url, options) : createFakeSocket(socketEvents.addListener));
      return sockets.at(-1);
    },
    subscribeToConnection(listener) {
      listener(isConnected);
      return addListener(listener);
    },

    sockets,
    /** Delivers `(eventName, payload)` to the fake socket, if the app has it open. */
    emitSocketEvent: socketEvents.callListeners,
    setConnected(value) {
      isConnected = value;
      callListeners(value);
    },
    /** @param {(config, forwardRequest) => Promise} interceptor Can delay, drop or answer a request. */
    setInterceptor(interceptor) {
      interceptRequest = interceptor;
    },
    /** Answers the requests whose URL starts with `path` with an error, or never if `status` is null. */
    failRequests(path, status = 500, data = { code: 'internal_server_error' }) {
      interceptRequest = async (config, forwardRequest) => {
        if (!config.url.startsWith(path)) return forwardRequest(config);
        if (status === null) return new Promise(() => {});
        throw new AxiosError('Request failed', undefined, config, null, {
          status,
          data,
          headers: {},
        });
      };
    },
  };
}
