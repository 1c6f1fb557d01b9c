import { addEventListener, getLinkingURL } from 'expo-linking';

import { createLinkBuffer } from './linkBuffer';

const { receiveUrl, subscribeToLinks } = createLinkBuffer();

receiveUrl(getLinkingURL());
addEventListener('url', ({ url }) => receiveUrl(url));

export const links = { subscribeToLinks };
