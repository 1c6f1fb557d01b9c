import { useEffect, useState } from 'react';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

const SEARCH_DELAY_MILLISECONDS = 250;
const MAX_SEARCH_LENGTH = 100;

/** `placeholder` is also the label. `accessory` shows while the field is empty. */
export function SearchField({ value, onChangeText, placeholder, accessory, ...fieldProps }) {
  const clearButton = (
    <IconButton
      variant="plain"
      icon="close-circle"
      label="Clear search"
      onPress={() => onChangeText('')}
    />
  );
  return (
    <TextField
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      icon="search"
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      accessory={value ? clearButton : accessory}
      {...fieldProps}
    />
  );
}

/** Returns `text`, trimmed, once typing has paused, so that a search sends one request. */
export function useDebouncedText(text) {
  const [debouncedText, setDebouncedText] = useState(text.trim());
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text.trim()), SEARCH_DELAY_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}
