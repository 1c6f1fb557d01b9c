import { AccountScreen } from '../screens/member/AccountScreen';
import { ChangePasswordScreen } from '../screens/member/ChangePasswordScreen';
import { ConfirmEmailScreen } from '../screens/member/ConfirmEmailScreen';
import { SettingsScreen } from '../screens/member/SettingsScreen';

export const SETTINGS_SCREENS = {
  Settings: SettingsScreen,
  Account: AccountScreen,
  ChangePassword: ChangePasswordScreen,
  ConfirmEmail: ConfirmEmailScreen,
};
