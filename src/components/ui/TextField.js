import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { AppText } from './AppText';
import { Field, useFieldStyles } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useIsInsideSheet } from './Sheet';
import { createThemedStyles, useColors } from './theme';
import { SPACING } from '../../constants/spacing';
import { MAX_FONT_SCALE } from '../../constants/typography';

const LINE_BREAKS = /[\r\n]+/g;
const WRAPPING_PROPS = { multiline: true, submitBehavior: 'blurAndSubmit', scrollEnabled: false };

/**
 * Takes the props of `TextInput` too. `characterLimit` shows a counter and cuts nothing off, so
 * pasted text is never lost. `accessory` is an `IconButton` at the end of the box.
 * `isWrapping` is for one logical line that wraps and grows: Return submits it.
 */
export function TextField({
  label,
  hint,
  error,
  icon,
  accessory,
  characterLimit,
  isPassword = false,
  isWrapping = false,
  style,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const colors = useColors();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const Input = useIsInsideSheet() ? BottomSheetTextInput : TextInput;

  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focusedBox,
          error && fieldStyles.invalidBox,
        ]}
      >
        {icon && <Icon name={icon} color="muted" />}
        <Input
          aria-label={label}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          secureTextEntry={isPassword && !isRevealed}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          onChangeText={(text) =>
            onChangeText?.(isWrapping ? text.replace(LINE_BREAKS, ' ') : text)
          }
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...(isWrapping && WRAPPING_PROPS)}
          {...inputProps}
        />
        {characterLimit && (
          <AppText
            variant="caption"
            color="muted"
            style={inputProps.multiline && styles.multilineCounter}
          >
            {[...inputProps.value].length}/{characterLimit}
          </AppText>
        )}
        {isPassword && (
          <IconButton
            variant="plain"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide password' : 'Show password'}
            onPress={() => setIsRevealed(!isRevealed)}
            style={fieldStyles.accessory}
          />
        )}
        {accessory && <View style={fieldStyles.accessory}>{accessory}</View>}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 0,
    // A wrapping input starts at the top, so the padding has to center its first line.
    paddingVertical: 15,
    fontSize: 15,
    fontWeight: '500',
    color: colors.text,
  },
  multilineInput: { minHeight: 112, textAlignVertical: 'top' },
  multilineCounter: { alignSelf: 'flex-end', paddingBottom: SPACING.md },
}));
