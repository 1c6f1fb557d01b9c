import { EDITOR_SCREENS } from './editorScreens';
import { SETTINGS_SCREENS } from './settingsScreens';
import { renderScreens, Stack, useStackOptions } from './stack';
import { TabNavigator } from './TabNavigator';
import { ReminderSync } from '../components/reminders/ReminderSync';
import { useOnboardingStatus } from '../queries/onboarding';
import { useProfile } from '../queries/profile';
import { AddOrganizationScreen } from '../screens/member/AddOrganizationScreen';
import { BranchesScreen } from '../screens/member/BranchesScreen';
import { HistoryScreen } from '../screens/member/HistoryScreen';
import { OnboardingScreen } from '../screens/member/OnboardingScreen';
import { OrganizationDetailScreen } from '../screens/member/OrganizationDetailScreen';
import { PrivilegeDetailScreen } from '../screens/member/PrivilegeDetailScreen';
import { ReminderInboxScreen } from '../screens/member/ReminderInboxScreen';
import { SearchScreen } from '../screens/member/SearchScreen';

const MEMBER_SCREENS = {
  Tabs: TabNavigator,
  AddOrganization: AddOrganizationScreen,
  Branches: BranchesScreen,
  History: HistoryScreen,
  Onboarding: OnboardingScreen,
  OrganizationDetail: OrganizationDetailScreen,
  PrivilegeDetail: PrivilegeDetailScreen,
  ReminderInbox: ReminderInboxScreen,
  Search: SearchScreen,
};

export function MemberNavigator() {
  const { role } = useProfile();
  const onboardingStatus = useOnboardingStatus();
  const screenOptions = useStackOptions();
  if (onboardingStatus === 'unknown') return null;

  return (
    <>
      <Stack.Navigator
        initialRouteName={onboardingStatus === 'required' ? 'Onboarding' : 'Tabs'}
        screenOptions={screenOptions}
      >
        {renderScreens(MEMBER_SCREENS)}
        {renderScreens(SETTINGS_SCREENS)}
        {role === 'editor' && renderScreens(EDITOR_SCREENS)}
      </Stack.Navigator>
      <ReminderSync />
    </>
  );
}
