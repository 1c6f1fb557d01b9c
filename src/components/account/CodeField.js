import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { buildFieldRules, getFieldLimits } from '../forms/fieldRules';
import { AppText } from '../ui/AppText';
import { Field, useFieldStyles } from '../ui/Field';

export const CODE_LENGTH = 6;

const LABEL = 'Code';
const MAX_DIGIT_FONT_SCALE = 1.5;
const INCOMPLETE_MESSAGE = `Enter all ${CODE_LENGTH} digits.`;
const RULES = buildFieldRules(getFieldLimits('PhoneCodeInput', 'code'), {
  missing: INCOMPLETE_MESSAGE,
  string_pattern_mismatch: INCOMPLETE_MESSAGE,
});

/** The form's `code`, drawn as one box per digit. A single input takes typing, paste and autofill. */
export function CodeField({ control, onComplete }) {
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'code', rules: RULES });
  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);

  function changeCode(text) {
    const digits = text.replace(/\D/g, '');
    // Input after a complete code starts the next one, so that a refused code needs no deleting.
    const isAppended = value.length === CODE_LENGTH && digits.startsWith(value) && digits !== value;
    const code = (isAppended ? digits.slice(CODE_LENGTH) : digits).slice(0, CODE_LENGTH);
    onChange(code);
    if (code.length === CODE_LENGTH && code !== value) onComplete();
  }

  return (
    <Field label={LABEL} error={error?.message}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                fieldStyles.box,
                styles.box,
                error && fieldStyles.invalidBox,
                isFocused && index === activeIndex && styles.activeBox,
                isFocused && index === activeIndex && !error && fieldStyles.focusedBox,
              ]}
            >
              <AppText variant="screenTitle" maxFontSizeMultiplier={MAX_DIGIT_FONT_SCALE}>
                {value[index]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          ref={ref}
          aria-label={LABEL}
          value={value}
          autoFocus
          caretHidden
          keyboardType="number-pad"
          autoComplete="one-time-code"
          onChangeText={changeCode}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: SPACING.sm },
  box: { flex: 1, minHeight: 58, justifyContent: 'center', paddingHorizontal: 0 },
  activeBox: { borderWidth: 2 },
  // iOS sends no touches to a view with an opacity of 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
