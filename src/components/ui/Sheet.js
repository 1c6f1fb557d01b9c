import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetHandle,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SheetLayer } from './SheetHost';
import { createThemedStyles } from './theme';
import { useAnnouncement } from './useAnnouncement';
import { RADIUS } from '../../constants/radius';
import { SPACING } from '../../constants/spacing';

/** The library labels its parts as controls that a screen reader cannot operate. Close replaces them. */
export const DECORATIVE_PROPS = {
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
};

const CloseSheetContext = createContext(null);

export function useIsInsideSheet() {
  return use(CloseSheetContext) !== null;
}

function Backdrop(backdropProps) {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      {...DECORATIVE_PROPS}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      // Stays at snap point 0, because `onClose` may ask first.
      pressBehavior={0}
      onPress={use(CloseSheetContext)}
    />
  );
}

export function SheetBackground({ style }) {
  return <View style={[style, useSheetStyles().background]} />;
}

function Handle(handleProps) {
  return <BottomSheetHandle {...handleProps} {...DECORATIVE_PROPS} accessibilityHint={null} />;
}

/**
 * A bottom sheet that is open for as long as it is mounted. `onClose` has to unmount it, or ask
 * first; `hasUnsavedInput` turns off the swipe that would close it without that question.
 *
 * The content renders in a portal above the navigator, so pass it what it needs of the screen.
 * Props arrive there one render late, which moves the caret: keep an input's state in the content.
 */
export function Sheet({ title, subtitle, leading, hasUnsavedInput = false, onClose, children }) {
  const styles = useSheetStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const requestClose = useEffectEvent(onClose);
  useAnnouncement(title);

  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <SheetLayer>
      <CloseSheetContext value={onClose}>
        <BottomSheet
          {...DECORATIVE_PROPS}
          topInset={insets.top}
          maxDynamicContentSize={windowHeight - insets.top - SPACING.xxl}
          enablePanDownToClose={!hasUnsavedInput}
          keyboardBlurBehavior="restore"
          backdropComponent={Backdrop}
          backgroundComponent={SheetBackground}
          handleComponent={Handle}
          handleIndicatorStyle={styles.handle}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View
              role="dialog"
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
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </CloseSheetContext>
    </SheetLayer>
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
