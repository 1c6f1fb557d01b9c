import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

export const Stack = createStackNavigator();

/** Each screen draws its own header with `Screen`. */
export function useStackOptions() {
  return {
    headerShown: false,
    cardStyle: { flex: 1 },
    animation: useReducedMotion() ? 'none' : 'default',
  };
}

/** @param componentByName Screen components by route name. */
export function renderScreens(componentByName) {
  return Object.entries(componentByName).map(([name, component]) => (
    <Stack.Screen key={name} name={name} component={component} />
  ));
}
