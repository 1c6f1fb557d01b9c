import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Field, useFieldStyles } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';
import { SPACING } from '../../constants/spacing';

/** Looks like an input, and opens a picker through `onPress`. `onClear` adds a clear button. */
export function SelectField({
  label,
  hint,
  error,
  icon,
  valueText,
  placeholder,
  onPress,
  onClear,
  style,
  children,
}) {
  const fieldStyles = useFieldStyles();
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <View style={[fieldStyles.box, error && fieldStyles.invalidBox]}>
        <Touchable
          label={`${label}: ${valueText ?? placeholder}`}
          onPress={onPress}
          style={styles.button}
        >
          {icon && <Icon name={icon} color="muted" />}
          <AppText color={valueText ? 'text' : 'muted'} style={styles.value}>
            {valueText ?? placeholder}
          </AppText>
          {!icon && <Icon name="chevron-down" size={18} color="muted" />}
        </Touchable>
        {onClear && valueText && (
          <IconButton
            variant="plain"
            icon="close-circle"
            label={`Clear ${label}`}
            onPress={onClear}
            style={fieldStyles.accessory}
          />
        )}
      </View>
      {children}
    </Field>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: 10 },
  value: { flex: 1, fontSize: 15, paddingVertical: SPACING.sm },
});
