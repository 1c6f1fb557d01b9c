import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { SessionProvider } from './src/components/sync/SessionProvider';
import { TodayProvider } from './src/components/sync/TodayProvider';
import { ErrorBoundary } from './src/components/ui/ErrorBoundary';
import { ToastHost } from './src/components/ui/ToastHost';
import { RootNavigator } from './src/navigation/RootNavigator';
import { ServicesContext } from './src/services/context';

/** @param services The adapters for the phone: see `createPhoneServices`. */
export function App({ services }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ErrorBoundary onError={services.splashScreen.hideSplashScreen}>
              <TodayProvider>
                <SessionProvider>
                  <RootNavigator />
                </SessionProvider>
              </TodayProvider>
              <ToastHost />
            </ErrorBoundary>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
