import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useColors } from './theme';
import { TONES } from '../../constants/colors';
import { RADIUS } from '../../constants/radius';
import { SPACING } from '../../constants/spacing';

/** A status, always with an icon and words. `tone` is a key of `TONES`. */
export function Pill({ label, icon, tone = 'accent', style }) {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }, style]}>
      <Icon name={icon} size={13} color={foreground} />
      <AppText variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 9,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1 },
});
