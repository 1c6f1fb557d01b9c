import { View } from 'react-native';

import { createThemedStyles } from './theme';
import { RADIUS } from '../../constants/radius';

/** Decorative: state the numbers in text beside it. `fraction` is between 0 and 1. */
export function ProgressBar({ fraction, isOnBrand = false }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.track, isOnBrand && styles.trackOnBrand]}>
      <View
        style={[styles.fill, isOnBrand && styles.fillOnBrand, { width: `${fraction * 100}%` }]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 5,
    overflow: 'hidden',
    borderRadius: RADIUS.round,
    backgroundColor: colors.border,
  },
  trackOnBrand: { height: 8, backgroundColor: colors.onBrandTrack },
  fill: { height: '100%', borderRadius: RADIUS.round, backgroundColor: colors.switchOn },
  fillOnBrand: { backgroundColor: colors.progress },
}));
