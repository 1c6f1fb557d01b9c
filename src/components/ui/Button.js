import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useColors } from './theme';
import { Touchable } from './Touchable';
import { RADIUS } from '../../constants/radius';
import { CONTROL_HEIGHT, MIN_TARGET_SIZE, SPACING } from '../../constants/spacing';

const VARIANTS = {
  primary: { foreground: 'onBrand', background: 'button' },
  secondary: { foreground: 'accent', background: 'accentTint' },
  destructive: { foreground: 'onBrand', background: 'danger' },
  text: { foreground: 'accent', background: 'transparent' },
};

export function Button({
  label,
  variant = 'primary',
  icon,
  trailingIcon,
  isCompact = variant === 'text',
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const colors = useColors();
  const { foreground, background } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      isDisabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        { backgroundColor: colors[background] },
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} color={foreground} />}
      <AppText variant="cardTitle" color={foreground} align="center" style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.md },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
