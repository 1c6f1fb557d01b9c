import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import { createThemedStyles, useColors } from './theme';
import { Touchable } from './Touchable';
import { RADIUS } from '../../constants/radius';
import { SHADOWS } from '../../constants/shadows';
import { SPACING } from '../../constants/spacing';

/** With `onPress` it is one button, which needs a `label`. */
export function Card({ style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...props} />;
}

/** The navy gradient, or `gradientColors`. Text on it takes the `onBrand` colors. */
export function BrandGradient({ gradientColors, ...viewProps }) {
  const colors = useColors();
  return (
    <LinearGradient
      colors={gradientColors ?? colors.brandGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      {...viewProps}
    />
  );
}

export function HeroCard({ style, ...gradientProps }) {
  const styles = useStyles();
  return <BrandGradient style={[styles.hero, style]} {...gradientProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: 14,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.card,
  },
  hero: { gap: SPACING.md, padding: 18, borderRadius: RADIUS.hero, boxShadow: SHADOWS.hero },
}));
