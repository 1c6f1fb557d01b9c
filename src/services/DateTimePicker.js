import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from '../components/ui/Button';
import { SPACING } from '../constants/spacing';

/** Android shows its own dialog for as long as the picker is mounted. */
function DialogPicker({ onConfirm, onCancel, ...pickerProps }) {
  // The library reopens the dialog at `value` whenever its props change identity.
  const [initialProps] = useState(() => ({
    ...pickerProps,
    onValueChange: (_event, date) => onConfirm(date),
    onDismiss: onCancel,
  }));
  return <NativeDateTimePicker {...initialProps} />;
}

function WheelPicker({ value, onConfirm, onCancel, ...pickerProps }) {
  const [draftValue, setDraftValue] = useState(value);
  return (
    <View>
      <NativeDateTimePicker
        {...pickerProps}
        display="spinner"
        value={draftValue}
        onValueChange={(_event, date) => setDraftValue(date)}
        style={styles.wheel}
      />
      <View style={styles.buttons}>
        <Button label="Cancel" variant="text" onPress={onCancel} />
        <Button label="Done" variant="secondary" onPress={() => onConfirm(draftValue)} />
      </View>
    </View>
  );
}

/** Props: `mode` ("date" or "time"), `value`, `minimumDate`, `maximumDate`, `onConfirm`, `onCancel`. */
export const DateTimePicker = Platform.OS === 'android' ? DialogPicker : WheelPicker;

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center' },
  buttons: { flexDirection: 'row', justifyContent: 'flex-end', gap: SPACING.sm },
});
