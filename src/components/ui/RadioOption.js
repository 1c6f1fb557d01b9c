import { AppText } from './AppText';
import { Icon } from './Icon';
import { createThemedStyles } from './theme';
import { Touchable } from './Touchable';
import { RADIUS } from '../../constants/radius';
import { CONTROL_HEIGHT, SPACING } from '../../constants/spacing';

export function RadioOption({ label, detail, isSelected, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={[label, detail].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={22}
        color={isSelected ? 'accent' : 'muted'}
      />
      <AppText variant="cardTitle" style={styles.label}>
        {label}
      </AppText>
      {detail && (
        <AppText variant="small" color="secondary" style={styles.detail}>
          {detail}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  label: { flex: 1 },
  detail: { maxWidth: '45%' },
}));
