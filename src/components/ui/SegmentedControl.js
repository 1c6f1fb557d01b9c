import { View } from 'react-native';

import { AppText } from './AppText';
import { createThemedStyles } from './theme';
import { Touchable } from './Touchable';
import { RADIUS } from '../../constants/radius';
import { SHADOWS } from '../../constants/shadows';
import { MIN_TARGET_SIZE, SPACING } from '../../constants/spacing';

const MAX_LABEL_FONT_SCALE = 1.5;

/** One of `options` (`{value, label, 'aria-label'?}`). The segments wrap for large text. */
export function SegmentedControl({ options, value, onChange, style }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option['aria-label'] ?? option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              variant="smallStrong"
              color={isSelected ? 'accent' : 'secondary'}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: RADIUS.control,
    backgroundColor: colors.neutralTint,
  },
  segment: {
    flexGrow: 1,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.tile,
  },
  selected: { backgroundColor: colors.selectedSegment, boxShadow: SHADOWS.raised },
}));
