import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { formatMoney } from '../../domain/money';
import { joinDetails } from '../../text/counts';
import { formatWeekdayDate } from '../../text/dates';
import { OrganizationLogo } from '../organizations/OrganizationLogo';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';

/** @param use An item of `listUses`. */
export function UseRow({ use, onUndo }) {
  const navigation = useNavigation();
  const { privilege, organization } = use.benefit;
  const { usageDate, valueAmount, currency } = use.event;
  const dateText = formatWeekdayDate(usageDate);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <ListRow
          leading={<OrganizationLogo organization={organization} size={38} />}
          title={privilege.title}
          subtitle={joinDetails(
            dateText,
            valueAmount && `Saved ${formatMoney(valueAmount, currency)}`,
          )}
          trailing={null}
          onPress={() => navigation.navigate('PrivilegeDetail', { privilegeId: privilege.id })}
        />
      </View>
      <IconButton
        icon="arrow-undo-outline"
        label={`Undo ${privilege.title} on ${dateText}`}
        onPress={() => onUndo(use)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: 0,
  },
  row: { flex: 1 },
});
