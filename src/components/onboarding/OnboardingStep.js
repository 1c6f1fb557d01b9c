import { ScrollView, View } from 'react-native';

import { ONBOARDING_STEPS } from './steps';
import { RADIUS } from '../../constants/radius';
import { SPACING } from '../../constants/spacing';
import { AppText } from '../ui/AppText';
import { HeroCard } from '../ui/Card';
import { createThemedStyles } from '../ui/theme';

const MAX_TITLE_FONT_SCALE = 1.3;

export function OnboardingStep({ stepIndex }) {
  const styles = useStyles();
  const { Illustration, title, message } = ONBOARDING_STEPS[stepIndex];
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <HeroCard aria-hidden style={styles.picture}>
        <Illustration />
      </HeroCard>
      <AppText
        role="heading"
        variant="screenTitle"
        align="center"
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
      >
        {title}
      </AppText>
      <AppText color="secondary" align="center">
        {message}
      </AppText>
    </ScrollView>
  );
}

export function StepIndicator({ stepIndex }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${stepIndex + 1} of ${ONBOARDING_STEPS.length}`}
      style={styles.dots}
    >
      {ONBOARDING_STEPS.map((step, index) => (
        <View key={step.title} style={[styles.dot, index === stepIndex && styles.currentDot]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.sm,
  },
  picture: {
    flexGrow: 1,
    maxHeight: 420,
    justifyContent: 'center',
    marginBottom: SPACING.md,
    overflow: 'hidden',
  },
  dots: { flexDirection: 'row', gap: 6 },
  dot: { width: 7, height: 7, borderRadius: RADIUS.round, backgroundColor: colors.switchOff },
  currentDot: { width: 22, backgroundColor: colors.accent },
}));
