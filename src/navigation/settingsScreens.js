import { SettingsScreen } from '../screens/member/SettingsScreen';

export const SETTINGS_SCREENS = { Settings: SettingsScreen };
