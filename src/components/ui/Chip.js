import { ScrollView, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { createThemedStyles } from './theme';
import { Touchable } from './Touchable';
import { RADIUS } from '../../constants/radius';
import { MIN_TARGET_SIZE, SPACING } from '../../constants/spacing';

/** `role` is "radio" among exclusive chips and "checkbox" among independent ones. */
export function Chip({ label, icon, isSelected, role = 'radio', style, ...touchableProps }) {
  const styles = useStyles();
  const color = isSelected ? 'onBrand' : 'secondary';
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="smallStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** One of `options` (`{value, label, icon?}`), in a row that scrolls out to the screen's edges. */
export function ChipGroup({ options, value, onChange }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

/** Any number of `options` (`{value, label}`), in rows that wrap. `values` is an array. */
export function MultipleChipGroup({ options, values, onChange, chipStyle }) {
  const styles = useStyles();
  const toggleValue = (value) =>
    onChange(values.includes(value) ? values.filter((item) => item !== value) : [...values, value]);
  return (
    <View style={styles.wrappingRow}>
      {options.map(({ value, ...chipProps }) => (
        <Chip
          key={value}
          role="checkbox"
          isSelected={values.includes(value)}
          onPress={() => toggleValue(value)}
          style={chipStyle}
          {...chipProps}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.button, backgroundColor: colors.button },
  label: { flexShrink: 1 },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.gutter },
  scrollContent: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
}));
