import { renderScreens, Stack, useStackOptions } from './stack';
import { SignInScreen } from '../screens/auth/SignInScreen';

const AUTH_SCREENS = { SignIn: SignInScreen };

export function AuthNavigator() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      {renderScreens(AUTH_SCREENS)}
    </Stack.Navigator>
  );
}
