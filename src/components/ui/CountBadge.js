import { View } from 'react-native';

import { AppText } from './AppText';
import { createThemedStyles } from './theme';
import { RADIUS } from '../../constants/radius';
import { SPACING } from '../../constants/spacing';

const MAX_COUNT = 99;

/** A red count on the top right corner of its parent, whose label has to state the count too. */
export function CountBadge({ count, style }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <AppText variant="captionStrong" color="onBrand" allowFontScaling={false}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: -SPACING.xs,
    right: -SPACING.xs,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.round,
    backgroundColor: colors.danger,
  },
}));
