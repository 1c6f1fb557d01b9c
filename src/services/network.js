import NetInfo from '@react-native-community/netinfo';
import axios, { getAdapter } from 'axios';
import { io } from 'socket.io-client';

// NetInfo would otherwise poll a third party's URL. Our own requests show what is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** An axios adapter. */
  sendRequest: getAdapter(axios.defaults.adapter),
  createSocket: io,

  /** Calls `listener(isConnected)` now and on each change. Returns the function that stops it. */
  subscribeToConnection: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
