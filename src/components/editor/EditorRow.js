import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { useToday } from '../../queries/contexts';
import { getRowName, PUBLICATION_STATUSES, RESOURCE_LABELS } from '../../text/editorLabels';
import { OrganizationLogo } from '../organizations/OrganizationLogo';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Pill';

export function EditorRow({ resource, row, onPress }) {
  const today = useToday();
  const name = getRowName(row);
  const details = RESOURCE_LABELS[resource].describeRow(row, today);
  const status = PUBLICATION_STATUSES[row.status];
  const label = [name, row.organization?.name, details, status.label].filter(Boolean).join(', ');
  return (
    <Card label={label} onPress={onPress} style={styles.card}>
      <OrganizationLogo organization={row.organization ?? row} size={42} />
      <View style={styles.content}>
        <View style={styles.texts}>
          <AppText variant="cardTitle">{name}</AppText>
          <AppText variant="small" color="secondary" numberOfLines={2}>
            {details}
          </AppText>
        </View>
        <Pill {...status} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  texts: { flexGrow: 1, flexBasis: 150 },
});
