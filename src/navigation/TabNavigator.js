import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TabBar } from './TabBar';
import { BenefitsScreen } from '../screens/member/BenefitsScreen';
import { DiscoverScreen } from '../screens/member/DiscoverScreen';
import { ForYouScreen } from '../screens/member/ForYouScreen';
import { NearbyScreen } from '../screens/member/NearbyScreen';
import { OrganizationsScreen } from '../screens/member/OrganizationsScreen';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen
        name="Benefits"
        component={BenefitsScreen}
        options={{ title: 'Benefits', iconName: 'gift' }}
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
