import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { SectionLabel } from '../ui/SectionHeader';

export function RulesCard({ rules }) {
  if (rules.length === 0) return null;
  return (
    <Card style={styles.card}>
      <SectionLabel>How it works</SectionLabel>
      {rules.map((rule, index) => (
        <View key={index} style={styles.rule}>
          <Icon name="checkmark-circle" size={19} color="success" />
          <AppText style={styles.text}>{rule}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  rule: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
