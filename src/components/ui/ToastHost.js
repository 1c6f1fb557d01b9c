import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { createThemedStyles } from './theme';
import { Touchable } from './Touchable';
import { RADIUS } from '../../constants/radius';
import { SHADOWS } from '../../constants/shadows';
import { CONTROL_HEIGHT, MIN_TARGET_SIZE, SPACING } from '../../constants/spacing';
import { hideToast, useToastStore } from '../../store/toastStore';

const DURATION_MILLISECONDS = 6_000;
const TAB_BAR_HEIGHT = 60;

/** Draws what `showToast` was given. */
export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toast, footerHeight } = useToastStore();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, DURATION_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, isError, action } = toast;
  const coveredHeight = Math.max(insets.bottom + TAB_BAR_HEIGHT, keyboardHeight + footerHeight);
  return (
    <Animated.View
      entering={FadeInDown}
      style={[styles.toast, { bottom: coveredHeight + SPACING.md }]}
    >
      <Animated.View key={message} entering={ZoomIn.delay(120)}>
        <Icon
          name={isError ? 'alert-circle' : 'checkmark-circle'}
          size={24}
          color={isError ? 'onBrandWarning' : 'onBrandPositive'}
        />
      </Animated.View>
      <AppText variant="bodyStrong" color="onBrand" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          label={action.label}
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <AppText variant="cardTitle" color="onBrandMuted">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.toast,
    boxShadow: SHADOWS.floating,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
