import { View } from 'react-native';

import { AppText } from './AppText';
import { createThemedStyles } from './theme';
import { useAnnouncement } from './useAnnouncement';
import { RADIUS } from '../../constants/radius';
import { SPACING } from '../../constants/spacing';

/** Puts `label` above a control, and `error`, or else `hint`, below it. */
export function Field({ label, hint, error, style, children }) {
  const styles = useFieldStyles();
  useAnnouncement(error && [label, error].filter(Boolean).join(': '));
  return (
    <View style={[styles.field, style]}>
      {label && (
        <AppText variant="label" color="muted">
          {label}
        </AppText>
      )}
      {children}
      {error ? (
        <AppText role="alert" variant="caption" color="urgent">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

/** `box` is the frame that every input shares. */
export const useFieldStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focusedBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.urgent },
  accessory: { marginRight: -SPACING.md },
}));
