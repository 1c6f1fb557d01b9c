import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useFieldLimits, useRowField } from './rowFormContext';
import { listItemTexts } from '../../domain/editorForms';
import { buildFieldRules } from '../forms/fieldRules';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';

/** A list of short texts, such as rules or tiers. `itemLabel` names one of them. */
export function TextListField({ name, itemLabel, placeholder, hint }) {
  const limits = useFieldLimits(name);
  const [focusedIndex, setFocusedIndex] = useState(null);

  function findItemError({ text }) {
    const result = buildFieldRules(limits.items).validate(text.trim());
    return result === true ? undefined : result;
  }

  const validate = (items) =>
    items.map(findItemError).find(Boolean) ??
    buildFieldRules(limits).validate(listItemTexts(items));
  const { label, error, value: items, onChange } = useRowField(name, { validate });

  function changeText(index, text) {
    onChange(items.map((item, itemIndex) => (itemIndex === index ? { ...item, text } : item)));
  }

  function addItem() {
    setFocusedIndex(items.length);
    onChange([...items, { text: '' }]);
  }

  return (
    <Field
      label={`${label} (${listItemTexts(items).length} of ${limits.maxItems})`}
      hint={hint}
      error={items.some(findItemError) ? undefined : error}
    >
      {items.map((item, index) => (
        <TextField
          key={index}
          aria-label={`${itemLabel} ${index + 1}`}
          placeholder={placeholder}
          value={item.text}
          error={findItemError(item)}
          isWrapping
          autoFocus={index === focusedIndex}
          returnKeyType="done"
          onChangeText={(text) => changeText(index, text)}
          accessory={
            <IconButton
              variant="plain"
              icon="close-circle"
              label={`Remove ${itemLabel.toLowerCase()} ${index + 1}`}
              onPress={() => onChange(items.filter((otherItem) => otherItem !== item))}
            />
          }
        />
      ))}
      {items.length < limits.maxItems && (
        <Button
          variant="text"
          icon="add"
          label={`Add ${itemLabel.toLowerCase()}`}
          onPress={addItem}
          style={styles.addButton}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  addButton: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
