import Ionicons from '@expo/vector-icons/Ionicons';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';

// The splash screen would otherwise go at the first frame, before the session and cache are read.
preventAutoHideAsync();
// An icon has no size until its font loads. After a failure, each icon tries again by itself.
const fontPromise = Ionicons.loadFont().catch(() => {});

export const splashScreen = {
  hideSplashScreen: () => fontPromise.then(hide),
};
