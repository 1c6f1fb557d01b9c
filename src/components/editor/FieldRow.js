import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';

/** Puts short fields side by side. */
export function FieldRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (field) => (
        <View style={styles.cell}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  cell: { flex: 1 },
});
