import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { Card } from './Card';
import { createThemedStyles } from './theme';
import { RADIUS } from '../../constants/radius';
import { SPACING } from '../../constants/spacing';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** Placeholder cards in the shape of list rows, under a hero card if `hasHero`. */
export function Skeleton({ rowCount = 4, hasHero = false }) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.list, !isMotionReduced && PULSE_ANIMATION]}
    >
      {hasHero && <View style={styles.hero} />}
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <View style={styles.logo} />
          <View style={styles.lines}>
            <View style={[styles.line, { width: '70%' }]} />
            <View style={[styles.line, { width: '92%' }]} />
            <View style={[styles.line, { width: '36%' }]} />
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: SPACING.md },
  hero: { height: 160, borderRadius: RADIUS.hero, backgroundColor: colors.border },
  row: { flexDirection: 'row', gap: SPACING.md },
  logo: { width: 46, height: 46, borderRadius: RADIUS.control, backgroundColor: colors.border },
  lines: { flex: 1, gap: SPACING.md, paddingVertical: SPACING.xs },
  line: { height: 12, borderRadius: RADIUS.round, backgroundColor: colors.neutralTint },
}));
