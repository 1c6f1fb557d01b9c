import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { RADIUS } from '../../constants/radius';
import { CONTROL_HEIGHT, SPACING } from '../../constants/spacing';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { createThemedStyles } from '../ui/theme';

/** Replaces the "Mark as used" button after a use. */
export function UsedIndicator() {
  const styles = useStyles();
  return (
    <View style={styles.indicator}>
      <Animated.View entering={ZoomIn.springify()}>
        <Icon name="checkmark-circle" color="success" />
      </Animated.View>
      <AppText variant="cardTitle" color="success" style={styles.label}>
        Marked used
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  indicator: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.successTint,
  },
  label: { flexShrink: 1 },
}));
