import { Children, Fragment } from 'react';
import { Switch, View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { createThemedStyles, useColors } from './theme';
import { Touchable } from './Touchable';
import { SPACING } from '../../constants/spacing';

/** With `onPress` it is one button, with a chevron unless `trailing` replaces it. */
export function ListRow({
  icon,
  leading,
  title,
  subtitle,
  trailing,
  isDestructive = false,
  onPress,
  ...touchableProps
}) {
  const styles = useStyles();
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={isDestructive ? 'urgent' : 'accent'} /> : leading}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={isDestructive ? 'urgent' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing === undefined && onPress ? (
        <Icon name="chevron-forward" size={18} color="muted" />
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={[title, subtitle].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

export function SwitchRow({ value, onValueChange, isDisabled = false, ...rowProps }) {
  const colors = useColors();
  const control = (
    <Switch
      // Unlike other components, `Switch` does not pass `aria-label` to the native view.
      accessibilityLabel={rowProps.title}
      value={value}
      onValueChange={onValueChange}
      disabled={isDisabled}
      trackColor={{ false: colors.switchOff, true: colors.switchOn }}
      thumbColor={colors.onBrand}
      ios_backgroundColor={colors.switchOff}
    />
  );
  return <ListRow trailing={control} {...rowProps} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A card with a divider between its children. Leave a row out here, not inside the row. */
export function RowGroup({ children, style }) {
  const styles = useStyles();
  return (
    <Card style={[styles.group, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, gap: 1 },
  divider: { height: 1, backgroundColor: colors.border },
  group: { paddingVertical: SPACING.xxs },
}));
