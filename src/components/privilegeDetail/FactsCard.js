import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { listPrivilegeFacts } from '../../text/privilegeDetail';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { SectionLabel } from '../ui/SectionHeader';

export function FactsCard({ benefit }) {
  return (
    <Card style={styles.card}>
      <SectionLabel>Details</SectionLabel>
      {listPrivilegeFacts(benefit).map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.fact}>
          <AppText color="secondary">{label}</AppText>
          <AppText variant="bodyStrong" style={styles.value}>
            {value}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
  },
  value: { flexShrink: 1 },
});
