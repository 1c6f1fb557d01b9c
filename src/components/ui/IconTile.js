import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { useColors } from './theme';
import { TONES } from '../../constants/colors';

/** An icon on a tinted, rounded square. `tone` is a key of `TONES`. */
export function IconTile({ icon, tone = 'accent', size = 38 }) {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={Math.round(size / 2)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
