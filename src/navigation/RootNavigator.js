import { PortalProvider } from '@gorhom/portal';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';

import { AuthNavigator } from './AuthNavigator';
import { MemberNavigator } from './MemberNavigator';
import { useDeepLinks } from './useDeepLinks';
import { useColors } from '../components/ui/theme';
import { useAccount } from '../queries/contexts';

function useNavigationTheme() {
  const colors = useColors();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
}

/** Chooses the navigator from the session. */
export function RootNavigator() {
  const account = useAccount();
  const navigationRef = useNavigationContainerRef();
  const handleStateChange = useDeepLinks(navigationRef);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      onReady={handleStateChange}
      onStateChange={handleStateChange}
    >
      <StatusBar style="auto" />
      <PortalProvider>{account ? <MemberNavigator /> : <AuthNavigator />}</PortalProvider>
    </NavigationContainer>
  );
}
