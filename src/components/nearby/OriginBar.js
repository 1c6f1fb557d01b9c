import { View } from 'react-native';

import { RADIUS } from '../../constants/radius';
import { SHADOWS } from '../../constants/shadows';
import { SPACING } from '../../constants/spacing';
import { DEVICE_ORIGIN_LABEL } from '../../text/nearby';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { createThemedStyles } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

export const ORIGIN_BAR_HEIGHT = 48;

const MAX_LABEL_FONT_SCALE = 1.6;

/** Names where distances are measured from, and opens the city search. `city` can be null. */
export function OriginBar({ city, onSearch, onLocate }) {
  const styles = useStyles();
  const label = city ? `${city.name}, ${city.region ?? city.country}` : DEVICE_ORIGIN_LABEL;
  return (
    <View style={styles.bar}>
      <Touchable label={`${label}. Choose a city`} onPress={onSearch} style={styles.field}>
        <Icon name="search" color="muted" />
        <AppText
          variant="bodyStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
      </Touchable>
      <IconButton icon="locate" label="Use my location" onPress={onLocate} style={styles.button} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', gap: SPACING.md },
  field: {
    flex: 1,
    height: ORIGIN_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.raised,
  },
  label: { flex: 1 },
  button: { width: ORIGIN_BAR_HEIGHT, height: ORIGIN_BAR_HEIGHT, boxShadow: SHADOWS.raised },
}));
