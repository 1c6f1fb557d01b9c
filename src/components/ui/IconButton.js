import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { createThemedStyles } from './theme';
import { Touchable } from './Touchable';
import { RADIUS } from '../../constants/radius';
import { MIN_TARGET_SIZE } from '../../constants/spacing';

const ICON_COLOR_BY_VARIANT = { outlined: 'text', filled: 'onBrand', plain: 'secondary' };

/** `variant` is "outlined", "filled" or "plain". Name a `badgeCount` in `label` too. */
export function IconButton({
  icon,
  variant = 'outlined',
  badgeCount = 0,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.button, styles[variant], style]} {...touchableProps}>
      <Icon
        name={icon}
        size={variant === 'plain' ? 20 : 22}
        color={ICON_COLOR_BY_VARIANT[variant]}
      />
      <CountBadge count={badgeCount} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  filled: { backgroundColor: colors.button },
}));
