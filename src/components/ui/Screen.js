import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { Children, createContext, use, useCallback, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { createThemedStyles } from './theme';
import { RADIUS } from '../../constants/radius';
import { MIN_TARGET_SIZE, SPACING } from '../../constants/spacing';
import { setFooterHeight } from '../../store/toastStore';
import { OfflineBar } from '../sync/OfflineBar';

const MAX_TITLE_FONT_SCALE = 1.3;

const FooterHeightContext = createContext(0);

function useIsTabScreen() {
  return use(BottomTabBarHeightContext) !== undefined;
}

/** Returns the padding that keeps scrolling content clear of the gutters and the bottom bars. */
export function useContentPadding() {
  const insets = useSafeAreaInsets();
  const hasFooter = use(FooterHeightContext) > 0;
  // The tab bar overlaps the screen by the radius of its corners.
  const coveredHeight = useIsTabScreen() ? RADIUS.hero : insets.bottom;
  return {
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.xl + (hasFooter ? 0 : coveredHeight),
  };
}

function ScreenHeader({ title, actions }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isTabScreen = useIsTabScreen();
  return (
    <View style={styles.header}>
      {!isTabScreen && (
        <IconButton
          icon="chevron-back"
          label="Back"
          style={styles.backButton}
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={styles.title}>
        {title && (
          <AppText
            role="heading"
            variant={isTabScreen ? 'screenTitle' : 'header'}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

/**
 * The frame of a screen: safe areas, the header (with Back outside the tabs), the offline bar and
 * a `footer` of buttons that stays above the keyboard. Put a `ScrollBody` or a `List` inside.
 */
export function Screen({ title, actions, footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [measuredHeight, setMeasuredHeight] = useState(0);
  const footerHeight = footer ? measuredHeight : 0;
  useFocusEffect(
    useCallback(() => {
      setFooterHeight(footerHeight);
      return () => setFooterHeight(0);
    }, [footerHeight]),
  );

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScreenHeader title={title} actions={actions} />
      <OfflineBar />
      <FooterHeightContext value={footerHeight}>
        <View style={styles.body}>{children}</View>
      </FooterHeightContext>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}
            onLayout={({ nativeEvent }) => setMeasuredHeight(nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

/** Scrolling content that keeps the focused input above the keyboard and the footer. */
export function ScrollBody({ contentContainerStyle, ...scrollViewProps }) {
  const styles = useStyles();
  const padding = useContentPadding();
  return (
    <KeyboardAwareScrollView
      bottomOffset={use(FooterHeightContext) + SPACING.xxxl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.scrollContent, padding, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

/** Puts footer buttons side by side, or on two lines when their labels need the room. */
export function ButtonRow({ children }) {
  const styles = useStyles();
  return (
    <View style={styles.buttonRow}>
      {Children.toArray(children).map((button) => (
        <View key={button.key} style={styles.buttonCell}>
          {button}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    minHeight: MIN_TARGET_SIZE + SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
  backButton: { marginRight: SPACING.xs },
  body: { flex: 1 },
  scrollContent: { gap: SPACING.md },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.sm },
  buttonCell: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
}));
