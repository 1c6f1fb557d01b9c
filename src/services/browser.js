import { openBrowserAsync } from 'expo-web-browser';

export const browser = {
  openPage: (url) => openBrowserAsync(url),
};
