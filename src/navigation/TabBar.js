import { View } from 'react-native';

import { AppText } from '../components/ui/AppText';
import { CountBadge } from '../components/ui/CountBadge';
import { Icon } from '../components/ui/Icon';
import { createThemedStyles } from '../components/ui/theme';
import { Touchable } from '../components/ui/Touchable';
import { RADIUS } from '../constants/radius';
import { MIN_TARGET_SIZE, SPACING } from '../constants/spacing';

/** Five labels have to share 320 points. */
const MAX_LABEL_FONT_SCALE = 1.1;

function TabButton({ options, isFocused, onPress }) {
  const styles = useStyles();
  const { title, iconName, tabBarBadge, tabBarAccessibilityLabel = title } = options;
  const color = isFocused ? 'onBrand' : 'onBrandMuted';
  return (
    <Touchable
      role="tab"
      label={tabBarAccessibilityLabel}
      aria-selected={isFocused}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon name={isFocused ? iconName : `${iconName}-outline`} size={23} color={color} />
        <CountBadge count={tabBarBadge} style={styles.badge} />
      </View>
      <AppText
        variant={isFocused ? 'captionStrong' : 'caption'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={styles.label}
      >
        {title}
      </AppText>
      <View style={[styles.dot, isFocused && styles.focusedDot]} />
    </Touchable>
  );
}

export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();

  function pressTab(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.xs) }]}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          options={descriptors[route.key].options}
          isFocused={index === state.index}
          onPress={() => pressTab(route)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    // The screen continues behind the rounded corners.
    marginTop: -RADIUS.hero,
    paddingHorizontal: SPACING.xs,
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
    backgroundColor: colors.brand,
  },
  tab: {
    flexGrow: 1,
    minWidth: MIN_TARGET_SIZE,
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingTop: 10,
  },
  label: { fontSize: 11, lineHeight: 14 },
  badge: { right: -SPACING.md },
  dot: { width: 4, height: 4, borderRadius: RADIUS.round },
  focusedDot: { backgroundColor: colors.onBrand },
}));
