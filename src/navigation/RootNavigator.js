import { PortalProvider } from '@gorhom/portal';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';

import { AuthNavigator } from './AuthNavigator';
import { MemberNavigator } from './MemberNavigator';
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
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <StatusBar style="auto" />
      <PortalProvider>{account ? <MemberNavigator /> : <AuthNavigator />}</PortalProvider>
    </NavigationContainer>
  );
}
