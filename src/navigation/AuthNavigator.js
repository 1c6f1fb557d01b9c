import { renderScreens, Stack, useStackOptions } from './stack';
import { ForgotPasswordScreen } from '../screens/auth/ForgotPasswordScreen';
import { PhoneCodeScreen } from '../screens/auth/PhoneCodeScreen';
import { RegisterScreen } from '../screens/auth/RegisterScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';

const AUTH_SCREENS = {
  SignIn: SignInScreen,
  Register: RegisterScreen,
  PhoneCode: PhoneCodeScreen,
  ForgotPassword: ForgotPasswordScreen,
  ResetPassword: ResetPasswordScreen,
};

export function AuthNavigator() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      {renderScreens(AUTH_SCREENS)}
    </Stack.Navigator>
  );
}
