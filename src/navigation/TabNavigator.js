import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TabBar } from './TabBar';
import { countEndingSoon } from '../domain/benefitTabs';
import { useBenefits } from '../queries/benefits';
import { useNotificationPermission } from '../queries/notificationPermission';
import { BenefitsScreen } from '../screens/member/BenefitsScreen';
import { DiscoverScreen } from '../screens/member/DiscoverScreen';
import { ForYouScreen } from '../screens/member/ForYouScreen';
import { NearbyScreen } from '../screens/member/NearbyScreen';
import { OrganizationsScreen } from '../screens/member/OrganizationsScreen';

const Tab = createBottomTabNavigator();

/** Without notifications, a badge on the Benefits tab is the member's reminder. */
function useBadgeOptions() {
  const { isOff } = useNotificationPermission();
  const { data } = useBenefits();
  const expiringCount = isOff && data ? countEndingSoon(data.benefits) : 0;
  if (expiringCount === 0) return {};
  return {
    tabBarBadge: expiringCount,
    tabBarAccessibilityLabel: `Benefits, ${expiringCount} expiring`,
  };
}

export function TabNavigator() {
  const badgeOptions = useBadgeOptions();
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen
        name="Benefits"
        component={BenefitsScreen}
        options={{ title: 'Benefits', iconName: 'gift', ...badgeOptions }}
      />
      <Tab.Screen
        name="Organizations"
        component={OrganizationsScreen}
        options={{ title: 'Organizations', iconName: 'business' }}
      />
      <Tab.Screen
        name="Nearby"
        component={NearbyScreen}
        options={{ title: 'Nearby', iconName: 'location' }}
      />
      <Tab.Screen
        name="Discover"
        component={DiscoverScreen}
        options={{ title: 'Discover', iconName: 'compass' }}
      />
      <Tab.Screen
        name="ForYou"
        component={ForYouScreen}
        options={{ title: 'For You', iconName: 'sparkles' }}
      />
    </Tab.Navigator>
  );
}
