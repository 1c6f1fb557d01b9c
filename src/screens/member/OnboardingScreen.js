import { useEffect } from 'react';
import { AccessibilityInfo, BackHandler, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OnboardingStep, StepIndicator } from '../../components/onboarding/OnboardingStep';
import { ONBOARDING_STEPS } from '../../components/onboarding/steps';
import { Button } from '../../components/ui/Button';
import { useAsyncAction } from '../../components/ui/QueryState';
import { createThemedStyles } from '../../components/ui/theme';
import { MIN_TARGET_SIZE, SPACING } from '../../constants/spacing';
import { useOnboardingProgress, useUpdateOnboardingProgress } from '../../queries/onboarding';
import { useServices } from '../../services/context';

export function OnboardingScreen({ navigation }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const services = useServices();
  const { stepIndex } = useOnboardingProgress();
  const updateProgress = useUpdateOnboardingProgress();
  const { actionLabel, serviceName } = ONBOARDING_STEPS[stepIndex];

  function finishOnboarding() {
    updateProgress({ isFinished: true });
    navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'AddOrganization' }] });
  }

  function showStep(index) {
    updateProgress({ stepIndex: index });
    AccessibilityInfo.announceForAccessibility(ONBOARDING_STEPS[index].title);
  }

  function showNextStep() {
    if (stepIndex === ONBOARDING_STEPS.length - 1) finishOnboarding();
    else showStep(stepIndex + 1);
  }

  const [isRequesting, requestPermission] = useAsyncAction(async () => {
    await services[serviceName].requestPermission();
    showNextStep();
  });

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (stepIndex === 0 || !navigation.isFocused()) return false;
      showStep(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  });

  return (
    <View
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom + SPACING.sm }]}
    >
      <View style={styles.header}>
        <StepIndicator stepIndex={stepIndex} />
        <Button variant="text" label="Skip" onPress={finishOnboarding} />
      </View>
      <OnboardingStep key={stepIndex} stepIndex={stepIndex} />
      <View style={styles.footer}>
        <Button
          label={actionLabel}
          isLoading={isRequesting}
          onPress={serviceName ? requestPermission : showNextStep}
        />
        {/* The slot keeps the main button at one position on every step. */}
        <View style={styles.declineSlot}>
          {serviceName && <Button variant="text" label="Not now" onPress={showNextStep} />}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.sm,
  },
  footer: { gap: SPACING.xs, paddingTop: SPACING.sm, paddingHorizontal: SPACING.gutter },
  declineSlot: { minHeight: MIN_TARGET_SIZE },
}));
