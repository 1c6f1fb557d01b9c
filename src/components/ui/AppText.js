import { Text } from 'react-native';

import { useColors } from './theme';
import { MAX_FONT_SCALE, TYPOGRAPHY } from '../../constants/typography';

/** `variant` is a key of `TYPOGRAPHY`, and `color` is the name of a theme color. */
export function AppText({ variant = 'body', color = 'text', align, style, ...textProps }) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
