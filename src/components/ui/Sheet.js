import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { createContext, useEffect, useEffectEvent } from 'react';
import { BackHandler, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { createThemedStyles } from './theme';
import { RADIUS } from '../../constants/radius';
import { SPACING } from '../../constants/spacing';

export const InsideSheetContext = createContext(false);

/**
 * A bottom sheet that is open for as long as it is mounted. `onClose` has to unmount it, or ask
 * first; `hasUnsavedInput` turns off the swipe that would close it without that question.
 *
 * The content renders in a portal above the navigator, so pass it what it needs of the screen.
 */
export function Sheet({ title, subtitle, leading, hasUnsavedInput = false, onClose, children }) {
  const styles = useSheetStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const requestClose = useEffectEvent(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, []);

  const renderBackdrop = (props) => (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior={0}
      onPress={onClose}
      accessible={false}
    />
  );

  return (
    <Portal>
      <Animated.View exiting={FadeOut.duration(150)} style={StyleSheet.absoluteFill}>
        <BottomSheet
          accessible={false}
          topInset={insets.top}
          maxDynamicContentSize={windowHeight - insets.top - SPACING.xxl}
          enablePanDownToClose={!hasUnsavedInput}
          keyboardBlurBehavior="restore"
          backdropComponent={renderBackdrop}
          backgroundStyle={styles.background}
          handleIndicatorStyle={styles.handle}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View
              role="dialog"
              aria-modal
              aria-label={title}
              onAccessibilityEscape={onClose}
              style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
            >
              <View style={styles.header}>
                {leading}
                <View style={styles.titles}>
                  <AppText role="heading" variant="header">
                    {title}
                  </AppText>
                  {subtitle && (
                    <AppText variant="small" color="secondary">
                      {subtitle}
                    </AppText>
                  )}
                </View>
                <IconButton
                  variant="plain"
                  icon="close"
                  label="Close"
                  onPress={onClose}
                  style={styles.closeButton}
                />
              </View>
              <InsideSheetContext value>{children}</InsideSheetContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </Animated.View>
    </Portal>
  );
}

export const useSheetStyles = createThemedStyles((colors) => ({
  background: { borderRadius: RADIUS.sheet, backgroundColor: colors.page },
  handle: { width: 40, height: 5, backgroundColor: colors.switchOff },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.gutter },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1, gap: SPACING.xxs },
  closeButton: { marginRight: -SPACING.md },
}));
