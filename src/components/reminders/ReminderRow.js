import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { useToday } from '../../queries/contexts';
import { describeReminderEvent } from '../../text/reminders';
import { OrganizationLogo } from '../organizations/OrganizationLogo';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Pill } from '../ui/Pill';

export function ReminderRow({ reminder, isUnread }) {
  const navigation = useNavigation();
  const { privilegeId, privilegeTitle, organization } = reminder;
  const pill = describeReminderEvent(reminder, useToday());
  const label = [privilegeTitle, organization.name, pill.label, isUnread && 'Unread'];

  return (
    <Card
      label={label.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('PrivilegeDetail', { privilegeId })}
      style={styles.card}
    >
      <OrganizationLogo organization={organization} />
      <View style={styles.content}>
        <AppText variant="cardTitle">{privilegeTitle}</AppText>
        <AppText variant="small" color="secondary">
          {organization.name}
        </AppText>
        <View style={styles.pills}>
          <Pill {...pill} />
          {isUnread && <Pill label="Unread" icon="notifications" />}
        </View>
      </View>
      <View style={styles.chevron}>
        <Icon name="chevron-forward" size={18} color="muted" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.md },
  content: { flex: 1, gap: SPACING.xxs },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: SPACING.xs },
  chevron: { alignSelf: 'center' },
});
