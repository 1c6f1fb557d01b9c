import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { Dimensions, TextInput } from 'react-native';

import { App } from '../../App';
import { getDevelopmentApiUrl } from '../apiUrl';
import { createFakeServices } from '../fakes';

// The bottom sheet's input calls a method that react-native-web has under its older name only.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

// A browser test sets `previewOptions` before the page loads, and drives `previewServices`.
const {
  apiUrl = getDevelopmentApiUrl(window.location.hostname),
  fontScale = 1,
  ...options
} = window.previewOptions ?? { network: { hasRealSocket: true } };
const services = { ...createFakeServices(apiUrl, options), storage: AsyncStorage };
window.previewServices = services;
// react-native-web always reports 1, whatever the size of the text.
Dimensions.get('window').fontScale = fontScale;

registerRootComponent(() => <App services={services} />);
