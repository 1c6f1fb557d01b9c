import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { SPACING } from '../../constants/spacing';

/** A section's title, with `detail` text or a `trailing` element at the other end. */
export function SectionHeader({ title, detail, trailing }) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="cardTitle" style={styles.title}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="small" color="muted">
          {detail}
        </AppText>
      )}
      {trailing}
    </View>
  );
}

/** The small uppercase heading of a group of rows, or of a card. */
export function SectionLabel({ children, style }) {
  return (
    <AppText role="heading" variant="label" color="muted" style={style}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    marginTop: SPACING.sm,
  },
  title: { flexShrink: 1 },
});
