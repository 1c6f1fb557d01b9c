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
import { SheetHost } from '../components/ui/SheetHost';
import { useColors } from '../components/ui/theme';
import { useAccount } from '../queries/contexts';
import { useServices } from '../services/context';

function useNavigationTheme() {
  const colors = useColors();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
}

/** Chooses the navigator from the session. */
export function RootNavigator() {
  const account = useAccount();
  const { splashScreen } = useServices();
  const navigationRef = useNavigationContainerRef();
  const handleStateChange = useDeepLinks(navigationRef);

  function handleReady() {
    handleStateChange();
    splashScreen.hideSplashScreen();
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      onReady={handleReady}
      onStateChange={handleStateChange}
    >
      <StatusBar style="auto" />
      <SheetHost>{account ? <MemberNavigator /> : <AuthNavigator />}</SheetHost>
    </NavigationContainer>
  );
}
