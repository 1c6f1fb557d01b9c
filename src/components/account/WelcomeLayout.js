import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS } from '../../constants/radius';
import { MIN_TARGET_SIZE, SPACING } from '../../constants/spacing';
import { AppText } from '../ui/AppText';
import { BrandGradient } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { createThemedStyles } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

const MAX_HERO_FONT_SCALE = 1.2;
const MAX_COMPACT_WINDOW_HEIGHT = 700;
/** The height of what follows the last input, down to the submit button's lower edge. */
const KEYBOARD_CLEARANCE = 160;

/** The navy welcome above a panel of `children`. It omits `tagline` where the form needs the room. */
export function WelcomeLayout({ headline, tagline, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale <= MAX_COMPACT_WINDOW_HEIGHT;
  return (
    <BrandGradient end={{ x: 1, y: 0.3 }} style={[styles.screen, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar style="light" />}
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={[styles.hero, isCompact && styles.compactHero]}>
          <View style={[styles.brand, !isCompact && styles.spaciousBrand]}>
            <View style={[styles.mark, isCompact && styles.compactMark]}>
              <Icon name="notifications" size={isCompact ? 22 : 28} color="brand" />
            </View>
            <AppText
              variant="screenTitle"
              color="onBrand"
              maxFontSizeMultiplier={MAX_HERO_FONT_SCALE}
            >
              Perkbell
            </AppText>
          </View>
          <AppText
            role="heading"
            variant={isCompact ? 'cardTitle' : 'display'}
            color="onBrand"
            maxFontSizeMultiplier={MAX_HERO_FONT_SCALE}
          >
            {headline}
          </AppText>
          {!isCompact && (
            <AppText
              color="onBrandMuted"
              maxFontSizeMultiplier={MAX_HERO_FONT_SCALE}
              style={styles.tagline}
            >
              {tagline}
            </AppText>
          )}
        </View>
        <View style={[styles.panel, { paddingBottom: insets.bottom + SPACING.md }]}>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </BrandGradient>
  );
}

/** A question and the link that answers it, as one button. */
export function PromptLink({ prompt, label, onPress }) {
  const styles = useStyles();
  return (
    <Touchable label={`${prompt} ${label}`} onPress={onPress} style={styles.link}>
      <AppText color="secondary">{prompt}</AppText>
      <AppText variant="bodyStrong" color="accent">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  hero: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.xxxl },
  compactHero: { paddingVertical: SPACING.md },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  spaciousBrand: { marginBottom: SPACING.lg },
  mark: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.onBrand,
  },
  compactMark: { width: 38, height: 38, borderRadius: RADIUS.tile },
  tagline: { fontSize: 15, lineHeight: 22 },
  panel: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingTop: SPACING.xl,
    paddingHorizontal: SPACING.gutter,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.page,
  },
  link: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: 6,
  },
}));
