import axios, { AxiosError, getAdapter } from 'axios';

import { createListenerSet } from './listeners';

/** Passes requests to `sendRequest` until `setConnected(false)` turns airplane mode on. */
export function createFakeNetwork({
  isConnected = true,
  sendRequest = getAdapter(axios.defaults.adapter),
} = {}) {
  const { addListener, callListeners } = createListenerSet();
  let interceptRequest = (config, forwardRequest) => forwardRequest(config);

  return {
    async sendRequest(config) {
      if (!isConnected) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      return interceptRequest(config, sendRequest);
    },
    subscribeToConnection(listener) {
      listener(isConnected);
      return addListener(listener);
    },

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
